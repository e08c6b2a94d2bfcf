import { setTimeout as sleep } from 'node:timers/promises';

import { makeBriefsJob } from '@evenbrief/server/briefs/makeBriefsJob';
import { hasWork } from '@evenbrief/server/jobs/job';
import { PIPELINE } from '@evenbrief/server/pipeline';
import { SetupError } from '@evenbrief/server/setupError';
import { isDatabaseUnavailable } from '@evenbrief/server/storage/database';
import { articles } from '@evenbrief/server/storage/schema/articles';
import { feeds } from '@evenbrief/server/storage/schema/feeds';
import { eq, inArray } from 'drizzle-orm';

import { breakingStories } from '../news/fictionalNews.ts';
import { feedUrl } from '../publishers/newsstand.ts';

import type { StandIns } from './standIns.ts';
import type { Context } from '@evenbrief/server/services';

const CHECK_EVERY_MS = 250;
const STORY_JOBS = PIPELINE.slice(0, PIPELINE.indexOf(makeBriefsJob));

type DeskContext = Pick<Context, 'db' | 'now' | 'log'>;

/**
 * Has the server read each changed feed at once, however long it would have waited. It keeps asking
 * until the feed is read, since a poll that was already under way puts the next one off again.
 */
export function promptPolls({ db, now, log }: DeskContext, standIns: StandIns): Disposable {
  return setInterval(() => {
    const urls = [...standIns.newsstand.unread].map((id) => feedUrl(standIns.url, id));
    if (urls.length === 0) return;
    db.update(feeds)
      .set({ nextPollAt: now() })
      .where(inArray(feeds.url, urls))
      .catch((err: unknown) => log.debug({ err }, 'cannot prompt a poll'));
  }, CHECK_EVERY_MS);
}

/** Outlasts a database outage, and rejects if the server stops first. */
export async function waitForStories(context: Context, { newsstand }: StandIns): Promise<void> {
  const isBusy = (): Promise<boolean> =>
    hasWork(context, STORY_JOBS).catch((error: unknown) => {
      if (isDatabaseUnavailable(error)) return true;
      throw error;
    });
  while (newsstand.unread.size > 0 || (await isBusy())) {
    await sleep(CHECK_EVERY_MS, undefined, { signal: context.signal });
  }
}

/** Publishes the first major story that has not been broken yet, in this run or an earlier one. */
export async function breakStory(
  { db, now }: DeskContext,
  { newsstand }: StandIns
): Promise<{ title: string }> {
  for (const reports of await breakingStories(now())) {
    const [first] = reports;
    if (!first || !newsstand.feed(first.feedId)) {
      throw new SetupError(
        'Only the fictional publishers can break a story. Start without CATALOG_FILE and NEWS_ARCHIVE.'
      );
    }
    const isStored = (await db.$count(articles, eq(articles.title, first.title))) > 0;
    if (isStored || newsstand.item(first.link)) continue;
    newsstand.post(reports);
    return { title: first.title };
  }
  throw new SetupError(
    'Every story in dev/news/breaking.yaml has been broken. Add one there, or start again with "npm run dev -- --fresh".'
  );
}
