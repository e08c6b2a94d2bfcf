import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  text,
} from 'drizzle-orm/pg-core';

import { bytea, instant } from '../columns.ts';
import { articles } from './articles.ts';

import type { Assessment } from '../../stories/ranking/assess.ts';
import type { Refusal } from '@evenbrief/core/editorial/types';

/** Articles that report the same thing. The columns are those of a `Cluster`. */
export const events = pgTable(
  'events',
  {
    id: bigint({ mode: 'number' }).primaryKey(),
    size: integer().notNull(),
    bareTitles: integer().notNull(),
    vector: bytea().notNull(),
    terms: jsonb().$type<[term: string, weight: number][]>().notNull(),
    firstAt: instant().notNull(),
    meanAt: instant().notNull(),
    lastAt: instant().notNull(),
    /** Its developments no longer match its articles. */
    needsReview: boolean().notNull().default(true),
  },
  (table) => [
    index().on(table.lastAt),
    index('events_to_review_index')
      .on(table.lastAt)
      .where(sql`needs_review`),
  ]
);

/** At most one row, raised by each write to `events`, so that a worker can tell if its index is stale. */
export const eventChanges = pgTable('event_changes', {
  only: boolean().primaryKey().default(true),
  count: bigint({ mode: 'number' }).notNull(),
});

const eventId = () =>
  bigint({ mode: 'number' })
    .notNull()
    .references(() => events.id, { onDelete: 'cascade' });

export const eventArticles = pgTable(
  'event_articles',
  {
    articleId: bigint({ mode: 'number' })
      .primaryKey()
      .references(() => articles.id, { onDelete: 'cascade' }),
    eventId: eventId(),
  },
  (table) => [index().on(table.eventId)]
);

/** Article revisions by article id. */
export type Revisions = Record<number, number>;

/** By article id, the revision that a draft took into account and the terms that it read there. */
export type Drafted = Record<number, { revision: number; terms: string[] }>;

/** About twelve hours of an event, which become one story if they are admitted. */
export const developments = pgTable(
  'developments',
  {
    /** Also the id of its story. */
    id: text().primaryKey(),
    eventId: eventId(),
    /** `lapsed`: edits to its sources left the story too few facts, and a redraft may restore it. */
    status: text()
      .$type<
        'new' | 'passed-over' | 'admitted' | 'refused' | 'published' | 'lapsed' | 'withdrawn'
      >()
      .notNull()
      .default('new'),
    task: text().$type<'judge' | 'draft'>(),
    /** Its story has not yet been held against all of `reports`. */
    needsCheck: boolean().notNull().default(false),
    /** The time of its first report, and from admission on the time of its story. */
    happenedAt: instant().notNull(),
    /** `global`, or the country whose national stories it competes with. Null if it is unfit. */
    pool: text(),
    /** Significance before rounding. */
    score: doublePrecision().notNull(),
    assessment: jsonb().$type<Assessment>().notNull(),
    reports: jsonb().$type<Revisions>().notNull(),
    checked: jsonb().$type<Revisions>().notNull().default({}),
    drafted: jsonb().$type<Drafted>().notNull().default({}),
    /** When it was last queued for drafting. */
    queuedAt: instant(),
    /** When it stops waiting for a batch to fill or, after a failure, may be tried again. */
    dueAt: instant(),
    /** Drafts in a row that failed while the model was otherwise working. */
    failures: integer().notNull().default(0),
  },
  (table) => [
    index().on(table.eventId),
    index().on(table.pool, table.happenedAt),
    index()
      .on(table.task, table.happenedAt)
      .where(sql`task is not null`),
    index('developments_to_draft_index')
      .on(table.score.desc().nullsFirst(), table.id)
      .where(sql`task = 'draft'`),
    index('developments_to_check_index')
      .on(table.id)
      .where(sql`needs_check`),
  ]
);

/** What became of each draft and check, for `admin stories why`. */
export const storyDecisions = pgTable(
  'story_decisions',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    storyId: text()
      .notNull()
      .references(() => developments.id, { onDelete: 'cascade' }),
    decidedAt: instant().notNull(),
    outcome: text().notNull(),
    refusals: jsonb().$type<Refusal[]>().notNull().default([]),
  },
  (table) => [index().on(table.storyId)]
);

export type Development = typeof developments.$inferSelect;
