import { HOUR_MS, MINUTE_MS } from '@evenbrief/core/contract/time';

import type { FeedRecord } from '@/stores/feeds';

const LEAST_GAP_MS = 30 * MINUTE_MS;
const STALE_AFTER_MS = 2 * HOUR_MS;

/** What asks for a refresh, from the least to the most insistent. */
export const TRIGGERS = ['opening', 'pull', 'retry'] as const;

export type Trigger = (typeof TRIGGERS)[number];

// Without the absolute value, a clock that was set back would stop a feed until it caught up.
const timeSince = (moment: number): number => Math.abs(Date.now() - moment);

export function isDue({ refreshedAt, setback }: FeedRecord, trigger: Trigger): boolean {
  if (setback?.kind === 'unusable')
    return trigger === 'retry' || timeSince(setback.at) >= LEAST_GAP_MS;
  if (setback || refreshedAt === null) return true;
  return timeSince(refreshedAt) >= (trigger === 'pull' ? LEAST_GAP_MS : STALE_AFTER_MS);
}
