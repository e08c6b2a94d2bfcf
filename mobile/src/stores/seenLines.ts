import { z } from 'zod';

import { shortHash } from '@/utils/shortHash';

import { createSavedStore } from './savedStore';

import type { Correction, Story } from '@evenbrief/core/contract/story';

const STORIES_REMEMBERED = 500;

/** The headlines and facts that the reader has seen, on a card or in a story, latest first. */
export const useSeenLines = createSavedStore({
  name: 'seen-lines',
  version: 1,
  schema: () =>
    z.object({ stories: z.array(z.object({ id: z.string(), hashes: z.array(z.string()) })) }),
  initial: () => ({ stories: [] }),
});

const linesOf = ({ headline, facts }: Story): string[] => [headline, ...facts];

const recorded = (storyId: string): string[] =>
  useSeenLines.getState().stories.find(({ id }) => id === storyId)?.hashes ?? [];

function record(id: string, hashes: string[]): void {
  if (hashes.join() === recorded(id).join()) return;
  useSeenLines.setState(({ stories }) => ({
    stories: [{ id, hashes }, ...stories.filter((each) => each.id !== id)].slice(
      0,
      STORIES_REMEMBERED
    ),
  }));
}

export const hasSeen = (storyId: string): boolean => recorded(storyId).length > 0;

/** What the reader will have seen of a story once they have looked at it as it now stands. */
export const seenWith = (story: Story): string[] => [
  ...new Set([...recorded(story.id), ...linesOf(story).map(shortHash)]),
];

/** Corrections to lines that this reader saw. */
export function correctionsOwed(story: Story, seen?: string[]): Correction[] {
  return story.corrections.filter(
    ({ previous }) =>
      (seen ?? recorded(story.id)).includes(shortHash(previous)) &&
      !linesOf(story).includes(previous)
  );
}

export function noteCardSeen(story: Story): void {
  record(story.id, seenWith(story));
}

/** A corrected line is forgotten here, which is why its correction shows only once. */
export function noteStorySeen(story: Story): void {
  const told = correctionsOwed(story).map(({ previous }) => shortHash(previous));
  record(
    story.id,
    seenWith(story).filter((hash) => !told.includes(hash))
  );
}

/** For lines that reach the reader by ear or in an alert, which are owed corrections too. */
export async function noteLinesTold(
  story: Pick<Story, 'id' | 'headline'>,
  lines: string[]
): Promise<void> {
  await useSeenLines.load();
  record(story.id, [...new Set([...recorded(story.id), ...lines.map(shortHash)])]);
}
