import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { MINUTE_MS } from '@evenbrief/core/contract/time';
import { createTestContext } from '@evenbrief/dev/testing/testContext';
import { catalogCovering, createTestDevice } from '@evenbrief/dev/testing/testDevice';

import { createApi } from '../createApi.ts';
import { followCatalog } from '../feeds/followCatalog.ts';
import { openTurns } from '../jobs/turns.ts';

const catalog = catalogCovering('GB', 'US');
Object.assign(catalog[0], { ownership: 'public' });
const context = await createTestContext({ catalog });
after(context.close);
const device = createTestDevice(await createApi(context));

test('publishers carry their ownership', async () => {
  assert.deepEqual((await device.request('/publishers')).json().publishers, [
    { name: 'GB Courier', country: 'GB', ownership: 'public' },
    { name: 'US Courier', country: 'US' },
  ]);
});

test('news is delayed when no worker ever runs, or one runs and polls nothing', async () => {
  const start = Date.now();
  async function causesAfter(minutes: number) {
    context.setTime(start + minutes * MINUTE_MS);
    const { status, problems } = (await device.request('/health')).json();
    const codes = problems.map(({ code }) => code);
    return [status, ...codes.filter((code) => /^(no_worker|feeds_)/.test(code))];
  }
  context.setTime(start);
  await followCatalog(context);
  assert.deepEqual(await causesAfter(0), ['ok']);
  assert.deepEqual(await causesAfter(1.1), ['delayed', 'no_worker']);

  const idleWorker = await openTurns(context.settings.DATABASE_URL);
  try {
    assert.deepEqual(await causesAfter(2), ['ok']);
    assert.deepEqual(await causesAfter(11), ['delayed', 'feeds_not_polled']);
  } finally {
    await idleWorker.close();
  }
});
