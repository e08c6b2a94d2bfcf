import { MINUTE_MS } from '@evenbrief/core/contract/time';
import { Histogram } from 'prom-client';

import { briefOrders } from '../storage/schema/briefs.ts';
import { VoiceDownError } from './audio/studio.ts';
import { findBriefProblems } from './briefProblems.ts';
import { inSlot } from './briefRows.ts';
import { makeBrief } from './makeBrief.ts';
import { isUrgent, surveyBriefs } from './owedBriefs.ts';
import { removeExpiredBriefs } from './retention.ts';
import { latestStart, LONGEST_WAIT_MS } from './schedule.ts';
import { areStoriesOnTheirWay } from './upstream.ts';

import type { Job } from '../jobs/job.ts';
import type { Context } from '../services.ts';
import type { OwedBrief } from './owedBriefs.ts';

const RETRY_MS = MINUTE_MS;

const briefSeconds = new Histogram({
  name: 'evenbrief_brief_making_seconds',
  help: 'How long each brief took to make',
  labelNames: ['outcome'],
  buckets: [1, 10, 60, 180, 600],
});

async function firstReady(context: Context, owed: OwedBrief[]): Promise<OwedBrief | undefined> {
  const now = context.now();
  // A time further off than any wait was set by a clock that ran fast.
  const hasCome = (time: Date): boolean =>
    time <= now || time.getTime() - now.getTime() > LONGEST_WAIT_MS;
  const waiting = owed.filter(({ order }) => order && hasCome(order.retryAt ?? now));
  if (waiting.length === 0 || !(await areStoriesOnTheirWay(context))) return waiting[0];
  return waiting.find(
    ({ order, current }) => (current && isUrgent(current)) || (order && hasCome(order.startBy))
  );
}

async function makeOrPostpone(context: Context, owed: OwedBrief): Promise<void> {
  const stopTimer = briefSeconds.startTimer();
  try {
    await makeBrief(context, owed);
    stopTimer({ outcome: 'done' });
  } catch (err) {
    if (context.signal.aborted) return;
    stopTimer({ outcome: 'failed' });
    context.log.error({ err, ...owed.slot }, 'a brief failed and will be tried again');
    await context.db
      .update(briefOrders)
      .set({ retryAt: new Date(context.now().getTime() + RETRY_MS) })
      .where(err instanceof VoiceDownError ? undefined : inSlot(briefOrders, owed.slot));
  }
}

/** Briefs that are newly owed get an order first, which starts their wait for the pipeline. */
async function nextStep(context: Context): Promise<(() => Promise<unknown>) | undefined> {
  const { owed } = await surveyBriefs(context);
  const orders = owed
    .filter(({ order }) => !order)
    .map(({ slot }) => ({ ...slot, startBy: latestStart(slot, context.now()) }));
  if (orders.length > 0) {
    return () => context.db.insert(briefOrders).values(orders).onConflictDoNothing();
  }
  const ready = await firstReady(context, owed);
  return ready && (() => makeOrPostpone(context, ready));
}

export const makeBriefsJob: Job = {
  name: 'make-briefs',
  isDue: async (context) => (await nextStep(context)) !== undefined,
  async run(context) {
    while (!context.signal.aborted) {
      const step = await nextStep(context);
      if (!step) return;
      await step();
    }
  },
  problems: findBriefProblems,
  removeExpired: removeExpiredBriefs,
};
