import { boolean, pgTable } from 'drizzle-orm/pg-core';

import { instant } from '../columns.ts';

/** One row: the time by which old records are deleted. See `jobs/retentionClock.ts`. */
export const retentionClock = pgTable('retention_clock', {
  id: boolean().primaryKey().default(true),
  trustedTime: instant().notNull(),
  /** What the system clock said when it was last read. */
  lastReading: instant().notNull(),
  /** What it said just after it last jumped, or after a stop of several hours. */
  steadySince: instant().notNull(),
});

export type RetentionClock = Omit<typeof retentionClock.$inferSelect, 'id'>;
