// Leaving out one word can make a fact about somebody else.
import { termSet } from '../text/vocabulary.ts';

import type { Sentence } from '../text/terms.ts';
import type { Token } from '../text/tokens.ts';
import type { Passage } from './check.ts';

const ASSOCIATES = termSet(`wife husband son daughter mother father brother sister cousin nephew
  niece uncle aunt grandson granddaughter widow girlfriend boyfriend friend ally adviser bodyguard`);
const OFFICES = termSet('president prime vice chancellor minister governor senator mayor chief');
const LONGEST_NAME = 3;

/** "Reyl was arrested" from "the son of Reyl was arrested" or "Reyl's son was arrested". */
function droppedAssociate(claim: Sentence, { tokens }: Sentence): Token | undefined {
  const [subject, ...rest] = claim.tokens.filter(({ term }) => term);
  const words = tokens.filter(({ term }) => term);
  const start = words.findIndex(({ term }) => term === subject?.term);
  if (start < 0 || words.slice(start + 1).some(({ term }) => term === subject?.term)) return;

  const isDropped = ({ term }: Token): boolean => ASSOCIATES.has(term) && !claim.terms.has(term);
  // "Father of two Anton Reyl" is Reyl himself.
  const isOfSomebody = (token: Token): boolean => {
    const [link, next] = tokens.slice(tokens.indexOf(token) + 1);
    return link?.word === 'of' && !next?.figure;
  };
  const before = words
    .slice(Math.max(0, start - LONGEST_NAME), start)
    .find((token) => isDropped(token) && isOfSomebody(token));
  const after = words
    .slice(start + 1, start + 1 + LONGEST_NAME)
    .find(
      (token, at) =>
        isDropped(token) &&
        tokens[tokens.indexOf(token) - 1]?.term &&
        rest.some(({ term }) => term === words[start + at + 2]?.term)
    );
  return before ?? after;
}

/** "President Marot" from "former President Marot". */
function droppedFormer(claim: Sentence, { tokens }: Sentence): Token | undefined {
  if (claim.terms.has('former')) return undefined;
  return tokens.find(({ term }, at) => {
    const { [at + 1]: office, [at + 2]: next } = tokens;
    return (
      term === 'former' &&
      next?.kind === 'capitalised' &&
      claim.tokens[0]?.term === office?.term &&
      claim.tokens[1]?.term === next.term &&
      OFFICES.has(office?.term ?? '')
    );
  });
}

export function identityFault(claim: Sentence, { sentences: [closest] }: Passage): string | null {
  const dropped = closest && (droppedAssociate(claim, closest) ?? droppedFormer(claim, closest));
  return dropped ? `The source says this of somebody else. Keep its "${dropped.written}".` : null;
}
