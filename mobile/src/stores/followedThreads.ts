import { z } from 'zod';

import { createSavedStore } from './savedStore';

import type { ThreadName } from '@evenbrief/core/contract/story';

export const MOST_FOLLOWED_THREADS = 100;

/** The latest first. The list never leaves the phone. */
export const useFollowedThreads = createSavedStore<{ threads: ThreadName[] }>({
  name: 'followed-threads',
  version: 1,
  schema: () => z.object({ threads: z.array(z.object({ id: z.string(), title: z.string() })) }),
  holdsChoices: true,
  initial: () => ({ threads: [] }),
});

export function useIsFollowed(threadId: string): boolean {
  return useFollowedThreads(({ threads }) => threads.some(({ id }) => id === threadId));
}

/** False if the list is full. */
export function followThread({ id, title }: ThreadName): boolean {
  const others = useFollowedThreads.getState().threads.filter((each) => each.id !== id);
  if (others.length >= MOST_FOLLOWED_THREADS) return false;
  useFollowedThreads.setState({ threads: [{ id, title }, ...others] });
  return true;
}

export function unfollowThread(threadId: string): void {
  useFollowedThreads.setState(({ threads }) => ({
    threads: threads.filter(({ id }) => id !== threadId),
  }));
}
