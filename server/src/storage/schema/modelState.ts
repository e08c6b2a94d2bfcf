import { bigint, date, integer, pgTable, text } from 'drizzle-orm/pg-core';

import { instant } from '../columns.ts';

/** The drafting model's use on each UTC day, beside the news articles that arrived. */
export const modelUsage = pgTable('model_usage', {
  day: date().primaryKey(),
  articles: integer().notNull().default(0),
  calls: integer().notNull().default(0),
  failedCalls: integer().notNull().default(0),
  inputTokens: bigint({ mode: 'number' }).notNull().default(0),
  outputTokens: bigint({ mode: 'number' }).notNull().default(0),
});

/** A row for each model that is failing. Its next success deletes the row. */
export const modelOutages = pgTable('model_outages', {
  /** `drafting` is the service. `editor` and `writer` mean that its answers in that role are unusable. */
  model: text().$type<'drafting' | 'editor' | 'writer' | 'meaning' | 'embedder'>().primaryKey(),
  code: text().notNull(),
  /** The service's own words, for the operator alone. */
  reason: text().notNull(),
  failures: integer().notNull(),
  retryAt: instant().notNull(),
});

export type ModelOutage = typeof modelOutages.$inferSelect;
