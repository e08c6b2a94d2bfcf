import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { withWeekdays } from './days.ts';
import { findNames } from './names.ts';
import { splitSentences } from './sentences.ts';
import { shorten } from './shorten.ts';
import { contentTerms } from './terms.ts';

test('sentences end at full stops and line ends, not at abbreviations', () => {
  const sentences = [
    'Dr. Ilves met Lt. Gen. J. K. Marot of the U.S. Army at 9 a.m. Monday.',
    '"It cost $3.5m."',
    'Marot then left for the U.S.',
    'The talks were at No. 10',
  ];
  assert.deepEqual(splitSentences(`${sentences.join(' ')}\nMore follows`), [
    ...sentences,
    'More follows',
  ]);
});

test('forms of one word or figure share a term', () => {
  assert.deepEqual(
    contentTerms('Twenty-five French workers were hurt'),
    contentTerms('25 of France’s employees: injuries')
  );
  assert.deepEqual(
    contentTerms('1,500,000, 1.5m and one million five hundred thousand'),
    Array(3).fill('#1500000')
  );
});

test('names are found, except where capitals mean nothing', () => {
  assert.deepEqual(findNames('Officials met Zoë Marot in Tarn on Monday. Oduya left.'), [
    'zoe',
    'marot',
    'tarn',
    'oduya',
  ]);
  assert.deepEqual(findNames('Council Approves Tram Line After Long Debate'), []);
});

test('sentences end where stripped markup has disturbed the spacing', () => {
  assert.deepEqual(
    splitSentences('The dam opened . visitors came.They paid at Tarn.Com today The fee is £2.'),
    ['The dam opened .', 'visitors came.', 'They paid at Tarn.Com today', 'The fee is £2.']
  );
});

test('a shortened text fits, is valid and opens the original', () => {
  assert.equal(shorten('The dam opened today', 16), 'The dam opened…');
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), fc.integer({ min: 1, max: 12 }), (text, max) => {
      const short = shorten(text, max);
      return (
        short.length <= max && short.isWellFormed() && text.startsWith(short.replace(/…$/, ''))
      );
    }),
    { seed: 5 }
  );
});

test('tomorrow is the next day when the clocks change', () => {
  const dateline = { publishedAt: '2026-03-28T23:30:00Z', timeZone: 'Europe/London' };
  assert.equal(withWeekdays('It opens tomorrow.', dateline), 'It opens tomorrow [Sunday].');
});
