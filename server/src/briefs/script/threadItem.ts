import { compareFacts } from '@evenbrief/core/editorial/compareFacts';

import { CLOSING_SECTIONS } from './announcements.ts';
import { prepareCopy } from './storyLines.ts';
import { takesUp } from './wording.ts';

import type { Slot } from '../schedule.ts';
import type { Copy } from './storyLines.ts';
import type { Story } from '@evenbrief/core/contract/story';

/** One thread's place in a brief. */
export interface Item {
  main: Copy;
  /** The thread's newest story, when `main` is a greater event since the last brief. */
  latest?: Copy;
  /** That of the thread's greatest story, even if a later one has overtaken it. */
  significance: number;
  /** The headlines of the stories that came after `main` and are not told, newest first. */
  passedOver: string[];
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
  const mayBeOver = older.isPreview && takesUp(story, older.story);
  if (mayBeOver || toHeadline !== 'different' || toFacts.includes('changed-figure')) return null;
  const facts = older.facts.filter(({ text }) => !relations(text).includes('changed-figure'));
  return { ...older, facts };
}

/** A thread in its present state, from its untold stories, newest first. Null if none is fit to tell. */
export function threadItem(stories: Story[], slot: Slot, isEarlier: boolean): Item | null {
  const [newest, ...older] = stories.flatMap((story) => prepareCopy(story, slot) ?? []);
  // An announcement with no date may well have come true in the days since.
  if (!newest || (isEarlier && newest.isPreview)) return null;

  const [greater] = older
    .flatMap((copy, at) => {
      if (copy.story.significance <= newest.story.significance) return [];
      const later = [newest, ...older.slice(0, at)];
      return (
        later.reduce<Copy | null>((left, each) => left && withoutOvertaken(left, each), copy) ?? []
      );
    })
    .filter((copy) => copy.facts.length > 0)
    .sort((a, b) => b.story.significance - a.story.significance);
  const main = greater ?? newest;
  return {
    main,
    latest: greater && newest,
    significance: Math.max(...stories.map(({ significance }) => significance)),
    passedOver: stories
      .slice(0, stories.indexOf(main.story))
      .flatMap((story) => (story === newest.story ? [] : story.headline)),
    isEarlier,
  };
}
