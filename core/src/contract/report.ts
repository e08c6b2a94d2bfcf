import { z } from 'zod';

export const REPORT_REASONS = ['wrong', 'outdated', 'opinion', 'repeat', 'mislabelled'] as const;

const FACT_MAX_LENGTH = 2000;

/** A reader's report of a mistake in a story, or in one of its facts. */
export const reportSchema = z.object({
  reason: z.enum(REPORT_REASONS),
  /** The fact's place in the story as the reader saw it. */
  fact: z.int().min(0).max(99).optional(),
  /** The fact's words, because a mute or a later update can give it another place on the server. */
  factText: z.string().max(FACT_MAX_LENGTH).optional(),
});

export type Report = z.infer<typeof reportSchema>;
export type ReportReason = Report['reason'];
