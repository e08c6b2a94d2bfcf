import assert from 'node:assert/strict';
import { test } from 'node:test';

import { SECOND_MS } from '@evenbrief/core/contract/time';
import { standInEmbedder } from '@evenbrief/dev/localModels/standInEmbedder';
import { standInMeaning } from '@evenbrief/dev/localModels/standInMeaning';
import { sampleArticle } from '@evenbrief/dev/testing/sampleArticle';
import { useTestNewsroom } from '@evenbrief/dev/testing/testNewsroom';

import { events } from '../storage/schema/events.ts';
import { draftStoriesJob } from './draftStoriesJob.ts';

const { context, receive, wait } = await useTestNewsroom();

const [ONE_EVENT, TWO_EVENTS] = [2, -5];

const reworded = (hoursApart = 0.5) => [
  sampleArticle(8, 'Thieves steal crown from castle', 'The gang fled by boat. Nobody was hurt.'),
  sampleArticle(
    8 + hoursApart,
    'Regalia vanish overnight',
    'Guards found a case smashed open. The museum is shut.'
  ),
];
const oneOwner = () => [
  sampleArticle(
    8,
    'Anders Kolvik buys the Morning Courier',
    'Billionaire Anders Kolvik paid for the paper in cash.'
  ),
  sampleArticle(
    8.5,
    'Yacht of Anders Kolvik runs aground',
    'Billionaire Anders Kolvik was not on board.'
  ),
];

/** Gives the two articles embeddings with this cosine. */
function embedAt(cosine: number, [first, second]: { title: string }[]) {
  context.embedder = {
    name: 'test',
    weight: 0.8,
    embed: async (texts) =>
      (await standInEmbedder.embed(texts)).map((vector, at) => {
        if (texts[at]?.startsWith(`${first?.title}.`)) vector.fill(0).set([1]);
        if (texts[at]?.startsWith(`${second?.title}.`))
          vector.fill(0).set([cosine, Math.sqrt(1 - cosine ** 2)]);
        return vector;
      }),
  };
}

for (const [name, given, cosine, odds, expected] of [
  ['reworded reports stay apart with no second opinion', reworded(), 0.45, undefined, 2],
  ['a second opinion joins them', reworded(), 0.45, ONE_EVENT, 1],
  ['two events of one man merge with no second opinion', oneOwner(), 0.7, undefined, 1],
  ['a second opinion parts them', oneOwner(), 0.7, TWO_EVENTS, 2],
] as const) {
  test(name, async () => {
    embedAt(cosine, given);
    if (odds) context.compareReports = async () => odds;
    await receive(...given);
    assert.equal(await context.db.$count(events), expected);
  });
}

for (const [name, given, cosine] of [
  ['strangers', reworded(), 0.2],
  ['reports a day apart', reworded(24), 0.45],
] as const) {
  test(`the model is not asked about ${name}`, async (t) => {
    const compare = (context.compareReports = t.mock.fn(async () => ONE_EVENT));
    embedAt(cosine, given);
    await receive(...given);
    assert.deepEqual([compare.mock.callCount(), await context.db.$count(events)], [0, 2]);
  });
}

test('the model reads a pair once, while the events are not locked', async () => {
  const asked: unknown[] = [];
  context.compareReports = async (a, b) => {
    const { rows } = await context.db.execute(
      `select pg_try_advisory_xact_lock(hashtext('evenbrief events')) as free`
    );
    asked.push([new Set([a.title, b.title]), rows]);
    return ONE_EVENT;
  };
  const given = reworded();
  embedAt(0.45, given);
  await receive(...given);
  assert.deepEqual(asked, [[new Set(given.map(({ title }) => title)), [{ free: true }]]]);
});

test('articles wait for the model, and become one story when it is back', async () => {
  const fail = () => Promise.reject(new Error('no download'));
  Object.assign(context, { compareReports: fail, meaning: { supports: fail } });
  const given = reworded();
  embedAt(0.45, given);
  await receive(...given);
  assert.equal(await context.db.$count(events), 0);
  assert.deepEqual(
    (await draftStoriesJob.problems?.(context))?.map(({ code }) => code),
    ['meaning_unavailable']
  );

  Object.assign(context, { compareReports: async () => ONE_EVENT, meaning: standInMeaning });
  assert.equal((await wait(2 * SECOND_MS)).length, 1);
});

test('a text that breaks the comparison holds no article up', async () => {
  context.compareReports = () => Promise.reject(new Error('bad text'));
  const given = reworded();
  embedAt(0.45, given);
  await receive(...given);
  assert.equal(await context.db.$count(events), 2);
});
