import { useMemo } from 'react';

import { feedsOf } from '@/services/personal/feeds/feed';
import { gatherPersonalStories } from '@/services/personal/mergeStories';
import { useBuiltStories, useFeedRecords } from '@/stores/feeds';
import { useFollows } from '@/stores/follows';

import type { PersonalStories } from '@/services/personal/mergeStories';

export function usePersonalStories(): PersonalStories {
  const follows = useFollows();
  const { records } = useFeedRecords();
  const { stories } = useBuiltStories();

  return useMemo(
    () => gatherPersonalStories(feedsOf(follows), records, stories),
    [follows, records, stories]
  );
}
