import { LIMITS } from '@evenbrief/core/contract/limits';
import { DAY_MS, MINUTE_MS } from '@evenbrief/core/contract/time';
import { and, between, desc, eq, gt, inArray, lt, sql } from 'drizzle-orm';

import { embeddedText, embedOrPause } from '../models/embedOrPause.ts';
import { isPaused, outageProblems, readOutages } from '../models/outages.ts';
import { addUsage, budgetState } from '../models/usage.ts';
import { isAnyOf } from '../storage/isAnyOf.ts';
import { withNewsroomLocked } from '../storage/lockNewsroom.ts';
import { articles, UNCLUSTERED } from '../storage/schema/articles.ts';
import { clusterArticles, clusters } from '../storage/schema/clusters.ts';
import { storyArticles, storyRecords } from '../storage/schema/storyRecords.ts';
import { saveInClusters } from './clusterStore.ts';
import { isDueBy, LATE_MS, newsDayOf } from './dueWork.ts';
import { BACKLOG_MS, scheduleClusters } from './scheduleClusters.ts';

import type { Job, Problem } from '../jobs/job.ts';
import type { Context } from '../services.ts';
import type { Database } from '../storage/database.ts';
import type { Article } from '../storage/schema/articles.ts';
import type { LoadedClusters } from './clusterStore.ts';
import type { NewsDay } from './dueWork.ts';
import type { SQL } from 'drizzle-orm';

const ARTICLES_PER_PASS = 200;
const LOCAL_WAIT_MS = 10 * MINUTE_MS;

const IS_NEW = and(UNCLUSTERED, eq(articles.groupedRevision, 0));
const IS_EDITED = and(UNCLUSTERED, gt(articles.groupedRevision, 0));

type Waiting = Pick<Article, 'id' | 'title' | 'text' | 'publishedAt'>;

const loadedByDatabase = new WeakMap<Database, LoadedClusters>();

const idsOf = (rows: { id: number }[]): number[] => rows.map(({ id }) => id);

/** The newest day that has articles to cluster. */
async function dayToCluster({ db, now }: Context): Promise<NewsDay | undefined> {
  const [newest] = await db
    .select({ publishedAt: articles.publishedAt })
    .from(articles)
    .where(IS_NEW)
    .orderBy(desc(articles.publishedAt))
    .limit(1);
  return newest && newsDayOf(newest.publishedAt, now());
}

/** Whether the editor or the writer has work on news dated after this moment. */
async function isNewsInHand({ db, now }: Context, after: Date): Promise<boolean> {
  if ((await readOutages(db, ['drafting', 'editor', 'writer'])).length > 0) return false;
  const counts = await Promise.all([
    db.$count(clusters, and(isDueBy(clusters.dueAt, now()), gt(clusters.lastAt, after))),
    db.$count(
      storyRecords,
      and(isDueBy(storyRecords.dueAt, now()), gt(storyRecords.happenedAt, after))
    ),
  ]);
  return counts.some((count) => count > 0);
}

/**
 * Selects the articles to cluster now, if there are any. Embedding takes the processor from the
 * checks, so older days give way to a newer day's stories. For a while, so does a backlog of local
 * reports, which seldom make a story.
 */
async function dueArticles(context: Context): Promise<SQL | undefined> {
  const day = await dayToCluster(context);
  if (!day || (await isPaused(context, ['embedder']))) return undefined;
  if (day.to && (await isNewsInHand(context, day.to))) return undefined;
  const { reach, publishedAt, firstSeenAt } = articles;
  const ofDay = and(IS_NEW, gt(publishedAt, day.from));
  if (!(await isNewsInHand(context, day.from))) return ofDay;

  const now = context.now();
  const canWait = and(
    eq(reach, 'local'),
    lt(publishedAt, new Date(now.getTime() - BACKLOG_MS)),
    between(firstSeenAt, new Date(now.getTime() - LOCAL_WAIT_MS), now)
  );
  const others = and(ofDay, sql`not ${canWait}`);
  return (await context.db.$count(articles, others)) > 0 ? others : undefined;
}

/** Edits need no model, and can take a false line down, so they wait for nothing. */
async function editedIds({ db }: Context): Promise<number[]> {
  const { id } = articles;
  return idsOf(await db.select({ id }).from(articles).where(IS_EDITED).limit(ARTICLES_PER_PASS));
}

/** An edited article stays in its cluster. If it is a source, its story is looked at again. */
async function noteEdits({ db: pool, now }: Context, ids: number[]): Promise<void> {
  await withNewsroomLocked(pool, async (db) => {
    await db
      .update(articles)
      .set({ groupedRevision: articles.revision })
      .where(isAnyOf(articles.id, ids));
    const affected = db
      .select({ id: storyArticles.storyId })
      .from(storyArticles)
      .where(isAnyOf(storyArticles.articleId, ids));
    await db
      .update(storyRecords)
      .set({ changes: sql`${storyRecords.changes} + 1` })
      .where(inArray(storyRecords.id, affected));
    // Some publishers put each new toll into the same article.
    const reopened = await db
      .update(clusterArticles)
      .set({ verdict: null })
      .where(and(isAnyOf(clusterArticles.articleId, ids), sql`verdict is distinct from 'skip'`))
      .returning({ id: clusterArticles.clusterId });
    await scheduleClusters(db, [...new Set(idsOf(reopened))], now());
  });
}

async function clusterNewArticles(context: Context, waiting: Waiting[]): Promise<void> {
  const vectors = await embedOrPause(context, waiting.map(embeddedText));
  if (!vectors) return;

  const kept = loadedByDatabase.get(context.db);
  loadedByDatabase.delete(context.db);
  const loaded = await withNewsroomLocked(context.db, async (db) => {
    // Another worker may have taken some while these were embedded.
    const claimed = await db
      .update(articles)
      .set({ groupedRevision: articles.revision })
      .where(and(isAnyOf(articles.id, idsOf(waiting)), eq(articles.groupedRevision, 0)))
      .returning({
        id: articles.id,
        isInStory: sql<boolean>`exists (select from ${storyArticles} where article_id = articles.id)`,
      });
    const embedded = waiting.flatMap(({ id, publishedAt }, index) => {
      const claim = claimed.find((each) => each.id === id);
      const vector = vectors[index];
      return claim && vector ? [{ ...claim, at: publishedAt.getTime(), vector }] : [];
    });
    if (embedded.length === 0) return undefined;

    const saved = await saveInClusters({ ...context, db }, embedded, kept);
    await scheduleClusters(db, saved.changedIds, context.now());
    await addUsage({ ...context, db }, { articles: embedded.length });
    return saved.loaded;
  });
  if (loaded) loadedByDatabase.set(context.db, loaded);
}

async function clusterPass(context: Context, due: SQL): Promise<void> {
  const { id, title, text, publishedAt } = articles;
  const waiting = await context.db
    .select({ id, title, text, publishedAt })
    .from(articles)
    .where(due)
    // Local reports come last, because the editor can start without them.
    .orderBy(eq(articles.reach, 'local'), publishedAt, articles.url)
    .limit(ARTICLES_PER_PASS);
  if (waiting.length > 0) await clusterNewArticles(context, waiting);
}

async function problems({ db, now }: Context): Promise<Problem[]> {
  const found = await outageProblems(db, ['embedder']);
  const late = await db.$count(
    articles,
    and(
      IS_NEW,
      gt(articles.publishedAt, newsDayOf(now(), now()).from),
      lt(articles.firstSeenAt, new Date(now().getTime() - LATE_MS))
    )
  );
  if (late === 0) return found;
  const message = `Articles that have waited too long to be read: ${late}.`;
  return [...found, { code: 'articles_waiting', message, delaysStories: true }];
}

/** Puts each news article into a cluster. */
export const clusterArticlesJob: Job = {
  name: 'cluster-articles',
  problems,
  isDue: async (context) =>
    (await editedIds(context)).length > 0 || (await dueArticles(context)) !== undefined,
  isUnfinished: async (context) => (await dayToCluster(context)) !== undefined,
  isWaiting: async (context) =>
    (await dayToCluster(context)) !== undefined &&
    !(await isPaused(context, ['embedder'])) &&
    (await budgetState(context)) === 'open',

  async run(context) {
    while (!context.signal.aborted) {
      const edited = await editedIds(context);
      if (edited.length > 0) await noteEdits(context, edited);
      const due = await dueArticles(context);
      if (due) await clusterPass(context, due);
      else if (edited.length === 0) return;
    }
  },

  removeExpired: ({ db, now }) =>
    withNewsroomLocked(db, async (transaction) => {
      const cutoff = new Date(now().getTime() - LIMITS.serverDays * DAY_MS);
      await transaction.delete(clusters).where(lt(clusters.lastAt, cutoff));
    }),
};
