import { addDays } from '@evenbrief/core/contract/time';
import { sampleStory } from '@evenbrief/dev/testing/sampleStory';
import AsyncStorage from '@react-native-async-storage/async-storage';

import { queryClient } from '@/services/queryClient';
import { storedNames } from '@/services/storage';
import { cachedStories, prefetchTimeline } from '@/services/timeline';
import { restoreTimeline } from '@/services/timeline/restore';
import { addMute } from '@/stores/preferences';

import { testServer } from '../support/testServer';
import { freshInstall } from '../support/testServices';

const savedDays = async () => (await storedNames('cache/day/')).map((name) => name.slice(-5));

async function relaunch() {
  queryClient.clear();
  await restoreTimeline();
}

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-03-10T12:00:00Z') });
  await freshInstall();
  testServer.on('GET /stories', ({ params: { day }, headers }) =>
    headers['if-none-match'] === day
      ? { status: 304 }
      : {
          etag: day,
          body: {
            stories: [sampleStory({ id: day, publishedAt: `${day}T09:00:00.000Z` })],
            olderDay: addDays(day, -1),
          },
        }
  );
});

test('seven days are saved, one key each, and dropped only as newer days take their place', async () => {
  await prefetchTimeline();
  expect(await savedDays()).toEqual([
    '03-04',
    '03-05',
    '03-06',
    '03-07',
    '03-08',
    '03-09',
    '03-10',
  ]);

  jest.setSystemTime(new Date('2027-03-18T12:00:00Z'));
  await relaunch();
  expect(cachedStories()).toHaveLength(7);

  jest.setSystemTime(new Date('2027-03-15T12:00:00Z'));
  await prefetchTimeline();
  expect(await savedDays()).toEqual(
    ['09', '10', '11', '12', '13', '14', '15'].map((day) => `03-${day}`)
  );
});

test('after a relaunch, only a damaged day is downloaded again', async () => {
  await prefetchTimeline();
  await savedDays();
  await AsyncStorage.setItem(
    'evenbrief/cache/day/2027-03-08',
    '{"version":1,"value":{"stories":[{}]}}'
  );
  await relaunch();
  expect(cachedStories()).toHaveLength(6);

  await prefetchTimeline();
  const downloads = testServer
    .requests('GET /stories')
    .slice(7)
    .filter(({ headers }) => !headers['if-none-match']);
  expect(downloads.map(({ params }) => params.day)).toEqual(['2027-03-08']);
  expect(cachedStories()).toHaveLength(7);
});

test('an answer that is not a page of stories leaves the saved one alone', async () => {
  await prefetchTimeline();
  await relaunch();
  const sources = [{ ...sampleStory().sources[0], url: 'javascript:void(0)' }];
  testServer.on('GET /stories', () => ({
    body: { stories: [sampleStory({ sources })], olderDay: null },
  }));
  await prefetchTimeline();
  expect(cachedStories().map(({ id }) => id)).toContain('2027-03-10');
  expect(cachedStories()).toHaveLength(7);
});

test('an outsized day is saved as its most significant stories, so that a week fits Android’s 6 MB', async () => {
  const stories = Array.from({ length: 1500 }, (_, index) =>
    sampleStory({ id: `s${index}`, significance: index === 1499 ? 90 : 10 })
  );
  testServer.on('GET /stories', () => ({ body: { stories, olderDay: null } }));
  await prefetchTimeline();
  expect(cachedStories()).toHaveLength(1500);

  await relaunch();
  expect(cachedStories().map(({ id }) => id)).toContain('s1499');
  expect((await AsyncStorage.getItem('evenbrief/cache/day/2027-03-10')).length * 7).toBeLessThan(
    4e6
  );
});

test('a story that the server leaves out for a mute stays on the phone for an unmute', async () => {
  await prefetchTimeline();
  addMute({ kind: 'keyword', value: 'bridge' });
  await relaunch();
  testServer.on('GET /stories', () => ({
    body: { stories: [], olderDay: null, withdrawnIds: ['2027-03-05'] },
  }));
  await prefetchTimeline();
  await relaunch();
  const ids = cachedStories().map(({ id }) => id);
  expect(ids).toContain('2027-03-10');
  expect(ids).not.toContain('2027-03-05');
});
