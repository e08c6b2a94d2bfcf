import { useQuery } from '@tanstack/react-query';

import { fetchHeadlines, withoutMuted } from '@/services/personal/feeds/backlogs';
import { articleMark } from '@/services/personal/feeds/feed';
import { useFeedRecords } from '@/stores/feeds';
import { usePreferences } from '@/stores/preferences';

import { useMuteFilter } from './useMuteFilter';

import type { FeedWithStatus } from './useFeedStatuses';
import type { Headline } from '@evenbrief/core/contract/places';

export interface OtherHeadlines {
  state: 'loading' | 'offline' | 'failed' | 'loaded';
  /** Newest first. `isWithheld`: the AI service's moderation refused it. */
  headlines: (Headline & { isWithheld: boolean })[];
  mutedCount: number;
  retry(): void;
}

/** A feed's headlines that are in none of its stories. They need no key. */
export function useOtherHeadlines({ feed, stories, mutedStories }: FeedWithStatus): OtherHeadlines {
  const mutes = useMuteFilter();
  const rules = usePreferences((preferences) => preferences.mutes);
  const withheld = useFeedRecords(({ records }) => records[feed.id]?.withheld);
  const { data, isPaused, isError, refetch } = useQuery({
    // The server leaves out what is muted, so its answer holds only for these mutes.
    queryKey: ['headlines', feed.id, rules.map(({ id }) => id)],
    queryFn: ({ signal }) => fetchHeadlines(feed, signal),
  });
  const retry = (): void => void refetch();
  if (!data) {
    const state = isPaused ? 'offline' : isError ? 'failed' : 'loading';
    return { state, headlines: [], mutedCount: 0, retry };
  }

  const told = new Set(
    [...stories, ...mutedStories].flatMap(({ sources }) => sources.map(({ url }) => url))
  );
  const { headlines, mutedCount } = withoutMuted(data, mutes);
  return {
    state: 'loaded',
    headlines: headlines
      .filter(({ url }) => !told.has(url))
      .map((headline) => ({ ...headline, isWithheld: !!withheld?.includes(articleMark(headline)) }))
      .sort((a, b) => Date.parse(b.publishedAt) - Date.parse(a.publishedAt)),
    mutedCount,
    retry,
  };
}
