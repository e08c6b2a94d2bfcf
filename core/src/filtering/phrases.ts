import pluralize from 'pluralize';

import { remembering } from '../editorial/text/remembering.ts';

const TOKEN = /[\p{L}\p{N}]+|[^\s\p{L}\p{N}]/gu;
const PLAIN_WORDS = /^\w+(?: \w+)*$/;
// All but the signs that stand for whole words, one of which would unfold into 18 characters.
const UNFOLDABLE = /[^\u3200-\u33ff\ufdf0-\ufdff]+/g;

/** Accents and invisible marks go, and a ligature or wide letter becomes ordinary letters. */
function plainCharacters(text: string): string {
  if (PLAIN_WORDS.test(text)) return text;
  return text
    .replace(UNFOLDABLE, (run) => run.normalize('NFKD'))
    .replace(/[\u0300-\u036f\p{Cf}]/gu, '')
    .replace(/[‘’ʼ`]/g, "'");
}

/** The form in which two spellings of a name compare equal, whatever their case or accents. */
export function foldText(text: string): string {
  if (PLAIN_WORDS.test(text)) return text.toLowerCase();
  return plainCharacters(text)
    .toLowerCase()
    .replace(/[“”]/g, '"')
    .replace(/[\s\p{Pd}]+/gu, ' ')
    .trim();
}

/**
 * Puts a space around every word and punctuation mark. One such text then `includes` another only
 * as whole words: "art" is not in "party", and "C++" is not in "vitamin C".
 */
export function spacedWords(text: string): string {
  return ` ${(foldText(text).match(TOKEN) ?? []).join(' ')} `;
}

/** The words and numbers of a text, folded. */
export function foldedWords(text: string): string[] {
  return foldText(text).match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** For where case matters, as in telling "Turkey" from the bird. */
export function withoutAccents(text: string): string {
  return text.normalize('NFD').replace(/[\u0300-\u036f]/g, '');
}

/** A word or figure, in the form in which search, mutes and topics compare it. */
export interface Word {
  /** In lower case and without punctuation: "us" for "U.S.", "640000" for "640,000". */
  text: string;
  singular: string;
  /** Short and in capitals, as "WHO" is, or written as initials. */
  isAbbreviation: boolean;
  isCapitalised: boolean;
}

const FIGURE = String.raw`\d{1,3}(?:,\d{2,3})*,\d{3}(?!\d)(?:\.\d+)?|\d{1,3}(?: \d{3})+(?!\d)|\d+(?:\.\d+)?`;
const INITIALS = String.raw`(?:\p{L}\.)+\p{L}(?!\p{L})`;
const LETTERS = String.raw`[\p{L}\p{M}]+(?:['&]\p{L}+)*(?:[+#]+(?!\p{L}))?`;
const WORD = new RegExp(`${FIGURE}|${INITIALS}|${LETTERS}|&`, 'gu');

const ABBREVIATION_MAX_LENGTH = 4;
const MAY_BE_PLURAL = /(?:s|en)$/;
/** Words of grammar. In capitals, each is the name of something else. */
const SMALL_WORDS = new Set(
  'am an and are as at be by do he her his if in is it its me my no of on or our so the to up us was we who'.split(
    ' '
  )
);

// A stemmer would go further, and take "housing" for "House" and "university" for "universe".
const singularOf = remembering(20_000, (word): string => {
  const singular = pluralize.singular(word);
  return SMALL_WORDS.has(word) || SMALL_WORDS.has(singular) || !singular ? word : singular;
});

function readWord(written: string): Word {
  if (/^\d/.test(written)) {
    const figure = written.replace(/[, ]/g, '');
    return { text: figure, singular: figure, isAbbreviation: false, isCapitalised: false };
  }
  const letters = written === '&' ? 'and' : written.replace(/'s$|['.]/gi, '');
  const text = letters.toLowerCase();
  const isCapitalised = letters !== text;
  const isCapitals = isCapitalised && letters === letters.toUpperCase();
  const isAbbreviation =
    written.includes('.') || (isCapitals && text.length <= ABBREVIATION_MAX_LENGTH);
  // "AIDS" is no plural of "aid".
  const singular = !isAbbreviation && MAY_BE_PLURAL.test(text) ? singularOf(text) : text;
  return { text, singular, isAbbreviation, isCapitalised };
}

/** The words of a story's text, in order. */
export function readWords(text: string): Word[] {
  return (plainCharacters(text).match(WORD) ?? []).map(readWord);
}

/** The words of what a reader typed, where case says less than it does in print. */
export function readTypedWords(typed: string): Word[] {
  const words = readWords(typed);
  const [first] = words;
  // Nobody asks for news of a pronoun, so "who" by itself is the WHO.
  if (first && words.length === 1 && SMALL_WORDS.has(first.text)) {
    return [{ ...first, isAbbreviation: true }];
  }
  // "DOCTOR WHO" was typed with the capitals locked.
  const isShouted =
    typed === typed.toUpperCase() &&
    words.some(({ text }) => text.length > ABBREVIATION_MAX_LENGTH && !/^\d/.test(text));
  return isShouted ? readWords(typed.toLowerCase()) : words;
}

/** Whatever the case or number, except that "US" is not "us". */
export function isSameWord(typed: Word, word: Word): boolean {
  if (typed.text !== word.text) {
    // A name in -as is seldom a plural: Hamas and Hama, Nicolas and Nicola, the Americas.
    const isName = word.isCapitalised && word.singular.endsWith('a');
    if (typed.singular !== word.singular || isName) return false;
  }
  return word.isAbbreviation || !(typed.isAbbreviation && SMALL_WORDS.has(typed.text));
}

/** Two words can be the same only if they share one of these. */
export const formsOf = ({ text, singular }: Word): string[] =>
  text === singular ? [text] : [text, singular];

/** Lines of text, read once so that many phrases can be looked up in them. */
export interface Wording {
  /** Where each form of a word occurs. */
  places: Map<string, { line: Word[]; index: number }[]>;
}

export function readWording(lines: readonly string[]): Wording {
  const places: Wording['places'] = new Map();
  for (const line of lines.map(readWords)) {
    line.forEach((word, index) => {
      for (const form of formsOf(word)) {
        if (!places.get(form)?.push({ line, index })) places.set(form, [{ line, index }]);
      }
    });
  }
  return { places };
}

/** Whether one line has the typed words side by side, as whole words. No words are no match. */
export function hasPhrase({ places }: Wording, phrase: readonly Word[]): boolean {
  const [first] = phrase;
  const startsAt = ({ line, index }: { line: Word[]; index: number }): boolean =>
    phrase.every((typed, offset) => {
      const word = line[index + offset];
      return word !== undefined && isSameWord(typed, word);
    });
  return first !== undefined && formsOf(first).some((form) => places.get(form)?.some(startsAt));
}

export const hasWord = (wording: Wording, typed: Word): boolean => hasPhrase(wording, [typed]);
