import { index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { instant } from '../columns.ts';
import { profiles } from './profiles.ts';

export const alerts = pgTable(
  'alerts',
  {
    id: uuid().primaryKey().defaultRandom(),
    deviceHash: text()
      .notNull()
      .references(() => profiles.deviceHash, { onDelete: 'cascade' }),
    storyId: text().notNull(),
    collapseKey: text().$type<'breaking'>().notNull(),
    /** The facts that no earlier alert had told this reader. */
    facts: jsonb().$type<string[]>().notNull(),
    newsAt: instant().notNull(),
    sentAt: instant().notNull(),
  },
  (table) => [index().on(table.deviceHash, table.sentAt)]
);

export type AlertRow = typeof alerts.$inferSelect;
