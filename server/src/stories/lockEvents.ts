import { sql } from 'drizzle-orm';

import type { Database } from '../storage/database.ts';

/** A transaction in which no other worker changes events, developments or stories. Keep it short. */
export function withEventsLocked<Result>(
  db: Database,
  work: (transaction: Database) => Promise<Result>
): Promise<Result> {
  return db.transaction(async (transaction) => {
    await transaction.execute(sql`select pg_advisory_xact_lock(hashtext('evenbrief events'))`);
    return work(transaction);
  });
}
