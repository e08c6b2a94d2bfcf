import assert from 'node:assert/strict';
import { test } from 'node:test';

import { HOUR_MS, MINUTE_MS } from '@evenbrief/core/contract/time';
import { ModelError } from '@evenbrief/core/model/modelClient';
import { atHour, sampleArticle } from '@evenbrief/dev/testing/sampleArticle';
import { ferry } from '@evenbrief/dev/testing/sampleNews';
import { useTestNewsroom } from '@evenbrief/dev/testing/testNewsroom';

import { addUsage } from '../models/usage.ts';
import { storyFromRow } from '../storage/storyRows.ts';
import { explainStories } from './explainStory.ts';
import { withdrawStory } from './withdrawStory.ts';

const { context, receive, edit, wait, prompts } = await useTestNewsroom();

const INJURED = 'A fire at the Halden paper mill in Sweden injured 12 workers.';
const SMOKE = 'Smoke from the mill closed the coast road.';
const OWNER = 'The site belongs to Norrskog Group.';
const CREWS = 'Crews from three towns fought the flames.';

const fire = (fields) =>
  sampleArticle(6, 'Fire at Halden paper mill injures 12', `${INJURED} ${SMOKE}`, fields);
const laterToll = (hour) =>
  sampleArticle(
    hour,
    'Halden paper mill fire injures 31',
    `${INJURED.replace('12', '31')} ${OWNER}`
  );
const draftCalls = () => prompts.filter((prompt) => prompt.startsWith('{"assignments"')).length;

function only(found) {
  assert.equal(found.length, 1);
  const [{ evidence, headlineEvidence, sources }] = found;
  for (const passages of [headlineEvidence, ...evidence]) {
    assert.ok(passages.length > 0);
    assert.ok(passages.every(({ url }) => sources.some((source) => source.url === url)));
  }
  return found[0];
}

test('a rewrite only adds a source, on whatever day it comes', async () => {
  const first = only(await receive(fire()));
  const last = only(
    await receive(
      sampleArticle(
        54,
        'Twelve hurt at Halden paper mill',
        'Fire injured 12 workers at the Halden paper mill in Sweden this week.'
      )
    )
  );
  assert.deepEqual(
    [last.id, last.facts, last.developedAt, last.updatedAt, last.sources.length],
    [first.id, first.facts, null, first.updatedAt, 2]
  );
  assert.equal(draftCalls(), 1);
});

test('every publisher is listed, up to 30, the quoted ones first, and all are counted', async () => {
  const reports = Array.from({ length: 6 }, (_, round) =>
    ferry(8 + round / 4).map((article, index) => ({
      ...article,
      ...(round > 0 && { title: `${article.title} (${'abcdef'[round]}${'uvwxyz'[index]})` }),
    }))
  ).flat();
  const story = only(await receive(...reports));
  const quoted = new Set([story.headlineEvidence, ...story.evidence].flat().map(({ url }) => url));
  assert.equal(new Set(story.sources.map(({ publisher }) => publisher)).size, 30);
  assert.deepEqual(new Set(story.sources.slice(0, quoted.size).map(({ url }) => url)), quoted);
  assert.equal(story.independentSources, 6);
});

test('a later figure replaces the earlier one in place, in the headline too, as a correction', async () => {
  const first = only(await receive(fire()));
  const updated = only(await receive(laterToll(8)));

  assert.doesNotMatch([updated.headline, ...updated.facts].join(' '), /12/);
  assert.deepEqual(
    [updated.id, updated.publishedAt, updated.updatedAt, updated.developedAt],
    [first.id, first.publishedAt, atHour(8), atHour(8)]
  );
  const correction = updated.corrections.find(({ previous }) => previous === INJURED);
  assert.match(correction.current, /injured 31/);
});

test('a turn after 12 hours leaves the first story’s text and follows it', async () => {
  const first = only(await receive(fire()));
  const [earlier, later] = await receive(laterToll(20));
  assert.deepEqual([earlier.facts, earlier.updatedAt], [first.facts, first.updatedAt]);
  assert.deepEqual(
    [later.follows, later.threadId, later.publishedAt],
    [first.id, earlier.threadId, atHour(20)]
  );
});

test('a story that takes a turn before it is first written is dated by that turn', async () => {
  const { model } = context;
  context.model = {
    complete: (request) =>
      request.user.startsWith('{"assignments"')
        ? Promise.reject(new ModelError('unavailable', 'away'))
        : model.complete(request),
  };
  await receive(fire());
  await receive(laterToll(8));
  context.model = model;
  const story = only(await wait(2 * MINUTE_MS));
  assert.deepEqual([story.developedAt, story.updatedAt], [atHour(8), atHour(8)]);
});

test('a withdrawn story’s headline does not live on as its thread’s title', async () => {
  await receive(fire());
  const [first, second] = await receive(laterToll(20));
  assert.equal(second.threadTitle, first.headline);
  await withdrawStory(context, first.id, 'wrong');
  assert.equal((await wait())[1].threadTitle, second.headline);
});

test('old news is never developing, however late it is read', async () => {
  context.setTime(atHour(200));
  await receive(fire());
  const story = only(await receive(laterToll(8)));
  assert.equal(storyFromRow(story, context.now()).developing, false);
});

test('an edited figure gives one correction, even if the model is away at first', async () => {
  const article = fire();
  await receive(article);
  const { model } = context;
  context.model = { complete: () => Promise.reject(new ModelError('unavailable', 'away')) };
  const [hidden] = await edit(article, {
    title: article.title.replace('12', '14'),
    text: article.text.replace('12', '14'),
  });
  assert.ok(hidden.withdrawnAt, 'one fact is too few to show');

  context.model = model;
  const restored = only(await wait(MINUTE_MS));
  assert.deepEqual([restored.withdrawnAt, restored.developedAt], [null, null]);
  assert.deepEqual(
    restored.corrections.map(({ previous, current }) => [previous, current]),
    [[INJURED, INJURED.replace('12', '14')]]
  );
});

test('a fact that its edited source no longer supports is withdrawn', async () => {
  const article = fire({ text: `${INJURED} ${SMOKE} ${CREWS}` });
  await receive(article);
  const story = only(await edit(article, { text: `${INJURED} ${SMOKE}` }));
  assert.ok(!story.facts.includes(CREWS) && !story.withdrawnAt);
  assert.deepEqual(
    story.corrections.map(({ previous, current }) => [previous, current]),
    [[CREWS, null]]
  );
});

test('an edit to an older story is acted on while newer news waits for tokens', async () => {
  const article = fire({ text: `${INJURED} ${SMOKE} ${CREWS}` });
  await receive(article);
  await wait(48 * HOUR_MS);
  context.settings = { ...context.settings, MODEL_DAILY_TOKENS: 1 };
  await addUsage(context, { inputTokens: 1 });
  await receive(...ferry(54));
  assert.ok(!only(await edit(article, { text: `${INJURED} ${SMOKE}` })).facts.includes(CREWS));
});

test('when an edit takes the headline away, the story gets a new one', async () => {
  const article = fire();
  await receive(article);
  const title = 'Gas leak shuts Halden paper mill';
  const text = `A gas leak shut the Halden paper mill in Sweden on Wednesday. ${SMOKE}`;
  assert.equal(only(await edit(article, { title, text })).headline, title);
});

test('a reworded title is no correction and no news', async () => {
  const article = fire();
  const first = only(await receive(article));
  await wait(5 * HOUR_MS);
  const title = 'Twelve workers injured in Swedish paper mill fire';
  const story = only(await edit(article, { title }));
  assert.deepEqual(
    [story.publishedAt, story.newsAt, story.developedAt, story.corrections],
    [first.publishedAt, first.newsAt, null, []]
  );
  assert.equal(story.sources[0].title, title);
  assert.ok(
    story.headlineEvidence.every(({ quote }) => `${title} ${article.text}`.includes(quote))
  );
});

test('a source that proves to be opinion leaves its story', async () => {
  const reports = ferry(8);
  await receive(...reports);
  const story = only(await edit(reports[0], { kind: 'opinion' }));
  assert.ok(story.sources.every(({ url }) => url !== reports[0].url));
});

test('a withdrawn story comes back neither by a redraft in progress nor by a later one', async () => {
  const first = only(await receive(fire()));
  const { model } = context;
  context.model = {
    async complete(request) {
      if (request.user.startsWith('{"assignments"')) {
        assert.ok(await withdrawStory(context, first.id, 'the wrong mill.'));
      }
      return model.complete(request);
    },
  };
  await receive(laterToll(8));
  const [withdrawn, next] = await receive(
    sampleArticle(
      22,
      'Halden paper mill to close after fire, cutting 300 jobs',
      `${INJURED} Norrskog Group will close the Halden mill for good in June. About 300 jobs will go.`
    )
  );

  assert.deepEqual([withdrawn.facts, withdrawn.withdrawnAt], [first.facts, atHour(8)]);
  assert.doesNotMatch(next.facts.join(' '), /injured/);
  assert.match(
    (await explainStories(context.db, first.id)).join(),
    /Admitted.*Published.*Withdrawn: the wrong mill/s
  );
  assert.equal(await withdrawStory(context, 'unknown', ''), false);
});

test('the operator is told why an article was left out or its draft refused', async () => {
  const { model } = context;
  const draft = {
    headline: 'Fire at Halden paper mill',
    facts: [INJURED.replace('12', '90'), SMOKE],
    category: 'disaster',
    sourceIdx: [0],
  };
  context.model = {
    async complete(request) {
      const answer = await model.complete(request);
      const isDraft = request.user.startsWith('{"assignments"');
      return isDraft ? { ...answer, text: JSON.stringify(draft) } : answer;
    },
  };
  const article = fire();
  const column = sampleArticle(6, 'Our mills deserve better', 'Enough.', { kind: 'opinion' });

  assert.deepEqual(await receive(article, column), []);
  assert.match(
    (await explainStories(context.db, article.url)).join(),
    /draft was refused.*injured 90 workers/s
  );
  assert.match((await explainStories(context.db, 'MILLS DESERVE')).join(), /its kind is opinion/);
});
