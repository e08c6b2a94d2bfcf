import { HOUR_MS } from '@evenbrief/core/contract/time';
import { and, between, desc, eq, gte, isNotNull, isNull, or, sql } from 'drizzle-orm';

import {
  batchSizeAfter,
  CONFIRMING_NEWSROOMS,
  isDueBy,
  STUCK_FAILURES,
} from '../clusters/dueWork.ts';
import { isPaused, readOutages } from '../models/outages.ts';
import { budgetState } from '../models/usage.ts';
import { mistakeReports, storyReviews } from '../storage/schema/mistakes.ts';
import { storyRecords } from '../storage/schema/storyRecords.ts';

import type { Context } from '../services.ts';
import type { StoryReview } from '../storage/schema/mistakes.ts';
import type { StoryRecord } from '../storage/schema/storyRecords.ts';

const STORIES_PER_CALL = 8;
/** Anybody can invent devices, so this is what bounds the tokens that reports can spend. */
export const REVIEWS_PER_HOUR = 30;

export interface QueuedReview {
  review: StoryReview;
  record: StoryRecord;
}

/** The stories for the proofreader's next call, the most reported first. Empty while it must wait. */
export async function nextReviews(context: Context): Promise<QueuedReview[]> {
  const { db } = context;
  const now = context.now();
  const budget = await budgetState(context);
  if (budget === 'spent') return [];

  const timesReported = sql`(select sum(count) from ${mistakeReports} where story_id = ${storyRecords.id})`;
  const queued = await db
    .select({ review: storyReviews, record: storyRecords })
    .from(storyReviews)
    .innerJoin(storyRecords, eq(storyRecords.id, storyReviews.storyId))
    .where(
      and(
        isNotNull(storyReviews.dueAt),
        isDueBy(storyReviews.dueAt, now),
        eq(storyRecords.state, 'published'),
        // A text that the writer is about to replace is read afterwards.
        or(isNull(storyRecords.dueAt), gte(storyRecords.failures, STUCK_FAILURES)),
        budget === 'tight' ? gte(storyRecords.newsrooms, CONFIRMING_NEWSROOMS) : undefined
      )
    )
    .orderBy(storyReviews.failures, desc(timesReported), storyRecords.id)
    .limit(STORIES_PER_CALL);
  if (queued.length === 0 || (await isPaused(context, ['drafting', 'writer']))) return [];
  if ((await readOutages(db, ['meaning'])).length > 0) return [];

  const lastHour = between(storyReviews.readAt, new Date(now.getTime() - HOUR_MS + 1), now);
  const room = REVIEWS_PER_HOUR - (await db.$count(storyReviews, lastHour));
  return queued.filter(
    ({ review }, index) =>
      index < Math.min(room, batchSizeAfter(2 * review.failures, STORIES_PER_CALL))
  );
}
