import assert from 'node:assert/strict';
import { test } from 'node:test';

import { sampleReport as report } from '@evenbrief/dev/testing/scriptedWriter';

import { renewEvidence } from './renewEvidence.ts';

import type { Report } from './types.ts';

const [SANK, BOATS] = [
  'A ferry sank off Tarn, killing 12 people.',
  'The coastguard sent five boats to the wreck.',
];
const POST = report('Post', ['Ferry sinks off Tarn', SANK, BOATS], { isNew: false });
const quoting = ({ url }: Report, quote: string) => [{ url, quote }];
const CARD = {
  headline: POST.title,
  headlineEvidence: quoting(POST, POST.title),
  facts: [SANK, BOATS],
  evidence: [quoting(POST, SANK), quoting(POST, BOATS)],
};

function meaningThat(agrees: boolean) {
  const asked: object[] = [];
  return {
    asked,
    supports: async (pairs: object[]) => pairs.map((pair) => asked.push(pair) > 0 && agrees),
  };
}

test('an untouched card costs no reading', async () => {
  const meaning = meaningThat(true);
  const tried = report('Herald', ['', 'Five boats were sent to the wreck by the coastguard.'], {
    isNew: false,
  });
  assert.deepEqual(await renewEvidence(CARD, [POST, tried], meaning), { card: CARD, dropped: [] });
  assert.deepEqual(meaning.asked, []);
});

test('a line that an edit took away is dropped, and a lost headline gives way to the title', async () => {
  const edited = {
    ...POST,
    title: 'Ferry runs aground off Tarn',
    text: `${BOATS} Nobody was killed.`,
  };
  const { card, dropped } = await renewEvidence(CARD, [edited], meaningThat(false));
  assert.deepEqual(
    [card?.headline, card?.facts, dropped],
    [edited.title, [BOATS], [POST.title, SANK]]
  );
  assert.equal((await renewEvidence(CARD, [])).card, null);
});

test('one more newsroom is quoted, only if it supports the line, and never a copy or a reprint', async () => {
  const reworded = 'Five boats were sent to the wreck by the coastguard.';
  const herald = report('Herald', ['', reworded]);
  const others = [
    report('Mail', ['', BOATS]),
    report('Star', ['', reworded], { newsroom: 'Post' }),
    herald,
    report('Sun', ['', reworded]),
  ];
  const agreeing = meaningThat(true);
  const { card } = await renewEvidence(CARD, [POST, ...others], agreeing);
  assert.deepEqual(card?.evidence[1], [...quoting(POST, BOATS), ...quoting(herald, reworded)]);
  assert.deepEqual(agreeing.asked, [{ passage: reworded, claim: BOATS }]);
  assert.deepEqual((await renewEvidence(card, [POST, ...others], agreeing)).card, card);
  assert.deepEqual((await renewEvidence(CARD, [POST, ...others], meaningThat(false))).card, CARD);
});
