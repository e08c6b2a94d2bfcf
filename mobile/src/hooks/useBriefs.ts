import { useEffect, useMemo } from 'react';

import { LIMITS } from '@evenbrief/core/contract/limits';
import { MINUTE_MS, SECOND_MS } from '@evenbrief/core/contract/time';
import { useQuery } from '@tanstack/react-query';

import {
  briefDays,
  briefsQuery,
  dropWithdrawnBriefs,
  refreshBriefs,
  restoreBriefs,
  wantedCountry,
} from '@/services/briefs';
import { briefOn, useBriefList } from '@/stores/briefs';
import { useCalendar } from '@/stores/calendar';
import { usePreferences } from '@/stores/preferences';
import { useWithdrawnStories } from '@/stores/withdrawnStories';

import { useToday } from './useToday';

import type { Brief } from '@evenbrief/core/contract/brief';
import type { StoreApi } from 'zustand';

const CHECK_WHILE_MISSING_MS = 30 * SECOND_MS;
const CHECK_MS = 5 * MINUTE_MS;

function refreshWhenChanged<State>(
  store: StoreApi<State>,
  read: (state: State) => string
): () => void {
  return store.subscribe((now, before) => {
    if (read(now) !== read(before)) void refreshBriefs();
  });
}

/** The reader's brief for the first of these days that has one. */
export function useBriefOn(...days: string[]): Brief | undefined {
  const country = usePreferences(wantedCountry);
  return useBriefList((list) => days.map((day) => briefOn(list, day, country)).find(Boolean));
}

/** Keeps the briefs current, and gives the days that get a card, newest first. Today always does. */
export function useBriefs(): string[] {
  const today = useToday();
  const briefs = useBriefList((list) => list.briefs);
  const others = useBriefList((list) => list.others);
  const country = usePreferences(wantedCountry);

  useQuery({
    ...briefsQuery,
    notifyOnChangeProps: [],
    refetchInterval: briefs.length < LIMITS.briefDays ? CHECK_WHILE_MISSING_MS : CHECK_MS,
  });
  useEffect(() => {
    void restoreBriefs();
    const subscriptions = [
      refreshWhenChanged(usePreferences, wantedCountry),
      refreshWhenChanged(useCalendar, (calendar) => calendar.today),
      useWithdrawnStories.subscribe(dropWithdrawnBriefs),
      refreshWhenChanged(useWithdrawnStories, ({ ids }) => ids.join()),
    ];
    return () => subscriptions.forEach((stop) => stop());
  }, []);

  return useMemo(
    () =>
      briefDays(today).filter((day) => day === today || briefOn({ briefs, others }, day, country)),
    [briefs, others, country, today]
  );
}
