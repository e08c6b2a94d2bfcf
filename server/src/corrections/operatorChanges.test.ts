import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { sampleArticle } from '@evenbrief/dev/testing/sampleArticle';
import { ferry } from '@evenbrief/dev/testing/sampleNews';
import { createTestDevice } from '@evenbrief/dev/testing/testDevice';
import { useTestNewsroom } from '@evenbrief/dev/testing/testNewsroom';

import { createApi } from '../createApi.ts';
import { withdrawStory } from '../publishing/withdrawStory.ts';
import { articles } from '../storage/schema/articles.ts';
import { dropFact, redraftStory, restoreStory } from './changeText.ts';
import { listReports, listStories } from './listings.ts';
import { mergeStories } from './mergeStories.ts';
import { publishPassedOver } from './publishPassedOver.ts';
import { relabelStory } from './relabelStory.ts';

const { context, receive, edit, editWith, wait } = await useTestNewsroom();
const api = await createApi(context);
after(() => api.close());
const phone = createTestDevice(api);

const INJURED = 'A fire at the Halden paper mill in Sweden injured 12 workers.';
const SMOKE = 'Smoke from the mill closed the coast road.';
const OWNER = 'The site belongs to Norrskog Group.';
const CREWS = 'Crews from three towns fought the flames.';
const fire = (...facts) =>
  sampleArticle(6, 'Fire at Halden paper mill injures 12', facts.join(' '));
const laterToll = (...facts) =>
  sampleArticle(
    8,
    'Halden paper mill fire injures 31',
    [INJURED.replace('12', '31'), ...facts].join(' ')
  );

const LABELS = {
  event: 'A fire',
  category: 'crime',
  country: 'SE',
  scope: 'global',
  consequence: 5,
};
const itemsOf = ({ groups }) => groups.flatMap(({ items }) => items.map(({ n }) => n));
const asNew = (labels = {}) =>
  editWith((data) => ({ new: [{ ...LABELS, ...labels, items: itemsOf(data) }] }));
const pairsOf = ({ corrections }) =>
  corrections.map(({ previous, current }) => [previous, current]);

/** Runs `during` in each call to the writer, and answers with its draft if it gives one. */
function whileWriting(during) {
  const { model } = context;
  context.model = {
    async complete(request) {
      const answer = await model.complete(request);
      const draft = request.user.startsWith('{"assignments"') && (await during());
      const stories = [{ category: 'disaster', sourceIdx: [0], ...draft }];
      return draft ? { ...answer, text: JSON.stringify({ stories }) } : answer;
    },
  };
}

test('a dropped fact reaches phones as a correction, and no update brings it back', async () => {
  const [{ id }] = await receive(fire(INJURED, SMOKE, OWNER));
  await assert.rejects(dropFact(context, id, '7'), /from 1 to 3/);
  await assert.rejects(dropFact(context, id, 'mill'), /Several facts/);
  await dropFact(context, id, ' COAST  road');
  const shown = (await phone.request(`/stories/${id}`)).json();
  assert.deepEqual([shown.facts, pairsOf(shown)], [[INJURED, OWNER], [[SMOKE, null]]]);

  const [updated] = await receive(laterToll('Smoke closed the coast road.', CREWS));
  assert.match(updated.facts[0], /31/);
  assert.doesNotMatch(updated.facts.join(' '), /coast road/);
});

test('dropping a fact that the headline echoes says so, and does not block updates', async () => {
  const [{ id, headline }] = await receive(fire(INJURED, SMOKE, OWNER));
  assert.deepEqual((await dropFact(context, id, '1')).echoes, [headline]);
  editWith((data) => ({ update: [{ ...LABELS, story: 's1', items: itemsOf(data) }] }));
  whileWriting(() => ({ headline, facts: [SMOKE, OWNER, CREWS] }));
  const [story] = await receive(
    sampleArticle(7, 'Halden paper mill fire is out', `${INJURED} ${CREWS}`)
  );
  assert.deepEqual(story.facts, [SMOKE, OWNER, CREWS]);
});

test('a story left with one fact is hidden until a draft has another', async () => {
  const [{ id }] = await receive(fire(INJURED, SMOKE));
  assert.equal((await dropFact(context, id, '2')).isHidden, true);
  assert.ok((await wait())[0].withdrawnAt);
  const [story] = await receive(laterToll(SMOKE, CREWS));
  assert.deepEqual(
    [story.withdrawnAt, story.facts.includes(CREWS), story.facts.includes(SMOKE)],
    [null, true, false]
  );
});

test('the operator’s labels show at once and outlast the editor’s', async () => {
  asNew({ thread: 'Halden mill fire' });
  const [{ id, significance }] = await receive(fire(INJURED, SMOKE));
  await assert.rejects(
    relabelStory(context, id, { scope: 'national' }),
    /covered country \(GB, US\)/
  );
  await assert.rejects(
    relabelStory(context, id, { thread: 'Visit spam.example' }),
    /names no thread/
  );
  await relabelStory(context, id, {
    category: 'business',
    scope: 'national',
    country: 'GB',
    consequence: 3,
    thread: null,
  });
  const labelsOf = (story) => [story.category, story.scope, story.country, story.thread];
  const read = async () => (await phone.request(`/stories/${id}`)).json();
  assert.deepEqual(labelsOf(await read()), ['business', 'national', 'GB', null]);

  const update = { ...LABELS, consequence: 10, story: 's1', thread: 'Halden mill fire' };
  editWith((data) => ({ update: [{ ...update, items: itemsOf(data) }] }));
  await receive(laterToll(OWNER));
  editWith((data) => ({ new: [{ ...update, items: itemsOf(data) }] }));
  await receive(sampleArticle(9, 'Halden paper mill fire inquiry opens', `${INJURED} ${CREWS}`));
  const story = await read();
  assert.ok(story.facts.includes(OWNER));
  assert.deepEqual(labelsOf(story), ['business', 'national', 'GB', null]);
  assert.ok(story.significance < significance);
});

test('a story that is taken out of its thread follows no other', async () => {
  asNew({ thread: 'Halden mill fire' });
  await receive(fire(INJURED, SMOKE));
  const [first, second] = await receive(laterToll(OWNER));
  assert.equal(second.follows, first.id);
  await relabelStory(context, second.id, { thread: null });
  assert.equal((await wait())[1].follows, null);
});

test('a merged story’s sources, id, reports and later articles go to the survivor', async () => {
  asNew();
  const reports = ferry(6, 1);
  await receive(fire(INJURED, SMOKE));
  await receive(reports[1]);
  const [survivor, second, third] = await receive(reports[2]);
  await assert.rejects(mergeStories(context, second.id, second.id), /two different/);
  whileWriting(() => ({ headline: survivor.headline, facts: survivor.facts }));
  await mergeStories(context, third.id, second.id);
  await mergeStories(context, second.id, survivor.id);
  await assert.rejects(restoreStory(context, third.id), new RegExp(`merged into ${survivor.id}`));

  const day = (await phone.request('/stories?day=2027-03-10')).json();
  assert.deepEqual(day.withdrawnIds.toSorted(), [second.id, third.id].sort());
  assert.deepEqual(
    day.stories.map(({ id, sources }) => [id, sources.length]),
    [[survivor.id, 3]]
  );
  assert.equal((await phone.request(`/stories/${third.id}`)).json().id, survivor.id);
  await phone.request(`/stories/${third.id}/reports`, {
    method: 'POST',
    payload: { reason: 'repeat' },
  });
  assert.deepEqual(
    (await listReports(context.db, 9)).map(({ id }) => id),
    [survivor.id]
  );

  editWith((data) => ({ same: [{ story: data.stories.at(-1).id, items: itemsOf(data) }] }));
  const [grown] = await receive(reports[4]);
  assert.deepEqual([grown.id, grown.independentSources], [survivor.id, 4]);
});

test('a merge while the editor is reading loses no article', async () => {
  asNew();
  const reports = ferry(6, 1);
  await receive(reports[0]);
  const [survivor, duplicate] = await receive(reports[1]);
  const { model } = context;
  editWith((data) => ({ same: [{ story: 's2', items: itemsOf(data) }] }));
  context.model = {
    async complete(request) {
      if (request.jsonSchema.name === 'decisions' && /Skarvik/.test(request.user))
        await mergeStories(context, duplicate.id, survivor.id);
      return model.complete(request);
    },
  };
  assert.equal((await receive(reports[2]))[0].independentSources, 3);
});

test('a redraft corrects each line that goes, and one that fails the checks changes nothing', async () => {
  const [first] = await receive(fire(INJURED, SMOKE, OWNER));
  let facts = ['Arsonists killed 90 workers.', 'The mayor of Oslo resigned.'];
  whileWriting(() => ({ headline: first.headline, facts }));
  await redraftStory(context, first.id);
  assert.deepEqual(await wait(), [first]);

  facts = [INJURED, 'Smoke closed the coast road.'];
  await redraftStory(context, first.id);
  const [story] = await wait();
  assert.deepEqual([story.facts, story.publishedAt], [facts, first.publishedAt]);
  assert.deepEqual(pairsOf(story), [
    [SMOKE, facts[1]],
    [OWNER, null],
  ]);
});

test('a redraft that is ordered during another draft still happens', async () => {
  const [{ id }] = await receive(fire(INJURED, SMOKE));
  let drafts = 0;
  whileWriting(async () => void (++drafts === 1 && (await redraftStory(context, id))));
  await receive(laterToll(OWNER));
  assert.equal(drafts, 2);
});

test('a restored story comes back without its dropped fact, and takes updates again', async () => {
  const [{ id }] = await receive(fire(INJURED, SMOKE, OWNER));
  await assert.rejects(restoreStory(context, id), /cannot be restored/);
  await dropFact(context, id, '3');
  await withdrawStory(context, id, '');
  await assert.rejects(redraftStory(context, id), /Withdrawn/);
  assert.equal(await restoreStory(context, id), true);
  assert.deepEqual((await phone.request(`/stories/${id}`)).json().facts, [INJURED, SMOKE]);

  await redraftStory(context, id);
  assert.deepEqual((await wait())[0].facts, [INJURED, SMOKE]);
});

for (const [cause, meanwhile] of Object.entries({
  'edited away': (article) =>
    edit(article, { title: laterToll().title, text: laterToll(CREWS).text }),
  overtaken: () => receive(laterToll(CREWS)),
})) {
  test(`a text that was ${cause} while withdrawn is not restored, but written again`, async () => {
    const article = fire(INJURED, SMOKE);
    const [{ id }] = await receive(article);
    await withdrawStory(context, id, '');
    await meanwhile(article);
    whileWriting(() => ({
      headline: laterToll().title,
      facts: [INJURED.replace('12', '31'), CREWS],
    }));
    assert.equal(await restoreStory(context, id), false);
    assert.equal((await phone.request(`/stories/${id}`)).statusCode, 404);
    const [story] = await wait();
    assert.deepEqual([story.withdrawnAt, story.facts[0]], [null, INJURED.replace('12', '31')]);
    assert.ok(story.corrections.some(({ previous }) => previous === INJURED));
  });
}

test('a candidate is published on the operator’s word, even on a tight budget', async () => {
  asNew({ consequence: 1, scope: 'national' });
  assert.deepEqual(await receive(fire(INJURED, SMOKE)), []);
  const [{ id }] = await listStories(context.db, { state: 'candidate', limit: 9 });
  await assert.rejects(publishPassedOver(context, [id], {}), /--scope global/);
  await context.db.execute('update model_usage set input_tokens = 900000');
  context.settings = { ...context.settings, MODEL_DAILY_TOKENS: 1e6 };
  await publishPassedOver(context, [id], { scope: 'global' });
  assert.deepEqual(
    (await wait()).map(({ facts }) => facts),
    [[INJURED, SMOKE]]
  );
  await assert.rejects(publishPassedOver(context, [id], {}), /cannot be published anew/);
});

test('skipped articles are published with their cluster, and never raise an alert by default', async () => {
  editWith((data) => ({ skip: itemsOf(data) }));
  const reports = ferry(8);
  const column = sampleArticle(8, 'Our ferries deserve better', 'Enough.', { kind: 'opinion' });
  assert.deepEqual(await receive(...reports, column), []);
  await assert.rejects(publishPassedOver(context, [column.url], {}), /its kind is opinion/);
  await assert.rejects(publishPassedOver(context, ['https://publisher.example/no'], {}), /No feed/);

  const id = await publishPassedOver(context, [`${reports[0].url}?utm_source=x`], {
    category: 'disaster',
  });
  const [story] = await wait();
  assert.deepEqual([story.id, story.category], [id, 'disaster']);
  assert.ok(story.sources.length > 1 && story.significance < 80);
  await assert.rejects(publishPassedOver(context, [reports[0].url], {}), new RegExp(id));
});

test('an article that the editor never saw is published once', async () => {
  const { id, ...article } = fire(INJURED, SMOKE);
  await context.db.insert(articles).values(article);
  context.setTime(article.publishedAt);
  await publishPassedOver(context, [article.url], {});
  assert.deepEqual(
    (await wait()).map(({ facts }) => facts),
    [[INJURED, SMOKE]]
  );
});
