import { onlineManager } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';

import { refreshBriefs } from '@/services/briefs';
import { updatePreferences } from '@/stores/preferences';
import { useToast } from '@/stores/toast';

import { testServer } from '../support/testServer';
import { nativePlayer } from './nativeAudio';
import {
  briefOf,
  network,
  open,
  openAndPlay,
  press,
  savedFiles,
  serve,
  settle,
  today,
  yesterday,
} from './playerRig';

jest.mock('expo-audio', () => require('./nativeAudio'));
jest.mock('expo-router', () => ({ router: { navigate: jest.fn() } }));
jest.mock('expo-haptics', () => ({ impactAsync: jest.fn(), ImpactFeedbackStyle: {} }));
jest.mock('react-native-safe-area-context', () => ({ useSafeAreaInsets: () => ({ bottom: 0 }) }));

const FROM_FILE = { uri: expect.stringMatching(/^file:/), paused: false };
const FROM_STREAM = { uri: expect.stringMatching(/^https:/), paused: false };
const SAVE = 'Save the brief for offline listening';

function cutTheInternet() {
  network.isCut = true;
  nativePlayer.stream = 'hangs';
  testServer.on('GET /briefs', () => 'silent');
}

describe('after a playback error', () => {
  test('a saved brief plays from its file, on Wi-Fi with no internet', async () => {
    await openAndPlay();
    cutTheInternet();
    await settle(() => nativePlayer.emit({ error: 'Decoder busy' }));
    await press('Retry');
    expect(nativePlayer).toMatchObject(FROM_FILE);
    expect(await savedFiles()).toEqual(['today']);
  });

  test.each(['fails', 'hangs'])(
    'a file that %s twice gives way to the stream, and is kept',
    async (how) => {
      const brief = briefOf(`damaged-${how}`);
      serve(brief);
      nativePlayer.file = how;
      await openAndPlay();
      await settle(() => (network.isCut = true), 20_000);
      await press('Retry');
      await settle(undefined, 45_000);
      expect(nativePlayer).toMatchObject(FROM_STREAM);
      expect(await savedFiles()).toEqual([brief.id]);
    }
  );

  test.each(['fails', 'hangs'])('a stream that %s shows an error, and Retry works', async (how) => {
    network.isCut = true;
    nativePlayer.stream = how;
    await openAndPlay();
    await settle(() => (nativePlayer.stream = 'succeeds'), 20_000);
    await press('Retry');
    expect(nativePlayer).toMatchObject(FROM_STREAM);
  });
});

describe('a brief that began as a stream and has been saved since', () => {
  test.each([
    ['a skip', () => press('Forward 15 seconds'), 20],
    ['a stall', () => settle(() => Object.assign(nativePlayer, { isBuffering: true }).emit()), 5],
    ['an error', () => settle(() => nativePlayer.emit({ error: 'Source error' })), 5],
  ])('goes on from the file at %s', async (_, interrupt, currentTime) => {
    await open();
    network.tenthMs = 5000;
    await press(/Play daily brief, .*March 9/);
    await settle(() => nativePlayer.playFor(5), 50_000);
    expect(nativePlayer).toMatchObject(FROM_STREAM);

    cutTheInternet();
    await interrupt();
    expect(nativePlayer).toMatchObject({ ...FROM_FILE, currentTime });
    expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  });

  test('starts from the file if that arrives while the stream is still opening', async () => {
    await open();
    network.tenthMs = 500;
    nativePlayer.stream = 'hangs';
    await press(/Play daily brief, .*March 9/);
    await settle(undefined, 5000);
    expect(nativePlayer).toMatchObject(FROM_FILE);
  });
});

test('a download that hangs fails in time, and Retry works', async () => {
  await open();
  network.isCut = true;
  await press(SAVE);
  await settle(() => (network.isCut = false), 20_000);
  await press('Retry the download');
  expect(await savedFiles()).toEqual(['today', 'yesterday']);
});

describe('when the edition changes', () => {
  const world = briefOf('world', { country: 'ZZ', morning: 'americas' });
  beforeEach(() =>
    testServer.on('GET /briefs', ({ params }) => ({
      body: { briefs: params.country === 'ZZ' ? [world] : [today, yesterday] },
    }))
  );

  test('saved briefs stay, and are there on coming back with no connection', async () => {
    await open();
    await press(SAVE);
    await settle(() => updatePreferences({ scope: 'global' }));
    expect(screen.getByTestId('brief-card')).toHaveTextContent(/World edition: Americas/);
    expect(await savedFiles()).toEqual(['today', 'world', 'yesterday']);

    await settle(() => onlineManager.setOnline(false));
    await settle(() => updatePreferences({ scope: 'both' }));
    await press(/Play daily brief, .*United States edition, March 9/);
    expect(nativePlayer).toMatchObject(FROM_FILE);
  });

  test("offline, the old country's brief is labelled as such", async () => {
    await open();
    await settle(() => onlineManager.setOnline(false));
    await settle(() => updatePreferences({ country: 'GB' }));
    expect(screen.getAllByTestId('brief-card')[0]).toHaveTextContent(/United States edition/);
  });

  test('a traveller hears out the world edition of the morning that they left', async () => {
    updatePreferences({ scope: 'global' });
    await openAndPlay();
    serve(briefOf('other-morning', { country: 'ZZ', morning: 'europe' }));
    await settle(refreshBriefs);
    expect(nativePlayer).toMatchObject({ uri: expect.stringContaining('world'), paused: false });
  });
});

test('a 404 means that the brief is being prepared, and stops and deletes nothing', async () => {
  await openAndPlay();
  testServer.on('GET /briefs', () => ({ status: 404 }));
  await settle(refreshBriefs);
  expect(screen.getByText("Today's brief is being prepared")).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Pause the latest, March 10' })).toBeOnTheScreen();
  expect(nativePlayer).toMatchObject(FROM_FILE);
  expect(await savedFiles()).toEqual(['today']);
  expect(useToast.getState().toast).toBeFalsy();
});
