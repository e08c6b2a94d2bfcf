import { storiesPageSchema } from '@evenbrief/core/contract/story';
import { addDays, HOUR_MS, MINUTE_MS } from '@evenbrief/core/contract/time';
import { replaceEqualDeep } from '@tanstack/react-query';
import { shallow } from 'zustand/shallow';

import { noteRetrying, useDayRequests } from '@/stores/dayRequests';
import { currentMuteFilter, usePreferences } from '@/stores/preferences';
import { useReadingHistory } from '@/stores/readingHistory';
import { sightingOf, useSeenLines } from '@/stores/seenLines';
import { notePublished, noteWithdrawals, useWithdrawnStories } from '@/stores/withdrawnStories';
import { currentDay, currentTimeZone } from '@/utils/days';
import { storiesOf } from '@/utils/timeline/dayChain';

import { ApiError, revalidate } from '../api';
import { queryClient } from '../queryClient';
import { readSavedStories, saveDay } from './savedDays';
import { WHOLE_STORIES } from './storyQuery';

import type { DayPage } from './savedDays';
import type { Story } from '@evenbrief/core/contract/story';
import type { UseQueryOptions } from '@tanstack/react-query';

export const DAYS_KEY = ['day'];

export const dayKey = (day: string): string[] => [...DAYS_KEY, day];

/** A story takes new facts for 12 hours, so only the last two days change often. */
export const isRecent = (day: string): boolean => day >= addDays(currentDay(), -1);

const staleTimeOf = (day: string): number => (isRecent(day) ? MINUTE_MS : HOUR_MS);

/** A day that was read back from storage has no round. */
export type HeldDay = DayPage & { round?: number };

/**
 * Whether the server has vouched for a day during this visit and for the reader's present choices.
 * Only then may the app say that there is nothing more.
 */
export function isAnswered(
  day: string,
  page: HeldDay | undefined,
  now: { round: number; visitStartedAt: number }
): boolean {
  return page?.round === now.round && page.fetchedAt >= now.visitStartedAt - staleTimeOf(day);
}

let lastDays: ReadonlyMap<string, HeldDay> = new Map();

/** Every day in memory. It is the same map until one of them changes. */
export function cachedDays(): ReadonlyMap<string, HeldDay> {
  const days = new Map<string, HeldDay>();
  for (const [[, day], page] of queryClient.getQueriesData<DayPage>({ queryKey: DAYS_KEY })) {
    if (page) days.set(String(day), page);
  }
  if (!shallow<typeof lastDays>(days, lastDays)) lastDays = days;
  return lastDays;
}

/** The server's stories that are now on the phone. */
export function cachedStories(): Story[] {
  return storiesOf([...cachedDays().values()]);
}

function removeWithdrawn(ids: string[]): void {
  for (const [day, page] of cachedDays()) {
    const stories = page.stories.filter((story) => !ids.includes(story.id));
    if (stories.length === page.stories.length) continue;
    const updatedAt = queryClient.getQueryState(dayKey(day))?.dataUpdatedAt;
    const remaining = { ...page, stories, etag: null };
    queryClient.setQueryData(dayKey(day), remaining, { updatedAt });
    saveDay(day, remaining);
  }
}

/**
 * An unchanged story keeps its object, so that its card is not redrawn. One that the server now
 * leaves out because it is muted stays on the phone, so that an unmute works offline too.
 */
function mergeStories(fresh: Story[], previous: Story[]): Story[] {
  const leftOut = new Map(previous.map((story) => [story.id, story]));
  const stories = fresh.map((story) => replaceEqualDeep(leftOut.get(story.id), story));
  fresh.forEach((story) => leftOut.delete(story.id));
  const mutes = currentMuteFilter();
  return [...stories, ...[...leftOut.values()].filter((story) => !mutes.apply(story))];
}

async function fetchDay(day: string, signal: AbortSignal): Promise<HeldDay> {
  const held = (): DayPage | undefined => queryClient.getQueryData(dayKey(day));
  const known = held();
  const { round } = useDayRequests.getState();
  const { scope, country } = usePreferences.getState();
  const answer = await revalidate(
    {
      path: '/stories',
      params: { day, scope, country, tz: currentTimeZone(), ...WHOLE_STORIES },
      schema: storiesPageSchema,
      signal,
      onRetry: () => noteRetrying(day, true),
    },
    known?.etag
  ).finally(() => noteRetrying(day, false));
  if (!answer) return { ...((held() ?? known) as DayPage), fetchedAt: Date.now(), round };

  const { stories, olderDay, withdrawnIds } = answer.data;
  // A withdrawal is noted once, so the record of what the reader has seen must be in memory.
  await Promise.all([useSeenLines.load(), useReadingHistory.load(), useWithdrawnStories.load()]);
  // At launch, the story that a notice must describe may be in a day that is not yet read back.
  const saved = withdrawnIds.some(sightingOf) ? await readSavedStories() : [];
  if (signal.aborted) throw new ApiError('cancelled');
  noteWithdrawals(withdrawnIds, [...cachedStories(), ...saved]);
  notePublished(stories);
  removeWithdrawn(withdrawnIds);
  const page = {
    stories: mergeStories(stories, held()?.stories ?? []),
    olderDay: olderDay && olderDay < day ? olderDay : null,
    etag: answer.etag,
    fetchedAt: Date.now(),
  };
  saveDay(day, page);
  return { ...page, round };
}

/**
 * Coverage and time zone are not in the key: after a change, the old answer stays on screen,
 * filtered on the phone, until the new one arrives.
 */
export function dayQuery(day: string): UseQueryOptions<HeldDay> & { staleTime: number } {
  return {
    queryKey: dayKey(day),
    queryFn: ({ signal }) => fetchDay(day, signal),
    staleTime: staleTimeOf(day),
    gcTime: Infinity,
    structuralSharing: false,
  };
}
