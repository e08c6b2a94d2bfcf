import { ModelError } from '@evenbrief/core/model/modelClient';
import { and, gt, isNotNull, lt } from 'drizzle-orm';

import { LATE_MS, newsDayOf, STUCK_FAILURES } from '../clusters/dueWork.ts';
import { isServiceFailure, meteredModel } from '../models/meteredModel.ts';
import { endOutage, noteOutage, outageProblems, readOutages } from '../models/outages.ts';
import { budgetState } from '../models/usage.ts';
import { clusters } from '../storage/schema/clusters.ts';
import { drawUpAgenda } from './agenda.ts';
import { readDecisions } from './answer.ts';
import { prepareBriefing } from './briefing.ts';
import { applyCoverageRule } from './coverageRule.ts';
import { requireAbleEditor } from './editorProbe.ts';
import { loadKnownStories } from './knownStories.ts';
import { editorRequest } from './prompt.ts';
import { dueRound, queuedClusters } from './queue.ts';
import { recordVerdicts, setAside } from './recordVerdicts.ts';

import type { Job, Problem } from '../jobs/job.ts';
import type { Context } from '../services.ts';
import type { AgendaEntry, Item } from './agenda.ts';
import type { Decision } from './answer.ts';
import type { Round } from './queue.ts';

const QUEUED = and(isNotNull(clusters.dueAt), lt(clusters.failures, STUCK_FAILURES));

/** Rejects with a `ModelError` if the answer holds no sound decision. */
async function askEditor(context: Context, entries: AgendaEntry[]): Promise<Decision<Item>[]> {
  await requireAbleEditor(context);
  const briefing = await prepareBriefing(context, entries);
  const request = { ...editorRequest(briefing.data), signal: context.signal };
  const { text } = await meteredModel(context).complete(request);
  const decisions = readDecisions(text, briefing);
  if (decisions.length > 0) return decisions;
  throw new ModelError('bad-answer', 'The answer held no decision on the items that were sent.');
}

async function editRound(context: Context, round: Round): Promise<void> {
  const { db } = context;
  const known = await loadKnownStories(context, round.day);
  if (!known) return;
  const { queued, failedCalls } = await queuedClusters(context, round);
  const agenda = await drawUpAgenda(context, queued, known, failedCalls);
  await setAside(db, agenda.setAside);
  if (agenda.entries.length === 0) return;

  let decisions;
  try {
    decisions = await askEditor(context, agenda.entries);
  } catch (error) {
    if (!(error instanceof ModelError)) throw error;
    if (isServiceFailure(error)) return;
    const [outage] = await readOutages(db, ['editor']);
    await recordVerdicts(context, agenda.entries, known, [], !outage);
    await noteOutage(context, { model: 'editor', code: 'editor_unusable', error });
    const failures = [outage?.failures ?? 0, ...agenda.entries.map((e) => e.cluster.failures)];
    if (Math.max(...failures) + 1 >= STUCK_FAILURES) {
      await applyCoverageRule(context, round.day, known);
    }
    return;
  }
  await recordVerdicts(context, agenda.entries, known, decisions, true);
  await endOutage(db, 'editor');
}

async function problems(context: Context): Promise<Problem[]> {
  const { db } = context;
  const now = context.now();
  const found = await outageProblems(db, ['drafting', 'editor']);
  const budget = await budgetState(context);
  if (budget === 'spent') {
    const message =
      'Today’s token budget is spent. Stories wait until 00:00 UTC, and none is lost.';
    found.push({ code: 'model_budget_spent', message, delaysStories: true });
  }
  const isLate = and(
    lt(clusters.dueAt, new Date(now.getTime() - LATE_MS)),
    gt(clusters.lastAt, newsDayOf(now, now).from)
  );
  const late = await db.$count(clusters, isLate);
  if (late > 0) {
    const cause = budget === 'tight' ? ' The token budget goes to the most reported news.' : '';
    const message = `Clusters that have waited too long for the editor: ${late}.${cause}`;
    found.push({ code: 'editor_behind', message, delaysStories: true });
  }
  return found;
}

/** Has the model judge each changed cluster, and admits the stories that the day has room for. */
export const editNewsJob: Job = {
  name: 'edit-news',
  problems,
  isDue: async (context) => (await dueRound(context)) !== undefined,
  isUnfinished: async ({ db }) => (await db.$count(clusters, QUEUED)) > 0,

  async isWaiting(context) {
    if ((await readOutages(context.db, ['drafting', 'editor'])).length > 0) return false;
    return (
      (await budgetState(context)) === 'open' && (await context.db.$count(clusters, QUEUED)) > 0
    );
  },

  async run(context) {
    for (let round; !context.signal.aborted && (round = await dueRound(context));) {
      await editRound(context, round);
    }
  },
};
