import assert from 'node:assert/strict';
import { test } from 'node:test';

import { compareFacts } from './compareFacts.ts';

const CASES: [ReturnType<typeof compareFacts>, string, string][] = [
  ['same', 'Five people were killed in the Tarn flood.', 'The flood in Tarn left 5 dead.'],
  [
    'same',
    'The council approved the tram line.',
    'The council approved the tram line on Monday evening.',
  ],
  ['changed-figure', 'Five people were killed in the Tarn flood.', 'The death toll rose to nine.'],
  ['changed-figure', 'The tram line will cost £40m.', 'The tram line will cost £55 million.'],
  [
    'changed-figure',
    'About 300 homes lost power.',
    '450 homes lost power, according to the Tarn Post.',
  ],
  [
    'different',
    'Five people were killed in the Tarn flood.',
    'Nine people were injured in the Tarn flood.',
  ],
  ['different', 'A fire began at the Tarn mill.', 'Three workers were hurt in the Tarn mill fire.'],
  ['different', 'Five soldiers were killed.', 'Nine civilians were killed.'],
  ['different', 'Five people were killed in Tarn.', 'Nine people were killed in Velia.'],
  ['different', 'The Greens won 12 seats.', 'Labour won 30 seats.'],
  ['different', 'The flood closed 5 schools.', 'The flood closed 9 roads.'],
  ['different', 'Exports rose 4% in May.', 'Imports rose 9% in May.'],
  ['different', 'The council approved the tram line.', 'The tram line will cost £40m.'],
  ['different', 'Anton Reyl was arrested for fraud.', 'Anton Reyl was convicted of fraud.'],
  ['different', 'Orla Foods plans to close its bakery.', 'Orla Foods closed its bakery.'],
  [
    'different',
    'Velian President Mira Sol Oduya declared martial law.',
    'Velian President Mira Sol Oduya apologised.',
  ],
];

for (const [relation, one, other] of CASES) {
  test(`${relation}: ${one} / ${other}`, () => {
    assert.deepEqual([compareFacts(one, other), compareFacts(other, one)], [relation, relation]);
  });
}
