import { HOUR_MS, MINUTE_MS } from '@evenbrief/core/contract/time';

import { usePreferences } from '@/stores/preferences';

import type { FeedRecord } from '@/stores/feeds';

export const LEAST_GAP_MS = 30 * MINUTE_MS;
const STALE_AFTER_MS = 2 * HOUR_MS;

/** What asks for a refresh, from the least to the most insistent. */
export const TRIGGERS = ['opening', 'pull', 'retry'] as const;

export type Trigger = (typeof TRIGGERS)[number];

// Without the absolute value, a clock that was set back would stop a feed until it caught up.
const timeSince = (moment: number): number => Math.abs(Date.now() - moment);

export function currentCoverage(): string {
  const { scope, country } = usePreferences.getState();
  return `${scope} ${country}`;
}

export function isDue(record: FeedRecord, trigger: Trigger): boolean {
  const { refreshedAt, setback, leftToServer, coverage = currentCoverage() } = record;
  if (setback?.kind === 'unusable')
    return trigger === 'retry' || timeSince(setback.at) >= LEAST_GAP_MS;
  if (setback || refreshedAt === null) return true;
  // The server's stories that stood in for the feed's own may be out of the reader's scope now.
  if (leftToServer.length > 0 && coverage !== currentCoverage()) return true;
  return timeSince(refreshedAt) >= (trigger === 'pull' ? LEAST_GAP_MS : STALE_AFTER_MS);
}
