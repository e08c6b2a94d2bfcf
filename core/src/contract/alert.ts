import { z } from 'zod';

import { timestampSchema } from './fields.ts';
import { ALERT_COLLAPSE_KEY } from './protocol.ts';

const alertSchema = z.object({
  id: z.string(),
  storyId: z.string(),
  headline: z.string(),
  /** What the alert adds to the headline: for a story alerted before, the fact that is new. */
  fact: z.string().optional(),
  collapseKey: z.literal(ALERT_COLLAPSE_KEY),
  sentAt: timestampSchema,
});

export const alertCheckSchema = z.object({ alert: alertSchema.nullable() });

export type Alert = z.infer<typeof alertSchema>;
