import { useMemo } from 'react';

import { applyMutes } from '@evenbrief/core/filtering/mutes';

import { feedsOf } from '@/services/personal/feeds/feed';
import { mergePersonalStories } from '@/services/personal/mergeStories';
import { cachedStories } from '@/services/timeline';
import { NEW_FEED, useFeedRecords, useUpdatingFeeds } from '@/stores/feeds';
import { useFollows } from '@/stores/follows';
import { useKeyState } from '@/stores/keyState';

import { useIsOnline } from './useIsOnline';
import { useMuteFilter } from './useMuteFilter';
import { usePersonalStories } from './usePersonalStories';

import type { Feed, FeedKind } from '@/services/personal/feeds/feed';

export type FeedStatus =
  | { state: 'needsKey' | 'updating' | 'queued' | 'offline' }
  | { state: 'failed'; reason: string }
  /** `thin`: there were headlines, but no story came of them, or only muted ones. */
  | { state: 'quota' | 'quiet' | 'thin'; at: number }
  | { state: 'updated'; at: number; count: number };

export interface FeedWithStatus {
  feed: Feed;
  status: FeedStatus;
}

export function useFeedStatuses(kind: FeedKind): FeedWithStatus[] {
  const follows = useFollows();
  const { records } = useFeedRecords();
  const updating = useUpdatingFeeds();
  const key = useKeyState();
  const isOnline = useIsOnline();
  const personal = usePersonalStories();
  const mutes = useMuteFilter();
  const tags = useMemo(
    () =>
      applyMutes(mergePersonalStories(cachedStories(), personal), mutes).flatMap(
        (story) => story.tags ?? []
      ),
    [personal, mutes]
  );

  function statusOf({ id }: Feed): FeedStatus {
    const { refreshedAt: at, setback, seen } = records[id] ?? NEW_FEED;
    if (key.status === 'none' || key.status === 'invalid') return { state: 'needsKey' };
    if (updating.ids.includes(id)) return { state: 'updating' };
    if (setback || at === null) {
      if (key.status === 'quota') return { state: 'quota', at: key.waitUntil };
      if (!isOnline) return { state: 'offline' };
      return setback && setback.kind !== 'quota'
        ? { state: 'failed', reason: setback.reason }
        : { state: 'queued' };
    }
    const count = tags.filter((tag) => tag.id === id).length;
    return count > 0
      ? { state: 'updated', at, count }
      : { state: seen.length > 0 ? 'thin' : 'quiet', at };
  }

  return feedsOf(follows)
    .filter((feed) => feed.kind === kind)
    .map((feed) => ({ feed, status: statusOf(feed) }));
}
