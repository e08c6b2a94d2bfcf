import { AppState, Platform, StyleSheet } from 'react-native';

import { sampleBrief } from '@evenbrief/dev/testing/sampleBrief';
import { sampleStory } from '@evenbrief/dev/testing/sampleStory';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { getNetworkStateAsync } from 'expo-network';
import { router } from 'expo-router';

import { refreshBriefs } from '@/services/briefs';
import { queryClient } from '@/services/queryClient';
import { dayQuery } from '@/services/timeline/dayQueries';
import { saveDay } from '@/services/timeline/savedDays';
import { addMute, updatePreferences } from '@/stores/preferences';
import { noteLinesTold, sightingOf } from '@/stores/seenLines';
import { closeSettings, openSettings } from '@/stores/settingsSheet';
import { useWithdrawnStories } from '@/stores/withdrawnStories';

import { renderApp } from '../support/renderApp';
import { testServer } from '../support/testServer';
import { freshInstall } from '../support/testServices';

import type { Services } from '@/services/services';
import type { Story } from '@evenbrief/core/contract/story';

jest.mock('@/components/Sheet', () => ({ Sheet: () => null }));

const HOUR = 3600;
const thread = { id: 'calder', title: 'Calder Bridge repairs' };
const bridge = sampleStory({ thread });
const storyOn = (time: string, id: string, fields = {}) =>
  sampleStory({ id, headline: id, publishedAt: `2027-03-${time}:00:00.000Z`, ...fields });

function serve(...all: Story[]) {
  const dayOf = (story: Story) => story.publishedAt.slice(0, 10);
  const days = all.map(dayOf).sort().reverse();
  testServer.on('GET /stories', ({ params: { day } }) => ({
    body: {
      stories: all.filter((story) => dayOf(story) === day),
      olderDay: days.find((each) => each < day) ?? null,
    },
  }));
  const stories = all.filter((story) => story.thread).reverse();
  testServer.on('GET /threads/calder', () => ({ body: { ...thread, stories } }));
}

const wait = (seconds: number) => act(() => jest.advanceTimersByTimeAsync(seconds * 1000));
const press = (name: string | RegExp) => fireEvent.press(screen.getByRole('button', { name }));
const textsOf = (testId: string) => screen.queryAllByTestId(testId).map((text) => text.children[0]);

const setAppState = (state: string) =>
  act(() => jest.mocked(AppState.addEventListener).mock.calls.forEach(([, hear]) => hear(state)));

/** A suspended app runs no timers. */
async function stayAway(seconds: number) {
  await setAppState('background');
  jest.setSystemTime(Date.now() + seconds * 1000);
  await setAppState('active');
  await wait(0.5);
}

async function launch() {
  await renderApp();
  await screen.findByText(bridge.headline);
  await wait(1);
  await wait(2);
}

let services: Services;

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-03-10T12:00:00Z') });
  jest.mocked(AppState.addEventListener).mockClear();
  jest.mocked(getNetworkStateAsync).mockResolvedValue({ isConnected: true });
  closeSettings();
  services = await freshInstall();
  serve(bridge);
});

test('a story dated before those seen is new, and stays so through a visit to a source', async () => {
  await launch();
  expect(screen.queryByTestId('new-mark')).toBeNull();
  serve(bridge, storyOn('10T06', 'Backdated'));
  await stayAway(HOUR);
  await wait(2);
  const marked = () =>
    screen.getAllByTestId('story-card').map((card) => !!within(card).queryByTestId('new-mark'));
  expect(marked()).toEqual([false, true]);

  await fireEvent.press(screen.getByText(bridge.headline));
  await fireEvent.press((await screen.findAllByTestId('source-link'))[0]);
  expect(services.system.openPage).toHaveBeenCalled();
  // Android's in-app browser is another activity, so there the app goes to the background.
  if (Platform.OS === 'android') await stayAway(120);
  await fireEvent.press(screen.getByTestId('back'));
  await stayAway(2);
  expect(marked()).toEqual([false, true]);

  await stayAway(HOUR);
  expect(marked()).toEqual([false, false]);
});

test('a card behind the Settings sheet has not been seen', async () => {
  openSettings();
  await renderApp();
  await wait(1);
  await wait(2);
  expect(sightingOf(bridge.id)).toBeUndefined();
  await act(closeSettings);
  await wait(2);
  expect(sightingOf(bridge.id)).toBeDefined();
});

test('next morning, nothing is claimed while the server hangs or new stories wait', async () => {
  await launch();
  await stayAway(12.1 * HOUR);
  expect(screen.getByTestId('caught-up')).toHaveTextContent(/Nothing to report yet today/);

  testServer.on('GET /stories', () => 'silent');
  await stayAway(7 * HOUR);
  expect(screen.getByTestId('caught-up')).toHaveTextContent(/^Checking for news/);
  await fireEvent(screen.getByTestId('timeline'), 'touchStart');
  await wait(9);
  expect(screen.getByTestId('caught-up')).toHaveTextContent(/^There may be more/);
  serve(storyOn('11T05', 'Overnight'), bridge);
  await wait(3);
  expect(screen.getByTestId('caught-up')).toHaveTextContent(/^There’s more/);
  await press('1 new story');
  expect(screen.getByTestId('caught-up')).toHaveTextContent(/today’s one story/);
});

test('three days away bring one story for each thread, which a glance offline does not use up', async () => {
  await launch();
  serve(
    storyOn('13T08', 'Tolls resume', { thread, significance: 30 }),
    storyOn('12T08', 'Bridge falls', { thread, significance: 90 }),
    storyOn('11T08', 'Budget passed', { significance: 60 }),
    bridge
  );
  jest.mocked(getNetworkStateAsync).mockResolvedValueOnce({ isConnected: false });
  await act(() => onlineManager.setOnline(false));
  await stayAway(71 * HOUR);
  expect(screen.queryByTestId('since-heading')).toBeNull();

  await stayAway(HOUR);
  await wait(1);
  await wait(1);
  expect(textsOf('row-headline')).toEqual(['Bridge falls', 'Budget passed']);
  expect(screen.getByText('1 later development')).toBeOnTheScreen();
  expect(screen.getByTestId('end-of-missed')).toHaveTextContent(/caught up.*since March 10/);

  await stayAway(HOUR);
  expect(screen.queryByTestId('since-heading')).toBeNull();
});

test('a followed thread’s next story is announced for one visit, and the server is not told', async () => {
  await launch();
  await fireEvent.press(screen.getByTestId('thread-link'));
  await screen.findByText('Where it stands');
  await press(`Follow ${thread.title}`);
  await fireEvent.press(screen.getByTestId('back'));
  expect(screen.queryByTestId('since-heading')).toBeNull();

  serve(storyOn('10T12', 'Tolls resume', { thread }), bridge);
  await stayAway(HOUR);
  await wait(2);
  expect(textsOf('row-headline')).toEqual(['Tolls resume']);
  await stayAway(HOUR);
  expect(screen.queryByTestId('since-heading')).toBeNull();
  expect(JSON.stringify(testServer.requests('POST /profile'))).not.toMatch(/calder/i);
});

test('a correction stands at the top until it is dismissed, and does not return as a new fact', async () => {
  await launch();
  await fireEvent.press(screen.getByText(bridge.headline));
  await fireEvent.press(await screen.findByTestId('back'));
  const [kept, previous] = bridge.facts;
  const current = 'The repairs took 16 months.';
  const corrections = [{ correctedAt: bridge.updatedAt, previous, current }];
  serve(sampleStory({ facts: [kept, current], corrections }));
  await stayAway(HOUR);
  await wait(2);
  await stayAway(HOUR);
  expect(screen.getByTestId('correction')).toHaveTextContent(/14 months.*16 months/);
  await press(/^Got it/);
  expect(screen.queryByTestId('since-heading')).toBeNull();
});

test('a story that only the brief told is corrected too, and is asked for only once it changes', async () => {
  const world = storyOn('10T05', 'treaty');
  const [kept, previous] = world.facts;
  const current = 'The repairs took 16 months.';
  const corrections = [{ correctedAt: world.updatedAt, previous, current }];
  const mended = { ...world, facts: [kept, current], corrections };
  const answerStory = jest.fn(() => ({ body: mended }));
  const serveBrief = (story: Story, id: string) =>
    testServer.on('GET /briefs', () => ({
      body: { briefs: [sampleBrief({ id, stories: [story] })] },
    }));
  testServer.on('GET /stories/treaty', answerStory);
  serveBrief(world, 'first');
  await noteLinesTold(world, [previous]);
  await launch();
  expect(answerStory).not.toHaveBeenCalled();

  serveBrief(mended, 'rebuilt');
  await act(() => void refreshBriefs());
  await wait(1);
  expect(await screen.findByTestId('correction')).toHaveTextContent(/14 months.*16 months/);
  await press(/^Got it/);
  expect(screen.queryByTestId('since-heading')).toBeNull();
});

test('a withdrawal finds its story in a day not yet read back, and goes if the story is restored', async () => {
  const old = storyOn('07T10', 'old');
  saveDay('2027-03-07', { stories: [old], olderDay: null, etag: null, fetchedAt: 0 });
  await noteLinesTold(old, [old.headline]);
  const untold = () => useWithdrawnStories.getState().untold;
  testServer.on('GET /stories', () => ({
    body: { stories: [], olderDay: null, withdrawnIds: ['old'] },
  }));
  await queryClient.fetchQuery(dayQuery('2027-03-10'));
  expect(untold()).toMatchObject([{ urls: old.sources.map(({ url }) => url) }]);

  serve(old);
  await queryClient.fetchQuery(dayQuery('2027-03-07'));
  expect(untold()).toEqual([]);
});

test('an empty list gives the true reason', async () => {
  serve(storyOn('10T10', 'Treaty signed', { country: 'GB', category: 'politics' }), bridge);
  addMute({ kind: 'category', value: 'sports' });
  await launch();
  const reason = () => screen.getByTestId('timeline-empty');

  await act(() => updatePreferences({ scope: 'national', country: 'GB' }));
  await wait(1);
  await fireEvent.press(screen.getByTestId('chip-global'));
  expect(reason()).toHaveTextContent(/World news is off/);

  await fireEvent.press(screen.getByTestId('chip-national'));
  await act(() => void addMute({ kind: 'category', value: 'politics' }));
  expect(reason()).toHaveTextContent(/Your mutes hide every story/);

  await act(() => onlineManager.setOnline(false));
  await act(() => updatePreferences({ country: 'US' }));
  expect(reason()).toHaveTextContent(/Not saved on this phone/);

  testServer.on('GET /stories', () => 'silent');
  await act(() => onlineManager.setOnline(true));
  await wait(1);
  expect(screen.getByTestId('timeline-loading')).toBeOnTheScreen();
});

test('the front page, a thread and a report keep clear of the status bar and the home bar', async () => {
  const insets = Platform.select({
    ios: { top: 59, bottom: 34, left: 0, right: 0 },
    default: { top: 24, bottom: 48, left: 0, right: 0 },
  });
  await launch();
  const frame = { x: 0, y: 0, width: 390, height: 844 };
  for (const provider of screen.container.queryAll(({ props }) => props.onInsetsChange)) {
    await act(() => provider.props.onInsetsChange({ nativeEvent: { insets, frame } }));
  }

  function paddings(testId: string, side: 'paddingTop' | 'paddingBottom') {
    const page = screen.getByTestId(testId);
    const styles = [page, ...page.queryAll(() => true)].flatMap(({ props }) => [
      props.style,
      props.contentContainerStyle,
    ]);
    return styles.map((style) => StyleSheet.flatten(style)?.[side] ?? 0);
  }
  for (const [testId, route] of [
    ['timeline-screen', '/'],
    ['thread-screen', '/thread/calder'],
    ['report-screen', '/report?story=bridge'],
  ]) {
    await act(() => router.navigate(route));
    await wait(1);
    expect(paddings(testId, 'paddingTop')).toContain(insets.top);
    expect(Math.max(...paddings(testId, 'paddingBottom'))).toBeGreaterThan(insets.bottom);
  }
});
