import assert from 'node:assert/strict';
import { test } from 'node:test';

import { matchesTopic } from './topics.ts';

const tags = (label: string, headline: string) =>
  matchesTopic({ headline, facts: [], category: 'society' }, label);

test('a topic means its subject, not a word of the same stem or a pronoun', () => {
  for (const [label, on, off] of [
    ['housing', 'Council approves housing plan', 'Farm bill heads to House'],
    ['animation', 'Studio releases two animations', 'Rhinos and other animals are counted'],
    ['training', 'Nurses get more training', 'Trains stop for a day'],
    ['IT', 'Hospital IT fails', 'It rained, and it flooded'],
    ['WHO', 'W.H.O. approves a vaccine', 'Man who fell is rescued'],
    ['who', 'WHO approves a vaccine', 'Who won the vote'],
    ['Vitamin A', 'Vitamin A trial ends', 'Vitamin D trial ends'],
  ]) {
    assert.deepEqual([tags(label, on), tags(label, off)], [true, false], label);
  }
});
