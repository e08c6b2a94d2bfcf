import { deleteOldAlerts } from './alerts/checkAlert.ts';
import { readRetentionClock } from './jobs/retentionClock.ts';
import { PIPELINE } from './pipeline.ts';
import { deleteIdleProfiles } from './storage/profiles.ts';

import type { Context } from './services.ts';

/** All deleting by age starts here, on a clock that one wrong reading cannot move. */
export async function removeExpired(given: Context): Promise<void> {
  const trustedTime = await readRetentionClock(given.db, given.now());
  const context = { ...given, now: () => trustedTime };
  await deleteIdleProfiles(context.db, context.now());
  await deleteOldAlerts(context.db, context.now());
  // Later steps refer to what earlier steps stored.
  for (const job of PIPELINE.toReversed()) await job.removeExpired?.(context);
}

export const RETENTION = { name: 'remove-expired', run: removeExpired };
