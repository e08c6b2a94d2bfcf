import { useMemo } from 'react';

import { mergePersonalStories } from '@/services/personal/mergeStories';
import { useIsTimelineRestored } from '@/services/timeline/restore';
import { storiesOf } from '@/utils/timeline/dayChain';

import { useCachedDays } from './timeline/useCachedDays';
import { usePersonalStories } from './usePersonalStories';

import type { TaggedStory } from '@/services/personal/mergeStories';

/** Every story on the phone, newest first and before mutes. */
export function useSavedStories(): { stories: TaggedStory[]; isLoaded: boolean } {
  const pages = useCachedDays();
  const personal = usePersonalStories();
  const stories = useMemo(
    () => mergePersonalStories(storiesOf([...pages.values()]), personal),
    [pages, personal]
  );
  return { stories, isLoaded: useIsTimelineRestored() };
}
