import { MINUTE_MS, SECOND_MS } from '@evenbrief/core/contract/time';
import { and, desc, gt, gte, isNotNull, lt, lte, ne, or, sql } from 'drizzle-orm';

import {
  CONFIRMING_NEWSROOMS,
  isDueBy,
  newsDayOf,
  queueAfter,
  STUCK_FAILURES,
} from '../clusters/dueWork.ts';
import { BACKLOG_MS } from '../clusters/scheduleClusters.ts';
import { shareOfFeedsDue } from '../feeds/pollFeedsJob.ts';
import { isPaused, readOutages } from '../models/outages.ts';
import { budgetState } from '../models/usage.ts';
import { articles, UNCLUSTERED } from '../storage/schema/articles.ts';
import { clusters } from '../storage/schema/clusters.ts';
import { feeds } from '../storage/schema/feeds.ts';
import { storyRecords } from '../storage/schema/storyRecords.ts';

import type { NewsDay } from '../clusters/dueWork.ts';
import type { Context } from '../services.ts';
import type { ClusterRow } from '../storage/schema/clusters.ts';
import type { SQL } from 'drizzle-orm';

const CLUSTERS_READ = 300;
const LATEST_ARTICLES_READ = 50;
/** A backlog is over after a silence, which is the longer the more of the feeds are still unread. */
const BACKLOG_SILENCE_MS = { least: 1.5 * SECOND_MS, most: 6 * SECOND_MS };
const LONGEST_BACKLOG_WAIT_MS = 10 * MINUTE_MS;

/** The clusters that the editor may work on now: those of one day that the budget allows. */
export interface Round {
  day: NewsDay;
  isAffordable: SQL | undefined;
}

/**
 * After a first start or an outage, days of news arrive feed by feed. Judged as they came, the first
 * feed's items would fill those days before any better story was seen.
 */
async function isBacklogArriving(context: Context): Promise<boolean> {
  const { db } = context;
  const now = context.now().getTime();
  const latest = await db
    .select({ firstSeenAt: articles.firstSeenAt, publishedAt: articles.publishedAt })
    .from(articles)
    .orderBy(desc(articles.id))
    .limit(LATEST_ARTICLES_READ);
  const late = latest.filter((each) => +each.firstSeenAt - +each.publishedAt > BACKLOG_MS);
  if (!late[0] || late.length < latest.length / 2) return false;

  const unread = await shareOfFeedsDue(context);
  const lately = new Date(
    now - Math.max(BACKLOG_SILENCE_MS.least, unread * BACKLOG_SILENCE_MS.most)
  );
  if (unread === 0 || late[0].firstSeenAt < lately) return false;
  const [triedLately, overdue] = await Promise.all([
    db.$count(feeds, gt(feeds.lastTriedAt, lately)),
    db.$count(clusters, lt(clusters.dueAt, new Date(now - LONGEST_BACKLOG_WAIT_MS))),
  ]);
  return triedLately > 0 && overdue === 0;
}

async function isStillClustering({ db }: Context, day: NewsDay): Promise<boolean> {
  const [waiting] = await db
    .select({ id: articles.id })
    .from(articles)
    .where(and(UNCLUSTERED, gt(articles.publishedAt, day.from), ne(articles.reach, 'local')))
    .orderBy(desc(articles.publishedAt))
    .limit(1);
  return waiting !== undefined;
}

/** Undefined while the editor has nothing that it may do. */
export async function dueRound(context: Context): Promise<Round | undefined> {
  const { db, settings } = context;
  const now = context.now();
  const budget = await budgetState(context);
  if (budget === 'spent') return undefined;
  const least = budget === 'tight' ? CONFIRMING_NEWSROOMS : 0;
  const isAffordable = least ? gte(clusters.newsrooms, least) : undefined;

  const [newest] = await db
    .select({ lastAt: clusters.lastAt })
    .from(clusters)
    .where(and(isNotNull(clusters.dueAt), isDueBy(clusters.dueAt, now), isAffordable))
    .orderBy(desc(clusters.lastAt))
    .limit(1);
  if (!newest || (await isPaused(context, ['drafting', 'editor', 'embedder']))) return undefined;

  // Under a budget, the best stories are written before tokens go on finding lesser ones.
  const unwritten = and(isDueBy(storyRecords.dueAt, now), gte(storyRecords.newsrooms, least));
  if (settings.MODEL_DAILY_TOKENS && (await db.$count(storyRecords, unwritten)) > 0) {
    return undefined;
  }
  const day = newsDayOf(newest.lastAt, now);
  const mustWait = (await isStillClustering(context, day)) || (await isBacklogArriving(context));
  return mustWait ? undefined : { day, isAffordable };
}

/** The round's clusters, the most reported first, and how many calls in a row have failed. */
export async function queuedClusters(
  { db, now }: Context,
  { day, isAffordable }: Round
): Promise<{ queued: ClusterRow[]; failedCalls: number }> {
  const outages = await readOutages(db, ['drafting', 'editor']);
  const isUnusable = outages.some(({ model }) => model === 'editor');
  const queued = await db
    .select()
    .from(clusters)
    .where(
      and(
        isNotNull(clusters.dueAt),
        // What is waiting for the next quarter of an hour comes along.
        or(isDueBy(clusters.dueAt, now()), lt(clusters.failures, STUCK_FAILURES)),
        gt(clusters.lastAt, day.from),
        day.to ? lte(clusters.lastAt, day.to) : undefined,
        isAffordable
      )
    )
    .orderBy(
      // One cluster may be what spoils the answers, so each takes its turn at the front.
      isUnusable ? sql`${clusters.triedAt} nulls first` : clusters.failures,
      desc(clusters.newsrooms),
      clusters.lastAt,
      clusters.id
    )
    .limit(CLUSTERS_READ);
  const failedCalls = Math.max(0, ...outages.map(({ failures }) => failures));
  return { queued: isUnusable ? queued : queueAfter(failedCalls, queued), failedCalls };
}
