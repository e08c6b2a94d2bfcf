import { useMemo } from 'react';

import { useQuery } from '@tanstack/react-query';

import { storyQuery } from '@/services/timeline/storyQuery';
import { useWithdrawnStories } from '@/stores/withdrawnStories';

import { useIsOnline } from './useIsOnline';
import { useMuteFilter } from './useMuteFilter';
import { usePersonalStories } from './usePersonalStories';
import { useSavedStories } from './useSavedStories';

import type { ApiError } from '@/services/api';
import type { TaggedStory } from '@/services/personal/mergeStories';

export type StoryAbsence = 'loading' | 'muted' | 'withdrawn' | 'missing' | 'offline' | 'failed';

type StoryLookup =
  { story: TaggedStory } | { story?: undefined; absence: StoryAbsence; retry(): void };

function absenceFor(error: ApiError): StoryAbsence {
  if (error.code === 'story_withdrawn') return 'withdrawn';
  if (error.code === 'story_muted') return 'muted';
  return error.status === 404 || error.status === 400 ? 'missing' : 'failed';
}

/** A story as the reader's mutes leave it: from the phone if it is there, or else from the server. */
export function useStory(id: string): StoryLookup {
  const { stories, isLoaded } = useSavedStories();
  // The merge drops a story that the phone wrote once the server tells it too, even while it is open.
  const saved = [...stories, ...usePersonalStories().stories].find((story) => story.id === id);
  const isWithdrawn = useWithdrawnStories(({ ids }) => ids.includes(id));
  const { data, error, isFetching, refetch } = useQuery({
    ...storyQuery(id),
    enabled: isLoaded && !saved && !isWithdrawn,
  });
  const isOnline = useIsOnline();
  const mutes = useMuteFilter();

  const refusal = error && !isFetching ? absenceFor(error) : undefined;
  const fetched = !refusal || refusal === 'failed' ? data : undefined;
  const story = useMemo(() => {
    const found = saved ?? fetched;
    return found && mutes.apply(found);
  }, [saved, fetched, mutes]);

  const absent = (absence: StoryAbsence): StoryLookup => ({ absence, retry: () => void refetch() });
  if (isWithdrawn) return absent('withdrawn');
  if (story) return { story };
  if (story === null) return absent('muted');
  return absent(isLoaded && !isOnline ? 'offline' : (refusal ?? 'loading'));
}
