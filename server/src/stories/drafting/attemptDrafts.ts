import { writeStories } from '@evenbrief/core/editorial/writeStories';
import { ModelError } from '@evenbrief/core/model/modelClient';
import { Counter } from 'prom-client';

import { endOutage } from '../../models/outages.ts';
import { addUsage } from '../../models/usage.ts';
import { isDatabaseUnavailable } from '../../storage/database.ts';
import { isMinor } from '../ranking/assess.ts';
import { changeFromDraft } from './changeFromDraft.ts';
import { commit } from './commit.ts';
import { planDrafts } from './planDrafts.ts';

import type { Context } from '../../services.ts';
import type { Change } from './commit.ts';
import type { Dossier } from './dossier.ts';
import type { ModelClient, ModelUsage } from '@evenbrief/core/model/modelClient';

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

export interface Attempt {
  /** These are still queued. */
  unfinished: Dossier[];
  /** Undefined if the model merely left them out of its answer. */
  error?: unknown;
  /** Not so if no draft needed the model, which then says nothing of whether it works. */
  wasAnswered?: boolean;
  /** The model wrote none of several new ones. One may have put it off the rest, so none counts as refused. */
  wasEmpty?: boolean;
}

function meteredModel(context: Context, attempt: Attempt): ModelClient {
  async function count(outcome: string, usage?: ModelUsage): Promise<void> {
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
  return {
    async complete(request) {
      const answer = await context.model.complete(request).catch(async (error: unknown) => {
        attempt.error = error;
        if (error instanceof ModelError) await count(error.kind, error.usage);
        throw error;
      });
      await count('answered', answer.usage);
      attempt.wasAnswered = true;
      return answer;
    },
  };
}

/** Drafts some developments in one call, with a repair if need be, and commits each that came out. */
export async function attemptDrafts(
  context: Context,
  dossiers: Dossier[],
  { wereLeftOut = false } = {}
): Promise<Attempt> {
  const { meaning, signal } = context;
  const attempt: Attempt = { unfinished: dossiers };
  // A failed repair call does not reject, but the drafts that it was to mend must not count as refused.
  const model = meteredModel(context, attempt);
  try {
    const assignments = await planDrafts(context.db, dossiers);
    const results = await writeStories(assignments, { model, meaning, repair: true, signal });
    const wroteAny = results.some(({ stories, refusals }) => stories.length + refusals.length > 0);
    attempt.wasEmpty =
      !wroteAny &&
      !wereLeftOut &&
      assignments.filter(({ reports }) => reports.length > 0).length > 1;

    const unwritten = dossiers
      .filter(({ story }, index) => !story && !results[index]?.stories[0])
      .map(({ development }) => development.id);
    const changes: Change[] = [];
    for (const [index, { dossier, kinship, reports }] of assignments.entries()) {
      const { stories: [checked] = [], refusals = [] } = results[index] ?? {};
      const wasSkipped =
        (wroteAny || attempt.wasEmpty) &&
        refusals.length === 0 &&
        reports.length > 0 &&
        !isMinor(dossier.development);
      const lostItsRival = !wereLeftOut && unwritten.includes(kinship.retells ?? '');
      if (!checked && (attempt.error || wasSkipped || lostItsRival)) continue;
      changes.push(
        await changeFromDraft(context, dossier, { given: reports, checked, refusals, ...kinship })
      );
    }
    await commit(context, ...changes);
    if (attempt.wasAnswered && !attempt.error) await endOutage(context.db, 'drafting');
    attempt.unfinished = dossiers.filter(
      (each) => !changes.some(({ dossier }) => dossier === each)
    );
  } catch (error) {
    signal.throwIfAborted();
    if (!(error instanceof ModelError) && isDatabaseUnavailable(error)) throw error;
    attempt.error = error;
  }
  return attempt;
}
