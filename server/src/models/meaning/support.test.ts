import assert from 'node:assert/strict';
import { test } from 'node:test';

import { readChances } from './support.ts';

const reading = (claim: string, entailment: number) =>
  readChances({ passage: 'The Tarn dam held through the night.', claim }, [
    entailment,
    (1 - entailment) / 2,
    (1 - entailment) / 2,
  ]);

test('a free rewording needs the model to be surer than a near copy does', () => {
  assert.equal(reading('The Tarn dam held.', 0.8), true);
  assert.equal(reading('A dam at Tarn held overnight.', 0.8), 'perhaps');
  assert.equal(reading('A dam at Tarn held overnight.', 0.999), true);
});

test('shared words never outweigh a doubtful model', () => {
  assert.equal(reading('The Tarn dam held.', 0.6), 'perhaps');
  assert.equal(reading('The Tarn dam held.', 0.05), false);
});
