import { sampleStory } from '@evenbrief/dev/testing/sampleStory';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';

import { startProfileSync } from '@/services/profileSync';
import { resetEverything } from '@/services/reset';
import { cachedStories, prefetchTimeline } from '@/services/timeline';
import { addTopics } from '@/stores/follows';
import { addMute, updatePreferences, usePreferences } from '@/stores/preferences';
import { markRead } from '@/stores/readingHistory';

import { testServer } from '../support/testServer';
import { freshInstall } from '../support/testServices';

const wait = (seconds = 0) => jest.advanceTimersByTimeAsync(seconds * 1000);
const lastProfile = () => testServer.requests('POST /profile').at(-1).body;
const sendersOf = (route: string) =>
  testServer.requests(route).map(({ headers }) => headers['x-device-id']);
const slowly = (reply) => () => new Promise((resolve) => setTimeout(resolve, 5000, reply));
const everythingStored = async () =>
  JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

let stopSync: () => void;

beforeEach(async () => {
  jest.useFakeTimers();
  await freshInstall();
  stopSync = startProfileSync();
  await wait();
});
afterEach(() => stopSync());

test('the profile is sent at launch, and again only when it changes', async () => {
  updatePreferences({ scope: 'both' });
  await wait(600);
  expect(testServer.requests('POST /profile')).toHaveLength(1);
  expect(lastProfile()).toMatchObject({ scope: 'both', country: 'US', mutes: [], topics: [] });
});

test('a mute reaches a server that was away for an hour', async () => {
  testServer.on('POST /profile', () => 'unreachable');
  addMute({ kind: 'keyword', value: '  royal   wedding ' });
  await wait(3600);
  testServer.reset();
  await wait(60);
  expect(lastProfile().mutes).toEqual([{ kind: 'keyword', value: 'royal wedding' }]);
});

test('topic labels leave the phone only while they narrow alerts', async () => {
  addTopics(['beekeeping']);
  await wait();
  expect(lastProfile().topics).toEqual([]);
  updatePreferences({ alertsOn: true });
  await wait();
  expect(lastProfile().topics).toEqual(['beekeeping']);
  updatePreferences({ onlyMyTopics: false });
  await wait();
  expect(lastProfile().topics).toEqual([]);
});

test('an offline reset wipes the phone at once, and the server as soon as it answers', async () => {
  const old = usePreferences.getState().deviceId;
  addMute({ kind: 'keyword', value: 'Calder' });
  markRead(sampleStory());
  onlineManager.setOnline(false);
  await resetEverything();
  await wait();
  expect(usePreferences.getState().deviceId).not.toBe(old);
  expect(await everythingStored()).not.toContain('Calder');
  expect(await AsyncStorage.getItem('evenbrief/abandoned-ids')).toContain(old);

  testServer.on('DELETE /profile', () => ({
    status: sendersOf('DELETE /profile').length < 6 ? 503 : 204,
  }));
  onlineManager.setOnline(true);
  await wait(600);
  expect(sendersOf('DELETE /profile')).toEqual(Array(6).fill(old));
  expect(await everythingStored()).not.toContain(old);
});

test('work in flight at a reset brings back neither stories nor the old profile', async () => {
  testServer.on('GET /stories', slowly({ body: { stories: [sampleStory()], olderDay: null } }));
  testServer.on('POST /profile', slowly({ status: 204 }));
  void prefetchTimeline();
  updatePreferences({ theme: 'dark' });
  await wait(1);
  await resetEverything();
  await wait(20);

  expect(cachedStories()).toEqual([]);
  expect(await everythingStored()).not.toContain('Calder');
  const [, oldProfile] = testServer.requests('POST /profile');
  expect(testServer.requests('DELETE /profile')[0].at).toBeGreaterThanOrEqual(oldProfile.at + 5000);
  expect(sendersOf('POST /profile').slice(2)).toEqual([usePreferences.getState().deviceId]);
});
