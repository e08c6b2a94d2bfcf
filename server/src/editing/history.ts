import { storyHistory } from '../storage/schema/storyRecords.ts';
import { storable } from '../storage/storable.ts';

import type { Clocked } from '../services.ts';
import type { Refusal } from '@evenbrief/core/editorial/types';

/** Adds a line to what `admin stories why` prints. */
export async function noteHistory(
  { db, now }: Clocked,
  storyId: string,
  outcome: string,
  refusals: Refusal[] = []
): Promise<void> {
  await db
    .insert(storyHistory)
    .values({ storyId, decidedAt: now(), ...storable({ outcome, refusals }) });
}
