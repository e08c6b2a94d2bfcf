import { useCalendar, watchCalendar } from '@/stores/calendar';
import { usePreferences } from '@/stores/preferences';
import { useReadingHistory } from '@/stores/readingHistory';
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
    useVisits.load().then(beginVisit),
    publishersQuery.restore(),
    healthQuery.restore(),
    restoreFirstStories(),
  ]);
  void queryClient.prefetchQuery(dayQuery(currentDay()));
}

/** Starts what runs for as long as the app has a screen. Returns a way to stop it. */
export function startUpkeep(): () => void {
  void restoreTimeline();
  const running = [
    watchCalendar(),
    startProfileSync(),
    startPersonalFeeds(),
    usePreferences.subscribe((now, before) => {
      if (now.scope !== before.scope || now.country !== before.country) void reloadAllDays();
    }),
    useCalendar.subscribe((now, before) => {
      if (now.timeZone !== before.timeZone) void reloadAllDays();
    }),
  ];
  return () => running.forEach((stop) => stop());
}
