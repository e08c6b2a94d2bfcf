import assert from 'node:assert/strict';
import { it } from 'node:test';

import { HOUR_MS } from '@evenbrief/core/contract/time';
import { DateTime } from 'luxon';

import { editionZone, worldEditionIn } from './editions.ts';
import { deadlineOf, latestStart, startOf, VOICING_MS } from './schedule.ts';

it("times each edition by its country's easternmost populous zone", () => {
  assert.deepEqual(['US', 'CA', 'AU', 'NZ', 'BR', 'IN', 'IS', 'ZZ-asia', 'XX'].map(editionZone), [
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
  for (const [edition, date, sixOClock] of [
    ['US', '2027-03-13', '2027-03-13T11:00Z'],
    ['US', '2027-03-14', '2027-03-14T10:00Z'],
    ['US', '2027-11-07', '2027-11-07T11:00Z'],
    ['GB', '2027-03-28', '2027-03-28T05:00Z'],
    ['GB', '2027-10-31', '2027-10-31T06:00Z'],
    ['ZZ-asia', '2027-04-04', '2027-04-03T18:00Z'],
    ['ZZ-asia', '2027-09-26', '2027-09-25T17:00Z'],
  ]) {
    const slot = { edition, date };
    assert.deepEqual(deadlineOf(slot), new Date(sixOClock));
    assert.equal(Date.parse(sixOClock) - latestStart(slot, startOf(slot)).getTime(), VOICING_MS);
  }
});

it('waits less for the pipeline when the deadline is near', () => {
  const start = latestStart({ edition: 'GB', date: '2027-01-20' }, new Date('2027-01-20T05:48Z'));
  assert.deepEqual(start, new Date('2027-01-20T05:50Z'));
});

it('gives every reader a world edition that is ready by their 06:00, and less than ten hours old', () => {
  const cities = {
    'ZZ-asia': ['Pacific/Auckland', 'Asia/Tokyo', 'asia/kolkata', 'Asia/Karachi'],
    'ZZ-europe': ['Asia/Dubai', 'Asia/Tehran', 'Africa/Lagos', 'Europe/Lisbon', 'utc'],
    'ZZ-americas': [
      'America/Sao_Paulo',
      'America/Halifax',
      'America/Los_Angeles',
      'Pacific/Honolulu',
    ],
  };
  for (const [edition, zones] of Object.entries(cities)) {
    for (const zone of zones) {
      assert.equal(worldEditionIn(zone), edition, zone);
      for (const date of ['2027-01-20', '2027-07-20']) {
        const six = DateTime.fromISO(`${date}T06:00`, { zone }).toMillis();
        assert.ok(deadlineOf({ edition, date }).getTime() <= six, zone);
        assert.ok(six - startOf({ edition, date }).getTime() < 10 * HOUR_MS, zone);
      }
    }
  }
});
