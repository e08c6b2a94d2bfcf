import { z } from 'zod';
import { create } from 'zustand';

import { builtStorySchema, feedRecordSchema } from '@/services/savedSchemas';

import { createSavedStore } from './savedStore';

import type { quotesSchema, setbackSchema } from '@/services/savedSchemas';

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
  schema: () => z.object({ records: z.record(z.string(), feedRecordSchema) }),
  initial: () => ({ records: {} }),
});

/** The stories that this phone wrote, latest first. */
export const useBuiltStories = createSavedStore({
  name: 'cache/personal-stories',
  version: 1,
  schema: () => z.object({ stories: z.array(builtStorySchema) }),
  initial: () => ({ stories: [] }),
});

export const useUpdatingFeeds = create<{ ids: string[] }>(() => ({ ids: [] }));
