import { chooseReports } from './chooseReports.ts';
import { gistOf, isNear, loadTold } from './toldStories.ts';
import { whyNotToDraft } from './whyNotToDraft.ts';

import type { Database } from '../../storage/database.ts';
import type { EventReport } from '../eventReports.ts';
import type { Dossier } from './dossier.ts';

const REPORTS_COMPARED = 8;

export const NOTHING_NEW = 'the reports hold nothing new.';

export interface Plan {
  dossier: Dossier;
  /** Why the model is not asked. There are then no reports. */
  declined: string | undefined;
  reports: EventReport[];
  maxStories: 1;
}

const mayRetell = ({ story, development }: Dossier): boolean =>
  !story && development.assessment.isLargePress;

/** Chooses each development's reports, and declines those that would tell a story again. */
export async function planDrafts(db: Database, dossiers: Dossier[]): Promise<Plan[]> {
  const told = await loadTold(
    db,
    dossiers.filter(mayRetell).map(({ development }) => development)
  );

  function whyDeclined(dossier: Dossier, reports: EventReport[]): string | undefined {
    if (!dossier.story && reports.length === 0) return NOTHING_NEW;
    if (!mayRetell(dossier)) return undefined;
    const { id, happenedAt, assessment } = dossier.development;
    const gist = gistOf(reports.slice(0, REPORTS_COMPARED));
    const near = told.filter((story) => isNear(dossier.development, story));
    const reason = whyNotToDraft(dossier, reports, gist, near);
    // The rest of the batch must not retell this one either.
    if (!reason) {
      const { scope, country, arrivals } = assessment;
      told.push({ ...gist, id, scope, country, at: happenedAt, newsrooms: arrivals.length });
    }
    return reason;
  }

  return dossiers.map((dossier) => {
    const reports = chooseReports(dossier);
    const declined = whyDeclined(dossier, reports);
    return { dossier, declined, reports: declined ? [] : reports, maxStories: 1 };
  });
}
