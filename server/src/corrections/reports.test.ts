import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@evenbrief/core/contract/time';
import { FAULTS } from '@evenbrief/core/editorial/proofread';
import { ModelError } from '@evenbrief/core/model/modelClient';
import { sampleArticle } from '@evenbrief/dev/testing/sampleArticle';
import { otherNews } from '@evenbrief/dev/testing/sampleNews';
import { createTestDevice } from '@evenbrief/dev/testing/testDevice';
import { useTestNewsroom } from '@evenbrief/dev/testing/testNewsroom';
import * as fc from 'fast-check';

import { createApi } from '../createApi.ts';
import { publishStoriesJob } from '../publishing/publishStoriesJob.ts';
import { withdrawStory } from '../publishing/withdrawStory.ts';
import { mistakeReports, storyReviews } from '../storage/schema/mistakes.ts';
import { listReports } from './listings.ts';
import { dropWhatCanBeSpared } from './mendStory.ts';
import { REPORTS_PER_DEVICE_HOUR } from './reportRoutes.ts';
import { REVIEWS_PER_HOUR } from './reviewQueue.ts';
import { reviewReportsJob } from './reviewReportsJob.ts';

const { context, receive, wait } = await useTestNewsroom();
const api = await createApi(context);
after(() => api.close());

const INJURED = 'A fire at the Halden paper mill in Sweden injured 12 workers.';
const SMOKE = 'Smoke from the mill closed the coast road.';
const OWNER = 'The site belongs to Norrskog Group.';
const fire = (...facts) =>
  sampleArticle(6, 'Fire at Halden paper mill injures 12', facts.join(' '));

const report = (id, payload = { reason: 'wrong' }, device = createTestDevice(api)) =>
  device.request(`/stories/${id}/reports`, { method: 'POST', payload });

async function review(ms = 0) {
  await wait(ms);
  if (await reviewReportsJob.isDue(context)) await reviewReportsJob.run(context);
  return wait();
}

/** From now on the proofreader objects to these lines. Returns what the model is sent. */
function objectTo(isFaulty, write?) {
  const { model } = context;
  const sent = [];
  context.model = {
    async complete(request) {
      const data = JSON.parse(request.user);
      sent.push(data);
      const answer = await model.complete(request);
      if (data.assignments && write) return { ...answer, text: JSON.stringify(write()) };
      if (!data.cards) return answer;
      const cards = data.cards.map(({ card, lines }) => ({
        card,
        faults: lines
          .filter(({ text }) => isFaulty(text))
          .map(({ line }) => ({ line, fault: 'misleading', reason: 'It misleads.' })),
      }));
      return { ...answer, text: JSON.stringify({ cards }) };
    },
  };
  return sent;
}
const problems = async () => (await reviewReportsJob.problems(context)).map(({ code }) => code);

test('reports are tallied by the story’s own words, with no trace of their senders', async () => {
  const [{ id }] = await receive(fire(INJURED, SMOKE));
  await wait(17 * MINUTE_MS);
  for (const payload of [
    { reason: 'wrong', fact: 0, factText: SMOKE },
    { reason: 'wrong', fact: 1 },
    { reason: 'opinion', fact: 0, factText: 'Call me on 555 0100\u0000' },
    { reason: 'opinion', fact: 9 },
  ]) {
    assert.equal((await report(id, payload)).statusCode, 204);
  }
  const lastHour = new Date('2027-03-10T06:00Z');
  assert.deepEqual(await context.db.select().from(mistakeReports).orderBy(mistakeReports.reason), [
    { storyId: id, reason: 'opinion', line: '', count: 2, lastHour },
    { storyId: id, reason: 'wrong', line: SMOKE, count: 2, lastHour },
  ]);

  context.setTime(+context.now() + 31 * DAY_MS);
  await publishStoriesJob.removeExpired(context);
  assert.deepEqual(
    [await context.db.$count(mistakeReports), await context.db.$count(storyReviews)],
    [0, 0]
  );
});

test('a report is refused for a bad reason, a story that is gone, or a device past its limit', async () => {
  const [{ id }] = await receive(fire(INJURED, SMOKE));
  assert.equal((await report(id, { reason: 'boring' })).statusCode, 400);
  assert.equal((await report('unknown')).statusCode, 404);

  const device = createTestDevice(api);
  const send = () => report(id, undefined, device);
  const answers = await Promise.all(Array.from({ length: REPORTS_PER_DEVICE_HOUR }, send));
  assert.ok(answers.every(({ statusCode }) => statusCode === 204));
  const refused = await send();
  assert.equal(refused.statusCode, 429);
  assert.ok(Number(refused.headers['retry-after']) > 0);
  assert.equal((await report(id)).statusCode, 204);
  assert.equal((await listReports(context.db, 9))[0].reports[0].count, REPORTS_PER_DEVICE_HOUR + 1);

  await withdrawStory(context, id, '');
  assert.equal((await report(id)).json().error.code, 'story_withdrawn');
  assert.equal(await reviewReportsJob.isDue(context), false);
});

test('a story is proofread against its newest sources, at most hourly, and left alone if sound', async () => {
  await receive(fire(INJURED, SMOKE));
  const reopened = 'The coast road that smoke from the mill closed has reopened.';
  const [story] = await receive(
    sampleArticle(7, 'Twelve hurt in Halden paper mill fire', `${INJURED} ${reopened}`)
  );
  const sent = objectTo(() => false);

  await report(story.id);
  assert.deepEqual(await review(), [story]);
  assert.ok(
    sent[0].cards[0].lines
      .find(({ text }) => text === SMOKE)
      .passages.join()
      .includes(reopened)
  );

  await report(story.id);
  await review(59 * MINUTE_MS);
  assert.equal(sent.length, 1);
  await review(MINUTE_MS);
  await review(2 * HOUR_MS);
  assert.equal(sent.length, 2);
});

test('a faulty line is mended by the writer, as a correction', async () => {
  const [{ id }] = await receive(fire(INJURED, SMOKE));
  const mended = 'Smoke closed the coast road.';
  const headline = 'Fire at Halden paper mill injures 12';
  const sent = objectTo(
    (text) => text === SMOKE,
    () => ({
      stories: [{ headline, facts: [INJURED, mended], category: 'disaster', sourceIdx: [0] }],
    })
  );
  await report(id);
  const [story] = await review();

  assert.deepEqual(sent[1].assignments[0].refused, [
    { text: SMOKE, reason: 'misleading: It misleads.' },
  ]);
  assert.deepEqual(story.facts, [INJURED, mended]);
  assert.deepEqual(
    story.corrections.map(({ previous, current }) => [previous, current]),
    [[SMOKE, mended]]
  );
});

test('a mend that fails the checks is not published, and the faulty line is dropped', async () => {
  const [{ id, headline }] = await receive(fire(INJURED, SMOKE, OWNER));
  const facts = ['Arsonists from Oslo killed 90 workers.', OWNER];
  objectTo(
    (text) => text === OWNER,
    () => ({ stories: [{ headline, facts, category: 'crime', sourceIdx: [0] }] })
  );
  await report(id);
  const [story] = await review();
  assert.deepEqual(story.facts, [INJURED, SMOKE]);
  assert.deepEqual(
    story.corrections.map(({ previous, current }) => [previous, current]),
    [[OWNER, null]]
  );
  assert.deepEqual(await problems(), []);
});

test('no number of reports removes a story, and the operator is told what still stands', async () => {
  const [{ id }] = await receive(fire(INJURED, SMOKE, OWNER));
  objectTo(() => true);
  for (let round = 0; round < 3; round++) {
    await report(id);
    const [story] = await review(HOUR_MS);
    assert.deepEqual([story.facts.length, story.withdrawnAt], [2, null]);
  }
  assert.deepEqual(await problems(), ['mistakes_unmended']);
  assert.equal((await listReports(context.db, 9))[0].unmended.length, 3);
  await withdrawStory(context, id, '');
  assert.deepEqual(await problems(), []);
});

test('whatever the objections, two facts stay with their own passages, and only faulty ones go', () => {
  const objection = fc.record({ line: fc.nat(4), fault: fc.constantFrom(...FAULTS) });
  const holds = fc.property(
    fc.integer({ min: 2, max: 4 }),
    fc.array(objection),
    (count, raised) => {
      const facts = Array.from({ length: count }, (_, index) => `Fact ${index}.`);
      const evidence = facts.map((quote) => [{ url: '', quote }]);
      const objections = raised
        .filter(({ line }) => line <= count)
        .map((each) => ({ ...each, text: facts[each.line - 1] ?? 'Headline', reason: '' }));
      const { card, replaced } = dropWhatCanBeSpared(
        { headline: 'Headline', headlineEvidence: [], facts, evidence },
        objections
      );
      const sound = facts.filter((fact) => !objections.some(({ text }) => text === fact));
      assert.equal(card.facts.length, Math.max(2, sound.length));
      assert.ok(sound.every((fact) => card.facts.includes(fact)));
      assert.deepEqual(
        card.evidence.map(([{ quote }]) => quote),
        card.facts
      );
      assert.equal(replaced.length, count - card.facts.length);
    }
  );
  fc.assert(holds, { seed: 1 });
});

test('a report waits out an outage, a spent budget and unusable answers', async () => {
  const [{ id }] = await receive(fire(INJURED, SMOKE));
  const { model, settings } = context;
  const isWaiting = async () => (await listReports(context.db, 9))[0].isWaiting;
  await report(id);

  context.settings = { ...settings, MODEL_DAILY_TOKENS: 1 };
  assert.equal(await reviewReportsJob.isDue(context), false);
  context.settings = settings;

  context.model = { complete: () => Promise.reject(new ModelError('unavailable', 'Away.')) };
  await review();
  assert.deepEqual([await reviewReportsJob.isDue(context), await isWaiting()], [false, true]);

  context.model = {
    complete: async () => ({ text: 'Hm.', usage: { inputTokens: 1, outputTokens: 1 } }),
  };
  await review(MINUTE_MS);
  assert.deepEqual([await problems(), await isWaiting()], [['reviews_failing'], true]);

  context.model = model;
  await review(HOUR_MS);
  assert.deepEqual([await problems(), await isWaiting()], [[], false]);
});

test('only so many stories are read in an hour, the most reported first', async () => {
  const [first, second] = await receive(...otherNews(6, 2));
  await context.db.execute(`
    insert into stories select (jsonb_populate_record(stories, jsonb_build_object('id', 'read' || n))).*
      from stories, generate_series(2, ${REVIEWS_PER_HOUR}) as n where id = '${first.id}';
    insert into story_reviews (story_id, read_at) select id, '${context.now().toISOString()}' from stories where id like 'read%'`);
  const sent = objectTo(() => false);
  for (const { id } of [first, second, second]) await report(id);
  const headlinesRead = () => sent.flatMap(({ cards }) => cards.map(({ lines }) => lines[0].text));

  await review();
  assert.deepEqual(headlinesRead(), [second.headline]);
  await review(HOUR_MS);
  assert.deepEqual(headlinesRead(), [second.headline, first.headline]);
});
