import { countsIn } from './checks/figures.ts';
import { hedgeFault } from './checks/hedges.ts';
import { hasNegation, negationFault } from './checks/negation.ts';
import { outcomeFault } from './checks/outcomes.ts';
import { isTitleCase, namesIn } from './text/names.ts';
import { countShared, readSentence, termsIn } from './text/terms.ts';
import { termSet } from './text/vocabulary.ts';

import type { Count } from './checks/figures.ts';
import type { Sentence } from './text/terms.ts';
import type { Token } from './text/tokens.ts';

const SAME_SHARE = 0.6;
/** Long sentences share less by chance, so with this many words in common, half is enough. */
const MANY_SHARED = 4;
const FILLER = termSet('say tell report announce official new');
const TOLLS = termSet('kill injure missing');

/** Whether another sentence has most of this one. A name counts once, however long it is. */
function isRepeatedBy({ tokens }: Sentence, other: Sentence, ignored: Token['kind'][]): boolean {
  const names = isTitleCase(tokens) ? [] : namesIn(tokens);
  const named = names.flat();
  const words = tokens.filter(
    (token) =>
      token.term &&
      !FILLER.has(token.term) &&
      !ignored.includes(token.kind) &&
      !named.includes(token)
  );
  const parts = [...names, ...words.map((word) => [word])];
  const repeated = parts.filter((part) => part.some(({ term }) => other.terms.has(term)));
  const sharedWords = words.filter(({ term }) => other.terms.has(term)).length;
  return repeated.length / parts.length >= (sharedWords >= MANY_SHARED ? 0.5 : SAME_SHARE);
}

function oneRepeatsTheOther(a: Sentence, b: Sentence, ...ignored: Token['kind'][]): boolean {
  return isRepeatedBy(a, b, ignored) || isRepeatedBy(b, a, ignored);
}

const countsNotIn = (other: Sentence, sentence: Sentence): Count[] =>
  countsIn(sentence).filter(({ value }) => !other.terms.has(`#${value}`));

function tollOf({ subject, clause, unit }: Count): string | undefined {
  const terms = termsIn(clause);
  return unit
    ? undefined
    : [...subject, ...(terms.includes('toll') ? terms : [])].find((term) => TOLLS.has(term));
}

function areAlike(one: Count, other: Count): boolean {
  if (one.unit !== other.unit || (one.role && other.role && one.role !== other.role)) return false;
  const bothNameThings = [one, other].every(({ noun }) => noun && !TOLLS.has(noun));
  const nounsAgree = one.after.includes(other.noun) || other.after.includes(one.noun);
  return tollOf(one) === tollOf(other) && (Boolean(one.unit) || !bothNameThings || nounsAgree);
}

/** Whether two sentences about one event give different figures for the same thing. */
export function figuresDisagree(a: Sentence, b: Sentence): boolean {
  const hasOwnName = ({ clause }: Count, other: Sentence): boolean =>
    clause.some(({ kind, term }) => kind === 'capitalised' && !other.terms.has(term));
  const countSameThing = (one: Count, other: Count): boolean => {
    if (!areAlike(one, other) || (hasOwnName(one, b) && hasOwnName(other, a))) return false;
    if (tollOf(one)) return true;
    const sharesSubject = one.subject.some((term) => other.subject.includes(term));
    return sharesSubject && oneRepeatsTheOther(a, b, 'date', 'figure');
  };
  const ours = countsNotIn(b, a);
  return (
    ours.length > 0 &&
    countsNotIn(a, b).some((other) => ours.some((one) => countSameThing(one, other)))
  );
}

/** Whether a title can head these facts: none of them gives another figure for the same thing. */
export function agreesWith(title: string, facts: { text: string }[]): boolean {
  const own = readSentence(title);
  return !facts.some(({ text }) => figuresDisagree(own, readSentence(text)));
}

/** The tolls that two sentences give differently for the same kind of people, each pair as [a's, b's]. */
export function rivalTolls(a: Sentence, b: Sentence): [Count, Count][] {
  const counted = ({ noun }: Count): string => (TOLLS.has(noun) ? '' : noun);
  const tollsOnlyIn = (sentence: Sentence, other: Sentence): Count[] =>
    countsNotIn(other, sentence).filter(
      (count) => count.isAmount && /^\d+$/.test(count.value) && tollOf(count)
    );
  if (!figuresDisagree(a, b)) return [];
  return tollsOnlyIn(a, b).flatMap((one) =>
    tollsOnlyIn(b, a)
      .filter((other) => tollOf(one) === tollOf(other) && counted(one) === counted(other))
      .map((other): [Count, Count] => [one, other])
  );
}

/** Whether every word of weight in a line is in the other too. */
export function addsNothing(line: string, other: string): boolean {
  const [own, { terms, tokens }] = [readSentence(line), readSentence(other)];
  return (
    [...own.terms].every((term) => terms.has(term) || FILLER.has(term)) &&
    hasNegation(own.tokens) === hasNegation(tokens)
  );
}

/** "Three were hurt in the mill fire" has most of "A fire began at the mill", and is still news. */
const addsToll = (sentence: Sentence, other: Sentence): boolean =>
  countsNotIn(other, sentence).some(tollOf) &&
  countShared(TOLLS, other.terms) === 0 &&
  !isRepeatedBy(sentence, other, ['date']);

function changesOutcome(claim: Sentence, other: Sentence): boolean {
  const passage = { sentences: [other], terms: other.terms, reportTerms: other.terms };
  const checks = [
    negationFault,
    hedgeFault,
    ...(claim.terms.size <= other.terms.size ? [outcomeFault] : []),
  ];
  return checks.some((check) => check(claim, passage));
}

/** How two facts about one event relate. `same` includes one that only adds detail to the other. */
export function compareFacts(a: string, b: string): 'same' | 'changed-figure' | 'different' {
  if (a === b) return 'same';
  const [first, second] = [readSentence(a), readSentence(b)];
  if (figuresDisagree(first, second)) return 'changed-figure';
  const eachHasOwnFigure =
    countsNotIn(first, second).length > 0 && countsNotIn(second, first).length > 0;
  if (eachHasOwnFigure || !oneRepeatsTheOther(first, second, 'date')) return 'different';
  if (addsToll(first, second) || addsToll(second, first)) return 'different';
  return changesOutcome(first, second) || changesOutcome(second, first) ? 'different' : 'same';
}
