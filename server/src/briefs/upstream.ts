import { MINUTE_MS } from '@evenbrief/core/contract/time';
import { and, gt, inArray } from 'drizzle-orm';

import { feeds } from '../storage/schema/feeds.ts';
import { draftStoriesJob } from '../stories/draftStoriesJob.ts';
import { groupArticlesJob } from '../stories/groupArticlesJob.ts';

import type { Context } from '../services.ts';

// In a large catalogue some feed is always just due. Only an untried or overdue one is a backlog.
const OVERDUE_MS = 5 * MINUTE_MS;

async function areFeedsBehind({ db, catalog, now }: Context): Promise<boolean> {
  const urls = new Set(catalog.flatMap((publisher) => publisher.feeds.map((feed) => feed.url)));
  const isCurrent = gt(feeds.nextPollAt, new Date(now().getTime() - OVERDUE_MS));
  return (await db.$count(feeds, and(inArray(feeds.url, [...urls]), isCurrent))) < urls.size;
}

/** Asked in pipeline order, so that work moving on to the next step meanwhile is still seen. */
export async function areStoriesOnTheirWay(context: Context): Promise<boolean> {
  return (
    (await areFeedsBehind(context)) ||
    (await groupArticlesJob.isDue(context)) ||
    (await draftStoriesJob.isWaiting?.(context)) ||
    (await draftStoriesJob.isDue(context))
  );
}
