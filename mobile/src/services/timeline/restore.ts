import { create } from 'zustand';

import { useWithdrawnStories } from '@/stores/withdrawnStories';

import { queryClient } from '../queryClient';
import { sessionSignal } from '../session';
import { cachedStories, dayKey } from './dayQueries';
import { pruneSavedDays, readSavedDay } from './savedDays';

/** True once every saved day is in memory. */
export const useIsTimelineRestored = create<boolean>(() => false);

/** A restored day counts as due for a refresh, and never replaces a fetched one. */
async function restoreDay(day: string): Promise<void> {
  const session = sessionSignal();
  const isWanted = (): boolean => !session.aborted && !queryClient.getQueryData(dayKey(day));
  if (!isWanted()) return;
  const [saved] = await Promise.all([readSavedDay(day), useWithdrawnStories.load()]);
  if (!saved || !isWanted()) return;

  const { ids } = useWithdrawnStories.getState();
  const stories = saved.stories.filter((story) => !ids.includes(story.id));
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
