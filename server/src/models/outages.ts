import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@evenbrief/core/contract/time';
import { eq, inArray } from 'drizzle-orm';

import { modelOutages } from '../storage/schema/modelState.ts';
import { storable } from '../storage/storable.ts';

import type { Problem } from '../jobs/job.ts';
import type { Context } from '../services.ts';
import type { Database } from '../storage/database.ts';
import type { ModelOutage } from '../storage/schema/modelState.ts';

type Model = ModelOutage['model'];

const LONGEST_PAUSE_MS = MINUTE_MS;
const LONGEST_REQUESTED_PAUSE_MS = HOUR_MS;

/** These are public, so they leave out what the service said. */
const MESSAGES: Record<string, string> = {
  model_unavailable: 'The drafting model is not answering.',
  model_quota: 'The drafting model’s quota is used up for now.',
  model_key_refused: 'The drafting model’s service refuses the key.',
  model_refused: 'The drafting model’s service refuses our requests.',
  editor_unusable: 'The drafting model gives no usable answer as editor.',
  writer_unusable: 'The drafting model gives no usable answer as writer or proofreader.',
  meaning_unavailable: 'The model that checks facts against their sources cannot run.',
  embedder_unavailable: 'The model that clusters articles cannot run.',
};

export function reasonOf(error: unknown): string {
  return storable(error instanceof Error ? error.message : String(error));
}

export function readOutages(db: Database, models: Model[]): Promise<ModelOutage[]> {
  return db.select().from(modelOutages).where(inArray(modelOutages.model, models));
}

export async function isPaused({ db, now }: Context, models: Model[]): Promise<boolean> {
  const waitsMs = (await readOutages(db, models)).map(
    ({ retryAt }) => retryAt.getTime() - now().getTime()
  );
  // A longer wait was set by a clock that has since been put back.
  return waitsMs.some((ms) => ms > 0 && ms <= LONGEST_REQUESTED_PAUSE_MS);
}

/** Pauses the model's use, for twice as long after each failure in a row. */
export async function noteOutage(
  { db, log, now }: Context,
  outage: { model: Model; code: string; error: unknown; retryAfterMs?: number }
): Promise<void> {
  const { model, code, error, retryAfterMs = 0 } = outage;
  const [known] = await readOutages(db, [model]);
  const failures = (known?.failures ?? 0) + 1;
  const pauseMs = Math.max(
    Math.min(2 ** failures * SECOND_MS, LONGEST_PAUSE_MS),
    Math.min(retryAfterMs, LONGEST_REQUESTED_PAUSE_MS)
  );
  const row = {
    model,
    code,
    reason: reasonOf(error),
    failures,
    retryAt: new Date(now().getTime() + pauseMs),
  };
  await db
    .insert(modelOutages)
    .values(row)
    .onConflictDoUpdate({ target: modelOutages.model, set: row });
  log.warn(row, 'a model failed, and stories wait for it');
}

export async function endOutage(db: Database, model: Model): Promise<void> {
  await db.delete(modelOutages).where(eq(modelOutages.model, model));
}

export async function outageProblems(db: Database, models: Model[]): Promise<Problem[]> {
  return (await readOutages(db, models)).map(({ code }) => ({
    code,
    message: `${MESSAGES[code]} Stories wait, and none is lost.`,
    delaysStories: true,
  }));
}
