import { LIMITS } from '@evenbrief/core/contract/limits';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@evenbrief/core/contract/time';
import { and, eq, gt, inArray, lt, max, min, sql } from 'drizzle-orm';

import { pollFeedsJob } from '../feeds/pollFeedsJob.ts';
import { articles } from '../storage/schema/articles.ts';
import { events } from '../storage/schema/events.ts';
import { feeds } from '../storage/schema/feeds.ts';
import { clustersOf } from './grouping/cluster.ts';
import { openIndex, reviewEventsOf, saveGrouping } from './grouping/eventStore.ts';
import { withEventsLocked } from './lockEvents.ts';
import { endOutage, isPaused, noteOutage, outageProblems } from './outages.ts';
import { addUsage } from './usage.ts';

import type { Job } from '../jobs/job.ts';
import type { Context } from '../services.ts';
import type { Database } from '../storage/database.ts';
import type { Cluster } from './grouping/cluster.ts';
import type { LoadedIndex } from './grouping/eventStore.ts';

export const UNGROUPED = sql`kind = 'news' and grouped_revision < revision`;

const ARTICLES_PER_PASS = 200;
/** Bounds the events in memory when one pass would otherwise span weeks. */
const PASS_SPAN_MS = 12 * HOUR_MS;
const BACKLOG_QUIET_MS = 6 * SECOND_MS;
const LONGEST_BACKLOG_WAIT_MS = 10 * MINUTE_MS;

const indexes = new WeakMap<Database, LoadedIndex>();

/**
 * After a first start or an outage, days of news arrive feed by feed. Taken as they come, the first
 * feed's items would fill those days before any better story was seen.
 */
async function isBacklogArriving(context: Context): Promise<boolean> {
  const { db } = context;
  const now = context.now().getTime();
  const [seen] = await db
    .select({ first: min(articles.firstSeenAt), last: max(articles.firstSeenAt) })
    .from(articles)
    .where(and(UNGROUPED, sql`first_seen_at > published_at + interval '3 hours'`));
  if (!seen?.first || !seen.last) return false;
  if (
    now - seen.last.getTime() > BACKLOG_QUIET_MS ||
    now - seen.first.getTime() > LONGEST_BACKLOG_WAIT_MS
  )
    return false;
  const justPolled = await db.$count(
    feeds,
    gt(feeds.lastTriedAt, new Date(now - BACKLOG_QUIET_MS))
  );
  return justPolled > 0 && pollFeedsJob.isDue(context);
}

async function isWaiting(context: Context): Promise<boolean> {
  const [waiting] = await context.db
    .select({ id: articles.id })
    .from(articles)
    .where(UNGROUPED)
    .orderBy(articles.publishedAt)
    .limit(1);
  return waiting !== undefined && !(await isPaused(context, ['embedder']));
}

async function isDue(context: Context): Promise<boolean> {
  return (await isWaiting(context)) && !(await isBacklogArriving(context));
}

function noteEdits(db: Database, ids: number[]): Promise<void> {
  return withEventsLocked(db, async (transaction) => {
    await transaction
      .update(articles)
      .set({ groupedRevision: articles.revision })
      .where(inArray(articles.id, ids));
    await reviewEventsOf(transaction, ids);
  });
}

async function place(context: Context, clusters: Cluster[]): Promise<void> {
  // An index that a failed transaction has changed must not be used again.
  const last = indexes.get(context.db);
  indexes.delete(context.db);
  const loaded = await withEventsLocked(context.db, async (db) => {
    const ids = clusters.map(({ id }) => id);
    const claimed = await db
      .update(articles)
      .set({ groupedRevision: articles.revision })
      .where(and(inArray(articles.id, ids), eq(articles.groupedRevision, 0)))
      .returning({ id: articles.id });
    const ours = clusters.filter(({ id }) => claimed.some((article) => article.id === id));
    if (ours.length === 0) return undefined;

    const opened = await openIndex(db, ours, context.embedder, last);
    await saveGrouping(db, opened.index.group(ours));
    await addUsage({ ...context, db }, { articles: ours.length });
    await endOutage(db, 'embedder');
    return opened;
  });
  if (loaded) indexes.set(context.db, loaded);
}

async function groupOldest(context: Context): Promise<void> {
  const { id, title, text, publishedAt, groupedRevision } = articles;
  const oldest = await context.db
    .select({ id, title, text, publishedAt, groupedRevision })
    .from(articles)
    .where(UNGROUPED)
    .orderBy(publishedAt, articles.url)
    .limit(ARTICLES_PER_PASS);

  // An edited article stays in its event, so that no edit can bring it back as news.
  const editedIds = oldest.flatMap((article) => (article.groupedRevision > 0 ? article.id : []));
  if (editedIds.length > 0) return noteEdits(context.db, editedIds);

  const until = (oldest[0]?.publishedAt.getTime() ?? 0) + PASS_SPAN_MS;
  const pass = oldest.filter((article) => article.publishedAt.getTime() <= until);
  const clusters = await clustersOf(pass, context.embedder).catch((error: unknown) => {
    context.signal.throwIfAborted();
    return noteOutage(context, { model: 'embedder', code: 'embedder_unavailable', error });
  });
  if (clusters) await place(context, clusters);
}

/** Puts each news article into an event, in the order of the articles' own dates. */
export const groupArticlesJob: Job = {
  name: 'group-articles',
  isDue,
  isWaiting,
  async run(context) {
    while (!context.signal.aborted && (await isDue(context))) await groupOldest(context);
  },
  problems: ({ db }) => outageProblems(db, ['embedder']),
  removeExpired: ({ db, now }) =>
    withEventsLocked(db, async (transaction) => {
      await transaction
        .delete(events)
        .where(lt(events.lastAt, new Date(now().getTime() - LIMITS.serverDays * DAY_MS)));
    }),
};
