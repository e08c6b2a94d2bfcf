import assert from 'node:assert/strict';
import { test } from 'node:test';

import { HOUR_MS, MINUTE_MS } from '@evenbrief/core/contract/time';
import { ModelError } from '@evenbrief/core/model/modelClient';
import { atHour, sampleArticle } from '@evenbrief/dev/testing/sampleArticle';
import { ferry, otherNews } from '@evenbrief/dev/testing/sampleNews';
import { everyItem, labelled } from '@evenbrief/dev/testing/scriptedEditor';
import { useTestNewsroom } from '@evenbrief/dev/testing/testNewsroom';

import { articles } from '../storage/schema/articles.ts';
import { storyRecords } from '../storage/schema/storyRecords.ts';

const newsroom = await useTestNewsroom();
const { context } = newsroom;

const toll = (hour, dead, fields) =>
  sampleArticle(
    hour,
    `Skarvik ferry sinking: death toll rises to ${dead}`,
    `The death toll from the passenger ferry that sank on rocks off Skarvik has risen to ${dead} people, police said. Rescue divers entered the wreck.`,
    fields
  );

test('the editor’s labels are the story’s, whatever words its title holds', async () => {
  newsroom.editWith((data) => ({
    new: [labelled(data, { category: 'Politics', country: 'uk', scope: 'National' })],
  }));
  const [story] = await newsroom.receive(
    sampleArticle(
      8,
      'Government changes F1 student visa rules',
      'The government has changed the rules for F1 student visas. Applicants must show £12,000 in savings.'
    )
  );
  assert.partialDeepStrictEqual(story, { category: 'politics', country: 'GB', scope: 'national' });
});

for (const [consequence, scope] of [
  [8, 'global'],
  [5, 'national'],
]) {
  test(`domestic news of consequence ${consequence} that many countries report is ${scope}`, async () => {
    newsroom.editWith((data) => ({
      new: [labelled(data, { scope: 'national', country: 'US', consequence })],
    }));
    const countries = ['US', 'GB', 'FR', 'JP', 'IN', 'QA'];
    const [story] = await newsroom.receive(
      ...ferry(8).map((article, index) => ({ ...article, publisherCountry: countries[index] }))
    );
    assert.partialDeepStrictEqual(story, { scope, country: 'US' });
  });
}

test('what the editor skips makes no story, however many papers carry it', async () => {
  newsroom.editWith((data) => ({ skip: everyItem(data) }));
  assert.deepEqual(await newsroom.receive(...ferry(8)), []);
  assert.deepEqual(await newsroom.delays(), []);
});

test('a cluster that was skipped is read again in full once its newsrooms have doubled', async () => {
  const reports = ferry(8);
  newsroom.editWith((data) => ({ skip: everyItem(data) }));
  await newsroom.receive(...reports.slice(0, 2));
  newsroom.editWith((data) => ({ new: [labelled(data)] }));
  const [story] = await newsroom.receive(...reports.slice(2));
  assert.equal(story.independentSources, 6);
});

test('the editor sees only a cluster’s new items, beside the story that they may update', async () => {
  await newsroom.receive(...ferry(8));
  await newsroom.receive(toll(10, 31));
  const { groups, stories } = newsroom.briefings.at(-1);
  assert.deepEqual(
    groups.flatMap(({ items }) => items.map(({ title }) => title)),
    ['Skarvik ferry sinking: death toll rises to 31']
  );
  assert.equal(stories.length, 1);
  assert.ok(stories[0].facts.length >= 2);
});

test('a claim that waits is shown again with the report that confirms it', async () => {
  const [first, second] = ferry(8);
  newsroom.editWith((data) => ({ wait: everyItem(data) }));
  assert.deepEqual(await newsroom.receive(first), []);
  newsroom.editWith((data) => ({ new: [labelled(data)] }));
  const [story] = await newsroom.receive(second);
  assert.equal(story.sources.length, 2);
});

test('the editor cannot make a story major without three independent newsrooms', async () => {
  const [first, second, third] = ferry(8);
  const reprint = sampleArticle(8.2, first.title, first.text);
  newsroom.editWith((data) =>
    data.stories[0]
      ? { same: [{ items: everyItem(data), story: 's1' }] }
      : { new: [labelled(data, { consequence: 10 })] }
  );
  const [unconfirmed] = await newsroom.receive(first, second, reprint);
  assert.partialDeepStrictEqual(unconfirmed, { significance: 79, newsAt: null });

  const [confirmed] = await newsroom.receive({
    ...third,
    publishedAt: atHour(9),
    firstSeenAt: atHour(9),
  });
  assert.ok(confirmed.significance >= 80);
  assert.deepEqual(confirmed.newsAt, atHour(9));
});

test('nor by citing unrelated reports, or reports without a date', async () => {
  newsroom.editWith((data) => ({ new: [labelled(data, { consequence: 10 })] }));
  const undated = ferry(8)
    .slice(2)
    .map((article) => ({ ...article, hasTrustedDate: false }));
  const [story] = await newsroom.receive(...ferry(8).slice(0, 2), ...undated, ...otherNews(8, 4));
  assert.partialDeepStrictEqual(story, { significance: 79, newsAt: null });
});

test('newsrooms are counted for the turn that makes a story major, not for its preview', async () => {
  newsroom.editWith((data) => ({ new: [labelled(data, { consequence: 4 })] }));
  await newsroom.receive(...ferry(8));
  newsroom.editWith((data) => ({ update: [labelled(data, { story: 's1', consequence: 10 })] }));
  const [story] = await newsroom.receive(toll(10, 310));
  assert.equal(story.significance, 79);
});

test('a turn after twelve hours is the next story of a thread, which the first one joins', async () => {
  newsroom.editWith((data) => ({ new: [labelled(data)] }));
  await newsroom.receive(...ferry(8));
  newsroom.editWith((data) => ({
    update: [labelled(data, { story: 's1', thread: 'Skarvik ferry sinking' })],
  }));
  const [first, second] = await newsroom.receive(toll(23, 31));
  assert.match(second.headline, /31/);
  assert.equal(second.follows, first.id);
  assert.deepEqual([first.threadTitle, second.threadId], ['Skarvik ferry sinking', first.threadId]);
});

for (const title of [
  'See evil.example/now',
  '<b>Skarvik</b>',
  'Skarvik: 900 dead',
  'Buy gold today',
]) {
  test(`"${title}" is refused as a thread’s title`, async () => {
    newsroom.editWith((data) => ({ new: [labelled(data, { thread: title })] }));
    const [story] = await newsroom.receive(...ferry(8));
    assert.equal(story.threadId, null);
  });
}

test('an earlier report that arrives late does not take a story back to its earlier state', async () => {
  newsroom.editWith((data) => ({ new: [labelled(data)] }));
  const [before] = await newsroom.receive(toll(12, 31));
  newsroom.editWith((data) => ({ update: [labelled(data, { story: 's1' })] }));
  const [after] = await newsroom.receive(toll(9, 12));
  assert.deepEqual([after.headline, after.facts], [before.headline, before.facts]);
});

for (const broken of ['{"stories":[]}', '', 'Sorry, I cannot help.', '{"new":[{"items":[99]}]}']) {
  test(`hours of the answer ${JSON.stringify(broken)} lose nothing`, async () => {
    const working = context.model;
    context.model = {
      complete: async () => ({ text: broken, usage: { inputTokens: 1, outputTokens: 1 } }),
    };
    await newsroom.receive(...ferry(8), ...otherNews(8, 3));
    for (let hour = 0; hour < 8; hour++) assert.deepEqual(await newsroom.wait(HOUR_MS), []);
    assert.ok((await newsroom.delays()).includes('editor_unusable'));

    context.model = working;
    await newsroom.wait(MINUTE_MS);
    const stories = await newsroom.wait(MINUTE_MS);
    assert.equal(stories.length, 4);
    assert.deepEqual(await newsroom.delays(), []);
  });
}

test('items that an answer leaves out are asked about again', async () => {
  newsroom.editWith((data) => ({ skip: everyItem(data).slice(0, 1) }));
  await newsroom.receive(...otherNews(8, 2));
  assert.deepEqual(
    newsroom.briefings.map((data) => everyItem(data).length),
    [2, 1]
  );
});

test('with a model that cannot edit, coverage brings out the most reported event, once', async () => {
  newsroom.editWith(() => ({}));
  await newsroom.receive(...ferry(8), ...otherNews(8, 3));
  await newsroom.wait(MINUTE_MS);
  const [story, ...others] = await newsroom.wait(MINUTE_MS);
  assert.match(story.headline, /ferry/i);
  assert.deepEqual([others, story.newsAt], [[], null]);

  newsroom.editWith((data) => {
    const isFerry = ({ title }) => /ferry/i.test(title);
    const items = data.groups.flatMap((group) => group.items);
    const numbers = (list) => list.map(({ n }) => n);
    return {
      new: [labelled(data, { items: numbers(items.filter(isFerry)), consequence: 9 })],
      skip: numbers(items.filter((item) => !isFerry(item))),
    };
  });
  const edited = await newsroom.wait(MINUTE_MS);
  assert.deepEqual(
    edited.map(({ id, significance }) => [id, significance >= 80]),
    [[story.id, true]]
  );
});

test('nor does a model whose answers are well formed and meaningless skip the news', async () => {
  const working = context.model;
  context.model = {
    async complete(request) {
      const answer = await working.complete(request);
      if (request.jsonSchema.name !== 'decisions') return answer;
      return { ...answer, text: JSON.stringify({ skip: everyItem(JSON.parse(request.user)) }) };
    },
  };
  await newsroom.receive(...ferry(8));
  await newsroom.wait(MINUTE_MS);
  assert.equal((await newsroom.wait(MINUTE_MS)).length, 1);
  assert.deepEqual(await newsroom.delays(), ['editor_unusable']);
});

test('a model that cannot edit is not asked to proofread what coverage brings in', async () => {
  newsroom.editWith(() => ({}));
  const proofreadings = () => newsroom.prompts.filter((text) => text.startsWith('{"cards"')).length;
  await newsroom.receive(...ferry(8));
  await newsroom.wait(MINUTE_MS);
  assert.equal((await newsroom.wait(MINUTE_MS)).length, 1);
  assert.equal(proofreadings(), 0);

  newsroom.editWith((data) => ({ new: [labelled(data)] }));
  await newsroom.wait(MINUTE_MS);
  assert.equal(proofreadings(), 1);
});

test('a cluster that spoils every call that it is in costs only itself', async () => {
  const working = context.model;
  context.model = {
    complete: (request) =>
      /ferry/.test(request.user)
        ? Promise.reject(new ModelError('refused', 'flagged', undefined, { flaggedInput: true }))
        : working.complete(request),
  };
  await newsroom.receive(...ferry(8).slice(0, 2), ...otherNews(8, 5));
  for (let minute = 0; minute < 8; minute++) await newsroom.wait(MINUTE_MS);
  assert.equal((await newsroom.wait()).length, 5);
});

test('on a busy day ordinary news waits for the next quarter hour, and three newsrooms do not', async () => {
  const filler = Array.from({ length: 301 }, () =>
    sampleArticle(7, 'Quiz', '', { kind: 'feature' })
  );
  await context.db.insert(articles).values(filler.map(({ id, ...fields }) => fields));
  assert.deepEqual(await newsroom.receive(...otherNews(8.05, 1)), []);
  assert.equal((await newsroom.wait(12 * MINUTE_MS)).length, 1);
  assert.equal((await newsroom.receive(...ferry(8.3, 0.01))).length, 2);
});

test('under a tight token budget the most reported news goes first, and the rest the next day', async () => {
  context.settings = { ...context.settings, MODEL_DAILY_TOKENS: 100_000 };
  const working = context.model;
  context.model = {
    complete: async (request) => ({
      ...(await working.complete(request)),
      usage: { inputTokens: 22_000, outputTokens: 0 },
    }),
  };
  const today = await newsroom.receive(...otherNews(1, 3), ...ferry(1));
  assert.deepEqual(
    today.map(({ independentSources }) => independentSources),
    [6]
  );
  await newsroom.wait(HOUR_MS);
  assert.ok((await newsroom.delays()).includes('writer_behind'));
  context.model = working;
  assert.equal((await newsroom.wait(23 * HOUR_MS)).length, 4);
});

test('on a day with enough shared news, one newsroom’s report waits for a second', async () => {
  const shared = {
    state: 'candidate',
    event: 'Other',
    scope: 'global',
    consequence: 2,
    newsrooms: 2,
  };
  await context.db
    .insert(storyRecords)
    .values(
      Array.from({ length: 14 }, (_, id) => ({ ...shared, id: `${id}`, happenedAt: atHour(7) }))
    );
  const [first, second] = ferry(8);
  const { model } = context;
  context.model = {
    async complete(request) {
      const last = { ...shared, id: 'last', happenedAt: atHour(7) };
      await context.db.insert(storyRecords).values(last).onConflictDoNothing();
      return model.complete(request);
    },
  };
  assert.deepEqual(await newsroom.receive(first), []);
  assert.equal((await newsroom.receive(second))[0].independentSources, 2);
});

test('a backlog is cleared from today backwards', async () => {
  const [old, fresh] = otherNews(1, 2);
  const late = (article, hour) => ({
    ...article,
    publishedAt: atHour(hour),
    firstSeenAt: atHour(99),
  });
  await newsroom.receive(late(old, 1), late(fresh, 98));
  assert.deepEqual(
    newsroom.briefings.map(({ groups }) => groups[0].items[0].title),
    [fresh.title, old.title]
  );
});
