import { sampleStory } from '@evenbrief/dev/testing/sampleStory';
import { render, renderHook, screen } from '@testing-library/react-native';

import { StoryBody } from '@/components/story/StoryBody';
import { StoryCard } from '@/components/timeline/StoryCard';
import { useSeenCards } from '@/hooks/timeline/useSeenCards';
import { addMute } from '@/stores/preferences';
import { closeSettings, openSettings } from '@/stores/settingsSheet';
import { noteWithdrawals, useWithdrawnStories } from '@/stores/withdrawnStories';

import { freshInstall } from '../support/testServices';

jest.mock('expo-router', () => ({ useIsFocused: () => true }));

const story = sampleStory();
const current = 'The work took 16 months.';
const correctionOf = (previous: string) => ({ correctedAt: story.updatedAt, previous, current });
const corrected = {
  ...story,
  facts: [story.facts[0], current],
  corrections: [correctionOf(story.facts[1])],
};

async function lingerOnCard() {
  const { result } = await renderHook(() =>
    useSeenCards([{ key: story.id, kind: 'story', story }])
  );
  result.current.onViewableItemsChanged({ viewableItems: [{ index: 0 }] });
}

beforeEach(async () => {
  closeSettings();
  await freshInstall();
});

test('a fact that was read only on its card is corrected there, until the story is opened', async () => {
  await lingerOnCard();
  const card = <StoryCard story={corrected} />;
  await render(card);
  expect(screen.getByText('Corrected')).toBeOnTheScreen();
  await screen.rerender(<StoryBody story={corrected} />);
  expect(screen.getByTestId('correction')).toHaveTextContent(/14 months/);
  await screen.rerender(card);
  expect(screen.getByText('Read')).toBeOnTheScreen();
});

test('a reader who had the old fact only behind the Settings sheet is told nothing', async () => {
  openSettings();
  await lingerOnCard();
  await render(<StoryCard story={corrected} />);
  expect(screen.queryByText('Corrected')).toBeNull();
});

test('a headline is corrected too, and old words that the reader has since muted are not quoted', async () => {
  await lingerOnCard();
  addMute({ kind: 'keyword', value: '14 months' });
  const corrections = [...corrected.corrections, correctionOf(story.headline)];
  await render(
    <StoryBody story={{ ...corrected, headline: 'Bridge opens one lane', corrections }} />
  );
  expect(screen.getByTestId('correction')).toHaveTextContent(new RegExp(story.headline));
  expect(screen.getByTestId('correction')).not.toHaveTextContent(/14 months/);
});

test('the withdrawal of a story that was read only on its card is told', async () => {
  await lingerOnCard();
  noteWithdrawals([story.id, 'unseen'], [story, sampleStory({ id: 'unseen' })]);
  expect(useWithdrawnStories.getState().untold).toHaveLength(1);
});
