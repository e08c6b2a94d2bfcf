import { matchesTopic } from '@evenbrief/core/filtering/topics';
import { asStory, belongsTo } from '@evenbrief/core/following/builtStory';

import { articleMark } from './feeds/feed';

import type { FeedRecords } from '@/stores/feeds';
import type { Story } from '@evenbrief/core/contract/story';
import type { BuiltStory, Feed } from '@evenbrief/core/following/types';

type StoryTag = Pick<Feed, 'kind' | 'id' | 'label'>;

export interface TaggedStory extends Story {
  tags?: StoryTag[];
}

export interface PersonalStories {
  /** The stories that this phone wrote. */
  stories: TaggedStory[];
  /** Adds the cities and topics that a server's story belongs to. The same story if there are none. */
  tag(story: Story): TaggedStory;
  /** The phone's stories of the same event as one of the server's. */
  twinsOf(story: Story): TaggedStory[];
}

/** Caches by object, so that a story that has not changed costs nothing and redraws no card. */
function once<Key extends object, Value>(compute: (key: Key) => Value): (key: Key) => Value {
  const values = new WeakMap<Key, Value>();
  return (key) => {
    if (!values.has(key)) values.set(key, compute(key));
    return values.get(key) as Value;
  };
}

const storyOf = once(asStory);

const notesOn = once((story: Story) => ({
  marks: story.sources.map(articleMark),
  /** Whether each feed has the story, by the feed's id and label. */
  verdicts: new Map<string, boolean>(),
  tagged: story as TaggedStory,
}));

function remembered(story: Story, { id, label }: Feed, judge: () => boolean): boolean {
  const { verdicts } = notesOn(story);
  const verdict = verdicts.get(id + label) ?? judge();
  verdicts.set(id + label, verdict);
  return verdict;
}

function withTags(story: Story, feeds: Feed[]): TaggedStory {
  if (feeds.length === 0) return story;
  const tags = feeds.map(({ kind, id, label }) => ({ kind, id, label }));
  const notes = notesOn(story);
  if (JSON.stringify(tags) !== JSON.stringify(notes.tagged.tags)) notes.tagged = { ...story, tags };
  return notes.tagged;
}

export function gatherPersonalStories(
  feeds: Feed[],
  records: FeedRecords,
  built: BuiltStory[]
): PersonalStories {
  const leftToServer = new Map(feeds.map(({ id }) => [id, new Set(records[id]?.leftToServer)]));
  /** The phone's stories, by the address of each source and by the id of the server's twin. */
  const twins = new Map<string, TaggedStory[]>();
  const stories = built
    .filter(({ feedId }) => leftToServer.has(feedId))
    .map((saved) => {
      const story = storyOf(saved);
      const tagged = withTags(
        story,
        feeds.filter((feed) => remembered(story, feed, () => belongsTo(saved, feed)))
      );
      for (const link of [saved.twinId, ...saved.sources.map(({ url }) => url)]) {
        if (link) twins.set(link, [...(twins.get(link) ?? []), tagged]);
      }
      return tagged;
    });

  const twinsOf = ({ id, sources }: Story): TaggedStory[] =>
    [id, ...sources.map(({ url }) => url)].flatMap((link) => twins.get(link) ?? []);

  function tag(story: Story): TaggedStory {
    if (feeds.length === 0) return story;
    const inherited = twinsOf(story).flatMap(({ tags = [] }) => tags.map(({ id }) => id));
    const hasStory = (feed: Feed): boolean =>
      inherited.includes(feed.id) ||
      (feed.kind === 'topic'
        ? remembered(story, feed, () => matchesTopic(story, feed.label))
        : notesOn(story).marks.some((mark) => leftToServer.get(feed.id)?.has(mark)));
    return withTags(story, feeds.filter(hasStory));
  }

  return { stories, tag, twinsOf };
}

/** The whole timeline, newest first. Where both tell of one event, the server's story stands. */
export function mergePersonalStories(
  published: readonly Story[],
  personal: PersonalStories
): TaggedStory[] {
  const hidden = new Set(published.flatMap(personal.twinsOf));
  const own = personal.stories.filter((story) => !hidden.has(story));
  return [...published.map(personal.tag), ...own].sort(
    (a, b) => Date.parse(b.publishedAt) - Date.parse(a.publishedAt)
  );
}
