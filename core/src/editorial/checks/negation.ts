import { termsIn } from '../text/terms.ts';
import { restOfClause } from '../text/tokens.ts';
import { termSet } from '../text/vocabulary.ts';
import { wordSet } from '../text/wordList.ts';
import { mainSentences } from './check.ts';

import type { Sentence } from '../text/terms.ts';
import type { Token } from '../text/tokens.ts';
import type { Passage } from './check.ts';

const NEGATORS = wordSet('not no never without nobody none nothing neither nor');
const NEGATING_VERBS = termSet('deny refuse reject unable lack');
const NEGATING_PAIR = /^(?:(?:fail|declin)\w* to|yet to|rul\w+ out|instead of|rather than)$/;
const NOT_A_DENIAL = /^(?:not (?:only|just)|no (?:more|fewer|less))$/;

function negates(tokens: Token[], at: number): boolean {
  const { word = '', term = '' } = tokens[at] ?? {};
  const pair = `${word} ${tokens[at + 1]?.word}`;
  if (NEGATORS.has(word)) return !NOT_A_DENIAL.test(pair);
  return NEGATING_VERBS.has(term) || NEGATING_PAIR.test(pair);
}

/** For each negation, the content words from it to the end of its clause. */
function denialsIn({ tokens }: Sentence): Token[][] {
  return tokens.flatMap((_, at) =>
    negates(tokens, at) ? [restOfClause(tokens, at).filter(({ term }) => term)] : []
  );
}

export function negationFault(claim: Sentence, passage: Passage): string | null {
  const claimed = denialsIn(claim);
  const given = passage.sentences.flatMap(denialsIn);
  const deniedByClaim = termsIn(claimed.flat());
  const deniedBySource = given.flat();
  const affirms = (term: string): boolean =>
    passage.sentences.some(({ tokens }) =>
      tokens.some((token) => token.term === term && !deniedBySource.includes(token))
    );

  for (const [head] of mainSentences(claim, passage).flatMap(denialsIn)) {
    if (
      head &&
      claim.terms.has(head.term) &&
      !deniedByClaim.includes(head.term) &&
      !affirms(head.term)
    ) {
      return `The source negates "${head.written}".`;
    }
  }
  for (const [head] of claimed) {
    const isOnlyDenied = claim.tokens.filter(({ term }) => term === head?.term).length === 1;
    if (
      head &&
      isOnlyDenied &&
      affirms(head.term) &&
      !termsIn(deniedBySource).includes(head.term)
    ) {
      return `The source does not negate "${head.written}".`;
    }
  }
  return null;
}
