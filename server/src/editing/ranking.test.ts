import assert from 'node:assert/strict';
import { join } from 'node:path';
import { test } from 'node:test';

import { sampleArticle } from '@evenbrief/dev/testing/sampleArticle';
import * as fc from 'fast-check';

import { loadCatalog } from '../catalog/catalog.ts';
import { hasRoom, PLACES_PER_DAY } from './admission.ts';
import { readDecisions } from './answer.ts';
import { significanceOf } from './significance.ts';

const catalog = await loadCatalog(join(import.meta.dirname, '../../catalog/publishers.json'));

const reportsOf = (count, publisherCountry, consequence) =>
  Array.from({ length: count }, () => {
    const article = sampleArticle(8, '', '', { publisherCountry });
    return { ...article, newsroom: article.publisher, consequence };
  });

test('a small country’s whole press makes its gravest news major, in the shipped catalogue', () => {
  for (const scope of ['national', 'global']) {
    const labels = { scope, country: 'NZ', consequence: 9 };
    assert.ok(significanceOf(labels, reportsOf(5, 'NZ', 9), catalog) >= 80, scope);
  }
});

test('significance stays in range, grows with coverage, and needs three newsrooms for 80', async () => {
  const labels = fc.record({
    scope: fc.constantFrom('global', 'national'),
    country: fc.constantFrom('US', 'NZ'),
    consequence: fc.integer({ min: 0, max: 10 }),
  });
  const holds = fc.property(labels, fc.integer({ min: 1, max: 80 }), (each, count) => {
    const reports = reportsOf(count + 1, 'US', each.consequence);
    const score = significanceOf(each, reports.slice(1), catalog);
    assert.ok(score >= 0 && score <= (count < 3 ? 79 : 100));
    assert.ok(significanceOf(each, reports, catalog) >= score);
  });
  await fc.assert(holds, { seed: 13 });
});

test('a day has an end, in whatever order its news comes, and its best always gets in', async () => {
  const scores = fc.array(fc.integer({ min: 14, max: 79 }), { minLength: 100, maxLength: 200 });
  const holds = fc.property(scores, (list) => {
    const day = [];
    for (const significance of list) {
      const state = hasRoom(significance, day) ? 'admitted' : 'candidate';
      day.push({ state, significance, newsrooms: 2 });
    }
    const admitted = day.filter(({ state }) => state === 'admitted');
    assert.ok(admitted.length >= PLACES_PER_DAY && admitted.length <= 2 * PLACES_PER_DAY);
    assert.equal(Math.max(...admitted.map(({ significance }) => significance)), Math.max(...list));
  });
  await fc.assert(holds, { seed: 13, numRuns: 50 });
});

const shown = {
  items: new Map([1, 2, 3].map((n) => [n, `item ${n}`])),
  storyIds: new Map([['s1', 'story']]),
};
const news = { items: [1], event: 'A dam burst', scope: 'global', consequence: 7 };

test('an answer is read through fences, reasoning and numbers written as text', () => {
  const answer = { new: [{ ...news, items: ['1'], consequence: '7', story: 'S1' }], skip: [2] };
  const text = `<think>Hm.</think>\n\`\`\`json\n${JSON.stringify(answer)}\n\`\`\``;
  assert.partialDeepStrictEqual(readDecisions(text, shown), [
    { kind: 'new', storyId: 'story', items: ['item 1'], labels: { consequence: 7 } },
    { kind: 'skip', items: ['item 2'] },
  ]);
});

test('a decision with an unknown id or a value out of range is not carried out', () => {
  const unsound = [
    { new: [{ ...news, consequence: 11 }] },
    { new: [{ ...news, consequence: null }] },
    { new: [{ ...news, scope: 'galactic' }] },
    { new: [{ ...news, scope: 'national', country: 'Narnia' }] },
    { new: [{ ...news, event: ' ' }] },
    { update: [{ ...news, story: 's2' }] },
    { same: [{ items: [1], story: '__proto__' }] },
    { skip: [0, 4, 1.5, true, null] },
  ];
  for (const answer of unsound) assert.deepEqual(readDecisions(JSON.stringify(answer), shown), []);
});

test('whatever the answer holds, no item gets two decisions', async () => {
  const items = fc.array(fc.oneof(fc.integer({ min: 0, max: 4 }), fc.jsonValue({ maxDepth: 1 })));
  const entries = fc.array(
    fc.oneof(
      fc.jsonValue(),
      items.map((list) => ({ ...news, story: 's1', items: list }))
    )
  );
  const answers = fc.record({ new: entries, update: entries, same: entries, skip: items });
  const holds = fc.property(answers, (answer) => {
    const cited = readDecisions(JSON.stringify(answer), shown).flatMap((each) => each.items);
    assert.equal(new Set(cited).size, cited.length);
  });
  await fc.assert(holds, { seed: 13 });
});
