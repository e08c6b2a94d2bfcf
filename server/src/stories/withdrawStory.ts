import { LIMITS } from '@evenbrief/core/contract/limits';
import { DAY_MS } from '@evenbrief/core/contract/time';
import { eq, lt, sql } from 'drizzle-orm';

import { isAnyOf } from '../storage/isAnyOf.ts';
import { developments } from '../storage/schema/events.ts';
import { stories } from '../storage/schema/stories.ts';
import { recordDecisions } from './decisions.ts';
import { withEventsLocked } from './lockEvents.ts';

import type { Context } from '../services.ts';
import type { Database } from '../storage/database.ts';

/** An event may outlive its story by a few days, and must not write it again. */
function closeDevelopments(db: Database, storyIds: string[]): Promise<{ storyId: string }[]> {
  return db
    .update(developments)
    .set({ status: 'withdrawn', task: null, needsCheck: false })
    .where(isAnyOf(developments.id, storyIds))
    .returning({ storyId: developments.id });
}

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

    const closed = await closeDevelopments(transaction, [id]);
    await recordDecisions(
      transaction,
      closed.map(({ storyId }) => ({ storyId, outcome: 'Withdrawn', detail: reason })),
      now()
    );
    return true;
  });
}

export function removeExpiredStories({ db, now }: Context): Promise<void> {
  const cutoff = new Date(now().getTime() - LIMITS.serverDays * DAY_MS);
  return withEventsLocked(db, async (transaction) => {
    const expired = await transaction
      .delete(stories)
      .where(lt(stories.publishedAt, cutoff))
      .returning({ id: stories.id });
    const ids = expired.map(({ id }) => id);
    await transaction.update(stories).set({ follows: null }).where(isAnyOf(stories.follows, ids));
    await closeDevelopments(transaction, ids);
  });
}
