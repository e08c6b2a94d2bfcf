import { eq } from 'drizzle-orm';

import { independentReports } from '../clusters/reprints.ts';
import { noteHistory } from '../editing/history.ts';
import { significanceOf } from '../editing/significance.ts';
import { allows, stateAfter } from '../editing/storyStates.ts';
import { joinThread, NO_THREAD } from '../editing/threads.ts';
import { saveStory } from '../publishing/saveStory.ts';
import { hideStory } from '../publishing/withdrawStory.ts';
import { SetupError } from '../setupError.ts';
import { storyArticles, storyRecords } from '../storage/schema/storyRecords.ts';
import { changeStory, droppedLines, openDossier, sameText, wrongState } from './changeStory.ts';

import type { Desk } from '../services.ts';
import type { Dossier } from '../writing/dossier.ts';

/** Each report joins the turn that the survivor had reached by then, so an old toll stays old. */
async function moveReports({ db }: Desk, from: Dossier, to: Dossier): Promise<void> {
  await db.delete(storyArticles).where(eq(storyArticles.storyId, from.record.id));
  if (from.reports.length === 0) return;
  const turnAt = (moment: Date): number =>
    Math.max(1, ...to.reports.filter((each) => each.publishedAt <= moment).map(({ turn }) => turn));
  await db
    .insert(storyArticles)
    .values(
      from.reports.map(({ id, publishedAt, consequence }) => ({
        storyId: to.record.id,
        articleId: id,
        turn: turnAt(publishedAt),
        consequence: Math.min(consequence, to.record.consequence),
      }))
    )
    .onConflictDoNothing();
}

/** Gives a duplicate's reports, thread and id to the story that survives. This cannot be undone. */
export function mergeStories(
  context: Desk,
  duplicateId: string,
  survivorId: string
): Promise<void> {
  return changeStory(context, duplicateId, async (desk, duplicate) => {
    const { db } = desk;
    if (duplicateId === survivorId) throw new SetupError('Name two different stories.');
    const survivor = await openDossier(desk, survivorId);
    // Its readers are sent there, so it must be on show.
    if (!allows(survivor.record.state, 'lapse'))
      throw wrongState(survivor.record, 'take in another');

    await moveReports(desk, duplicate, survivor);
    if (duplicate.story) await hideStory(desk, duplicate.story);
    const { state, threadId, threadTitle } = duplicate.record;
    await saveStory(desk, duplicate, {
      state: stateAfter(state, 'merge'),
      mergedInto: survivorId,
      dueAt: null,
      ...NO_THREAD,
    });
    await db
      .update(storyRecords)
      .set({ mergedInto: survivorId })
      .where(eq(storyRecords.mergedInto, duplicateId));
    await joinThread(db, survivorId, { threadId, threadTitle });

    const joined = await openDossier(desk, survivorId);
    const { record, reports } = joined;
    const columns = {
      newsrooms: independentReports(reports).length,
      significance: significanceOf(record, reports, desk.catalog),
      barredLines: [...new Set([...record.barredLines, ...droppedLines(duplicate)])],
      changes: record.changes + 1,
      // The writer brings in whatever only the duplicate's reports tell.
      dueAt: desk.now(),
    };
    await saveStory(desk, joined, columns, sameText(joined));
    await noteHistory(desk, duplicateId, `The operator merged it into ${survivorId}.`);
    await noteHistory(desk, survivorId, `The operator merged ${duplicateId} into it.`);
  });
}
