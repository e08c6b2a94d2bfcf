import assert from 'node:assert/strict';
import { it } from 'node:test';

import { editionZone } from './editionZone.ts';
import { deadlineOf, latestStart, startOf, VOICING_MS } from './schedule.ts';

it("times each edition by its country's easternmost populous zone", () => {
  assert.deepEqual(['US', 'CA', 'AU', 'NZ', 'BR', 'IN', 'IS', 'ZZ', 'XX'].map(editionZone), [
    'America/New_York',
    'America/Halifax',
    'Australia/Sydney',
    'Pacific/Auckland',
    'America/Sao_Paulo',
    'Asia/Kolkata',
    'Atlantic/Reykjavik',
    'Pacific/Auckland',
    'UTC',
  ]);
});

it('leaves the whole voicing time before 06:00 on the days when clocks change', () => {
  for (const [country, date, sixOClock] of [
    ['US', '2027-03-13', '2027-03-13T11:00Z'],
    ['US', '2027-03-14', '2027-03-14T10:00Z'],
    ['US', '2027-11-07', '2027-11-07T11:00Z'],
    ['GB', '2027-03-28', '2027-03-28T05:00Z'],
    ['GB', '2027-10-31', '2027-10-31T06:00Z'],
    ['ZZ', '2027-04-04', '2027-04-03T18:00Z'],
    ['ZZ', '2027-09-26', '2027-09-25T17:00Z'],
  ]) {
    const slot = { country, date };
    assert.deepEqual(deadlineOf(slot), new Date(sixOClock));
    assert.equal(Date.parse(sixOClock) - latestStart(slot, startOf(slot)).getTime(), VOICING_MS);
  }
});

it('waits less for the pipeline when the deadline is near', () => {
  const start = latestStart({ country: 'GB', date: '2027-01-20' }, new Date('2027-01-20T05:48Z'));
  assert.deepEqual(start, new Date('2027-01-20T05:50Z'));
});
