import { z } from 'zod';

import { sessionSignal } from '@/services/session';
import { shortHash } from '@/utils/shortHash';

import { createSavedStore } from './savedStore';
import { useVisits } from './visits';

import type { Correction, Story } from '@evenbrief/core/contract/story';

/** Well over a week of full days, so that no story on the phone is forgotten and shown as new. */
const STORIES_REMEMBERED = 800;

interface Sighting {
  id: string;
  hashes: string[];
  /** As the reader last had it, to say which story was meant if it is withdrawn. */
  headline?: string;
  /** The start of the visit in which they first met the story. */
  visit?: number;
}

type Named = Pick<Story, 'id' | 'headline'>;

/** The headlines and facts that the reader has seen, heard or been alerted to, latest first. */
export const useSeenLines = createSavedStore<{ stories: Sighting[] }>({
  name: 'seen-lines',
  version: 1,
  schema: () =>
    z.object({
      stories: z.array(
        z.object({
          id: z.string(),
          hashes: z.array(z.string()),
          headline: z.string().optional(),
          visit: z.number().optional(),
        })
      ),
    }),
  initial: () => ({ stories: [] }),
});

const indexes = new WeakMap<Sighting[], Map<string, Sighting>>();

export function sightingOf(storyId: string): Sighting | undefined {
  const { stories } = useSeenLines.getState();
  const index = indexes.get(stories) ?? new Map(stories.map((each) => [each.id, each]));
  indexes.set(stories, index);
  return index.get(storyId);
}

export const linesOf = ({ headline, facts }: Story): string[] => [headline, ...facts];

const recorded = (storyId: string): string[] => sightingOf(storyId)?.hashes ?? [];

const recordedWith = (storyId: string, lines: string[]): string[] => [
  ...new Set([...recorded(storyId), ...lines.map(shortHash)]),
];

function record({ id, headline }: Named, hashes: string[]): void {
  const before = sightingOf(id);
  if (hashes.join() === before?.hashes.join()) return;
  const visit = before ? before.visit : useVisits.getState().startedAt;
  useSeenLines.setState(({ stories }) => ({
    stories: [{ id, hashes, headline, visit }, ...stories.filter((each) => each.id !== id)].slice(
      0,
      STORIES_REMEMBERED
    ),
  }));
}

/** A story stays new for the whole of the visit in which it is first seen. */
export function wasSeenBefore(storyId: string, visitStartedAt: number): boolean {
  const sighting = sightingOf(storyId);
  return sighting !== undefined && sighting.visit !== visitStartedAt;
}

/** What the reader will have seen of a story once they have opened it as it now stands. */
export const seenWith = (story: Story): string[] => recordedWith(story.id, linesOf(story));

/** Whether the reader has had a line of the story that is not among these. */
export function hasSeenOtherThan(storyId: string, lines: string[]): boolean {
  const hashes = lines.map(shortHash);
  return recorded(storyId).some((hash) => !hashes.includes(hash));
}

/** Corrections to lines that reached this reader. */
export function correctionsOwed(story: Story, seen?: string[]): Correction[] {
  return story.corrections.filter(
    ({ previous }) =>
      (seen ?? recorded(story.id)).includes(shortHash(previous)) &&
      !linesOf(story).includes(previous)
  );
}

export function noteLinesSeen(story: Named, lines: string[]): void {
  record(story, recordedWith(story.id, lines));
}

/** For lines that reach the reader by ear or in an alert, perhaps while the app has no screen. */
export async function noteLinesTold(story: Named, lines: string[]): Promise<void> {
  const session = sessionSignal();
  await Promise.all([useSeenLines.load(), useVisits.load()]);
  if (!session.aborted) noteLinesSeen(story, lines);
}

/** The corrected lines are forgotten here, which is why a correction shows only until then. */
export function noteCorrectionsSeen(story: Story, linesShown: string[]): void {
  const told = correctionsOwed(story).map(({ previous }) => shortHash(previous));
  record(
    story,
    recordedWith(story.id, linesShown).filter((hash) => !told.includes(hash))
  );
}

export function forgetSeen(storyIds: string[]): void {
  if (!storyIds.some(sightingOf)) return;
  useSeenLines.setState(({ stories }) => ({
    stories: stories.filter(({ id }) => !storyIds.includes(id)),
  }));
}
