import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { insertStory } from '@evenbrief/dev/testing/insertStory';
import { sampleStory } from '@evenbrief/dev/testing/sampleStory';
import { createTestContext } from '@evenbrief/dev/testing/testContext';
import { createTestDevice } from '@evenbrief/dev/testing/testDevice';

import { createApi } from '../createApi.ts';

const context = await createTestContext();
const device = createTestDevice(await createApi(context));
after(() => context.close());

test('sources=all keeps a muted publisher in a shared story, and still hides its own', async () => {
  context.setTime(new Date('2027-03-10T12:00:00Z'));
  await insertStory(context.db, sampleStory({ id: 'shared' }));
  await insertStory(context.db, sampleStory({ id: 'own', publishers: ['Meridian Wire'] }));
  await device.saveProfile({ mutes: [{ kind: 'publisher', value: 'Meridian Wire' }] });
  const get = async (path) => (await device.request(path)).json();

  // Twice, because the second answers come from the cache.
  for (const [query, count] of [
    ['', 1],
    ['?sources=all', 2],
    ['', 1],
    ['?sources=all', 2],
  ]) {
    const { stories } = await get(`/stories${query}`);
    assert.deepEqual(
      stories.map(({ id, sources }) => [id, sources.length]),
      [['shared', count]]
    );
    assert.equal((await get(`/stories/shared${query}`)).sources.length, count);
    assert.equal((await get(`/stories/own${query}`)).error.code, 'story_muted');
  }
});
