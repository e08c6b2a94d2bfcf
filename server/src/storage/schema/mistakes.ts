import { sql } from 'drizzle-orm';
import { index, integer, jsonb, pgTable, text, uniqueIndex } from 'drizzle-orm/pg-core';

import { instant } from '../columns.ts';
import { stories } from './stories.ts';

import type { ReportReason } from '@evenbrief/core/contract/report';
import type { Refusal } from '@evenbrief/core/editorial/types';

const storyId = () =>
  text()
    .notNull()
    .references(() => stories.id, { onDelete: 'cascade' });

/** Readers' reports of mistakes, as tallies. Nothing here says who sent one. */
export const mistakeReports = pgTable(
  'mistake_reports',
  {
    storyId: storyId(),
    reason: text().$type<ReportReason>().notNull(),
    /** The story's own words, never the reader's. Empty for the story as a whole. */
    line: text().notNull(),
    count: integer().notNull().default(1),
    /** The hour of the latest. An exact time could be matched with a profile's last use. */
    lastHour: instant().notNull(),
  },
  (table) => [uniqueIndex().on(table.storyId, table.reason, table.line)]
);

/** The proofreading that reports ask for, with a row for each reported story. */
export const storyReviews = pgTable(
  'story_reviews',
  {
    storyId: storyId().primaryKey(),
    /** Null while no report is waiting. */
    dueAt: instant(),
    readAt: instant(),
    /** Calls in a row that gave no verdict on it. */
    failures: integer().notNull().default(0),
    /** Objections to lines that could be neither mended nor spared. */
    unmended: jsonb().$type<Refusal[]>().notNull().default([]),
  },
  (table) => [
    index()
      .on(table.dueAt)
      .where(sql`due_at is not null`),
  ]
);

export type StoryReview = typeof storyReviews.$inferSelect;
