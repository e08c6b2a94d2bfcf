import { termsIn } from '../text/terms.ts';
import { endsClause, restOfClause, takeUntil } from '../text/tokens.ts';
import { PREPOSITIONS } from '../text/vocabulary.ts';
import { wordSet } from '../text/wordList.ts';

import type { Figure } from '../text/figures.ts';
import type { Sentence } from '../text/terms.ts';
import type { Token } from '../text/tokens.ts';
import type { Passage } from './check.ts';

/** A figure with the words that say what it counts. */
export interface Count extends Figure {
  written: string;
  sentence: Sentence;
  /** A year, an age, a rank or one half of a score counts nothing, so it has no subject to check. */
  isAmount: boolean;
  /** The terms straight after it: "40 [homes] were [destroyed]". */
  after: string[];
  /** Those and the term before it: "[injuring] 40". */
  subject: string[];
  /** The other content words of its clause. */
  clause: Token[];
  /** The term that directly follows it, if one does. */
  noun: string;
  /** "from", "to" or "by", which tell a level from a change. */
  role: string;
  /** It is a gap, as in "4C above average". */
  isGap: boolean;
}

const ROLES = wordSet('from to by');
const GAPS = wordSet('above below higher lower');
const COMPARISON = /\b(?:above|below|than|over|under|higher|lower|exceed\w*|short|by)\b/;
const SUBJECT_REACH = 6;
const STRICT_UNITS = wordSet('% percentage');
const PAIR =
  /\bthe two (?:leaders|sides|countries|nations|companies|teams|(?:last )?met|agreed|discussed)\b/i;
const CALENDAR_YEAR = /^(?:19|20)\d\d$/;

const endsSubject = (token: Token): boolean => endsClause(token) || token.kind === 'figure';

export function countsIn(sentence: Sentence): Count[] {
  const { tokens } = sentence;
  return tokens.flatMap((token, at) => {
    const { figure, written } = token;
    if (!figure) return [];
    const lead = takeUntil(
      tokens.slice(Math.max(0, at - SUBJECT_REACH), at).reverse(),
      endsSubject
    );
    const tail = takeUntil(
      tokens.slice(at + 1, at + 1 + SUBJECT_REACH),
      (token) => endsSubject(token) || PREPOSITIONS.has(token.word)
    );
    const after = termsIn(tail).slice(0, 3);
    const previous = lead[0]?.word ?? '';
    const unit = CALENDAR_YEAR.test(written) ? 'date' : figure.unit;
    const isScore =
      !unit && [tokens[at - 1], tokens[at + 1]].some((next) => next?.figure?.unit === '');
    return {
      ...figure,
      unit,
      sentence,
      isAmount: !isScore && unit !== 'date' && unit !== 'th' && tokens[at + 1]?.word !== 'old',
      written,
      after,
      subject: [...termsIn(lead).slice(0, 1), ...after],
      clause: [
        ...takeUntil(tokens.slice(0, at).reverse(), endsClause),
        ...restOfClause(tokens, at),
      ].filter((token) => token.term && !token.figure),
      noun: tail[0]?.term ?? '',
      role: ROLES.has(previous) && figure.bound === 'exact' ? previous : '',
      isGap:
        tokens.slice(at + 1, at + 3).some(({ word }) => GAPS.has(word)) &&
        !endsClause(tokens[at + 1] ?? token),
    };
  });
}

function unitsAgree(claimed: string, given: string): boolean {
  if (claimed === given) return true;
  const units = [claimed, given];
  return (
    units.some((unit) => !unit || unit === 'th') && !units.some((unit) => STRICT_UNITS.has(unit))
  );
}

/** "At least 12" may become "12", but "up to 12" may not, and no bound may be added or turned. */
function boundsAgree(claimed: Figure['bound'], given: Figure['bound']): boolean {
  return claimed === given || claimed === 'about' || (claimed === 'exact' && given !== 'below');
}

/** "40 were killed" from "killing 12 and injuring 40": it has a rival's word in place of its own. */
function borrowsSubject(claimed: Count, given: Count, rival: Count, claims: Count[]): boolean {
  // In "457 deaths in 21 countries", the deaths are still the rival's own.
  const isSpokenFor = (term: string): boolean =>
    claimed.noun !== '' &&
    !claimed.after.includes(term) &&
    claims.some(({ value, noun }) => value === rival.value && noun === term);
  const ownTerms = given.after.length > 1 ? given.after : given.subject;
  const isOwn = (term: string): boolean =>
    rival.sentence === given.sentence
      ? given.subject.includes(term)
      : given.sentence.terms.has(term);
  return (
    claimed.subject.some(
      (term) => rival.subject.includes(term) && !isOwn(term) && !isSpokenFor(term)
    ) && ownTerms.some((term) => !claimed.subject.includes(term))
  );
}

/** "Exports rose 9%" from "exports rose 4% and imports 9%": it has only the rival's clause. */
function borrowsClause(
  counts: [claimed: Count, given: Count, rival: Count],
  only?: Token['kind']
): boolean {
  const [ours = [], own = [], others = []] = counts.map(({ clause }) =>
    termsIn(clause.filter(({ kind }) => kind === (only ?? kind)))
  );
  const ownOnly = own.filter((term) => !others.includes(term));
  return (
    ownOnly.length > 0 &&
    !ownOnly.some((term) => ours.includes(term)) &&
    others.some((term) => ours.includes(term) && !own.includes(term))
  );
}

/** "40 schools" from "40 homes and a school", and "five fines by judges" from "five judges". */
function borrowsNoun(claimed: Count, given: Count): boolean {
  if (claimed.unit || !given.noun || !given.sentence.terms.has(claimed.noun)) return false;
  return claimed.sentence.terms.has(given.noun)
    ? !claimed.after.some((term) => given.subject.includes(term))
    : !termsIn(given.clause).includes(claimed.noun);
}

function hasOtherSubject(claimed: Count, claims: Count[], given: Count, all: Count[]): boolean {
  if (claimed.role && given.role && claimed.role !== given.role) return true;
  if (!claimed.isAmount || !given.isAmount) return false;
  if (given.isGap && !COMPARISON.test(claimed.sentence.text)) return true;
  // A clause that is wholly in the figure's own sentence has borrowed from no other.
  const isAtHome = termsIn(claimed.clause).every((term) => given.sentence.terms.has(term));
  const rivals = all
    .filter((other) => other.isAmount && other.value !== given.value && other.unit === given.unit)
    .filter((other) => !isAtHome || other.sentence === given.sentence);
  return (
    borrowsNoun(claimed, given) ||
    rivals.some(
      (rival) =>
        borrowsSubject(claimed, given, rival, claims) ||
        borrowsClause([claimed, given, rival]) ||
        // "Three in Ontario fell ill" from "twelve in Ontario and three in Quebec fell ill".
        (rival.sentence === given.sentence && borrowsClause([claimed, given, rival], 'capitalised'))
    )
  );
}

/** Each figure of the claim, with the passage's figures of the same value. */
function matchFigures(
  claim: Sentence,
  passage: Passage
): { claims: Count[]; all: Count[]; pairs: [claimed: Count, equal: Count[]][] } {
  const claims = countsIn(claim);
  const all = claims.length > 0 ? passage.sentences.flatMap(countsIn) : [];
  // "One man" may retell "a man", and "the two" a pair of names, unless the source counts them.
  const isFigure = (claimed: Count): boolean =>
    !(/^one$/i.test(claimed.written) || (claimed.written === 'two' && PAIR.test(claim.text))) ||
    all.some(({ subject }) => subject.some((term) => claimed.subject.includes(term)));
  const pairs = claims
    .filter(isFigure)
    .map((claimed): [Count, Count[]] => [
      claimed,
      all.filter(({ value, unit }) => value === claimed.value && unitsAgree(claimed.unit, unit)),
    ]);
  return { claims, all, pairs };
}

export function figureFault(claim: Sentence, passage: Passage): string | null {
  for (const [claimed, equal] of matchFigures(claim, passage).pairs) {
    if (equal.length === 0) return `The source does not give the figure "${claimed.written}".`;
    if (!equal.some(({ bound }) => boundsAgree(claimed.bound, bound))) {
      return `The source qualifies "${claimed.written}" differently. Keep its "up to" or "more than".`;
    }
  }
  return null;
}

/** Catches a figure that was moved to something else that the passage counts. */
export function movedFigureFault(claim: Sentence, passage: Passage): string | null {
  const { claims, all, pairs } = matchFigures(claim, passage);
  const [moved] =
    pairs.find(([claimed, equal]) =>
      equal
        .filter(({ bound }) => boundsAgree(claimed.bound, bound))
        .every((given) => hasOtherSubject(claimed, claims, given, all))
    ) ?? [];
  return moved ? `In the source, "${moved.written}" is the figure for something else.` : null;
}
