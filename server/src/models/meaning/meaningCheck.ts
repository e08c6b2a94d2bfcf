import { judgementScore } from '@evenbrief/core/editorial/wording/judgement';

import { ENTAILMENT } from './entailmentModel.ts';
import slantProbe from './slantProbe.json' with { type: 'json' };
import { isSupported } from './support.ts';
import teaserProbe from './teaserProbe.json' with { type: 'json' };

import type { ModelThread } from '../modelThread.ts';
import type { EntailmentInput } from './entailmentTask.ts';
import type { MeaningCheck } from '@evenbrief/core/editorial/types';

// docs/scorecard.md says how these were chosen.
const MOST_SLANT = 0.6;
const JUDGEMENT_WEIGHT = 2;
const MOST_TEASING = 0.7;

export function readWithModel(thread: ModelThread, input: EntailmentInput): Promise<number[]> {
  return thread.run(ENTAILMENT, input);
}

/**
 * Judges support and wording with one in-process entailment model, which downloads on first use.
 * Inputs go one at a time, so that a failed download is tried once and other models get their turn.
 */
export function createMeaningCheck(thread: ModelThread): Required<MeaningCheck> {
  async function applyProbe(
    { weights, bias }: typeof slantProbe,
    passage: string
  ): Promise<number> {
    const state = await readWithModel(thread, { passage });
    return weights.reduce((sum, weight, at) => sum + weight * (state[at] ?? 0), bias);
  }

  return {
    supports: (pairs) =>
      Array.fromAsync(pairs, async (pair) => isSupported(pair, await readWithModel(thread, pair))),
    isSlanted: async (sentence) =>
      (await applyProbe(slantProbe, sentence)) + JUDGEMENT_WEIGHT * judgementScore(sentence) >
      MOST_SLANT,
    isTeaser: async (headline) => (await applyProbe(teaserProbe, headline)) > MOST_TEASING,
  };
}
