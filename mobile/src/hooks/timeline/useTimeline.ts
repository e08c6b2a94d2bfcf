import { useEffect, useMemo } from 'react';

import { applyMutes } from '@evenbrief/core/filtering/mutes';
import { isInScope } from '@evenbrief/core/filtering/scope';

import { mergePersonalStories } from '@/services/personal/mergeStories';
import { useCalendar } from '@/stores/calendar';
import { noteNewestShown, useVisits } from '@/stores/visits';
import { dayOf } from '@/utils/days';
import { isUnderChip } from '@/utils/timeline/chips';
import { buildRows, NOTES_ROW } from '@/utils/timeline/rows';

import { useBriefs } from '../useBriefs';
import { useMuteFilter } from '../useMuteFilter';
import { usePersonalStories } from '../usePersonalStories';
import { useArrivals } from './useArrivals';
import { useCoverage } from './useCoverage';

import type { Arrivals } from './useArrivals';
import type { Days } from './useDays';
import type { TimelineChip } from '@/utils/timeline/chips';
import type { TimelineRow } from '@/utils/timeline/rows';

const NO_STORIES = [NOTES_ROW];

/** Turns the loaded days into the rows for one chip. */
export function useTimeline(
  days: Days,
  chip: TimelineChip
): { rows: TimelineRow[]; isEmpty: boolean; arrivals: Arrivals } {
  const { scope, country } = useCoverage();
  const mutes = useMuteFilter();
  const personal = usePersonalStories();
  const view = useMemo(() => ({ chip, scope, country, mutes }), [chip, scope, country, mutes]);

  // While older days are on their way, nothing may be listed below the place where they will go.
  const floor = days.connection === 'ok' ? (days.loadedTo ?? '') : '';
  const matching = useMemo(() => {
    const inScope = days.stories.filter((story) => isInScope(story, view));
    return applyMutes(mergePersonalStories(inScope, personal), view.mutes).filter(
      (story) =>
        isUnderChip(story, view.chip, view.country) &&
        (isInScope(story, view) || dayOf(story.publishedAt) >= floor)
    );
  }, [days.stories, personal, view, floor]);
  const [stories, arrivals] = useArrivals(matching, view);

  const newest = chip === 'all' ? stories[0]?.publishedAt : undefined;
  useEffect(() => {
    if (newest) noteNewestShown(newest);
  }, [newest]);

  // The whole calendar is a dependency, since a new time zone moves stories between days.
  const calendar = useCalendar();
  const briefs = useBriefs();
  const lastVisit = useVisits((visits) => visits.previous);
  const { hasToday } = days;
  const rows = useMemo(() => {
    if (stories.length === 0) return NO_STORIES;
    const hasBriefs = chip !== 'local' && chip !== 'topic';
    const briefDays = briefs.filter((day) => hasBriefs && day >= floor);
    return buildRows({ stories, briefDays, today: calendar.today, hasToday, lastVisit });
  }, [stories, chip, briefs, floor, calendar, hasToday, lastVisit]);

  return { rows, isEmpty: stories.length === 0, arrivals };
}
