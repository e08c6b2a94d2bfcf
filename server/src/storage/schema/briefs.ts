import { date, integer, jsonb, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';

import { instant } from '../columns.ts';

import type { Chapter } from '@evenbrief/core/contract/brief';

export const briefs = pgTable(
  'briefs',
  {
    /** A country, or `ZZ-` and a morning. */
    edition: text().notNull(),
    date: date().notNull(),
    /** Names the audio file. World editions that say the same thing share one. */
    id: text().notNull(),
    audioBytes: integer().notNull(),
    durationSec: integer().notNull(),
    transcript: text().notNull(),
    chapters: jsonb().$type<Chapter[]>().notNull(),
    storyIds: text().array().notNull(),
    /** Each story as it stood when it was voiced. A correction changes its version. */
    storyVersions: text().array().notNull(),
    storyLabels: text().array().notNull().default([]),
    /** By chapter: the headline, the spoken facts and the publishers behind them. */
    reliesOn: jsonb().$type<string[][]>().notNull(),
    /** The top news when it was made, whether or not it was fit to tell. */
    topStoryIds: text().array().notNull().default([]),
    /** How much news there was to choose from, to tell when much more has arrived. */
    poolCharacters: integer().notNull(),
    poolFreshStories: integer().notNull(),
    /** Later stories are left for the next day, even when this brief is made again. */
    closesAt: instant().notNull(),
    madeAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.edition, table.date] })]
);

/** Briefs that are waiting to be made, or made again. */
export const briefOrders = pgTable(
  'brief_orders',
  {
    edition: text().notNull(),
    date: date().notNull(),
    /** Until then, the brief waits for stories that are still on their way. */
    startBy: instant().notNull(),
    /** Set after a failure. */
    retryAt: instant(),
  },
  (table) => [primaryKey({ columns: [table.edition, table.date] })]
);

/** The model's choice among one story's lines, each given by its text. */
export interface StoryEdit {
  offered: string[];
  /** In order. Empty if the story is left out. */
  read: string[];
  /** Those that could be the first thing heard of the story. */
  opens: string[];
}

/** By story id. */
export type ScriptEdits = Partial<Record<string, StoryEdit>>;

/** Apart from `briefs`, so that a brief whose recording fails does not pay the model again. */
export const briefEdits = pgTable(
  'brief_edits',
  {
    edition: text().notNull(),
    date: date().notNull(),
    stories: jsonb().$type<ScriptEdits>().notNull(),
    calls: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.edition, table.date] })]
);

export type BriefRow = typeof briefs.$inferSelect;
export type BriefOrder = typeof briefOrders.$inferSelect;
