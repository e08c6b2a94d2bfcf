import { LIMITS } from '@evenbrief/core/contract/limits';
import { DAY_MS } from '@evenbrief/core/contract/time';

import { NEW_FEED, useBuiltStories, useFeedRecords, useUpdatingFeeds } from '@/stores/feeds';
import { useFollows } from '@/stores/follows';

import { articleMark, feedsOf } from './feed';
import { isSameEvent } from './sameEvent';

import type { Feed } from './feed';
import type { BuiltStory, FeedRecord, Setback } from '@/stores/feeds';
import type { Story } from '@evenbrief/core/contract/story';

const SEEN_PER_FEED = 400;
/** Android cannot read back a stored value of 2 MB. */
const STORIES_MAX_BYTES = 1_400_000;

export const followedFeeds = (): Feed[] => feedsOf(useFollows.getState());

export const isFollowed = ({ id }: Feed): boolean => followedFeeds().some((feed) => feed.id === id);

export const recordOf = ({ id }: Feed): FeedRecord =>
  useFeedRecords.getState().records[id] ?? NEW_FEED;

/** Ends the feeds' updates. One that the reader has removed meanwhile gets no record. */
function settle(changes: [Feed, Partial<FeedRecord>][]): void {
  const records = { ...useFeedRecords.getState().records };
  const kept = changes.filter(([feed]) => isFollowed(feed));
  for (const [feed, change] of kept) records[feed.id] = { ...recordOf(feed), ...change };
  if (kept.length > 0) useFeedRecords.setState({ records });
  useUpdatingFeeds.setState(({ ids }) => ({
    ids: ids.filter((id) => !changes.some(([feed]) => feed.id === id)),
  }));
}

export function recordRefresh(refreshed: { feed: Feed; marks: string[] }[]): void {
  settle(
    refreshed.map(({ feed, marks }) => {
      const earlier = recordOf(feed).seen.filter((mark) => !marks.includes(mark));
      return [
        feed,
        {
          refreshedAt: Date.now(),
          setback: null,
          seen: [...earlier, ...marks].slice(-SEEN_PER_FEED),
        },
      ];
    })
  );
}

export function recordSetback(feeds: Feed[], kind: Setback['kind'], reason: string): void {
  settle(feeds.map((feed) => [feed, { setback: { kind, reason, at: Date.now() } }]));
}

// In UTF-8, which takes at most three bytes for what a string counts as one character.
function sizeOf(story: BuiltStory): number {
  const json = JSON.stringify(story);
  return json.length + 2 * json.replace(/[ -~]+/g, '').length;
}

/** Keeps the last seven days of `stories`, which are latest first, as far as they fit. */
export function keepStories(stories: BuiltStory[]): void {
  let bytes = 0;
  useBuiltStories.setState({
    stories: stories.filter(
      (story) => !isExpired(story) && (bytes += sizeOf(story)) <= STORIES_MAX_BYTES
    ),
  });
}

const isExpired = ({ builtAt }: BuiltStory): boolean =>
  Date.now() - builtAt >= LIMITS.phoneDays * DAY_MS;

export function dropExpiredStories(): void {
  const { stories } = useBuiltStories.getState();
  if (stories.some(isExpired)) keepStories(stories);
}

/** Drops the last day's stories that the server has told since, and hands their tags to its own. */
export function yieldToPublished(published: Story[]): void {
  const recent = published.filter((story) => Date.now() - Date.parse(story.updatedAt) < 2 * DAY_MS);
  const { stories } = useBuiltStories.getState();
  const records = { ...useFeedRecords.getState().records };
  const kept = stories.filter((story) => {
    const record = records[story.feedId];
    const twin =
      Date.now() - story.builtAt < DAY_MS && recent.find((other) => isSameEvent(story, other));
    if (!twin || !record) return true;
    records[story.feedId] = { ...record, seen: [...record.seen, ...twin.sources.map(articleMark)] };
    return false;
  });
  if (kept.length === stories.length) return;
  useFeedRecords.setState({ records });
  keepStories(kept);
}

/** Removes a city or topic with its stories, except those that another one found too. */
export function unfollow(id: string): void {
  useFollows.setState(({ cities, topics }) => ({
    cities: cities.filter((city) => city.id !== id),
    topics: topics.filter((topic) => topic.id !== id),
  }));
  useFeedRecords.setState(({ records: { [id]: removed, ...records } }) => ({ records }));

  const others = followedFeeds();
  keepStories(
    useBuiltStories.getState().stories.flatMap((story) => {
      if (story.feedId !== id) return story;
      const marks = story.sources.map(articleMark);
      const heir = others.find((feed) => marks.some((mark) => recordOf(feed).seen.includes(mark)));
      return heir ? { ...story, feedId: heir.id, kind: heir.kind } : [];
    })
  );
}
