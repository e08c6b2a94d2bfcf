import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createTestContext } from '@evenbrief/dev/testing/testContext';
import { createTestDevice } from '@evenbrief/dev/testing/testDevice';

import { createApi } from '../createApi.ts';
import { profiles } from '../storage/schema/profiles.ts';
import { createMutesLookup } from './readers.ts';

test('a reader’s mutes are compiled once, and again as soon as they change', async (t) => {
  const context = await createTestContext();
  t.after(() => context.close());
  await using api = await createApi(context);
  const device = createTestDevice(api);
  const lookUp = createMutesLookup(context.db);

  async function filterAfterMuting(value: string) {
    await device.saveProfile({ mutes: [{ kind: 'keyword', value }] });
    const [{ deviceHash, mutesKey }] = await context.db.select().from(profiles);
    return (await lookUp({ deviceHash, mutesKey, isRegistered: true, storyChanges: 0 })).filter;
  }

  const tuna = await filterAfterMuting('tuna');
  assert.equal(await filterAfterMuting('tuna'), tuna);
  const dam = await filterAfterMuting('dam');
  assert.deepEqual([dam.mutesText('Dam opens'), dam.mutesText('Tuna treaty')], [true, false]);
});
