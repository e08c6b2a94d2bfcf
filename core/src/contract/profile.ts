import { z } from 'zod';

import { countrySchema, typedTextSchema } from './fields.ts';
import { LIMITS } from './limits.ts';

export const readerScopeSchema = z.enum(['global', 'national', 'both']);

export const muteSchema = z.object({
  kind: z.enum(['category', 'publisher', 'keyword']),
  value: typedTextSchema(1, LIMITS.muteMaxLength),
});

export const topicLabelSchema = typedTextSchema(LIMITS.topicMinLength, LIMITS.topicMaxLength);

export const profileSchema = z.object({
  scope: readerScopeSchema,
  country: countrySchema,
  theme: z.enum(['system', 'light', 'dark']).default('system'),
  alertsOn: z.boolean().default(false),
  pushToken: typedTextSchema(0, 256).nullable().default(null),
  bannerDismissed: z.boolean().default(false),
  mutes: z.array(muteSchema).max(LIMITS.mutes).default([]),
  /** Sent only while they narrow the reader's alerts. */
  topics: z.array(topicLabelSchema).max(LIMITS.topics).default([]),
});

export type ReaderScope = z.infer<typeof readerScopeSchema>;
export type MuteRule = z.infer<typeof muteSchema>;
export type Profile = z.infer<typeof profileSchema>;
