import { isInScope } from '@evenbrief/core/filtering/scope';
import { and, desc, gte, inArray, isNotNull, isNull, lt } from 'drizzle-orm';
import { DateTime } from 'luxon';

import { stories } from '../storage/schema/stories.ts';

import type { Database } from '../storage/database.ts';
import type { StoryRow } from '../storage/schema/stories.ts';
import type { StoriesPage } from '@evenbrief/core/contract/story';
import type { Coverage } from '@evenbrief/core/filtering/scope';

const LOOK_BACK_ROWS = 500;

export interface DayChoice extends Coverage {
  day: string;
  zone: string;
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

export async function loadDay(
  db: Database,
  choice: DayChoice
): Promise<{ rows: StoryRow[]; fields: Omit<StoriesPage, 'stories'> }> {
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
  const olderDay = olderAt && DateTime.fromJSDate(olderAt, { zone }).toISODate();
  return { rows, fields: { olderDay, withdrawnIds: withdrawn.map(({ id }) => id) } };
}
