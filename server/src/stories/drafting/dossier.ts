import { isDeepStrictEqual } from 'node:util';

import { eq, inArray } from 'drizzle-orm';
import { Counter } from 'prom-client';

import { developments, storyDecisions } from '../../storage/schema/events.ts';
import { stories } from '../../storage/schema/stories.ts';
import { loadReports } from '../eventReports.ts';
import { withEventsLocked } from '../lockEvents.ts';
import { knowledgeOf } from '../novelty.ts';
import { storable } from '../storable.ts';

import type { Context } from '../../services.ts';
import type { Database } from '../../storage/database.ts';
import type { Development } from '../../storage/schema/events.ts';
import type { StoryRow } from '../../storage/schema/stories.ts';
import type { EventReport } from '../eventReports.ts';
import type { Knowledge } from '../novelty.ts';
import type { Refusal } from '@evenbrief/core/editorial/types';

const decisions = new Counter({
  name: 'evenbrief_story_decisions_total',
  help: 'What became of drafts and of checks against edited sources',
  labelNames: ['outcome'],
});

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

export interface Decision {
  outcome: 'Published' | 'Updated' | 'Corrected' | 'Unchanged' | 'Refused' | 'Failed' | 'Withdrawn';
  detail: string;
  refusals?: Refusal[];
}

export async function loadDossiers(db: Database, wanted: Development[]): Promise<Dossier[]> {
  const eventIds = wanted.map(({ eventId }) => eventId);
  const reports = await loadReports(db, eventIds);
  const written = await db
    .select({ development: developments, story: stories })
    .from(developments)
    .innerJoin(stories, eq(stories.id, developments.id))
    .where(inArray(developments.eventId, eventIds))
    .orderBy(stories.publishedAt, stories.id);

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

/** The result of slow work on a dossier, ready to be committed. */
export interface Change {
  dossier: Dossier;
  write(transaction: Database): Promise<void>;
}

/**
 * Writes each change, unless its development changed meanwhile: it was withdrawn, its event merged,
 * or another worker got there first. Whatever is then still due is done again.
 */
export function commit(context: Context, ...changes: Change[]): Promise<void> {
  return withEventsLocked(context.db, async (db) => {
    const ids = changes.map(({ dossier }) => dossier.development.id);
    const current = await db.select().from(developments).where(inArray(developments.id, ids));
    for (const { dossier, write } of changes) {
      if (current.some((row) => isDeepStrictEqual(row, dossier.development))) await write(db);
    }
  });
}

export async function updateDevelopment(
  db: Database,
  id: string,
  columns: Partial<Development>
): Promise<void> {
  await db.update(developments).set(columns).where(eq(developments.id, id));
}

export async function recordDecision(
  db: Database,
  storyId: string,
  decidedAt: Date,
  { outcome, detail, refusals = [] }: Decision
): Promise<void> {
  await db
    .insert(storyDecisions)
    .values({ storyId, decidedAt, ...storable({ outcome: `${outcome}: ${detail}`, refusals }) });
  decisions.inc({ outcome: outcome.toLowerCase() });
}
