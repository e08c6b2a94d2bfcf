import { sampleStory } from '@evenbrief/dev/testing/sampleStory';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { getCalendars } from 'expo-localization';
import { addNetworkStateListener } from 'expo-network';
import { router } from 'expo-router';

import { queryClient } from '@/services/queryClient';
import { prefetchTimeline } from '@/services/timeline';
import { useIsTimelineRestored } from '@/services/timeline/restore';
import { addMute, removeMute } from '@/stores/preferences';
import { openSettings } from '@/stores/settingsSheet';

import { renderApp } from '../support/renderApp';
import { testServer } from '../support/testServer';
import { freshInstall } from '../support/testServices';

import type { Services } from '@/services/services';
import type { Story } from '@evenbrief/core/contract/story';

jest.mock('@/components/Sheet', () => ({
  Sheet() {
    throw new Error('The sheet is broken.');
  },
}));

const bridge = sampleStory();
const ferry = sampleStory({
  id: 'ferry',
  headline: 'Ferry race won',
  category: 'sports',
  publishedAt: '2027-03-10T11:00:00.000Z',
});

const serve = (...stories: Story[]) =>
  testServer.on('GET /stories', () => ({ body: { stories, olderDay: null } }));
const wait = (seconds: number) => act(() => jest.advanceTimersByTimeAsync(seconds * 1000));
const refreshControl = () => screen.getByTestId('timeline').props.refreshControl.props;
const pullDown = () => act(() => void refreshControl().onRefresh());

let services: Services;

async function launch() {
  await renderApp();
  await screen.findByText(bridge.headline);
  await wait(1);
}

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-03-10T12:00:00Z') });
  services = await freshInstall();
  serve(bridge);
});

test('a relaunch draws today’s saved stories before any request, and then asks for new ones', async () => {
  await prefetchTimeline();
  queryClient.clear();
  useIsTimelineRestored.setState(false);
  testServer.reset();
  serve(ferry, bridge);
  const whenIdle = jest.spyOn(globalThis, 'requestIdleCallback').mockReturnValueOnce(0);

  await launch();
  expect(['GET /stories', 'GET /briefs', 'GET /health'].flatMap(testServer.requests)).toEqual([]);
  await act(whenIdle.mock.calls[0][0]);
  expect(await screen.findByText(ferry.headline)).toBeOnTheScreen();
});

test('pull to refresh brings new stories, and gives the saved feed back after 8 s', async () => {
  await launch();
  serve(ferry, bridge);
  await fireEvent(screen.getByTestId('timeline'), 'touchStart');
  await pullDown();
  expect(await screen.findByText(ferry.headline)).toBeOnTheScreen();

  testServer.on('GET /stories', () => 'silent');
  await pullDown();
  await wait(7.9);
  expect(refreshControl().refreshing).toBe(true);
  await wait(0.2);
  expect(refreshControl().refreshing).toBe(false);
  expect(screen.getByText(ferry.headline)).toBeOnTheScreen();
});

test('a story that a retry brings in under the reader’s finger waits for a tap', async () => {
  await launch();
  testServer.on('GET /stories', () => ({ status: 500 }));
  await pullDown();
  await wait(1);
  await fireEvent(screen.getByTestId('timeline'), 'touchStart');
  serve(ferry, bridge);
  await wait(2);
  expect(screen.queryByText(ferry.headline)).toBeNull();
  await fireEvent.press(screen.getByRole('button', { name: '1 new story' }));
  expect(await screen.findByText(ferry.headline)).toBeOnTheScreen();
});

test('an unmute brings back what the server had left out, with no refresh', async () => {
  const sports = { kind: 'category', value: 'sports' } as const;
  addMute(sports);
  testServer.on('POST /profile', ({ body }) => {
    if (body.mutes.length === 0) serve(ferry, bridge);
    return { status: 204 };
  });
  await launch();
  await act(() => removeMute(sports));
  expect(await screen.findByText(ferry.headline)).toBeOnTheScreen();
});

test('the days are asked for again in a new time zone', async () => {
  await launch();
  await jest.mocked(getCalendars).withImplementation(
    () => [{ timeZone: 'Asia/Tokyo' }],
    async () => void (await wait(60))
  );
  expect(testServer.requests('GET /stories').map(({ params }) => params.tz)).toEqual([
    'UTC',
    'Asia/Tokyo',
  ]);
});

test('a story is shared as text with its sources, which open in the in-app browser only online', async () => {
  await launch();
  await fireEvent.press(screen.getByTestId('story-card'));
  await fireEvent.press(await screen.findByRole('button', { name: 'Share' }));
  expect(jest.mocked(services.system.shareText).mock.calls[0][0].split('\n')).toEqual([
    'Calder Bridge reopens after repairs',
    '',
    '• The Calder Bridge reopened to traffic on Monday.',
    '• The repairs took 14 months.',
    '',
    'Harbour Times: https://publisher0.example/bridge',
    'Meridian Wire: https://publisher1.example/bridge',
    '',
    'Summarized by AI in Evenbrief',
  ]);

  await fireEvent.press(screen.getAllByTestId('source-link')[1]);
  const [tellNetwork] = jest.mocked(addNetworkStateListener).mock.lastCall;
  await act(() => tellNetwork({ isConnected: false }));
  await fireEvent.press(screen.getAllByTestId('source-link')[0]);
  expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
  expect(jest.mocked(services.system.openPage).mock.calls).toEqual([[bridge.sources[1].url]]);
});

test('an alert that launched the app opens its story over the Timeline, and a later one brings it up to date', async () => {
  const onReceive = jest.mocked(services.alerts.onReceive);
  onReceive.mockImplementationOnce((open) => {
    open({ storyId: bridge.id });
    return jest.fn();
  });
  await renderApp();
  expect(await screen.findByTestId('story-headline')).toHaveTextContent(bridge.headline);

  serve(sampleStory({ facts: [...bridge.facts, 'Tolls resume in June.'] }));
  await act(() => onReceive.mock.lastCall[0]({ storyId: bridge.id }));
  expect(await screen.findByText('Tolls resume in June.')).toBeOnTheScreen();
  await fireEvent.press(screen.getByTestId('back'));
  expect(await screen.findByTestId('story-card')).toBeOnTheScreen();
});

test('in the player, a swipe goes back only from the edge, and no toast reports on the Timeline', async () => {
  await launch();
  testServer.on('GET /stories', () => 'unreachable');
  await pullDown();
  await act(() => router.navigate('/player'));
  await wait(15);
  expect(screen.queryByTestId('toast')).toBeNull();

  let page = screen.getByTestId('player-screen');
  while (page.type !== 'RNSScreen') page = page.parent;
  expect(String(page.props.fullScreenSwipeEnabled)).toBe('false');
});

test('a crash in the Settings sheet leaves a way back to the news', async () => {
  await launch();
  const report = jest.spyOn(console, 'error').mockImplementation();
  await act(openSettings);
  await fireEvent.press(await screen.findByRole('button', { name: 'See the latest news' }));
  expect(await screen.findByText(bridge.headline)).toBeOnTheScreen();
  report.mockRestore();
});
