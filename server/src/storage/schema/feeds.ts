import { bigint, index, integer, jsonb, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';

import { instant } from '../columns.ts';
import { articles } from './articles.ts';

/** What tells one version of a feed from the next. */
export interface FeedVersion {
  etag?: string;
  lastModified?: string;
  /** Of the body, for servers that support neither. */
  digest?: string;
  /** The 304 answers since the last download. */
  notModifiedCount?: number;
  /** The body has been seen to change while the ETag or Last-Modified did not. */
  hasStuckValidator?: boolean;
  /** Kept because a 304 does not repeat it. */
  ttlMinutes?: number;
}

/** A catalogue feed gets its row when it is first tried. */
export const feeds = pgTable('feeds', {
  id: integer().primaryKey().generatedAlwaysAsIdentity(),
  /** As the catalogue has it. */
  url: text().notNull().unique(),
  movedTo: text(),
  version: jsonb().$type<FeedVersion>().notNull().default({}),
  nextPollAt: instant().notNull(),
  lastTriedAt: instant().notNull(),
  lastSuccessAt: instant(),
  lastNewItemAt: instant(),
  /** The date of its latest new item, which on a first poll can be long ago. */
  newestItemAt: instant(),
  /** Since the last success. */
  failures: integer().notNull().default(0),
  lastError: text(),
  /** What was wrong with single items in the version last read. */
  itemProblems: text(),
});

/**
 * Each item that a feed has listed, as digests. A listing outlives its article for as long as the
 * feed still carries the item, so that the article is not made again.
 */
export const listings = pgTable(
  'listings',
  {
    pageKey: text().notNull(),
    feedId: integer()
      .notNull()
      .references(() => feeds.id, { onDelete: 'cascade' }),
    guidKey: text(),
    wordingKey: text().notNull(),
    /** Null when the article is past retention. */
    articleId: bigint({ mode: 'number' }).references(() => articles.id, { onDelete: 'set null' }),
    /** To within a day. */
    lastListedAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.pageKey, table.feedId] }),
    index().on(table.guidKey),
    index().on(table.wordingKey),
    index().on(table.articleId),
  ]
);

export type FeedState = typeof feeds.$inferSelect;
export type Listing = typeof listings.$inferSelect;
