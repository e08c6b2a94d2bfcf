import assert from 'node:assert/strict';
import { test } from 'node:test';

import { isSupported } from './support.ts';

const passes = (claim: string, entailment: number): boolean =>
  isSupported({ passage: 'The Tarn dam held through the night.', claim }, [
    entailment,
    (1 - entailment) / 2,
    (1 - entailment) / 2,
  ]);

test('a free rewording needs the model to be surer than a near copy does', () => {
  assert.equal(passes('The Tarn dam held.', 0.8), true);
  assert.equal(passes('A dam at Tarn held overnight.', 0.8), false);
  assert.equal(passes('A dam at Tarn held overnight.', 0.999), true);
});

test('shared words never outweigh a doubtful model', () => {
  assert.equal(passes('The Tarn dam held.', 0.6), false);
});
