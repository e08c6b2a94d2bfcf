import { HOUR_MS } from '@evenbrief/core/contract/time';
import { compareFacts } from '@evenbrief/core/editorial/compareFacts';

import { CLOSING_SECTIONS } from './announcements.ts';
import { prepareCopy } from './storyLines.ts';

import type { Slot } from '../schedule.ts';
import type { Copy } from './storyLines.ts';
import type { Story } from '@evenbrief/core/contract/story';

/** A thread's stories that are closer together than this can be different events. */
const SAME_SPELL_MS = 12 * HOUR_MS;
/** How much more significant such an event must be than the newest to be told before it. */
const OVERSHADOWS_BY = 5;

/** One thread's place in a brief. */
export interface Item {
  main: Copy;
  /** The thread's newest story, when `main` is a greater event from just before it. */
  latest?: Copy;
  /** From before the last brief, which had no room for it. */
  isEarlier: boolean;
}

export const closingSectionOf = (item: Item): string | undefined =>
  CLOSING_SECTIONS[item.main.story.category];

/** The older story without what the newer has overtaken, or null if that is its headline. */
function withoutOvertaken(older: Copy, { story }: Copy): Copy | null {
  const relations = (text: string): string[] =>
    [story.headline, ...story.facts].map((newer) => compareFacts(text, newer));
  // A newer fact may mention the older event in passing, which does not replace it.
  const [toHeadline, ...toFacts] = relations(older.story.headline);
  if (older.isPreview || toHeadline !== 'different' || toFacts.includes('changed-figure'))
    return null;
  const facts = older.facts.filter(({ text }) => !relations(text).includes('changed-figure'));
  return { ...older, facts };
}

/** A thread in its present state, from its untold stories, newest first. Null if none is fit to tell. */
export function threadItem(stories: Story[], slot: Slot, isEarlier: boolean): Item | null {
  const newestAt = Date.parse(stories[0]?.publishedAt ?? '');
  const [newest, ...recent] = stories
    .filter((story) => newestAt - Date.parse(story.publishedAt) < SAME_SPELL_MS)
    .flatMap((story) => prepareCopy(story, slot) ?? []);
  // An announcement with no date may well have come true in the days since.
  if (!newest || (isEarlier && newest.isPreview)) return null;

  const [greater] = recent
    .filter(({ story }) => story.significance >= newest.story.significance + OVERSHADOWS_BY)
    .flatMap((older) => withoutOvertaken(older, newest) ?? [])
    .filter((older) => older.facts.length > 0)
    .sort((a, b) => b.story.significance - a.story.significance);
  return {
    ...(greater ? { main: greater, latest: newest } : { main: newest }),
    isEarlier,
  };
}
