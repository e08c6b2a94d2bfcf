import { useMemo } from 'react';

import { applyMutes } from '@evenbrief/core/filtering/mutes';
import { useQueries } from '@tanstack/react-query';
import { useShallow } from 'zustand/shallow';

import { storyQuery } from '@/services/timeline/storyQuery';
import { useBriefList } from '@/stores/briefs';
import { hasSeenOtherThan, useSeenLines } from '@/stores/seenLines';

import { useMuteFilter } from '../useMuteFilter';

import type { Days } from './useDays';
import type { Chapter } from '@evenbrief/core/contract/brief';
import type { Story } from '@evenbrief/core/contract/story';

const hasChangedSinceHeard = ({ storyId, headline, lines, unspokenFacts }: Chapter): boolean =>
  hasSeenOtherThan(storyId, [headline, ...lines.map(({ text }) => text), ...unspokenFacts]);

const answers = (results: { data?: Story }[]): Story[] => results.flatMap(({ data }) => data ?? []);

/**
 * A national brief tells of world stories that a national Timeline lacks. The server rebuilds a
 * brief when one is corrected, so a story is fetched only if a line that was heard has left it.
 */
export function useHeardStories(days: Days): Story[] {
  const briefs = useBriefList((list) => list.briefs);
  const changed = useSeenLines(
    useShallow(() => briefs.flatMap(({ chapters }) => chapters).filter(hasChangedSinceHeard))
  );
  const absent = new Set(
    changed
      .map(({ storyId }) => storyId)
      .filter((id) => !days.stories.some((story) => story.id === id))
  );
  const enabled = days.isRestored && days.answeredAt !== undefined;
  const stories = useQueries({
    queries: [...absent].map((id) => ({ ...storyQuery(id), enabled })),
    combine: answers,
  });
  const mutes = useMuteFilter();
  return useMemo(() => applyMutes(stories, mutes), [stories, mutes]);
}
