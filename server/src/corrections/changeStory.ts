import { everyFactOf } from '@evenbrief/core/editorial/cards';
import { eq } from 'drizzle-orm';

import { allows, STORY_STATES } from '../editing/storyStates.ts';
import { SetupError } from '../setupError.ts';
import { withNewsroomLocked } from '../storage/lockNewsroom.ts';
import { storyRecords } from '../storage/schema/storyRecords.ts';
import { cardOf, loadDossier } from '../writing/dossier.ts';

import type { StoryChange } from '../editing/storyStates.ts';
import type { Revision } from '../publishing/composeStory.ts';
import type { Desk } from '../services.ts';
import type { StoryRecord } from '../storage/schema/storyRecords.ts';
import type { Dossier } from '../writing/dossier.ts';

export async function openDossier({ db }: Desk, id: string): Promise<Dossier> {
  const [record] = await db.select().from(storyRecords).where(eq(storyRecords.id, id));
  if (!record) {
    throw new SetupError(`There is no story ${id}. Find its id with: stories why <headline>`);
  }
  if (record.mergedInto) throw new SetupError(`Story ${id} was merged into ${record.mergedInto}.`);
  return loadDossier(db, record);
}

/** One of the operator's changes, made whole or not at all while no worker touches a story. */
export function changeStory<Result>(
  context: Desk,
  id: string,
  change: (desk: Desk, dossier: Dossier) => Promise<Result>
): Promise<Result> {
  return withNewsroomLocked(context.db, async (db) => {
    const desk = { ...context, db };
    return change(desk, await openDossier(desk, id));
  });
}

export function wrongState({ id, state }: StoryRecord, wanted: string): SetupError {
  return new SetupError(`Story ${id} cannot ${wanted}. Its state: ${STORY_STATES[state].meaning}`);
}

export function requireChange(record: StoryRecord, change: StoryChange, wanted: string): void {
  if (!allows(record.state, change)) throw wrongState(record, wanted);
}

/** For saving a story with its text as it is. Undefined if it never had one. */
export const sameText = ({ story }: Dossier): Revision | undefined =>
  story && { card: cardOf(story), replaced: [] };

/** The columns that have a worker write the story afresh. */
export const freshDraft = ({ now }: Desk): Partial<StoryRecord> => ({
  isOrdered: true,
  dueAt: now(),
  failures: 0,
});

/** Withdrawal bars a story's facts too. These are the lines that were dropped one by one. */
export const droppedLines = ({ record, story }: Dossier): string[] =>
  record.barredLines.filter((line) => !story || !everyFactOf(story).includes(line));
