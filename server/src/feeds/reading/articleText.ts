import { FEED_LIMITS } from '../feedLimits.ts';
import { isGarbled, plainParagraphs } from './plainText.ts';

/** Each starts a sentence, and takes the rest of its paragraph with it. */
const SIGN_OFFS = [
  /(The (post|article)|This (post|article|story)) .{0,400}?(appeared first|first appeared|originally appeared|was (first|originally) published) (on|in|at|by)\b/,
  /(Continue|Keep) reading\b/,
  /Read (more|on|the (full|rest|original|whole)|full|\d+ remaining)\b/,
  /(Click|Tap) here\b/,
  /(Sign up|Subscribe) (here|now|today|for (our|the|free)|to (our|the|get|receive|read))\b/,
  /(Follow|Like) us on\b/,
  /(Also read|Read also|Related( stories| articles| coverage)?|See also|Full story) ?[:|]/,
  /(©|Copyright (©|\(c\)|\d{4})|All rights reserved)/,
];
const SIGN_OFF = new RegExp(
  `(?<=^|[.!?…\\]]["”’)]? ?)[[(]?(?:${SIGN_OFFS.map(({ source }) => source).join('|')}).*`,
  'i'
);
/** A summary that is cut mid-sentence runs straight into these. */
const UNPUNCTUATED_SIGN_OFF =
  / (The post .{1,400} appeared first on .{1,100}|(Continue [Rr]eading|Read [Mm]ore)[\s.…»›→]*)$/;
const PROMOTION =
  /^(Get our |Follow (our|live|all the|the latest)|Download (our|the) .{0,30}app|Advertisement$|Share (this|on)\b|\(?(Photo(graph)?|Image|Illustration|Credit|Tags|Filed under)( by| credit:|:)|(Read|Watch|Listen):)/i;
const CUT_MARK = / ?(\[ ?(…|\.{3}) ?\]|\((…|\.{3})\)|\(more…\)|\.{3}|…)$/;

function withoutBoilerplate(paragraph: string): string {
  if (PROMOTION.test(paragraph)) return '';
  const prose = paragraph.replace(SIGN_OFF, '').replace(UNPUNCTUATED_SIGN_OFF, '').trimEnd();
  const uncut = prose.replace(CUT_MARK, '');
  // A sentence that was cut short keeps a mark, so that it is not taken for a whole one.
  return uncut === prose || /[.!?]["”’]?$/.test(uncut) ? uncut : `${uncut}…`;
}

function readProse(paragraphs: string[]): string {
  return paragraphs
    .filter((paragraph) => !isGarbled(paragraph))
    .map(withoutBoilerplate)
    .filter((paragraph) => /[\p{L}\p{N}]/u.test(paragraph))
    .join('\n');
}

/** Cuts after a sentence where there is one in the second half, and otherwise after a word. */
export function shorten(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  const start = text.slice(0, maxLength - 1);
  const sentences = /^.*(?:[^A-Z][.!?]["”’]?(?= \p{Lu})|(?=\n))/su.exec(start)?.[0] ?? '';
  if (sentences.length > maxLength / 2) return sentences;
  return `${start.replace(/\s\S{0,40}$|\p{Cs}$/u, '')}…`;
}

/** An item's summary and then its full text, one paragraph a line, with nothing said twice. */
export function articleText(
  summaryMarkup?: string,
  contentMarkup?: string
): { text: string; hasLostText: boolean } {
  const parts = [summaryMarkup, contentMarkup].map(plainParagraphs);
  const [summary = '', content = ''] = parts.map(readProse);
  const letters = (text: string): string => text.replace(/[^\p{L}\p{N}]+/gu, '');
  const isExcerpt = content !== '' && letters(content).includes(letters(summary));
  return {
    text: shorten(isExcerpt ? content : `${summary}\n${content}`.trim(), FEED_LIMITS.textLength),
    hasLostText: parts.flat().some(isGarbled),
  };
}
