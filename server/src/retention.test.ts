import assert from 'node:assert/strict';
import { test } from 'node:test';

import { profileSchema } from '@evenbrief/core/contract/profile';
import { DAY_MS, HOUR_MS } from '@evenbrief/core/contract/time';
import { insertStory } from '@evenbrief/dev/testing/insertStory';
import { FERRY_ITEM, startPollingRig } from '@evenbrief/dev/testing/pollingRig';
import { sampleStory } from '@evenbrief/dev/testing/sampleStory';
import * as fc from 'fast-check';

import { advance, retentionProblems } from './jobs/retentionClock.ts';
import { removeExpired } from './retention.ts';
import { saveProfile } from './storage/profiles.ts';
import { articles } from './storage/schema/articles.ts';
import { profiles } from './storage/schema/profiles.ts';
import { stories } from './storage/schema/stories.ts';

const YEAR_MS = 365 * DAY_MS;

const clockAt = (ms: number) => {
  const at = new Date(ms);
  return { trustedTime: at, lastReading: at, steadySince: at };
};

function runHours(clock, from: number, hours: number) {
  for (let hour = 0; hour <= hours; hour++) clock = advance(clock, new Date(from + hour * HOUR_MS));
  return clock;
}

for (const isFirstReading of [false, true]) {
  test(`a start with the clock a year fast loses nothing${isFirstReading ? ', even as the first after an upgrade' : ''}`, async (t) => {
    const { context, addFeed, pollAfter, stop } = await startPollingRig();
    t.after(stop);
    const { db } = context;
    const today = context.now();
    const profile = profileSchema.parse({ scope: 'both', country: 'GB' });
    addFeed('/rss', [FERRY_ITEM]);
    await pollAfter(0);
    await insertStory(db, sampleStory({ publishedAt: today.toISOString() }));
    await saveProfile(db, 'reader', profile, today);
    if (!isFirstReading) await removeExpired(context);
    const counts = () =>
      Promise.all([articles, stories, profiles].map((table) => db.$count(table)));

    await pollAfter(YEAR_MS);
    await removeExpired(context);
    await pollAfter(HOUR_MS);
    await removeExpired(context);
    assert.deepEqual(await counts(), [1, 1, 1]);
    assert.partialDeepStrictEqual(await retentionProblems(context), [{ code: 'retention_behind' }]);

    // Nor does a visit while the clock is a year slow.
    await saveProfile(db, 'reader', profile, new Date(Number(today) - YEAR_MS));
    context.setTime(Number(today) + 2 * HOUR_MS);
    await removeExpired(context);
    assert.deepEqual([await counts(), await retentionProblems(context)], [[1, 1, 1], []]);
  });
}

test('the trusted time keeps up with a steady clock, and catches up after a long stop', () => {
  assert.equal(Number(runHours(clockAt(0), 0, 100).trustedTime), 100 * HOUR_MS);
  const afterStop = runHours(clockAt(0), 10 * DAY_MS, 13 * 24);
  assert.deepEqual(afterStop.trustedTime, afterStop.lastReading);
});

test('however the clock jumps for up to three days, the trusted time never passes the true one', () => {
  const error = fc.oneof(
    fc.constant(0),
    fc.integer({ min: -1000, max: 1000 }).map((n) => n * 9 * HOUR_MS)
  );
  fc.assert(
    fc.property(
      fc.array(fc.tuple(error, fc.integer({ min: 0, max: 12 })), { maxLength: 5 }),
      (spells) => {
        let [clock, trueTime] = [clockAt(0), 0];
        for (const [errorMs, hours] of spells) {
          clock = runHours(clock, trueTime + errorMs, hours);
          trueTime += hours * HOUR_MS;
          assert.ok(Number(clock.trustedTime) <= trueTime);
        }
      }
    ),
    { seed: 18 }
  );
});

test('on a steady clock, a profile goes when its 180 days are up', async (t) => {
  const { context, stop } = await startPollingRig();
  t.after(stop);
  const start = Number(context.now());
  await removeExpired(context);
  const profile = profileSchema.parse({ scope: 'both', country: 'GB' });
  await saveProfile(context.db, 'reader', profile, new Date(start - 180 * DAY_MS + 1.5 * HOUR_MS));
  const kept = [];
  for (const hours of [1, 2]) {
    context.setTime(start + hours * HOUR_MS);
    await removeExpired(context);
    kept.push(await context.db.$count(profiles));
  }
  assert.deepEqual(kept, [1, 0]);
});
