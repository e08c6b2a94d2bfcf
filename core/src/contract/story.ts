import { z } from 'zod';

import { daySchema, timestampSchema, webAddressSchema } from './fields.ts';

const sourceSchema = z.object({
  publisher: z.string(),
  title: z.string(),
  url: webAddressSchema,
  publishedAt: timestampSchema,
  /** Who did the reporting, when the publisher reprinted somebody else's. */
  newsroom: z.string().optional(),
  /** Its title tells the story's present state plainly, so it can replace a muted headline. */
  isPlain: z.boolean().optional(),
});

/** A passage, word for word, from the source at `url`. */
const evidenceSchema = z.object({
  url: webAddressSchema,
  quote: z.string(),
  /** A line's passages with the same number support it only together. Others each do so alone. */
  joint: z.int().optional(),
});

const spareLineSchema = z.object({
  text: z.string(),
  evidence: z.array(evidenceSchema),
  isHeadline: z.boolean().optional(),
});

const correctionSchema = z.object({
  correctedAt: timestampSchema,
  previous: z.string(),
  /** Null when the fact was withdrawn and nothing took its place. */
  current: z.string().nullable(),
});

export const threadNameSchema = z.object({ id: z.string(), title: z.string() });

export const storySchema = z.object({
  id: z.string(),
  headline: z.string(),
  headlineEvidence: z.array(evidenceSchema).default([]),
  facts: z.array(z.string()),
  /** `evidence[i]` supports `facts[i]`. */
  evidence: z.array(z.array(evidenceSchema)),
  /** Shown only where a publisher mute would hide the headline, or leave fewer than two facts. */
  spareLines: z.array(spareLineSchema).optional(),
  /** Any text, so that an installed app can read a category added after its release. */
  category: z.string(),
  scope: z.enum(['global', 'national', 'local', 'topic']),
  country: z.string().nullable(),
  cityId: z.string().nullable(),
  topicId: z.string().nullable(),
  publishedAt: timestampSchema,
  updatedAt: timestampSchema,
  developing: z.boolean(),
  significance: z.number().min(0).max(100),
  sources: z.array(sourceSchema),
  independentSources: z.int(),
  /** The running subject that the story belongs to. */
  thread: threadNameSchema.nullable().default(null),
  /** The story before it in its thread. */
  follows: z.string().nullable(),
  corrections: z.array(correctionSchema),
});

export const storiesPageSchema = z.object({
  stories: z.array(storySchema),
  olderDay: daySchema.nullable(),
  /** Withdrawn stories of every day, so that one refresh clears them from the whole phone. */
  withdrawnIds: z.array(z.string()).default([]),
});

/** Its stories come oldest first. */
export const threadSchema = threadNameSchema.extend({ stories: z.array(storySchema) });

export type Source = z.infer<typeof sourceSchema>;
export type Evidence = z.infer<typeof evidenceSchema>;
export type Correction = z.infer<typeof correctionSchema>;
export type Story = z.infer<typeof storySchema>;
export type StoriesPage = z.infer<typeof storiesPageSchema>;
export type ThreadName = z.infer<typeof threadNameSchema>;
export type Thread = z.infer<typeof threadSchema>;
