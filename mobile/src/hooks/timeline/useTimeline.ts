import { useEffect, useMemo } from 'react';

import { applyMutes } from '@evenbrief/core/filtering/mutes';
import { isInScope } from '@evenbrief/core/filtering/scope';
import { focusManager } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { mergePersonalStories } from '@/services/personal/mergeStories';
import { useCalendar } from '@/stores/calendar';
import { useLayout } from '@/stores/layout';
import { noteLooked } from '@/stores/visits';
import { dayOf } from '@/utils/days';
import { isOwnChip, isUnderChip, whyChipIsOff } from '@/utils/timeline/chips';
import { catchUpRows, dayRows, NOTES_ROW } from '@/utils/timeline/rows';

import { useBriefs } from '../useBriefs';
import { useMuteFilter } from '../useMuteFilter';
import { usePersonalStories } from '../usePersonalStories';
import { useArrivals } from './useArrivals';
import { useCatchUp } from './useCatchUp';
import { useCoverage } from './useCoverage';
import { useExpiredBriefDays } from './useExpiredBriefDays';
import { useFreshness } from './useFreshness';

import type { Arrivals } from './useArrivals';
import type { Days } from './useDays';
import type { TaggedStory } from '@/services/personal/mergeStories';
import type { TimelineChip } from '@/utils/timeline/chips';
import type { TimelineRow } from '@/utils/timeline/rows';

/** How far the app can vouch that the list holds all the news there is. */
export type Completeness = 'complete' | 'checking' | 'waiting' | 'unsure';

interface Timeline {
  rows: TimelineRow[];
  isEmpty: boolean;
  /** The phone holds stories for this chip, whether or not mutes hide them. */
  hasAnyStories: boolean;
  /** Older days could fill the list. */
  wantsOlderDays: boolean;
  arrivals: Arrivals;
  completeness: Completeness;
}

function useDayRows(stories: TaggedStory[], chip: TimelineChip, floor: string): TimelineRow[] {
  // The whole calendar is a dependency, since a new time zone moves stories between days.
  const calendar = useCalendar();
  const briefs = useBriefs();
  const expired = useExpiredBriefDays(briefs, calendar.today);
  const { isHeadlinesOnly } = useLayout();
  return useMemo(() => {
    if (stories.length === 0) return [];
    const isListed = (day: string): boolean => !isOwnChip(chip) && day >= floor;
    return dayRows({
      stories,
      briefDays: briefs.filter(isListed),
      expiredBriefDays: expired.filter(isListed),
      today: calendar.today,
      closesToday: !isOwnChip(chip),
      isHeadlinesOnly,
    });
  }, [stories, chip, briefs, expired, floor, calendar, isHeadlinesOnly]);
}

/** Turns the loaded days into the rows for one chip. */
export function useTimeline(days: Days, chip: TimelineChip): Timeline {
  const coverage = useCoverage();
  const { scope, country } = coverage;
  const isOff = whyChipIsOff(chip, coverage) !== undefined;
  const mutes = useMuteFilter();
  const personal = usePersonalStories();
  const view = useMemo(() => ({ chip, scope, country, mutes }), [chip, scope, country, mutes]);

  // While older days are on their way, nothing may be listed below the place where they will go.
  const floor = days.connection === 'ok' && !isOwnChip(chip) ? (days.loadedTo ?? '') : '';
  const beforeMutes = useMemo(() => {
    if (isOff) return [];
    const inScope = days.stories.filter((story) => isInScope(story, view));
    return mergePersonalStories(inScope, personal).filter(
      (story) =>
        isUnderChip(story, view.chip, view.country) &&
        (isInScope(story, view) || dayOf(story.publishedAt) >= floor)
    );
  }, [days.stories, personal, view, floor, isOff]);
  const matching = useMemo(() => applyMutes(beforeMutes, mutes), [beforeMutes, mutes]);
  const [stories, arrivals] = useArrivals(matching, view);

  const hasWaitingStories = arrivals.added > 0;
  const { catchUp, isComplete } = useCatchUp({ stories, view, days, hasWaitingStories });
  const ofDays = useDayRows(stories, chip, floor);
  const rows = useMemo(() => [NOTES_ROW, ...catchUpRows(catchUp), ...ofDays], [catchUp, ofDays]);

  const { isDelayed } = useFreshness();
  function judge(): Completeness {
    if (hasWaitingStories) return 'waiting';
    if (days.connection !== 'ok' || isDelayed) return 'unsure';
    return days.answeredAt !== undefined && isComplete ? 'complete' : 'checking';
  }
  const completeness = judge();

  // A glance at old news, or at another screen, does not use up the reader's catch-up.
  const isLooking =
    useIsFocused() && !isOwnChip(chip) && !isOff && !hasWaitingStories && isComplete;
  const { answeredAt } = days;
  useEffect(() => {
    if (isLooking && answeredAt && focusManager.isFocused()) noteLooked(answeredAt);
  }, [isLooking, answeredAt]);

  const isEmpty = stories.length === 0;
  return {
    rows,
    isEmpty,
    hasAnyStories: beforeMutes.length > 0,
    wantsOlderDays: isEmpty && !isOwnChip(chip) && !isOff,
    arrivals,
    completeness,
  };
}
