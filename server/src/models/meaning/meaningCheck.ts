import { ENTAILMENT } from './entailmentModel.ts';
import { readChances } from './support.ts';

import type { ModelProcesses } from '../modelProcesses.ts';
import type { MeaningCheck } from '@evenbrief/core/editorial/types';

/** Judges support with the local entailment model, which downloads on first use. */
export function createMeaningCheck(processes: ModelProcesses): MeaningCheck {
  return {
    supports: (pairs) =>
      Array.fromAsync(pairs, async (pair) =>
        readChances(pair, await processes.run<number[]>(ENTAILMENT, pair))
      ),
  };
}
