import assert from 'node:assert/strict';
import { test } from 'node:test';

import { itemDate } from './itemDate.ts';

const NOW = new Date('2025-04-03T12:00:00Z');

const dayOf = (path: string, publishedAt: Date | null = NOW) =>
  itemDate({ url: `https://harbour.example${path}`, publishedAt }, NOW)
    ?.toISOString()
    .slice(0, 10);

test('a much older date in the folders of an address overrules the feed', () => {
  for (const path of [
    '/2019/03/31/ferry',
    '/uk/2019/mar/31/ferry',
    '/2019/3/31/ferry',
    '/story/2019-03-31/ferry',
    '/2019/0331/ferry',
    '/2019/03/ferry',
    '/2019/03/12',
  ]) {
    assert.equal(dayOf(path), '2019-03-31', path);
    assert.equal(dayOf(path, null), '2019-03-31', path);
  }
});

test('a recent date, a subject, an id or a date with its day first does not', () => {
  for (const path of [
    '/2025/03/30/ferry',
    '/2025/03/ferry',
    '/2026/01/01/ferry',
    '/news/2001-09-11-remembered',
    '/story/20190331/ferry',
    '/2019/election/results',
    '/2019/45/ferry',
    '/2025/03/04/ferry',
    '/ferry?since=/2019/03/31/a',
  ]) {
    assert.equal(dayOf(path), '2025-04-03', path);
    assert.equal(dayOf(path, null), undefined, path);
  }
});
