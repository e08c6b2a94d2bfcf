import { ModelError } from '@evenbrief/core/model/modelClient';
import { Counter } from 'prom-client';

import { endOutage, noteOutage } from './outages.ts';
import { addUsage } from './usage.ts';

import type { Context } from '../services.ts';
import type { ModelClient, ModelFailure, ModelUsage } from '@evenbrief/core/model/modelClient';

const calls = new Counter({
  name: 'evenbrief_model_calls_total',
  help: 'Calls to the drafting model',
  labelNames: ['outcome'],
});
const tokens = new Counter({
  name: 'evenbrief_model_tokens_total',
  help: 'Tokens that the drafting model used',
  labelNames: ['direction'],
});

const OUTAGE_CODES: Partial<Record<ModelFailure, string>> = {
  'invalid-key': 'model_key_refused',
  quota: 'model_quota',
  refused: 'model_refused',
};

/** Whether the service failed, as opposed to this one prompt getting no usable answer. */
export function isServiceFailure(error: unknown): boolean {
  if (!(error instanceof ModelError)) return false;
  return !error.flaggedInput && error.kind !== 'too-large' && error.kind !== 'bad-answer';
}

async function count(context: Context, outcome: string, usage?: ModelUsage): Promise<void> {
  const [inputTokens = 0, outputTokens = 0] = [usage?.inputTokens, usage?.outputTokens].map(
    (used = 0) => Math.max(0, Math.round(used))
  );
  calls.inc({ outcome });
  tokens.inc({ direction: 'input' }, inputTokens);
  tokens.inc({ direction: 'output' }, outputTokens);
  await addUsage(context, {
    [outcome === 'answered' ? 'calls' : 'failedCalls']: 1,
    inputTokens,
    outputTokens,
  });
}

/** The drafting model, with each call counted and each outage of its service started and ended. */
export function meteredModel(context: Context): ModelClient {
  async function noteFailure(error: ModelError): Promise<void> {
    await count(context, error.kind, error.usage);
    if (!isServiceFailure(error)) return endOutage(context.db, 'drafting');
    const code = OUTAGE_CODES[error.kind] ?? 'model_unavailable';
    await noteOutage(context, { model: 'drafting', code, error, retryAfterMs: error.retryAfterMs });
  }
  return {
    async complete(request) {
      const answer = await context.model.complete(request).catch(async (error: unknown) => {
        context.signal.throwIfAborted();
        const failure =
          error instanceof ModelError ? error : new ModelError('unavailable', String(error));
        await noteFailure(failure);
        throw failure;
      });
      await count(context, 'answered', answer.usage);
      await endOutage(context.db, 'drafting');
      return answer;
    },
  };
}
