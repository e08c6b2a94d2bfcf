import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';

import { HOUR_MS } from '@evenbrief/core/contract/time';
import { insertStory } from '@evenbrief/dev/testing/insertStory';
import { FERRY_ITEM, startPollingRig } from '@evenbrief/dev/testing/pollingRig';
import { openReleasedDatabase } from '@evenbrief/dev/testing/released/openReleasedDatabase';
import { sampleStory } from '@evenbrief/dev/testing/sampleStory';
import { createTestDevice } from '@evenbrief/dev/testing/testDevice';
import { eq } from 'drizzle-orm';

import { createApi } from '../createApi.ts';
import { articles } from '../storage/schema/articles.ts';
import { profiles } from '../storage/schema/profiles.ts';
import { catalogEntries, publisherRenames } from '../storage/schema/publishers.ts';
import { stories } from '../storage/schema/stories.ts';
import { followCatalog } from './followCatalog.ts';

const { context, server, addFeed, pollAfter, storedArticles, reset, stop } =
  await startPollingRig();
const { db, catalog } = context;
beforeEach(async () => {
  await reset();
  for (const table of [catalogEntries, publisherRenames, stories, profiles]) await db.delete(table);
});
after(stop);

const BRIDGE_ITEM = { title: 'Bridge reopens', link: 'https://harbour.example/news/bridge' };

async function restartAs(...names: string[]) {
  names.forEach((name, index) => Object.assign(catalog[index], { name }));
  await followCatalog(context);
  return createApi(context);
}

const storedPublishers = async () => (await storedArticles()).map(({ publisher }) => publisher);
const renames = async () =>
  (await db.select().from(publisherRenames)).map((row) => `${row.formerName} > ${row.name}`).sort();

test('articles, sources and mutes follow a rename, also from a phone that has not heard of it', async () => {
  addFeed('/rss', [FERRY_ITEM]);
  const before = await restartAs('Harbour Post');
  await pollAfter(0);
  const story = sampleStory({
    publishers: ['Harbour Post', 'Meridian Wire', 'Isle Echo'],
    publishedAt: context.now().toISOString(),
    independentSources: 2,
  });
  story.sources[2].newsroom = 'Harbour Post';
  await insertStory(db, story);
  const mutes = [{ kind: 'publisher', value: 'harbour post' }];
  const [early, late, other] = [1, 2, 3].map(() => createTestDevice(before));
  await early.saveProfile({ mutes });

  const api = await restartAs('The Harbour');
  await late.saveProfile({ mutes });
  assert.deepEqual(await storedPublishers(), ['The Harbour']);
  assert.partialDeepStrictEqual((await other.request('/stories/bridge')).json(), {
    sources: [
      { publisher: 'The Harbour' },
      {},
      { publisher: 'Isle Echo', newsroom: 'The Harbour' },
    ],
    independentSources: 2,
  });
  for (const device of [early, late]) {
    assert.doesNotMatch((await device.request('/stories')).body, /"publisher":"The Harbour"/);
  }
  assert.match((await other.request('/stories')).body, /"publisher":"The Harbour"/);
  assert.deepEqual((await createTestDevice(api).request('/publishers')).json().publishers, [
    { name: 'The Harbour', country: 'GB', formerNames: ['Harbour Post'] },
  ]);
});

test('a rename is not an edit, and an item that changes its address with it is not new', async () => {
  addFeed('/rss', [FERRY_ITEM]);
  addFeed('/top', [{ ...FERRY_ITEM, description: 'Fares rise.' }]);
  await restartAs('Harbour Post', 'Harbour Post');
  await pollAfter(0);
  const [article] = await storedArticles();

  await restartAs('The Harbour', 'The Harbour');
  server.serve('/rss', [{ ...FERRY_ITEM, link: 'https://theharbour.example/ferry' }]);
  server.serve('/top', [{ ...FERRY_ITEM, description: 'Fares rise.', category: 'Top' }]);
  await pollAfter(HOUR_MS);
  assert.deepEqual(await storedArticles(), [{ ...article, publisher: 'The Harbour' }]);
});

test('renames chain, and can be taken back', async () => {
  addFeed('/rss', [FERRY_ITEM]);
  await restartAs('A');
  await pollAfter(0);
  await restartAs('B');
  await restartAs('C');
  assert.deepEqual(await renames(), ['A > C', 'B > C']);
  await restartAs('A');
  assert.deepEqual([await renames(), await storedPublishers()], [['B > A', 'C > A'], ['A']]);
});

test('a feed that goes to another publisher takes its articles, and no mutes', async () => {
  addFeed('/rss', [FERRY_ITEM]);
  addFeed('/isles', [BRIDGE_ITEM]);
  await restartAs('Harbour Post', 'Harbour Post');
  await pollAfter(0);
  await restartAs('Harbour Post', 'Isle Echo');
  assert.deepEqual((await storedPublishers()).sort(), ['Harbour Post', 'Isle Echo']);
  assert.deepEqual(await renames(), []);
});

test('two publishers that become one count once', async () => {
  addFeed('/rss', []);
  addFeed('/isles', []);
  await restartAs('Harbour Post', 'Isle Echo');
  await insertStory(db, sampleStory({ publishers: ['Harbour Post', 'Isle Echo'] }));
  await restartAs('Harbour Post', 'Harbour Post');
  assert.partialDeepStrictEqual(await db.select().from(stories), [{ independentSources: 1 }]);
});

test('a new address is followed by its redirect or by `formerly`, and is otherwise a stranger', async () => {
  const moved = server.serve('/new', [FERRY_ITEM]);
  addFeed('/old', (_request, response) => response.writeHead(301, { Location: moved }).end());
  await restartAs('A');
  await pollAfter(0);
  catalog[0].feeds[0].url = moved;
  await restartAs('B');
  catalog[0].feeds[0].url = server.serve('/elsewhere', []);
  await restartAs('C');
  assert.deepEqual(await storedPublishers(), ['B']);
  catalog[0].formerly = ['B'];
  await restartAs('C');
  assert.deepEqual([await renames(), await storedPublishers()], [['A > C', 'B > C'], ['C']]);
});

test('a rename made together with the upgrade from 1.0.0 is followed', async (t) => {
  const released = await openReleasedDatabase();
  t.after(released.close);
  const entries = await released.db.select().from(catalogEntries);
  const old = entries[0].publisher;
  const count = (name: string) => released.db.$count(articles, eq(articles.publisher, name));
  const stored = await count(old);
  released.catalog = entries.map(({ url, publisher }) => ({
    name: publisher === old ? 'The Harbour' : publisher,
    country: 'GB',
    feeds: [{ url, reach: 'global' }],
  }));
  await followCatalog(released);
  assert.deepEqual([await count(old), await count('The Harbour')], [0, stored]);
  assert.ok(stored > 0);
});
