import { isTeaser } from '@evenbrief/core/editorial/wording/teasers';

import { weighTerms } from '../grouping/cluster.ts';
import { termLikeness } from '../grouping/likeness.ts';
import { bringsNews } from '../novelty.ts';
import { isLurid } from '../ranking/consequence.ts';

import type { EventReport } from '../eventReports.ts';
import type { Dossier } from './dossier.ts';

const MAX_REPORTS = 16;
/** Comparing each report with each other is quadratic, so only the newest so many take part. */
const MAX_COMPARED = 80;
/** After each failure alone, fewer reports: one of them may be too long, or upset the model. */
const REPORTS_AFTER_FAILURES = [MAX_REPORTS, 3, 2];

/** The report that most other newsrooms agree with, then those most like it. */
function aroundTheLead(reports: EventReport[], leads: EventReport[]): EventReport[] {
  if (reports.length < 2) return reports;
  const weighed = reports.map((report) => ({
    report,
    terms: weighTerms(report),
    plainness: isTeaser(report.title) || isLurid(report) || !report.text ? 0.5 : 1,
    canLead: leads.includes(report),
  }));
  const peers = weighed.filter(({ canLead }) => canLead).slice(-MAX_COMPARED);
  const agreement = peers.map(({ report, terms, plainness }) => {
    const others = peers.filter((peer) => peer.report.newsroom !== report.newsroom);
    return (
      plainness * others.reduce((sum, peer) => sum + termLikeness(terms, peer.terms) ** 2, 0.01)
    );
  });
  const lead =
    peers[agreement.lastIndexOf(Math.max(...agreement))]?.terms ?? new Map<string, number>();
  return weighed
    .map(({ report, terms, plainness, canLead }) => ({
      report,
      rank: (canLead ? 2 : 1) * plainness * termLikeness(terms, lead),
    }))
    .sort((a, b) => b.rank - a.rank)
    .map(({ report }) => report);
}

/** The reports to draft from, best first. The model reads the first few, and all are searched for evidence. */
export function chooseReports({ development, reports, knowledge }: Dossier): EventReport[] {
  const news = reports.filter(
    (report) =>
      development.drafted[report.id]?.revision !== report.revision && bringsNews(report, knowledge)
  );
  return aroundTheLead(reports, news.length > 0 ? news : reports).slice(
    0,
    REPORTS_AFTER_FAILURES[development.failures] ?? 1
  );
}
