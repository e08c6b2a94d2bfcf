import { ENTAILMENT } from './entailmentModel.ts';
import { isSupported } from './support.ts';

import type { ModelThread } from '../modelThread.ts';
import type { EntailmentInput } from './entailmentTask.ts';
import type { MeaningCheck } from '@evenbrief/core/editorial/types';

export function readWithModel(thread: ModelThread, input: EntailmentInput): Promise<number[]> {
  return thread.run(ENTAILMENT, input);
}

/** Judges support with the local entailment model, which downloads on first use. */
export function createMeaningCheck(thread: ModelThread): MeaningCheck {
  return {
    supports: (pairs) =>
      Array.fromAsync(pairs, async (pair) => isSupported(pair, await readWithModel(thread, pair))),
  };
}
