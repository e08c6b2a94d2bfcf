import { eq, sql } from 'drizzle-orm';

import { developments } from '../storage/schema/events.ts';
import { stories } from '../storage/schema/stories.ts';
import { recordDecisions } from './decisions.ts';
import { withEventsLocked } from './lockEvents.ts';

import type { Context } from '../services.ts';

/** Takes a story out of the timeline, alerts and briefs for good. Returns whether it exists. */
export function withdrawStory(
  { db, now }: Pick<Context, 'db' | 'now'>,
  id: string,
  reason: string
): Promise<boolean> {
  return withEventsLocked(db, async (transaction) => {
    const found = await transaction
      .update(stories)
      .set({ withdrawnAt: sql`coalesce(${stories.withdrawnAt}, ${now()})` })
      .where(eq(stories.id, id))
      .returning({ id: stories.id });
    if (found.length === 0) return false;

    const closed = await transaction
      .update(developments)
      .set({ status: 'withdrawn', task: null, needsCheck: false })
      .where(eq(developments.id, id))
      .returning({ storyId: developments.id });
    await recordDecisions(
      transaction,
      closed.map(({ storyId }) => ({ storyId, outcome: 'Withdrawn', detail: reason })),
      now()
    );
    return true;
  });
}
