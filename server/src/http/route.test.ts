import assert from 'node:assert/strict';
import { test } from 'node:test';

import { DateTime } from 'luxon';

import { timeZoneSchema } from './route.ts';

const offsetOf = (tz: string): number =>
  DateTime.fromISO('2027-01-10', { zone: timeZoneSchema.parse(tz) }).offset;

test('every offset is read without building a formatter, which would be kept for good', (t) => {
  offsetOf('+00:00');
  const formatters = t.mock.method(Intl, 'DateTimeFormat');
  const twoDigits = (number: number) => String(Math.floor(number)).padStart(2, '0');
  for (let minutes = 1; minutes < 24 * 60; minutes++) {
    const [hours, rest] = [twoDigits(minutes / 60), twoDigits(minutes % 60)];
    assert.equal(offsetOf(`+${hours}:${rest}`), minutes);
    assert.equal(offsetOf(`-${hours}${rest}`), -minutes);
  }
  assert.deepEqual(['+05', '−03:30'].map(offsetOf), [300, -210]);
  assert.equal(timeZoneSchema.safeParse('+24:00').success, false);
  assert.equal(formatters.mock.callCount(), 0);
});

test('a zone is read in any letter case', () => {
  assert.deepEqual([' Asia/KOLKATA ', 'Etc/GMT+5', 'UTC'].map(offsetOf), [330, -300, 0]);
  assert.equal(timeZoneSchema.safeParse('Mars/Olympus').success, false);
});
