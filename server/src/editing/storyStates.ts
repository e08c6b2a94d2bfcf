import type { StoryState } from '../storage/schema/storyRecords.ts';

export type StoryChange = 'admit' | 'publish' | 'refuse' | 'lapse' | 'withdraw';

interface StateRules {
  /** For the operator. */
  meaning: string;
  /** A change that is not listed leaves the state as it is. */
  next: Partial<Record<StoryChange, StoryState>>;
}

export const STORY_STATES: Record<StoryState, StateRules> = {
  candidate: {
    meaning: 'Passed over. Each further report has it reconsidered.',
    next: { admit: 'admitted' },
  },
  admitted: {
    meaning: 'Admitted, and waiting for the writer.',
    next: { publish: 'published', refuse: 'refused' },
  },
  refused: {
    meaning: 'Its draft failed the checks. Another newsroom has it tried again.',
    next: { admit: 'admitted' },
  },
  published: {
    meaning: 'Published.',
    next: { publish: 'published', lapse: 'lapsed', withdraw: 'withdrawn' },
  },
  lapsed: {
    meaning: 'Hidden, because edits to its sources left it too few facts.',
    next: { publish: 'published', withdraw: 'withdrawn' },
  },
  withdrawn: { meaning: 'Withdrawn.', next: {} },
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
