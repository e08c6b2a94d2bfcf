import { CATEGORIES } from '../contract/categories.ts';
import { tidyText } from '../contract/fields.ts';
import { isSameWord, readTypedWords, readWords } from './phrases.ts';

import type { Category } from '../contract/categories.ts';

// The usual case, which the server meets up to 200 times in a request.
const ONE_PLAIN_KEYWORD = /^[a-z\d]+(?: [a-z\d]+)*$/i;
const QUOTED = /["“”„«»]([^"“”„«»]*)["“”„«»]/g;
const BETWEEN_QUOTED = /(["”»])\s+(?=["“„«])/g;
// The comma in "640,000" separates nothing.
const SEPARATOR = /[;，、；\n]|,(?!\d{2,3}(?:,\d|\b))|(?<!\d),/g;
const WRAPPING = /^[\s"“”„«»'‘’#*]+|[\s"“”„«»'‘’*]+$/g;

/** The keywords in a typed list. Quotation marks keep a phrase with a comma together, and go. */
export function splitKeywords(typed: string): string[] {
  if (ONE_PLAIN_KEYWORD.test(typed)) return [typed];
  return typed
    .replace(BETWEEN_QUOTED, '$1,')
    .replace(QUOTED, (_quoted, phrase: string) => phrase.replace(SEPARATOR, ' '))
    .split(SEPARATOR)
    .map((keyword) => tidyText(keyword).replace(WRAPPING, ''))
    .filter((keyword) => /[\p{L}\d]/u.test(keyword));
}

/** The category that a keyword names. Few sports stories hold the word "sports". */
export function categoryNamedBy(keyword: string): Category | undefined {
  const [typed, ...others] = readTypedWords(keyword);
  if (!typed || others.length > 0) return undefined;
  return CATEGORIES.find((category) => readWords(category).some((word) => isSameWord(typed, word)));
}
