import assert from 'node:assert/strict';
import { test } from 'node:test';
import { gunzipSync } from 'node:zlib';

import { applyMutes, createMuteFilter } from '@evenbrief/core/filtering/mutes';
import { sampleStory } from '@evenbrief/dev/testing/sampleStory';
import { createTestContext } from '@evenbrief/dev/testing/testContext';
import * as fc from 'fast-check';

import { profiles } from '../storage/schema/profiles.ts';
import { createBodyCache } from './pageBodies.ts';

import type { MuteRule } from '@evenbrief/core/contract/profile';

const PUBLISHERS = ['Harbour Times', 'Meridian Wire', 'Tarn Post', 'Calder Herald'];
const MUTES: MuteRule[] = [
  ...PUBLISHERS.map((value) => ({ kind: 'publisher' as const, value })),
  { kind: 'keyword', value: 'dam' },
];

test('whatever others asked before, a body is the day with that reader’s mutes applied', async (t) => {
  const { db, close } = await createTestContext();
  t.after(close);
  const stories = [
    sampleStory({ publishers: PUBLISHERS }),
    sampleStory({ id: 'dam', headline: 'Tarn dam holds', publishers: PUBLISHERS.slice(1) }),
  ];
  const page = { stories, olderDay: '2027-03-09', withdrawnIds: ['gone'] };
  const day = { page, tag: 'day', expiresAt: Infinity };
  const bodyFor = createBodyCache(db);
  const textsByEtag = new Map<string, string>();
  const deviceHash = 'reader';
  await db.execute(`
    insert into profiles (device_hash, scope, country, theme, alerts_on, banner_dismissed, mutes,
      topics, created_at, last_seen_at)
    values ('${deviceHash}', 'both', 'US', 'system', false, true, '[]', '[]', now(), now())`);

  await fc.assert(
    fc.asyncProperty(fc.subarray(MUTES), fc.boolean(), async (mutes, isZipped) => {
      const [row] = await db.update(profiles).set({ mutes }).returning();
      const reader = {
        deviceHash,
        isRegistered: true,
        mutesKey: row?.mutesKey ?? null,
        storyChanges: 0,
      };
      const { etag, bytes } = await bodyFor(day, reader, isZipped ? 'gzip' : 'identity', false);

      const text = (isZipped ? gunzipSync(bytes) : bytes).toString();
      const shown = applyMutes(stories, createMuteFilter(mutes));
      assert.equal(text, JSON.stringify({ ...page, stories: shown }));
      assert.equal(textsByEtag.get(etag) ?? text, text);
      textsByEtag.set(etag, text);
    }),
    { seed: 1 }
  );
});
