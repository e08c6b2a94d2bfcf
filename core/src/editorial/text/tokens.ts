import { foldText } from '../../filtering/phrases.ts';
import { readFigure } from './figures.ts';
import { CALENDAR_WORDS, termOf } from './vocabulary.ts';
import { wordSet } from './wordList.ts';

import type { Figure } from './figures.ts';

/** A word, a whole figure or a mark that ends a clause. */
export interface Token {
  written: string;
  /** In lower case, without accents. */
  word: string;
  /** Equal for tokens that mean the same. Empty for stop words and marks. */
  term: string;
  kind: 'word' | 'capitalised' | 'date' | 'figure';
  figure?: Figure;
}

const TOKEN = /\d+(?:,\d{2,3}(?!\d)|[.:]\d+)*|[\p{L}\p{M}]+|[%$£€¥₹,;:()—]/gu;
const SPELLINGS: [RegExp, string][] = [
  [/\p{Cf}/gu, ''],
  [/\bwon['’]t\b/gi, 'will not'],
  [/\bcan(?:['’]|no)t\b/gi, 'can not'],
  [/n['’]t\b/gi, ' not'],
  [/(\S)['’](?:s|re|ve|d|m)\b/g, '$1'],
  [/['’]ll\b/g, ' will'],
  [/\b([A-Za-z])\.([A-Za-z])\b\.?(?:([A-Z])\.)?/g, '$1$2$3'],
  [/\bper cent\b/gi, '%'],
  [/(\d), (?=0\d\d\b)/g, '$1,'],
  [/\bm(ay|arch)(?= \d)/g, 'M$1'],
  [/\bNo\.? ?(?=\d)/g, 'number '],
  [/\bUnited States\b/g, 'US'],
  [/\bUnited Kingdom\b/g, 'UK'],
  [/\bUnited Nations\b/g, 'UN'],
  [/\bEuropean Union\b/g, 'EU'],
  [/(^|[^\d\s]\s)PM\b/g, '$1prime minister'],
  [/\bCEO\b/g, 'chief executive'],
  [/\bclaim(?:s|ed|ing)? (?=(?:\S+ ){0,4}(?:win|victory|title|gold|lives)\b)/g, 'took '],
  [/\bstep(?:s|ped|ping)? down\b/g, 'resign'],
  [/\barrest (warrant)|(warrant.{0,80} for (?:\S+ ){0,3})arrest\b/gi, '$1$2'],
  [/ [-–]+ /g, ' — '],
];
const CLAUSE_ENDS = wordSet(`, ; : ( ) — and but while whereas although though after before because
  when which who despite`);
const ALSO_VERBS = wordSet('may march');

function wordToken(written: string, word: string): Token {
  const isCapitalised = written[0] !== written[0]?.toLowerCase();
  const date = isCapitalised || !ALSO_VERBS.has(word) ? CALENDAR_WORDS.get(word) : undefined;
  if (date) return { written, word, term: `@${date}`, kind: 'date' };
  const term = written === 'WHO' ? word : termOf(written === 'US' ? 'usa' : word);
  if (word.length < 2) return { written, word, term: '', kind: 'word' };
  return { written, word, term, kind: isCapitalised && term ? 'capitalised' : 'word' };
}

export function tokenise(text: string): Token[] {
  const respelled = SPELLINGS.reduce((result, [from, to]) => result.replace(from, to), text);
  const pieces = respelled.match(TOKEN) ?? [];
  const words = pieces.map((piece) =>
    /[À-ỿ]/.test(piece) ? foldText(piece) : piece.toLowerCase()
  );

  const tokens: Token[] = [];
  for (let at = 0; at < words.length;) {
    const word = words[at] ?? '';
    const { figure, end = at + 1 } = readFigure(words, at) ?? {};
    const written = pieces.slice(at, end).join(' ');
    tokens.push(
      figure
        ? { written, word, term: `#${figure.value}`, kind: 'figure', figure }
        : wordToken(written, word)
    );
    at = end;
  }
  return tokens;
}

export function endsClause(token: Token): boolean {
  return CLAUSE_ENDS.has(token.word);
}

export function takeUntil(tokens: Token[], stops: (token: Token) => boolean): Token[] {
  const end = tokens.findIndex(stops);
  return end < 0 ? tokens : tokens.slice(0, end);
}

export function restOfClause(tokens: Token[], after: number): Token[] {
  return takeUntil(tokens.slice(after + 1), endsClause);
}
