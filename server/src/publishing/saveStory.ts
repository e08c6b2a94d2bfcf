import { isDeepStrictEqual } from 'node:util';

import { and, eq, isNull, sql } from 'drizzle-orm';

import { NO_THREAD } from '../editing/threads.ts';
import { withNewsroomLocked } from '../storage/lockNewsroom.ts';
import { stories } from '../storage/schema/stories.ts';
import { storyArticles, storyRecords } from '../storage/schema/storyRecords.ts';
import { cardOf, loadDossier } from '../writing/dossier.ts';
import { composeStory } from './composeStory.ts';

import type { Desk } from '../services.ts';
import type { Database } from '../storage/database.ts';
import type { StoryRow } from '../storage/schema/stories.ts';
import type { StoryRecord } from '../storage/schema/storyRecords.ts';
import type { Dossier } from '../writing/dossier.ts';
import type { Revision } from './composeStory.ts';

/** Points each story of a thread at the one before it that readers can see. */
export async function relinkThread(db: Database, threadId: string | null): Promise<void> {
  if (!threadId) return;
  const { rows } = await db.execute<{ id: string; previous: string | null }>(sql`
    select id, previous from (
      select id, follows, lag(id) over (order by published_at, id) as previous
      from ${stories} where thread_id = ${threadId} and withdrawn_at is null
    ) as linked where follows is distinct from previous`);
  for (const { id, previous } of rows) {
    await db.update(stories).set({ follows: previous }).where(eq(stories.id, id));
  }
}

/** A thread that is named after a story's headline must not keep one that was changed or withdrawn. */
export async function retitleThread(db: Database, former: StoryRow): Promise<void> {
  const { threadId, threadTitle, headline } = former;
  if (!threadId || threadTitle !== headline) return;
  const [first] = await db
    .select({ threadTitle: stories.headline })
    .from(stories)
    .where(and(eq(stories.threadId, threadId), isNull(stories.withdrawnAt)))
    .orderBy(stories.publishedAt, stories.id)
    .limit(1);
  if (first?.threadTitle === threadTitle) return;
  const columns = first ?? NO_THREAD;
  await db.update(stories).set(columns).where(eq(stories.threadId, threadId));
  await db.update(storyRecords).set(columns).where(eq(storyRecords.threadId, threadId));
}

/**
 * Commits the result of slow work on a story, with the story as it now stands. Does nothing if its
 * text or state changed meanwhile: it was withdrawn, or another worker got there first.
 */
export function commitIfUnchanged(
  context: Desk,
  read: Dossier,
  commit: (desk: Desk, current: Dossier) => Promise<void>
): Promise<void> {
  return withNewsroomLocked(context.db, async (db) => {
    const [record] = await db
      .select()
      .from(storyRecords)
      .where(eq(storyRecords.id, read.record.id));
    if (record?.state !== read.record.state) return;
    const current = await loadDossier(db, record);
    const [before, now] = [read, current].map(({ story }) => story && cardOf(story));
    if (isDeepStrictEqual(before, now)) await commit({ ...context, db }, current);
  });
}

/** New text may quote a report that stopped being a source meanwhile. It stays until the next renewal. */
export function withReportsOf(read: Dossier, current: Dossier): Dossier {
  const gone = read.reports.filter(({ id }) => !current.reports.some((now) => now.id === id));
  return { ...current, reports: [...gone, ...current.reports] };
}

export async function markSearched(db: Database, { record, reports }: Dossier): Promise<void> {
  const searched = reports.map(({ id, revision }) => ({ id, revision }));
  await db.execute(sql`
    update ${storyArticles} set searched_revision = searched.revision
    from json_to_recordset(${JSON.stringify(searched)}) as searched (id bigint, revision int)
    where story_id = ${record.id} and article_id = searched.id and searched_revision < searched.revision`);
}

/** Writes a story's record and, given its lines, what readers get. Call it with the newsroom locked. */
export async function saveStory(
  { db, now, catalog }: Desk,
  dossier: Dossier,
  columns: Partial<StoryRecord>,
  revision?: Revision
): Promise<void> {
  const record = { ...dossier.record, ...columns };
  await db.update(storyRecords).set(columns).where(eq(storyRecords.id, record.id));
  if (!revision) return;

  const row = composeStory({ ...dossier, record }, revision, catalog, now());
  // Any write to a story empties the API's caches.
  if (isDeepStrictEqual(row, dossier.story)) return;
  await db.insert(stories).values(row).onConflictDoUpdate({ target: stories.id, set: row });
  for (const threadId of new Set([row.threadId, dossier.story?.threadId ?? null])) {
    await relinkThread(db, threadId);
  }
  if (dossier.story) await retitleThread(db, dossier.story);
}
