import { LIMITS } from '@evenbrief/core/contract/limits';
import { HOUR_MS } from '@evenbrief/core/contract/time';
import { create } from 'zustand';

import { useWithdrawnStories } from '@/stores/withdrawnStories';

import { queryClient } from '../queryClient';
import { sessionSignal } from '../session';
import { cachedStories, dayKey } from './dayQueries';
import { pruneSavedDays, readSavedDay } from './savedDays';

import type { Story } from '@evenbrief/core/contract/story';

/** True once every saved day is in memory. */
export const useIsTimelineRestored = create<boolean>(() => false);

/** Offline, no answer comes to say that a story has stopped developing. */
function aged(story: Story): Story {
  const hours = (Date.now() - Date.parse(story.updatedAt)) / HOUR_MS;
  return { ...story, developing: story.developing && hours < LIMITS.developingHours };
}

/** A restored day counts as due for a refresh, and never replaces a fetched one. */
async function restoreDay(day: string): Promise<void> {
  const session = sessionSignal();
  const isWanted = (): boolean => !session.aborted && !queryClient.getQueryData(dayKey(day));
  if (!isWanted()) return;
  const [saved] = await Promise.all([readSavedDay(day), useWithdrawnStories.load()]);
  if (!saved || !isWanted()) return;

  const { ids } = useWithdrawnStories.getState();
  const stories = saved.stories.filter((story) => !ids.includes(story.id)).map(aged);
  queryClient.setQueryData(dayKey(day), { ...saved, stories }, { updatedAt: 0 });
}

/** Reads just enough to fill the first screen. */
export async function restoreFirstStories(): Promise<void> {
  for (const day of await pruneSavedDays()) {
    if (cachedStories().length === 0) await restoreDay(day);
  }
}

export async function restoreTimeline(): Promise<void> {
  for (const day of await pruneSavedDays()) await restoreDay(day);
  useIsTimelineRestored.setState(true);
}
