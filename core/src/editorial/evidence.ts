import { isAbridgementOf } from './checks/abridgement.ts';
import { mainSentences } from './checks/check.ts';
import { NO_PASSAGE } from './checks/closeness.ts';
import { readAssertions, withCredit } from './credits.ts';
import { inContext, isCopyOf, matchReport, quoteFrom } from './passages.ts';
import { readSentence } from './text/terms.ts';

import type { Evidence } from '../contract/story.ts';
import type { Match } from './passages.ts';
import type { Sentence } from './text/terms.ts';
import type { MeaningCheck, Report } from './types.ts';

/** These caps keep a day's download small and the check of meaning cheap. */
export const MAX_SOURCES = 8;
const SOURCES_PER_CLAIM = 3;

const OTHER_MEANING = 'The closest passage of the sources does not mean this.';

export interface Verdict {
  /** The claim as it may be published: with its speaker put back, if it left one out. */
  text: string;
  evidence: Evidence[];
  /** Why there is no evidence. */
  fault: string | null;
  /** Set on a rewording whose meaning nothing checked: the sentences that it retells, best first. */
  originals?: string[];
}

interface Support extends Match {
  claim: Sentence;
}

/** For one assertion, the passages that passed the exact checks, or why none did. */
interface Search {
  supports: Support[];
  fault: string;
}

/** Closest first, except that each newsroom is heard once before any is heard again. */
function rank(supports: Support[]): Support[] {
  const newsroomOf = ({ report }: Support): string => report.newsroom ?? report.publisher;
  const sorted = [...supports].sort(
    (a, b) => b.coverage - a.coverage || a.sentences.length - b.sentences.length
  );
  const firsts = sorted.filter(
    (support) => sorted.find((other) => newsroomOf(other) === newsroomOf(support)) === support
  );
  return [...new Set([...firsts, ...sorted])];
}

function search(fact: string, reports: Report[], hasMeaningCheck: boolean): Search[] {
  const whole = readSentence(fact);
  return readAssertions(fact, reports).map((assertion) => {
    const matches = reports.map((report): Support => {
      const isCredited = report.publisher === assertion.publisher;
      const claim = isCredited ? assertion.claim : whole;
      return { ...matchReport(claim, report, { hasMeaningCheck, isCredited }), claim };
    });
    const supports = rank(matches.filter(({ fault }) => !fault));
    const [closest] = matches.sort((a, b) => b.coverage - a.coverage);
    return {
      supports,
      fault: supports.length > 0 ? OTHER_MEANING : (closest?.fault ?? NO_PASSAGE),
    };
  });
}

/** Each assertion gets its best few passages, and each further report one, up to the cap. */
function shortlist(searches: Search[]): Support[] {
  const listed = new Set<Report>();
  return searches
    .flatMap(({ supports }) => supports.map((support, place) => ({ support, place })))
    .sort((a, b) => a.place - b.place)
    .filter(({ support: { report }, place }) => {
      if (listed.has(report)) return place < SOURCES_PER_CLAIM;
      if (place > 0 && listed.size >= MAX_SOURCES) return false;
      listed.add(report);
      return true;
    })
    .map(({ support }) => support);
}

async function confirm(supports: Support[], meaning?: MeaningCheck): Promise<Set<Support>> {
  const confirmed = new Set(supports);
  const reworded = supports.filter(
    ({ claim, sentences }) => !sentences.some((sentence) => isCopyOf(claim, sentence))
  );
  if (!meaning || reworded.length === 0) return confirmed;

  const answers = await meaning.supports(
    reworded.map((support) => ({
      passage: inContext(support, support.claim),
      claim: support.claim.text,
    }))
  );
  reworded.forEach((support, at) => {
    if (!answers[at]) confirmed.delete(support);
  });
  return confirmed;
}

function toEvidence({ report, sentences, claim }: Support): Evidence[] {
  return sentences.map((sentence) => ({ url: report.url, quote: quoteFrom(sentence, claim) }));
}

const onlyShortens = ({ claim, sentences }: Support): boolean =>
  sentences.some((sentence) => isAbridgementOf(claim, sentence));

const retoldSentences = (support: Support): string[] =>
  mainSentences(support.claim, support).map(({ text }) => text);

/** Rejects if the check of meaning cannot run, so that the story waits. */
export async function weighClaims(
  claims: string[],
  reports: Report[],
  meaning?: MeaningCheck
): Promise<Verdict[]> {
  const searchesByClaim = claims.map((claim) => search(claim, reports, meaning !== undefined));
  const confirmed = await confirm(shortlist(searchesByClaim.flat()), meaning);
  const standing = ({ supports }: Search): Support[] =>
    supports.filter((each) => confirmed.has(each));

  return searchesByClaim.map((searches, at) => {
    const text = claims[at] ?? '';
    const failed = searches.find((each) => standing(each).length === 0);
    if (failed) return { text, evidence: [], fault: failed.fault };

    const supports = searches.flatMap(standing);
    const speaker = supports.every((each) => each.speaker) ? supports[0]?.speaker : undefined;
    const evidence = supports.filter((each) => each.speaker === speaker).flatMap(toEvidence);
    const isUnchecked = !meaning && !searches.every((each) => standing(each).some(onlyShortens));
    return {
      text: speaker ? withCredit(text, speaker) : text,
      evidence,
      fault: null,
      ...(isUnchecked && { originals: supports.flatMap(retoldSentences) }),
    };
  });
}

/**
 * The passages that support each claim, with no call to the drafting model. An empty list means
 * unsupported. A claim that joins a report's title and text gets a quote from each.
 */
export async function findEvidence(
  claims: string[],
  reports: Report[],
  meaning?: MeaningCheck
): Promise<Evidence[][]> {
  const verdicts = await weighClaims(claims, reports, meaning);
  return verdicts.map(({ text, evidence }, at) => (text === claims[at] ? evidence : []));
}
