import { SECOND_MS } from '@evenbrief/core/contract/time';

import { useCalendar, watchCalendar } from '@/stores/calendar';
import { usePreferences } from '@/stores/preferences';
import { useReadingHistory } from '@/stores/readingHistory';
import { useSeenLines } from '@/stores/seenLines';
import { beginVisit, useVisits } from '@/stores/visits';
import { currentDay } from '@/utils/days';

import { watchConnection } from './network';
import { startPersonalFeeds } from './personal';
import { startProfileSync } from './profileSync';
import { queryClient } from './queryClient';
import { healthQuery, publishersQuery } from './serverStatus';
import { reloadAllDays } from './timeline';
import { dayQuery } from './timeline/dayQueries';
import { restoreFirstStories, restoreTimeline } from './timeline/restore';

/** Reads what the first screen needs from storage, and asks for today without waiting for it. */
export async function prepareLaunch(): Promise<void> {
  watchConnection();
  await Promise.all([
    usePreferences.load(),
    useReadingHistory.load(),
    useSeenLines.load(),
    useVisits.load().then(beginVisit),
    publishersQuery.restore(),
    healthQuery.restore(),
    restoreFirstStories(),
  ]);
  void queryClient.prefetchQuery(dayQuery(currentDay()));
}

/** Starts what runs for as long as the app has a screen. Returns a way to stop it. */
export function startUpkeep(): () => void {
  const running = [
    watchCalendar(),
    usePreferences.subscribe((now, before) => {
      if (now.scope !== before.scope || now.country !== before.country) void reloadAllDays();
    }),
    useCalendar.subscribe((now, before) => {
      if (now.timeZone !== before.timeZone) void reloadAllDays();
    }),
  ];
  // The first card needs none of this.
  const idle = requestIdleCallback(
    () => {
      void restoreTimeline();
      running.push(startProfileSync(), startPersonalFeeds());
    },
    { timeout: 2 * SECOND_MS }
  );
  return () => {
    cancelIdleCallback(idle);
    running.forEach((stop) => stop());
  };
}
