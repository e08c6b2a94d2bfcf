import { setTimeout as sleep } from 'node:timers/promises';

import { makeBriefsJob } from '@evenbrief/server/briefs/makeBriefsJob';
import { PIPELINE } from '@evenbrief/server/jobs/pipeline';
import { SetupError } from '@evenbrief/server/setupError';
import { isDatabaseUnavailable } from '@evenbrief/server/storage/database';
import { articles } from '@evenbrief/server/storage/schema/articles';
import { feeds } from '@evenbrief/server/storage/schema/feeds';
import { eq, inArray } from 'drizzle-orm';

import { breakingStories } from '../news/fictionalNews.ts';
import { feedUrl } from '../publishers/newsstand.ts';

import type { Posting } from '../publishers/standInFeed.ts';
import type { StandIns } from './standIns.ts';
import type { Context } from '@evenbrief/server/services';

const CHECK_EVERY_MS = 250;

/** Whether any feed, article or draft is still on its way to becoming a story. */
export async function areStoriesPending(context: Context): Promise<boolean> {
  for (const job of PIPELINE.slice(0, PIPELINE.indexOf(makeBriefsJob))) {
    if (await job.isDue(context)) return true;
  }
  return false;
}

/** Rejects if the server stops first. */
export async function waitForStories(context: Context): Promise<void> {
  const outlastOutage = (error: unknown): true => {
    if (isDatabaseUnavailable(error)) return true;
    throw error;
  };
  while (await areStoriesPending(context).catch(outlastOutage)) {
    await sleep(CHECK_EVERY_MS, undefined, { signal: context.signal });
  }
}

/** Puts items in their feeds, and has the server read those feeds without waiting their turn. */
export async function publishNow(
  { db, now }: Pick<Context, 'db' | 'now'>,
  standIns: StandIns,
  postings: Posting[]
): Promise<void> {
  standIns.newsstand.post(postings);
  const urls = new Set(postings.map(({ feedId }) => feedUrl(standIns.url, feedId)));
  await db
    .update(feeds)
    .set({ nextPollAt: now() })
    .where(inArray(feeds.url, [...urls]));
}

/** Publishes the first major story that has not been broken yet, in this run or an earlier one. */
export async function breakStory(
  context: Pick<Context, 'db' | 'now'>,
  standIns: StandIns
): Promise<{ title: string }> {
  for (const reports of await breakingStories(context.now())) {
    const [first] = reports;
    if (!first || standIns.newsstand.item(first.link)) continue;
    if (!standIns.newsstand.feed(first.feedId)) {
      throw new SetupError(
        'Only the fictional publishers can break a story. Start without CATALOG_FILE and NEWS_ARCHIVE.'
      );
    }
    if (await context.db.$count(articles, eq(articles.title, first.title))) continue;
    await publishNow(context, standIns, reports);
    return { title: first.title };
  }
  throw new SetupError(
    'Every story in dev/news/breaking.yaml has been broken. Add one there, or start again with "npm run dev -- --fresh".'
  );
}
