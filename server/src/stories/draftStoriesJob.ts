import { and, eq, gt } from 'drizzle-orm';

import { isPaused, outageProblems } from '../models/outages.ts';
import { isBudgetSpent, usageToday } from '../models/usage.ts';
import { developments } from '../storage/schema/events.ts';
import { checkStories } from './drafting/checkStories.ts';
import { draftBatch } from './drafting/draftBatch.ts';
import { readQueue } from './drafting/queue.ts';
import { canCheckMeaning } from './meaningProbe.ts';
import { pendingWork } from './pendingWork.ts';
import { admitDevelopments } from './selection/admitDevelopments.ts';
import { reviewEvents } from './selection/reviewEvents.ts';
import { removeExpiredStories } from './withdrawStory.ts';

import type { Job, Problem } from '../jobs/job.ts';
import type { Context } from '../services.ts';
import type { Steps } from './pendingWork.ts';

/** Fewer failing drafts than this are those events' own trouble. */
const MANY_FAILING = 3;

/** What needs no drafting model. Selection waits for grouping, so that it sees each event whole. */
async function dueSteps(context: Context): Promise<Steps> {
  const { group, review, admit, probe, check } = await pendingWork(context.db);
  return {
    review: review && !group,
    admit: admit && !review && !group,
    probe: probe && !(await isPaused(context, ['meaning'])),
    check: check && !probe,
  };
}

async function problems(context: Context): Promise<Problem[]> {
  const { db, settings } = context;
  const found = await outageProblems(db, ['drafting', 'meaning']);
  if (isBudgetSpent(await usageToday(context), settings)) {
    const message =
      'Today’s token budget is spent. Stories wait until 00:00 UTC, and none is lost.';
    found.push({ code: 'model_budget_spent', message, delaysStories: true });
  }
  const failing = await db.$count(
    developments,
    and(eq(developments.task, 'draft'), gt(developments.failures, 0))
  );
  if (failing > 0) {
    const message = `Drafts that keep failing: ${failing}. They are tried again at growing intervals.`;
    found.push({ code: 'drafts_failing', message, delaysStories: failing >= MANY_FAILING });
  }
  return found;
}

/** Turns events into stories: weighs them, admits the day's best, drafts them and keeps them true. */
export const draftStoriesJob: Job = {
  name: 'draft-stories',
  problems,
  removeExpired: removeExpiredStories,

  async isDue(context) {
    return (
      Object.values(await dueSteps(context)).includes(true) || (await readQueue(context)).isDue
    );
  },

  async isWaiting(context) {
    return (await readQueue(context)).next.length > 0;
  },

  async isUnfinished({ db }) {
    const { draft = false, check = false } = await pendingWork(db);
    return draft || check;
  },

  async run(context) {
    // Once a backlog has begun, its last few do not wait for company.
    let isDraining = false;
    while (!context.signal.aborted) {
      const due = await dueSteps(context);
      if (due.review) await reviewEvents(context);
      else if (due.admit) await admitDevelopments(context);
      else if (due.probe) await canCheckMeaning(context);
      else {
        const { next, isDue } = await readQueue(context);
        isDraining ||= isDue;
        const isDrafting = isDraining && next.length > 0;
        if (isDrafting) await draftBatch(context, next);
        if (due.check) await checkStories(context);
        else if (!isDrafting) return;
      }
    }
  },
};
