import { index, integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core';

import { instant } from '../columns.ts';

import type { Correction, Evidence, Source } from '@evenbrief/core/contract/story';
import type { SpareLine } from '@evenbrief/core/editorial/types';

export const stories = pgTable(
  'stories',
  {
    id: text().primaryKey(),
    headline: text().notNull(),
    headlineEvidence: jsonb().$type<Evidence[]>().notNull(),
    facts: jsonb().$type<string[]>().notNull(),
    evidence: jsonb().$type<Evidence[][]>().notNull(),
    spareLines: jsonb().$type<SpareLine[]>().notNull().default([]),
    sources: jsonb().$type<Source[]>().notNull(),
    corrections: jsonb().$type<Correction[]>().notNull().default([]),
    category: text().notNull(),
    scope: text().$type<'global' | 'national'>().notNull(),
    country: text(),
    significance: integer().notNull(),
    independentSources: integer().notNull(),
    threadId: text(),
    threadTitle: text(),
    follows: text(),
    publishedAt: instant().notNull(),
    updatedAt: instant().notNull(),
    /** When new facts last joined an event that already had a story. */
    developedAt: instant(),
    /** When three newsrooms had reported its latest news. Null until then, and it cannot alert. */
    newsAt: instant(),
    withdrawnAt: instant(),
  },
  (table) => [
    index().on(table.publishedAt),
    index().on(table.newsAt),
    index().on(table.withdrawnAt),
    index().on(table.threadId),
  ]
);

export type StoryRow = typeof stories.$inferSelect;
