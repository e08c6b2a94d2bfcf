import { date, integer, jsonb, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';

import { instant } from '../columns.ts';

import type { Chapter } from '@evenbrief/core/contract/brief';

export const briefs = pgTable(
  'briefs',
  {
    country: text().notNull(),
    date: date().notNull(),
    id: text().notNull().unique(),
    audioBytes: integer().notNull(),
    durationSec: integer().notNull(),
    transcript: text().notNull(),
    chapters: jsonb().$type<Chapter[]>().notNull(),
    storyIds: text().array().notNull(),
    /** Each story as it stood when it was voiced. A correction changes its version. */
    storyVersions: text().array().notNull(),
    /** By chapter. */
    spokenFacts: jsonb().$type<string[][]>().notNull(),
    /** How much news there was to choose from, to tell when much more has arrived. */
    poolCharacters: integer().notNull(),
    poolFreshStories: integer().notNull(),
    /** Later stories are left for the next day, even when this brief is made again. */
    closesAt: instant().notNull(),
    madeAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.country, table.date] })]
);

/** Briefs that are waiting to be made, or made again. */
export const briefOrders = pgTable(
  'brief_orders',
  {
    country: text().notNull(),
    date: date().notNull(),
    /** Until then, the brief waits for stories that are still on their way. */
    startBy: instant().notNull(),
    /** Set after a failure. */
    retryAt: instant(),
  },
  (table) => [primaryKey({ columns: [table.country, table.date] })]
);

export type BriefRow = typeof briefs.$inferSelect;
export type BriefOrder = typeof briefOrders.$inferSelect;
