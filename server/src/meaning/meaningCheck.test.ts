import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createMeaningCheck } from './meaningCheck.ts';

import type { ModelThread } from '../models/modelThread.ts';

/** The verdict and the number of readings, when the model gives these entailments in turn. */
async function judge(...entailments: number[]): Promise<[boolean | undefined, number]> {
  let readings = 0;
  const thread: ModelThread = {
    run: async <Output>() => [entailments[readings++]] as Output,
    close: async () => undefined,
  };
  const [verdict] = await createMeaningCheck(thread).supports([
    { passage: 'It rained. The dam held.', excerpt: 'The dam held.', claim: 'The dam held.' },
  ]);
  return [verdict, readings];
}

test('a claim that is doubted in context is read again beside its excerpt, and both count', async () => {
  assert.deepEqual(await judge(0.99), [true, 1]);
  assert.deepEqual(await judge(0.1, 0.99), [true, 2]);
  assert.deepEqual(await judge(0.1, 0.5), [false, 2]);
  assert.deepEqual(await judge(0.001, 0.99), [false, 2]);
});
