import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';

import { DAY_MS, HOUR_MS } from '@evenbrief/core/contract/time';
import { FERRY_ITEM, startPollingRig } from '@evenbrief/dev/testing/pollingRig';
import { sql } from 'drizzle-orm';

import { listings } from '../../storage/schema/feeds.ts';
import { pollFeedsJob } from '../pollFeedsJob.ts';

const { context, server, addFeed, pollAfter, storedArticles, reset, stop } =
  await startPollingRig();
beforeEach(reset);
after(stop);

const BRIDGE_ITEM = {
  title: 'Bridge reopens',
  link: '/bridge',
  description: 'Repairs took a year.',
};

async function assertArticles(expected: object[]): Promise<void> {
  const stored = await storedArticles();
  assert.equal(stored.length, expected.length);
  assert.partialDeepStrictEqual(stored, expected);
}

test('one article stays one under other addresses, in other feeds and across overlapping runs', async () => {
  addFeed('/top', [FERRY_ITEM, FERRY_ITEM, { ...FERRY_ITEM, guid: '2', link: '/print/ferry' }]);
  await Promise.all([pollFeedsJob.run(context), pollFeedsJob.run(context)]);
  addFeed('/respelled', [
    { title: 'Fares up', link: 'http://www.harbour.example/news/ferry/?utm_source=rss' },
  ]);
  addFeed('/refiled', [{ ...FERRY_ITEM, guid: '7', link: '/travel/ferry' }]);
  await pollAfter(0);
  await assertArticles([{ title: FERRY_ITEM.title, text: FERRY_ITEM.description }]);
});

test('an edit raises the revision, and never re-dates or repeats the article', async () => {
  addFeed('/rss', [FERRY_ITEM]);
  await pollAfter(0);
  const redated = { ...FERRY_ITEM, pubDate: context.now().toUTCString() };
  const retitled = { ...redated, title: 'Ferry fares rise by a tenth', link: '/fares-tenth' };
  for (const [item, revision] of [
    [redated, 1],
    [retitled, 2],
    [FERRY_ITEM, 3],
  ] as const) {
    server.serve('/rss', [item]);
    await pollAfter(HOUR_MS);
    await assertArticles([
      {
        title: item.title,
        revision,
        url: FERRY_ITEM.link,
        publishedAt: new Date(FERRY_ITEM.pubDate),
      },
    ]);
  }
});

test('two summaries of one article do not keep replacing each other', async () => {
  addFeed('/full', [FERRY_ITEM]);
  await pollAfter(0);
  const teaser = { ...FERRY_ITEM, description: 'Fares rise.' };
  addFeed('/short', [teaser]);
  await pollAfter(HOUR_MS);
  server.serve('/short', [teaser, BRIDGE_ITEM]);
  await pollAfter(HOUR_MS);
  await assertArticles([{ text: FERRY_ITEM.description, revision: 1 }, { revision: 1 }]);
});

test('a guid that is used again does not hide a new article', async () => {
  addFeed('/rss', [FERRY_ITEM]);
  await pollAfter(0);
  server.serve('/rss', [{ ...BRIDGE_ITEM, guid: FERRY_ITEM.guid }]);
  await pollAfter(HOUR_MS);
  await assertArticles([{ title: FERRY_ITEM.title }, { title: BRIDGE_ITEM.title }]);
});

test('whichever feed comes first, a national item is not local and a column is not news', async () => {
  const local = { reach: 'local', city: 'Ely', region: 'England' } as const;
  const national = { reach: 'national', commentary: true } as const;
  for (const order of [
    [local, national],
    [national, local],
  ]) {
    await reset();
    for (const feed of order) {
      addFeed(`/${feed.reach}`, feed === local ? [FERRY_ITEM, BRIDGE_ITEM] : [FERRY_ITEM], feed);
      await pollAfter(0);
    }
    await assertArticles([
      { reach: 'national', city: null, region: null, kind: 'opinion' },
      { ...local, kind: 'news' },
    ]);
  }
});

test('a second feed adds its reach and section, and only the reach makes a new revision', async () => {
  const entries = [{ reach: 'local' }, {}, { section: 'sport' }] as const;
  for (const [index, entry] of entries.entries()) {
    addFeed(`/${index}`, [FERRY_ITEM], entry);
    await pollAfter(0);
    await assertArticles([{ ...entry, revision: [1, 2, 2][index] }]);
  }
});

test('a feed of unmarked columns is all opinion, but one that marks its columns is not', async () => {
  const titles = ['Why fares are too high', 'Our ferries are failing', 'It is time for a bridge'];
  for (const [folder, kind] of [
    ['p', 'opinion'],
    ['opinion', 'news'],
  ]) {
    await reset();
    const columns = titles.map((title, index) => ({ title, link: `/${folder}/${index}` }));
    addFeed('/rss', [FERRY_ITEM, ...columns]);
    await pollAfter(0);
    await assertArticles([{ kind }, ...columns.map(() => ({ kind: 'opinion' }))]);
  }
});

test('a missing, unreadable or future date is not trusted, and an old item is left out', async () => {
  const daysAgo = (days: number) => new Date(Number(context.now()) - days * DAY_MS);
  const dates = [undefined, 'soon', ...[-1, 29, 31].map((days) => daysAgo(days).toUTCString())];
  addFeed(
    '/rss',
    dates.map((pubDate, index) => ({ title: 'Flood warning', link: `/${index}`, pubDate }))
  );
  await pollAfter(0);
  const untrusted = { publishedAt: context.now(), hasTrustedDate: false };
  await assertArticles([
    untrusted,
    untrusted,
    untrusted,
    { publishedAt: daysAgo(29), hasTrustedDate: true },
  ]);
});

test('an article past retention does not come back while its feed still lists it', async () => {
  addFeed('/rss', [FERRY_ITEM, BRIDGE_ITEM]);
  await pollAfter(0);
  await pollAfter(90 * DAY_MS);
  await pollFeedsJob.removeExpired?.(context);
  const refreshed = { ...FERRY_ITEM, title: 'Fares up', pubDate: context.now().toUTCString() };
  server.serve('/rss', [refreshed, BRIDGE_ITEM]);
  await pollAfter(HOUR_MS);
  await assertArticles([]);

  server.serve('/rss', [{ title: 'Library opens', link: '/library' }]);
  await pollAfter(40 * DAY_MS);
  await pollFeedsJob.removeExpired?.(context);
  await assertArticles([{ title: 'Library opens' }]);
  assert.equal(await context.db.$count(listings), 1);
});

test('items that could not be stored are read again', async () => {
  addFeed('/rss', [FERRY_ITEM]);
  await context.db.execute(sql`alter table listings add constraint refuse_all check (false)`);
  await pollAfter(0);
  await assertArticles([]);
  await context.db.execute(sql`alter table listings drop constraint refuse_all`);
  await pollAfter(HOUR_MS);
  await assertArticles([{ title: FERRY_ITEM.title }]);
});
