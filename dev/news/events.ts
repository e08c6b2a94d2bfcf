import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { CATEGORIES } from '@evenbrief/core/contract/categories';
import { countrySchema } from '@evenbrief/core/contract/fields';
import { SetupError } from '@evenbrief/server/setupError';
import { parse } from 'yaml';
import { z } from 'zod';

import { FICTIONAL_FEEDS } from './feeds.ts';

const feedIdSchema = z.enum(FICTIONAL_FEEDS.map((feed) => feed.id));

const reportSchema = z.strictObject({
  feed: feedIdSchema,
  title: z.string(),
  text: z.string(),
  reprints: z.array(feedIdSchema).default([]),
  /** Appears only once the event's story is out. */
  development: z.boolean().default(false),
  /** Overtakes the event's earlier reports, as a new toll or a result does. */
  turn: z.boolean().default(false),
  /** An edit that the publisher makes once the event's story is out. */
  correction: z.strictObject({ from: z.string(), to: z.string() }).optional(),
});

const eventSchema = z.strictObject({
  key: z.string(),
  category: z.enum(CATEGORIES),
  /** Null when the event concerns several countries, or none. */
  country: countrySchema.nullable().default(null),
  /** `local` is one town's news, which belongs in neither the world's nor a country's timeline. */
  scope: z.enum(['global', 'national', 'local']),
  /**
   * 10 is a war's outbreak or a government's fall, 8 to 9 is worth an alert, 6 to 7 leads a day,
   * 4 to 5 is solid news, 2 to 3 is minor and 0 to 1 is trivia.
   */
  consequence: z.int().min(0).max(10),
  /** The title of the running subject that the event belongs to. */
  thread: z.string().optional(),
  /** Why the event is not news. */
  skip: z.enum(['feature', 'retrospective', 'filler', 'opinion']).optional(),
  /** Oldest first. */
  reports: z.array(reportSchema).min(1),
});

export type FictionalReport = z.infer<typeof reportSchema>;
export type FictionalEvent = z.infer<typeof eventSchema>;

/** One file for each day, newest first. */
export const dayFiles = (): string[] =>
  readdirSync(join(import.meta.dirname, 'days'))
    .sort()
    .map((name) => `days/${name}`);

/** A file's events, newest first. */
export function readEvents(file: string): FictionalEvent[] {
  const events: unknown = parse(readFileSync(join(import.meta.dirname, file), 'utf8'));
  const result = z.array(eventSchema).safeParse(events);
  if (!result.success) throw new SetupError(`dev/news/${file}: ${z.prettifyError(result.error)}`);
  return result.data;
}
