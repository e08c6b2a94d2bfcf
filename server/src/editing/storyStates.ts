import type { StoryState } from '../storage/schema/storyRecords.ts';

export type StoryChange =
  'admit' | 'publish' | 'refuse' | 'lapse' | 'withdraw' | 'restore' | 'merge';

interface StateRules {
  /** For the operator. */
  meaning: string;
  /** A change that is not listed leaves the state as it is. */
  next: Partial<Record<StoryChange, StoryState>>;
}

export const STORY_STATES: Record<StoryState, StateRules> = {
  candidate: {
    meaning: 'Passed over. Each further report has it reconsidered.',
    next: { admit: 'admitted', merge: 'merged' },
  },
  admitted: {
    meaning: 'Admitted, and waiting for the writer.',
    next: { publish: 'published', refuse: 'refused', merge: 'merged' },
  },
  refused: {
    meaning: 'Its draft failed the checks. Another newsroom has it tried again.',
    next: { admit: 'admitted', merge: 'merged' },
  },
  published: {
    meaning: 'Published.',
    next: { publish: 'published', lapse: 'lapsed', withdraw: 'withdrawn', merge: 'merged' },
  },
  lapsed: {
    meaning: 'Hidden until it is redrafted, because it no longer stands as it was published.',
    next: { publish: 'published', withdraw: 'withdrawn', merge: 'merged' },
  },
  // A restored story is published only once its lines have passed the checks again.
  withdrawn: { meaning: 'Withdrawn.', next: { restore: 'lapsed', merge: 'merged' } },
  merged: { meaning: 'Merged into another story.', next: {} },
};

export const allows = (state: StoryState, change: StoryChange): boolean =>
  change in STORY_STATES[state].next;

export const stateAfter = (state: StoryState, change: StoryChange): StoryState =>
  STORY_STATES[state].next[change] ?? state;

/** Readers have had it, so its id and date are fixed. */
export const wasPublished = (state: StoryState): boolean =>
  state === 'published' || state === 'lapsed' || state === 'withdrawn';

/** It takes one of its day's places. */
export const holdsPlace = (state: StoryState): boolean =>
  state === 'admitted' || state === 'published';
