import assert from 'node:assert/strict';
import { test } from 'node:test';

import { HOUR_MS } from '@evenbrief/core/contract/time';
import { ModelError } from '@evenbrief/core/model/modelClient';
import { useTestNewsroom } from '@evenbrief/dev/testing/testNewsroom';

import { TRIAL_LINES, trustsProofreader } from './proofreaderTrial.ts';

const { context } = await useTestNewsroom();

const FAULT = { line: 1, fault: 'unsupported', reason: '' };

/** Returns its list of calls. */
function proofreadWith(objectsTo) {
  const calls = [];
  context.model = {
    async complete(request) {
      calls.push(request);
      const cards = TRIAL_LINES.map((line, at) => ({
        card: at + 1,
        faults: objectsTo(line, at) ? [FAULT] : [],
      }));
      return { text: JSON.stringify({ cards }), usage: { inputTokens: 1, outputTokens: 1 } };
    },
  };
  return calls;
}

test('a proofreader that finds just the planted faults is trusted for a day', async () => {
  const calls = proofreadWith(({ isSound }) => !isSound);
  const together = [trustsProofreader(context), trustsProofreader(context)];
  assert.deepEqual([await Promise.all(together), calls.length], [[true, true], 1]);
  context.setTime(context.now().getTime() + 25 * HOUR_MS);
  assert.deepEqual([await trustsProofreader(context), calls.length], [true, 2]);
});

test('one that passes everything, faults everything or misses one is not', async () => {
  for (const objectsTo of [() => false, () => true, ({ isSound }, at) => !isSound && at > 0]) {
    proofreadWith(objectsTo);
    assert.equal(await trustsProofreader(context), false);
  }
});

test('an outage is no verdict', async () => {
  let isAway = true;
  proofreadWith(({ isSound }) => {
    if (isAway) throw new ModelError('unavailable', 'Away');
    return !isSound;
  });
  await assert.rejects(trustsProofreader(context), ModelError);
  isAway = false;
  assert.equal(await trustsProofreader(context), true);
});
