import { z } from 'zod';

import { daySchema } from './fields.ts';

/** Every span opens with a pause, so a player that leaves it at once lets no word be heard. */
const spanSchema = z.object({ startSec: z.number(), endSec: z.number() });

const lineSchema = spanSchema.extend({
  kind: z.enum(['headline', 'fact', 'credit']),
  text: z.string(),
  /** Who supports a headline or fact, or whom a credit names. */
  publishers: z.array(z.string()),
});

const chapterSchema = spanSchema.extend({
  storyId: z.string(),
  headline: z.string(),
  headlinePublishers: z.array(z.string()),
  category: z.string(),
  /** What is spoken, in order. The lines fill the chapter without gaps. */
  lines: z.array(lineSchema),
  /** With these, a keyword mutes the chapter whenever it mutes the story's card. */
  unspokenFacts: z.array(z.string()),
});

const briefSchema = z.object({
  /** Names one recording. A brief that is rebuilt with any change gets a new id. */
  id: z.string().regex(/^[\w-]+$/),
  date: daySchema,
  country: z.string(),
  /** A path under the API's address. */
  audioUrl: z.string().startsWith('/'),
  audioBytes: z.int(),
  durationSec: z.int(),
  storyIds: z.array(z.string()),
  transcript: z.string(),
  chapters: z.array(chapterSchema),
});

export const briefsSchema = z.object({ briefs: z.array(briefSchema) });

export type Span = z.infer<typeof spanSchema>;
export type ChapterLine = z.infer<typeof lineSchema>;
export type Chapter = z.infer<typeof chapterSchema>;
export type Brief = z.infer<typeof briefSchema>;
