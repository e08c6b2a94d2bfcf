import { eq, inArray } from 'drizzle-orm';

import { developments } from '../../storage/schema/events.ts';
import { stories } from '../../storage/schema/stories.ts';
import { loadReports } from '../eventReports.ts';
import { knowledgeOf } from '../novelty.ts';

import type { Database } from '../../storage/database.ts';
import type { Development } from '../../storage/schema/events.ts';
import type { StoryRow } from '../../storage/schema/stories.ts';
import type { EventReport } from '../eventReports.ts';
import type { Knowledge } from '../novelty.ts';

/** All that is needed to write or revise one development's story. */
export interface Dossier {
  development: Development;
  story: StoryRow | null;
  /** Oldest first. */
  reports: EventReport[];
  /** The event's other stories, oldest first, withdrawn ones included. */
  others: { development: Development; story: StoryRow }[];
  knowledge: Knowledge;
}

export async function loadDossiers(db: Database, wanted: Development[]): Promise<Dossier[]> {
  const eventIds = wanted.map(({ eventId }) => eventId);
  const [reports, written] = await Promise.all([
    loadReports(db, eventIds),
    db
      .select({ development: developments, story: stories })
      .from(developments)
      .innerJoin(stories, eq(stories.id, developments.id))
      .where(inArray(developments.eventId, eventIds))
      .orderBy(stories.publishedAt, stories.id),
  ]);

  return wanted.map((development) => {
    const ofEvent = written.filter((each) => each.development.eventId === development.eventId);
    return {
      development,
      story: ofEvent.find(({ story }) => story.id === development.id)?.story ?? null,
      reports: (reports.get(development.eventId) ?? []).filter(
        ({ id }) => id in development.reports
      ),
      others: ofEvent.filter(({ story }) => story.id !== development.id),
      knowledge: knowledgeOf(ofEvent.map((each) => each.development)),
    };
  });
}
