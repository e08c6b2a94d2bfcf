import assert from 'node:assert/strict';
import { test } from 'node:test';

import { sampleReport, writeScripted } from '@evenbrief/dev/testing/scriptedWriter';

import { weighClaim } from './evidence.ts';

const reading = (answer) => ({ supports: async (pairs) => pairs.map(() => answer) });

async function passes(source, claim, { isTrusted, meaning = true }) {
  const { fault } = await weighClaim(claim, [sampleReport('Post', ['', source])], {
    meaning: reading(meaning),
    isProofread: true,
    trustsProofreader: async () => isTrusted,
  });
  return fault === null;
}

const SPEAKER = [
  'The Tarn dam was built in 1961 and holds 40 million tonnes of water, Reyl said.',
  'The Tarn dam holds 40 million tonnes of water.',
];

for (const [kind, source, claim] of [
  ['speaker', ...SPEAKER],
  ['hedge', 'Orwen Bank is considering closing 60 branches.', 'Orwen Bank is closing 60 branches.'],
  ['actor', 'Velia attacked Norland on Monday.', 'Norland attacked Velia on Monday.'],
  ['figure', 'A Tarn bus crashed, killing 12 and injuring 40.', 'A Tarn bus crashed, killing 40.'],
]) {
  test(`a doubt about the ${kind} is left only to a trusted proofreader`, async () => {
    assert.equal(await passes(source, claim, { isTrusted: true }), true);
    assert.equal(await passes(source, claim, { isTrusted: false }), false);
    assert.equal(await passes(source, claim, { isTrusted: true, meaning: false }), false);
  });
}

test('so is a rewording that the check of meaning is unsure of', async () => {
  const pair = ['The Tarn dam held through the night.', 'A dam at Tarn held overnight.'];
  assert.equal(await passes(...pair, { isTrusted: true, meaning: 'perhaps' }), true);
  assert.equal(await passes(...pair, { isTrusted: false, meaning: 'perhaps' }), false);
});

test('what the checks are sure of is refused whoever proofreads', async () => {
  for (const [source, claim] of [
    ['Ilves signed the Tarn treaty, officials said.', 'Marot signed the Tarn treaty.'],
    ['Orwen Bank may cut 200 jobs.', 'Orwen Bank cut 300 jobs.'],
    ['Orwen Bank cut 2,000 jobs in 2011, Reyl said.', 'Orwen Bank cut 2,000 jobs.'],
    ['A youth stabbed a girl in anger, a court has heard.', 'A youth stabbed a girl in anger.'],
    ['An order has been issued in Tarn, officials said.', 'An order has not been issued in Tarn.'],
  ])
    assert.equal(await passes(source, claim, { isTrusted: true }), false, claim);
});

test('the proofreader reads the whole of a sentence that is too long to quote', async () => {
  const [title, first, claim] = [
    'Tarn mayor resigns',
    'The council meets on Monday.',
    'Ines Corvo took money from a road builder',
  ];
  const long = `${claim}${' in the north and in the south'.repeat(10)}, a political rival said.`;
  const { requests } = await writeScripted(
    { reports: [sampleReport('Post', [title, first, long])] },
    [{ headline: title, facts: [first, `${claim}.`] }, ''],
    { meaning: reading(true), proofread: true, trustsProofreader: async () => true }
  );
  assert.match(requests[1].user, /a political rival said/);
});

test('a doubted line is never published unread', async () => {
  const [title, first, second] = ['Tarn dam reopens', 'Repairs took a year.', 'Work cost €3m.'];
  const { stories } = await writeScripted(
    { reports: [sampleReport('Post', [title, first, second, SPEAKER[0]])] },
    [{ headline: title, facts: [first, second, SPEAKER[1]] }],
    { meaning: reading(true), proofread: false, trustsProofreader: async () => true }
  );
  assert.deepEqual(stories[0].facts, [first, second]);
});
