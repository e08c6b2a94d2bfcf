import { Profiler } from 'react';

import { sampleBrief } from '@evenbrief/dev/testing/sampleBrief';
import { sampleStory } from '@evenbrief/dev/testing/sampleStory';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';

import { BriefCard } from '@/components/player/BriefCard';
import { PlayerBar } from '@/components/player/PlayerBar';
import { useBriefs } from '@/hooks/useBriefs';
import { prefetchTodaysBrief, refreshBriefs, resetBriefs } from '@/services/briefs';
import { queryClient } from '@/services/queryClient';
import { restartSession } from '@/services/session';
import { useDownloads } from '@/stores/briefs';
import { useCalendar } from '@/stores/calendar';
import { addMute, updatePreferences } from '@/stores/preferences';
import { noteWithdrawals } from '@/stores/withdrawnStories';

import { testServer } from '../support/testServer';
import { freshInstall } from '../support/testServices';
import { nativePlayer, setAudioModeAsync } from './nativeAudio';

jest.mock('expo-audio', () => require('./nativeAudio'));
jest.mock('expo-router', () => ({ router: {} }));
jest.mock('expo-haptics', () => ({ impactAsync: jest.fn(), ImpactFeedbackStyle: {} }));
jest.mock('react-native-safe-area-context', () => ({ useSafeAreaInsets: () => ({ bottom: 0 }) }));

// Each story takes 30 s, from 0:10.
const stories = [
  sampleStory({ id: 'bridge' }),
  sampleStory({ id: 'cup', category: 'sports' }),
  sampleStory({ id: 'tax' }),
];
const today = sampleBrief({ id: 'today', date: '2027-03-10', stories });
const yesterday = sampleBrief({ id: 'yesterday', date: '2027-03-09', stories });

const files = new Set<string>();
const download = jest.fn();
const onCardDrawn = jest.fn();

function Briefs() {
  return (
    <>
      <Profiler id="cards" onRender={onCardDrawn}>
        {useBriefs().map((day) => (
          <BriefCard key={day} day={day} />
        ))}
      </Profiler>
      <PlayerBar />
    </>
  );
}

const settle = (action?: () => unknown, ms = 0) =>
  act(async () => {
    await action?.();
    await jest.advanceTimersByTimeAsync(ms);
  });
const serve = (...briefs) => testServer.on('GET /briefs', () => ({ body: { briefs } }));

async function open() {
  await render(
    <QueryClientProvider client={queryClient}>
      <Briefs />
    </QueryClientProvider>
  );
  await settle();
}

async function press(name: string | RegExp) {
  await fireEvent.press(screen.getByRole('button', { name }));
  await settle();
}

async function openAndPlay() {
  await open();
  await press(/Play daily brief, March 10/);
}

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-03-10T08:00:00Z') });
  useCalendar.setState({ today: today.date });
  jest.clearAllMocks();
  download.mockImplementation(async (id) => void files.add(id));
  await freshInstall({
    audioFiles: {
      download,
      list: async () => [...files],
      locate: async (id) => (files.has(id) ? `file:///${id}.mp3` : null),
      remove: async (id) => void files.delete(id),
    },
  });
  await resetBriefs();
  nativePlayer.loading = 'succeeds';
  serve(today, yesterday);
});

test('check 3: the brief plays in the background, and follows a pause from the lock screen', async () => {
  await openAndPlay();
  expect(nativePlayer.paused).toBe(false);
  expect(impactAsync).toHaveBeenCalledTimes(1);
  expect(setAudioModeAsync).toHaveBeenCalledWith({
    shouldPlayInBackground: true,
    playsInSilentMode: true,
    interruptionMode: 'doNotMix',
  });
  expect(nativePlayer.setActiveForLockScreen).toHaveBeenCalledWith(
    true,
    expect.objectContaining({ title: 'Daily brief – March 10' }),
    expect.objectContaining({ isLiveStream: false, seekForwardIntervalSeconds: 15 })
  );

  // Unplugged headphones reach the app in the same way.
  await settle(() => nativePlayer.pause());
  expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
  await settle(() => nativePlayer.play());
  expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
});

test('ticks move the scrubber and save the place, and redraw no card', async () => {
  await openAndPlay();
  onCardDrawn.mockClear();
  await settle(() => nativePlayer.playFor(13));

  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ now: 13 });
  expect(onCardDrawn).not.toHaveBeenCalled();
  const saved = JSON.parse(await AsyncStorage.getItem('evenbrief/listening'));
  expect(saved.value.bookmarks[0]).toMatchObject({ briefId: 'today', positionSec: 12 });
});

test('a screen reader moves the scrubber 15 s at a time', async () => {
  await openAndPlay();
  for (const [actionName, position] of [
    ['increment', 15],
    ['increment', 30],
    ['decrement', 15],
  ]) {
    await fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
      nativeEvent: { actionName },
    });
    expect(nativePlayer.seekTo).toHaveBeenLastCalledWith(position, 0, 0);
  }
});

test('muted stories, facts and credits are left during the pause before their first word', async () => {
  await openAndPlay();
  await settle(() => addMute({ kind: 'category', value: 'sports' }));
  await settle(() => addMute({ kind: 'publisher', value: 'Meridian Wire' }));
  let passed: number[] = [];
  await settle(async () => (passed = await nativePlayer.playFor(35)));

  const linesHeard = passed.filter((at) => at % 10 > 0.5).map((at) => at - (at % 10));
  expect([...new Set(linesHeard)]).toEqual([0, 10, 70, 100]);
});

test('going back 15 s gets past a muted story, in the app and on the lock screen', async () => {
  addMute({ kind: 'category', value: 'sports' });
  await openAndPlay();
  await settle(() => nativePlayer.seekTo(75));
  await press('Back 15 seconds');
  expect(nativePlayer.currentTime).toBe(30);

  await settle(() => nativePlayer.seekTo(75));
  await settle(() => nativePlayer.seekTo(60));
  expect(nativePlayer.currentTime).toBe(30);
});

test('each brief keeps its own place, and a finished one starts again', async () => {
  await openAndPlay();
  await press('Forward 15 seconds');
  await press(/Play daily brief, March 9/);
  expect(nativePlayer).toMatchObject({
    uri: `https://api.example${yesterday.audioUrl}`,
    currentTime: 0,
  });
  await press(/Play daily brief, March 10/);
  expect(nativePlayer.currentTime).toBe(15);

  await settle(() => nativePlayer.emit({ didJustFinish: true, playing: false }));
  expect(screen.getByText('Played')).toBeOnTheScreen();
  await press('Play');
  expect(nativePlayer).toMatchObject({ paused: false, currentTime: 0 });
});

test.each([
  ['a list without it', { body: { briefs: [yesterday] } }],
  ['a 404', { status: 404 }],
])("after %s, today's brief is being prepared, and then appears by itself", async (_, reply) => {
  testServer.on('GET /briefs', () => reply);
  await open();
  expect(screen.getByText("Today's brief is being prepared")).toBeOnTheScreen();
  await settle(() => serve(today), 30_000);
  expect(screen.getByText('March 10 · 1 min 50 s')).toBeOnTheScreen();
});

test('global coverage asks for the world edition', async () => {
  await open();
  await settle(() => updatePreferences({ scope: 'global' }));
  expect(testServer.requests('GET /briefs').map(({ params }) => params.country)).toEqual([
    'US',
    'ZZ',
  ]);
});

test("today's brief, fetched with no screen, plays offline, and an unsaved one says why not", async () => {
  await prefetchTodaysBrief();
  onlineManager.setOnline(false);
  await openAndPlay();
  expect(nativePlayer).toMatchObject({ uri: 'file:///today.mp3', paused: false });

  await press(/Play daily brief, March 9/);
  expect(screen.getByRole('alert')).toHaveTextContent(/Not saved/);
  expect(nativePlayer.paused).toBe(true);
});

test.each(['fails', 'hangs'])(
  'audio that %s shows an error, and Retry fetches it afresh',
  async (how) => {
    nativePlayer.loading = how;
    await openAndPlay();
    await settle(() => (nativePlayer.loading = 'succeeds'), 20_000);
    await press('Retry');
    expect(nativePlayer).toMatchObject({
      uri: `https://api.example${today.audioUrl}`,
      paused: false,
    });
  }
);

test('a failed download can be retried from the card', async () => {
  download.mockRejectedValueOnce(new Error('cut'));
  await open();
  await press('Retry the download');
  expect(screen.getByLabelText('Saved on this phone')).toBeOnTheScreen();
});

test('a rebuilt brief takes over at the same story, and a pulled one stops and is deleted', async () => {
  await openAndPlay();
  await settle(() => nativePlayer.seekTo(85));
  serve(sampleBrief({ id: 'rebuilt', date: today.date, stories: stories.slice(1) }));
  await settle(refreshBriefs);
  expect(nativePlayer).toMatchObject({
    uri: expect.stringContaining('rebuilt'),
    currentTime: 40,
    paused: false,
  });
  expect([...files]).toEqual(['rebuilt']);

  serve(yesterday);
  await settle(refreshBriefs);
  expect(nativePlayer).toMatchObject({ uri: null, paused: true });
  expect([...files]).toEqual([]);
});

test('a reset stops the sound and leaves no audio, even from a download that was under way', async () => {
  const slow = Promise.withResolvers<undefined>();
  await open();
  download.mockImplementation((id) => slow.promise.then(() => files.add(id)));
  await press(/Play daily brief, March 9/);

  restartSession();
  await settle(resetBriefs);
  await settle(() => slow.resolve(undefined));
  expect(nativePlayer).toMatchObject({ uri: null, paused: true });
  expect([...files, ...Object.values(useDownloads.getState()).filter(Boolean)]).toEqual([]);
});

test('a brief that tells a withdrawn story stops and leaves, even if the list cannot be read', async () => {
  serve(today, sampleBrief({ id: 'sound', date: yesterday.date, stories: stories.slice(0, 2) }));
  await openAndPlay();
  testServer.on('GET /briefs', () => 'unreachable');
  await settle(() => noteWithdrawals(['tax'], []));
  expect(nativePlayer).toMatchObject({ uri: null, paused: true });
  expect(screen.getByTestId('brief-card')).toHaveTextContent(/March 9/);
});
