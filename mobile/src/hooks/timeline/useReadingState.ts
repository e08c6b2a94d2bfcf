import { LIMITS } from '@evenbrief/core/contract/limits';
import { DAY_MS } from '@evenbrief/core/contract/time';

import { factsRead, useReadingHistory } from '@/stores/readingHistory';
import { correctionsOwed, useSeenLines, wasSeenBefore } from '@/stores/seenLines';
import { useVisits } from '@/stores/visits';

import type { Story } from '@evenbrief/core/contract/story';

export interface ReadingState {
  isRead: boolean;
  isCorrected: boolean;
  /** How many facts an opened story has gained. */
  newFacts: number;
  /** The reader had not met it before this visit. On a first visit nothing is marked. */
  isNew: boolean;
}

/** Where a story stands with this reader. */
export function useReadingState(story: Story): ReadingState {
  const read = useReadingHistory(() => factsRead(story.id));
  const visit = useVisits((visits) => (visits.lookedBeforeAt === null ? null : visits.startedAt));
  // What was seen before the saved week may have been forgotten.
  const canBeNew =
    visit !== null && visit - Date.parse(story.updatedAt) < LIMITS.phoneDays * DAY_MS;
  return {
    isRead: read !== undefined,
    isCorrected: useSeenLines(() => correctionsOwed(story).length > 0),
    newFacts: read ? story.facts.filter((fact) => !read.includes(fact)).length : 0,
    isNew: useSeenLines(() => canBeNew && !read && !wasSeenBefore(story.id, visit)),
  };
}
