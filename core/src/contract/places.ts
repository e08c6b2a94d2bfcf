import { z } from 'zod';

import { timestampSchema, webAddressSchema } from './fields.ts';

export const placeSchema = z.object({
  name: z.string(),
  /** The state or province, after the county if that alone tells two places apart. May be empty. */
  region: z.string(),
  country: z.string(),
  lat: z.number(),
  lon: z.number(),
  hasLocalFeed: z.boolean(),
});

export const citiesSchema = z.object({ cities: z.array(placeSchema) });

const headlineSchema = z.object({
  publisher: z.string(),
  title: z.string(),
  /** The opening of the feed's text, word for word. Empty if the feed gave only a title. */
  excerpt: z.string(),
  url: webAddressSchema,
  publishedAt: timestampSchema,
});

export const headlinesSchema = z.object({
  headlines: z.array(headlineSchema),
  /** How many more there would have been but for the reader's mutes. */
  mutedCount: z.int().default(0),
});

export type Place = z.infer<typeof placeSchema>;
export type Headlines = z.infer<typeof headlinesSchema>;
export type Headline = z.infer<typeof headlineSchema>;
