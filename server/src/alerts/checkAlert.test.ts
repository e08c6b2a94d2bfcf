import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';

import { MINUTE_MS } from '@evenbrief/core/contract/time';
import { insertStory } from '@evenbrief/dev/testing/insertStory';
import { sampleStory } from '@evenbrief/dev/testing/sampleStory';
import { createTestContext } from '@evenbrief/dev/testing/testContext';
import { catalogCovering, createTestDevice } from '@evenbrief/dev/testing/testDevice';
import { eq } from 'drizzle-orm';

import { createApi } from '../createApi.ts';
import { alerts } from '../storage/schema/alerts.ts';
import { stories } from '../storage/schema/stories.ts';

const context = await createTestContext({ catalog: catalogCovering('US', 'GB') });
const api = await createApi(context);
after(() => context.close());

const at = (minutes) => new Date(Date.parse('2027-03-10T09:00:00Z') + minutes * MINUTE_MS);
beforeEach(async () => {
  context.setTime(at(0));
  await context.db.delete(stories);
  await context.db.delete(alerts);
});

function publish(id, minutes, fields = {}, columns = {}) {
  const story = sampleStory({
    id,
    headline: `Officials confirm ${id}`,
    facts: [`The ${id} began at dawn.`, `The ${id} closed two ports.`],
    significance: 85,
    publishedAt: at(minutes).toISOString(),
    ...fields,
  });
  return insertStory(context.db, story, columns);
}

const edit = (id, columns) => context.db.update(stories).set(columns).where(eq(stories.id, id));

async function reader(profile = {}) {
  const device = createTestDevice(api);
  await device.saveProfile({ alertsOn: true, ...profile });
  const check = async () =>
    (await device.request('/alerts/check', { method: 'POST' })).json().alert;
  return { ...device, check };
}

test('a lost reply is repeated, and the next story waits for the hour to pass', async () => {
  const { check } = await reader();
  await publish('flood', 0);
  const first = await check();
  assert.deepEqual(first, {
    id: first.id,
    storyId: 'flood',
    headline: 'Officials confirm flood',
    fact: 'The flood began at dawn.',
    collapseKey: 'breaking',
    sentAt: at(0).toISOString(),
  });

  await publish('strike', 20);
  await publish('storm', 40);
  context.setTime(at(59));
  assert.deepEqual(await check(), first);

  context.setTime(at(60));
  const second = await check();
  assert.equal(second.storyId, 'storm');
  context.setTime(at(130));
  assert.deepEqual(await check(), second, 'the older strike never follows the newer storm');
  context.setTime(at(40 + 360));
  assert.equal(await check(), null);
});

test('significance, freshness, scope, topics and every kind of mute decide', async () => {
  const mute = (kind, value) => ({ mutes: [{ kind, value }] });
  const british = { scope: 'national', country: 'GB' };
  const cases = [
    [true, {}, { significance: 80 }],
    [false, {}, { significance: 79 }],
    [false, { alertsOn: false }, {}],
    [false, {}, {}, { newsAt: null }],
    [false, {}, {}, { newsAt: at(-361) }],
    [false, {}, {}, { newsAt: at(5) }],
    [false, {}, {}, { withdrawnAt: at(0) }],
    [false, {}, british],
    [true, { country: 'GB' }, british],
    [false, { scope: 'global', country: 'GB' }, british],
    [false, { scope: 'national' }, {}],
    [true, { scope: 'national' }, { country: 'US' }],
    [true, { scope: 'national', country: 'IS' }, {}],
    [true, { topics: ['chess', 'Floods'] }, {}],
    [false, { topics: ['chess'] }, {}],
    [false, mute('category', 'society'), {}],
    [false, mute('keyword', 'two ports'), {}],
    [false, mute('publisher', 'Harbour Times'), { publishers: ['Harbour Times'] }],
    [true, mute('publisher', 'Harbour Times'), {}],
  ];
  for (const [expected, profile, fields, columns] of cases) {
    await context.db.delete(stories);
    await publish('flood', 0, fields, columns);
    const alert = await (await reader(profile)).check();
    assert.equal(alert !== null, expected, JSON.stringify([profile, fields, columns]));
  }
});

test('a story alerts again only for a new fact that the reader may see', async () => {
  const plain = await reader();
  const muting = await reader({ mutes: [{ kind: 'publisher', value: 'Harbour Times' }] });
  const [muted, kept] = sampleStory({ id: 'flood' }).sources;
  await publish('flood', 0, { sources: [muted, { ...kept, title: 'Flood shuts Calder harbour' }] });
  const [first, mutedFirst] = [await plain.check(), await muting.check()];
  assert.deepEqual(
    [mutedFirst.headline, mutedFirst.fact],
    ['Flood shuts Calder harbour', 'The flood closed two ports.']
  );

  context.setTime(at(90));
  await edit('flood', { newsAt: at(80), headline: 'Flood confirmed by officials' });
  assert.equal((await plain.check()).id, first.id);

  const { facts, evidence } = sampleStory({
    id: 'flood',
    facts: ['The flood began at dawn.', 'The flood closed two ports.', 'A dam has failed.'],
  });
  await edit('flood', { facts, evidence });
  const again = await plain.check();
  assert.notEqual(again.id, first.id);
  assert.equal(again.fact, 'A dam has failed.');
  assert.equal((await muting.check()).id, mutedFirst.id);
});

test('50 simultaneous checks through two APIs record one alert', async () => {
  const { id } = await reader();
  await publish('flood', 0);
  const apis = [api, await createApi(context)];
  const answers = await Promise.all(
    Array.from({ length: 50 }, (_, index) =>
      apis[index % 2].inject({
        method: 'POST',
        url: '/alerts/check',
        headers: { 'x-device-id': id, 'content-type': 'application/json' },
      })
    )
  );
  assert.equal(new Set(answers.map((answer) => answer.json().alert.id)).size, 1);
  assert.equal(await context.db.$count(alerts), 1);
});

test('a withdrawal ends an alert, and deleting the profile deletes its record', async () => {
  const { check, request } = await reader();
  await publish('flood', 0);
  assert.ok(await check());
  await edit('flood', { withdrawnAt: at(0) });
  assert.equal(await check(), null);

  await request('/profile', { method: 'DELETE' });
  await publish('storm', 0);
  assert.equal(await check(), null);
  assert.equal(await context.db.$count(alerts), 0);
});

test('a device that asks is told when its profile is gone', async () => {
  const { request } = await reader();
  const check = async (query) =>
    (await request(`/alerts/check${query}`, { method: 'POST' })).json();
  assert.deepEqual(await check('?registered=true'), { alert: null });
  await request('/profile', { method: 'DELETE' });
  assert.equal((await check('?registered=true')).error.code, 'profile_missing');
  assert.deepEqual(await check(''), { alert: null });
});
