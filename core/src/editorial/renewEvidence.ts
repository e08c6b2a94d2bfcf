import { LIMITS } from '../contract/limits.ts';
import { supportsOf } from '../filtering/withoutPublishers.ts';
import { linesOf, plainTitles, toCard } from './cards.ts';
import { weighClaim } from './evidence.ts';
import { readReport } from './readReport.ts';
import { withSecondPassage } from './secondPassage.ts';

import type { Evidence } from '../contract/story.ts';
import type { Card, Line, MeaningCheck, Report } from './types.ts';

export interface Renewal {
  /** Null when no fact is left, or no headline. It may have fewer facts than a story needs. */
  card: Card | null;
  /** The lines that lost their support. A dropped headline gives way to a source's plain title. */
  dropped: string[];
}

/** A title that has grown to "…, police wrongly said" still holds the quote, so the whole must match. */
function isStillThere({ url, quote }: Evidence, reports: Report[]): boolean {
  return reports
    .filter((report) => report.url === url)
    .flatMap((report) => readReport(report).sentences)
    .some(({ text }) =>
      text.length > LIMITS.quoteMaxLength ? text.includes(quote) : text === quote
    );
}

async function renewLine(
  { text, evidence }: Line,
  reports: Report[],
  meaning?: MeaningCheck
): Promise<Line | undefined> {
  const standing = supportsOf(evidence)
    .filter((support) => support.every((passage) => isStillThere(passage, reports)))
    .flat();
  if (standing.length > 0) {
    const untried =
      standing.length < evidence.length ? reports : reports.filter(({ isNew }) => isNew !== false);
    return withSecondPassage({ text, evidence: standing }, reports, untried, meaning);
  }
  const verdict = await weighClaim(text, reports, { meaning });
  if (verdict.fault || verdict.originals) return undefined;
  return withSecondPassage({ text, evidence: verdict.evidence }, reports, reports, meaning);
}

/**
 * Brings a card's passages into line with all its reports as they are now, with no call to the
 * drafting model. Further passages are not sought in reports whose `isNew` is false.
 */
export async function renewEvidence(
  card: Card,
  reports: Report[],
  meaning?: MeaningCheck
): Promise<Renewal> {
  const lines = linesOf(card);
  const renewed = await Promise.all(lines.map((line) => renewLine(line, reports, meaning)));
  const facts = renewed.slice(1).filter((line) => line !== undefined);
  const headline = renewed[0] ?? plainTitles(card.headline, facts, reports)[0];
  return {
    card: headline && facts.length > 0 ? toCard(headline, facts) : null,
    dropped: lines.filter((_, at) => !renewed[at]).map(({ text }) => text),
  };
}
