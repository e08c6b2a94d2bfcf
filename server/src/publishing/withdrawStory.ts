import { eq, sql } from 'drizzle-orm';

import { noteHistory } from '../editing/history.ts';
import { withNewsroomLocked } from '../storage/lockNewsroom.ts';
import { stories } from '../storage/schema/stories.ts';
import { storyRecords } from '../storage/schema/storyRecords.ts';
import { relinkThread } from './saveStory.ts';

import type { Context } from '../services.ts';

/** Takes a story out of the timeline, alerts and briefs. Returns whether it exists. */
export function withdrawStory(
  { db: pool, now }: Pick<Context, 'db' | 'now'>,
  id: string,
  reason: string
): Promise<boolean> {
  return withNewsroomLocked(pool, async (db) => {
    const [story] = await db
      .update(stories)
      .set({ withdrawnAt: sql`coalesce(${stories.withdrawnAt}, ${now()})` })
      .where(eq(stories.id, id))
      .returning({ threadId: stories.threadId, facts: stories.facts });
    if (!story) return false;

    await relinkThread(db, story.threadId);
    const [record] = await db
      .update(storyRecords)
      .set({
        state: 'withdrawn',
        dueAt: null,
        barredLines: sql`barred_lines || ${JSON.stringify(story.facts)}::jsonb`,
      })
      .where(eq(storyRecords.id, id))
      .returning({ id: storyRecords.id });
    if (record) await noteHistory({ db, now }, id, `Withdrawn: ${reason}`);
    return true;
  });
}
