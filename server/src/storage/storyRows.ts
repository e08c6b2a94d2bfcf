import { LIMITS } from '@evenbrief/core/contract/limits';
import { HOUR_MS } from '@evenbrief/core/contract/time';

import type { StoryRow } from './schema/stories.ts';
import type { Story } from '@evenbrief/core/contract/story';

/** The time, in milliseconds, at which the story stops being called developing. */
export function developingUntil(row: StoryRow): number {
  return row.developedAt ? row.developedAt.getTime() + LIMITS.developingHours * HOUR_MS : 0;
}

export function storyFromRow(row: StoryRow, now: Date): Story {
  return {
    id: row.id,
    headline: row.headline,
    headlineEvidence: row.headlineEvidence,
    facts: row.facts,
    evidence: row.evidence,
    ...(row.spareLines.length > 0 && { spareLines: row.spareLines }),
    category: row.category,
    scope: row.scope,
    country: row.country,
    cityId: null,
    topicId: null,
    publishedAt: row.publishedAt.toISOString(),
    updatedAt: row.updatedAt.toISOString(),
    developing: now.getTime() < developingUntil(row),
    significance: row.significance,
    sources: row.sources,
    independentSources: row.independentSources,
    thread: row.threadId ? { id: row.threadId, title: row.threadTitle ?? '' } : null,
    follows: row.follows,
    corrections: row.corrections,
  };
}
