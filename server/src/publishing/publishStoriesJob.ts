import { LIMITS } from '@evenbrief/core/contract/limits';
import { DAY_MS, HOUR_MS } from '@evenbrief/core/contract/time';
import { and, between, desc, gt, gte, isNotNull, lt, or } from 'drizzle-orm';

import { CONFIRMING_NEWSROOMS, LATE_MS, newsDayOf, STUCK_FAILURES } from '../clusters/dueWork.ts';
import { canCheckMeaning } from '../models/meaningProbe.ts';
import { isPaused, outageProblems, readOutages } from '../models/outages.ts';
import { isAnyOf } from '../storage/isAnyOf.ts';
import { withNewsroomLocked } from '../storage/lockNewsroom.ts';
import { clusters } from '../storage/schema/clusters.ts';
import { stories } from '../storage/schema/stories.ts';
import { NEEDS_RENEWAL, storyRecords } from '../storage/schema/storyRecords.ts';
import { nextBatch } from '../writing/queue.ts';
import { writeBatch } from '../writing/writeBatch.ts';
import { publishDraft } from './publishDraft.ts';
import { renewStory } from './renewStory.ts';

import type { Job, Problem } from '../jobs/job.ts';
import type { Context } from '../services.ts';
import type { StoryRecord } from '../storage/schema/storyRecords.ts';

const RENEWALS_PER_TURN = 8;
/** Fewer failing drafts than this are those stories' own trouble. */
const MANY_FAILING = 3;
/** So many events from three newsrooms in so many hours are never all without news. */
const DROUGHT = { clusters: 10, hours: 6 };

const { dueAt, failures, happenedAt } = storyRecords;

async function dueRenewals(context: Context): Promise<StoryRecord[]> {
  const records = await context.db
    .select()
    .from(storyRecords)
    .where(NEEDS_RENEWAL)
    .orderBy(desc(happenedAt), storyRecords.id)
    .limit(RENEWALS_PER_TURN);
  return records.length === 0 || (await isPaused(context, ['meaning'])) ? [] : records;
}

async function needsMeaningProbe(context: Context): Promise<boolean> {
  const outages = await readOutages(context.db, ['meaning']);
  return outages.length > 0 && !(await isPaused(context, ['meaning']));
}

/** Each answer can be well formed while the editor passes over everything, or every draft is refused. */
async function isDrought({ db, now }: Context): Promise<boolean> {
  const since = new Date(now().getTime() - DROUGHT.hours * HOUR_MS);
  const isLately = and(
    gt(stories.publishedAt, newsDayOf(now(), now()).from),
    gt(stories.updatedAt, since)
  );
  if ((await db.$count(stories, isLately)) > 0) return false;
  const wasJudged = and(
    gt(clusters.lastAt, since),
    gte(clusters.newsrooms, CONFIRMING_NEWSROOMS),
    between(clusters.triedAt, since, new Date(now().getTime() - LATE_MS))
  );
  return (await db.$count(clusters, wasJudged)) >= DROUGHT.clusters;
}

async function problems(context: Context): Promise<Problem[]> {
  const { db, now } = context;
  // Only a draft ends the writer's outage, so it says nothing once no story is left to write.
  const hasDrafts = (await db.$count(storyRecords, isNotNull(dueAt))) > 0;
  const found = await outageProblems(db, hasDrafts ? ['writer', 'meaning'] : ['meaning']);
  const stuck = await db.$count(storyRecords, and(isNotNull(dueAt), gte(failures, STUCK_FAILURES)));
  if (stuck > 0) {
    const message = `Drafts that keep failing: ${stuck}. They are tried again every hour.`;
    found.push({ code: 'drafts_failing', message, delaysStories: stuck >= MANY_FAILING });
  }
  const late = await db.$count(
    storyRecords,
    and(
      lt(dueAt, new Date(now().getTime() - LATE_MS)),
      gt(happenedAt, newsDayOf(now(), now()).from)
    )
  );
  if (late > 0) {
    const message = `Stories that have waited too long for the writer: ${late}.`;
    found.push({ code: 'writer_behind', message, delaysStories: true });
  }
  if (await isDrought(context)) {
    const message = `Widely reported news has given no story for ${DROUGHT.hours} hours. The editor passes over it, or the drafts are refused.`;
    found.push({ code: 'no_stories', message, delaysStories: true });
  }
  return found;
}

function removeExpired({ db: pool, now }: Context): Promise<void> {
  const daysAgo = (days: number): Date => new Date(now().getTime() - days * DAY_MS);
  return withNewsroomLocked(pool, async (db) => {
    const expired = await db
      .delete(stories)
      .where(lt(stories.publishedAt, daysAgo(LIMITS.serverDays)))
      .returning({ id: stories.id });
    const ids = expired.map(({ id }) => id);
    await db.update(stories).set({ follows: null }).where(isAnyOf(stories.follows, ids));
    await db.delete(storyRecords).where(lt(happenedAt, daysAgo(LIMITS.serverDays)));
  });
}

/** Has admitted stories written and checked, publishes them and keeps them true to their sources. */
export const publishStoriesJob: Job = {
  name: 'publish-stories',
  problems,
  removeExpired,

  async isDue(context) {
    return (
      (await needsMeaningProbe(context)) ||
      (await nextBatch(context)).length > 0 ||
      (await dueRenewals(context)).length > 0
    );
  },

  async isUnfinished({ db }) {
    const isQueued = and(isNotNull(dueAt), lt(failures, STUCK_FAILURES));
    return (await db.$count(storyRecords, or(isQueued, NEEDS_RENEWAL))) > 0;
  },

  async run(context) {
    // While facts cannot be checked, the drafting model is not paid for them.
    if ((await needsMeaningProbe(context)) && !(await canCheckMeaning(context))) return;
    while (!context.signal.aborted) {
      const batch = await nextBatch(context);
      const drafts = batch.length > 0 ? await writeBatch(context, batch) : [];
      for (const draft of drafts) await publishDraft(context, draft);

      const renewals = await dueRenewals(context);
      for (const record of renewals) await renewStory(context, record);
      if (batch.length + renewals.length === 0) return;
    }
  },
};
