import assert from 'node:assert/strict';
import { hash } from 'node:crypto';
import { test } from 'node:test';

import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@evenbrief/core/contract/time';
import { ModelError } from '@evenbrief/core/model/modelClient';
import { atHour, sampleArticle } from '@evenbrief/dev/testing/sampleArticle';
import { useTestNewsroom } from '@evenbrief/dev/testing/testNewsroom';
import { eq } from 'drizzle-orm';

import { hasWork, isIdle } from '../jobs/job.ts';
import { addUsage, usageToday } from '../models/usage.ts';
import { developments } from '../storage/schema/events.ts';
import { feeds } from '../storage/schema/feeds.ts';
import { draftStoriesJob } from './draftStoriesJob.ts';
import { groupArticlesJob } from './groupArticlesJob.ts';

import type { Article } from '../storage/schema/articles.ts';
import type { PromptData } from '@evenbrief/core/editorial/prompt';

const { context, prompts, receive, wait } = await useTestNewsroom();

/** A single-source item in made-up words, which shares none with any other. */
function minorItem(number: number, hours = 8): Article {
  const words = (part: number): string =>
    [0, 1, 2, 3, 4, 5]
      .map(
        (word) =>
          `k${hash('sha1', `${number} ${part} ${word}`, 'base64')
            .toLowerCase()
            .replace(/[^a-z]/g, '')
            .slice(0, 6)}o`
      )
      .join(' ');
  return sampleArticle(
    hours,
    `The ${words(0)} opened`,
    `The ${words(1)} opened. The ${words(2)} grew.`
  );
}
const minorItems = (count: number): Article[] =>
  Array.from({ length: count }, (_, number) => minorItem(number));
/** Bare titles from twenty publishers, which make the press large and become no stories. */
const largePress = (): Article[] =>
  Array.from({ length: 20 }, (_, number) => ({ ...minorItem(100 + number), text: '' }));

const earthquake = (hours: number): Article[] =>
  [
    sampleArticle(
      hours,
      'Earthquake kills 240 in Peru',
      'An earthquake killed 240 people near Tacora in Peru. The airport at Tacora is closed.'
    ),
    sampleArticle(
      hours,
      'Peru earthquake leaves 240 dead',
      'Rescuers are searching Tacora in Peru after an earthquake left 240 dead.',
      { publisherCountry: 'US' }
    ),
    sampleArticle(
      hours,
      '240 killed as earthquake hits Tacora, Peru',
      'The army sent tents to Tacora after the earthquake in southern Peru.',
      { publisherCountry: 'FR' }
    ),
  ].map((article, index) => ({
    ...article,
    publisher: ['Post', 'Herald', 'Courier'][index] ?? '',
  }));
const fromPost = (list: Article[]): Article[] =>
  list.map((article) => ({ ...article, publisher: 'Post' }));

const problemCodes = async (): Promise<string[] | undefined> =>
  (await draftStoriesJob.problems?.(context))?.map(({ code }) => code);
const batchSizes = (): number[] =>
  prompts.map((prompt) => (JSON.parse(prompt) as PromptData).assignments.length);

/** Returns a function that mends the model again. */
function breakModel(
  error: ModelError,
  breaks: (prompt: string) => boolean = () => true
): () => void {
  const { model } = context;
  context.model = {
    complete: (request) => (breaks(request.user) ? Promise.reject(error) : model.complete(request)),
  };
  return () => (context.model = model);
}

test('a day has an end, but another source or a major event still gets in', async () => {
  const items = fromPost(minorItems(45));
  const day = await receive(...items);
  assert.equal(day.length, 30);
  assert.deepEqual(batchSizes(), [8, 8, 8, 6]);

  const left = items.find(({ url }) => !day.some(({ sources }) => sources[0]?.url === url));
  assert.ok(left);
  const second = sampleArticle(
    9,
    left.title.replace('The', 'New'),
    `The ${left.title.slice(4)} on Monday, the council said. Tickets cost nothing until the end of April.`,
    { publisher: 'Herald' }
  );
  assert.equal((await receive(second, ...earthquake(9))).length, 32);
});

test('a backlog that arrives feed by feed is judged as a whole', async (t) => {
  const polled = (url: string) =>
    context.db.insert(feeds).values({ url, lastTriedAt: atHour(100), nextPollAt: atHour(101) });
  const late = (list: Article[]): Article[] =>
    list.map((article) => ({ ...article, firstSeenAt: atHour(100) }));
  t.after(() => context.db.delete(feeds));

  await polled('https://courier.example/US');
  assert.deepEqual(await receive(...late(fromPost(minorItems(35)))), []);
  assert.equal(await hasWork(context, [groupArticlesJob]), true);
  await polled('https://courier.example/GB');
  const day = await receive(...late(earthquake(9)));
  assert.equal(day.length, 30);
  assert.deepEqual(
    [day.at(-1)?.publishedAt, day.at(-1)?.newsAt, day.at(-1)?.country],
    [atHour(9), atHour(9), 'PE']
  );
});

test('a backlog waits for a silent feed in proportion to its share of the catalogue', async (t) => {
  t.after(() => context.db.delete(feeds));
  await context.db
    .insert(feeds)
    .values({ url: 'https://courier.example/US', lastTriedAt: atHour(20), nextPollAt: atHour(21) });
  await receive({ ...minorItem(1), firstSeenAt: atHour(20) });

  assert.deepEqual(await wait(2 * SECOND_MS), []);
  assert.equal((await wait(SECOND_MS)).length, 1);
});

test('the places of refused drafts go to the runners-up', async () => {
  const { model } = context;
  let unwritable: string[] | undefined;
  context.model = {
    async complete(request) {
      const answer = await model.complete(request);
      const { stories } = JSON.parse(answer.text) as { stories: { headline: string }[] };
      unwritable ??= stories.slice(0, 4).map(({ headline }) => headline);
      const kept = stories.filter(({ headline }) => !unwritable?.includes(headline));
      return { ...answer, text: JSON.stringify({ stories: kept }) };
    },
  };
  assert.equal((await receive(...fromPost(minorItems(45)))).length, 30);
  assert.equal(await context.db.$count(developments, eq(developments.status, 'refused')), 4);
});

test('a development that changes during its draft is not overwritten, and its batch is saved', async () => {
  const { model, db } = context;
  let withdrawnId = '';
  context.model = {
    async complete(request) {
      withdrawnId = (await db.select().from(developments).limit(1))[0]?.id ?? '';
      await db
        .update(developments)
        .set({ status: 'withdrawn', task: null })
        .where(eq(developments.id, withdrawnId));
      return model.complete(request);
    },
  };
  const published = await receive(...minorItems(3));
  assert.deepEqual([published.length, batchSizes()], [2, [3]]);
  assert.ok(published.every(({ id }) => id !== withdrawnId));
});

test('in a large press, later reports under the old news make no second story, and a lone claim no update', async () => {
  const quake = [
    ...earthquake(9),
    sampleArticle(
      9,
      'Tacora earthquake: Peru counts 240 dead',
      'The earthquake in Peru struck Tacora at dawn.'
    ),
  ];
  const before = await receive(...largePress(), ...quake);
  const calls = prompts.length;
  await receive(
    sampleArticle(
      10,
      'Peru earthquake kills 240 in Tacora',
      'A zoo in Tacora lost 17 parrots in the earthquake.'
    )
  );
  const after = await receive(
    sampleArticle(
      23,
      'Earthquake in Peru kills 240',
      'The earthquake cracked 58 houses in Tacora. Schools in southern Peru stay shut.'
    )
  );

  assert.deepEqual(after.map(({ facts }) => facts).sort(), before.map(({ facts }) => facts).sort());
  assert.deepEqual([before.length, prompts.length], [1, calls]);
});

test('in a large press, a later title that lifts its figure from the first reports makes no story', async () => {
  const before = await receive(
    ...largePress(),
    sampleArticle(
      8,
      'Dam bursts in Bolivia',
      'The Orsa dam in Bolivia burst and flooded 900 farms.'
    ),
    sampleArticle(8, 'Orsa dam gives way', 'Water from the Orsa dam in Bolivia flooded two roads.')
  );
  const after = await receive(
    sampleArticle(
      23,
      'Orsa dam floods 900 farms',
      'The Orsa dam burst in Bolivia flooded 900 farms. Engineers finished the Orsa dam in 1961.'
    )
  );
  assert.deepEqual([before.length, after.length], [1, 1]);
});

test('in a large press, a lone item that the model leaves out costs no second call', async () => {
  const colour = sampleArticle(
    8,
    'Bakery saga takes a twist',
    'Crumb is setting its sights on the big time.'
  );
  assert.equal((await receive(...largePress(), ...minorItems(3), colour)).length, 3);
  assert.equal(prompts.filter((prompt) => prompt.includes(colour.title)).length, 1);
});

test('on a day of few articles no story waits, however many calls were made', async () => {
  await addUsage(context, { calls: 100 });
  assert.equal((await receive(...fromPost([minorItem(1)]))).length, 1);
});

test('on a busy day a story waits under 15 minutes for company, and a major one not at all', async () => {
  await addUsage(context, { calls: 100, articles: 500 });
  assert.deepEqual(await receive(...fromPost([minorItem(1)])), []);
  assert.equal(await draftStoriesJob.isWaiting?.(context), true);
  await receive(...fromPost([minorItem(2, 8.1)]));
  assert.equal((await wait(8 * MINUTE_MS)).length, 2);
  assert.equal(await draftStoriesJob.isWaiting?.(context), false);

  assert.equal((await receive(...earthquake(9))).length, 3);
  assert.deepEqual(batchSizes(), [2, 1]);
});

for (const [kind, code] of [
  ['unavailable', 'model_unavailable'],
  ['bad-answer', 'model_unavailable'],
  ['invalid-key', 'model_key_refused'],
] as const) {
  test(`hours of "${kind}" lose nothing, and the most significant story is drafted first`, async () => {
    const mend = breakModel(new ModelError(kind, 'no'));
    await receive(...minorItems(10), ...earthquake(9));
    for (let hour = 0; hour < 4; hour++) assert.deepEqual(await wait(HOUR_MS), []);
    assert.deepEqual(await problemCodes(), [code]);
    assert.equal(await isIdle(context, [draftStoriesJob]), false);

    mend();
    assert.equal((await wait(MINUTE_MS)).length, 11);
    assert.match(prompts[0]?.slice(0, 200) ?? '', /earthquake/i);
    assert.deepEqual(await problemCodes(), []);
    assert.equal(await isIdle(context, [draftStoriesJob]), true);
  });
}

test('a 429 is waited out for as long as the service asks', async () => {
  const mend = breakModel(new ModelError('quota', 'slow down', 30 * SECOND_MS));
  await receive(minorItem(1));
  mend();
  assert.deepEqual([await wait(29 * SECOND_MS), await problemCodes()], [[], ['model_quota']]);
  assert.equal((await wait(SECOND_MS)).length, 1);
});

test('a spent token budget holds the rest until the next UTC day', async () => {
  context.settings = { ...context.settings, MODEL_DAILY_TOKENS: 100 };
  assert.equal((await receive(...minorItems(10))).length, 8);
  assert.deepEqual(await problemCodes(), ['model_budget_spent']);
  assert.partialDeepStrictEqual(await usageToday(context), { articles: 10, calls: 1 });
  assert.equal((await wait(16 * HOUR_MS)).length, 10);
});

test('while meaning cannot be checked, stories wait and the model is not paid again', async () => {
  const facts = [
    'Near Tacora in Peru, 240 people were killed by an earthquake.',
    'Tents were sent to Tacora by the army.',
  ];
  let calls = 0;
  context.model = {
    async complete() {
      calls += 1;
      return {
        text: JSON.stringify({ headline: facts[0], facts, category: 'disaster', sourceIdx: [0] }),
        usage: { inputTokens: 1, outputTokens: 1 },
      };
    },
  };
  context.meaning = { supports: () => Promise.reject(new Error('no download')) };
  await receive(...earthquake(9));
  assert.deepEqual(
    [await wait(HOUR_MS), calls, await problemCodes()],
    [[], 1, ['meaning_unavailable']]
  );

  context.meaning = { supports: async (pairs) => pairs.map(() => true) };
  assert.deepEqual([(await wait(MINUTE_MS))[0]?.facts, await problemCodes()], [facts, []]);
});

for (const error of [
  new ModelError('unavailable', 'a 500'),
  new ModelError('bad-answer', 'no JSON'),
  new ModelError('invalid-key', 'moderation', undefined, { flaggedInput: true }),
]) {
  test(`an event that always gets ${error.message} costs only itself`, async () => {
    const mend = breakModel(error, (prompt) => prompt.includes('Peru'));
    await receive(...minorItems(9), ...earthquake(9));
    assert.equal((await wait(2 * SECOND_MS)).length, 9);
    await wait(MINUTE_MS);
    assert.equal((await receive(minorItem(20, 10))).length, 10);
    assert.deepEqual(await problemCodes(), ['drafts_failing']);

    mend();
    assert.equal((await wait(MINUTE_MS)).length, 11);
  });
}

test('a batch that is too large is halved, and the next ones start smaller', async () => {
  let refusals = 0;
  breakModel(
    new ModelError('too-large', 'context'),
    (prompt) => (JSON.parse(prompt) as PromptData).assignments.length > 2 && ++refusals > 0
  );
  assert.equal((await receive(...minorItems(16))).length, 16);
  assert.equal(refusals, 3);
});

test('an event that gets a whole batch an empty answer costs only itself', async () => {
  const { model } = context;
  context.model = {
    complete: async (request) => ({
      ...(await model.complete(request)),
      ...(request.user.includes(minorItem(2).title) && { text: '{"stories":[]}' }),
    }),
  };
  assert.equal((await receive(...minorItems(4))).length, 3);
  assert.deepEqual(await problemCodes(), []);
});
