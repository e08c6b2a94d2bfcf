import assert from 'node:assert/strict';
import { resolve } from 'node:path';
import { after, test } from 'node:test';

import { ENTAILMENT } from '@evenbrief/server/models/meaning/entailmentModel';
import { createModelProcesses } from '@evenbrief/server/models/modelProcesses';
import { DEBERTA_CHECKPOINT } from '@evenbrief/server/models/pinnedModels';

import reference from './entailment.json' with { type: 'json' };

// Compares our conversion of the entailment model with the original. It needs the real model, so
// `npm test` leaves it out.

/** Our weights are rounded to integers, so the answers are close and never equal. */
const MOST_DIFFERENCE = 0.3;

/** Chances near 0 and 1 would hide a difference. Logarithms, less their mean, show it. */
const centred = (logs: number[]): number[] =>
  logs.map((value) => value - logs.reduce((sum, other) => sum + other) / logs.length);

const processes = createModelProcesses(resolve(process.env.MODELS_DIR || 'data/models'));
after(processes.close);

test('the reference values come from the pinned model', () => {
  assert.equal(reference.revision, DEBERTA_CHECKPOINT.revision);
});

for (const { passage, claim, logits } of reference.pairs) {
  test(claim, async (t) => {
    const chances = await processes.run<number[]>(ENTAILMENT, { passage, claim });
    const ours = centred(chances.map(Math.log));
    const difference = Math.max(
      ...centred(logits).map((value, at) => Math.abs(value - (ours[at] ?? NaN)))
    );
    t.diagnostic(`Logits differ by up to ${difference.toFixed(3)}`);
    assert.ok(difference <= MOST_DIFFERENCE);
  });
}
