import assert from 'node:assert/strict';
import { test } from 'node:test';

import { alertCheckSchema } from '@evenbrief/core/contract/alert';
import { briefsSchema } from '@evenbrief/core/contract/brief';
import { errorSchema } from '@evenbrief/core/contract/fields';
import { citiesSchema, headlinesSchema } from '@evenbrief/core/contract/places';
import { healthSchema, publishersSchema } from '@evenbrief/core/contract/status';
import { storiesPageSchema, storySchema, threadSchema } from '@evenbrief/core/contract/story';

import { createFixedApi } from './createFixedApi.ts';

const NOW = new Date('2027-03-10T20:00:00Z');
const api = await createFixedApi(NOW, 'normal');
const get = async (url: string) => (await api.inject(url)).json();

test("pages back through every story in the reader's time zone", async () => {
  const days: string[] = [];
  for (let day: string | null = '2027-03-11'; day;) {
    const page = storiesPageSchema.parse(await get(`/stories?day=${day}&tz=Asia/Tokyo`));
    assert.notEqual(page.stories.length, 0);
    for (const story of page.stories) {
      assert.deepEqual(storySchema.parse(await get(`/stories/${story.id}`)), story);
    }
    days.push(day);
    day = page.olderDay;
  }
  assert.deepEqual(days, ['2027-03-11', '2027-03-10', '2027-03-09', '2027-03-03']);
});

test('a thread runs oldest first, and a story takes reports', async () => {
  const { stories } = threadSchema.parse(await get('/threads/tuna-talks'));
  assert.deepEqual(
    stories.map(({ id }) => id),
    ['tuna-draft', 'tuna-treaty']
  );
  assert.equal((await api.inject('/threads/none')).statusCode, 404);
  const report = async (id: string) =>
    (await api.inject().post(`/stories/${id}/reports`).body({ reason: 'wrong' })).statusCode;
  assert.deepEqual([await report('tuna-treaty'), await report('none')], [204, 404]);
});

test('the other routes keep to the contract', async () => {
  assert.equal(headlinesSchema.parse(await get('/headlines?q=Leeds')).headlines.length, 1);
  assert.equal(citiesSchema.parse(await get('/cities?q=Leeds')).cities.length, 2);
  assert.deepEqual(publishersSchema.parse(await get('/publishers')).countries, ['US']);
  assert.equal(healthSchema.parse(await get('/health')).status, 'ok');
  const { alert } = alertCheckSchema.parse((await api.inject().post('/alerts/check')).json());
  assert.equal((await get(`/stories/${alert?.storyId}`)).headline, alert?.headline);
  assert.equal((await api.inject().post('/profile').body({})).statusCode, 204);
  assert.equal((await api.inject().delete('/profile')).statusCode, 204);
});

test('yesterday has no brief, and the others have audio of the size that they state', async () => {
  const { briefs } = briefsSchema.parse(await get('/briefs'));
  assert.deepEqual(
    briefs.map(({ date }) => date),
    ['2027-03-10', '2027-03-08']
  );
  for (const { audioUrl, audioBytes } of briefs) {
    assert.equal((await api.inject(audioUrl)).rawPayload.length, audioBytes);
    const part = await api.inject({ url: audioUrl, headers: { range: 'bytes=144-145' } });
    assert.deepEqual([part.statusCode, part.rawPayload.toString('hex')], [206, 'fff3']);
  }
});

test("a scenario withholds today's brief or forces an error, until it is changed", async () => {
  await api.inject().put('/scenario/no-brief-today');
  assert.equal((await get('/briefs')).briefs[0].date, '2027-03-08');
  await api.inject().put('/scenario/briefs-404');
  assert.equal((await api.inject('/briefs')).statusCode, 404);

  await api.inject().put('/scenario/error');
  const failed = await api.inject({ url: '/stories', headers: { origin: 'http://localhost' } });
  assert.equal(failed.statusCode, 500);
  assert.equal(errorSchema.parse(failed.json()).error.code, 'internal_server_error');
  assert.equal(failed.headers['access-control-allow-origin'], '*');

  await api.inject().put('/scenario/normal');
  assert.equal((await api.inject('/stories')).statusCode, 200);
});
