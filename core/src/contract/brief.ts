import { z } from 'zod';

import { daySchema, timestampSchema } from './fields.ts';
import { threadNameSchema } from './story.ts';

// Version 1.0 of the app reads these answers, and phones keep briefs that version 1.0 of the server
// made. So `kind` takes no new value, and every later field is optional.

/** Every span opens with a pause, so a player that leaves it at once lets no word be heard. */
const spanSchema = z.object({ startSec: z.number(), endSec: z.number() });

const lineSchema = spanSchema.extend({
  /** A `credit` reads out the sources' names. New briefs have none. */
  kind: z.enum(['headline', 'fact', 'credit']),
  /**
   * Of kind `headline`, but no part of the story's telling. An `opening` is one of the headlines at
   * the top of the brief. A `signpost`, such as "Now to Ghana", introduces all up to the next one.
   */
  role: z.enum(['opening', 'signpost']).optional(),
  text: z.string(),
  /** Whose passages the line rests on, or whom a credit names. */
  publishers: z.array(z.string()),
  /** Each list names the publishers and newsrooms that together are enough to support the line. */
  support: z.array(z.array(z.string())).optional(),
  /** The line does not say what it is about, so it cannot be the first that a listener hears. */
  needsLead: z.boolean().optional(),
});

const chapterSchema = spanSchema.extend({
  storyId: z.string(),
  thread: threadNameSchema.optional(),
  headline: z.string(),
  headlinePublishers: z.array(z.string()),
  headlineSupport: z.array(z.array(z.string())).optional(),
  category: z.string(),
  /** The lines that fill the chapter, in order, then any that are spoken at the top of the brief. */
  lines: z.array(lineSchema),
  /** With these, a keyword mutes the chapter whenever it mutes the story's card. */
  unspokenFacts: z.array(z.string()),
});

export const MORNINGS = ['asia', 'europe', 'americas'] as const;

const editionSchema = z.object({
  country: z.string(),
  /** For the world edition, which of `MORNINGS` it is made for. */
  morning: z.string().optional(),
});

export const briefSchema = editionSchema.extend({
  /** Names one recording. A brief that is rebuilt with any change gets a new id. */
  id: z.string().regex(/^[\w-]+$/),
  date: daySchema,
  /** A path under the API's address. */
  audioUrl: z.string().startsWith('/'),
  audioBytes: z.int(),
  durationSec: z.int(),
  storyIds: z.array(z.string()),
  /** The words that are spoken. Their sources are in `chapters`. */
  transcript: z.string(),
  chapters: z.array(chapterSchema),
});

export const briefsSchema = z.object({
  briefs: z.array(briefSchema),
  /** The edition that is listed, with the reader's date and when that day's brief is promised. */
  edition: editionSchema.extend({ date: daySchema, readyBy: timestampSchema }).optional(),
});

export type Morning = (typeof MORNINGS)[number];
export type Edition = z.infer<typeof editionSchema>;
export type Span = z.infer<typeof spanSchema>;
export type ChapterLine = z.infer<typeof lineSchema>;
export type Chapter = z.infer<typeof chapterSchema>;
export type Brief = z.infer<typeof briefSchema>;
export type BriefList = z.infer<typeof briefsSchema>;
