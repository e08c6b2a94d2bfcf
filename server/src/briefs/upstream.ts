import { MINUTE_MS } from '@evenbrief/core/contract/time';
import { and, gt, inArray } from 'drizzle-orm';

import { catalogFeeds } from '../catalog/catalog.ts';
import { hasWork } from '../jobs/job.ts';
import { NEWSROOM } from '../publishing/newsroom.ts';
import { feeds } from '../storage/schema/feeds.ts';

import type { Context } from '../services.ts';

// In a large catalogue some feed is always just due. Only an untried or overdue one is a backlog.
const OVERDUE_MS = 5 * MINUTE_MS;

async function areFeedsBehind({ db, catalog, now }: Context): Promise<boolean> {
  const urls = catalogFeeds(catalog).map(({ url }) => url);
  const isCurrent = gt(feeds.nextPollAt, new Date(now().getTime() - OVERDUE_MS));
  return (await db.$count(feeds, and(inArray(feeds.url, urls), isCurrent))) < urls.length;
}

export async function areStoriesOnTheirWay(context: Context): Promise<boolean> {
  return (await areFeedsBehind(context)) || hasWork(context, NEWSROOM);
}
