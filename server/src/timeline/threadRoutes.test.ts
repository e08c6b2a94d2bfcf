import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';

import { DEVICE_ID_HEADER } from '@evenbrief/core/contract/protocol';
import { threadSchema } from '@evenbrief/core/contract/story';
import { sampleArticle } from '@evenbrief/dev/testing/sampleArticle';
import { useTestNewsroom } from '@evenbrief/dev/testing/testNewsroom';

import { createApi } from '../createApi.ts';
import { withdrawStory } from '../publishing/withdrawStory.ts';

const { context, receive } = await useTestNewsroom();
const api = await createApi(context);
after(() => api.close());

const headers = { [DEVICE_ID_HEADER]: randomUUID() };
const readThread = async (id) =>
  threadSchema.parse((await api.inject({ url: `/threads/${id}`, headers })).json());

test('a thread gives its stories oldest first, without the withdrawn and the muted', async () => {
  let rows;
  for (const [day, detail] of [
    'Divers entered the wreck',
    'Lawyers filed a claim',
    'Relatives held a vigil',
  ].entries()) {
    const dead = 10 * (day + 1);
    rows = await receive(
      sampleArticle(
        24 * day,
        `Skarvik ferry death toll reaches ${dead}`,
        `Police in Skarvik counted ${dead} passengers killed in the ferry sinking. ${detail}.`
      )
    );
  }
  const [first, second, third] = rows.map(({ id }) => id);
  const chainOf = ({ stories }) => stories.map(({ id, follows }) => [id, follows]);
  const thread = await readThread(rows[0].threadId);
  assert.deepEqual(chainOf(thread), [
    [first, null],
    [second, first],
    [third, second],
  ]);
  assert.deepEqual(thread.stories[2].thread, { id: thread.id, title: thread.title });

  await withdrawStory(context, second, 'wrong');
  const mutes = [{ kind: 'keyword', value: 'divers' }];
  const payload = { scope: 'both', country: 'GB', mutes };
  await api.inject({ method: 'POST', url: '/profile', headers, payload });
  assert.deepEqual(chainOf(await readThread(thread.id)), [[third, first]]);
});

test('an unknown thread is a 404', async () => {
  assert.equal((await api.inject({ url: '/threads/none', headers })).statusCode, 404);
});
