import { z } from 'zod';

import { createSavedStore } from './savedStore';

import type { Story } from '@evenbrief/core/contract/story';

const STORIES_REMEMBERED = 500;

/** The stories that the reader has opened, with the facts that they held. It never leaves the phone. */
export const useReadingHistory = createSavedStore({
  name: 'reading-history',
  version: 1,
  schema: () =>
    z.object({ read: z.array(z.object({ id: z.string(), facts: z.array(z.string()) })) }),
  initial: () => ({ read: [] }),
});

/** Undefined for a story that has not been opened. */
export function factsRead(storyId: string): string[] | undefined {
  return useReadingHistory.getState().read.find(({ id }) => id === storyId)?.facts;
}

export function markRead(story: Story): void {
  const facts = [...new Set([...(factsRead(story.id) ?? []), ...story.facts])];
  useReadingHistory.setState(({ read }) => ({
    read: [{ id: story.id, facts }, ...read.filter(({ id }) => id !== story.id)].slice(
      0,
      STORIES_REMEMBERED
    ),
  }));
}

export function forgetRead(storyIds: string[]): void {
  useReadingHistory.setState(({ read }) => ({
    read: read.filter(({ id }) => !storyIds.includes(id)),
  }));
}
