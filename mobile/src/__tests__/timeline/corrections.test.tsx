import { sampleStory } from '@evenbrief/dev/testing/sampleStory';
import { render, screen } from '@testing-library/react-native';

import { StoryBody } from '@/components/story/StoryBody';
import { StoryCard } from '@/components/timeline/StoryCard';
import { noteRowSeen } from '@/components/timeline/TimelineCell';
import { addMute } from '@/stores/preferences';
import { correctionsOwed, noteLinesTold } from '@/stores/seenLines';
import { noteWithdrawals, useWithdrawnStories } from '@/stores/withdrawnStories';
import { gatherPassages } from '@/utils/passages';

import { freshInstall } from '../support/testServices';

jest.mock('expo-router', () => ({ useIsFocused: () => true }));
jest.mock('@/hooks/usePublishers', () => ({ usePublishers: () => ({}) }));

const story = sampleStory();
const current = 'The work took 16 months.';
const correctionOf = (previous: string) => ({ correctedAt: story.updatedAt, previous, current });
const corrected = {
  ...story,
  facts: [story.facts[0], current],
  corrections: [correctionOf(story.facts[1])],
};

const lingerOnCard = (seen = story, size = 'top') =>
  noteRowSeen({ kind: 'story', story: seen, size });

beforeEach(async () => {
  await freshInstall();
});

test('a fact that was read only on its card is corrected there, until the story is opened', async () => {
  lingerOnCard();
  const card = <StoryCard story={corrected} size="top" />;
  await render(card);
  expect(screen.getByText('Corrected')).toBeOnTheScreen();
  await screen.rerender(<StoryBody story={corrected} />);
  expect(screen.getByTestId('correction')).toHaveTextContent(/14 months/);
  await screen.rerender(card);
  expect(screen.getByText('Read')).toBeOnTheScreen();
});

test('a fact that the card did not show is owed no correction', () => {
  lingerOnCard(story, 'headline');
  expect(correctionsOwed(corrected)).toEqual([]);
});

test('a fact that was only heard, or was in an alert, is corrected too', async () => {
  await noteLinesTold(story, [story.facts[1]]);
  expect(correctionsOwed(corrected)).toHaveLength(1);
});

test('a correction of a correction shows the first words beside the last', async () => {
  lingerOnCard();
  const last = 'The work took 17 months.';
  const corrections = [...corrected.corrections, { ...correctionOf(current), current: last }];
  await render(<StoryBody story={{ ...story, facts: [story.facts[0], last], corrections }} />);
  expect(screen.getByTestId('correction')).toHaveTextContent(/Was.*14 months.*Now.*17 months/);
});

test('a headline is corrected too, and old words that the reader has since muted are not quoted', async () => {
  lingerOnCard();
  addMute({ kind: 'keyword', value: '14 months' });
  const corrections = [...corrected.corrections, correctionOf(story.headline)];
  await render(
    <StoryBody story={{ ...corrected, headline: 'Bridge opens one lane', corrections }} />
  );
  const [muted, headline] = screen.getAllByTestId('correction');
  expect(headline).toHaveTextContent(new RegExp(story.headline));
  expect(muted).not.toHaveTextContent(/14 months/);
});

test('a withdrawal names the story that was seen, once, even if it has left the phone', () => {
  lingerOnCard();
  noteWithdrawals([story.id, 'unseen'], [sampleStory({ id: 'unseen' })]);
  noteWithdrawals([story.id, 'unseen', 'another'], []);
  expect(useWithdrawnStories.getState().untold).toEqual([
    { id: story.id, headline: story.headline },
  ]);
});

test('a passage shows once, under every publisher that carried it', () => {
  const { sources } = sampleStory({ publishers: ['Harbour Times', 'Meridian Wire', 'The Ledger'] });
  const quoting = (at: number, quote: string) => ({ url: sources[at].url, quote });
  const evidence = [
    quoting(0, 'Tolls rose'),
    quoting(0, 'Tolls rose, the city’s mayor said.'),
    quoting(1, "Tolls rose, the city's mayor said"),
    quoting(2, 'Tolls rose by 5%.'),
  ];
  expect(gatherPassages(evidence, sources)).toEqual([
    { quotes: ['Tolls rose, the city’s mayor said.'], sources: sources.slice(0, 2) },
    { quotes: ['Tolls rose by 5%.'], sources: sources.slice(2) },
  ]);
});
