import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { isRefusal, sift } from './sift.ts';

import type { MeaningCheck } from './types.ts';

const TITLE = 'Marot wins Tarn vote';

async function published(
  text: string,
  claim: string,
  kind: 'fact' | 'headline' = 'fact',
  meaning?: MeaningCheck
) {
  const report = { publisher: 'The Tarn Post', title: TITLE, text, url: 'u', publishedAt: '' };
  const outcome = await sift({ text: claim, kind, cited: [] }, [report], { meaning });
  return isRefusal(outcome) ? undefined : outcome.text;
}

test('with no check of meaning, a shortened sentence is published as written', async () => {
  for (const [source, claim] of [
    ['Anton Reyl, 54, was arrested in Tarn on Monday after a chase.', 'Reyl was arrested in Tarn.'],
    ['The council approved a northbound tram line.', 'The council approved a tram line.'],
    ['Police named Anton Reyl, 54, who died in May.', 'Reyl died in May.'],
    ['In May, prices rose by four percent.', 'Prices rose by 4% in May.'],
    ['The road is closed, police said.', 'Police said the road is closed.'],
    ['Nordbank bought Finlo on Monday.', 'Nordbank acquired Finlo.'],
  ] as const) {
    assert.equal(await published(source, claim), claim);
  }
});

test('with no check of meaning, anything else gives way to the source’s sentence', async () => {
  for (const [source, claim] of [
    ['Marot won the Tarn vote, ahead of Ilves.', 'In Tarn, the vote was won by Ilves.'],
    ['The dockers’ strike was called off on Monday.', 'The dockers’ strike was called.'],
    ['Reyl was fined £90 per day.', 'Reyl was fined £90.'],
    ['Reyl was mayor of Tarn from 2010.', 'Reyl is mayor of Tarn.'],
    ['All schools, except those in Tarn, closed early.', 'All schools closed early.'],
    ['Velia held a simulated missile attack.', 'Velia held a missile attack.'],
    ['Velia banned alcohol sales to children.', 'Velia banned alcohol sales.'],
    ['Reyl carried a toy gun into the bank.', 'Reyl carried a gun into the bank.'],
    ['A power cut in Tarn followed the fire.', 'The fire in Tarn came with a power cut.'],
  ] as const) {
    assert.equal(await published(source, claim), source);
  }
});

test('a reworded headline is refused, unless its meaning was checked', async () => {
  const [source, claim] = ['Marot won the vote in Tarn.', 'Tarn vote is won by Marot'];
  const agrees: MeaningCheck = { supports: async (pairs) => pairs.map(() => true) };
  assert.equal(await published(source, claim, 'headline'), undefined);
  assert.equal(await published(source, claim, 'headline', agrees), claim);
});

test('a source sentence that passes judgement does not stand in', async () => {
  const source = 'A horrific fire gutted the Tarn mill.';
  assert.equal(await published(source, 'The Tarn mill was gutted in a fire.'), undefined);
});

test('no exchange of roles is published with no check of meaning', async () => {
  const tell = ([doer, target, place]: string[]) =>
    `The ${doer} pushed the ${target} towards the ${place}.`;
  const roles = ['driver', 'guard', 'crowd'];
  await fc.assert(
    fc.asyncProperty(fc.shuffledSubarray(roles, { minLength: 3 }), async (shuffled) =>
      [tell(roles), undefined].includes(await published(tell(roles), tell(shuffled)))
    ),
    { seed: 11, numRuns: 30 }
  );
});
