import { and, desc, eq, isNull, sql } from 'drizzle-orm';

import { isAnyOf } from '../storage/isAnyOf.ts';
import { mistakeReports, storyReviews } from '../storage/schema/mistakes.ts';
import { stories } from '../storage/schema/stories.ts';
import { storyRecords } from '../storage/schema/storyRecords.ts';

import type { Database } from '../storage/database.ts';
import type { StoryRecord, StoryState } from '../storage/schema/storyRecords.ts';
import type { Refusal } from '@evenbrief/core/editorial/types';

export type ListedStory = Pick<
  StoryRecord,
  'id' | 'state' | 'happenedAt' | 'scope' | 'country' | 'significance'
> & {
  category: string | null;
  /** The editor's note, if it was never published. */
  headline: string;
};

export interface ReportedStory {
  id: string;
  headline: string;
  isHidden: boolean;
  facts: string[];
  reports: Omit<typeof mistakeReports.$inferSelect, 'storyId'>[];
  /** When the proofreader was last asked, and whether it is still to answer. */
  readAt: Date | null;
  isWaiting: boolean;
  unmended: Refusal[];
}

/** Newest first. */
export function listStories(
  db: Database,
  { state, limit }: { state?: StoryState; limit: number }
): Promise<ListedStory[]> {
  const { id, happenedAt, scope, country } = storyRecords;
  return db
    .select({
      id,
      state: storyRecords.state,
      happenedAt,
      scope,
      country,
      significance: sql<number>`coalesce(${stories.significance}, ${storyRecords.significance})`,
      category: sql<string | null>`coalesce(${stories.category}, ${storyRecords.category})`,
      headline: sql<string>`coalesce(${stories.headline}, ${storyRecords.event})`,
    })
    .from(storyRecords)
    .leftJoin(stories, eq(stories.id, id))
    .where(state && eq(storyRecords.state, state))
    .orderBy(desc(happenedAt), id)
    .limit(limit);
}

/** The proofreader's objections to lines that readers are still shown. */
export async function listUnmended(db: Database): Promise<(Refusal & { storyId: string })[]> {
  const { storyId, unmended } = storyReviews;
  const rows = await db
    .select({ storyId, unmended, headline: stories.headline, facts: stories.facts })
    .from(storyReviews)
    .innerJoin(stories, eq(stories.id, storyId))
    .where(and(sql`${unmended} <> '[]'`, isNull(stories.withdrawnAt)));
  return rows.flatMap((row) =>
    row.unmended
      .filter(({ text }) => [row.headline, ...row.facts].includes(text))
      .map((objection) => ({ ...objection, storyId: row.storyId }))
  );
}

/** Those that wait for the operator come first, and then the latest reported. */
export async function listReports(db: Database, limit: number): Promise<ReportedStory[]> {
  const unmended = Map.groupBy(await listUnmended(db), ({ storyId }) => storyId);
  const latest = sql`(select max(last_hour) from ${mistakeReports} where story_id = ${stories.id})`;
  const needsOperator = sql`${stories.id} = any(${sql.param([...unmended.keys()])})`;
  const { id, headline, facts, withdrawnAt } = stories;
  const rows = await db
    .select({ id, headline, facts, withdrawnAt, review: storyReviews })
    .from(storyReviews)
    .innerJoin(stories, eq(id, storyReviews.storyId))
    .orderBy(desc(needsOperator), desc(latest), id)
    .limit(limit);
  const tallies = await db
    .select()
    .from(mistakeReports)
    .where(
      isAnyOf(
        mistakeReports.storyId,
        rows.map((row) => row.id)
      )
    )
    .orderBy(desc(mistakeReports.count), mistakeReports.reason, mistakeReports.line);
  const talliesOf = Map.groupBy(tallies, ({ storyId }) => storyId);

  return rows.map(({ review, withdrawnAt: hiddenAt, ...story }) => ({
    ...story,
    isHidden: hiddenAt !== null,
    reports: (talliesOf.get(story.id) ?? []).map(({ storyId, ...tally }) => tally),
    readAt: review.readAt,
    isWaiting: review.dueAt !== null,
    unmended: (unmended.get(story.id) ?? []).map(({ storyId, ...objection }) => objection),
  }));
}
