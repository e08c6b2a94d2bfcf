import { LIMITS } from '@evenbrief/core/contract/limits';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@evenbrief/core/contract/time';
import { and, eq, gt, lt, max, min, not, sql } from 'drizzle-orm';

import { shareOfFeedsDue } from '../feeds/pollFeedsJob.ts';
import { endOutage, isPaused, noteOutage, outageProblems } from '../models/outages.ts';
import { addUsage } from '../models/usage.ts';
import { isAnyOf } from '../storage/isAnyOf.ts';
import { articles } from '../storage/schema/articles.ts';
import { events } from '../storage/schema/events.ts';
import { feeds } from '../storage/schema/feeds.ts';
import { clustersOf } from './grouping/cluster.ts';
import { openIndex, reviewEventsOf, saveGrouping } from './grouping/eventStore.ts';
import { rehearse } from './grouping/rehearse.ts';
import { withEventsLocked } from './lockEvents.ts';
import { pendingWork, UNGROUPED } from './pendingWork.ts';

import type { Job } from '../jobs/job.ts';
import type { Context } from '../services.ts';
import type { Database } from '../storage/database.ts';
import type { Cluster } from './grouping/cluster.ts';
import type { LoadedIndex } from './grouping/eventStore.ts';

const ARTICLES_PER_PASS = 200;
/** Bounds the events in memory when one pass would otherwise span weeks. */
const PASS_SPAN_MS = 12 * HOUR_MS;
/** A backlog is over after a silence, which is the longer the more of the feeds are still unread. */
const BACKLOG_SILENCE_MS = { least: 1.5 * SECOND_MS, most: 6 * SECOND_MS };
const LONGEST_BACKLOG_WAIT_MS = 10 * MINUTE_MS;

const indexes = new WeakMap<Database, LoadedIndex>();

const idsOf = (list: { id: number }[]): number[] => list.map(({ id }) => id);

/**
 * After a first start or an outage, days of news arrive feed by feed. Taken as they come, the first
 * feed's items would fill those days before any better story was seen.
 */
async function isBacklogArriving(context: Context): Promise<boolean> {
  const { db } = context;
  const unread = await shareOfFeedsDue(context);
  if (unread === 0) return false;

  const now = context.now().getTime();
  const silenceMs = Math.max(BACKLOG_SILENCE_MS.least, unread * BACKLOG_SILENCE_MS.most);
  const lately = new Date(now - silenceMs);
  const [seen] = await db
    .select({ first: min(articles.firstSeenAt), last: max(articles.firstSeenAt) })
    .from(articles)
    .where(and(UNGROUPED, sql`first_seen_at > published_at + interval '3 hours'`));
  if (!seen?.first || !seen.last) return false;
  if (seen.last < lately || now - seen.first.getTime() > LONGEST_BACKLOG_WAIT_MS) return false;
  return (await db.$count(feeds, gt(feeds.lastTriedAt, lately))) > 0;
}

async function isUnfinished({ db }: Context): Promise<boolean> {
  return (await pendingWork(db)).group ?? false;
}

async function isWaiting(context: Context): Promise<boolean> {
  if (!(await isUnfinished(context))) return false;
  return !(await isPaused(
    context,
    context.compareReports ? ['embedder', 'meaning'] : ['embedder']
  ));
}

async function isDue(context: Context): Promise<boolean> {
  return (await isWaiting(context)) && !(await isBacklogArriving(context));
}

function noteEdits(db: Database, ids: number[]): Promise<void> {
  return withEventsLocked(db, async (transaction) => {
    await transaction
      .update(articles)
      .set({ groupedRevision: articles.revision })
      .where(isAnyOf(articles.id, ids));
    await reviewEventsOf(transaction, ids);
  });
}

async function place(context: Context, clusters: Cluster[]): Promise<void> {
  if (clusters.length === 0) return;
  const rehearsal = await rehearse(context, clusters);
  if (!rehearsal) return;

  // An index that a failed transaction has changed must not be used again.
  const last = indexes.get(context.db);
  indexes.delete(context.db);
  const loaded = await withEventsLocked(context.db, async (db) => {
    const claimed = await db
      .update(articles)
      .set({ groupedRevision: articles.revision })
      .where(and(isAnyOf(articles.id, idsOf(clusters)), eq(articles.groupedRevision, 0)))
      .returning({ id: articles.id });
    const ours = clusters.filter(({ id }) => claimed.some((article) => article.id === id));
    if (ours.length === 0) return undefined;

    const opened = await openIndex(db, ours, context.embedder, last);
    await saveGrouping(db, await opened.index.group(ours, rehearsal.recall));
    await addUsage({ ...context, db }, { articles: ours.length });
    return opened;
  });
  if (loaded) indexes.set(context.db, loaded);
}

/** Embeds the oldest articles that wait, apart from those `inHand`. */
async function embedOldest(context: Context, inHand: Cluster[]): Promise<Cluster[]> {
  const { id, title, text, publishedAt, groupedRevision } = articles;
  const oldest = await context.db
    .select({ id, title, text, publishedAt, groupedRevision })
    .from(articles)
    .where(and(UNGROUPED, not(isAnyOf(id, idsOf(inHand)))))
    .orderBy(publishedAt, articles.url)
    .limit(ARTICLES_PER_PASS);
  if (!oldest[0]) return [];

  // An edited article stays in its event, so that no edit can bring it back as news.
  const edited = oldest.filter((article) => article.groupedRevision > 0);
  if (edited.length > 0) {
    await noteEdits(context.db, idsOf(edited));
    return [];
  }

  const until = oldest[0].publishedAt.getTime() + PASS_SPAN_MS;
  const pass = oldest.filter((article) => article.publishedAt.getTime() <= until);
  const clusters = await clustersOf(pass, context.embedder).catch((error: unknown) => {
    context.signal.throwIfAborted();
    return noteOutage(context, { model: 'embedder', code: 'embedder_unavailable', error });
  });
  if (clusters) await endOutage(context.db, 'embedder');
  return clusters ?? [];
}

/** One pass is embedded while the one before it is saved. */
async function run(context: Context): Promise<void> {
  let inHand: Cluster[] = [];
  while (!context.signal.aborted && (await isDue(context))) {
    [inHand] = await Promise.all([embedOldest(context, inHand), place(context, inHand)]);
  }
}

/** Puts each news article into an event, in the order of the articles' own dates. */
export const groupArticlesJob: Job = {
  name: 'group-articles',
  isDue,
  isWaiting,
  isUnfinished,
  run,
  problems: ({ db }) => outageProblems(db, ['embedder']),
  removeExpired: ({ db, now }) =>
    withEventsLocked(db, async (transaction) => {
      await transaction
        .delete(events)
        .where(lt(events.lastAt, new Date(now().getTime() - LIMITS.serverDays * DAY_MS)));
    }),
};
