import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { brotliDecompressSync, gunzipSync } from 'node:zlib';

import { storiesPageSchema } from '@evenbrief/core/contract/story';
import { insertStory } from '@evenbrief/dev/testing/insertStory';
import { sampleStory } from '@evenbrief/dev/testing/sampleStory';
import { createTestContext } from '@evenbrief/dev/testing/testContext';
import { catalogCovering, createTestDevice } from '@evenbrief/dev/testing/testDevice';
import { eq } from 'drizzle-orm';

import { createApi } from '../createApi.ts';
import { deleteIdleProfiles } from '../storage/profiles.ts';
import { profiles } from '../storage/schema/profiles.ts';
import { stories } from '../storage/schema/stories.ts';

const context = await createTestContext({ catalog: catalogCovering('US', 'GB') });
const api = await createApi(context);
after(() => context.close());
beforeEach(async () => {
  context.setTime('2027-03-10T12:00:00Z');
  await context.db.delete(stories);
  await context.db.delete(profiles);
});

const publish = (id, fields = {}) => insertStory(context.db, sampleStory({ id, ...fields }));
const page = async (device, query = '') =>
  storiesPageSchema.parse((await device.request(`/stories?${query}`)).json());
const ids = async (device, query = '') => (await page(device, query)).stories.map(({ id }) => id);

test('scope and country choose the stories, however they are spelled', async () => {
  await publish('gb', { scope: 'national', country: 'GB' });
  await publish('us', { scope: 'national', country: 'US' });
  await publish('world');
  await publish('world-us', { country: 'US' });
  const device = createTestDevice(api);
  assert.deepEqual(await ids(device, 'scope=both&country=US'), ['us', 'world', 'world-us']);
  assert.deepEqual(await ids(device, 'scope=National&country=us'), ['us', 'world-us']);
  assert.deepEqual(await ids(device, 'scope=global&country=GB'), ['world', 'world-us']);
  assert.deepEqual(await ids(device, 'scope=national&country=IS'), ['world', 'world-us']);
  assert.deepEqual(await ids(device, 'day=&scope=&country='), ['world', 'world-us']);
  assert.equal(await context.db.$count(profiles), 0, 'a read creates no profile');
});

test("days follow the reader's zone across a clock change, and empty ones are skipped", async () => {
  await publish('early', { publishedAt: '2027-03-14T05:00:00.000Z' });
  await publish('late', { publishedAt: '2027-03-15T03:59:00.000Z' });
  await publish('next', { publishedAt: '2027-03-15T04:00:00.000Z' });
  await publish('british', {
    publishedAt: '2027-03-12T12:00:00.000Z',
    scope: 'national',
    country: 'GB',
  });
  await publish('old', { publishedAt: '2027-03-10T02:00:00.000Z' });
  const device = createTestDevice(api);
  const query = 'country=US&tz=America/New_York&day=';
  assert.deepEqual(await ids(device, `${query}2027-03-14`), ['late', 'early']);
  assert.equal((await page(device, `${query}2027-03-14`)).olderDay, '2027-03-09');
  assert.equal((await page(device, `${query}2027-03-09`)).olderDay, null);
});

test('mutes apply in the next answer, to their owner alone', async () => {
  await publish('match', { category: 'sports' });
  await publish('one-source', { publishers: ['Harbour Times'] });
  await publish('two-sources');
  const [device, other] = [createTestDevice(api), createTestDevice(api)];
  const everything = await page(device);

  await device.saveProfile({
    mutes: [
      { kind: 'category', value: 'Sports' },
      { kind: 'publisher', value: ' harbour  times' },
    ],
  });
  const muted = await page(device);
  assert.deepEqual(
    muted.stories.map(({ id, sources }) => [id, sources.length]),
    [['two-sources', 1]]
  );
  assert.deepEqual((await device.request('/stories/two-sources')).json(), muted.stories[0]);
  assert.equal((await device.request('/stories/match')).statusCode, 404);
  assert.deepEqual(await page(other), everything);

  for (let repeat = 0; repeat < 2; repeat++) {
    assert.equal((await device.request('/profile', { method: 'DELETE' })).statusCode, 204);
  }
  assert.deepEqual(await page(device), everything);
});

test('a day comes as Brotli to those who take it, but as gzip to a reader with mutes', async () => {
  await publish('bridge');
  const device = createTestDevice(api);
  const get = () => device.request('/stories', { headers: { 'accept-encoding': 'gzip, br' } });
  assert.deepEqual(JSON.parse(brotliDecompressSync((await get()).rawPayload)), await page(device));

  await device.saveProfile({ mutes: [{ kind: 'keyword', value: 'chess' }] });
  const muted = await get();
  assert.equal(muted.headers['content-encoding'], 'gzip');
  assert.deepEqual(JSON.parse(gunzipSync(muted.rawPayload)), await page(device));
});

test('an unchanged day is a 304, until a story changes, stops developing or is withdrawn', async () => {
  await publish('bridge', { developing: true });
  const device = createTestDevice(api);
  const first = await device.request('/stories', { headers: { 'accept-encoding': 'gzip' } });
  assert.deepEqual(JSON.parse(gunzipSync(first.rawPayload)), await page(device));
  const revalidate = () =>
    device.request('/stories', { headers: { 'if-none-match': first.headers.etag } });

  await publish('elsewhere', { scope: 'national', country: 'GB' });
  assert.equal((await revalidate()).statusCode, 304);

  context.setTime('2027-03-10T15:00:00Z');
  assert.equal((await revalidate()).json().stories[0].developing, false);

  await context.db
    .update(stories)
    .set({ withdrawnAt: context.now() })
    .where(eq(stories.id, 'bridge'));
  assert.deepEqual(await page(device), { stories: [], olderDay: null, withdrawnIds: ['bridge'] });
  assert.equal((await device.request('/stories/bridge')).statusCode, 404);
});

test('a profile holds no identifier, and goes after 180 days without a visit', async () => {
  const [idle, active] = [createTestDevice(api), createTestDevice(api)];
  await idle.saveProfile({ country: 'GB' });
  await active.saveProfile({ country: 'US' });
  assert.doesNotMatch(
    JSON.stringify(await context.db.select().from(profiles)),
    new RegExp(idle.id)
  );

  context.setTime('2027-06-01T00:00:00Z');
  await page(active);
  context.setTime('2027-09-07T00:00:00Z');
  await deleteIdleProfiles(context.db, context.now());
  assert.deepEqual(await context.db.select({ country: profiles.country }).from(profiles), [
    { country: 'US' },
  ]);
});
