import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createMeaningCheck } from './meaningCheck.ts';

import type { ModelThread } from '../models/modelThread.ts';

async function passes(claim: string, entailment: number): Promise<boolean | undefined> {
  const thread: ModelThread = {
    run: async <Output>() => [entailment] as Output,
    close: async () => undefined,
  };
  const passage = 'The Tarn dam held through the night.';
  const [verdict] = await createMeaningCheck(thread).supports([{ passage, claim }]);
  return verdict;
}

test('a free rewording needs the model to be surer than a near copy does', async () => {
  assert.equal(await passes('The Tarn dam held.', 0.3), false);
  assert.equal(await passes('The Tarn dam held.', 0.8), true);
  assert.equal(await passes('No dam burst at Tarn.', 0.8), false);
  assert.equal(await passes('No dam burst at Tarn.', 0.999), true);
});
