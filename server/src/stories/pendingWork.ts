import { sql } from 'drizzle-orm';

import { articles } from '../storage/schema/articles.ts';
import { developments, events } from '../storage/schema/events.ts';
import { modelOutages } from '../storage/schema/modelState.ts';

import type { Database } from '../storage/database.ts';
import type { SQL, Table } from 'drizzle-orm';

export const UNGROUPED = sql`kind = 'news' and grouped_revision < revision`;

export type Steps = Partial<
  Record<'group' | 'review' | 'admit' | 'draft' | 'check' | 'probe', boolean>
>;

/** Given `exists`, PostgreSQL hopes for an early match and reads the whole table. An order makes it use the index. */
const hasRow = (table: Table, condition: SQL, indexOrder: SQL): SQL =>
  sql`(select true from ${table} where ${condition} order by ${indexOrder} limit 1) is not null`;

const PENDING = sql`select
  ${hasRow(articles, UNGROUPED, sql`published_at`)} as group,
  ${hasRow(events, sql`needs_review`, sql`last_at`)} as review,
  ${hasRow(developments, sql`task = 'judge'`, sql`happened_at`)} as admit,
  ${hasRow(developments, sql`task = 'draft' and failures = 0`, sql`score desc`)} as draft,
  ${hasRow(developments, sql`needs_check`, sql`id`)} as check,
  exists (select from ${modelOutages} where model = 'meaning') as probe`;

/** The steps that have something to do, whether or not they may do it now. */
export async function pendingWork(db: Database): Promise<Steps> {
  const { rows } = await db.execute<Steps>(PENDING);
  return rows[0] ?? {};
}
