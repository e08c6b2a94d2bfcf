import { SECOND_MS } from '@evenbrief/core/contract/time';

import { useAnnouncedFacts } from '@/stores/announcedFacts';
import { useBriefList } from '@/stores/briefs';
import { useCalendar, watchCalendar } from '@/stores/calendar';
import { useBuiltStories, useFeedRecords } from '@/stores/feeds';
import { useFollowedThreads } from '@/stores/followedThreads';
import { useFollows } from '@/stores/follows';
import { useLayout } from '@/stores/layout';
import { useListening } from '@/stores/playback';
import { usePreferences } from '@/stores/preferences';
import { useReadingHistory } from '@/stores/readingHistory';
import { useSeenLines } from '@/stores/seenLines';
import { arrive, useVisits, watchVisits } from '@/stores/visits';
import { useWithdrawnStories } from '@/stores/withdrawnStories';
import { loadFonts } from '@/theme/loadFonts';
import { currentDay } from '@/utils/days';

import { watchConnection } from './network';
import { startPersonalFeeds } from './personal';
import { startProfileSync } from './profileSync';
import { followPublisherRenames } from './publisherRenames';
import { queryClient } from './queryClient';
import { startSendingReports } from './reports';
import { healthQuery, publishersQuery } from './serverStatus';
import { reloadAllDays } from './timeline';
import { cachedDays, dayQuery } from './timeline/dayQueries';
import { restoreFirstStories, restoreTimeline } from './timeline/restore';

const askForToday = (): void => void queryClient.prefetchQuery(dayQuery(currentDay()));

/** All that the first screen shows, so that no late store has it drawn again. */
async function readFirstScreen(): Promise<void> {
  await Promise.all([usePreferences.load(), restoreFirstStories()]);
  // With today saved, its stories go on screen before any request is made.
  if (!cachedDays().has(currentDay())) askForToday();
  await Promise.all([
    useVisits.load().then(arrive),
    useLayout.load(),
    useFollowedThreads.load(),
    useAnnouncedFacts.load(),
    useReadingHistory.load(),
    useSeenLines.load(),
    useWithdrawnStories.load(),
    useFollows.load(),
    useFeedRecords.load(),
    useBuiltStories.load(),
    useBriefList.load(),
    useListening.load(),
    publishersQuery.restore(),
    healthQuery.restore(),
  ]);
}

/** Resolves once the first screen can be drawn. It waits for no server. */
export async function prepareLaunch(): Promise<void> {
  watchConnection();
  await Promise.all([loadFonts(), readFirstScreen()]);
}

/** Starts what runs for as long as the app has a screen. Returns a way to stop it. */
export function startUpkeep(): () => void {
  const running = [
    watchCalendar(),
    watchVisits(),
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
      askForToday();
      void restoreTimeline();
      running.push(
        followPublisherRenames(),
        startProfileSync(),
        startPersonalFeeds(),
        startSendingReports()
      );
    },
    { timeout: 2 * SECOND_MS }
  );
  return () => {
    cancelIdleCallback(idle);
    running.forEach((stop) => stop());
  };
}
