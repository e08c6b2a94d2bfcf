import { addDays, HOUR_MS, MINUTE_MS } from '@evenbrief/core/contract/time';
import { isInScope } from '@evenbrief/core/filtering/scope';
import { getTableColumns, sql } from 'drizzle-orm';

import { briefOrders, briefs } from '../storage/schema/briefs.ts';
import { storyChanges } from '../storage/schema/storyChanges.ts';
import { audioName, listAudio } from './audio/mediaFolder.ts';
import { IS_ACCURATE, IS_RELABELLED, IS_UP_TO_DATE } from './briefRows.ts';
import { describeEdition, editionsOf } from './editions.ts';
import { SHORTEST_SEC } from './runningOrder.ts';
import {
  closingTime,
  deadlineOf,
  firstDateOf,
  oldestKeptDate,
  startOf,
  todayOf,
} from './schedule.ts';
import { gatherPool, loadHeadings, topStoryIds } from './storyPool.ts';

import type { Context } from '../services.ts';
import type { Database } from '../storage/database.ts';
import type { BriefOrder, BriefRow } from '../storage/schema/briefs.ts';
import type { Slot } from './schedule.ts';
import type { StoryPool } from './storyPool.ts';

const CHARACTERS_PER_SECOND = 12;
// A new recording makes phones download again, so a few more seconds are not worth one.
const WORTHWHILE_SEC = 45;
const WORTHWHILE_STORIES = 3;
/** A story from before a brief closed can still be in the newsroom for this long afterwards. */
const LATE_NEWS_MS = 2 * HOUR_MS;

export type PlanningContext = Pick<Context, 'db' | 'catalog' | 'settings' | 'now'>;

type BriefSummary = Omit<
  BriefRow,
  'transcript' | 'chapters' | 'storyVersions' | 'storyLabels' | 'reliesOn'
> & {
  isAccurate: boolean;
  isRelabelled: boolean;
  isUpToDate: boolean;
  hasAudio: boolean;
};

export interface OwedBrief {
  slot: Slot;
  daysAgo: number;
  pool: StoryPool;
  closesAt: Date;
  current: BriefSummary | undefined;
  order: BriefOrder | undefined;
}

interface Survey {
  published: BriefSummary[];
  /** To make or make again: today's first, and of those the nearest deadline first. */
  owed: OwedBrief[];
}

/** It is off the air, cannot be played or slips past a mute, so its repair waits for nothing. */
export const isUrgent = (brief: BriefSummary): boolean =>
  !brief.isAccurate || !brief.hasAudio || brief.isRelabelled;

export const needsRepair = (brief: BriefSummary): boolean => isUrgent(brief) || !brief.isUpToDate;

async function loadSummaries(db: Database, audioFiles: string[]): Promise<BriefSummary[]> {
  const { transcript, chapters, storyVersions, storyLabels, reliesOn, ...summary } =
    getTableColumns(briefs);
  const rows = await db
    .select({
      ...summary,
      isAccurate: IS_ACCURATE,
      isRelabelled: IS_RELABELLED,
      isUpToDate: IS_UP_TO_DATE,
    })
    .from(briefs)
    .orderBy(briefs.date, briefs.edition);
  const present = new Set(audioFiles);
  return rows.map((row) => ({
    ...row,
    hasAudio: row.audioBytes === 0 || present.has(audioName(row.id)),
  }));
}

/** Whether the morning's top threads have a story that the brief never had the chance to tell. */
export const missesTopNews = (
  brief: Pick<BriefRow, 'storyIds' | 'topStoryIds'>,
  pool: StoryPool
): boolean =>
  topStoryIds(pool).some((id) => !brief.storyIds.includes(id) && !brief.topStoryIds.includes(id));

function hasMuchMoreNews(brief: BriefSummary, pool: StoryPool): boolean {
  const missingSec = SHORTEST_SEC - brief.durationSec;
  const addedSec = (pool.characters - brief.poolCharacters) / CHARACTERS_PER_SECOND;
  const addedStories = pool.fresh.length - brief.poolFreshStories;
  return (
    (missingSec > 0 && addedSec >= Math.min(missingSec, WORTHWHILE_SEC)) ||
    addedStories >= Math.max(brief.poolFreshStories, WORTHWHILE_STORIES)
  );
}

function isOwed(candidate: OwedBrief, isNewEdition: boolean, now: Date): boolean {
  const { slot, pool, current, order } = candidate;
  if (order) return true;
  const start = startOf(slot);
  // A new edition does not stay silent until morning. Its first brief is made again at that hour.
  if (!current) return pool.characters > 0 && (isNewEdition || now >= start);
  const wasEarly = current.madeAt < start && now >= start;
  const isMorning = now >= start && now.getTime() < current.closesAt.getTime() + LATE_NEWS_MS;
  const isOvertaken = isMorning && missesTopNews(current, pool);
  return needsRepair(current) || wasEarly || isOvertaken || hasMuchMoreNews(current, pool);
}

async function takeSurvey(context: PlanningContext, audioFiles: string[]): Promise<Survey> {
  const now = context.now();
  const oldest = oldestKeptDate(now);
  const orders = await context.db.select().from(briefOrders);
  const summaries = await loadSummaries(context.db, audioFiles);
  const headings = await loadHeadings(context.db, now);

  const owed: OwedBrief[] = [];
  for (const edition of editionsOf(context.catalog)) {
    const made = summaries.filter((brief) => brief.edition === edition);
    const { country } = describeEdition(edition);
    const inEdition = headings.filter((heading) => isInScope(heading, { scope: 'both', country }));
    const publishedAts = inEdition.map((heading) => heading.publishedAt);
    const today = made.length > 0 ? todayOf(edition, now) : firstDateOf(edition, publishedAts, now);

    for (let daysAgo = 0; addDays(today, -daysAgo) >= oldest; daysAgo++) {
      const slot = { edition, date: addDays(today, -daysAgo) };
      const current = made.find((brief) => brief.date === slot.date);
      const order = orders.find((each) => each.edition === edition && each.date === slot.date);
      const told = new Set(made.flatMap((brief) => (brief === current ? [] : brief.storyIds)));
      // A brief that was made before its hour is only a stopgap, and fixes no closing time.
      const closesAt =
        current && current.madeAt >= startOf(slot)
          ? current.closesAt
          : closingTime(slot, today, now);
      const pool = gatherPool(inEdition, slot, closesAt, told);

      const candidate = { slot, daysAgo, pool, closesAt, current, order };
      if (isOwed(candidate, made.length === 0, now)) owed.push(candidate);
    }
  }
  owed.sort(
    (a, b) => a.daysAgo - b.daysAgo || deadlineOf(a.slot).getTime() - deadlineOf(b.slot).getTime()
  );
  return { owed, published: summaries.filter((brief) => brief.isAccurate && brief.date >= oldest) };
}

// A row's xmin is the transaction that last wrote it.
const BRIEF_CHANGES = sql<string | null>`(
  select md5(string_agg(xmin::text, ' '))
  from (select xmin from briefs union all select xmin from brief_orders) as written)`;

const lastSurveys = new WeakMap<Database, { key: string; survey: Survey }>();

/** Asked for every second, so it is kept until a story, brief or file changes or the minute turns. */
export async function surveyBriefs(context: PlanningContext): Promise<Survey> {
  const { db, catalog, now } = context;
  const changes = await db
    .select({ stories: storyChanges.count, briefs: BRIEF_CHANGES })
    .from(storyChanges);
  const audioFiles = await listAudio(context);
  const key = JSON.stringify([
    changes,
    audioFiles,
    editionsOf(catalog),
    Math.floor(now().getTime() / MINUTE_MS),
  ]);
  const last = lastSurveys.get(db);
  const survey = last?.key === key ? last.survey : await takeSurvey(context, audioFiles);
  lastSurveys.set(db, { key, survey });
  return survey;
}
