import { everyFactOf } from '@evenbrief/core/editorial/cards';
import { eq } from 'drizzle-orm';

import { noteHistory } from '../editing/history.ts';
import { allows, stateAfter } from '../editing/storyStates.ts';
import { withNewsroomLocked } from '../storage/lockNewsroom.ts';
import { stories } from '../storage/schema/stories.ts';
import { storyRecords } from '../storage/schema/storyRecords.ts';
import { relinkThread, retitleThread } from './saveStory.ts';

import type { Clocked } from '../services.ts';
import type { StoryRow } from '../storage/schema/stories.ts';

/** Has phones and briefs let go of a story. Call it with the newsroom locked. */
export async function hideStory({ db, now }: Clocked, story: StoryRow): Promise<void> {
  if (story.withdrawnAt) return;
  await db.update(stories).set({ withdrawnAt: now() }).where(eq(stories.id, story.id));
  await relinkThread(db, story.threadId);
  await retitleThread(db, story);
}

/** Takes a story out of the timeline, alerts and briefs. Returns whether it was ever published. */
export function withdrawStory(
  { db: pool, now }: Clocked,
  id: string,
  reason: string
): Promise<boolean> {
  return withNewsroomLocked(pool, async (db) => {
    const [story] = await db.select().from(stories).where(eq(stories.id, id));
    if (!story) return false;
    await hideStory({ db, now }, story);

    const [record] = await db.select().from(storyRecords).where(eq(storyRecords.id, id));
    if (!record || !allows(record.state, 'withdraw')) return true;
    await db
      .update(storyRecords)
      .set({
        state: stateAfter(record.state, 'withdraw'),
        dueAt: null,
        isOrdered: false,
        barredLines: [...record.barredLines, ...everyFactOf(story)],
      })
      .where(eq(storyRecords.id, id));
    await noteHistory({ db, now }, id, `Withdrawn: ${reason}`);
    return true;
  });
}
