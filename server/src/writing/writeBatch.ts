import { writeStories } from '@evenbrief/core/editorial/writeStories';
import { ModelError } from '@evenbrief/core/model/modelClient';
import { and, eq, isNotNull } from 'drizzle-orm';

import { retryTime } from '../clusters/dueWork.ts';
import { canCheckMeaning } from '../models/meaningProbe.ts';
import { isServiceFailure, meteredModel } from '../models/meteredModel.ts';
import { endOutage, noteOutage, readOutages } from '../models/outages.ts';
import { isDatabaseUnavailable } from '../storage/database.ts';
import { storyRecords } from '../storage/schema/storyRecords.ts';
import { withoutBarredLines } from './barredLines.ts';
import { assignmentFor, loadDossier } from './dossier.ts';

import type { Context } from '../services.ts';
import type { StoryRecord } from '../storage/schema/storyRecords.ts';
import type { Draft } from './dossier.ts';
import type { AssignmentResult } from '@evenbrief/core/editorial/types';

/** `countsAsFailure` is false while every call is failing, which is no story's own fault. */
async function keepWaiting(
  { db, now }: Context,
  records: StoryRecord[],
  countsAsFailure: boolean
): Promise<void> {
  for (const record of records) {
    const failures = record.failures + Number(countsAsFailure);
    await db
      .update(storyRecords)
      .set({
        failures,
        triedAt: now(),
        ...(countsAsFailure && { dueAt: retryTime(failures, now()) }),
      })
      .where(and(eq(storyRecords.id, record.id), isNotNull(storyRecords.dueAt)));
  }
}

/** Drafts, checks and proofreads some stories. Those that got no usable answer stay in the queue. */
export async function writeBatch(context: Context, records: StoryRecord[]): Promise<Draft[]> {
  const { db, meaning, signal } = context;
  const dossiers = await Promise.all(records.map((record) => loadDossier(db, record)));
  const assignments = await Promise.all(dossiers.map((dossier) => assignmentFor(db, dossier)));

  let results: AssignmentResult[] = [];
  let error: unknown = 'The answer held no story.';
  try {
    const model = meteredModel(context);
    const options = { model, meaning, signal, repair: true, proofread: true };
    results = await writeStories(assignments, options);
  } catch (thrown) {
    signal.throwIfAborted();
    if (isServiceFailure(thrown)) return [];
    if (!(thrown instanceof ModelError)) {
      if (isDatabaseUnavailable(thrown)) throw thrown;
      if (!(await canCheckMeaning(context))) return [];
    }
    error = thrown;
  }

  const drafts = dossiers.flatMap((dossier, index): Draft[] => {
    const result = results[index];
    if (!result || result.unanswered) return [];
    return [withoutBarredLines({ dossier, checked: result.stories[0], refusals: result.refusals })];
  });
  // The service can also fail between the draft and the proofreading.
  const outages = await readOutages(db, ['drafting', 'writer']);
  if (outages.some(({ model }) => model === 'drafting')) return drafts;

  const unanswered = records.filter(
    (each) => !drafts.some(({ dossier }) => dossier.record === each)
  );
  await keepWaiting(context, unanswered, drafts.length > 0 || outages.length === 0);
  if (drafts.length > 0) await endOutage(db, 'writer');
  else await noteOutage(context, { model: 'writer', code: 'writer_unusable', error });
  return drafts;
}
