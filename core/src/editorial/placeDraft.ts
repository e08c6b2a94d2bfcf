import { readReport } from './readReport.ts';
import { contentTerms, countShared, coverage, readSentence } from './text/terms.ts';

import type { Draft } from './answer.ts';
import type { Assignment, Report } from './types.ts';

/** A cited report wins a tie, and no more: small models often miscount their sources. */
const CITATION_WEIGHT = 0.1;
const SAME_EVENT = { sharedTerms: 3, share: 0.35 };
const SAME_EVENT_IF_CITED = { sharedTerms: 2, share: 0.2 };

export interface Placement {
  assignment: Assignment;
  /** The reports of the one event that the draft is about. Only these can support it. */
  reports: Report[];
}

function reportsOfEvent(anchor: Report, assignment: Assignment, cited: Report[]): Report[] {
  if (assignment.maxStories === 1 && !assignment.subject) return assignment.reports;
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

/** Finds the event that a draft is about from its words. Null if there are no reports. */
export function placeDraft(
  draft: Draft,
  assignments: Assignment[],
  shown: Report[]
): Placement | null {
  const claims = [draft.headline, ...draft.facts].map(readSentence);
  const cited = draft.sourceIdx.flatMap((index) => shown[index] ?? []);

  let best: { assignment: Assignment; report: Report; score: number } | undefined;
  for (const assignment of assignments) {
    for (const report of assignment.reports) {
      const { terms } = readReport(report);
      // Squared, so that holding one claim whole counts for more than a few words of each.
      const fit = claims.reduce((sum, claim) => sum + coverage(claim.terms, terms) ** 2, 0);
      const score = fit + (cited.includes(report) ? CITATION_WEIGHT : 0);
      if (!best || score > best.score) best = { assignment, report, score };
    }
  }
  if (!best) return null;
  return {
    assignment: best.assignment,
    reports: reportsOfEvent(best.report, best.assignment, cited),
  };
}
