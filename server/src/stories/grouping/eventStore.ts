import { and, eq, gt, gte, inArray, lt, lte, or, sql } from 'drizzle-orm';

import { bulkInsert } from '../../storage/bulkInsert.ts';
import { bulkUpsert } from '../../storage/bulkUpsert.ts';
import { developments, eventArticles, eventChanges, events } from '../../storage/schema/events.ts';
import { EventIndex, MAX_SILENCE_MS } from './eventIndex.ts';
import { BUSY_EVENTS } from './likeness.ts';

import type { Embedder } from '../../models/embedder.ts';
import type { Database } from '../../storage/database.ts';
import type { Cluster } from './cluster.ts';
import type { Grouping } from './eventIndex.ts';
import type { SQL } from 'drizzle-orm';

/** An index of every stored event that was open between two times, as of one count of changes. */
export interface LoadedIndex {
  index: EventIndex;
  changes: number;
  from: number;
  until: number;
}

function clusterFromRow(row: typeof events.$inferSelect): Cluster {
  return {
    id: row.id,
    size: row.size,
    bareTitles: row.bareTitles,
    // Copied, because the driver's buffer need not start on a multiple of four.
    vector: new Float32Array(new Uint8Array(row.vector).buffer),
    terms: new Map(row.terms),
    firstAt: row.firstAt.getTime(),
    meanAt: row.meanAt.getTime(),
    lastAt: row.lastAt.getTime(),
  };
}

function rowFromCluster({ vector, terms, firstAt, meanAt, lastAt, ...counts }: Cluster): object {
  return {
    ...counts,
    vector: `\\x${Buffer.from(vector.buffer, vector.byteOffset, vector.byteLength).toString('hex')}`,
    terms: [...terms],
    firstAt: new Date(firstAt),
    meanAt: new Date(meanAt),
    lastAt: new Date(lastAt),
    needsReview: true,
  };
}

/** Which events these articles could join. */
function reachOf(articles: Cluster[]): { from: number; until: number; isOpen?: SQL } {
  const times = articles.map(({ firstAt }) => firstAt);
  const from = Math.min(...times) - MAX_SILENCE_MS;
  const until = Math.max(...times) + MAX_SILENCE_MS;
  const isOpen = and(gte(events.lastAt, new Date(from)), lte(events.firstAt, new Date(until)));
  return { from, until, isOpen };
}

/** An index to throw away, or none if so many events are open that no second opinion counts. */
export async function readQuietIndex(
  db: Database,
  articles: Cluster[],
  embedder: Embedder
): Promise<EventIndex | undefined> {
  const { isOpen } = reachOf(articles);
  if ((await db.$count(events, isOpen)) >= BUSY_EVENTS) return undefined;
  const index = new EventIndex(embedder);
  for (const row of await db.select().from(events).where(isOpen)) index.put(clusterFromRow(row));
  return index;
}

/**
 * Counts a change, and gives an index of the events that these articles could join. It builds on
 * `last` unless another worker has written since.
 */
export async function openIndex(
  transaction: Database,
  articles: Cluster[],
  embedder: Embedder,
  last: LoadedIndex | undefined
): Promise<LoadedIndex> {
  const [counted] = await transaction
    .insert(eventChanges)
    .values({ count: 1 })
    .onConflictDoUpdate({
      target: eventChanges.only,
      set: { count: sql`${eventChanges.count} + 1` },
    })
    .returning();
  const changes = counted?.count ?? 0;
  const { from, until, isOpen } = reachOf(articles);

  const kept = last?.changes === changes - 1 && last.from <= until ? last : undefined;
  const index = kept?.index ?? new EventIndex(embedder);
  const rows = await transaction
    .select()
    .from(events)
    .where(
      and(
        isOpen,
        kept && or(lt(events.lastAt, new Date(kept.from)), gt(events.lastAt, new Date(kept.until)))
      )
    );
  index.forgetSilentBefore(from);
  for (const row of rows) index.put(clusterFromRow(row));
  return { index, changes, from, until: Math.max(until, kept?.until ?? until) };
}

export async function saveGrouping(
  transaction: Database,
  { changed, eventOf, absorbed }: Grouping
): Promise<void> {
  await bulkUpsert(transaction, events, changed.map(rowFromCluster));
  for (const [absorbedId, eventId] of absorbed) {
    await transaction
      .update(eventArticles)
      .set({ eventId })
      .where(eq(eventArticles.eventId, absorbedId));
    await transaction
      .update(developments)
      .set({ eventId })
      .where(eq(developments.eventId, absorbedId));
    await transaction.delete(events).where(eq(events.id, absorbedId));
  }
  const members = [...eventOf].map(([articleId, eventId]) => ({ articleId, eventId }));
  await transaction.execute(bulkInsert(eventArticles, members));
}

/** Has the stories of these articles weighed and checked again, after a change to their revision or kind. */
export async function reviewEventsOf(db: Database, articleIds: number[]): Promise<void> {
  const theirs = db
    .select({ id: eventArticles.eventId })
    .from(eventArticles)
    .where(inArray(eventArticles.articleId, articleIds));
  await db.update(events).set({ needsReview: true }).where(inArray(events.id, theirs));
}
