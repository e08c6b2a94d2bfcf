import { DAY_MS, MINUTE_MS } from '@evenbrief/core/contract/time';

import type { FeedError } from './feedError.ts';

export const LONGEST_WAIT_MS = DAY_MS;
/** A stored time further ahead than this was written while the clock was fast. */
export const CLOCK_SKEW_MS = 5 * MINUTE_MS;

// Waits are counted in polling intervals, so that one setting scales them all.
const QUIET_INTERVALS = 6;
const CACHED_INTERVALS = 12;
const FAILING_INTERVALS = 12;
const GONE_INTERVALS = 288;
/** A feed is asked about this many times in a stretch as long as its present silence. */
const POLLS_PER_SILENCE = 12;

export function waitAfterSuccess(
  intervalMs: number,
  quietForMs: number,
  freshForMs: number
): number {
  const quietIntervals = Math.floor(quietForMs / POLLS_PER_SILENCE / intervalMs);
  const byPace = Math.min(quietIntervals, QUIET_INTERVALS) * intervalMs;
  const byCache = Math.min(freshForMs, CACHED_INTERVALS * intervalMs);
  return Math.min(Math.max(intervalMs, byPace, byCache), LONGEST_WAIT_MS);
}

/** `failures` includes this one. No feed is ever given up on. */
export function waitAfterFailure(
  intervalMs: number,
  failures: number,
  { status, retryAfterMs = 0 }: FeedError
): number {
  const intervals = status === 410 ? GONE_INTERVALS : Math.min(2 ** failures, FAILING_INTERVALS);
  return Math.min(Math.max(intervals * intervalMs, retryAfterMs), LONGEST_WAIT_MS);
}

export const isInFuture = (moment: Date | null | undefined, now: Date): boolean =>
  !!moment && moment.getTime() > now.getTime() + CLOCK_SKEW_MS;
