import { mainThread, reportsLike, SAME_NEWS, SAME_SUBJECT } from '../mainThread.ts';
import { agreedTerms, bringsNews, isTurnOrFigure, leadingTerms } from '../novelty.ts';
import { isWide } from '../ranking/assess.ts';
import { cluesOf } from '../ranking/placeReport.ts';
import { independentReports } from '../ranking/reprints.ts';
import { UPDATE_WINDOW_MS } from '../selection/splitEvent.ts';
import { isThin } from './storyText.ts';

import type { EventReport } from '../eventReports.ts';
import type { Knowledge } from '../novelty.ts';
import type { Clues } from '../ranking/placeReport.ts';
import type { Dossier } from './dossier.ts';

/** After each failure alone, fewer reports: one of them may be too long, or upset the model. */
const REPORTS_AFTER_FAILURES = [16, 3, 2];

const OPENING_SENTENCES = 3;

/** Those that agree with another newsroom on a new turn or figure, or on two other new words. */
function withAgreedNews(reports: EventReport[], knowledge: Knowledge): EventReport[] {
  const agreed = new Set(
    agreedTerms(reports, 2, OPENING_SENTENCES).filter(
      (term) => !knowledge.some((known) => known.has(term))
    )
  );
  return reports.filter((report) => {
    const terms = new Set(leadingTerms(report, OPENING_SENTENCES)).intersection(agreed);
    return terms.size > 1 || terms.values().some(isTurnOrFigure);
  });
}

/** Leaves out a report of the same deed in another country, which shares all words but the place. */
function withoutStrays(reports: EventReport[]): EventReport[] {
  if (reports.length < 3) return reports;
  const clues = reports.map(cluesOf);
  const mentions = ({ inTitle, inLead }: Clues, code: string): boolean =>
    inTitle.has(code) || inLead.has(code);
  const isStray = (own: Clues): boolean => {
    const others = clues.filter((each) => each !== own);
    const common = [...(others[0]?.inTitle ?? [])].filter((code) =>
      others.every((other) => mentions(other, code))
    );
    return (
      common.some((code) => !mentions(own, code)) &&
      [...own.inTitle].some((code) => !others.some((other) => mentions(other, code)))
    );
  };
  return reports.filter((report) => !isStray(cluesOf(report)));
}

/** The reports that no draft has read and that hold something new, best first. */
export function reportsWithNews({
  development,
  reports,
  knowledge,
}: Pick<Dossier, 'development' | 'reports' | 'knowledge'>): EventReport[] {
  const { drafted, happenedAt, status, assessment } = development;
  const news = reports
    .filter(
      ({ id, revision, at }) =>
        drafted[id]?.revision !== revision && at < happenedAt.getTime() + UPDATE_WINDOW_MS
    )
    .filter((report) => knowledge.length === 0 || bringsNews(report, knowledge));
  if (!assessment.isLargePress) return mainThread(news, 0);
  return isWide(assessment) && status !== 'admitted'
    ? mainThread(withAgreedNews(news, knowledge), SAME_NEWS)
    : withoutStrays(mainThread(news, SAME_SUBJECT));
}

/** A large press's first reports can be a line each. Two more newsrooms may fill the story out. */
export function canBeFilledOut({ development, story, reports }: Dossier): boolean {
  const { assessment, drafted, happenedAt, task } = development;
  if (task || !story || !assessment.isLargePress || !isThin(story)) return false;
  const unread = reports.filter(
    ({ id, at }) => !(id in drafted) && at < happenedAt.getTime() + UPDATE_WINDOW_MS
  );
  return independentReports(unread).length > 1;
}

/**
 * The reports to draft from. The model reads the first few, and all are searched for evidence.
 */
export function chooseReports(dossier: Dossier): EventReport[] {
  const { development, story, reports } = dossier;
  const most = REPORTS_AFTER_FAILURES[development.failures] ?? 1;
  const news = reportsWithNews(dossier).slice(0, most);
  const [lead] = news;
  if (!story || news.length > 1) return news;
  // A lone update may be too short for a draft. With more old reports the model could overlook it.
  const chosen = lead
    ? [
        lead,
        ...reportsLike(
          lead,
          reports.filter((report) => report !== lead),
          0
        ).slice(0, 1),
      ]
    : mainThread(reports, SAME_SUBJECT);
  return chosen.slice(0, most);
}
