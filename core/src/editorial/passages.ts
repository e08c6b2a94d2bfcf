// Finds the sentences that a claim retells, and runs the exact checks on them.
import { LIMITS } from '../contract/limits.ts';
import { isAbridgementOf } from './checks/abridgement.ts';
import { attributionFault, dropsRoutineSpeaker, isSpeech } from './checks/attribution.ts';
import { closenessFault, NO_PASSAGE } from './checks/closeness.ts';
import { figureFault, movedFigureFault } from './checks/figures.ts';
import { hedgeFault } from './checks/hedges.ts';
import { identityFault } from './checks/identity.ts';
import { dateFault, quotationFault } from './checks/literals.ts';
import { actorFault, nameFault } from './checks/names.ts';
import { negationFault } from './checks/negation.ts';
import {
  concessionFault,
  oldDateFault,
  rebuttalFault,
  testimonyFault,
} from './checks/omissions.ts';
import { GRAVE_TERMS, outcomeFault } from './checks/outcomes.ts';
import { leansBack, readReport } from './readReport.ts';
import { replaceRelativeDays } from './text/days.ts';
import { inNamesOf, inWordsOf } from './text/nearMeanings.ts';
import { shorten } from './text/shorten.ts';
import { allTerms, contentTerms, countShared, coverage, readSentence } from './text/terms.ts';

import type { Check, Passage } from './checks/check.ts';
import type { SourceSentence } from './readReport.ts';
import type { Sentence } from './text/terms.ts';
import type { Token } from './text/tokens.ts';
import type { Checking, Report } from './types.ts';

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
const CHECKS_AS_MEANT: Check[] = [
  negationFault,
  identityFault,
  testimonyFault,
  concessionFault,
  rebuttalFault,
  oldDateFault,
];

const KEY_WORD_WEIGHT = 3;
const MAX_SENTENCES = 4;
/** A sentence with this much of a claim is not joined by another for one ordinary word. */
const ENOUGH_ALONE = 0.75;
const OPENINGS_TRIED = 2;
const CONTEXT_LENGTH = 900;

/** Sentences offered in support of a claim, the closest first, and what the exact checks found. */
export interface Match {
  claim: Sentence;
  sentences: SourceSentence[];
  /** The share of the claim's terms that they have. */
  coverage: number;
  fault: string | null;
  /** The fault rests on a guess at the grammar, which a long sentence can mislead. */
  isGuess?: boolean;
  /** The claim is one of them, whole or safely shortened, so its meaning needs no check. */
  isCertain: boolean;
}

export interface MatchOptions extends Checking {
  /** The claim was given as this publisher's word, which is attribution enough. */
  isCredited?: boolean;
  /** The sentence to start from, in place of the report's closest. */
  opening?: SourceSentence;
  /** Sentences of other reports that may lend what this one lacks, such as a name or an age. */
  lenders?: SourceSentence[];
}

export function closestFirst<Each extends Sentence>(
  sentences: Each[],
  weigh: (sentence: Each) => number
): Each[] {
  return sentences
    .map((sentence) => ({ sentence, weight: weigh(sentence) }))
    .filter(({ weight }) => weight > 0)
    .sort((a, b) => b.weight - a.weight || a.sentence.terms.size - b.sentence.terms.size)
    .map(({ sentence }) => sentence);
}

const isKey = ({ kind, term }: Token): boolean => kind !== 'word' || GRAVE_TERMS.has(term);

/** Adds the sentences that supply at least `leastWords` of what `first` lacks. */
function complete(
  first: SourceSentence,
  claim: Sentence,
  candidates: SourceSentence[],
  leastWords: number
): SourceSentence[] {
  const chosen = [first];
  while (chosen.length < MAX_SENTENCES) {
    const missing = claim.tokens.filter(
      ({ term }) => term && !chosen.some(({ terms }) => terms.has(term))
    );
    const [next] = closestFirst(candidates, ({ terms, report }) => {
      const supplied = missing
        .filter(({ term }) => terms.has(term))
        .reduce((sum, token) => sum + (isKey(token) ? KEY_WORD_WEIGHT : 1), 1 - leastWords);
      // A line that rests on one publisher outlives the muting of every other.
      return supplied > 0 && report === first.report ? supplied + 1 / 2 : supplied;
    });
    if (!next) break;
    chosen.push(next);
  }
  return chosen.sort(
    (a, b) => countShared(claim.terms, b.terms) - countShared(claim.terms, a.terms)
  );
}

/** The sentence with "tomorrow" read as the weekday or date that the claim gives, if they agree. */
function withDaysOf(claim: Sentence, sentence: SourceSentence): SourceSentence {
  if (!claim.tokens.some(({ kind }) => kind === 'date')) return sentence;
  const gives = (name: string): boolean => claim.terms.has(`@${name.toLowerCase()}`);
  const text = replaceRelativeDays(
    sentence.text,
    sentence.report,
    ({ weekday, day, month }, words) => {
      const date = [gives(weekday) ? weekday : [], gives(month) ? `${day} ${month}` : []].flat();
      const hours = /night|morning|afternoon|evening/.exec(words) ?? [];
      return date.length > 0 ? ['on', ...date, ...hours].join(' ') : words;
    }
  );
  return text === sentence.text ? sentence : { ...sentence, ...readSentence(text) };
}

function firstFault(checks: Check[], claim: Sentence, passage: Passage): string | null {
  return checks.reduce<string | null>((fault, check) => fault ?? check(claim, passage), null);
}

function judge(
  written: Sentence,
  passage: Passage,
  { meaning, isProofread, isCredited }: MatchOptions
): Pick<Match, 'fault' | 'isGuess' | 'isCertain'> {
  const claim = inWordsOf(passage.terms, written);
  const sure =
    firstFault(CHECKS_AS_WRITTEN, written, passage) ?? firstFault(CHECKS_AS_MEANT, claim, passage);
  if (sure) return { fault: sure, isCertain: false };
  const guess =
    movedFigureFault(written, passage) ?? actorFault(claim, passage) ?? hedgeFault(claim, passage);
  if (guess) return { fault: guess, isGuess: true, isCertain: false };
  const loose = meaning ? null : closenessFault(claim, passage);
  if (loose) return { fault: loose, isCertain: false };

  const unattributed = isCredited ? null : attributionFault(claim, passage);
  if (!unattributed) {
    const isCertain = passage.sentences.some((each) =>
      isAbridgementOf(written, each, passage.dateline)
    );
    return { fault: null, isCertain };
  }
  // The proofreader decides whether it was needed. The phone publishes the source's own sentence.
  const isLeftOpen = (isProofread || !meaning) && dropsRoutineSpeaker(claim, passage);
  return { fault: isLeftOpen ? null : unattributed, isGuess: true, isCertain: false };
}

function isCopyOf(claim: Sentence, { text, tokens }: Sentence): boolean {
  return (
    !isSpeech(text) &&
    tokens.length === claim.tokens.length &&
    tokens.every(
      ({ written }, at) => written.toLowerCase() === claim.tokens[at]?.written.toLowerCase()
    )
  );
}

/** The closest that one report comes to supporting a claim. */
export function matchReport(written: Sentence, report: Report, options: MatchOptions): Match {
  // A question asserts nothing.
  const statementsIn = (sentences: SourceSentence[]): SourceSentence[] =>
    sentences.filter(({ text }) => !text.endsWith('?')).map((each) => withDaysOf(written, each));
  const own = statementsIn(readReport(report).sentences);
  const candidates = [...own, ...statementsIn(options.lenders ?? [])];
  const offered = allTerms(candidates);
  const claim = inNamesOf(offered, written);
  const sought = inWordsOf(offered, claim).terms;
  const unrelated: Match = {
    claim: written,
    sentences: [],
    coverage: 0,
    fault: NO_PASSAGE,
    isCertain: false,
  };
  if (coverage(sought, offered) < LEAST_COVERAGE) return unrelated;

  const openings = options.opening
    ? own.filter(({ position }) => position === options.opening?.position)
    : closestFirst(own, ({ terms }) => countShared(sought, terms));
  let closest: Match | undefined;
  for (const opening of openings.slice(0, OPENINGS_TRIED)) {
    if (isCopyOf(claim, opening)) {
      return { claim: written, sentences: [opening], coverage: 1, fault: null, isCertain: true };
    }
    const retelling = inWordsOf(opening.terms, claim);
    const isEnough = !options.opening && coverage(retelling.terms, opening.terms) >= ENOUGH_ALONE;
    const sentences = complete(opening, retelling, candidates, isEnough ? 2 : 1);
    const reportTerms = allTerms(
      [...new Set(sentences.map((each) => each.report))].flatMap(
        (each) => readReport(each).sentences
      )
    );
    const passage = {
      sentences,
      terms: allTerms(sentences),
      reportTerms,
      dateline: sentences[0]?.report,
    };
    const match = {
      claim: written,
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
export function quoteFrom({ original: text }: SourceSentence, claim: Sentence): string {
  if (text.length <= LIMITS.quoteMaxLength) return text;
  let best = { quote: '', shared: -1 };
  for (const { index } of text.matchAll(/(?:\S+\s*){1,3}/g)) {
    const quote = shorten(text.slice(index), LIMITS.quoteMaxLength, '');
    const shared = countShared(claim.terms, new Set(contentTerms(quote)));
    if (shared > best.shared) best = { quote, shared };
    if (index + LIMITS.quoteMaxLength >= text.length) break;
  }
  return best.quote;
}

/** Sentences as one text for the check of meaning, in the order in which they were published. */
export function asText(sentences: SourceSentence[]): string {
  const reports = sentences.map(({ report }) => report);
  return [...sentences]
    .sort(
      (a, b) => reports.indexOf(a.report) - reports.indexOf(b.report) || a.position - b.position
    )
    .map(({ text }) => (/[\p{L}\p{N}]$/u.test(text) ? `${text}.` : text))
    .join(' ');
}

/**
 * The passage with the sentences of its report that say who "he" or "the firm" is. Reading time
 * grows with length, so a `cited` passage gets only the sentence that its pronoun points to.
 */
export function inContext({ claim, sentences }: Match, isCited: boolean): SourceSentence[] {
  const [closest] = sentences;
  if (!closest) return [];
  const all = readReport(closest.report).sentences;
  const related = closestFirst(all, ({ terms }) => countShared(claim.terms, terms) - 1);
  const chosen = [...sentences];
  let length = sentences.reduce((sum, { text }) => sum + text.length, 0);
  const before = all[closest.position - 1];
  const wanted = isCited
    ? [leansBack(closest.text) ? before : undefined]
    : [before, all[0], ...related];
  for (const sentence of wanted) {
    if (!sentence || length + sentence.text.length > CONTEXT_LENGTH) continue;
    if (
      chosen.some(
        ({ report, position }) => report === sentence.report && position === sentence.position
      )
    )
      continue;
    chosen.push(sentence);
    length += sentence.text.length;
  }
  return chosen;
}
