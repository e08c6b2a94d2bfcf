import { DAY_MS } from '@evenbrief/core/contract/time';
import { and, between, desc, eq, gt, inArray, not, or, sql } from 'drizzle-orm';

import { embeddedText, embedOrPause } from '../models/embedOrPause.ts';
import { directionOf } from '../models/vectors.ts';
import { articles } from '../storage/schema/articles.ts';
import { storyArticles, storyRecords } from '../storage/schema/storyRecords.ts';

import type { NewsDay } from '../clusters/dueWork.ts';
import type { Direction } from '../models/vectors.ts';
import type { Context } from '../services.ts';
import type { SQL } from 'drizzle-orm';

const STORY_DAYS = 7;
const CANDIDATE_DAYS = 2;
const EMBEDDED_AT_ONCE = 200;

export interface KnownStory {
  id: string;
  threadTitle: string | null;
  direction: Direction;
}

/** Gives a vector to stories that are new, have taken a turn, or have another embedder's. */
async function embedStories(context: Context, inPeriod: SQL | undefined): Promise<boolean> {
  const { db, embedder } = context;
  const latestReport = db
    .select({ text: sql`${articles.title} || '. ' || ${articles.text}` })
    .from(storyArticles)
    .innerJoin(articles, eq(articles.id, storyArticles.articleId))
    .where(eq(storyArticles.storyId, sql`story_records.id`))
    .orderBy(desc(storyArticles.turn), articles.publishedAt, articles.url)
    .limit(1);
  for (;;) {
    const rows = await db
      .select({
        id: storyRecords.id,
        turn: storyRecords.turn,
        title: storyRecords.event,
        text: sql<string>`coalesce((${latestReport}), '')`,
      })
      .from(storyRecords)
      .where(and(inPeriod, sql`${storyRecords.embedder} is distinct from ${embedder.name}`))
      .limit(EMBEDDED_AT_ONCE);
    if (rows.length === 0) return true;
    const vectors = await embedOrPause(context, rows.map(embeddedText));
    if (!vectors) return false;
    for (const [index, { id, turn }] of rows.entries()) {
      await db
        .update(storyRecords)
        .set({ vector: vectors[index], embedder: embedder.name })
        .where(and(eq(storyRecords.id, id), eq(storyRecords.turn, turn)));
    }
  }
}

/** The stories that a day's clusters may repeat or carry on. Undefined if the embedder cannot run. */
export async function loadKnownStories(
  context: Context,
  { from }: NewsDay
): Promise<KnownStory[] | undefined> {
  const daysOn = (days: number): Date => new Date(from.getTime() + days * DAY_MS);
  const { id, mergedInto, state, happenedAt, threadTitle, vector } = storyRecords;
  const inPeriod = and(
    // A backlog is cleared backwards, so later stories can exist already.
    between(happenedAt, daysOn(-STORY_DAYS), daysOn(STORY_DAYS)),
    or(not(inArray(state, ['candidate', 'refused'])), gt(happenedAt, daysOn(-CANDIDATE_DAYS)))
  );
  if (!(await embedStories(context, inPeriod))) return undefined;

  const rows = await context.db
    // What resembles a merged story is shown beside the story that took its place.
    .select({ id: sql<string>`coalesce(${mergedInto}, ${id})`, threadTitle, vector })
    .from(storyRecords)
    .where(and(inPeriod, eq(storyRecords.embedder, context.embedder.name)))
    .orderBy(happenedAt, id);
  return rows.flatMap(({ vector: stored, ...story }) =>
    stored ? [{ ...story, direction: directionOf(stored) }] : []
  );
}
