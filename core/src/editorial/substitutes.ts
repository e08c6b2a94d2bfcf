// The phone cannot check what a rewording means, so the publisher's own words take its place.
import { LIMITS } from '../contract/limits.ts';
import { weighClaim } from './evidence.ts';
import { namesIn } from './text/names.ts';
import { inWordsOf } from './text/nearMeanings.ts';
import { coverage, readSentence } from './text/terms.ts';
import {
  isLabelled,
  isPlainTitle,
  pointsBack,
  standsAlone,
  wordingFault,
} from './wording/wording.ts';

import type { Line, Report } from './types.ts';

/** A text with less of a line's terms says something else. */
const SAME_SHARE = 0.7;
const TITLE_BREAK = /[:;] | [-–—|] /;

function saysTheSame(line: string, other: string): boolean {
  const { terms } = readSentence(other);
  return coverage(inWordsOf(terms, readSentence(line)).terms, terms) >= SAME_SHARE;
}

function canReplace(fact: string, sentence: string): boolean {
  const { terms } = readSentence(sentence);
  const lacksName = namesIn(readSentence(fact).tokens).some(
    (name) => !name.some(({ term }) => terms.has(term))
  );
  // If the writer had to fetch a name, the sentence's "the minister" may stand for it.
  const isClear = lacksName ? standsAlone(sentence) : !pointsBack(sentence) || pointsBack(fact);
  return isClear && saysTheSame(fact, sentence) && !wordingFault(sentence);
}

/** The one of a fact's source sentences that says the same and can be read alone, a title last. */
export async function sentenceFor(
  fact: string,
  originals: string[],
  reports: Report[]
): Promise<Line | undefined> {
  const titles = originals.filter((text) => reports.some(({ title }) => title.trim() === text));
  const candidates = [
    ...originals.filter((text) => !titles.includes(text)),
    ...titles.filter((title) => !isLabelled(title)),
  ];
  for (const text of candidates.filter((sentence) => canReplace(fact, sentence))) {
    const { evidence, fault } = await weighClaim(text, reports);
    if (!fault) return { text, evidence };
  }
  return undefined;
}

/**
 * The part of a title that says what a headline does, as "Orla buys Finlo" in "Big deal: Orla buys
 * Finlo". The rest of the title may name a speaker or deny it, so the report's text must agree.
 */
export async function titlePartFor(headline: string, reports: Report[]): Promise<Line | undefined> {
  for (const report of reports) {
    const title = report.title.trim();
    const text = title
      .split(TITLE_BREAK)
      .find((part) => part !== title && /^\p{Lu}/u.test(part) && saysTheSame(headline, part));
    if (!text || !isPlainTitle(text) || title.length > LIMITS.quoteMaxLength) continue;
    const verdicts = await Promise.all(
      [{ title: '' }, { text: '' }].map((blank) => weighClaim(text, [{ ...report, ...blank }]))
    );
    if (verdicts.every(({ fault }) => !fault))
      return { text, evidence: [{ url: report.url, quote: title }] };
  }
  return undefined;
}
