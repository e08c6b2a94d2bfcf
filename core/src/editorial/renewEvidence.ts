import { LIMITS } from '../contract/limits.ts';
import { supportsOf } from '../filtering/withoutPublishers.ts';
import { linesOf, plainTitles, toCard } from './cards.ts';
import { weighClaim } from './evidence.ts';
import { readReport } from './readReport.ts';
import { withSecondPassages } from './secondPassage.ts';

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

/** The line itself if nothing has changed, and undefined if nothing supports it any more. */
async function renewLine(
  line: Line,
  reports: Report[],
  meaning?: MeaningCheck
): Promise<Line | undefined> {
  const { text, evidence } = line;
  const standing = supportsOf(evidence)
    .filter((support) => support.every((passage) => isStillThere(passage, reports)))
    .flat();
  if (standing.length > 0)
    return standing.length === evidence.length ? line : { ...line, evidence: standing };
  const verdict = await weighClaim(text, reports, { meaning });
  return verdict.fault || verdict.originals ? undefined : { ...line, evidence: verdict.evidence };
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
  const dropped = lines.filter((_, at) => !renewed[at]).map(({ text }) => text);
  if (!headline || facts.length === 0) return { card: null, dropped };

  const untried = (line: Line): Report[] =>
    lines.includes(line) ? reports.filter(({ isNew }) => isNew !== false) : reports;
  const [first = headline, ...rest] = await withSecondPassages(
    [headline, ...facts],
    reports,
    untried,
    meaning
  );
  // A spare line may retell a line that was dropped, and a new draft is then due anyway.
  const spareLines = facts.length < card.facts.length ? [] : (card.spareLines ?? []);
  const spared = await Promise.all(spareLines.map((line) => renewLine(line, reports, meaning)));
  const lostSpares = spareLines.filter(({ isHeadline }, at) => !spared[at] && !isHeadline);
  return {
    card: toCard(
      first,
      rest,
      spared.filter((line) => line !== undefined)
    ),
    dropped: [...dropped, ...lostSpares.map(({ text }) => text)],
  };
}
