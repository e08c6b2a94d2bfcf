import assert from 'node:assert/strict';
import { test } from 'node:test';

import { HOUR_MS, MINUTE_MS } from '@evenbrief/core/contract/time';
import { ModelError } from '@evenbrief/core/model/modelClient';
import { standInMeaning } from '@evenbrief/dev/localModels/standInMeaning';
import { ferry, otherNews } from '@evenbrief/dev/testing/sampleNews';
import { useTestNewsroom } from '@evenbrief/dev/testing/testNewsroom';

import { isIdle } from '../jobs/job.ts';
import { NEWSROOM } from '../publishing/newsroom.ts';

const { context, receive, wait, prompts, delays, editWith } = await useTestNewsroom();

const isDraft = ({ user }) => user.startsWith('{"assignments"');
const isProofreading = ({ user }) => user.startsWith('{"cards"');
const says = (text) => async () => ({ text, usage: { inputTokens: 1, outputTokens: 1 } });
const fails = (kind, retryAfterMs) => () =>
  Promise.reject(new ModelError(kind, kind, retryAfterMs));

/** Gives the requests that match to `instead`. Returns a function that mends the model. */
function breakModel(matches, instead) {
  const working = context.model;
  context.model = {
    complete: (request) => (matches(request) ? instead(request) : working.complete(request)),
  };
  return () => void (context.model = working);
}

const OUTAGES = [
  ['the service is away', () => true, fails('unavailable'), 'model_unavailable'],
  ['the key is refused', () => true, fails('invalid-key'), 'model_key_refused'],
  ['the writer times out', isDraft, fails('timeout'), 'model_unavailable'],
  ['the writer writes nothing', isDraft, says('{"stories":[]}'), 'writer_unusable'],
  ['the writer writes prose', isDraft, says('I am sorry.'), 'writer_unusable'],
  ['the proofreader is away', isProofreading, fails('unavailable'), 'model_unavailable'],
  ['the proofreader writes prose', isProofreading, says('Looks good!'), 'writer_unusable'],
];
for (const [name, matches, instead, code] of OUTAGES) {
  test(`hours in which ${name} lose nothing, and work resumes within two minutes`, async () => {
    const mend = breakModel(matches, instead);
    await receive(...ferry(8), ...otherNews(8, 3));
    for (let hour = 0; hour < 6; hour++) assert.deepEqual(await wait(HOUR_MS), []);
    assert.ok((await delays()).includes(code));

    mend();
    assert.equal((await wait(2 * MINUTE_MS)).length, 4);
    assert.deepEqual(await delays(), []);
  });
}

test('a 429 is waited out for as long as the service asks', async () => {
  const mend = breakModel(() => true, fails('quota', 10 * MINUTE_MS));
  await receive(...ferry(8));
  mend();
  assert.deepEqual(await wait(9 * MINUTE_MS), []);
  assert.equal((await wait(MINUTE_MS)).length, 1);
});

test('a pause set by a clock that ran fast does not outlast its correction', async () => {
  const mend = breakModel(isDraft, fails('unavailable'));
  await receive(...ferry(8));
  await wait(9 * HOUR_MS);
  mend();
  assert.equal((await wait(-9 * HOUR_MS)).length, 1);
});

test('while meaning cannot be checked, stories wait and the writer is not paid again', async () => {
  context.meaning = { supports: () => Promise.reject(new Error('no model')) };
  const reworded = {
    headline: 'Ferry sinks off Skarvik, killing 12',
    facts: ['A ferry sank off Skarvik, police said.', 'Rescue crews pulled out 80 passengers.'],
    category: 'disaster',
    sourceIdx: [0],
  };
  let drafts = 0;
  breakModel(isDraft, () => (drafts++, says(JSON.stringify(reworded))()));
  await receive(...ferry(8).slice(0, 1));
  assert.deepEqual(await wait(HOUR_MS), []);
  assert.ok((await delays()).includes('meaning_unavailable'));
  assert.equal(drafts, 1);

  context.meaning = standInMeaning;
  assert.equal((await wait(MINUTE_MS)).length, 1);
});

for (const instead of [fails('too-large'), fails('bad-answer'), says('{"stories":[]}')]) {
  test('a story that spoils every call that it is in costs only itself', async () => {
    breakModel((request) => isDraft(request) && /ferry/.test(request.user), instead);
    await receive(...ferry(8), ...otherNews(8, 5));
    for (let minute = 0; minute < 8; minute++) await wait(MINUTE_MS);
    assert.equal((await wait()).length, 5);
  });
}

test('a story that the writer finds nothing in is refused, and holds nothing up', async () => {
  breakModel((request) => isDraft(request) && /ferry/.test(request.user), says('{"stories":[]}'));
  assert.deepEqual(await receive(...ferry(8)), []);
  assert.deepEqual(await delays(), []);
  assert.ok(await isIdle(context, NEWSROOM));
});

test('a batch shares one call to the writer and one to the proofreader', async () => {
  assert.equal((await receive(...ferry(8), ...otherNews(8, 5))).length, 6);
  assert.equal(prompts.length, 3);
});

test('a model that is not asked to proofread is not blamed for being unable to', async () => {
  editWith(() => ({}));
  breakModel(isProofreading, says('Looks good!'));
  breakModel((request) => isDraft(request) && /ferry/.test(request.user), says('{"stories":[]}'));
  await receive(...ferry(8));
  for (let minute = 0; minute < 2; minute++) await wait(MINUTE_MS);
  assert.deepEqual(await delays(), ['editor_unusable']);
});
