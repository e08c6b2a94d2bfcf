import { LRUCache } from 'lru-cache';

import { weighTerms } from './grouping/cluster.ts';
import { termLikeness } from './grouping/likeness.ts';
import { isPlain } from './ranking/tone.ts';

import type { EventReport } from './eventReports.ts';
import type { Wording } from './grouping/cluster.ts';

/** Reports this alike are on one subject. */
export const SAME_SUBJECT = 0.3;
/** Reports this alike give the same news. */
export const SAME_NEWS = 0.42;
/** Closer than this is a rewritten copy, which shows no more agreement. */
const FULL_AGREEMENT = 0.55;
/** Comparing each report with each other is quadratic, so only the newest so many may lead. */
const MAX_COMPARED = 50;
const CORE_REPORTS = 3;

/** A big event is read again for each article that joins it. */
const termsByText = new LRUCache<string, Map<string, number>, Wording>({
  max: 2000,
  memoMethod: (_text, _stale, { context: report }) => weighTerms(report),
});

export const termsOf = (report: Wording): Map<string, number> =>
  termsByText.memo(`${report.title}\n${report.text}`, { context: report });

/** The reports that are at least so like `lead`, closest first. Plain, full reports go before others. */
export function reportsLike(
  lead: EventReport,
  reports: EventReport[],
  leastLikeness: number
): EventReport[] {
  const leadTerms = termsOf(lead);
  return reports
    .map((report) => ({
      report,
      likeness: report === lead ? 1 : termLikeness(termsOf(report), leadTerms),
    }))
    .filter(({ likeness }) => likeness >= leastLikeness)
    .map(({ report, likeness }) => ({
      report,
      rank: report.text && isPlain(report) ? likeness : likeness / 2,
    }))
    .sort((a, b) => b.rank - a.rank)
    .map(({ report }) => report);
}

/**
 * The report that other newsrooms agree with most, and those like it, best first. This leaves out
 * the side stories and the strays that a big event gathers.
 */
export function mainThread(reports: EventReport[], leastLikeness: number): EventReport[] {
  if (reports.length < 2) return reports;
  const peers = reports
    .slice(-MAX_COMPARED)
    .map((report) => ({ report, terms: termsOf(report), agreement: 0 }));
  for (const [index, one] of peers.entries()) {
    for (const other of peers.slice(0, index)) {
      if (one.report.newsroom === other.report.newsroom) continue;
      const agreement = Math.min(FULL_AGREEMENT, termLikeness(one.terms, other.terms)) ** 3;
      one.agreement += agreement;
      other.agreement += agreement;
    }
  }
  const lead = peers.reduce((best, peer) => (peer.agreement >= best.agreement ? peer : best));
  // A report in other words than the lead's may still be close to those that agree with it.
  const core = reportsLike(lead.report, reports, SAME_NEWS).slice(0, CORE_REPORTS);
  return [...new Set(core.flatMap((report) => reportsLike(report, reports, leastLikeness)))];
}
