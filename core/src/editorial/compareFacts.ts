import { countsIn } from './checks/figures.ts';
import { hedgeFault } from './checks/hedges.ts';
import { negationFault } from './checks/negation.ts';
import { outcomeFault } from './checks/outcomes.ts';
import { coverage, readSentence } from './text/terms.ts';
import { termSet } from './text/vocabulary.ts';

import type { Count } from './checks/figures.ts';
import type { Sentence } from './text/terms.ts';

const SAME_SHARE = 0.6;
const FILLER = termSet('say tell report announce official new');
const TOLLS = termSet('kill injure missing');

function plainTerms({ terms }: Sentence): ReadonlySet<string> {
  return new Set([...terms].filter((term) => !/^[#@]/.test(term) && !FILLER.has(term)));
}

/** How much of the shorter sentence the longer one repeats, figures and dates apart. */
function overlap(a: Sentence, b: Sentence): number {
  const [first, second] = [plainTerms(a), plainTerms(b)];
  return Math.max(coverage(first, second), coverage(second, first));
}

const countsNotIn = (other: Sentence, sentence: Sentence): Count[] =>
  countsIn(sentence).filter(({ value }) => !other.terms.has(`#${value}`));

/** Whether two sentences about one event give different figures for the same thing. */
export function figuresDisagree(a: Sentence, b: Sentence): boolean {
  const tollOf = ({ subject, unit }: Count): string | undefined =>
    unit ? undefined : subject.find((term) => TOLLS.has(term));
  const countSameThing = (one: Count, other: Count): boolean => {
    if (one.unit !== other.unit || (one.role && other.role && one.role !== other.role))
      return false;
    const nouns = [one.noun, other.noun].filter((noun) => noun && !TOLLS.has(noun));
    const nounsDiffer =
      nouns.length === 2 && !one.after.includes(other.noun) && !other.after.includes(one.noun);
    if (nounsDiffer && !one.unit) return false;
    if (tollOf(one) ?? tollOf(other)) return tollOf(one) === tollOf(other);
    return one.subject.some((term) => other.subject.includes(term)) && overlap(a, b) >= SAME_SHARE;
  };
  const ours = countsNotIn(b, a);
  return (
    ours.length > 0 &&
    countsNotIn(a, b).some((other) => ours.some((one) => countSameThing(one, other)))
  );
}

function changesOutcome(claim: Sentence, other: Sentence): boolean {
  const passage = { sentences: [other], terms: other.terms, reportTerms: other.terms };
  return (
    [negationFault, hedgeFault].some((check) => check(claim, passage)) ||
    (claim.terms.size <= other.terms.size && outcomeFault(claim, passage) !== null)
  );
}

/** How two facts about one event relate. `same` includes one that only adds detail to the other. */
export function compareFacts(a: string, b: string): 'same' | 'changed-figure' | 'different' {
  if (a === b) return 'same';
  const [first, second] = [readSentence(a), readSentence(b)];
  if (figuresDisagree(first, second)) return 'changed-figure';
  const eachHasOwnFigure =
    countsNotIn(first, second).length > 0 && countsNotIn(second, first).length > 0;
  if (eachHasOwnFigure || overlap(first, second) < SAME_SHARE) return 'different';
  return changesOutcome(first, second) || changesOutcome(second, first) ? 'different' : 'same';
}
