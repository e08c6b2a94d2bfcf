import { and, desc, eq, gt, gte, isNotNull, or } from 'drizzle-orm';

import {
  batchSizeAfter,
  CONFIRMING_NEWSROOMS,
  isDueBy,
  newsDayOf,
  queueAfter,
} from '../clusters/dueWork.ts';
import { isPaused, readOutages } from '../models/outages.ts';
import { budgetState } from '../models/usage.ts';
import { storyRecords } from '../storage/schema/storyRecords.ts';

import type { Context } from '../services.ts';
import type { StoryRecord } from '../storage/schema/storyRecords.ts';

const STORIES_PER_CALL = 8;

/** The stories for the writer's next call: the newest day's most significant. Empty while it must wait. */
export async function nextBatch(context: Context): Promise<StoryRecord[]> {
  const { db } = context;
  const { dueAt, happenedAt, failures, newsrooms, significance, isOrdered } = storyRecords;
  const budget = await budgetState(context);
  if (budget === 'spent') return [];
  const isDue = and(
    isNotNull(dueAt),
    isDueBy(dueAt, context.now()),
    budget === 'tight' ? or(gte(newsrooms, CONFIRMING_NEWSROOMS), eq(isOrdered, true)) : undefined
  );
  const [newest] = await db
    .select({ happenedAt })
    .from(storyRecords)
    .where(isDue)
    .orderBy(desc(happenedAt))
    .limit(1);
  if (!newest || (await isPaused(context, ['drafting', 'writer', 'meaning']))) return [];

  const outages = await readOutages(db, ['drafting', 'writer']);
  const queued = await db
    .select()
    .from(storyRecords)
    .where(and(isDue, gt(happenedAt, newsDayOf(newest.happenedAt, context.now()).from)))
    .orderBy(failures, desc(significance), storyRecords.id)
    .limit(STORIES_PER_CALL);

  const failedCalls = Math.max(0, ...outages.map((outage) => outage.failures));
  return queueAfter(failedCalls, queued).filter(
    (record, index) =>
      index < batchSizeAfter(Math.max(failedCalls, 2 * record.failures), STORIES_PER_CALL)
  );
}
