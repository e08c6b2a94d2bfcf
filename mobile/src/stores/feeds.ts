import { z } from 'zod';
import { create } from 'zustand';

import { builtStorySchema, feedRecordSchema } from '@/services/savedSchemas';

import { createSavedStore } from './savedStore';

import type { setbackSchema } from '@/services/savedSchemas';
import type { BuiltStory } from '@evenbrief/core/following/types';

export type Setback = z.infer<typeof setbackSchema>;
export type FeedRecord = z.infer<typeof feedRecordSchema>;
/** By the id of the city or topic. */
export type FeedRecords = Partial<Record<string, FeedRecord>>;

export const NEW_FEED: FeedRecord = {
  refreshedAt: null,
  seen: [],
  leftToServer: [],
  setback: null,
};

export const useFeedRecords = createSavedStore<{ records: FeedRecords }>({
  name: 'feed-records',
  version: 2,
  migrations: {
    // Version 1 tagged the server's stories by `seen`.
    2: ({ records }: { records: Record<string, Omit<FeedRecord, 'leftToServer'>> }) => ({
      records: Object.fromEntries(
        Object.entries(records).map(([id, record]) => [
          id,
          { ...record, leftToServer: record.seen },
        ])
      ),
    }),
  },
  schema: () => z.object({ records: z.record(z.string(), feedRecordSchema) }),
  initial: () => ({ records: {} }),
});

/** The stories that this phone wrote, latest first. */
export const useBuiltStories = createSavedStore<{ stories: BuiltStory[] }>({
  name: 'cache/personal-stories',
  version: 1,
  schema: () => z.object({ stories: z.array(builtStorySchema) }),
  initial: () => ({ stories: [] }),
});

export const useUpdatingFeeds = create<{ ids: string[] }>(() => ({ ids: [] }));
