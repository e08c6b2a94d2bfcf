// Leaving out one word can make a fact about somebody else.
import { termsIn } from '../text/terms.ts';
import { restOfClause } from '../text/tokens.ts';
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
  const [subject] = termsIn(claim.tokens);
  const [mention, another] = tokens.filter(({ term }) => term === subject);
  if (!mention || another) return undefined;

  const following = tokens.slice(tokens.indexOf(mention) + 1);
  const afterName = following.find(({ kind }) => kind !== 'capitalised');
  return tokens.find((token, at) => {
    if (!ASSOCIATES.has(token.term) || claim.terms.has(token.term)) return false;
    const clause = restOfClause(tokens, at);
    const next = clause.find(({ term }) => term);
    if (token === afterName) return next?.kind === 'word' && claim.terms.has(next.term);
    // "Father of two Anton Reyl" is Reyl himself.
    const lead = clause.slice(0, LONGEST_NAME + 1);
    return lead[0]?.word === 'of' && !next?.figure && lead.includes(mention);
  });
}

/** "President Marot" from "former President Marot", and "a partner" from "a former partner". */
function droppedFormer(claim: Sentence, { tokens }: Sentence): Token | undefined {
  if (claim.terms.has('former')) return undefined;
  return tokens.find(({ term }, at) => {
    if (term !== 'former') return false;
    const { [at - 1]: article, [at + 1]: office, [at + 2]: next } = tokens;
    if (article?.word === 'a' && claim.text.includes(`, a ${office?.written} `)) return true;
    return (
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
