import { and, eq, sql } from 'drizzle-orm';

import { briefOrders, briefs } from '../storage/schema/briefs.ts';

import type { Database } from '../storage/database.ts';
import type { Slot } from './schedule.ts';
import type { ThreadName } from '@evenbrief/core/contract/story';
import type { Column, SQL } from 'drizzle-orm';

// Drizzle leaves table names off the columns of a one-table select, so these spell them out.
export const STORY_VERSION = sql<string>`stories.id || ' ' || md5(stories.corrections::text)`;

/** False from the moment that one of the brief's stories is corrected, withdrawn or deleted. */
export const IS_ACCURATE = sql<boolean>`cardinality(briefs.story_ids) = (
  select count(*) from stories
  where stories.id = any(briefs.story_ids)
    and stories.withdrawn_at is null
    and ${STORY_VERSION} = any(briefs.story_versions))`;

/** Where a story goes in a brief, and which mutes apply to it, depend on these. */
export const STORY_LABELS = sql<string>`concat_ws(' ', stories.id, stories.category, stories.scope, stories.country)`;

export const IS_RELABELLED = sql<boolean>`exists (
  select from stories
  where stories.id = any(briefs.story_ids) and ${STORY_LABELS} <> all(briefs.story_labels))`;

/** False once a story has lost a headline, fact or publisher that the brief took from it. */
export const IS_UP_TO_DATE = sql<boolean>`coalesce(briefs.relies_on <@ (
  select jsonb_agg(stories.facts || to_jsonb(stories.headline)
    || jsonb_path_query_array(stories.spare_lines, '$[*].text')
    || jsonb_path_query_array(stories.sources, '$[*].publisher'))
  from stories where stories.id = any(briefs.story_ids)), briefs.story_ids = '{}')`;

/** A row with no story records that none was fit to tell, so that it is not tried again and again. */
export const IS_ON_AIR = sql<boolean>`cardinality(briefs.story_ids) > 0 and ${IS_ACCURATE}`;

/** By story id. Looked up when a brief is listed, since a story can join a thread days later. */
export const THREADS = sql<Record<string, ThreadName> | null>`(
  select jsonb_object_agg(stories.id, jsonb_build_object('id', stories.thread_id, 'title', stories.thread_title))
  from stories
  where stories.id = any(briefs.story_ids) and stories.thread_id is not null and stories.thread_title is not null)`;

export const inSlot = (table: Record<keyof Slot, Column>, slot: Slot): SQL | undefined =>
  and(eq(table.edition, slot.edition), eq(table.date, slot.date));

/** Has a worker make the brief again without waiting for the pipeline. */
export async function orderAtOnce(db: Database, slot: Slot, now: Date): Promise<void> {
  const timing = { startBy: now, retryAt: null };
  await db
    .insert(briefOrders)
    .values({ edition: slot.edition, date: slot.date, ...timing })
    .onConflictDoUpdate({ target: [briefOrders.edition, briefOrders.date], set: timing });
}

export async function moveClosingTime(db: Database, slot: Slot, closesAt: Date): Promise<void> {
  await db
    .update(briefs)
    .set({ closesAt: sql`greatest(${briefs.closesAt}, ${closesAt})` })
    .where(inSlot(briefs, slot));
}
