import { isSameLine } from './cards.ts';
import { isOneEvent } from './chooseSentences.ts';
import { readReport } from './readReport.ts';
import { allTerms, contentTerms, countShared, coverage, readSentence } from './text/terms.ts';

import type { Draft } from './answer.ts';
import type { Shown } from './prompt.ts';
import type { Assignment, Report } from './types.ts';

/** A listed report wins a tie, and no more: small models often miscount their sources. */
const LISTING_WEIGHT = 0.1;
/** A line copied from an assignment's published story outweighs any likeness of words. */
const KEPT_LINE_WEIGHT = 2;
const SAME_EVENT = { sharedTerms: 3, share: 0.35 };
const SAME_EVENT_IF_CITED = { sharedTerms: 2, share: 0.2 };

export interface Placement {
  assignment: Assignment;
  /** The reports of the one event that the draft is about. Only these can support it. */
  reports: Report[];
}

function reportsOfEvent(anchor: Report, assignment: Assignment, cited: Report[]): Report[] {
  if (isOneEvent(assignment)) return assignment.reports;
  // Every report about a city names the city, so that says nothing about the event.
  const subject = contentTerms(assignment.subject ?? '');
  const anchorTerms = [...readReport(anchor).terms].filter((term) => !subject.includes(term));
  return assignment.reports.filter((report) => {
    const { terms } = readReport(report);
    const least =
      cited.includes(anchor) && cited.includes(report) ? SAME_EVENT_IF_CITED : SAME_EVENT;
    const needed = Math.max(
      least.sharedTerms,
      least.share * Math.min(anchorTerms.length, terms.size)
    );
    return report === anchor || countShared(anchorTerms, terms) >= needed;
  });
}

/** Finds the event that a draft is about from its words and citations. Null if there are no reports. */
export function placeDraft(
  draft: Draft,
  assignments: Assignment[],
  shown: Shown
): Placement | null {
  const lines = [draft.headline, ...draft.facts].map(({ text, cites }) => ({
    ...readSentence(text),
    cited: cites.flatMap((number) => shown.sentences.get(number) ?? []),
  }));
  const listed = draft.sourceIdx.flatMap((index) => shown.reports[index] ?? []);

  function fitOf(report: Report): number {
    // Squared, so that holding one line whole counts for more than a few words of each.
    return lines.reduce(
      (sum, { terms, cited }) => {
        const citedTerms = allTerms(cited.filter((sentence) => sentence.report === report));
        return (
          sum + coverage(terms, readReport(report).terms) ** 2 + coverage(terms, citedTerms) ** 2
        );
      },
      listed.includes(report) ? LISTING_WEIGHT : 0
    );
  }

  let best: { assignment: Assignment; report: Report; score: number } | undefined;
  for (const assignment of assignments) {
    const published = assignment.soFar
      ? [assignment.soFar.headline, ...assignment.soFar.facts]
      : [];
    const kept = lines.filter(({ text }) => published.some((line) => isSameLine(line, text)));
    for (const report of assignment.reports) {
      const score = fitOf(report) + KEPT_LINE_WEIGHT * kept.length;
      if (!best || score > best.score) best = { assignment, report, score };
    }
  }
  if (!best) return null;
  const cited = [...listed, ...lines.flatMap((line) => line.cited.map(({ report }) => report))];
  return {
    assignment: best.assignment,
    reports: reportsOfEvent(best.report, best.assignment, cited),
  };
}
