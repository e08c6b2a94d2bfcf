import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { writeStories } from '@evenbrief/core/editorial/writeStories';
import { createChatClient } from '@evenbrief/core/model/chatClient';
import { checkKey } from '@evenbrief/core/model/checkKey';

import { startStandIns } from '../server/standIns.ts';
import { NEWER_MODEL_NAME, STAND_IN_MODEL_NAME, TEST_KEYS } from './testKeys.ts';

import type { ModelClient } from '@evenbrief/core/model/modelClient';

const standIns = await startStandIns();
after(() => standIns.stop());

const clientFor = (key: string, model = STAND_IN_MODEL_NAME) =>
  createChatClient({ url: standIns.modelUrl, model, key });

const ASSIGNMENTS = [
  [
    'Otley reopens market hall',
    'Builders replaced 2,300 panes of glass at the Otley market hall. Traders paid half rent during the work.',
  ],
  [
    'Kirkbeck Hospital closes maternity ward',
    'Inspectors found mould in 12 rooms at Kirkbeck Hospital. Patients will be moved to a clinic in Ilkley.',
  ],
].map(([title = '', text = ''], index) => ({
  maxStories: 1,
  reports: [
    {
      title,
      text,
      publisher: 'Aireside Chronicle',
      url: `https://aireside.example/${index}`,
      publishedAt: '2027-03-10T09:00:00.000Z',
    },
  ],
}));

async function storiesBy(model: ModelClient): Promise<number[]> {
  const results = await writeStories(ASSIGNMENTS, { model, repair: false });
  return results.map(({ stories }) => stories.length);
}

test('services that reason, stream or refuse a system message validate and draft', async () => {
  const { calls } = standIns.modelService;
  for (const key of [
    TEST_KEYS.longReasoning,
    TEST_KEYS.streamsByDefault,
    TEST_KEYS.noSystemMessage,
  ]) {
    const client = clientFor(key);
    await checkKey(client);
    assert.deepEqual(await storiesBy(client), [1, 1], key);
    const before = calls.length;
    assert.deepEqual(await storiesBy(client), [1, 1], key);
    assert.equal(calls.length - before, 1, `${key} is understood by the second draft`);
  }
});

test('the whole stories in a cut-off answer stand', async () => {
  assert.deepEqual(await storiesBy(clientFor(TEST_KEYS.cutJson)), [1, 0]);
});

test('a key that waiting will not mend says what is in its way', async () => {
  for (const [key, obstacle] of [
    [TEST_KEYS.noCredit, 'no-credit'],
    [TEST_KEYS.zeroQuota, 'no-credit'],
    [TEST_KEYS.wrongRegion, 'region'],
    [TEST_KEYS.forbidden, 'no-permission'],
    [TEST_KEYS.retiredModel, 'unknown-model'],
  ] as const) {
    await assert.rejects(checkKey(clientFor(key)), { obstacle }, key);
  }
});

test('a retired model’s successor is in the service’s list, and works', async () => {
  assert.deepEqual(await clientFor(TEST_KEYS.retiredModel).listModels(), [NEWER_MODEL_NAME]);
  assert.deepEqual(await storiesBy(clientFor(TEST_KEYS.retiredModel, NEWER_MODEL_NAME)), [1, 1]);
});
