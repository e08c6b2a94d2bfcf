import assert from 'node:assert/strict';
import { test } from 'node:test';

import { dayFiles, readEvents } from './events.ts';
import { labelsOf } from './labels.ts';

const days = [readEvents('latest.yaml'), ...dayFiles().map(readEvents)];
const everyday = days.flat();
const breaking = readEvents('breaking.yaml');

test('every title leads to its own event, and other news to none', () => {
  const events = [...everyday, ...breaking];
  assert.equal(new Set(events.map(({ key }) => key)).size, events.length);
  for (const { reports, ...labels } of events) {
    for (const { title, turn } of reports) assert.deepEqual(labelsOf(title), { ...labels, turn });
  }
  assert.equal(labelsOf('Bridge reopens'), undefined);
});

test('only the breaking stories are worth an alert', () => {
  assert.ok(everyday.every(({ consequence }) => consequence <= 7));
  assert.ok(breaking.every(({ consequence }) => consequence >= 8));
});

test('every day has a lead from three newsrooms or more', () => {
  for (const [index, events] of days.entries()) {
    const leads = events.filter(({ scope, consequence }) => scope === 'global' && consequence >= 6);
    assert.ok(
      leads.some(({ reports }) => reports.length >= 3),
      `file ${index}`
    );
  }
});

test('three threads run over three days or more, up to today', () => {
  const threads = new Set(everyday.flatMap(({ thread }) => thread ?? []));
  assert.equal(threads.size, 3);
  for (const title of threads) {
    const told = days.map((events) => events.some(({ thread }) => thread === title));
    assert.ok(told.filter(Boolean).length >= 3 && told.indexOf(true) <= 1, title);
  }
});
