import assert from 'node:assert/strict';
import { resolve } from 'node:path';
import { after, test } from 'node:test';

import { ENTAILMENT } from '@evenbrief/server/models/meaning/entailmentModel';
import { createModelThread } from '@evenbrief/server/models/modelThread';
import { DEBERTA_CHECKPOINT } from '@evenbrief/server/models/pinnedModels';

import reference from './entailment.json' with { type: 'json' };

// Compares our conversion of the entailment model with the original. It needs the real model, so
// `npm test` leaves it out.

/** Our weights are rounded to integers, so the answers are close and never equal. */
const MOST_DIFFERENCE = 0.05;

const thread = createModelThread(resolve(process.env.MODELS_DIR || 'data/models'));
after(thread.close);

test('the reference values come from the pinned model', () => {
  assert.equal(reference.revision, DEBERTA_CHECKPOINT.revision);
});

for (const { passage, claim, logits } of reference.pairs) {
  test(claim, async (t) => {
    const total = logits.reduce((sum, logit) => sum + Math.exp(logit), 0);
    const chances = await thread.run<number[]>(ENTAILMENT, { passage, claim });
    const difference = Math.max(
      ...logits.map((logit, at) => Math.abs(Math.exp(logit) / total - (chances[at] ?? NaN)))
    );
    t.diagnostic(`Chances differ by up to ${difference.toFixed(4)}`);
    assert.ok(difference <= MOST_DIFFERENCE);
  });
}
