import assert from 'node:assert/strict';
import { it } from 'node:test';

import * as fc from 'fast-check';

import { splitIntoBreaths } from '../../models/voice/breaths.ts';
import { spokenForm } from './spokenForm.ts';

const says = (cases: Record<string, string>) => () =>
  assert.deepEqual(Object.keys(cases).map(spokenForm), Object.values(cases));

it(
  'says sums of money',
  says({
    'It lost $4.5bn.': 'It lost 4.5 billion dollars.',
    'a £3m grant': 'a 3 million pound grant',
    '€1 or €2 million': '1 euro or 2 million euros',
    '£3.50, $2.05 and $0.25': '3 pounds 50, 2 dollars oh 5 and 25 cents',
    A$20k: '20 thousand Australian dollars',
    'Rs 5,000 crore': '5,000 crore rupees',
    '$5m-$10m': '5 million to 10 million dollars',
    'N5bn for the N1 road': '5 billion naira for the N1 road',
    '$2025 more': '2,025 dollars more',
    'the $1999 fee': 'the 1,999 dollars fee',
    '$5 minimum': '5 dollars minimum',
  })
);

it(
  'says clock times',
  says({
    'at 14:30': 'at 2 30 P-M',
    'at 00:05 and 0600 GMT': 'at 12 oh 5 A-M and 6 A-M G-M-T',
    '9.05pm ET': '9 oh 5 P-M Eastern time',
    'from 7 a.m. to 5 p.m.': 'from 7 A-M to 5 P-M.',
    'at 10:00 or 9:45': "at 10 o'clock or 9 45",
    '5 amendments': '5 amendments',
  })
);

it(
  'says dates, and tells years from counts',
  says({
    'on Dec. 5, 2024.': 'on December 5th, 20 24.',
    'on 22 Jan 2005': 'on the 22nd of January 2 thousand 5',
    'from 3-5 May': 'from the 3rd to the 5th of May',
    'in May 1905 and the 1990s': 'in May 19 oh 5 and the 19 90s',
    '1950 people and 2345 more': '1,950 people and 2,345 more',
    'the 2024 elections': 'the 20 24 elections',
    'the 2024-25 season': 'the 20 24 to 25 season',
  })
);

it(
  'says ranges, scores and measures',
  says({
    'won 2-1': 'won 2 to 1',
    'by 5–10%': 'by 5 to 10 percent',
    'a 12-year-old in an F-16': 'a 12-year-old in an F-16',
    'winds of 90mph at -5C': 'winds of 90 miles an hour at minus 5 degrees Celsius',
    'a 10km race, 1km of it 300m high': 'a 10 kilometre race, 1 kilometre of it 300 metres high',
    '3m people wrote to No. 10': '3 million people wrote to number 10',
  })
);

it(
  'says abbreviations, titles and names',
  says({
    'The WHO, NATO and the UAE': 'The W-H-O, NATO and the U-eigh-E',
    'U.S. MPs left the U.K.': "U-S M-P's left the U-K.",
    'Sen. Ada K. Moss Jr. met Lt. Gen. Roy': 'Senator Ada K Moss Junior met Lieutenant General Roy',
    'Gen Z in St. Ives and on Wall St.': 'Gen Z in Saint Ives and on Wall Street.',
    'Charles III on World War II': 'Charles the Third on World War Two',
    'Moss v. Roy & Sons Ltd. in Kyiv': 'Moss versus Roy and Sons Limited in Keev',
  })
);

it('leaves ordinary words as they are', async () => {
  await fc.assert(
    fc.property(fc.lorem({ mode: 'sentences' }), (text) => spokenForm(text) === text),
    { seed: 4 }
  );
});

it('breaks a long sentence at a comma, and never loses or reorders a letter', async () => {
  assert.deepEqual(splitIntoBreaths('The ferry left at dawn, and it was back by noon.', 30), [
    'The ferry left at dawn,',
    'and it was back by noon.',
  ]);
  await fc.assert(
    fc.property(fc.string({ maxLength: 400, size: 'max' }), (text) => {
      const parts = splitIntoBreaths(text, 40);
      assert.ok(parts.every((part) => part.length <= 40));
      assert.equal(parts.join('').replaceAll(' ', ''), text.replaceAll(' ', ''));
    }),
    { seed: 4 }
  );
});
