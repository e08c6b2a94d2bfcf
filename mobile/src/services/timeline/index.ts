import { beginRound } from '@/stores/dayRequests';
import { usePreferences } from '@/stores/preferences';
import { currentDay } from '@/utils/days';

import { isOnline } from '../network';
import { queryClient } from '../queryClient';
import { healthQuery, publishersQuery } from '../serverStatus';
import { sessionSignal } from '../session';
import { dayKey, dayQuery, DAYS_KEY, isRecent } from './dayQueries';
import { restoreTimeline } from './restore';
import { isKeptOffline, pruneSavedDays } from './savedDays';
import { STORIES_KEY } from './storyQuery';
import { THREADS_KEY } from './threadQuery';

import type { DayPage } from './savedDays';

export { cachedStories } from './dayQueries';

/** Brings the week that is kept for offline use up to date. Needs no screen and never rejects. */
export async function prefetchTimeline(): Promise<void> {
  const session = sessionSignal();
  await Promise.all([usePreferences.load(), restoreTimeline()]);
  let day: string | null = currentDay();
  while (day && isKeptOffline(day) && isOnline() && !session.aborted) {
    await queryClient.prefetchQuery(dayQuery(day));
    day = dayBefore(day);
  }
  // Storage works in order, so this also waits for the days to be written.
  await pruneSavedDays();
}

function dayBefore(day: string): string | null {
  const state = queryClient.getQueryState<DayPage>(dayKey(day));
  return state?.data && !state.error ? state.data.olderDay : null;
}

/**
 * Asks again for today, and once the server has answered, for the other days that can have changed.
 * Never rejects.
 */
export async function refreshTimeline({ wholeWeek = false } = {}): Promise<void> {
  const today = currentDay();
  void queryClient.invalidateQueries({ queryKey: healthQuery.queryKey });
  await queryClient.invalidateQueries({ queryKey: dayKey(today) });
  if (queryClient.getQueryState(dayKey(today))?.error) return;

  void queryClient.refetchQueries({ queryKey: publishersQuery.queryKey, stale: true });
  await queryClient.invalidateQueries({
    queryKey: DAYS_KEY,
    predicate(query) {
      const day = String(query.queryKey[1]);
      return day !== today && ((wholeWeek ? isKeptOffline : isRecent)(day) || query.isStale());
    },
  });
}

/** For when the server would answer differently for every day: new coverage, zone or mutes. */
export async function reloadAllDays(): Promise<void> {
  beginRound();
  await queryClient.cancelQueries({ queryKey: DAYS_KEY });
  void queryClient.invalidateQueries({ queryKey: THREADS_KEY });
  void queryClient.invalidateQueries({ queryKey: STORIES_KEY });
  await queryClient.invalidateQueries({ queryKey: DAYS_KEY });
}
