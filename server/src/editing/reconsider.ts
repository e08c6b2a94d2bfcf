import { LIMITS } from '@evenbrief/core/contract/limits';
import { MUTE_PROOF_NEWSROOMS, thinningMutes } from '@evenbrief/core/editorial/spareLines';
import { eq, sql } from 'drizzle-orm';

import { CONFIRMING_NEWSROOMS } from '../clusters/dueWork.ts';
import { independentReports } from '../clusters/reprints.ts';
import { stories } from '../storage/schema/stories.ts';
import { storyRecords } from '../storage/schema/storyRecords.ts';
import { objectionTo } from './admission.ts';
import { noteHistory } from './history.ts';
import { coverageOf, leadsAbroad, significanceOf } from './significance.ts';
import { loadReports } from './storyReports.ts';
import { allows, stateAfter } from './storyStates.ts';

import type { Desk } from '../services.ts';
import type { StoryRecord } from '../storage/schema/storyRecords.ts';
import type { StoryReport } from './storyReports.ts';

/** What the editor has just added to a story. */
export interface Addition {
  isTurn: boolean;
  /** The date of the oldest report added. */
  firstAt: Date;
}

/** The date of the report that got a story in. In a backlog, that of the one that would have. */
function admissionTime(reports: StoryReport[], { firstAt }: Addition): Date {
  const confirmedAt = independentReports(reports)
    .slice(0, CONFIRMING_NEWSROOMS)
    .at(-1)?.publishedAt;
  return confirmedAt && confirmedAt > firstAt ? confirmedAt : firstAt;
}

/**
 * A card written from the first few thin reports is filled out once there are many more, or as soon
 * as there are enough for it to outlast a mute.
 */
async function isThin({ db }: Desk, record: StoryRecord, reports: StoryReport[]): Promise<boolean> {
  const { id, newsrooms, newsroomsWhenWritten } = record;
  const hasManyMore = newsrooms >= Math.max(2 * newsroomsWhenWritten, newsroomsWhenWritten + 2);
  const hasJustEnough =
    newsrooms >= MUTE_PROOF_NEWSROOMS && newsroomsWhenWritten < MUTE_PROOF_NEWSROOMS;
  if (!hasManyMore && !hasJustEnough) return false;
  const [story] = await db.select().from(stories).where(eq(stories.id, id));
  if (!story) return false;
  if (hasManyMore && story.facts.length === LIMITS.minFacts) return true;
  const sources = reports.map((report) => ({
    ...report,
    publishedAt: report.publishedAt.toISOString(),
  }));
  return thinningMutes(story, sources).length > 0;
}

async function needsWriter(
  desk: Desk,
  record: StoryRecord,
  reports: StoryReport[],
  isTurn: boolean
): Promise<boolean> {
  if (!allows(record.state, 'publish')) return false;
  if (isTurn || record.state === 'admitted') return true;
  const isUntold = record.state === 'lapsed' || record.toldTurn < record.turn;
  return isUntold ? record.newsrooms > record.newsroomsWhenWritten : isThin(desk, record, reports);
}

/** Counts a story's newsrooms again, admits it if it now has a place, and queues it for the writer. */
export async function reconsider(desk: Desk, known: StoryRecord, added: Addition): Promise<void> {
  const { db, catalog } = desk;
  const reports = await loadReports(db, known.id);
  const record = { ...known, newsrooms: independentReports(reports).length };
  if (!record.pinnedLabels.scope && leadsAbroad(record, reports)) record.scope = 'global';
  record.significance = significanceOf(record, reports, catalog);

  const hasMoreToGoOn = added.isTurn || record.newsrooms > record.newsroomsWhenWritten;
  if (allows(record.state, 'admit') && hasMoreToGoOn) {
    const happenedAt = admissionTime(reports, added);
    const coverage = coverageOf(record, reports, catalog);
    const objection = await objectionTo(desk, { ...record, happenedAt }, coverage);
    if (!objection) Object.assign(record, { state: stateAfter(record.state, 'admit'), happenedAt });
    const verdict = objection ? `Passed over. ${objection}` : 'Admitted.';
    await noteHistory(desk, record.id, `${verdict} Significance ${record.significance}.`);
  }

  const { state, scope, newsrooms, significance, happenedAt } = record;
  const isDue = await needsWriter(desk, record, reports, added.isTurn);
  await db
    .update(storyRecords)
    .set({
      state,
      scope,
      newsrooms,
      significance,
      happenedAt,
      dueAt: record.dueAt ?? (isDue ? desk.now() : null),
      changes: sql`${storyRecords.changes} + 1`,
    })
    .where(eq(storyRecords.id, record.id));
}
