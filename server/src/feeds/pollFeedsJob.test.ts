import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@evenbrief/core/contract/time';
import { startBadFeeds } from '@evenbrief/dev/testing/badFeeds';
import { rssDocument } from '@evenbrief/dev/testing/feedServer';
import { FERRY_ITEM, startPollingRig } from '@evenbrief/dev/testing/pollingRig';

import { createLog } from '../log.ts';
import { feedProblems, lastIngestAt, readFeedHealth } from './feedHealth.ts';
import { pollFeedsJob } from './pollFeedsJob.ts';

import type { OutgoingHttpHeaders, RequestListener } from 'node:http';

const { context, server, addFeed, pollAfter, storedArticles, reset, stop } =
  await startPollingRig();
beforeEach(reset);
after(stop);

const answer =
  (status: number, headers: OutgoingHttpHeaders = {}): RequestListener =>
  (_request, response) =>
    response.writeHead(status, headers).end(rssDocument([FERRY_ITEM]));

async function minutesToNextPoll(): Promise<number[]> {
  const health = await readFeedHealth(context);
  return health.map(({ nextPollAt }) => (Number(nextPollAt) - Number(context.now())) / MINUTE_MS);
}

async function delayingProblems(): Promise<string[]> {
  const problems = await feedProblems(context);
  return problems.filter(({ delaysStories }) => delaysStories).map(({ code }) => code);
}

test('names itself, asks conditionally, and only when a feed is due', async () => {
  const validators = { ETag: '"1"', 'Last-Modified': 'Tue, 04 Mar 2025 09:30:00 GMT' };
  addFeed('/rss', (request, response) =>
    answer(request.headers['if-none-match'] ? 304 : 200, validators)(request, response)
  );
  for (const minutes of [0, 4, 1, 5]) await pollAfter(minutes * MINUTE_MS);

  assert.equal(server.requests.length, 3);
  const headers = server.requests[2]?.headers ?? {};
  assert.match(headers['user-agent'] ?? '', /^Evenbrief\/\d/);
  assert.deepEqual(
    [headers['if-none-match'], headers['if-modified-since']],
    Object.values(validators)
  );
  assert.doesNotMatch(headers['cache-control'] ?? '', /no-cache/);
  assert.deepEqual(await lastIngestAt(context), context.now());
});

test('waits as the publisher asks, within bounds', async () => {
  addFeed('/cached', answer(200, { 'Cache-Control': 'public, max-age=900' }));
  addFeed('/cached-for-ever', answer(200, { 'Cache-Control': 'max-age=31536000' }));
  addFeed('/busy', answer(429, { 'Retry-After': 7200 }));
  addFeed(
    '/down',
    answer(503, {
      Date: 'Sat, 01 Mar 2025 10:00:00 GMT',
      'Retry-After': 'Sat, 01 Mar 2025 10:45:00 GMT',
    })
  );
  addFeed('/busy-for-ever', answer(429, { 'Retry-After': 1e12 }));
  addFeed('/gone', answer(410));
  await pollAfter(0);
  assert.deepEqual(await minutesToNextPoll(), [15, 60, 120, 45, 1440, 1440]);
});

test('follows the pace of each feed, and lists one that has fallen silent', async () => {
  addFeed('/rss', [FERRY_ITEM]);
  const waits = [];
  for (const hours of [0, 2, 100]) {
    await pollAfter(hours * HOUR_MS);
    waits.push(...(await minutesToNextPoll()));
  }
  assert.deepEqual(waits, [5, 10, 30]);
  assert.partialDeepStrictEqual(await readFeedHealth(context), [
    { status: 'silent', lastSuccessAt: context.now() },
  ]);
  assert.deepEqual(await delayingProblems(), ['feeds_silent']);

  server.serve('/rss', [{ title: 'Bridge reopens', link: '/bridge' }]);
  await pollAfter(HOUR_MS);
  assert.deepEqual([await minutesToNextPoll(), await delayingProblems()], [[5], []]);
});

test('remembers a permanent redirect until the new address keeps failing', async () => {
  addFeed('/old', answer(301, { Location: server.serve('/new', [FERRY_ITEM]) }));
  await pollAfter(0);
  await pollAfter(HOUR_MS);
  assert.deepEqual(
    server.requests.map(({ path }) => path),
    ['/old', '/new', '/new']
  );

  server.serve('/new', answer(404));
  server.serve('/old', [FERRY_ITEM]);
  for (let round = 0; round < 4; round++) await pollAfter(HOUR_MS);
  assert.partialDeepStrictEqual(await readFeedHealth(context), [{ status: 'ok', movedTo: null }]);
});

test('a day of 403s is backed off and shown as an outage, and then heals by itself', async () => {
  addFeed('/rss', []);
  await pollAfter(0);
  const lastSuccessAt = context.now();
  server.serve('/rss', answer(403));
  const waits = new Set<number>();
  for (let hour = 0; hour < 24; hour++) {
    await pollAfter(HOUR_MS);
    for (const wait of await minutesToNextPoll()) waits.add(wait);
  }
  assert.deepEqual([...waits], [10, 20, 40, 60]);
  assert.equal(new Set(server.requests.map(({ headers }) => headers['user-agent'])).size, 1);
  assert.partialDeepStrictEqual(await readFeedHealth(context), [
    { status: 'failing', lastError: 'answered 403 Forbidden', lastSuccessAt },
  ]);
  assert.deepEqual(await lastIngestAt(context), lastSuccessAt);
  assert.deepEqual([await delayingProblems(), await storedArticles()], [['feeds_failing'], []]);

  server.serve('/rss', [FERRY_ITEM]);
  await pollAfter(HOUR_MS);
  assert.deepEqual([await delayingProblems(), (await storedArticles()).length], [[], 1]);

  context.setTime(Number(context.now()) + DAY_MS / 2);
  assert.deepEqual(await delayingProblems(), ['feeds_not_polled']);
});

test('rests after a round that took longer than the interval', async () => {
  addFeed('/quick', []);
  addFeed('/slow', (request, response) => void setTimeout(answer(200), 1200, request, response));
  const everySecond = { ...context, settings: { ...context.settings, FEED_POLL_SECONDS: 1 } };
  await pollFeedsJob.run({ ...everySecond, now: () => new Date() });
  context.setTime(Number(await lastIngestAt({ ...context, now: () => new Date() })));
  assert.equal(await pollFeedsJob.isDue(everySecond), false);
});

test('a healthy feed is polled round after round while others on its host misbehave', async (t) => {
  const bad = await startBadFeeds();
  const healthy = { url: bad.serve('/rss', []), reach: 'global' as const };
  context.catalog.push(bad.publisher, { name: 'Harbour Post', country: 'GB', feeds: [healthy] });
  const shutdown = new AbortController();
  let isRunning = true;
  const run = pollFeedsJob
    .run({ ...context, signal: shutdown.signal })
    .finally(() => (isRunning = false));
  t.after(() => {
    shutdown.abort();
    return Promise.all([run, bad.stop()]);
  });

  for (const [round, title] of ['Ferry fares rise', 'Bridge reopens'].entries()) {
    bad.serve('/rss', [{ title, link: `/${round}` }]);
    context.setTime(Number(context.now()) + 5 * MINUTE_MS);
    while (isRunning && (await storedArticles()).length <= round) await sleep(50);
  }
  assert.equal((await storedArticles()).length, 2);
  const hanging = (await readFeedHealth(context)).find(({ url }) => url === bad.urls.hanging);
  assert.equal(hanging?.status, 'untried', 'its first request is still open');
  assert.equal(bad.requests.filter(({ path }) => path === '/hanging').length, 1);
  assert.ok(await pollFeedsJob.isDue(context));
});

test('the token in a feed’s address stays out of the log', async (t) => {
  const logged: string[] = [];
  t.mock.property(context, 'log', createLog('info', { write: (line) => void logged.push(line) }));
  addFeed('/rss?token=wombat', answer(500));
  await pollAfter(0);
  assert.match(logged.join(''), /\/rss.*a feed failed/);
  assert.doesNotMatch(logged.join(''), /wombat/);
});

test('polling goes on at once when a clock that was nine hours fast is corrected', async () => {
  addFeed('/rss', [FERRY_ITEM]);
  await pollAfter(9 * HOUR_MS);
  context.setTime(Number(context.now()) - 9 * HOUR_MS);
  assert.deepEqual(await delayingProblems(), ['feeds_not_polled']);

  server.serve('/rss', [{ title: 'Bridge reopens', link: '/bridge' }]);
  await pollAfter(0);
  assert.equal((await storedArticles()).length, 2);
  assert.deepEqual([await minutesToNextPoll(), await delayingProblems()], [[5], []]);
  assert.deepEqual(await lastIngestAt(context), context.now());
});

test('items that looked too old on a clock a year fast are taken once it is corrected', async () => {
  addFeed('/rss', [FERRY_ITEM]);
  await pollAfter(365 * DAY_MS);
  assert.deepEqual(await storedArticles(), []);
  await pollAfter(-365 * DAY_MS);
  assert.partialDeepStrictEqual(await storedArticles(), [{ title: FERRY_ITEM.title }]);
});

for (const [validator, condition] of [
  ['ETag', 'if-none-match'],
  ['Last-Modified', 'if-modified-since'],
]) {
  test(`new items arrive from a feed whose ${validator} never changes`, async () => {
    const items = [FERRY_ITEM];
    addFeed('/rss', (request, response) =>
      response
        .writeHead(request.headers[condition] ? 304 : 200, { [validator]: FERRY_ITEM.pubDate })
        .end(rssDocument(items))
    );
    async function pollsUntilStored(title: string): Promise<number> {
      items.push({ title, link: `/${items.length}` });
      let polls = 0;
      for (; polls < 30 && (await storedArticles()).length < items.length; polls++)
        await pollAfter(HOUR_MS);
      return polls;
    }
    await pollAfter(0);
    assert.equal(await pollsUntilStored('Bridge reopens'), 12);
    await pollAfter(HOUR_MS);
    assert.equal(await pollsUntilStored('Pier closes'), 1, 'once caught, it is asked for whole');
  });
}

test('an archive that is re-dated to now keeps the dates in its addresses', async () => {
  const paths = ['2019/03/04/old', '2025/feb/10/recent', '2025/03/04/new'];
  addFeed(
    '/rss',
    paths.map((path) => ({ title: path, link: `/${path}`, pubDate: FERRY_ITEM.pubDate }))
  );
  await pollAfter(0);
  assert.deepEqual(
    (await storedArticles()).map(({ publishedAt }) => publishedAt.toISOString()),
    ['2025-02-10T00:00:00.000Z', '2025-03-04T09:30:00.000Z']
  );
});
