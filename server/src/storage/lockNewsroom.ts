import { sql } from 'drizzle-orm';

import type { Database } from './database.ts';

/** A transaction in which no other process changes clusters or stories. Call no model inside it. */
export function withNewsroomLocked<Result>(
  db: Database,
  work: (transaction: Database) => Promise<Result>
): Promise<Result> {
  return db.transaction(async (transaction) => {
    await transaction.execute(sql`select pg_advisory_xact_lock(hashtext('evenbrief newsroom'))`);
    return work(transaction);
  });
}
