import { useMemo, useState } from 'react';

import { dayOf } from '@/utils/days';
import { hasSameStanding, withStandingOf } from '@/utils/timeline/frontPage';

import type { TaggedStory } from '@/services/personal/mergeStories';

export interface Arrivals {
  /** How many new stories, and how many reworded ones, are waiting to be let in. */
  added: number;
  updated: number;
  /** From now on, whatever would push a row aside waits. */
  hold(): void;
  release(): void;
}

const wording = (story: TaggedStory): string => story.headline + story.facts.join();

/**
 * Older days still join at the end, and corrections and withdrawals never wait. Every story keeps
 * its place on the front page, however its significance has changed.
 */
function holdBack(
  stories: TaggedStory[],
  held: TaggedStory[]
): { shown: TaggedStory[]; updated: number } {
  const oldest = held.at(-1);
  if (!oldest) return { shown: stories, updated: 0 };

  const heldById = new Map(held.map((story) => [story.id, story]));
  let updated = 0;
  const shown = stories.flatMap((story) => {
    const before = heldById.get(story.id);
    if (!before) return dayOf(story.publishedAt) < dayOf(oldest.publishedAt) ? story : [];
    const isCorrected = story.corrections.length > before.corrections.length;
    if (story === before || isCorrected || wording(story) === wording(before)) {
      return hasSameStanding(story, before) ? story : withStandingOf(story, before);
    }
    updated++;
    return before;
  });
  return { shown, updated };
}

/** `view` stands for the reader's choices: a hold ends when they change. */
export function useArrivals(stories: TaggedStory[], view: object): [TaggedStory[], Arrivals] {
  const [snapshot, setSnapshot] = useState<{ view: object; stories: TaggedStory[] }>();
  const held = snapshot?.view === view ? snapshot.stories : undefined;
  const { shown, updated } = useMemo(() => holdBack(stories, held ?? []), [stories, held]);

  return [
    shown,
    {
      added: stories.length - shown.length,
      updated,
      hold() {
        if (!held && stories.length > 0) setSnapshot({ view, stories });
      },
      release: () => setSnapshot(undefined),
    },
  ];
}
