import { and, eq, sql } from 'drizzle-orm';

import { briefOrders, briefs } from '../storage/schema/briefs.ts';

import type { Database } from '../storage/database.ts';
import type { Slot } from './schedule.ts';
import type { SQL } from 'drizzle-orm';

// Drizzle leaves table names off the columns of a one-table select, so these spell them out.
export const STORY_VERSION = sql<string>`stories.id || ' ' || md5(stories.corrections::text)`;

/** False from the moment that one of the brief's stories is corrected, withdrawn or deleted. */
export const IS_ACCURATE = sql<boolean>`cardinality(briefs.story_ids) = (
  select count(*) from stories
  where stories.id = any(briefs.story_ids)
    and stories.withdrawn_at is null
    and ${STORY_VERSION} = any(briefs.story_versions))`;

/** False once newer facts have pushed a spoken one out of its story, which then cannot show its source. */
export const IS_UP_TO_DATE = sql<boolean>`coalesce(briefs.spoken_facts <@ (
  select jsonb_agg(stories.facts) from stories where stories.id = any(briefs.story_ids)), false)`;

export const inSlot = (table: typeof briefs | typeof briefOrders, slot: Slot): SQL | undefined =>
  and(eq(table.country, slot.country), eq(table.date, slot.date));

/** Has a worker make the brief again without waiting for the pipeline. */
export async function orderAtOnce(db: Database, slot: Slot, now: Date): Promise<void> {
  const timing = { startBy: now, retryAt: null };
  await db
    .insert(briefOrders)
    .values({ country: slot.country, date: slot.date, ...timing })
    .onConflictDoUpdate({ target: [briefOrders.country, briefOrders.date], set: timing });
}

export async function moveClosingTime(db: Database, slot: Slot, closesAt: Date): Promise<void> {
  await db
    .update(briefs)
    .set({ closesAt: sql`greatest(${briefs.closesAt}, ${closesAt})` })
    .where(inSlot(briefs, slot));
}
