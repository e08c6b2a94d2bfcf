import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { setImmediate } from 'node:timers/promises';

import { startBadFeeds } from '@evenbrief/dev/testing/badFeeds';
import { rssDocument, startFeedServer } from '@evenbrief/dev/testing/feedServer';

import { FeedError } from '../feedError.ts';
import { MEGABYTE } from '../feedLimits.ts';
import { fetchFeed } from './fetchFeed.ts';
import { holdBytes } from './heldBytes.ts';
import { isPublicAddress } from './privateAddresses.ts';
import { createTurns } from './turns.ts';

import type { FeedFault } from '@evenbrief/dev/testing/badFeeds';

const [allowed, barred] = await Promise.all([startBadFeeds(), startFeedServer()]);
after(() => Promise.all([allowed.stop(), barred.stop()]));
const settings = { FEED_PRIVATE_HOSTS: [allowed.host] };

const redirect = (path: string, status: number, Location: string) =>
  allowed.serve(path, (_request, response) => response.writeHead(status, { Location }).end());

test('every kind of misbehaving feed is refused with its cause', async () => {
  const causes: Record<FeedFault, RegExp> = {
    hanging: /timed out/,
    trickling: /timed out/,
    endless: /too large/,
    huge: /too large/,
    'gzip-bomb': /too large/,
    'entity-bomb': /XML entities/,
    'too-many-items': /more than 5000 items/,
    malformed: /malformed/,
    'cut-off': /cannot be fetched/,
    empty: /is empty/,
    challenge: /a web page/,
    forbidden: /403/,
    'server-error': /500/,
    'redirect-loop': /redirects more than/,
  };
  for (const [fault, cause] of Object.entries(causes)) {
    const seconds = cause.test('timed out') ? 0.5 : undefined;
    await assert.rejects(
      fetchFeed(allowed.urls[fault as FeedFault], settings, { seconds }),
      (error) => error instanceof FeedError && cause.test(error.message),
      fault
    );
  }
});

test('a private address is never contacted: by number, by name or through a redirect', async () => {
  const byNumber = barred.serve('/rss', []);
  const byName = byNumber.replace('127.0.0.1', 'localhost');
  for (const url of [
    byNumber,
    byName,
    redirect('/a', 302, byNumber),
    redirect('/b', 301, byName),
  ]) {
    await assert.rejects(fetchFeed(url, settings), /private address.*FEED_PRIVATE_HOSTS/);
  }
  await assert.rejects(fetchFeed(redirect('/c', 302, 'data:,hello'), settings), /http\(s\)/);
  assert.equal(barred.requests.length, 0);

  assert.ok((await fetchFeed(byNumber, { FEED_PRIVATE_HOSTS: ['127.0.0.1'] })).feed);
});

test('only globally routed addresses count as public', () => {
  const others = `0.0.0.0 10.1.2.3 100.64.0.1 127.9.9.9 169.254.1.1 172.16.0.1 192.168.0.1 224.0.0.1
    :: ::1 ::a00:1 ::ffff:10.0.0.1 64:ff9b::a00:1 2002:a00:1:: fd00::1 fe80::1 nonsense`;
  assert.deepEqual(others.split(/\s+/).filter(isPublicAddress), []);
  assert.ok(['172.32.0.1', '::ffff:172.32.0.1', '2a00:1::1'].every(isPublicAddress));
});

test('an address counts as moved only as far as every redirect was permanent', async () => {
  const temporary = redirect('/temporary', 302, allowed.serve('/final', []));
  const moved = redirect('/moved', 308, '/temporary');
  assert.equal((await fetchFeed(moved, settings)).permanentUrl, temporary);
  const detour = redirect('/detour', 307, '/moved');
  assert.equal((await fetchFeed(detour, settings)).permanentUrl, detour);
});

test('when downloads fill their memory, the largest gives way', async () => {
  using all = new DisposableStack();
  const megabyte = new Uint8Array(MEGABYTE);
  const sizes = [9, 10, 9, 9, 9, 9, 9, 1];
  const holders = sizes.map(() => all.use(holdBytes()));
  for (const [index, holder] of holders.entries()) {
    await holder.collect(Array<Uint8Array>(sizes[index] ?? 0).fill(megabyte));
  }
  assert.deepEqual(
    sizes.filter((_, index) => holders[index]?.signal.aborted),
    [10]
  );
});

test('a host gets three requests at once, and slow ones soon give up their turn', async (t) => {
  t.mock.timers.enable({ apis: ['setTimeout'] });
  const turns = createTurns('healthy');
  const started: string[] = [];
  for (const feed of ['/1', '/2', '/3', '/4', ':81/5']) {
    void turns.take(`http://harbour.example${feed}`, () => new Promise(() => started.push(feed)));
  }
  await setImmediate();
  assert.deepEqual(started, ['/1', '/2', '/3', ':81/5']);
  t.mock.timers.tick(2000);
  await setImmediate();
  assert.equal(started.at(-1), '/4');
});

test('a cookie that a redirect sets lasts for that one fetch, on that one host', async () => {
  const feed = allowed.serve('/guarded', ({ headers }, response) => {
    if (headers.cookie === 'pass=1') response.end(rssDocument([]));
    else response.writeHead(301, { Location: '/gate' }).end();
  });
  const setCookieThen = (path: string, Location: string) =>
    allowed.serve(path, (_request, response) =>
      response.writeHead(302, { 'Set-Cookie': ['pass=1; Path=/', 'broken'], Location }).end()
    );
  setCookieThen('/gate', '/guarded');
  for (const round of [1, 2]) {
    assert.partialDeepStrictEqual(await fetchFeed(feed, settings), {
      permanentUrl: feed,
      feed: {},
    });
    assert.equal(allowed.requests.filter(({ path }) => path === '/gate').length, round);
  }

  const otherHost = allowed.serve('/other', []).replace('127.0.0.1', 'localhost');
  await fetchFeed(setCookieThen('/away', otherHost), {
    FEED_PRIVATE_HOSTS: [allowed.host, 'localhost'],
  });
  assert.equal(allowed.requests.at(-1)?.headers.cookie, undefined);
});

test('a feed is read rightly when its header names the wrong encoding', async () => {
  const read = async (bytes: Buffer, charset: string) => {
    const url = allowed.serve('/encoded', (_request, response) =>
      response.writeHead(200, { 'Content-Type': `text/xml; charset=${charset}` }).end(bytes)
    );
    return (await fetchFeed(url, settings)).feed;
  };
  const item = { title: 'Łukasz Nowak wins', link: '/a', description: 'He’s won £5m.' };
  const xml = rssDocument([item]);
  assert.partialDeepStrictEqual(await read(Buffer.from(xml), 'ISO-8859-1'), {
    items: [{ title: item.title, text: item.description }],
  });

  const latin = rssDocument([{ ...item, title: 'Café shuts', description: '£5m' }]);
  const declared = Buffer.from(latin.replace('?>', ' encoding="ISO-8859-1"?>'), 'latin1');
  assert.partialDeepStrictEqual(await read(declared, 'UTF-8'), {
    items: [{ title: 'Café shuts', text: '£5m' }],
  });

  // Text that the publisher has itself encoded twice cannot be told from its label.
  const twice = (text: string) => Buffer.from(text).toString('latin1');
  const garbled = rssDocument([
    { ...item, title: twice(item.title) },
    { ...item, link: '/b', description: twice('He’s won.') },
  ]);
  const feed = await read(Buffer.from(garbled), 'UTF-8');
  assert.partialDeepStrictEqual(feed, { items: [{ url: null }, { text: '' }] });
  assert.match(
    feed.problems.join(),
    /item 1 has a title that cannot.*item 2 has a paragraph that cannot/
  );
});
