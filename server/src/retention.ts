import { deleteOldAlerts } from './alerts/checkAlert.ts';
import { PIPELINE } from './pipeline.ts';
import { deleteIdleProfiles } from './storage/profiles.ts';

import type { Context } from './services.ts';

export async function removeExpired(context: Context): Promise<void> {
  await deleteIdleProfiles(context.db, context.now());
  await deleteOldAlerts(context.db, context.now());
  // Later steps refer to what earlier steps stored.
  for (const job of PIPELINE.toReversed()) await job.removeExpired?.(context);
}

export const RETENTION = { name: 'remove-expired', run: removeExpired };
