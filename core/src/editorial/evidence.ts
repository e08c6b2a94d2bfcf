// Decides whether a line is supported, and by which passages.
import { newsroomOf } from '../filtering/newsrooms.ts';
import { mainSentences } from './checks/check.ts';
import { NO_PASSAGE } from './checks/closeness.ts';
import { negationFault } from './checks/negation.ts';
import { readAssertions } from './credits.ts';
import { asText, closestFirst, inContext, matchReport, quoteFrom } from './passages.ts';
import { readReport } from './readReport.ts';
import { allTerms, countShared, coverage, readSentence } from './text/terms.ts';

import type { Evidence } from '../contract/story.ts';
import type { Assertion } from './credits.ts';
import type { Match, MatchOptions } from './passages.ts';
import type { SourceSentence } from './readReport.ts';
import type { Sentence } from './text/terms.ts';
import type { Checking, MeaningCheck, Reading, Report } from './types.ts';

/** The check of meaning is the slowest step, so a line is put to it at most this often. */
const READINGS_PER_LINE = 2;
const CITATIONS_TRIED = 2;
/** A sentence of another report must share this many terms with a claim to lend it a word. */
const LENDER_TERMS = 2;

const OTHER_MEANING =
  'The closest passage of the sources does not mean this. Stay closer to its words.';

export interface Verdict {
  evidence: Evidence[];
  /** Why there is no evidence. */
  fault: string | null;
  /** Set on a rewording whose meaning nothing checked: the sentences that it retells, best first. */
  originals?: string[];
}

const newsroomsIn = ({ sentences }: Match): number =>
  new Set(sentences.map(({ report }) => newsroomOf(report))).size;
const isReprint = ({ sentences }: Match): boolean =>
  sentences.some(({ report }) => newsroomOf(report) !== report.publisher);

/** The surest and fullest first, and the newsroom that did the reporting before any reprint. */
export function bestFirst(matches: Match[]): Match[] {
  return [...matches].sort(
    (a, b) =>
      Number(b.isCertain) - Number(a.isCertain) ||
      b.coverage - a.coverage ||
      newsroomsIn(a) - newsroomsIn(b) ||
      a.sentences.length - b.sentences.length ||
      Number(isReprint(a)) - Number(isReprint(b))
  );
}

/** Starts from each of the closest `openings`, and lets the other reports' `sentences` lend to it. */
function matchTogether(
  claim: Sentence,
  sentences: SourceSentence[],
  options: MatchOptions
): Match[] {
  return closestFirst(sentences, ({ terms }) => countShared(claim.terms, terms))
    .slice(0, CITATIONS_TRIED)
    .map((opening) => {
      const lenders = sentences.filter(({ report }) => report !== opening.report);
      return matchReport(claim, opening.report, { ...options, opening, lenders });
    });
}

/** Whether the sentence that is most like the claim says the opposite. */
function isDeniedByClosest(claim: Sentence, sentences: SourceSentence[]): boolean {
  const closest = closestFirst(sentences, ({ terms }) => countShared(claim.terms, terms));
  const most = coverage(claim.terms, closest[0]?.terms ?? new Set());
  return (
    most === 1 &&
    closest
      .filter(({ terms }) => coverage(claim.terms, terms) === most)
      .every((each) =>
        negationFault(claim, {
          sentences: [each],
          terms: each.terms,
          reportTerms: allTerms([each]),
        })
      )
  );
}

/** The cited sentences first. The reports are searched only if those do not do. */
function* attempts(
  { claim, publisher }: Assertion,
  all: Report[],
  cited: SourceSentence[],
  checking: Checking
): Generator<{ matches: Match[]; isCited: boolean }> {
  const reports = all.filter((report) => !publisher || report.publisher === publisher);
  const options = { ...checking, isCredited: publisher !== undefined };
  const own = cited.filter(({ report }) => reports.includes(report));
  yield { matches: matchTogether(claim, own, options), isCited: true };

  const lenders = reports
    .flatMap((report) => readReport(report).sentences)
    .filter(({ terms }) => countShared(claim.terms, terms) >= LENDER_TERMS);
  const matches = reports.map((report) => matchReport(claim, report, options));
  if (reports.length > 1) matches.push(...matchTogether(claim, lenders, options));
  // Among twenty reports, one is always loose enough not to contradict a turned claim.
  const isDenied = isDeniedByClosest(claim, lenders);
  yield { matches: matches.filter(({ fault }) => fault || !isDenied), isCited: false };
}

export async function readMeaning(
  claim: Sentence,
  passage: string,
  meaning: MeaningCheck
): Promise<Reading> {
  const [reading = false] = await meaning.supports([{ passage, claim: claim.text }]);
  return reading;
}

/** The passage that supports an assertion, or the reason why none does. */
async function findSupport(
  assertion: Assertion,
  reports: Report[],
  cited: SourceSentence[],
  checking: Checking
): Promise<Match | string> {
  const { meaning, trustsProofreader } = checking;
  const read = new Set<string>();
  const doubted: { match: Match; passage: string; reading?: Reading }[] = [];
  let reason: string | undefined;
  for (const { matches, isCited } of attempts(assertion, reports, cited, checking)) {
    for (const match of bestFirst(matches.filter(({ fault }) => !fault))) {
      if (match.isCertain || !meaning) return match;
      const passage = asText(inContext(match, isCited));
      if (read.has(passage) || read.size === READINGS_PER_LINE) continue;
      read.add(passage);
      const reading = await readMeaning(match.claim, passage, meaning);
      if (reading === true) return match;
      if (reading) doubted.push({ match, passage, reading });
      reason ??= OTHER_MEANING;
    }
    const [closest] = bestFirst(matches);
    if (closest?.fault !== NO_PASSAGE) reason ??= closest?.fault ?? undefined;
    // The closest passage and no other, since a looser one could hide the fault from the proofreader.
    if (closest?.fault && closest.isGuess)
      doubted.push({ match: closest, passage: asText(inContext(closest, isCited)) });
  }

  if (meaning && doubted.length > 0 && (await trustsProofreader?.())) {
    for (const { match, passage, reading } of doubted) {
      if (reading ?? (await readMeaning(match.claim, passage, meaning))) return match;
    }
  }
  return reason ?? NO_PASSAGE;
}

/** Quotes sentences that support a line together. `joint` tells them from its other passages. */
export function toEvidence(matches: Match[], joint: number): Evidence[] {
  const quotes = matches.flatMap(({ sentences, claim }) =>
    sentences.map((sentence) => ({ url: sentence.report.url, quote: quoteFrom(sentence, claim) }))
  );
  return quotes.length > 1 ? quotes.map((quote) => ({ ...quote, joint })) : quotes;
}

/** Rejects if the check of meaning cannot run, so that the story waits. */
export async function weighClaim(
  text: string,
  reports: Report[],
  checking: Checking = {},
  cited: SourceSentence[] = []
): Promise<Verdict> {
  async function weigh(assertions: Assertion[]): Promise<Verdict> {
    const supports: Match[] = [];
    for (const assertion of assertions) {
      const support = await findSupport(assertion, reports, cited, checking);
      if (typeof support === 'string') return { evidence: [], fault: support };
      supports.push(support);
    }
    const isUnchecked = !checking.meaning && !supports.every(({ isCertain }) => isCertain);
    const originals = supports.flatMap((match) =>
      mainSentences(match.claim, match).map((each) => each.original)
    );
    return { evidence: toEvidence(supports, 1), fault: null, ...(isUnchecked && { originals }) };
  }

  const assertions = readAssertions(text, reports);
  const verdict = await weigh(assertions);
  if (!verdict.fault || !assertions[0]?.publisher) return verdict;
  // One publisher may quote another by name, and then the line is that report's own sentence.
  const quoted = await weigh([{ claim: readSentence(text) }]);
  return quoted.fault ? verdict : quoted;
}
