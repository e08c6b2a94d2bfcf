import { HOUR_MS, SECOND_MS } from '@evenbrief/core/contract/time';
import { ModelError } from '@evenbrief/core/model/modelClient';

import { noteOutage, readOutages, reasonOf } from '../../models/outages.ts';
import { isBudgetSpent, usageToday } from '../../models/usage.ts';
import { canCheckMeaning } from '../meaningProbe.ts';
import { attemptDrafts } from './attemptDrafts.ts';
import { commit } from './commit.ts';
import { loadDossiers } from './dossier.ts';
import { FULL_BATCH } from './queue.ts';

import type { Context } from '../../services.ts';
import type { Development } from '../../storage/schema/events.ts';
import type { Attempt } from './attemptDrafts.ts';
import type { Dossier } from './dossier.ts';
import type { ModelClient, ModelFailure } from '@evenbrief/core/model/modelClient';

const LONGEST_BACKOFF_MS = 2 * HOUR_MS;
/** A batch that had to shrink grows by one after about twenty calls that fit. */
const GROWTH_PER_CALL = 0.05;

const OUTAGE_CODES: Partial<Record<ModelFailure, string>> = {
  quota: 'model_quota',
  'invalid-key': 'model_key_refused',
  refused: 'model_refused',
};

/** What each model has been seen to manage. After a restart, one failed call teaches it again. */
const batchLimits = new WeakMap<ModelClient, number>();

function kindOf(error: unknown): ModelFailure {
  return error instanceof ModelError && !error.flaggedInput ? error.kind : 'bad-answer';
}

function pauseDrafting(context: Context, error: unknown): Promise<void> {
  const code = OUTAGE_CODES[kindOf(error)] ?? 'model_unavailable';
  const retryAfterMs = error instanceof ModelError ? error.retryAfterMs : undefined;
  return noteOutage(context, { model: 'drafting', code, error, retryAfterMs });
}

/** Starts a pause if the error cannot be any one event's doing. Returns whether it did. */
async function pausedFor(context: Context, error: unknown): Promise<boolean> {
  if (!(error instanceof ModelError))
    return error !== undefined && !(await canCheckMeaning(context));
  if (kindOf(error) !== 'quota' && kindOf(error) !== 'invalid-key') return false;
  await pauseDrafting(context, error);
  return true;
}

function backOff(context: Context, dossier: Dossier, error: unknown): Promise<void> {
  const { id, failures } = dossier.development;
  const dueAt = new Date(
    context.now().getTime() + Math.min(3 ** (failures + 1) * SECOND_MS, LONGEST_BACKOFF_MS)
  );
  context.log.warn({ err: error, story: id }, 'a draft failed and will be tried again');
  return commit(context, {
    dossier,
    columns: { failures: failures + 1, dueAt },
    decision: { outcome: 'Failed', detail: reasonOf(error) },
  });
}

/** Halves what is left until each has come out or has failed alone. Returns false if it had to stop. */
async function finish(
  context: Context,
  { unfinished, error, wasEmpty }: Attempt
): Promise<boolean> {
  const [first] = unfinished;
  if (await pausedFor(context, error)) return false;
  if (!first) return true;
  if (error && unfinished.length === 1) {
    await backOff(context, first, error);
    return true;
  }

  const wereLeftOut = !error && !wasEmpty;
  const half = wereLeftOut ? unfinished.length : Math.ceil(unfinished.length / 2);
  if (kindOf(error) === 'too-large' || kindOf(error) === 'timeout')
    batchLimits.set(context.model, half);
  for (const part of [unfinished.slice(0, half), unfinished.slice(half)].filter(
    ({ length }) => length > 0
  )) {
    if (isBudgetSpent(await usageToday(context), context.settings)) return false;
    if (!(await finish(context, await attemptDrafts(context, part, { wereLeftOut })))) return false;
  }
  return true;
}

/**
 * An outage and an event that breaks the model look alike, so one event is tried alone, a different
 * one each time. If it comes out, the fault lies in the batch.
 */
async function findFault(context: Context, failed: Attempt, queue: Dossier[]): Promise<void> {
  const [outage] = await readOutages(context.db, ['drafting']);
  const blamesPrompt = kindOf(failed.error) === 'bad-answer';
  if (blamesPrompt && queue.length === 1) return void (await finish(context, failed));
  if (await pausedFor(context, failed.error)) return;

  const witness = queue[(outage?.failures ?? 0) % queue.length];
  if (!witness || queue.length === 1 || !(outage || blamesPrompt))
    return pauseDrafting(context, failed.error);
  const { error, wasAnswered } = await attemptDrafts(context, [witness]);
  if (error || !wasAnswered) return pauseDrafting(context, error ?? failed.error);

  const rest = failed.unfinished.filter((dossier) => dossier !== witness);
  // The last one of a batch has not yet failed alone.
  await finish(
    context,
    rest.length === 1 && failed.unfinished.length > 1
      ? { unfinished: rest }
      : { ...failed, unfinished: rest }
  );
}

/** Drafts the head of the queue. Whatever does not come out stays queued. */
export async function draftBatch(context: Context, next: Development[]): Promise<void> {
  const limit = Math.min(
    FULL_BATCH,
    (batchLimits.get(context.model) ?? FULL_BATCH) + GROWTH_PER_CALL
  );
  batchLimits.set(context.model, limit);
  const isSuspect = Boolean(next[0]?.failures);
  const queue = await loadDossiers(
    context.db,
    isSuspect ? next.slice(0, 1) : next.filter(({ failures }) => failures === 0)
  );
  const batch = queue.slice(0, limit);

  const attempt = await attemptDrafts(context, batch);
  const isUnexplained =
    attempt.unfinished.length === batch.length &&
    !isSuspect &&
    !attempt.wasEmpty &&
    kindOf(attempt.error) !== 'too-large';
  await (isUnexplained ? findFault(context, attempt, queue) : finish(context, attempt));
}
