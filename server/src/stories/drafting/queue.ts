import { MINUTE_MS } from '@evenbrief/core/contract/time';
import { and, desc, eq, isNull, lt, lte, or } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import { isPaused } from '../../models/outages.ts';
import { isBudgetSpent, usageToday } from '../../models/usage.ts';
import { developments } from '../../storage/schema/events.ts';
import { isMajor } from '../ranking/assess.ts';

import type { Context } from '../../services.ts';
import type { Development } from '../../storage/schema/events.ts';

export const FULL_BATCH = 8;
/** Leaves room, within a quarter of an hour, for the batches ahead and the API's cache. */
const BATCH_WAIT_MS = 13 * MINUTE_MS;
/** On a day with fewer articles a batch would seldom fill, so nothing waits. */
const BUSY_DAY_ARTICLES = 300;
/** Nor does anything while the day's calls stay under this allowance. */
const FREE_CALLS_PER_DAY = 40;
const FREE_CALLS_PER_ARTICLE = 0.05;

interface Queue {
  /** Most significant first. Empty while no model may be used. */
  next: Development[];
  /** False while they wait for others to share their call. */
  isDue: boolean;
}

const EMPTY: Queue = { next: [], isDue: false };

/** The columns that put a development in the queue. */
export function queued(score: number, now: Date): Pick<Development, 'task' | 'queuedAt' | 'dueAt'> {
  return {
    task: 'draft',
    queuedAt: now,
    dueAt: new Date(now.getTime() + (isMajor(score) ? 0 : BATCH_WAIT_MS)),
  };
}

export async function readQueue(context: Context): Promise<Queue> {
  const { db, settings } = context;
  const now = context.now();
  // What is new in a development depends on the story before it.
  const earlier = alias(developments, 'earlier');
  const unwrittenEarlier = db
    .select({ id: earlier.id })
    .from(earlier)
    .where(
      and(
        eq(earlier.eventId, developments.eventId),
        lt(earlier.happenedAt, developments.happenedAt),
        eq(earlier.status, 'admitted'),
        eq(earlier.failures, 0)
      )
    )
    .limit(1);
  const waiting = await db
    .select()
    .from(developments)
    .where(
      and(
        eq(developments.task, 'draft'),
        or(eq(developments.failures, 0), lte(developments.dueAt, now)),
        // `not exists` becomes a join, which reads every development while a backlog has no statistics.
        isNull(unwrittenEarlier)
      )
    )
    .orderBy(desc(developments.score), developments.id)
    .limit(FULL_BATCH);
  if (waiting.length === 0) return EMPTY;

  const [usage, isModelAway] = await Promise.all([
    usageToday(context),
    isPaused(context, ['drafting', 'meaning']),
  ]);
  if (isModelAway || isBudgetSpent(usage, settings)) return EMPTY;
  return {
    // In one call, a draft could be taken for the wrong development of its event.
    next: waiting.filter(
      (each) => waiting.find(({ eventId }) => eventId === each.eventId) === each
    ),
    isDue:
      waiting.length === FULL_BATCH ||
      waiting.some(({ dueAt }) => !dueAt || dueAt <= now) ||
      usage.articles < BUSY_DAY_ARTICLES ||
      usage.calls < FREE_CALLS_PER_DAY + FREE_CALLS_PER_ARTICLE * usage.articles,
  };
}
