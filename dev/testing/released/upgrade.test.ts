import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { DEVICE_ID_HEADER } from '@evenbrief/core/contract/protocol';
import { storySchema, threadSchema } from '@evenbrief/core/contract/story';
import { createApi } from '@evenbrief/server/createApi';
import { alerts } from '@evenbrief/server/storage/schema/alerts';
import { profiles } from '@evenbrief/server/storage/schema/profiles';
import { stories } from '@evenbrief/server/storage/schema/stories';

import { standInModel } from '../../modelService/standInModel.ts';
import { runNewsroom } from '../testNewsroom.ts';
import { openReleasedDatabase, RELEASED } from './openReleasedDatabase.ts';

const context = await openReleasedDatabase({ model: standInModel });
const api = await createApi(context);
const before = (table: string) => context.rowsBefore[table] ?? [];
after(async () => {
  await api.close();
  await context.close();
});

const STRANGER = '33333333-3333-4333-8333-333333333333';
const ask = (url: string, device = STRANGER, method: 'GET' | 'POST' = 'GET') =>
  api.inject({ url, method, headers: { [DEVICE_ID_HEADER]: device } });

const pick = (row: object | undefined, fields: string[]) =>
  Object.fromEntries(Object.entries(row ?? {}).filter(([name]) => fields.includes(name)));

test('the dump holds work in every state', () => {
  assert.deepEqual(
    new Set(before('developments').map(({ status }) => status)),
    new Set(['new', 'passed-over', 'admitted', 'refused', 'published', 'lapsed', 'withdrawn'])
  );
  assert.ok(before('articles').some((row) => row.kind === 'news' && row.grouped_revision === 0));
});

test('every story reads as it did, and a withdrawn one stays away', async () => {
  const fields =
    'id headline facts evidence sources corrections category scope country significance follows'.split(
      ' '
    );
  const seen = { stories: 0, withdrawn: 0, following: 0, corrected: 0 };
  for (const row of before('stories')) {
    const response = await ask(`/stories/${String(row.id)}`);
    if (row.withdrawn_at) {
      assert.equal(response.statusCode, 404);
      seen.withdrawn += 1;
      continue;
    }
    const story = storySchema.parse(response.json());
    assert.partialDeepStrictEqual(story, pick(row, fields));
    assert.deepEqual(story.facts, row.facts);
    assert.deepEqual(new Date(story.publishedAt), row.published_at);
    seen.stories += 1;
    seen.following += Number(story.follows !== null);
    seen.corrected += Number(story.corrections.length > 0);
  }
  assert.deepEqual(seen, { stories: 13, withdrawn: 2, following: 3, corrected: 1 });
});

test('profiles keep their choices, and their mutes still apply', async () => {
  const now = await context.db.select().from(profiles);
  const fields = ['scope', 'country', 'theme', 'mutes', 'topics'];
  assert.equal(now.length, 2);
  for (const row of before('profiles')) {
    const profile = now.find(({ deviceHash }) => deviceHash === row.device_hash);
    assert.deepEqual(pick(profile, fields), pick(row, fields));
    assert.equal(profile?.alertsOn, row.alerts_on);
  }
  const day = '/stories?day=2026-03-10&country=US';
  assert.match((await ask(day)).body, /tuna/);
  const muted = await ask(day, RELEASED.alertedDevice);
  assert.equal(muted.statusCode, 200);
  assert.doesNotMatch(muted.body, /tuna/);
});

test('a reader who was alerted gets the same alert, and no second one', async () => {
  const [sent] = before('alerts');
  const { alert } = (await ask('/alerts/check', RELEASED.alertedDevice, 'POST')).json();
  assert.deepEqual([alert.id, alert.storyId], [sent?.id, sent?.story_id]);
  assert.equal(await context.db.$count(alerts), 1);
});

test('the day’s brief is listed with its transcript and chapters', async () => {
  const [brief] = (await ask('/briefs?country=GB')).json().briefs;
  const row = before('briefs').find(({ id }) => id === brief.id);
  assert.equal(brief.date, '2026-03-11');
  assert.equal(brief.transcript, row?.transcript);
  assert.partialDeepStrictEqual(brief.chapters, row?.chapters);
});

test('every part of the world keeps the world briefs that it had', async () => {
  const ids = before('briefs')
    .filter(({ country }) => country === 'ZZ')
    .map(({ id }) => id);
  for (const tz of ['Asia/Tokyo', 'Europe/Paris', 'America/Lima']) {
    const { briefs } = (await ask(`/briefs?tz=${tz}`)).json();
    assert.ok(briefs.length > 0 && briefs.every(({ id }) => ids.includes(id)), tz);
  }
});

test('each chain of stories is a thread', async () => {
  const following = before('stories').filter(({ follows }) => follows);
  const lengths = new Map();
  for (const { id, follows } of following) {
    const { thread } = storySchema.parse((await ask(`/stories/${id}`)).json());
    const told = threadSchema.parse((await ask(`/threads/${thread.id}`)).json()).stories;
    const order = told.map((story) => story.id);
    assert.equal(order.indexOf(follows), order.indexOf(id) - 1);
    lengths.set(thread.id, told.length);
  }
  assert.deepEqual([...lengths.values()].sort(), [2, 3]);
});

test('the newsroom finishes the waiting work, and publishes and alerts nothing twice', async () => {
  await runNewsroom(context);
  const now = await context.db.select().from(stories);
  const isOld = ({ id }) => before('stories').some((row) => row.id === id);
  const urlsOf = (list) => list.flatMap(({ sources }) => sources.map(({ url }) => url));

  for (const row of before('stories')) {
    const story = now.find(({ id }) => id === row.id);
    assert.deepEqual(story.publishedAt, row.published_at);
    if (/Portugal/.test(row.headline)) assert.deepEqual(story.withdrawnAt, row.withdrawn_at);
    else if (!row.withdrawn_at)
      assert.deepEqual([story.withdrawnAt, story.facts], [null, row.facts]);
  }
  const added = now.filter((story) => !isOld(story));
  assert.deepEqual(
    new Set(urlsOf(added)).intersection(new Set(urlsOf(before('stories')))),
    new Set()
  );
  const headlines = added.map(({ headline }) => headline).join('\n');
  assert.match(headlines, /dengue/i);
  assert.match(headlines, /charge/i);

  context.setTime(RELEASED.dumpedAt.getTime() + 2 * 3600_000);
  await ask('/alerts/check', RELEASED.alertedDevice, 'POST');
  assert.equal(await context.db.$count(alerts), 1);
});
