import { writeStories } from '@evenbrief/core/editorial/writeStories';
import { ModelError } from '@evenbrief/core/model/modelClient';
import { and, eq, isNotNull } from 'drizzle-orm';

import { retryTime } from '../clusters/dueWork.ts';
import { canCheckMeaning } from '../models/meaningProbe.ts';
import { isServiceFailure } from '../models/meteredModel.ts';
import { endOutage, noteOutage, readOutages } from '../models/outages.ts';
import { isDatabaseUnavailable } from '../storage/database.ts';
import { storyRecords } from '../storage/schema/storyRecords.ts';
import { withoutBarredLines } from './barredLines.ts';
import { assignmentFor, loadDossier } from './dossier.ts';
import { canWrite } from './writerProbe.ts';
import { writingOptions } from './writingOptions.ts';

import type { Context } from '../services.ts';
import type { StoryRecord } from '../storage/schema/storyRecords.ts';
import type { Dossier, Draft } from './dossier.ts';

const LEFT_OUT = { text: '', reason: 'The writer twice found no story in these reports.' };

interface Attempt {
  drafts: Draft[];
  /** Undefined if the model merely left stories out. */
  error?: unknown;
}

async function attempt(
  context: Context,
  dossiers: Dossier[],
  proofread: boolean
): Promise<Attempt> {
  const { db, signal } = context;
  const assignments = await Promise.all(dossiers.map((dossier) => assignmentFor(db, dossier)));
  const options = writingOptions(context, { repair: true, proofread });
  try {
    const results = await writeStories(assignments, options);
    const drafts = dossiers.flatMap((dossier, index) => {
      const { stories: [checked] = [], refusals = [], unanswered = true } = results[index] ?? {};
      return unanswered ? [] : withoutBarredLines({ dossier, checked, refusals });
    });
    return { drafts, error: results.find(({ failure }) => failure)?.failure };
  } catch (error) {
    signal.throwIfAborted();
    if (!(error instanceof ModelError) && isDatabaseUnavailable(error)) throw error;
    return { drafts: [], error };
  }
}

/** Whether the models work, so that what went unanswered is the stories' own trouble. Pauses if not. */
async function areModelsWorking(
  context: Context,
  { drafts, error }: Attempt,
  proofread: boolean
): Promise<boolean> {
  const { db } = context;
  if (isServiceFailure(error)) return false;
  if (error && !(error instanceof ModelError) && !(await canCheckMeaning(context))) return false;
  if (drafts.length > 0 || (await canWrite(context, proofread))) {
    await endOutage(db, 'writer');
    return true;
  }
  if ((await readOutages(db, ['drafting'])).length === 0) {
    const cause = error ?? 'Its answers hold no story.';
    await noteOutage(context, { model: 'writer', code: 'writer_unusable', error: cause });
  }
  return false;
}

async function countFailure({ db, now }: Context, record: StoryRecord): Promise<void> {
  const failures = record.failures + 1;
  await db
    .update(storyRecords)
    .set({ failures, dueAt: retryTime(failures, now()) })
    .where(and(eq(storyRecords.id, record.id), isNotNull(storyRecords.dueAt)));
}

/** Drafts, checks and proofreads some stories. Those that got no usable answer stay in the queue. */
export async function writeBatch(context: Context, records: StoryRecord[]): Promise<Draft[]> {
  const dossiers = await Promise.all(records.map((record) => loadDossier(context.db, record)));
  // A model too weak to edit invents objections, so the checks alone stand guard. These stories are
  // written and proofread again once an editor has labelled them.
  const proofread = records.some(({ isUnedited }) => !isUnedited);
  const { drafts, error } = await attempt(context, dossiers, proofread);
  if (!(await areModelsWorking(context, { drafts, error }, proofread))) return drafts;

  // An answer with no story at all may have been put off by any one of them.
  const wasConsidered = !error && (drafts.length > 0 || dossiers.length === 1);
  for (const dossier of dossiers.filter((each) => !drafts.some((d) => d.dossier === each))) {
    const isDeclined = wasConsidered && dossier.record.failures > 0;
    if (isDeclined) drafts.push({ dossier, checked: undefined, refusals: [LEFT_OUT] });
    else await countFailure(context, dossier.record);
  }
  return drafts;
}
