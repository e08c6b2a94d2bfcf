import AsyncStorage from '@react-native-async-storage/async-storage';

// Every key of a phone that had used each feature of release 1.0.0, as that release wrote it.
import savedByRelease from './savedByVersion1.0.0.json';

const releasedValue = (name: string) => JSON.parse(savedByRelease[`evenbrief/${name}`]).value;

// A store reads its value when it is imported, so the app is required after the phone is filled.
beforeAll(async () => {
  jest.useFakeTimers({ now: new Date('2027-03-10T12:00:00Z') });
  await AsyncStorage.multiSet(Object.entries(savedByRelease));
});

test.each([
  ['preferences', () => require('@/stores/preferences').usePreferences],
  ['follows', () => require('@/stores/follows').useFollows],
  ['key-state', () => require('@/stores/keyState').useKeyState],
  ['feed-records', () => require('@/stores/feeds').useFeedRecords],
  ['cache/personal-stories', () => require('@/stores/feeds').useBuiltStories],
  ['briefs', () => require('@/stores/briefs').useBriefList],
  ['listening', () => require('@/stores/playback').useListening],
  ['alerts', () => require('@/stores/alertState').useAlertState],
  ['reading-history', () => require('@/stores/readingHistory').useReadingHistory],
  ['seen-lines', () => require('@/stores/seenLines').useSeenLines],
  ['withdrawn-stories', () => require('@/stores/withdrawnStories').useWithdrawnStories],
])('what 1.0.0 saved as %s opens whole', async (name, importStore) => {
  const store = importStore();
  await store.load();
  expect(store.getState()).toMatchObject(releasedValue(name));
});

test('the newest story of a visit in 1.0.0 becomes the time of the last look', async () => {
  const { useVisits } = require('@/stores/visits');
  await useVisits.load();
  expect(useVisits.getState().lookedAt).toBe(Date.parse(releasedValue('visits').current));
});

test('the days that 1.0.0 saved open whole, with the fields that stories have gained', async () => {
  await require('@/services/timeline/restore').restoreTimeline();
  const stories = require('@/services/timeline').cachedStories();
  expect(stories).toMatchObject(releasedValue('cache/day/2027-03-10').stories);
  expect(stories[0].thread).toBeNull();
});

test('a profile that 1.0.0 had yet to delete is deleted, and the identifier is kept', async () => {
  const { testServer } = require('../support/testServer');
  require('@/services/services').provideServices({ config: { apiUrl: 'https://api.example' } });
  await require('@/services/profileSync').flushProfile();
  const sendersOf = (route: string) =>
    testServer.requests(route).map(({ headers }) => headers['x-device-id']);
  expect(sendersOf('DELETE /profile')).toEqual(releasedValue('abandoned-ids').ids);
  expect(sendersOf('POST /profile')).toEqual([releasedValue('preferences').deviceId]);
});
