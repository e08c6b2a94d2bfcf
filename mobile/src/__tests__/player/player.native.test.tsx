import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { fireEvent, screen } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { router } from 'expo-router';

import { prefetchTodaysBrief, refreshBriefs, resetBriefs } from '@/services/briefs';
import { cycleSpeed } from '@/services/player';
import { restartSession } from '@/services/session';
import { useDownloads } from '@/stores/briefs';
import { addMute, updatePreferences } from '@/stores/preferences';
import { sightingOf } from '@/stores/seenLines';
import { noteWithdrawals } from '@/stores/withdrawnStories';

import { testServer } from '../support/testServer';
import { nativePlayer, otherMusic, setAudioModeAsync } from './nativeAudio';
import {
  briefOf,
  network,
  onCardDrawn,
  open,
  openAndPlay,
  press,
  savedFiles,
  serve,
  settle,
  stories,
  today,
  yesterday,
} from './playerRig';

jest.mock('expo-audio', () => require('./nativeAudio'));
jest.mock('expo-router', () => ({ router: { navigate: jest.fn() } }));
jest.mock('expo-haptics', () => ({ impactAsync: jest.fn(), ImpactFeedbackStyle: {} }));
jest.mock('react-native-safe-area-context', () => ({ useSafeAreaInsets: () => ({ bottom: 0 }) }));

test('check 3: the brief plays in the background, and follows a pause from the lock screen', async () => {
  await openAndPlay();
  expect(nativePlayer.paused).toBe(false);
  expect(impactAsync).toHaveBeenCalledTimes(1);
  expect(setAudioModeAsync).toHaveBeenCalledWith({
    shouldPlayInBackground: true,
    playsInSilentMode: true,
    interruptionMode: 'doNotMixPersistent',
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

test('length, time left and the scrubber count only what will be heard', async () => {
  addMute({ kind: 'category', value: 'sports' });
  await openAndPlay();
  expect(screen.getByText('March 10 · 1 min 20 s')).toBeOnTheScreen();
  await settle(() => nativePlayer.seekTo(35));
  await press('Forward 15 seconds');
  expect(nativePlayer.currentTime).toBe(80);
  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ now: 50, max: 80 });
  expect(screen.getByText('−0:30', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('a brief with every story muted stops, says so and does not play', async () => {
  await openAndPlay();
  await settle(() => addMute({ kind: 'keyword', value: 'Calder' }));
  await settle(() => nativePlayer.playFor(0.25));
  await press(/Play daily brief, Every story is muted, .*March 10/);
  expect(nativePlayer.paused).toBe(true);
});

test('the transcript shows sources, leads to threads and tells a pause from playing', async () => {
  const thread = { id: 'calder', title: 'Calder Bridge repairs' };
  const brief = { ...today, chapters: [{ ...today.chapters[0], thread }] };
  serve(brief);
  addMute({ kind: 'publisher', value: 'Meridian Wire' });
  await openAndPlay(brief);
  await settle(() => nativePlayer.playFor(12));
  expect(screen.getByTestId('current-chapter')).toHaveTextContent(
    /Now playing.*Source: Harbour Times/
  );
  expect(sightingOf('bridge')?.hashes).toHaveLength(1);
  await press('Pause');
  expect(screen.getByTestId('current-chapter')).toHaveTextContent(/Paused/);

  await fireEvent.press(screen.getByTestId('thread-link'));
  expect(router.navigate).toHaveBeenCalledWith(
    expect.objectContaining({ params: { id: 'calder' } })
  );
});

test("a pause does not set the reader's music going again", async () => {
  otherMusic.isPlaying = true;
  await openAndPlay();
  await press('Pause');
  expect(otherMusic.isPlaying).toBe(false);
});

test('the chosen speed comes back after a call', async () => {
  cycleSpeed();
  await openAndPlay();
  await settle(() => nativePlayer.pause());
  await settle(() => nativePlayer.resumeAfterCall());
  expect(nativePlayer).toMatchObject({ paused: false, rate: 1.25 });
});

test('a finished brief stays played after Forward, and Back goes to its last seconds', async () => {
  await openAndPlay();
  await settle(() => nativePlayer.seekTo(100));
  await press('Forward 15 seconds');
  await press('Forward 15 seconds');
  expect(screen.getByText('Played')).toBeOnTheScreen();
  expect(screen.getByText('−0:00', { includeHiddenElements: true })).toBeOnTheScreen();
  await press('Back 15 seconds');
  expect(nativePlayer).toMatchObject({ paused: true, currentTime: 95 });
});

test('a brief that is being prepared gives its time, and offers the latest', async () => {
  const edition = { country: 'US', date: today.date, readyBy: '2027-03-10T08:10:00Z' };
  testServer.on('GET /briefs', () => ({ body: { briefs: [yesterday], edition } }));
  await open();
  expect(screen.getByText(/Expected by 8:10/)).toBeOnTheScreen();
  await press('Play the latest, March 9');
  expect(nativePlayer).toMatchObject({ uri: expect.stringContaining('yesterday'), paused: false });
  await settle(undefined, 600_000);
  expect(screen.queryByText(/Expected by/)).toBeNull();
});

test('each brief keeps its own place, and a finished one starts again', async () => {
  await openAndPlay();
  await press('Forward 15 seconds');
  await press(/Play daily brief, .*March 9/);
  expect(nativePlayer).toMatchObject({
    uri: `https://api.example${yesterday.audioUrl}`,
    currentTime: 0,
  });
  await press(/Play daily brief, .*March 10/);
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
  expect(nativePlayer).toMatchObject({
    uri: expect.stringMatching(/^file:.*today\.mp3$/),
    paused: false,
  });

  await press(/Play daily brief, .*March 9/);
  expect(screen.getByRole('alert')).toHaveTextContent(/Not saved/);
  expect(nativePlayer.paused).toBe(true);
});

test('a rebuilt brief takes over at the same story, and a pulled one stops and is deleted', async () => {
  await openAndPlay();
  await settle(() => nativePlayer.seekTo(85));
  serve(briefOf('rebuilt', { stories: stories.slice(1) }));
  await settle(refreshBriefs);
  expect(nativePlayer).toMatchObject({
    uri: expect.stringContaining('rebuilt'),
    currentTime: 40,
    paused: false,
  });
  expect(await savedFiles()).toEqual(['rebuilt']);

  serve(yesterday);
  await settle(refreshBriefs);
  expect(nativePlayer).toMatchObject({ uri: null, paused: true });
  expect(await savedFiles()).toEqual([]);
});

test('a reset stops the sound and leaves no audio, even from a download that was under way', async () => {
  await open();
  network.tenthMs = 1000;
  await press(/Play daily brief, .*March 9/);

  restartSession();
  await settle(resetBriefs);
  await settle(undefined, 20_000);
  expect(nativePlayer).toMatchObject({ uri: null, paused: true });
  expect([
    ...(await savedFiles()),
    ...Object.values(useDownloads.getState()).filter(Boolean),
  ]).toEqual([]);
});

test('a brief that tells a withdrawn story stops and leaves, even if the list cannot be read', async () => {
  serve(today, briefOf('sound', { date: yesterday.date, stories: stories.slice(0, 2) }));
  await openAndPlay();
  testServer.on('GET /briefs', () => 'unreachable');
  await settle(() => noteWithdrawals(['tax'], []));
  expect(nativePlayer).toMatchObject({ uri: null, paused: true });
  expect(screen.getByTestId('brief-card')).toHaveTextContent(/March 9/);
});
