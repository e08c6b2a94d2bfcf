import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  agreeingMeaning as meaning,
  sampleReport as report,
  writeScripted,
} from '@evenbrief/dev/testing/scriptedWriter';

import { ModelError } from '../model/modelClient.ts';

const [SHIPS, TUGS, OPEN] = [
  'About 90 ships waited at the Tarsund Strait.',
  'Six tugs pulled the tanker free.',
  'Pilots guided a convoy north.',
];
const CLOSED = report('Post', ['Tarsund Strait closed by grounded tanker', SHIPS]);
const REOPENED = report('Herald', ['Tarsund Strait reopens after tanker is freed', TUGS, OPEN], {
  publishedAt: '2026-03-05T15:00:00Z',
});
const STALE = { headline: CLOSED.title, facts: [TUGS, SHIPS, OPEN] };
const PRESENT = { ...STALE, headline: REOPENED.title };

const verdicts = (...cards: [line: number, fault: string][][]) => ({
  cards: cards.map((faults, at) => ({
    card: at + 1,
    faults: faults.map(([line, fault]) => ({ line, fault, reason: 'Because.' })),
  })),
});
const write = (...answers: (object | string | Error)[]) =>
  writeScripted({ reports: [CLOSED, REOPENED] }, answers, {
    meaning,
    repair: true,
    proofread: true,
  });

test('a sound card takes two calls, and is read beside its passages and the latest titles', async () => {
  const { stories, requests } = await write(STALE, verdicts([]));
  assert.deepEqual(stories[0]?.facts, STALE.facts);
  const [card] = JSON.parse(requests[1].user).cards;
  assert.deepEqual(card.lines[1], {
    line: 1,
    text: TUGS,
    passages: [`(Herald, Thu 5 Mar 2026 15:00) ${TUGS}`],
  });
  assert.match(card.latest[0], /reopens/);
});

test('a lesser fact that it refuses is dropped with no further call', async () => {
  assert.deepEqual((await write(PRESENT, verdicts([[2, 'outdated']]))).stories[0]?.facts, [
    TUGS,
    OPEN,
  ]);
});

test('a stale headline is sent back, and the new one is read too', async () => {
  const { stories, requests } = await write(
    STALE,
    verdicts([[0, 'outdated']]),
    PRESENT,
    verdicts([])
  );
  assert.deepEqual([stories[0]?.headline, requests.length], [REOPENED.title, 4]);
  assert.match(requests[2].user, /outdated: Because/);
});

test('a refused headline cannot come back, and gives way to a title that was read', async () => {
  const again = await write(STALE, verdicts([[0, 'outdated']]), STALE, verdicts([]));
  assert.equal(again.stories[0]?.headline, REOPENED.title);
  const reworded = { ...STALE, headline: 'Grounded tanker closes Tarsund Strait' };
  const twice = await write(
    STALE,
    verdicts([[0, 'outdated']]),
    reworded,
    verdicts([[0, 'outdated']], [])
  );
  assert.equal(twice.stories[0]?.headline, REOPENED.title);
});

test('a story is sent back only once', async () => {
  const result = await write(
    STALE,
    verdicts([[0, 'outdated']]),
    PRESENT,
    verdicts([[0, 'loaded']])
  );
  assert.deepEqual([result.stories, result.unanswered, result.requests.length], [[], false, 4]);
});

test('a card that it gives no usable answer for waits, and is never published', async () => {
  const cutOff = '{"cards":[{"card":1,"faults":[';
  for (const answer of [
    '',
    'Looks good.',
    cutOff,
    { cards: [] },
    verdicts([[9, 'loaded']]),
    new ModelError('quota', 'Spent.'),
  ]) {
    const { stories, unanswered } = await write(PRESENT, answer, PRESENT, answer);
    assert.deepEqual([stories, unanswered], [[], true]);
  }
});

test('its approval cannot publish what the exact checks refuse', async () => {
  const invented = {
    ...PRESENT,
    facts: [TUGS, 'About 900 ships waited at the Tarsund Strait.', OPEN],
  };
  assert.deepEqual((await write(invented, verdicts([]))).stories[0]?.facts, [TUGS, OPEN]);
});

test('a line refused at the second reading takes the first version down too', async () => {
  const result = await write(
    PRESENT,
    verdicts([[1, 'misleading']]),
    PRESENT,
    verdicts([[1, 'outdated']])
  );
  assert.deepEqual([result.stories, result.requests.length], [[], 4]);
});

test('a published headline that it finds stale is reported as replaced', async () => {
  const soFar = (await write(STALE, verdicts([]))).stories[0];
  const { stories } = await writeScripted(
    { reports: [CLOSED, REOPENED], soFar },
    [STALE, verdicts([[0, 'outdated']]), PRESENT, verdicts([])],
    { meaning, repair: true, proofread: true }
  );
  assert.deepEqual(stories[0]?.replaced, [{ previous: CLOSED.title, current: REOPENED.title }]);
});
