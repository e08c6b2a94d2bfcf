import assert from 'node:assert/strict';
import { test } from 'node:test';

import { HOUR_MS, MINUTE_MS } from '@evenbrief/core/contract/time';
import { ModelError } from '@evenbrief/core/model/modelClient';
import { atHour, sampleArticle } from '@evenbrief/dev/testing/sampleArticle';
import { useTestNewsroom } from '@evenbrief/dev/testing/testNewsroom';

import { storyFromRow } from '../storage/storyRows.ts';
import { explainStories } from './explainStory.ts';
import { withdrawStory } from './withdrawStory.ts';

import type { Article } from '../storage/schema/articles.ts';
import type { StoryRow } from '../storage/schema/stories.ts';

const { context, prompts, receive, edit, wait } = await useTestNewsroom();

const INJURED = 'A fire at the Halden paper mill in Sweden injured 12 workers on Wednesday.';
const SMOKE = 'Smoke from the Halden mill closed the coast road.';
const OWNER = 'The site belongs to Norrskog Group.';
const CREWS = 'Crews from three towns fought the flames.';

const fire = (fields?: Partial<Article>): Article =>
  sampleArticle(6, 'Fire at Halden paper mill injures 12', `${INJURED} ${SMOKE}`, fields);
const arrest = (hours: number): Article =>
  sampleArticle(
    hours,
    'Foreman arrested over Halden paper mill fire',
    'Police in Sweden arrested a foreman over the fire at the Halden paper mill. Prosecutor Lena Vik said the sprinklers had been switched off.'
  );

function only(found: StoryRow[]): StoryRow {
  assert.ok(found[0] && found.length === 1, `${found.length} stories`);
  for (const [index, passages] of found[0].evidence.entries())
    assert.ok(passages.length > 0, found[0].facts[index]);
  assert.deepEqual(
    new Set(found[0].evidence.flat().map(({ url }) => url)),
    new Set(found[0].sources.map(({ url }) => url))
  );
  return found[0];
}

test('three days of rewrites give one card, with more sources and no further call', async () => {
  const first = only(await receive(fire()));
  await receive(
    sampleArticle(
      9,
      'Twelve workers hurt in Swedish mill blaze',
      'Twelve workers were injured in a fire at the Halden paper mill in Sweden on Wednesday.'
    )
  );
  await receive(
    sampleArticle(
      30,
      'Halden mill fire left 12 injured',
      'The coast road was closed by smoke from the Halden mill. The fire left 12 paper workers injured.'
    )
  );
  await receive(
    sampleArticle(
      54,
      'Blaze at Halden paper plant hurt 12 staff',
      'A blaze at the paper mill in Halden, Sweden, hurt 12 employees and shut the coast road.'
    )
  );
  const last = only(
    await receive(
      sampleArticle(
        78,
        'Twelve hurt at Halden paper mill',
        'Fire injured 12 workers at the Halden paper mill in Sweden this week.'
      )
    )
  );

  assert.deepEqual(
    [last.id, last.facts, last.newsAt, last.developedAt, last.updatedAt],
    [first.id, first.facts, first.newsAt, null, first.updatedAt]
  );
  assert.ok(last.sources.length > 1);
  assert.equal(prompts.length, 1);
});

test('a new fact within 12 hours updates the story in place, and a displaced fact is no correction', async () => {
  const first = only(
    await receive(
      fire({
        text: `${INJURED} ${SMOKE} ${OWNER} ${CREWS} Production will stay halted until April.`,
      })
    )
  );
  assert.equal(first.facts.length, 4);
  const updated = only(await receive(arrest(17)));

  assert.deepEqual(
    [updated.id, updated.publishedAt, updated.facts.length, updated.corrections],
    [first.id, first.publishedAt, 4, []]
  );
  assert.match(updated.facts.join(' '), /sprinklers/);
  assert.deepEqual(
    [updated.newsAt, updated.developedAt, updated.updatedAt],
    Array(3).fill(atHour(17))
  );
});

test('a new fact after 12 hours makes a story that follows, live and in a backlog alike', async () => {
  const [earlier, later] = [fire(), arrest(20)];
  const first = only(await receive(earlier));
  const live = await receive(later);
  assert.deepEqual(live[0], first);
  assert.deepEqual(
    [live.length, live[1]?.follows, live[1]?.publishedAt],
    [2, first.id, atHour(20)]
  );

  await context.db.execute(
    'delete from stories; delete from events; delete from articles; update event_changes set count = 0'
  );
  context.setTime(atHour(200));
  const backlog = await receive(later, earlier);
  assert.deepEqual(backlog, live);
  assert.ok(backlog.every((row) => !storyFromRow(row, context.now()).developing));
});

test('a later figure replaces the earlier one, in the headline too, as a correction', async () => {
  await receive(fire());
  const updated = only(
    await receive(
      sampleArticle(
        8,
        'Halden paper mill fire injures 31',
        `${INJURED.replace('12', '31')} ${OWNER}`
      )
    )
  );

  assert.doesNotMatch([updated.headline, ...updated.facts].join(' '), /12/);
  assert.deepEqual(
    updated.corrections.map(({ previous }) => previous),
    [INJURED]
  );
  assert.match(updated.corrections[0]?.current ?? '', /injured 31/);
});

test('the rest of a fact outlives its corrected figure', async () => {
  await receive(
    fire({
      text: `An explosion destroyed the boiler house of the Halden paper mill, injuring 12 workers. ${SMOKE}`,
    })
  );
  const { facts } = only(
    await receive(
      sampleArticle(
        8,
        'Halden paper mill fire injures 31',
        `${INJURED.replace('12', '31')} ${OWNER}`
      )
    )
  );
  assert.ok(
    facts.includes('An explosion destroyed the boiler house of the Halden paper mill.'),
    facts.join()
  );
  assert.doesNotMatch(facts.join(), /12/);
});

test('a turn that only a headline gives still reaches the story', async () => {
  await receive(fire());
  const story = only(
    await receive(
      sampleArticle(
        9,
        'Halden paper mill reopens after fire',
        'The Halden paper mill reopened after the fire.'
      )
    )
  );
  assert.match(story.headline, /reopens/);
  assert.match(story.facts.join(), /reopen/);
});

test('an edited figure gives one correction, even if the model is away at first', async () => {
  const article = fire();
  const first = only(await receive(article));
  const { model } = context;
  context.model = { complete: () => Promise.reject(new ModelError('unavailable', 'away')) };
  const hidden = only(
    await edit(article, {
      title: article.title.replace('12', '14'),
      text: article.text.replace('12', '14'),
    })
  );
  assert.ok(hidden.withdrawnAt, 'one fact is too few to show');

  context.model = model;
  const restored = only(await wait(MINUTE_MS));
  assert.deepEqual([restored.withdrawnAt, restored.newsAt], [null, first.newsAt]);
  assert.deepEqual(
    restored.corrections.map(({ previous, current }) => [previous, current]),
    [[INJURED, INJURED.replace('12', '14')]]
  );
});

test('a fact that its edited source no longer supports is withdrawn', async () => {
  const article = fire({ text: `${INJURED} ${SMOKE} ${OWNER} ${CREWS}` });
  await receive(article);
  const story = only(await edit(article, { text: `${INJURED} ${SMOKE} ${OWNER}` }));
  assert.ok(!story.facts.includes(CREWS) && !story.withdrawnAt);
  assert.deepEqual(
    story.corrections.map(({ previous, current }) => [previous, current]),
    [[CREWS, null]]
  );
});

test('when an edit takes the headline away, the redraft gives a new one', async () => {
  const article = fire();
  await receive(article);
  const title = 'Gas leak at Halden paper mill injures nobody';
  const text = `A gas leak shut the Halden paper mill in Sweden on Wednesday. ${SMOKE}`;
  assert.equal(only(await edit(article, { title, text })).headline, title);
});

test('a fact that opens with a pronoun goes when the fact before it does', async () => {
  const sequel = 'It closed the coast road.';
  const drafts = [
    [INJURED, sequel],
    [OWNER, CREWS],
  ];
  context.model = {
    complete: async () => ({
      text: JSON.stringify({ headline: '', facts: drafts.shift() }),
      usage: { inputTokens: 0, outputTokens: 0 },
    }),
  };
  const article = fire({ text: `${INJURED} ${sequel}` });
  assert.deepEqual(only(await receive(article)).facts, [INJURED, sequel]);
  const changes = { title: 'Halden fire is out', text: `${OWNER} ${sequel} ${CREWS}` };
  assert.deepEqual(only(await edit(article, changes)).facts, [OWNER, CREWS]);
});

test('an edited headline neither brings an article back nor makes it news', async () => {
  const article = fire();
  const first = only(await receive(article));
  await wait(5 * HOUR_MS);
  const title = 'Twelve workers injured in Swedish paper mill fire';
  const story = only(await edit(article, { title }));
  assert.deepEqual(
    [story.publishedAt, story.newsAt, story.developedAt, story.corrections],
    [first.publishedAt, first.newsAt, null, []]
  );
  assert.equal(story.sources[0]?.title, title);
  assert.ok(
    story.headlineEvidence.every(({ quote }) => `${title} ${article.text}`.includes(quote))
  );
});

test('an article without a date that can be trusted is never news of the moment', async () => {
  const story = only(await receive(fire({ hasTrustedDate: false })));
  assert.deepEqual([story.newsAt, story.developedAt], [null, null]);
});

test('a withdrawn story comes back neither by a redraft in progress nor by a later one', async () => {
  const first = only(await receive(fire()));
  const { model } = context;
  context.model = {
    async complete(request) {
      assert.ok(await withdrawStory(context, first.id, 'the wrong mill.'));
      return model.complete(request);
    },
  };
  await receive(arrest(8));
  const found = await receive(
    sampleArticle(
      22,
      'Halden paper mill to close after fire',
      `${INJURED} Norrskog Group will close the Halden mill for good in June. About 300 jobs will go.`
    )
  );

  assert.deepEqual([found[0]?.facts, found[0]?.withdrawnAt], [first.facts, atHour(8)]);
  assert.doesNotMatch(
    found
      .slice(1)
      .flatMap(({ facts }) => facts)
      .join(' '),
    /injured/
  );
  assert.match(
    (await explainStories(context.db, first.id)).join(),
    /Admitted with.*Published: .*Withdrawn: the wrong mill/s
  );
  assert.equal(await withdrawStory(context, 'unknown', ''), false);
});

test('the operator is told why an article was left out or its draft refused', async () => {
  const answer = {
    headline: 'Fire at Halden paper mill',
    facts: [INJURED.replace('12', '90'), SMOKE],
    category: 'disaster',
    sourceIdx: [0],
  };
  context.model = {
    complete: async () => ({
      text: JSON.stringify(answer),
      usage: { inputTokens: 1, outputTokens: 1 },
    }),
  };
  const [article, column] = [
    fire(),
    sampleArticle(6, 'Our mills deserve better', 'I have had enough.', { kind: 'opinion' }),
  ];

  assert.deepEqual(await receive(article, column), []);
  assert.match(
    (await explainStories(context.db, article.url)).join(),
    /Refused: too few facts.*injured 90 workers/s
  );
  assert.match((await explainStories(context.db, 'MILLS DESERVE')).join(), /its kind is opinion/);
});
