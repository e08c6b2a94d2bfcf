import { SECOND_MS } from '@evenbrief/core/contract/time';
import { sql } from 'drizzle-orm';

import { meteredModel } from '../models/meteredModel.ts';
import { isPaused } from '../models/outages.ts';
import { budgetState } from '../models/usage.ts';
import { briefEdits } from '../storage/schema/briefs.ts';
import { inSlot } from './briefRows.ts';
import { isUrgent } from './owedBriefs.ts';
import { deadlineOf, VOICING_MS } from './schedule.ts';
import { copiesOf, editOf } from './script/applyEdits.ts';
import { editScript } from './script/scriptEditor.ts';
import { TOP_THREADS } from './storyPool.ts';

import type { Context } from '../services.ts';
import type { ScriptEdits } from '../storage/schema/briefs.ts';
import type { OwedBrief } from './owedBriefs.ts';
import type { Item } from './script/threadItem.ts';

/** One for the brief, and one for top news that comes or changes later. */
const MOST_CALLS = 2;
const LONGEST_CALL_MS = 90 * SECOND_MS;

/** How long the brief can wait for the model. One that is off the air, or for a past day, cannot. */
function patienceMs({ slot, daysAgo, current }: OwedBrief, now: Date): number {
  if (daysAgo > 0 || (current && isUrgent(current))) return 0;
  const remainingMs = deadlineOf(slot).getTime() - now.getTime();
  if (current || remainingMs <= 0) return LONGEST_CALL_MS;
  // The voice needs about half of the time that it is given.
  return Math.min(LONGEST_CALL_MS, remainingMs - VOICING_MS / 2);
}

/**
 * The model's choice of lines for a brief, kept so that a remake need not ask again. Whatever goes
 * wrong with the model, the brief is made with the edits that there are.
 */
export async function scriptEditsFor(
  context: Context,
  owed: OwedBrief,
  shortlist: Item[]
): Promise<ScriptEdits> {
  const { db, log } = context;
  const { slot } = owed;
  const [stored] = await db.select().from(briefEdits).where(inSlot(briefEdits, slot));
  const { stories: known = {}, calls = 0 } = stored ?? {};
  const top = shortlist.slice(0, TOP_THREADS).flatMap(copiesOf);
  const waitMs = patienceMs(owed, context.now());
  if (waitMs <= 0 || calls >= MOST_CALLS || top.every((copy) => editOf(copy, known))) return known;
  if ((await isPaused(context, ['drafting'])) || (await budgetState(context)) === 'spent') {
    return known;
  }

  // Given as the context's own signal, so that our impatience is not taken for an outage.
  const signal = AbortSignal.any([context.signal, AbortSignal.timeout(waitMs)]);
  const model = meteredModel({ ...context, signal });
  const edits = await editScript(shortlist, slot, { model, signal }).catch((err: unknown) => {
    context.signal.throwIfAborted();
    log.warn({ err, ...slot }, 'the model did not edit a brief, which is made by rule instead');
    return {};
  });
  const stories = { ...known, ...edits };
  await db
    .insert(briefEdits)
    .values({ ...slot, stories, calls: 1 })
    .onConflictDoUpdate({
      target: [briefEdits.edition, briefEdits.date],
      set: { stories, calls: sql`${briefEdits.calls} + 1` },
    });
  return stories;
}
