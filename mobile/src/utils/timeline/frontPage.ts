import { LIMITS } from '@evenbrief/core/contract/limits';

import { cardBullets } from '../storyText';

import type { Story } from '@evenbrief/core/contract/story';

const TOP_STORIES = 7;
const TOP_PLACES_PER_THREAD = 2;

/** From the lead down to a compact row. Under "Headlines only" the lead has no facts either. */
export type CardSize = 'lead' | 'lead-headline' | 'top' | 'rest' | 'headline';

/** How many characters of facts a card has room for, so that a front page fits three screens. */
const FACT_ROOM = { lead: 240, top: 150, rest: 0 };

/** The weightier first: by significance, then by newsrooms, then the newer. */
const byWeight = (a: Story, b: Story): number =>
  b.significance - a.significance ||
  b.independentSources - a.independentSources ||
  Date.parse(b.publishedAt) - Date.parse(a.publishedAt) ||
  (a.id < b.id ? -1 : 1);

/** The weightiest stories, with no more than `perThread` from any one thread. */
export function weightiest<T extends Story>(stories: T[], count: number, perThread: number): T[] {
  const picked: T[] = [];
  for (const story of [...stories].sort(byWeight)) {
    if (picked.length === count) break;
    const ofThread = picked.filter(({ thread }) => thread && thread.id === story.thread?.id);
    if (ofThread.length < perThread) picked.push(story);
  }
  return picked;
}

/** One day's top stories, with the lead first, and the rest in the order given. */
export function frontPage<T extends Story>(stories: T[]): { top: T[]; rest: T[] } {
  const top = weightiest(stories, TOP_STORIES, TOP_PLACES_PER_THREAD);
  return { top, rest: stories.filter((story) => !top.includes(story)) };
}

export const hasSameStanding = (a: Story, b: Story): boolean =>
  a.significance === b.significance &&
  a.independentSources === b.independentSources &&
  a.thread?.id === b.thread?.id;

/** The story as it is now, in the place on the front page that it had before. */
export function withStandingOf<T extends Story>(story: T, before: Story): T {
  const { significance, independentSources, thread } = before;
  return { ...story, significance, independentSources, thread };
}

/** Two facts, and on a top story as many more as there is room for. */
export function bulletsFor(story: Story, size: CardSize): string[] {
  if (size === 'headline' || size === 'lead-headline') return [];
  let characters = 0;
  return cardBullets(story).filter(
    (fact, index) => (characters += fact.length) <= FACT_ROOM[size] || index < LIMITS.minFacts
  );
}
