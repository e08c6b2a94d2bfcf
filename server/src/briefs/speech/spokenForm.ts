import { tidyText } from '@evenbrief/core/contract/fields';

import { COUNT_RULES, DATE_AND_TIME_RULES } from './datesAndTimes.ts';
import { moneyRules } from './money.ts';
import { quantityRules } from './quantities.ts';
import { rewrite } from './rewrite.ts';
import { WORD_RULES } from './words.ts';

import type { Rule } from './rewrite.ts';

const HYPHEN_RULE: Rule = [/[\u2010\u2011]/g, '-'];

// The voice spells out a word with a letter that it does not know, as in Gdańsk or Nguyễn. It knows
// the accents of western Europe, and these four.
const ACCENT_RULE: Rule = [
  /(?![čšşžČŠŞŽ])([\u0100-\u024f\u1e00-\u1eff])/g,
  (letter = '') => letter.normalize('NFD').replace(/\p{M}/gu, ''),
];

const PUNCTUATION_RULES: Rule[] = [
  // The voice takes a single quotation mark for part of the word, and then guesses how that sounds.
  [/(?<![\p{L}\d])['‘](?=\S)|(?<=[\p{L}.,!?])['’](?!\p{L})/gu, ''],
  [/ [-–—]+ |—/g, ', '],
  [/(?<=\p{L})\/(?=\p{L})/gu, ' '],
  // A voice would read out the names of these. Beside a number they mean something, and stay.
  [/(?<!\d ?)[*_|<>^~\\#](?! ?\d)|[[\]{}\p{Extended_Pictographic}]/gu, ' '],
];

/**
 * A sentence as a newsreader would say it. Only what can be read in one way is rewritten, so that
 * no value changes. The rest, plain numbers included, goes to the voice as written.
 */
export function spokenForm(sentence: string, country: string | null = null): string {
  const rules = [
    HYPHEN_RULE,
    ...moneyRules(country),
    ...DATE_AND_TIME_RULES,
    ...quantityRules(sentence),
    ...COUNT_RULES,
    ...WORD_RULES,
    ACCENT_RULE,
    ...PUNCTUATION_RULES,
  ];
  return tidyText(rewrite(tidyText(sentence), rules));
}
