import { z } from 'zod';

import { timestampSchema } from './fields.ts';

/**
 * `state`: owned or funded by a government, which can direct it. `public`: a public-service
 * broadcaster, whose statute or non-profit owner sets it apart from the government.
 */
export const ownershipSchema = z.enum(['state', 'public']);

const publisherSchema = z.object({
  name: z.string(),
  country: z.string(),
  /** Any text, so that an installed app can read a kind of ownership added after its release. */
  ownership: z.string().optional(),
  /** Mutes and saved stories may still hold these. */
  formerNames: z.array(z.string()).optional(),
});

export const publishersSchema = z.object({
  publishers: z.array(publisherSchema),
  /** The countries that have national coverage. */
  countries: z.array(z.string()),
});

export const healthSchema = z.object({
  /** `delayed`: the API works, but new stories are held up. */
  status: z.enum(['ok', 'delayed']),
  lastIngestAt: timestampSchema.nullable(),
  idle: z.boolean(),
  problems: z.array(z.object({ code: z.string(), message: z.string() })).default([]),
});

export type Ownership = z.infer<typeof ownershipSchema>;
export type Publishers = z.infer<typeof publishersSchema>;
export type Health = z.infer<typeof healthSchema>;
