import assert from 'node:assert/strict';
import { it } from 'node:test';

import * as fc from 'fast-check';

import { splitIntoBreaths } from '../../models/voice/breaths.ts';
import { spokenForm } from './spokenForm.ts';

const says = (cases: Record<string, string>, country?: string) => () =>
  assert.deepEqual(
    Object.keys(cases).map((text) => spokenForm(text, country)),
    Object.values(cases)
  );

it(
  'says sums of money',
  says({
    'It lost $4.5bn.': 'It lost 4.5 billion dollars.',
    'a £3m grant': 'a 3 million pound grant',
    '€1 or €2 million': '1 or 2 million euros',
    'between $5 and $10 million': 'between 5 and 10 million dollars',
    'from £2 to 3bn': 'from 2 to 3 billion pounds',
    'from $500,000 to $2m': 'from 500,000 dollars to 2 million dollars',
    '$71/barrel and €90/MWh': '71 dollars per barrel and 90 euros per MWh',
    'Shs40b and $5 T-shirts': '40 billion shillings and 5 dollars T-shirts',
    '£3.50, $2.05 and $0.25': '3 pounds 50, 2 dollars oh 5 and 25 cents',
    A$20k: '20 thousand Australian dollars',
    '¥28 bil': '28 billion yen',
    'Rs 5,000 crore': '5,000 crore rupees',
    '$5m-$10m': '5 million to 10 million dollars',
    'N5bn for the N1 road': '5 billion naira for the N1 road',
    '$2025 more': '2,025 dollars more',
    'the $1999 fee': 'the 1,999 dollars fee',
    '$5 minimum': '5 dollars minimum',
  })
);

it(
  'drops the accents that make the voice spell a name out',
  says({ 'Nguyễn in Gdańsk': 'Nguyen in Gdansk', 'Peña and Babiš': 'Peña and Babiš' })
);

it('reads a letter as a currency in its own country, unless it names a thing', () => {
  says({ 'Petrol costs N950.': 'Petrol costs 950 naira.', 'N95 masks': 'N95 masks' }, 'NG')();
  says(
    {
      'up to R370, or R1 500 a year': 'up to 370 rand, or 1,500 rand a year',
      'the R370 grant': 'the 370 rand grant',
      'a crash on the R21': 'a crash on the R21',
    },
    'ZA'
  )();
  says({ 'N950 and R370': 'N950 and R370' }, 'GB')();
});

it(
  'says clock times',
  says({
    'at 14:30 local time': 'at 2 30 P-M local time',
    'won the 5,000m in 13:05': 'won the 5,000 metres in 13 oh 5',
    'at 00:05 UTC and 0600 GMT': 'at 12 oh 5 A-M U-T-C and 6 A-M G-M-T',
    '9.05pm ET': '9 oh 5 P-M Eastern time',
    'from 7 a.m. to 5 p.m.': 'from 7 A-M to 5 P-M.',
    '5 amendments': '5 amendments',
  })
);

it(
  'says dates',
  says({
    'on Dec. 5, 2024.': 'on December 5th, 2024.',
    'on 22 Jan 2005': 'on the 22nd of January 2005',
    'from 3-5 May': 'from the 3rd to the 5th of May',
    'until March 12.': 'until March 12th.',
    'and 2345 more': 'and 2,345 more',
    'the 2024-25 season': 'the 2024 to 25 season',
  })
);

it(
  'says ranges, scores and measures',
  says({
    'voted 217-213': 'voted 217 to 213',
    'a Boeing 737-800': 'a Boeing 737 800',
    'two 737-800 jets': 'two 737 800 jets',
    '>50% and ~3km': 'more than 50 percent and about 3 kilometres',
    'up by 1.5C': 'up by 1.5 degrees Celsius',
    '2m pensioners': '2 million pensioners',
    'a 2/3 majority': 'a two thirds majority',
    '5mg/kg at 80km/h': '5 milligrams per kg at 80 kilometres an hour',
    'Temperatures hit 41C at Gate 2C': 'Temperatures hit 41 degrees Celsius at Gate 2C',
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
    'Charles III on World War II': 'Charles the Third on World War 2',
    'Schedule III and Title IX': 'Schedule 3 and Title 9',
    'Fires in Salem, Ore., and Reno, Nev.': 'Fires in Salem, Oregon, and Reno, Nevada.',
    'Calder St Bridge': 'Calder Street Bridge',
    'Dr. Moss crashed on Lakeview Dr. Tuesday': 'Doctor Moss crashed on Lakeview Drive Tuesday',
    'Moss v. Roy & Sons Ltd. in Kyiv': 'Moss versus Roy and Sons Limited in Keev',
  })
);

it('leaves what can be read in two ways as it is written', () => {
  for (const text of [
    'In March 12 people died',
    'Since May 3 ships have sunk',
    'won 2024 elections',
    'Terminal 2C',
    'in flat 2C',
    'Flight 2216',
    '3m barriers',
    'due on 2/3',
    'gave $5 to 10 million people',
    '€2,5 million',
    'Mount St Helens',
    'the part I played',
    'Malcolm X',
  ]) {
    assert.equal(spokenForm(text), text);
  }
});

it('keeps every figure, with its scale, in its place', async () => {
  const number = fc.oneof(
    fc.integer({ min: 1, max: 31 }).map(String),
    fc.integer({ min: 1, max: 9999 }).map(String),
    fc.integer({ min: 1000, max: 9_999_999 }).map((value) => value.toLocaleString('en')),
    fc.integer({ min: 11, max: 999 }).map((value) => String(value / 10))
  );
  const figure = fc.tuple(
    fc.constantFrom(
      '',
      '',
      '$',
      '£',
      'Rs ',
      'N',
      'R',
      '>',
      '~',
      '-',
      'No. ',
      '#',
      'March ',
      'Gate '
    ),
    number,
    fc.constantFrom(
      '',
      '',
      'bn',
      ' million',
      '%',
      'km',
      'C',
      'p',
      'pm',
      ' May',
      '/barrel',
      ' people'
    )
  );
  const joiner = fc.constantFrom(' and ', ' to ', ', ', ' on ', ' in ', '; the ', ' heat, a ');
  const sentence = fc
    .array(fc.tuple(joiner, figure), { minLength: 1, maxLength: 5 })
    .map((parts) => `Between${parts.flat(2).join('')}.`);
  const figuresOf = (text: string) =>
    [...text.matchAll(/(\d+(?:,\d{3})*(?:\.\d+)?) ?(m(?=illion)|b(?=n|illion))?/g)].map(
      ([, digits, scale]) => digits.replaceAll(',', '') + (scale ?? '')
    );

  await fc.assert(
    fc.property(sentence, fc.constantFrom(null, 'NG', 'ZA'), (text, country) => {
      const spoken = spokenForm(text, country);
      assert.deepEqual(figuresOf(spoken), figuresOf(text), spoken);
      assert.equal(
        spoken.split('more than').length + spoken.split('>').length - 1,
        text.split('>').length
      );
    }),
    { seed: 4, numRuns: 1500 }
  );
});

it('frees words of the single quotation marks and odd hyphens that the voice takes for letters', () => {
  assert.equal(
    spokenForm("A 'second coup', ‘they’re out.’ The Bills' 11\u2011year\u2011old isn't 6' tall."),
    "A second coup, they’re out. The Bills 11-year-old isn't 6' tall."
  );
});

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
