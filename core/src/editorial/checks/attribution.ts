import { countShared, termsIn } from '../text/terms.ts';
import { restOfClause, takeUntil } from '../text/tokens.ts';
import { termSet } from '../text/vocabulary.ts';
import { wordSet } from '../text/wordList.ts';

import type { Sentence } from '../text/terms.ts';
import type { Token } from '../text/tokens.ts';
import type { Passage } from './check.ts';

const SAYING = wordSet(`say says said saying according claims claimed argues argued insists insisted
  warns warned believes asserted alleges`);
const OTHER_REPORTING = termSet(`tell report announce confirm accuse allege describe call deny admit
  estimate claim warn argue suggest show find testify write predict forecast expect acknowledge
  criticise condemn praise urge vow promise pledge believe rule conclude express emphasise`);
const REPORTING_FORMS = wordSet('stated stating statement added noted cited citing');
const LONGEST_SPEAKER = 8;

/** Whether the sentence gives somebody's word for something. */
export function isAttributed({ text, tokens }: Sentence): boolean {
  const reports = ({ word, term }: Token): boolean =>
    SAYING.has(word) || REPORTING_FORMS.has(word) || OTHER_REPORTING.has(term);
  return tokens.some(reports) || /: [\p{L} ]{2,25}$/u.test(text);
}

interface Statement {
  speaker: Token[];
  content: Token[];
}

/** Reads "Police said X", "X, police said", "X, said police" and "X, according to police". */
function statementIn({ tokens }: Sentence): Statement | null {
  const at = tokens.findIndex(({ word }) => SAYING.has(word));
  if (at < 0) return null;
  const before = tokens.slice(0, at);
  const after = tokens.slice(at + 1);
  const next = restOfClause(tokens, at);
  const isInverted = before.at(-1)?.word === ',' && termsIn(after).length < termsIn(before).length;
  if (tokens[at]?.word === 'according' || isInverted) {
    return { speaker: next, content: [...before, ...after.slice(next.length)] };
  }
  const speaker = takeUntil([...before].reverse(), ({ word }) => word === ',' || word === '—');
  const trails =
    speaker.length < Math.min(before.length, LONGEST_SPEAKER) &&
    next.filter(({ term, kind }) => term && kind !== 'date').length <= 1;
  return { speaker, content: trails ? before.slice(0, at - speaker.length) : after };
}

export function attributionFault(claim: Sentence, passage: Passage): string | null {
  const [closest] = passage.sentences;
  const given = closest && statementIn(closest);
  if (!given) return null;

  if (isAttributed(claim)) {
    const [speaker] =
      statementIn(claim)?.speaker.filter(({ term, kind }) => term && kind !== 'date') ?? [];
    const isStranger = speaker && !passage.reportTerms.has(speaker.term);
    return isStranger ? `The source does not attribute this to "${speaker.written}".` : null;
  }

  // "Acme said it will close the plant" is Acme's own act, so "Acme will close the plant" stands.
  const ownPlan =
    /\b(?:said|says) (?:on \w+ )?(?:that )?(?:it|he|she|they) (?:will|would|plans?)\b/;
  if (ownPlan.test(closest.text)) return null;

  const retold = countShared(new Set(termsIn(given.content)), claim.terms);
  return retold > claim.terms.size / 2
    ? 'The source gives this as somebody’s statement. Say who said it.'
    : null;
}
