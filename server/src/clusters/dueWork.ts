import { DAY_MS, HOUR_MS, MINUTE_MS } from '@evenbrief/core/contract/time';
import { sql } from 'drizzle-orm';

import type { Column, SQL } from 'drizzle-orm';

// Clusters queue for the editor and stories for the writer by the same rules, which stand here.

/** From so many independent newsrooms on, a claim counts as confirmed. */
export const CONFIRMING_NEWSROOMS = 3;
/** After this many failures of its own, an item stops holding up the rest and is tried hourly. */
export const STUCK_FAILURES = 3;
const MOST_FAILURES = 24;
/** Today's news that is overdue by this much makes `/health` say `delayed`. */
export const LATE_MS = 15 * MINUTE_MS;

/** Nothing is ever put off for longer than an hour, so a later time came from a wrong clock. */
export const isDueBy = (dueAt: Column, now: Date): SQL =>
  sql`(${dueAt} <= ${now} or ${dueAt} > ${new Date(now.getTime() + HOUR_MS)})`;

/** Null when it has failed for a day. A further report has it tried again. */
export function retryTime(failures: number, now: Date): Date | null {
  if (failures >= MOST_FAILURES) return null;
  return new Date(now.getTime() + (failures < STUCK_FAILURES ? 0 : HOUR_MS));
}

/** Each failure halves the next batch, until whatever causes it is tried alone. */
export const batchSizeAfter = (failures: number, full: number): number =>
  Math.max(1, Math.floor(full / 2 ** failures));

/** One item can make the service itself fail, so each failed call leaves out one more from the front. */
export const queueAfter = <Item>(failedCalls: number, queue: Item[]): Item[] =>
  queue.slice(failedCalls % queue.length);

export interface NewsDay {
  from: Date;
  /** Null for the last 24 hours. */
  to: Date | null;
}

/**
 * The 24 hours that hold a moment, counted back from now. Every stage clears a backlog one such day
 * at a time, the newest first, so that today's news comes out before older days fill in.
 */
export function newsDayOf(moment: Date, now: Date): NewsDay {
  const age = Math.max(0, Math.floor((now.getTime() - moment.getTime()) / DAY_MS));
  const to = now.getTime() - age * DAY_MS;
  return { from: new Date(to - DAY_MS), to: age === 0 ? null : new Date(to) };
}
