import assert from 'node:assert/strict';
import { test } from 'node:test';

import { isProspect } from './prospects.ts';

test('a title looks ahead by its main clause, whatever follows it', () => {
  const ahead = ['Senate to vote on treaty', 'Cabinet may fall', 'Okoro on course for a win'];
  const past = [
    'Okoro flees to Lisbon',
    'Prices rose in May',
    'Theresa May joins the Lords',
    'Flight to Paris crashes',
    'Police arrest suspect after attempt to kill mayor',
    'Parliament ousts the prime minister, and elections will follow',
  ];
  assert.deepEqual([...ahead, ...past].filter(isProspect), ahead);
});
