import { COMMON_NOUNS } from './nearMeanings.ts';
import { splitSentences } from './sentences.ts';
import { tokenise } from './tokens.ts';
import { termSet } from './vocabulary.ts';

import type { Token } from './tokens.ts';

const ORDINARY_ENDING =
  /..(?:[^aiu]s|ed|ing|ly|[st]ion|ment|[ae]nce|ity|ship|ive|ous|ful|[cnrti]al|ic|age|ure|ism|ery)$/;
const ORDINARY_OPENERS = termSet(`police official fire crew court council government parliament
  state city town county local public private new old former last next early late earlier later
  heavy high low strong severe large small major senior top total overall almost nearly only even
  meanwhile once instead half none nobody neither every few further fewer average annual work water
  power rain snow wind flood storm smoke ice air oil gas fuel food land road rail train bus car
  traffic travel transport trade tax price pay money cash aid help health care school staff army
  military security research data revenue profit growth output demand supply debt interest money
  repair rescue search relief damage access entry use service business company industry energy
  emergency weather climate crime murder death injury man woman child family judge jury mayor
  minister president leader chief doctor teacher driver singer actor author star coach owner
  suspect victim vote turnout law bill plan deal study report video footage evidence support
  control part production earthquake hospital airport port ferry bank union labour campaign crowd
  debris equipment personnel media livestock cattle wildlife foreign domestic multiple additional
  furthermore moreover nevertheless therefore key past manager northern southern eastern western`);

/** Capitals say nothing in a headline that gives one to every word. */
export function isTitleCase(tokens: Token[]): boolean {
  const words = tokens.filter(({ term, kind }) => term && kind !== 'figure');
  return words.length >= 4 && words.every(({ kind }) => kind !== 'word');
}

/** Every sentence opens with a capital, so the first word is a name only if it looks like one. */
function isOrdinaryOpener({ written, word, term }: Token): boolean {
  if (/^.+\p{Lu}/u.test(written)) return false;
  return ORDINARY_OPENERS.has(term) || COMMON_NOUNS.has(term) || ORDINARY_ENDING.test(word);
}

/** The runs of capitalised words in one sentence. */
export function namesIn(tokens: Token[]): Token[][] {
  const names: Token[][] = [[]];
  tokens.forEach((token, at) => {
    const isName = token.kind === 'capitalised' && !(at === 0 && isOrdinaryOpener(token));
    if (isName) names.at(-1)?.push(token);
    else names.push([]);
  });
  return names.filter((name) => name.length > 0);
}

/** The words of the names in a text, in lower case and without accents. */
export function findNames(text: string): string[] {
  const words = splitSentences(text)
    .map(tokenise)
    .filter((tokens) => !isTitleCase(tokens))
    .flatMap((tokens) => namesIn(tokens).flat());
  return [...new Set(words.map(({ word }) => word))];
}
