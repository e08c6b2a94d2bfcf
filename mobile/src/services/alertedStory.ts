import { addDays } from '@evenbrief/core/contract/time';

import { currentMuteFilter } from '@/stores/preferences';
import { currentDay } from '@/utils/days';

import { isOnline } from './network';
import { queryClient } from './queryClient';
import { cachedStories, dayQuery } from './timeline/dayQueries';
import { restoreTimeline } from './timeline/restore';
import { pruneSavedDays } from './timeline/savedDays';

import type { Story } from '@evenbrief/core/contract/story';

const savedStory = (id: string): Story | undefined =>
  cachedStories().find((story) => story.id === id);

function tells(story: Story, lines: string[]): boolean {
  return lines.every((line) => line === story.headline || story.facts.includes(line));
}

/** Puts an alert's story on the phone, so that a later tap opens it offline. Never rejects. */
export async function saveAlertedStory(storyId: string, lines: string[]): Promise<void> {
  await restoreTimeline();
  // A story that is fresh enough to alert was first published today or yesterday.
  for (const day of [currentDay(), addDays(currentDay(), -1)]) {
    const saved = savedStory(storyId);
    const shown = saved && currentMuteFilter().apply(saved);
    if ((shown && tells(shown, lines)) || !isOnline()) break;
    await queryClient.prefetchQuery({ ...dayQuery(day), staleTime: 0 });
  }
  // Storage works in order, so this also waits for the day to be written.
  await pruneSavedDays();
}

/** Whether the reader's mutes now hide an alert's story, or a line that the alert shows. */
export function isAlertMuted(storyId: string, lines: string[]): boolean {
  const mutes = currentMuteFilter();
  const saved = savedStory(storyId);
  if (!saved) return lines.some(mutes.mutesText);
  const shown = mutes.apply(saved);
  return !shown || (tells(saved, lines) && !tells(shown, lines));
}
