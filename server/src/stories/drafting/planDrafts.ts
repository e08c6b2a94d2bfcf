import { chooseReports } from './chooseReports.ts';
import { findKinship } from './retellings.ts';
import { gistOf, isNear, loadTold } from './toldStories.ts';

import type { Database } from '../../storage/database.ts';
import type { EventReport } from '../eventReports.ts';
import type { Dossier } from './dossier.ts';
import type { Kinship } from './retellings.ts';

const REPORTS_COMPARED = 8;

export const NOTHING_NEW = 'the reports hold nothing new.';

export interface Plan {
  dossier: Dossier;
  kinship: Kinship;
  /** None if it is declined. */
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

  function kinshipOf(dossier: Dossier, reports: EventReport[]): Kinship {
    if (!dossier.story && reports.length === 0) return { declined: NOTHING_NEW };
    if (!mayRetell(dossier)) return {};
    const { id, score, happenedAt, assessment } = dossier.development;
    const gist = gistOf(reports.slice(0, REPORTS_COMPARED));
    const near = told.filter((story) => isNear(dossier.development, story));
    const kinship = findKinship(dossier, reports, gist, near);
    // The rest of the batch must not retell this one either.
    if (!kinship.declined) {
      const { scope, country, arrivals } = assessment;
      told.push({
        ...gist,
        id,
        scope,
        country,
        at: happenedAt,
        newsrooms: arrivals.length,
        isShown: false,
        significance: score,
      });
    }
    return kinship;
  }

  return dossiers.map((dossier) => {
    const reports = chooseReports(dossier);
    const kinship = kinshipOf(dossier, reports);
    return { dossier, kinship, reports: kinship.declined ? [] : reports, maxStories: 1 };
  });
}
