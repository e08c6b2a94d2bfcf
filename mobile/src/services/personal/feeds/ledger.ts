import { LIMITS } from '@evenbrief/core/contract/limits';
import { DAY_MS } from '@evenbrief/core/contract/time';
import { isSameEvent } from '@evenbrief/core/following/sameEvent';

import { NEW_FEED, useBuiltStories, useFeedRecords, useUpdatingFeeds } from '@/stores/feeds';
import { useFollows } from '@/stores/follows';

import { articleMark, feedsOf } from './feed';
import { currentCoverage } from './schedule';

import type { FeedRecord, Setback } from '@/stores/feeds';
import type { Headline } from '@evenbrief/core/contract/places';
import type { Story } from '@evenbrief/core/contract/story';
import type { Progress } from '@evenbrief/core/following/draftFeeds';
import type { BuiltStory, Feed } from '@evenbrief/core/following/types';

const MARKS_PER_LIST = 400;
/** Android cannot read back a stored value of 2 MB. */
const STORIES_MAX_BYTES = 1_400_000;

export const followedFeeds = (): Feed[] => feedsOf(useFollows.getState());

export const isFollowed = ({ id }: Feed): boolean => followedFeeds().some((feed) => feed.id === id);

export const recordOf = ({ id }: Feed): FeedRecord =>
  useFeedRecords.getState().records[id] ?? NEW_FEED;

/** A feed that the reader has removed meanwhile gets no record. */
function changeRecords(changes: [Feed, Partial<FeedRecord>][]): void {
  const records = { ...useFeedRecords.getState().records };
  const kept = changes.filter(([feed]) => isFollowed(feed));
  for (const [feed, change] of kept) records[feed.id] = { ...recordOf(feed), ...change };
  if (kept.length > 0) useFeedRecords.setState({ records });
}

function endUpdates(feeds: Feed[]): void {
  useUpdatingFeeds.setState(({ ids }) => ({
    ids: ids.filter((id) => !feeds.some((feed) => feed.id === id)),
  }));
}

function withMarks(marks: string[] = [], ...added: (Headline[] | undefined)[]): string[] {
  const newMarks = added.flatMap((headlines = []) => headlines.map(articleMark));
  return [...new Set([...marks, ...newMarks])].slice(-MARKS_PER_LIST);
}

export function recordProgress(progress: Progress[]): void {
  changeRecords(
    progress.map(({ feed, handled, withheld, leftToServer, isServed }) => {
      const record = recordOf(feed);
      return [
        feed,
        {
          seen: withMarks(record.seen, handled, withheld),
          withheld: withMarks(record.withheld, withheld),
          leftToServer: withMarks(record.leftToServer, leftToServer),
          ...(isServed && { refreshedAt: Date.now(), setback: null, coverage: currentCoverage() }),
        },
      ];
    })
  );
  endUpdates(progress.filter(({ isServed }) => isServed).map(({ feed }) => feed));
}

export function recordAllMuted(feed: Feed, allMuted: boolean): void {
  if (allMuted !== !!recordOf(feed).allMuted) changeRecords([[feed, { allMuted }]]);
}

export function recordSetback(feeds: Feed[], kind: Setback['kind'], reason: string): void {
  changeRecords(feeds.map((feed) => [feed, { setback: { kind, reason, at: Date.now() } }]));
  endUpdates(feeds);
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

/** Links the last day's stories to those in which the server has told the same since. */
export function findTwins(published: Story[]): void {
  const recent = published.filter((story) => Date.now() - Date.parse(story.updatedAt) < 2 * DAY_MS);
  const { stories } = useBuiltStories.getState();
  const linked = stories.map((story) => {
    const mayHaveTwin = !story.twinId && Date.now() - story.builtAt < DAY_MS;
    const twin = mayHaveTwin && recent.find((other) => isSameEvent(story, other));
    return twin ? { ...story, twinId: twin.id } : story;
  });
  if (linked.some((story, index) => story !== stories[index])) keepStories(linked);
}
