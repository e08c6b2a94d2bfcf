import { useMemo, useState } from 'react';

import { useQueries, useQuery } from '@tanstack/react-query';

import { dayQuery, isAnswered } from '@/services/timeline/dayQueries';
import { useIsTimelineRestored } from '@/services/timeline/restore';
import { keptSince } from '@/services/timeline/savedDays';
import { useDayRequests } from '@/stores/dayRequests';
import { useVisits } from '@/stores/visits';
import { followDays, storiesOf } from '@/utils/timeline/dayChain';

import { useIsOnline } from '../useIsOnline';
import { useToday } from '../useToday';
import { useCachedDays } from './useCachedDays';

import type { Story } from '@evenbrief/core/contract/story';
import type { UseQueryResult } from '@tanstack/react-query';

export type Connection = 'ok' | 'retrying' | 'failed' | 'offline';

export interface Days {
  stories: Story[];
  /** Whether every saved day has been read back. */
  isRestored: boolean;
  /** When the server last answered for today, if it has during this visit. */
  answeredAt: number | undefined;
  /** The newest day that the server has yet to answer for, and null if there is none. */
  unansweredDay: string | null;
  /** The oldest day on show while there may be older ones, and null at the end. */
  loadedTo: string | null;
  connection: Connection;
  /** When a request last failed for good, or 0. */
  failedAt: number;
  loadOlder(): void;
}

const lastFailure = (results: UseQueryResult[]): number =>
  Math.max(
    0,
    ...results.map((each) => (each.isError && !each.isFetching ? each.errorUpdatedAt : 0))
  );

/** Keeps the last week loaded, and as many older days as the reader scrolls to. */
export function useDays(): Days {
  const today = useToday();
  const pages = useCachedDays();
  const weekStart = keptSince([...pages.keys()], today);
  // It stays put at midnight, so that the day which the reader is in does not leave the list.
  const [scrolledTo, setScrolledTo] = useState(() => keptSince([], today));
  const [oldest = today] = [scrolledTo, weekStart].sort();
  const { days, nextDay } = useMemo(() => followDays(pages, today, oldest), [pages, today, oldest]);

  // Older days wait for today's answer, so that a server in trouble gets one request and not seven.
  const first = useQuery(dayQuery(today));
  const enabled = first.dataUpdatedAt > 0 && !first.isError;
  const olderFailedAt = useQueries({
    queries: days.slice(1).map((day) => ({ ...dayQuery(day), enabled })),
    combine: lastFailure,
  });
  const failedAt = Math.max(lastFailure([first]), olderFailedAt);

  const isOnline = useIsOnline();
  const isRetrying = useDayRequests(({ retrying }) => retrying.length > 0);
  function connection(): Connection {
    if (!isOnline) return 'offline';
    if (isRetrying) return 'retrying';
    return failedAt > 0 ? 'failed' : 'ok';
  }

  // A day later than today was saved in a time zone further east.
  const stories = useMemo(
    () =>
      storiesOf(
        [...pages].flatMap(([day, page]) => (day > today || days.includes(day) ? page : []))
      ),
    [pages, days, today]
  );
  const lastLoaded = days.filter((day) => pages.has(day)).pop();
  const round = useDayRequests((requests) => requests.round);
  const visitStartedAt = useVisits((visits) => visits.startedAt);
  const unansweredDay =
    days.find((day) => !isAnswered(day, pages.get(day), { round, visitStartedAt })) ?? nextDay;
  return {
    stories,
    isRestored: useIsTimelineRestored(),
    answeredAt: unansweredDay === today ? undefined : pages.get(today)?.fetchedAt,
    unansweredDay,
    loadedTo: lastLoaded === days.at(-1) && !nextDay ? null : (lastLoaded ?? today),
    connection: connection(),
    failedAt,
    loadOlder: () => setScrolledTo(nextDay ?? scrolledTo),
  };
}
