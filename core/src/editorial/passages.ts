import { LIMITS } from '../contract/limits.ts';
import {
  attributionFault,
  isAttributed,
  isSpeech,
  routineSpeakerOf,
} from './checks/attribution.ts';
import { closenessFault, NO_PASSAGE } from './checks/closeness.ts';
import { figureFault } from './checks/figures.ts';
import { hedgeFault } from './checks/hedges.ts';
import { identityFault } from './checks/identity.ts';
import { dateFault, quotationFault } from './checks/literals.ts';
import { actorFault, nameFault } from './checks/names.ts';
import { negationFault } from './checks/negation.ts';
import { GRAVE_TERMS, outcomeFault } from './checks/outcomes.ts';
import { readReport } from './readReport.ts';
import { inNamesOf, inWordsOf } from './text/nearMeanings.ts';
import { allTerms, contentTerms, countShared, coverage } from './text/terms.ts';

import type { Check, Passage } from './checks/check.ts';
import type { Sentence } from './text/terms.ts';
import type { Token } from './text/tokens.ts';
import type { Report } from './types.ts';

/** A report with less of a claim's terms than this is not looked at. */
const LEAST_COVERAGE = 0.4;

const CHECKS_AS_WRITTEN: Check[] = [
  nameFault,
  figureFault,
  dateFault,
  quotationFault,
  outcomeFault,
];
/** These read near synonyms as the source's words, so that a rewording cannot shed a hedge. */
const CHECKS_AS_MEANT: Check[] = [negationFault, actorFault, identityFault, hedgeFault];

const KEY_WORD_WEIGHT = 3;
const MAX_SENTENCES = 4;
/** A sentence with this much of a claim is not joined by another for one ordinary word. */
const ENOUGH_ALONE = 0.75;
const OPENINGS_TRIED = 2;
const CONTEXT_LENGTH = 900;

/** The closest that one report comes to supporting a claim. */
export interface Match {
  report: Report;
  sentences: Sentence[];
  coverage: number;
  fault: string | null;
  /** Who the source says this on the word of, if the claim must be given that back. */
  speaker?: string;
}

interface MatchOptions {
  hasMeaningCheck: boolean;
  /** The claim was given as this publisher's word, which is attribution enough. */
  isCredited: boolean;
}

function closestFirst(sentences: Sentence[], weigh: (sentence: Sentence) => number): Sentence[] {
  return sentences
    .map((sentence) => ({ sentence, weight: weigh(sentence) }))
    .filter(({ weight }) => weight > 0)
    .sort((a, b) => b.weight - a.weight || a.sentence.terms.size - b.sentence.terms.size)
    .map(({ sentence }) => sentence);
}

const isKey = ({ kind, term }: Token): boolean => kind !== 'word' || GRAVE_TERMS.has(term);

/** Adds the sentences that supply what `first` lacks. */
function complete(first: Sentence, claim: Sentence, candidates: Sentence[]): Sentence[] {
  const leastWords = coverage(claim.terms, first.terms) < ENOUGH_ALONE ? 1 : 2;
  const chosen = [first];
  while (chosen.length < MAX_SENTENCES) {
    const missing = claim.tokens.filter(
      ({ term }) => term && !chosen.some(({ terms }) => terms.has(term))
    );
    const [next] = closestFirst(candidates, ({ terms }) =>
      missing
        .filter(({ term }) => terms.has(term))
        .reduce((sum, token) => sum + (isKey(token) ? KEY_WORD_WEIGHT : 1), 1 - leastWords)
    );
    if (!next) break;
    chosen.push(next);
  }
  return chosen.sort(
    (a, b) => countShared(claim.terms, b.terms) - countShared(claim.terms, a.terms)
  );
}

function firstFault(checks: Check[], claim: Sentence, passage: Passage): string | null {
  return checks.reduce<string | null>((fault, check) => fault ?? check(claim, passage), null);
}

function judge(
  written: Sentence,
  passage: Passage,
  options: MatchOptions
): Pick<Match, 'fault' | 'speaker'> {
  const claim = inWordsOf(passage.terms, written);
  const exactFault =
    firstFault(CHECKS_AS_WRITTEN, written, passage) ??
    firstFault(CHECKS_AS_MEANT, claim, passage) ??
    (options.hasMeaningCheck ? null : closenessFault(claim, passage));
  if (exactFault) return { fault: exactFault };

  const fault = options.isCredited ? null : attributionFault(claim, passage);
  const [closest] = passage.sentences;
  const speaker = fault && closest && !isAttributed(claim) && routineSpeakerOf(closest, claim);
  return speaker ? { fault: null, speaker } : { fault };
}

/** Whether the claim is a whole sentence of the source, which needs no further check. */
export function isCopyOf(claim: Sentence, { text, tokens }: Sentence): boolean {
  return (
    !isSpeech(text) &&
    tokens.length === claim.tokens.length &&
    tokens.every(({ written }, at) => written === claim.tokens[at]?.written)
  );
}

/** Finds the passage of a report that is closest to the claim, and runs the exact checks on it. */
export function matchReport(written: Sentence, report: Report, options: MatchOptions): Match {
  const reading = readReport(report);
  const claim = inNamesOf(reading.terms, written);
  const sought = inWordsOf(reading.terms, claim).terms;
  const unrelated: Match = { report, sentences: [], coverage: 0, fault: NO_PASSAGE };
  if (coverage(sought, reading.terms) < LEAST_COVERAGE) return unrelated;

  // A question asserts nothing.
  const statements = reading.sentences.filter(({ text }) => !text.endsWith('?'));
  const openings = closestFirst(statements, ({ terms }) => countShared(sought, terms));
  let closest: Match | undefined;
  for (const opening of openings.slice(0, OPENINGS_TRIED)) {
    if (isCopyOf(claim, opening)) {
      return { report, sentences: [opening], coverage: 1, fault: null };
    }
    const sentences = complete(opening, inWordsOf(opening.terms, claim), statements);
    const passage = { sentences, terms: allTerms(sentences), reportTerms: reading.terms };

    const match = {
      report,
      sentences,
      coverage: coverage(sought, passage.terms),
      ...judge(claim, passage, options),
    };
    if (!match.fault) return match;
    closest ??= match;
  }
  return closest ?? unrelated;
}

/** The sentence itself or, if it is too long to quote, the stretch of it closest to the claim. */
export function quoteFrom({ text }: Sentence, claim: Sentence): string {
  if (text.length <= LIMITS.quoteMaxLength) return text;
  let best = { quote: '', shared: -1 };
  for (const { index } of text.matchAll(/(?:\S+\s*){1,3}/g)) {
    const reachesEnd = index + LIMITS.quoteMaxLength >= text.length;
    const stretch = text.slice(index, index + LIMITS.quoteMaxLength);
    const quote = reachesEnd ? stretch : stretch.replace(/\s\S*$/, '');
    const shared = countShared(claim.terms, new Set(contentTerms(quote)));
    if (shared > best.shared) best = { quote, shared };
    if (reachesEnd) break;
  }
  return best.quote;
}

/** The passage among the report's most related sentences, which say who "he" or "the firm" is. */
export function inContext({ report, sentences }: Match, claim: Sentence): string {
  const all = readReport(report).sentences;
  const preceding = sentences.flatMap((sentence) => all[all.indexOf(sentence) - 1] ?? []);
  const related = closestFirst(all, ({ terms }) => countShared(claim.terms, terms) - 1);
  const chosen = new Set(sentences);
  let length = sentences.reduce((sum, { text }) => sum + text.length, 0);
  for (const sentence of [...preceding.slice(0, 1), ...all.slice(0, 1), ...related]) {
    if (chosen.has(sentence) || length + sentence.text.length > CONTEXT_LENGTH) continue;
    chosen.add(sentence);
    length += sentence.text.length;
  }
  return all
    .filter((sentence) => chosen.has(sentence))
    .map(({ text }) => (/[\p{L}\p{N}]$/u.test(text) ? `${text}.` : text))
    .join(' ');
}
