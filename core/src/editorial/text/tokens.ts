import { foldText } from '../../filtering/phrases.ts';
import { mayStartFigure, readFigure } from './figures.ts';
import { remembering } from './remembering.ts';
import { ARTICLES, AUXILIARIES, CALENDAR_WORDS, REMEMBERED_WORDS, termOf } from './vocabulary.ts';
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
  [
    /\bclaim(?:s|ed|ing)? (?=(?:\S+ ){0,4}(?:win|victory|title|gold|lives|life|victims?)\b)/g,
    'took ',
  ],
  [/\bstep(?:s|ped|ping)? down\b/gi, 'resign'],
  [/\bpass(?:es|ed|ing)? away\b/gi, 'died'],
  [/\bTrio\b|\btrio\b(?! \p{Lu})/gu, 'three'],
  [/\bhalf a dozen\b/gi, 'six'],
  [/\bone of them\b/gi, 'one'],
  [/\bin spite of\b/gi, 'despite'],
  [/\barrest (warrant)|(warrant.{0,80} for (?:\S+ ){0,3})arrest\b/gi, '$1$2'],
  [/ [-–]+ /g, ' — '],
];
const CLAUSE_ENDS = wordSet(`, ; : ( ) — and but while whereas although though after before because
  when which who despite`);
const SUBJECT_PRONOUNS = wordSet('he she it they');
const ALSO_VERBS = wordSet('may march');
const REMEMBERED_TEXTS = 500;

function wordToken(written: string, word: string): Token {
  const isCapitalised = written[0] !== written[0]?.toLowerCase();
  const date = isCapitalised || !ALSO_VERBS.has(word) ? CALENDAR_WORDS.get(word) : undefined;
  if (date) return { written, word, term: `@${date}`, kind: 'date' };
  const term = written === 'WHO' ? word : termOf(written === 'US' ? 'usa' : word);
  if (word.length < 2) return { written, word, term: '', kind: 'word' };
  return { written, word, term, kind: isCapitalised && term ? 'capitalised' : 'word' };
}

const readPiece = remembering(REMEMBERED_WORDS, (written) => {
  const word = /[À-ỿ]/.test(written) ? foldText(written) : written.toLowerCase();
  return { token: wordToken(written, word), isNumeric: mayStartFigure(word) };
});

const readTokens = remembering(REMEMBERED_TEXTS, (text): Token[] => {
  const respelled = SPELLINGS.reduce((result, [from, to]) => result.replace(from, to), text);
  const written = respelled.match(TOKEN) ?? [];
  const pieces = written.map(readPiece);
  const words = pieces.map(({ token }) => token.word);

  const tokens: Token[] = [];
  let figureEnd = 0;
  pieces.forEach(({ token, isNumeric }, at) => {
    if (at < figureEnd) return;
    const found = isNumeric && readFigure(words, at);
    if (!found) return void tokens.push(token);
    const { figure, end } = found;
    tokens.push({
      written: written.slice(at, end).join(' '),
      word: token.word,
      term: `#${figure.value}`,
      kind: 'figure',
      figure,
    });
    figureEnd = end;
  });
  return tokens;
});

/** Each token is an object of its own, because the checks tell two uses of a word apart by identity. */
export function tokenise(text: string): Token[] {
  return readTokens(text).map((token) => ({ ...token }));
}

export function endsClause(token: Token): boolean {
  return CLAUSE_ENDS.has(token.word);
}

/** "As a strike began" and "as they push" are clauses. "As high as 400" and "as envoy" are not. */
export function isClauseWithAs(tokens: Token[], at: number): boolean {
  const [joint, subject, ...rest] = tokens.slice(at, at + 5);
  if (joint?.word !== 'as' || !subject || tokens[at - 1]?.word === 'such') return false;
  if (ARTICLES.has(subject.word) || SUBJECT_PRONOUNS.has(subject.word)) return true;
  return takeUntil(rest, ({ term, word }) => !term && !AUXILIARIES.has(word)).some(
    ({ kind, word }) => kind === 'word' && (AUXILIARIES.has(word) || /[^s]s$|ed$/.test(word))
  );
}

export function takeUntil(
  tokens: Token[],
  stops: (token: Token, at: number, all: Token[]) => boolean
): Token[] {
  const end = tokens.findIndex(stops);
  return end < 0 ? tokens : tokens.slice(0, end);
}

export function restOfClause(tokens: Token[], after: number): Token[] {
  return takeUntil(tokens.slice(after + 1), endsClause);
}

/** The clauses of a sentence, each with the word or mark that opens it. */
export function clausesOf(tokens: Token[]): Token[][] {
  const clauses: Token[][] = [[]];
  tokens.forEach((token, at) => {
    if (endsClause(token) || isClauseWithAs(tokens, at)) clauses.push([]);
    clauses.at(-1)?.push(token);
  });
  return clauses;
}
