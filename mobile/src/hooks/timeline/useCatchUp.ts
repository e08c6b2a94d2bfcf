import { useMemo, useState } from 'react';

import { LIMITS } from '@evenbrief/core/contract/limits';
import { addDays, DAY_MS } from '@evenbrief/core/contract/time';
import { useShallow } from 'zustand/shallow';

import { factMark, useAnnouncedFacts } from '@/stores/announcedFacts';
import { useFollowedThreads } from '@/stores/followedThreads';
import { useReadingHistory } from '@/stores/readingHistory';
import { correctionsOwed, useSeenLines, wasSeenBefore } from '@/stores/seenLines';
import { useVisits } from '@/stores/visits';
import { useWithdrawnStories } from '@/stores/withdrawnStories';
import { dayOf } from '@/utils/days';
import { findMissed, findUpdates, laterInThread } from '@/utils/timeline/catchUp';

import { useHeardStories } from './useHeardStories';

import type { Days } from './useDays';
import type { TaggedStory } from '@/services/personal/mergeStories';
import type { Update } from '@/utils/timeline/catchUp';
import type { CatchUp } from '@/utils/timeline/rows';

function useUpdates(stories: TaggedStory[], corrected: TaggedStory[]): Update<TaggedStory>[] {
  const visit = useVisits((visits) => visits.startedAt);
  const { read } = useReadingHistory();
  const { threads } = useFollowedThreads();
  const { facts } = useAnnouncedFacts();

  return useMemo(() => {
    const opened = new Map(read.map((story) => [story.id, story.facts]));
    const announcedIn = new Map(facts);
    return findUpdates(stories, {
      factsRead: (storyId) => opened.get(storyId),
      isFollowed: (threadId) => threads.some(({ id }) => id === threadId),
      isKnown: (story, fact) =>
        (announcedIn.get(factMark(story.id, fact)) ?? visit) !== visit ||
        (corrected.includes(story) && story.corrections.some(({ current }) => current === fact)),
    });
  }, [stories, corrected, visit, read, threads, facts]);
}

interface Choice {
  view: object;
  visit: number;
  isComplete: boolean;
  ids: string[];
}

interface CatchUpSources {
  /** Those on show, newest first. */
  stories: TaggedStory[];
  /** Stands for the reader's coverage, mutes and chip. */
  view: object;
  days: Days;
  hasWaitingStories: boolean;
}

/**
 * After a day or more away, the stories that mattered most. They are chosen once the days between
 * have loaded, or have failed to, and then stay the same for the visit.
 */
function useMissed(
  { stories, view, days, hasWaitingStories }: CatchUpSources,
  updates: Update[]
): {
  choice: Choice | undefined;
  sinceDay: string;
  isDue: boolean;
} {
  const visit = useVisits((visits) => visits.startedAt);
  const since = useVisits((visits) => visits.lookedBeforeAt) ?? visit;
  const isDue = visit - since >= DAY_MS;
  const weekStart = addDays(dayOf(visit), 1 - LIMITS.phoneDays);
  const sinceDay = dayOf(since) > weekStart ? dayOf(since) : weekStart;

  const [latest, setLatest] = useState<Choice>();
  const choice = latest?.view === view && latest.visit === visit ? latest : undefined;
  const isComplete = (days.unansweredDay ?? '') < sinceDay;
  const isFinal = days.isRestored && (isComplete || days.connection !== 'ok');
  if (isDue && isFinal && !hasWaitingStories && (!choice || (isComplete && !choice.isComplete))) {
    const ofWeek = stories.filter(({ publishedAt }) => dayOf(publishedAt) >= weekStart);
    const missed = findMissed(ofWeek, since, (id) => wasSeenBefore(id, visit));
    const notAbove = missed.filter(({ id }) => !updates.some(({ story }) => story.id === id));
    setLatest({ view, visit, isComplete, ids: notAbove.map(({ id }) => id) });
  }
  return { choice, sinceDay, isDue };
}

/** What "Since you last looked" has to say, and whether that covers all of the reader's absence. */
export function useCatchUp(sources: CatchUpSources): { catchUp: CatchUp; isComplete: boolean } {
  const { stories } = sources;
  const withdrawals = useWithdrawnStories(({ untold }) => untold);
  const heard = useHeardStories(sources.days);
  const corrected = useSeenLines(
    useShallow(() => [...stories, ...heard].filter((story) => correctionsOwed(story).length > 0))
  );
  const updates = useUpdates(stories, corrected);
  const { choice, sinceDay, isDue } = useMissed(sources, updates);

  const catchUp = useMemo(() => {
    const missed = (choice?.ids ?? [])
      .flatMap((id) => stories.find((story) => story.id === id) ?? [])
      .map((story) => ({ story, laterCount: laterInThread(story, stories).length }));
    return { withdrawals, corrected, updates, missed, sinceDay };
  }, [stories, withdrawals, corrected, updates, choice, sinceDay]);
  return { catchUp, isComplete: !isDue || choice?.isComplete === true };
}
