import { timestampSchema } from '@evenbrief/core/contract/fields';
import { LIMITS } from '@evenbrief/core/contract/limits';
import { placeSchema } from '@evenbrief/core/contract/places';
import { muteSchema, profileSchema } from '@evenbrief/core/contract/profile';
import { storiesPageSchema, storySchema } from '@evenbrief/core/contract/story';
import { z } from 'zod';

export const savedMuteSchema = muteSchema.extend({
  id: z.string(),
  addedAt: timestampSchema,
  /** What a muted publisher was called before. Saved stories and briefs may still say so. */
  formerNames: z.array(z.string()).optional(),
});

export const preferencesSchema = profileSchema.omit({ topics: true }).extend({
  deviceId: z.guid(),
  createdAt: timestampSchema,
  onlyMyTopics: z.boolean(),
  mutes: z.array(savedMuteSchema).max(LIMITS.mutes),
});

const followed = { id: z.string(), addedAt: timestampSchema };
export const citySchema = placeSchema.extend(followed);
export const topicSchema = z.object({ label: z.string(), ...followed });

export const setbackSchema = z.object({
  /** `unusable`: the model answered, so the call was paid for, but nothing could be read. */
  kind: z.enum(['quota', 'failed', 'unusable']),
  at: z.number(),
  reason: z.string(),
});

export const feedRecordSchema = z.object({
  refreshedAt: z.number().nullable(),
  /** The `articleMark` of each headline that has been dealt with, oldest first. */
  seen: z.array(z.string()),
  /** Those among `seen` that the AI service's moderation refused. */
  withheld: z.array(z.string()).optional(),
  /** Headlines that were not drafted because a story of the server's told of them. */
  leftToServer: z.array(z.string()),
  /** At the latest refresh, there were headlines and the reader's mutes hid them all. */
  allMuted: z.boolean().optional(),
  /** The reader's scope and country at the latest refresh, which decide the server's stories. */
  coverage: z.string().optional(),
  /** Why the latest refresh did not finish. */
  setback: setbackSchema.nullable(),
});

const quotesSchema = z.array(z.tuple([z.int(), z.string(), z.int().optional()]));

export const builtStorySchema = storySchema
  .pick({ id: true, headline: true, facts: true, category: true, sources: true })
  .extend({
    headlineQuotes: quotesSchema,
    factQuotes: z.array(quotesSchema),
    feedId: z.string(),
    kind: z.enum(['local', 'topic']),
    builtAt: z.number(),
    alsoFor: z.array(z.string()).optional(),
    twinId: z.string().optional(),
    publishedAt: timestampSchema.optional(),
    updatedAt: timestampSchema.optional(),
    corrections: storySchema.shape.corrections.optional(),
  });

export const bookmarkSchema = z.object({
  briefId: z.string(),
  country: z.string(),
  date: z.string(),
  positionSec: z.number(),
  /** Finds the place again in a brief that has been rebuilt, where the times differ. */
  storyId: z.string().optional(),
  isFinished: z.boolean(),
});

export const dayPageSchema = storiesPageSchema
  .omit({ withdrawnIds: true })
  .extend({ etag: z.string().nullable(), fetchedAt: z.number() });
