import { useMemo } from 'react';

import { applyMutes } from '@evenbrief/core/filtering/mutes';
import { useQuery } from '@tanstack/react-query';

import { threadQuery } from '@/services/timeline/threadQuery';
import { useFollowedThreads } from '@/stores/followedThreads';
import { useWithdrawnStories } from '@/stores/withdrawnStories';

import { useIsOnline } from './useIsOnline';
import { useMuteFilter } from './useMuteFilter';
import { useSavedStories } from './useSavedStories';

import type { Story } from '@evenbrief/core/contract/story';

/** `whole` once the server has answered. Otherwise, why only the saved stories can be shown. */
export type ThreadStatus = 'whole' | 'loading' | 'offline' | 'failed' | 'missing';

export interface ThreadLookup {
  title: string | undefined;
  /** Newest first, as the reader's mutes leave them. */
  stories: Story[];
  status: ThreadStatus;
  /** The thread has stories, and mutes hide them all. */
  isMuted: boolean;
  retry(): void;
}

const timeOf = (story: Story | undefined): number => (story ? Date.parse(story.publishedAt) : 0);

/** A thread from the server, and until it answers, from the days saved on the phone. */
export function useThread(id: string): ThreadLookup {
  const { stories: onPhone, isLoaded } = useSavedStories();
  const { data, error, isFetching, refetch } = useQuery(threadQuery(id));
  const followed = useFollowedThreads(({ threads }) => threads.find((each) => each.id === id));
  const withdrawnIds = useWithdrawnStories(({ ids }) => ids);
  const mutes = useMuteFilter();
  const isOnline = useIsOnline();

  const isGone = error?.status === 404 || error?.status === 400;
  const answer = isGone ? undefined : data;
  const known = useMemo(() => {
    const answered = [...(answer?.stories ?? [])].reverse();
    const savedSince = onPhone.filter(
      (story) => story.thread?.id === id && timeOf(story) > timeOf(answered[0])
    );
    return [...savedSince, ...answered].filter((story) => !withdrawnIds.includes(story.id));
  }, [id, answer, onPhone, withdrawnIds]);
  const stories = useMemo(() => applyMutes(known, mutes), [known, mutes]);

  function status(): ThreadStatus {
    if (isLoaded && !isOnline) return 'offline';
    if (error && !isFetching) return isGone ? 'missing' : 'failed';
    return answer ? 'whole' : 'loading';
  }
  return {
    title: answer?.title ?? known[0]?.thread?.title ?? followed?.title,
    stories,
    status: status(),
    // The server leaves muted stories out, and has no thread without stories.
    isMuted: stories.length === 0 && (known.length > 0 || answer?.stories.length === 0),
    retry: () => void refetch(),
  };
}
