import { LIMITS } from '@evenbrief/core/contract/limits';

import { weightiest } from './frontPage';

import type { Correction, Story } from '@evenbrief/core/contract/story';

const MISSED_STORIES = 10;

export interface Update<T extends Story = Story> {
  story: T;
  /** Its facts that the reader has not had: all if they opened it, and otherwise two. */
  facts: string[];
  /** The other stories of a followed thread that have such facts. This entry speaks for them too. */
  others: T[];
}

interface Interests {
  /** The facts of a story when the reader opened it, or undefined if they never did. */
  factsRead(storyId: string): string[] | undefined;
  isFollowed(threadId: string): boolean;
  /** Whether the reader has had the fact already, in an earlier visit or as a correction. */
  isKnown(story: Story, fact: string): boolean;
}

/**
 * New facts in the stories that the reader opened, and the latest of each thread that they follow.
 * Stories come and go newest first.
 */
export function findUpdates<T extends Story>(stories: T[], interests: Interests): Update<T>[] {
  const updates: Update<T>[] = [];
  const byThread = new Map<string, Update<T>>();
  for (const story of stories) {
    const read = interests.factsRead(story.id);
    const threadId = story.thread && interests.isFollowed(story.thread.id) && story.thread.id;
    if (!read && !threadId) continue;
    const facts = story.facts.filter(
      (fact) => !read?.includes(fact) && !interests.isKnown(story, fact)
    );
    if (facts.length === 0) continue;

    const latest = threadId && !read && byThread.get(threadId);
    if (latest) {
      latest.others.push(story);
      continue;
    }
    const update = { story, facts: read ? facts : facts.slice(0, LIMITS.minFacts), others: [] };
    updates.push(update);
    if (threadId && !byThread.has(threadId)) byThread.set(threadId, update);
  }
  return updates;
}

/** The ten stories that mattered most since a moment, one for each thread. */
export function findMissed<T extends Story>(
  stories: T[],
  since: number,
  wasSeen: (storyId: string) => boolean
): T[] {
  // A story can reach the phone well after the time that it is filed under.
  const missed = stories.filter(
    ({ id, publishedAt, updatedAt }) =>
      Date.parse(publishedAt) > since || (Date.parse(updatedAt) > since && !wasSeen(id))
  );
  return weightiest(missed, MISSED_STORIES, 1);
}

/** The stories that came after this one in its thread, in the order given. */
export function laterInThread<T extends Story>({ thread, publishedAt }: Story, stories: T[]): T[] {
  if (!thread) return [];
  const time = Date.parse(publishedAt);
  return stories.filter(
    (each) => each.thread?.id === thread.id && Date.parse(each.publishedAt) > time
  );
}

/** What stands in a corrected line's place now, following any corrections of the correction. */
export function finalWording(story: Story, correction: Correction): string | null {
  let { current } = correction;
  for (const next of story.corrections.slice(story.corrections.indexOf(correction) + 1)) {
    if (next.previous === current) current = next.current;
  }
  return current;
}
