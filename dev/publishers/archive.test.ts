import assert from 'node:assert/strict';
import { mkdtempDisposable, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';

import { MINUTE_MS } from '@evenbrief/core/contract/time';
import { itemDate } from '@evenbrief/server/feeds/articles/itemDate';
import { FEED_LIMITS } from '@evenbrief/server/feeds/feedLimits';
import { readFeed } from '@evenbrief/server/feeds/reading/readFeed';

import { startStandIns } from '../server/standIns.ts';
import { archivedNews, readArchive } from './archive.ts';
import { inferCoverage } from './inferCoverage.ts';
import { feedUrl } from './newsstand.ts';

import type { ArchiveItem } from './archive.ts';

const NOW = new Date('2027-03-10T12:00:00Z');

const row = (number: number, fields: Partial<ArchiveItem> = {}): ArchiveItem => ({
  publisher: 'Harbour Times',
  country: 'GB',
  feedUrl: 'https://harbour.example/rss',
  title: 'Fish & chip shop reopens in Århus',
  summary: '<p>Queues began at <b>six</b> &amp; lasted all day.</p>',
  url: `https://harbour.example/news?id=${number}&page=1`,
  publishedAt: new Date(Date.UTC(2020, 0, 1) + number * MINUTE_MS).toISOString(),
  reach: 'national',
  ...fields,
});

test('a bad line is named and costs only itself', async () => {
  await using folder = await mkdtempDisposable(join(tmpdir(), 'evenbrief-archive-'));
  await assert.rejects(readArchive(folder.path), /NEWS_ARCHIVE must hold \.jsonl files/);
  await assert.rejects(readArchive(join(folder.path, 'missing')), /NEWS_ARCHIVE must be a folder/);

  const rows = [row(2), row(3, { publishedAt: 'Tuesday' }), { ...row(1), summary: null }];
  const lines = [...rows.map((each) => JSON.stringify(each)), '{"cut', ''];
  await writeFile(join(folder.path, 'day.jsonl'), `\uFEFF${lines.join('\r\n')}`);
  const faults: string[] = [];
  const items = await readArchive(folder.path, (fault) => faults.push(fault));
  assert.deepEqual(items, [row(1, { summary: '' }), row(2)]);
  assert.match(faults.join('\n'), /line 2 of day.jsonl \(bad publishedAt\).*\n.*line 4 .*not JSON/);
});

test('coverage is read from the addresses', () => {
  const page = 'https://a.example/story';
  assert.deepEqual(inferCoverage('https://a.example/rss', page), { reach: 'national' });
  assert.equal(inferCoverage('https://a.example/rss/RSSWorldNews.xml', page).reach, 'global');
  assert.equal(inferCoverage('https://a.example/tech/feed', page).section, 'technology');
  assert.deepEqual(inferCoverage('https://a.example/rss', 'https://a.example/city/navi-mumbai/1'), {
    reach: 'local',
    city: 'Navi Mumbai',
  });
});

test('an item whose address holds its old date is still read as new', () => {
  const url = 'https://harbour.example/2020/jan/01/chips';
  const [{ link, publishedAt }] = archivedNews([row(1, { url })], NOW).postings;
  assert.deepEqual(itemDate({ url: link, publishedAt }, NOW), NOW);
  assert.equal(decodeURI(link), url);
});

test('a long feed is split, and its newest item is dated now', () => {
  const items = Array.from({ length: FEED_LIMITS.items + 1 }, (_, number) => row(number));
  const { postings } = archivedNews(items, NOW);
  assert.equal(postings.length, items.length);
  assert.deepEqual(postings.at(-1)?.publishedAt, NOW);
  assert.deepEqual(postings.at(-2)?.publishedAt, new Date('2027-03-10T11:59:00Z'));
  for (const feed of Map.groupBy(postings, ({ feedId }) => feedId).values()) {
    assert.ok(feed.length <= FEED_LIMITS.items);
  }
});

test('the server reads the same item from every format, and unchanged feeds answer 304', async (t) => {
  const items = [0, 1, 2, 3].map((n) => row(0, { feedUrl: `feed-${n}`, url: row(n).url }));
  const { feeds, postings } = archivedNews(items, NOW);
  const standIns = await startStandIns({ feeds });
  t.after(() => standIns.stop());
  standIns.newsstand.post(postings);
  assert.equal(new Set(feeds.map(({ format }) => format)).size, 4);

  for (const [number, feed] of feeds.entries()) {
    const address = feedUrl(standIns.url, feed.id);
    const response = await fetch(address);
    const [item] = readFeed({ bytes: await response.bytes() }).items;
    assert.partialDeepStrictEqual(item, {
      title: 'Fish & chip shop reopens in Århus',
      text: 'Queues began at six & lasted all day.',
      url: row(number).url,
      publishedAt: NOW,
    });
    const headers = { 'if-none-match': response.headers.get('etag') ?? '' };
    assert.equal((await fetch(address, { headers })).status, 304);
  }
});
