import { useMemo } from 'react';

import { feedsOf } from '@/services/personal/feeds/feed';
import { gatherPersonalStories } from '@/services/personal/mergeStories';
import { useBuiltStories, useFeedRecords } from '@/stores/feeds';
import { useFollows } from '@/stores/follows';
import { useIsLoaded } from '@/stores/savedStore';

import type { PersonalStories } from '@/services/personal/mergeStories';

export function usePersonalStories(): PersonalStories & { isLoaded: boolean } {
  const follows = useFollows();
  const { records } = useFeedRecords();
  const { stories } = useBuiltStories();
  const isLoaded = [
    useIsLoaded(useFollows),
    useIsLoaded(useFeedRecords),
    useIsLoaded(useBuiltStories),
  ].every(Boolean);

  return useMemo(
    () => ({ ...gatherPersonalStories(feedsOf(follows), records, stories), isLoaded }),
    [follows, records, stories, isLoaded]
  );
}
