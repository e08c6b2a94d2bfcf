import { storySchema } from '@evenbrief/core/contract/story';
import { z } from 'zod';
import { create } from 'zustand';

import { createSavedStore } from './savedStore';

const setbackSchema = z.object({
  /** `unusable`: the model answered, so the call was paid for, but nothing could be read. */
  kind: z.enum(['quota', 'failed', 'unusable']),
  at: z.number(),
  reason: z.string(),
});

const feedRecordSchema = z.object({
  refreshedAt: z.number().nullable(),
  /** The `articleMark` of each headline that has been dealt with, oldest first. */
  seen: z.array(z.string()),
  /** Why the latest refresh did not finish. */
  setback: setbackSchema.nullable(),
});

/** Each quote with its source's position, which takes far less room than its address. */
const quotesSchema = z.array(z.tuple([z.int(), z.string()]));

const builtStorySchema = storySchema
  .pick({ id: true, headline: true, facts: true, category: true, sources: true })
  .extend({
    headlineQuotes: quotesSchema,
    factQuotes: z.array(quotesSchema),
    feedId: z.string(),
    kind: z.enum(['local', 'topic']),
    builtAt: z.number(),
  });

export type Quotes = z.infer<typeof quotesSchema>;
export type Setback = z.infer<typeof setbackSchema>;
export type FeedRecord = z.infer<typeof feedRecordSchema>;
/** By the id of the city or topic. */
export type FeedRecords = Partial<Record<string, FeedRecord>>;
export type BuiltStory = z.infer<typeof builtStorySchema>;

export const NEW_FEED: FeedRecord = { refreshedAt: null, seen: [], setback: null };

export const useFeedRecords = createSavedStore<{ records: FeedRecords }>({
  name: 'feed-records',
  version: 1,
  schema: z.object({ records: z.record(z.string(), feedRecordSchema) }),
  initial: () => ({ records: {} }),
});

/** The stories that this phone wrote, latest first. */
export const useBuiltStories = createSavedStore({
  name: 'cache/personal-stories',
  version: 1,
  schema: z.object({ stories: z.array(builtStorySchema) }),
  initial: () => ({ stories: [] }),
});

export const useUpdatingFeeds = create<{ ids: string[] }>(() => ({ ids: [] }));
