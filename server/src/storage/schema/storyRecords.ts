import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
} from 'drizzle-orm/pg-core';

import { instant, vector } from '../columns.ts';
import { articles } from './articles.ts';

import type { Refusal } from '@evenbrief/core/editorial/types';

/** `editing/storyStates.ts` says what each means and what leads from one to another. */
export type StoryState =
  'candidate' | 'admitted' | 'refused' | 'published' | 'lapsed' | 'withdrawn' | 'merged';

export interface PinnedLabels {
  category?: string;
  scope?: 'global' | 'national';
  country?: string | null;
  consequence?: number;
  threadId?: string | null;
  threadTitle?: string | null;
}

export const NEEDS_RENEWAL = sql`state = 'published' and renewed_changes < changes`;

/** What the newsroom knows of a story, published or not. `stories` holds what readers get. */
export const storyRecords = pgTable(
  'story_records',
  {
    id: text().primaryKey(),
    state: text().$type<StoryState>().notNull(),
    /** The editor's one-line note of the present state. Readers never see it. */
    event: text().notNull(),
    /** Null when no editor has labelled it, and the writer's choice then stands. */
    category: text(),
    scope: text().$type<'global' | 'national'>().notNull(),
    country: text(),
    /** The editor's rating, from 0 to 10. */
    consequence: integer().notNull(),
    threadId: text(),
    threadTitle: text(),
    /** It tells a turn in a published story that was too old to be updated. */
    isSequel: boolean().notNull().default(false),
    /** Coverage alone brought it in, while the model was unable to edit. */
    isUnedited: boolean().notNull().default(false),
    /** Lines that the operator took back, which no later draft may bring again. */
    barredLines: jsonb().$type<string[]>().notNull().default([]),
    /** Labels that the operator set, which the editor cannot change. */
    pinnedLabels: jsonb().$type<PinnedLabels>().notNull().default({}),
    /** The operator wants it written afresh, without regard to any published text. */
    isOrdered: boolean().notNull().default(false),
    /** The story that has taken its reports and its place. */
    mergedInto: text(),

    newsrooms: integer().notNull().default(0),
    significance: integer().notNull().default(0),
    /** From admission on, this is the story's `publishedAt` and never changes. */
    happenedAt: instant().notNull(),
    /** Counts the turns that the editor has found, such as a charge or a new toll. */
    turn: integer().notNull().default(1),
    /** The latest turn that the published text tells. */
    toldTurn: integer().notNull().default(0),

    /** When it goes to the writer. Null while there is nothing to write. */
    dueAt: instant(),
    /** Calls in a row that gave no draft of it while the model was otherwise working. */
    failures: integer().notNull().default(0),
    newsroomsWhenWritten: integer().notNull().default(0),
    /** Rises with each change to its reports or labels. The published story follows. */
    changes: integer().notNull().default(0),
    renewedChanges: integer().notNull().default(0),

    /** For finding the stories nearest to a cluster. Null until it is needed. */
    vector: vector(),
    embedder: text(),
  },
  (table) => [
    index().on(table.happenedAt),
    index().on(table.threadId),
    index('story_records_due_index')
      .on(table.happenedAt)
      .where(sql`due_at is not null`),
    index('story_records_to_renew_index').on(table.happenedAt).where(NEEDS_RENEWAL),
  ]
);

const storyId = () =>
  text()
    .notNull()
    .references(() => storyRecords.id, { onDelete: 'cascade' });

/** The articles that report a story. */
export const storyArticles = pgTable(
  'story_articles',
  {
    storyId: storyId(),
    articleId: bigint({ mode: 'number' })
      .notNull()
      .references(() => articles.id, { onDelete: 'cascade' }),
    /** The story's turn when the editor cited the article. */
    turn: integer().notNull(),
    /** The consequence that the article bears out, for counting newsrooms claim by claim. */
    consequence: integer().notNull(),
    /** The revision that was last searched for passages. */
    searchedRevision: integer().notNull().default(0),
  },
  (table) => [
    primaryKey({ columns: [table.storyId, table.articleId] }),
    index().on(table.articleId),
  ]
);

/** What happened to each story, for `admin stories why`. */
export const storyHistory = pgTable(
  'story_history',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    storyId: storyId(),
    decidedAt: instant().notNull(),
    outcome: text().notNull(),
    refusals: jsonb().$type<Refusal[]>().notNull().default([]),
  },
  (table) => [index().on(table.storyId)]
);

export type StoryRecord = typeof storyRecords.$inferSelect;
