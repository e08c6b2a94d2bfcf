import { and, eq, inArray, isNull, notExists, or, sql } from 'drizzle-orm';

import { isAnyOf } from '../storage/isAnyOf.ts';
import { clusterArticles } from '../storage/schema/clusters.ts';
import { stories } from '../storage/schema/stories.ts';
import { storyArticles, storyRecords } from '../storage/schema/storyRecords.ts';
import { noteHistory } from './history.ts';
import { stateAfter } from './storyStates.ts';

import type { Clocked } from '../services.ts';

/**
 * Undoes what coverage alone made of reports that the editor has now skipped or placed elsewhere.
 * A story that readers have is hidden once all its reports are judged, unless the operator labelled it.
 */
export async function dropUneditedStories(desk: Clocked, articleIds: number[]): Promise<void> {
  const { db } = desk;
  const { id, isUnedited, state, pinnedLabels } = storyRecords;
  const theirs = db
    .select({ id: storyArticles.storyId })
    .from(storyArticles)
    .where(isAnyOf(storyArticles.articleId, articleIds));
  const isOverruled = and(eq(isUnedited, true), inArray(id, theirs));
  await db
    .delete(storyRecords)
    .where(and(isOverruled, inArray(state, ['candidate', 'admitted', 'refused'])));

  const { articleId, verdict } = clusterArticles;
  const undecided = db
    .select({ articleId })
    .from(storyArticles)
    .innerJoin(clusterArticles, eq(articleId, storyArticles.articleId))
    .where(and(eq(storyArticles.storyId, id), or(isNull(verdict), eq(verdict, 'wait'))));
  const hidden = await db
    .update(storyRecords)
    .set({ state: stateAfter('published', 'lapse'), dueAt: null })
    .where(
      and(isOverruled, eq(state, 'published'), sql`${pinnedLabels} = '{}'`, notExists(undecided))
    )
    .returning({ id });
  for (const record of hidden) {
    await db.update(stories).set({ withdrawnAt: desk.now() }).where(eq(stories.id, record.id));
    await noteHistory(desk, record.id, 'Hidden. The editor finds no story of its own in it.');
  }
}
