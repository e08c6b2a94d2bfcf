import { MINUTE_MS } from '@evenbrief/core/contract/time';
import { sql } from 'drizzle-orm';

import { feeds } from '../storage/schema/feeds.ts';
import { catalogEntries } from '../storage/schema/publishers.ts';
import { isAnyWorkerRunning } from './turns.ts';

import type { Clocked } from '../services.ts';
import type { Problem } from './job.ts';

/** Long enough for a worker to start or restart. */
const GRACE_MS = MINUTE_MS;

export async function workerProblems({ db, now }: Clocked): Promise<Problem[]> {
  if (await isAnyWorkerRunning(db)) return [];
  // Polls are a worker's most frequent trace. Before the first, the wait began with the first start.
  const lastTrace = sql`coalesce(
    (select max(${feeds.lastTriedAt}) from ${feeds}),
    (select min(${catalogEntries.addedAt}) from ${catalogEntries}))`;
  const [earliest, latest] = [-GRACE_MS, GRACE_MS].map((ms) => new Date(now().getTime() + ms));
  const { rows } = await db.execute(
    sql`select where ${lastTrace} not between ${earliest} and ${latest}`
  );
  const message = 'No worker is running. Start one with ROLE=worker or ROLE=all.';
  return rows.length > 0 ? [{ code: 'no_worker', message, delaysStories: true }] : [];
}
