import { hash } from 'node:crypto';

import { isInScope } from '@evenbrief/core/filtering/scope';
import { and, desc, gte, inArray, isNotNull, isNull, lt } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import { DateTime } from 'luxon';

import { stories } from '../storage/schema/stories.ts';
import { developingUntil, storyFromRow } from '../storage/storyRows.ts';

import type { Context } from '../services.ts';
import type { Database } from '../storage/database.ts';
import type { StoriesPage } from '@evenbrief/core/contract/story';
import type { Coverage } from '@evenbrief/core/filtering/scope';

const STORIES_KEPT = 3000;
const LOOK_BACK_ROWS = 500;

export interface DayChoice extends Coverage {
  day: string;
  zone: string;
}

/** One day's stories as every reader with the same coverage and time zone gets them, before mutes. */
export interface CachedDay {
  page: StoriesPage;
  /** Changes exactly when the page does. */
  tag: string;
  /** When a story's "developing" mark next lapses. */
  expiresAt: number;
}

const HEADING = {
  id: stories.id,
  scope: stories.scope,
  country: stories.country,
  publishedAt: stories.publishedAt,
};

async function newestBefore(db: Database, before: Date, coverage: Coverage): Promise<Date | null> {
  const older = db
    .select(HEADING)
    .from(stories)
    .where(and(lt(stories.publishedAt, before), isNull(stories.withdrawnAt)))
    .orderBy(desc(stories.publishedAt))
    .$dynamic();
  for (let rows = LOOK_BACK_ROWS; ; rows *= 10) {
    const headings = await older.limit(rows);
    const found = headings.find((heading) => isInScope(heading, coverage));
    if (found || headings.length < rows) return found?.publishedAt ?? null;
  }
}

async function loadDay(db: Database, choice: DayChoice, now: Date): Promise<CachedDay> {
  const { day, zone } = choice;
  const start = DateTime.fromISO(day, { zone });
  const end = start.plus({ days: 1 }).startOf('day');
  const headings = await db
    .select(HEADING)
    .from(stories)
    .where(
      and(
        gte(stories.publishedAt, start.toJSDate()),
        lt(stories.publishedAt, end.toJSDate()),
        isNull(stories.withdrawnAt)
      )
    );
  const ids = headings.filter((heading) => isInScope(heading, choice)).map(({ id }) => id);

  const [rows, olderAt, withdrawn] = await Promise.all([
    db
      .select()
      .from(stories)
      .where(inArray(stories.id, ids))
      .orderBy(desc(stories.publishedAt), desc(stories.significance), stories.id),
    newestBefore(db, start.toJSDate(), choice),
    db
      .select({ id: stories.id })
      .from(stories)
      .where(isNotNull(stories.withdrawnAt))
      .orderBy(stories.withdrawnAt, stories.id),
  ]);
  const page = {
    stories: rows.map((row) => storyFromRow(row, now)),
    olderDay: olderAt && DateTime.fromJSDate(olderAt, { zone }).toISODate(),
    withdrawnIds: withdrawn.map(({ id }) => id),
  };
  return {
    page,
    tag: hash('sha1', JSON.stringify(page), 'base64url'),
    expiresAt: Math.min(...rows.map(developingUntil).filter((until) => until > now.getTime())),
  };
}

/** Days are kept until any story is written, by this process or another. */
export function createDayCache(
  context: Context
): (choice: DayChoice, storyChanges: number) => Promise<CachedDay> {
  const cachedDays = new LRUCache<string, CachedDay, DayChoice>({
    maxSize: STORIES_KEPT,
    sizeCalculation: (cachedDay) => cachedDay.page.stories.length + 1,
    ignoreFetchAbort: true,
    fetchMethod: (_key, _stale, { context: choice }) => loadDay(context.db, choice, context.now()),
  });

  return async (choice, storyChanges) => {
    const key = `${storyChanges} ${choice.day} ${choice.zone} ${choice.scope} ${choice.country}`;
    const cachedDay = cachedDays.get(key);
    if (cachedDay && context.now().getTime() < cachedDay.expiresAt) return cachedDay;
    return cachedDays.forceFetch(key, { context: choice, forceRefresh: true });
  };
}
