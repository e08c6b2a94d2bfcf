import assert from 'node:assert/strict';
import { test } from 'node:test';

import { sampleStory } from '@evenbrief/dev/testing/sampleStory';
import * as fc from 'fast-check';

import { alertableStories } from './alerts.ts';
import { categoryNamedBy, splitKeywords } from './keywords.ts';
import { createMuteFilter } from './mutes.ts';
import { foldText, hasPhrase, readTypedWords, readWording } from './phrases.ts';

const isIn = (typed, text) => hasPhrase(readWording([text]), readTypedWords(typed));
const muting = (value) => createMuteFilter([{ kind: 'keyword', value }]);

test('a word is found in either number, and however it is punctuated', () => {
  for (const [one, other] of [
    ['earthquakes', 'earthquake'],
    ['EARTHQUAKES', 'Earthquake'],
    ['TUNA', 'tuna'],
    ['cities', 'city'],
    ['visas', 'visa'],
    ['Democrats', 'Democrat'],
    ['bus', 'buses'],
    ['viruses', 'virus'],
    ['movie', 'movies'],
    ['crisis', 'crises'],
    ['women', 'woman'],
    ['EV', 'EVs'],
    ['interest rate', 'interest rates'],
    ['U.S.', 'US'],
    ['u.s', 'US'],
    ['JD Vance', 'J.D. Vance'],
    ['NATO', 'Nato'],
    ['AIDS', 'Aids'],
    ['mcdonalds', 'McDonald’s'],
    ['oneill', "O'Neill"],
    ['St. Louis', 'St Louis'],
    ['F35', 'F-35'],
    ['Marks & Spencer', 'Marks and Spencer'],
    ['640000', '640,000'],
    ['640 000', '6,40,000'],
    ['ｆｉｒｅ', 'ﬁre'],
  ]) {
    assert.ok(isIn(one, `News of ${other}.`), `${one} in ${other}`);
    assert.ok(isIn(other, `News of ${one}`), `${other} in ${one}`);
  }
});

test('a word is not found in one that only looks like it', () => {
  for (const [typed, text] of [
    ['housing', 'The House voted'],
    ['universe', 'The university opened'],
    ['hamas', 'Rebels enter Hama'],
    ['Hama', 'Hamas names a leader'],
    ['new', 'News agency closes'],
    ['IT', 'It said that it would'],
    ['US', 'They told us'],
    ['us', 'They told us'],
    ['U.S.', 'Us and them'],
    ['WHO', 'Who won, and who lost'],
    ['WHO guidance', 'Those who guidance fails'],
    ['AIDS', 'Aid reaches the port'],
    ['aid', 'AIDS deaths fall'],
    ['ups', 'Prices are up'],
    ['1.8', '18 people left'],
    ['18', 'Prices rose 1.8%'],
    ['640', '640,000 homes'],
    ['C#', 'Vitamin C'],
  ]) {
    assert.ok(!isIn(typed, text), `${typed} in ${text}`);
  }
});

test('a small word is an abbreviation alone, and either inside a phrase', () => {
  assert.ok(isIn('who', 'The WHO met'));
  assert.ok(isIn('us open', 'She won the U.S. Open'));
  assert.ok(isIn('DOCTOR WHO', 'Doctor Who returns'));
});

test('a phrase does not run from one line into the next', () => {
  const wording = readWording(['Crowds greet the royal', 'Family buys a yacht']);
  assert.ok(!hasPhrase(wording, readTypedWords('royal family')));
});

test('any run of a line’s words is found in it', () => {
  const word = fc.oneof(
    fc.stringMatching(/^[A-Za-z][a-zé]{3,8}(’s|s|,)?$/),
    fc.integer({ min: 1000, max: 1e9 }).map((figure) => `$${figure.toLocaleString('en')}`)
  );
  fc.assert(
    fc.property(fc.array(word), fc.array(word, { minLength: 1 }), fc.array(word), (...parts) =>
      isIn(parts[1].join(' '), parts.flat().join(' '))
    ),
    { seed: 5 }
  );
});

test('no character unfolds into more than four, so a mute’s length bounds its cost', () => {
  for (let code = 0x80; code <= 0x1ffff; code++) {
    const folded = foldText(String.fromCodePoint(code));
    if ([...folded].length > 4) assert.fail(`U+${code.toString(16)} became ${folded}`);
  }
});

test('a typed list is split into its keywords', () => {
  for (const [typed, keywords] of [
    ['tuna, earthquake', ['tuna', 'earthquake']],
    ['tuna,earthquake; royal  wedding,', ['tuna', 'earthquake', 'royal wedding']],
    ['"Tarsund"', ['Tarsund']],
    ['‘Tarsund’', ['Tarsund']],
    ['“Paris, Texas”, #tuna', ['Paris Texas', 'tuna']],
    ['"royal wedding" "tuna"', ['royal wedding', 'tuna']],
    ['640,000 homes, G7,G20', ['640,000 homes', 'G7', 'G20']],
    ['C#, U.S.', ['C#', 'U.S.']],
    ['. , !!', []],
  ]) {
    assert.deepEqual(splitKeywords(typed), keywords);
  }
});

test('mutes that were saved as typed hide what the reader meant', () => {
  const text = 'An earthquake struck Tarsund.';
  assert.ok(muting('tuna, earthquake').mutesText(text));
  assert.ok(muting('"Tarsund"').mutesText(text));
  assert.ok(!muting('.').mutesText(text));
});

test('a muted plural stops the alert', () => {
  const story = sampleStory({ headline: 'Earthquake strikes Tarsund', significance: 90 });
  const alerted = (value) =>
    alertableStories([story], {
      scope: 'both',
      country: 'US',
      topics: [],
      mutes: [{ kind: 'keyword', value }],
    });
  assert.deepEqual([alerted('earthquakes'), alerted('floods')], [[], [story]]);
});

test('a keyword that is a category’s name is known as one', () => {
  assert.deepEqual(
    ['sports', 'Sport', 'celebrities', 'sports betting', 'tuna'].map(categoryNamedBy),
    ['sports', 'sports', 'celebrity', undefined, undefined]
  );
});
