import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { CATEGORIES } from '../contract/categories.ts';
import { readAnswer as readWholeAnswer } from './answer.ts';

/** The drafts in the shape in which they were written. */
function readAnswer(text: string) {
  const { drafts, isComplete } = readWholeAnswer(text);
  const plain = drafts.map(({ headline, facts, category, sourceIdx }) => ({
    headline: headline.text,
    facts: facts.map((fact) => fact.text),
    category,
    sourceIdx,
  }));
  return { drafts: plain, isComplete };
}

const SEEDED = { seed: 11, numRuns: 200 };
const STORY = {
  headline: 'Dam opens',
  facts: ['The dam opened.'],
  category: 'science',
  sourceIdx: [0],
};

const phrase = fc
  .array(fc.constantFrom('dam', 'opened', '"safe"', '{', '}', 'a\\b', 'Zoë', 'x:'), {
    minLength: 1,
  })
  .map((words) => `A ${words.join(' ')}`);
const stories = fc.array(
  fc.record(
    {
      headline: phrase,
      facts: fc.array(phrase, { maxLength: 4 }),
      category: fc.constantFrom(...CATEGORIES),
      sourceIdx: fc.array(fc.nat(40)),
    },
    { noNullPrototype: true }
  ),
  { minLength: 1, maxLength: 4 }
);

test('stories are read through fences, musing and thinking aloud', async () => {
  const wrapping = fc.constantFrom(
    ['', ''],
    ['```json\n', '\n```'],
    ['Sure! I kept the 5" pipe {see below}:\n', '\nLet me know {if} that helps.'],
    [`<think>Perhaps ${JSON.stringify(STORY)}</think>`, ''],
    [`Perhaps ${JSON.stringify(STORY)}</think>`, '']
  );
  await fc.assert(
    fc.property(stories, wrapping, fc.constantFrom(0, 2), (drafts, [before, after], indent) => {
      const text = `${before}${JSON.stringify({ stories: drafts }, null, indent)}${after}`;
      assert.deepEqual(readAnswer(text), { drafts, isComplete: true });
    }),
    SEEDED
  );
});

test('an answer that is cut anywhere keeps exactly its finished stories', async () => {
  await fc.assert(
    fc.property(stories, fc.nat(), (drafts, cut) => {
      const text = JSON.stringify({ stories: drafts });
      const length = cut % text.length;
      const finished = drafts.filter(
        (_, at) =>
          JSON.stringify({ stories: drafts.slice(0, at + 1) }).length - ']}'.length <= length
      );
      assert.deepEqual(readAnswer(text.slice(0, length)), { drafts: finished, isComplete: false });
    }),
    SEEDED
  );
});

test('arbitrary text or JSON gives no story and no error', async () => {
  await fc.assert(
    fc.property(
      fc.oneof(fc.json(), fc.string({ unit: 'binary' })),
      (text) => readAnswer(text).drafts.length === 0
    ),
    SEEDED
  );
});

test('a lone story and a bare list are accepted', () => {
  assert.deepEqual(readAnswer(JSON.stringify(STORY)).drafts, [STORY]);
  assert.deepEqual(readAnswer(JSON.stringify([STORY])), { drafts: [STORY], isComplete: true });
});

test('a broken story costs only itself', () => {
  const good = JSON.stringify(STORY);
  const broken = '{"headline": : "An "open" dam, "facts" ::: 3}';
  const text = `{"stories": [${good}, ${broken}, null, {"facts": 3}, ${good},]}`;
  assert.deepEqual(readAnswer(text).drafts, [STORY, STORY]);
});

test('loose fields are tidied', () => {
  const loose = {
    headline: '"**Dam  opens**"',
    facts: ['- The dam opened [1]. But boats may pass.', 7],
    category: 'Sport news',
    sourceIdx: ['2', 1.5],
  };
  assert.deepEqual(readAnswer(JSON.stringify(loose)).drafts, [
    {
      headline: 'Dam opens',
      facts: ['The dam opened.', 'Boats may pass.'],
      category: 'sports',
      sourceIdx: [2, -1],
    },
  ]);
  assert.equal(readAnswer('{"facts": [], "category": "???"}').drafts[0]?.category, 'society');
});

test('single quotation marks, bare keys and trailing commas are repaired', () => {
  const text =
    "{stories: [{headline: 'Dam opens', facts: ['The dam opened.',], category: 'science', sourceIdx: [0]},]}";
  assert.deepEqual(readAnswer(text), { drafts: [STORY], isComplete: true });
});

test('each fact keeps its own citations, however loosely they are written', () => {
  const cited = {
    ...STORY,
    facts: ['A dam opened. A road closed.', 'A ship left.', 'A bell rang.'],
    headlineCites: 1,
    factCites: [['2', 3], 4],
  };
  const [draft] = readWholeAnswer(JSON.stringify(cited)).drafts;
  assert.deepEqual(
    [draft?.headline, ...(draft?.facts ?? [])].map((line) => line?.cites),
    [[1], [2, 3], [2, 3], [4], []]
  );
});
