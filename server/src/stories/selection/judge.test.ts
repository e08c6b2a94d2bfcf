import assert from 'node:assert/strict';
import { test } from 'node:test';

import { DAY_MS } from '@evenbrief/core/contract/time';
import * as fc from 'fast-check';

import { judge } from './judge.ts';

import type { Contender } from './judge.ts';

const DAYS = 5;

/** Judges each contender at its own time, or all of them days later. Gives the count for each day. */
function admittedByDay(scores: number[], isLive: boolean): number[] {
  const all = scores.map((score, index): Contender => ({
    at: (index / scores.length) * DAYS * DAY_MS,
    score,
    newsrooms: 2,
    isAdmitted: false,
  }));
  const pool = all.toSorted((a, b) => b.score - a.score);
  for (const each of all)
    each.isAdmitted = judge(each, pool, isLive ? each.at : 20 * DAY_MS).isAdmitted;
  return Array.from(
    { length: DAYS },
    (_, day) =>
      all.filter(({ at, isAdmitted }) => isAdmitted && Math.floor(at / DAY_MS) === day).length
  );
}

test('about 30 a day are admitted, live or from a backlog, however many compete and tie', async () => {
  const scores = fc.array(fc.noBias(fc.integer({ min: 10, max: 60 })), {
    minLength: 300,
    maxLength: 1500,
    size: 'max',
  });
  const holds = fc.property(scores, fc.boolean(), (list, isLive) => {
    for (const count of admittedByDay(list, isLive).slice(1))
      assert.ok(count >= 18 && count <= 42, `${count} in a day`);
  });
  await fc.assert(holds, { seed: 11, numRuns: 8, endOnFailure: true });
});

test('a lone item fills a thin day, but not one whose news is well covered', () => {
  const lone: Contender = { at: 1, score: 15, newsrooms: 1, isAdmitted: false };
  const among = (count: number): boolean =>
    judge(
      lone,
      Array<Contender>(count).fill({ at: 0, score: 50, newsrooms: 4, isAdmitted: true }),
      1
    ).isAdmitted;
  assert.deepEqual([among(14), among(15)], [true, false]);
});

test('one of the most covered events gets into a full day whatever its score', () => {
  const day = Array<Contender>(30).fill({ at: 0, score: 50, newsrooms: 3, isAdmitted: true });
  const withNewsrooms = (newsrooms: number): boolean =>
    judge({ at: 1, score: 25, newsrooms, isAdmitted: false }, day, 1).isAdmitted;
  assert.deepEqual([withNewsrooms(3), withNewsrooms(6)], [false, true]);
});

test('a slight item only fills out a very short day', () => {
  const slight: Contender = { at: 1, score: 15, newsrooms: 1, isAdmitted: false };
  const among = (count: number): boolean =>
    judge(
      slight,
      Array<Contender>(count).fill({ at: 0, score: 20, newsrooms: 2, isAdmitted: true }),
      1,
      true
    ).isAdmitted;
  assert.deepEqual([among(14), among(15)], [true, false]);
});
