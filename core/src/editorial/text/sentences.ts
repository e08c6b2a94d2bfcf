import { wordSet } from './wordList.ts';

const OPENERS = '(?:The|It|He|She|They|This|But|However|An?|In|There|We)[ ,]';
const SENTENCE_END = new RegExp(
  [
    /[.!?…]{1,4}["'”’)\]]{0,3}\s+(?=["'“‘([]?[\p{Lu}\p{N}\p{Sc}]|["“‘]\p{L}|`)|\n+/u.source,
    // Stripped markup leaves a space before a full stop, or none after it.
    '(?<=[^.\\s] )\\.\\s+(?=[^.\\s])',
    `(?<=[\\p{Ll}\\d]{3})\\.(?=${OPENERS})`,
    // It also runs a paragraph that has no full stop into the next.
    '(?<= \\p{Ll}{4,20}) (?=(?:The|He|She|They|These|Those|But) \\p{Ll})',
  ].join('|'),
  'gu'
);
const LAST_WORD = /[\p{L}\p{N}.]*$/u;
const INITIALS = /^(?:\p{L}\.)*\p{L}$/u;
const ABBREVIATIONS = wordSet(`mr mrs ms dr prof st mt ft gen lt col sgt capt maj adm gov sen rep
  reps sens rev hon supt insp det pres vs rs approx jan feb mar apr jun jul aug sep sept oct nov dec
  inc corp co ltd bros jr sr ave blvd rd calif fla mich wis ariz colo tenn conn minn ga pa va ky`);
const SURE_OPENER = new RegExp(`^["“]?${OPENERS}`);
const LOOK_AROUND = 12;

function endsSentence(before: string, after: string): boolean {
  const word = LAST_WORD.exec(before)?.[0] ?? '';
  if (word === 'No') return !/^\d/.test(after);
  const isAbbreviation = INITIALS.test(word) || ABBREVIATIONS.has(word.toLowerCase());
  return !isAbbreviation || SURE_OPENER.test(after);
}

/** Each sentence is a word-for-word slice of the text. */
export function splitSentences(text: string): string[] {
  const sentences: string[] = [];
  let start = 0;
  for (const { 0: mark, index } of text.matchAll(SENTENCE_END)) {
    const end = index + mark.length;
    const before = text.slice(Math.max(0, index - LOOK_AROUND), index);
    if (/^\.\s/.test(mark) && !endsSentence(before, text.slice(end, end + LOOK_AROUND))) continue;
    sentences.push(text.slice(start, end).trim());
    start = end;
  }
  return [...sentences, text.slice(start).trim()].filter(Boolean);
}
