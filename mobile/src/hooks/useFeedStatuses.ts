import { useMemo } from 'react';

import { applyMutes } from '@evenbrief/core/filtering/mutes';
import { isInScope } from '@evenbrief/core/filtering/scope';

import { feedsOf } from '@/services/personal/feeds/feed';
import { mergePersonalStories } from '@/services/personal/mergeStories';
import { NEW_FEED, useFeedRecords, useUpdatingFeeds } from '@/stores/feeds';
import { useFollows } from '@/stores/follows';
import { useKeyState } from '@/stores/keyState';
import { storiesOf } from '@/utils/timeline/dayChain';

import { useCachedDays } from './timeline/useCachedDays';
import { useCoverage } from './timeline/useCoverage';
import { useIsOnline } from './useIsOnline';
import { useMuteFilter } from './useMuteFilter';
import { usePersonalStories } from './usePersonalStories';

import type { TaggedStory } from '@/services/personal/mergeStories';
import type { Feed, FeedKind } from '@evenbrief/core/following/types';

export type FeedStatus =
  | { state: 'needsKey' | 'blocked' | 'updating' | 'queued' | 'offline' }
  | { state: 'failed'; reason: string }
  /** `thin`: there were headlines, but no story came of them. */
  | { state: 'quota' | 'quiet' | 'thin' | 'muted'; at: number }
  | { state: 'updated'; at: number; count: number };

export interface FeedWithStatus {
  feed: Feed;
  status: FeedStatus;
  /** As the reader's mutes leave them, newest first. */
  stories: TaggedStory[];
  /** Those that the mutes hide. */
  mutedStories: TaggedStory[];
}

export function useFeedStatuses(kind?: FeedKind): FeedWithStatus[] {
  const follows = useFollows();
  const { records } = useFeedRecords();
  const updating = useUpdatingFeeds();
  const key = useKeyState();
  const isOnline = useIsOnline();
  const personal = usePersonalStories();
  const mutes = useMuteFilter();
  const days = useCachedDays();
  const coverage = useCoverage();
  const all = useMemo(() => {
    const published = storiesOf([...days.values()]).filter((story) => isInScope(story, coverage));
    return mergePersonalStories(published, personal).filter(({ tags }) => tags);
  }, [days, coverage, personal]);
  const shown = useMemo(() => applyMutes(all, mutes), [all, mutes]);

  function statusOf({ id }: Feed, count: number, mutedStories: number): FeedStatus {
    const { refreshedAt: at, setback, seen, allMuted } = records[id] ?? NEW_FEED;
    if (key.status === 'none' || key.status === 'invalid') return { state: 'needsKey' };
    if (key.obstacle) return { state: 'blocked' };
    if (updating.ids.includes(id)) return { state: 'updating' };
    if (setback || at === null) {
      if (key.status === 'quota') return { state: 'quota', at: key.waitUntil };
      if (!isOnline) return { state: 'offline' };
      return setback && setback.kind !== 'quota'
        ? { state: 'failed', reason: setback.reason }
        : { state: 'queued' };
    }
    if (count > 0) return { state: 'updated', at, count };
    if (mutedStories > 0 || allMuted) return { state: 'muted', at };
    return { state: seen.length > 0 ? 'thin' : 'quiet', at };
  }

  return feedsOf(follows)
    .filter((feed) => !kind || feed.kind === kind)
    .map((feed) => {
      const isTagged = ({ tags = [] }: TaggedStory): boolean =>
        tags.some(({ id }) => id === feed.id);
      const stories = shown.filter(isTagged);
      const mutedStories = all.filter((story) => isTagged(story) && !mutes.apply(story));
      return {
        feed,
        stories,
        mutedStories,
        status: statusOf(feed, stories.length, mutedStories.length),
      };
    });
}
