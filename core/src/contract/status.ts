import { z } from 'zod';

import { timestampSchema } from './fields.ts';

export const publishersSchema = z.object({
  publishers: z.array(z.object({ name: z.string(), country: z.string() })),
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

export type Publishers = z.infer<typeof publishersSchema>;
export type Health = z.infer<typeof healthSchema>;
