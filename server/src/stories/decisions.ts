import { Counter } from 'prom-client';

import { bulkInsert } from '../storage/bulkInsert.ts';
import { storyDecisions } from '../storage/schema/events.ts';
import { storable } from './storable.ts';

import type { Database } from '../storage/database.ts';
import type { Refusal } from '@evenbrief/core/editorial/types';

const decided = new Counter({
  name: 'evenbrief_story_decisions_total',
  help: 'What became of drafts and of checks against edited sources',
  labelNames: ['outcome'],
});

export interface Decision {
  outcome: 'Published' | 'Updated' | 'Corrected' | 'Unchanged' | 'Refused' | 'Failed' | 'Withdrawn';
  detail: string;
  refusals?: Refusal[];
}

/** Keeps them for `admin stories why`. */
export async function recordDecisions(
  db: Database,
  decisions: (Decision & { storyId: string })[],
  decidedAt: Date
): Promise<void> {
  if (decisions.length === 0) return;
  const rows = decisions.map(({ storyId, outcome, detail, refusals = [] }) => ({
    storyId,
    decidedAt,
    ...storable({ outcome: `${outcome}: ${detail}`, refusals }),
  }));
  await db.execute(bulkInsert(storyDecisions, rows));
  for (const { outcome } of decisions) decided.inc({ outcome: outcome.toLowerCase() });
}
