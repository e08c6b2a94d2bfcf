import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { countrySchema, webAddressSchema } from '@evenbrief/core/contract/fields';
import { FEED_LIMITS } from '@evenbrief/server/feeds/feedLimits';
import { SetupError } from '@evenbrief/server/setupError';
import { z } from 'zod';

import { inferCoverage } from './inferCoverage.ts';
import { FEED_FORMATS, slugOf } from './standInFeed.ts';

import type { Coverage, News, StandInFeed } from './standInFeed.ts';

/** Well inside the limit on items, so that long summaries stay inside the limit on size too. */
const ITEMS_PER_FEED = FEED_LIMITS.items / 10;

const rowSchema = z.object({
  publisher: z.string().min(1),
  country: countrySchema,
  feedUrl: z.string().default(''),
  title: z.string(),
  summary: z
    .string()
    .nullish()
    .transform((summary) => summary ?? ''),
  url: webAddressSchema,
  publishedAt: z.iso.datetime({ offset: true }),
});

export type ArchiveItem = z.infer<typeof rowSchema> & Coverage;

function readRow(line: string): ArchiveItem {
  const row = rowSchema.parse(JSON.parse(line));
  return { ...row, ...inferCoverage(row.feedUrl, row.url) };
}

/** Reads a folder of JSON Lines files, oldest item first. A bad line is reported and left out. */
export async function readArchive(
  folder: string,
  report: (fault: string) => void = console.warn
): Promise<ArchiveItem[]> {
  const names = await readdir(folder).catch((error: NodeJS.ErrnoException) => {
    throw new SetupError(`NEWS_ARCHIVE must be a folder. Cannot read ${folder} (${error.code}).`);
  });
  const items: ArchiveItem[] = [];
  for (const name of names.filter((file) => file.endsWith('.jsonl')).sort()) {
    const lines = (await readFile(join(folder, name), 'utf8')).split('\n');
    for (const [index, line] of lines.entries()) {
      try {
        if (line.trim()) items.push(readRow(line.trim()));
      } catch (error) {
        const fault =
          error instanceof z.ZodError
            ? `bad ${error.issues[0]?.path.join('.') || 'row'}`
            : 'not JSON';
        report(`NEWS_ARCHIVE: left out line ${index + 1} of ${name} (${fault}).`);
      }
    }
  }
  if (items.length === 0) {
    throw new SetupError(`NEWS_ARCHIVE must hold .jsonl files of feed items. ${folder} has none.`);
  }
  return items.sort((a, b) => Date.parse(a.publishedAt) - Date.parse(b.publishedAt));
}

/** The server trusts an old date in an address over the feed's. An escaped digit leads to the same page. */
const withYearHidden = (url: string): string => url.replace(/(?<!\/)\/2(?=0\d\d[/-])/, '/%32');

/** Turns `readArchive`'s items into feeds of every format, with the newest item dated `now`. */
export function archivedNews(items: ArchiveItem[], now: Date): News {
  const shiftMs = now.getTime() - Date.parse(items.at(-1)?.publishedAt ?? now.toISOString());
  const news: News = { feeds: [], postings: [], updates: [] };
  const filling = new Map<string, { feed: StandInFeed; count: number }>();

  for (const {
    publisher,
    country,
    feedUrl,
    title,
    summary,
    url,
    publishedAt,
    ...coverage
  } of items) {
    const key = JSON.stringify([publisher, feedUrl, coverage]);
    let current = filling.get(key);
    if (!current || current.count >= ITEMS_PER_FEED) {
      const number = news.feeds.length;
      const format = FEED_FORMATS[number % FEED_FORMATS.length] ?? 'rss';
      const feed = { id: `${slugOf(publisher)}-${number}`, publisher, country, format, coverage };
      current = { feed, count: 0 };
      filling.set(key, current);
      news.feeds.push(feed);
    }
    current.count += 1;
    news.postings.push({
      feedId: current.feed.id,
      link: shiftMs === 0 ? url : withYearHidden(url),
      title,
      html: summary,
      publishedAt: new Date(Date.parse(publishedAt) + shiftMs),
    });
  }
  return news;
}
