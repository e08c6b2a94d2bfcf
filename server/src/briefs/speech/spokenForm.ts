import { tidyText } from '@evenbrief/core/contract/fields';

import { DATE_AND_TIME_RULES, YEAR_RULES } from './datesAndTimes.ts';
import { MONEY_RULES } from './money.ts';
import { QUANTITY_RULES } from './quantities.ts';
import { rewrite } from './rewrite.ts';
import { WORD_RULES } from './words.ts';

import type { Rule } from './rewrite.ts';

const PUNCTUATION_RULES: Rule[] = [
  [/ [-–—]+ |—/g, ', '],
  [/(?<=\p{L})\/(?=\p{L})/gu, ' '],
  // A voice would read out the names of these.
  [/[*_|<>[\]{}^~\\#\p{Extended_Pictographic}]/gu, ' '],
];

const RULES = [
  ...MONEY_RULES,
  ...DATE_AND_TIME_RULES,
  ...QUANTITY_RULES,
  ...YEAR_RULES,
  ...WORD_RULES,
  ...PUNCTUATION_RULES,
];

/** A sentence as a newsreader would say it. Plain numbers stay, since every voice can read them. */
export const spokenForm = (sentence: string): string =>
  tidyText(rewrite(tidyText(sentence), RULES));
