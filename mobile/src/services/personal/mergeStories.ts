import { independentNewsrooms } from '@evenbrief/core/filtering/newsrooms';
import { foldText } from '@evenbrief/core/filtering/phrases';
import { matchesTopic } from '@evenbrief/core/filtering/topics';

import { articleMark } from './feeds/feed';

import type { Feed } from './feeds/feed';
import type { BuiltStory, FeedRecords, Quotes } from '@/stores/feeds';
import type { Evidence, Story } from '@evenbrief/core/contract/story';

type StoryTag = Pick<Feed, 'kind' | 'id' | 'label'>;

export interface TaggedStory extends Story {
  tags?: StoryTag[];
}

export interface PersonalStories {
  /** The stories that this phone wrote. */
  stories: TaggedStory[];
  /** Adds the cities and topics that a story belongs to. The same story if there are none. */
  tag(story: Story): TaggedStory;
}

/** Caches by object, so that a story that has not changed costs nothing and redraws no card. */
function once<Key extends object, Value>(compute: (key: Key) => Value): (key: Key) => Value {
  const values = new WeakMap<Key, Value>();
  return (key) => {
    if (!values.has(key)) values.set(key, compute(key));
    return values.get(key) as Value;
  };
}

const notesOn = once((story: Story) => ({
  marks: story.sources.map(articleMark),
  topics: new Map<string, boolean>(),
  tagged: story as TaggedStory,
}));

const textOf = once((story: Story) =>
  foldText([story.category, story.headline, ...story.facts].join(' ')).replaceAll('.', '')
);

/** The start of the label's longest word: a story without it needs no closer look. */
const clueTo = once(({ label }: Feed) => {
  const [longest = ''] = (foldText(label).match(/[\p{L}\p{N}]{4,}/gu) ?? ['']).sort(
    (a, b) => b.length - a.length
  );
  return longest.replace(/(i?es|s|y)$/, '');
});

function isOnTopic(story: Story, topic: Feed): boolean {
  const { topics } = notesOn(story);
  const matches =
    topics.get(topic.label) ??
    (textOf(story).includes(clueTo(topic)) && matchesTopic(story, topic.label));
  topics.set(topic.label, matches);
  return matches;
}

const asStory = once((built: BuiltStory): Story => {
  const { feedId, kind, builtAt, headlineQuotes, factQuotes, ...story } = built;
  const passages = (quotes: Quotes): Evidence[] =>
    quotes.flatMap(([at, quote]) =>
      story.sources[at] ? { url: story.sources[at].url, quote } : []
    );
  const newest = Math.max(...story.sources.map((source) => Date.parse(source.publishedAt)));
  const publishedAt = new Date(Math.min(newest, builtAt)).toISOString();
  return {
    ...story,
    headlineEvidence: passages(headlineQuotes),
    evidence: factQuotes.map(passages),
    scope: kind,
    country: null,
    cityId: kind === 'local' ? feedId : null,
    topicId: kind === 'topic' ? feedId : null,
    publishedAt,
    updatedAt: publishedAt,
    developing: false,
    significance: 0,
    independentSources: independentNewsrooms(story.sources).length,
    thread: null,
    follows: null,
    corrections: [],
  };
});

export function gatherPersonalStories(
  feeds: Feed[],
  records: FeedRecords,
  built: BuiltStory[]
): PersonalStories {
  const seenBy = new Map(feeds.map((feed) => [feed.id, new Set(records[feed.id]?.seen)]));

  function tag(story: Story): TaggedStory {
    if (feeds.length === 0) return story;
    const notes = notesOn(story);
    const tags = feeds
      .filter(
        (feed) =>
          feed.id === (story.cityId ?? story.topicId) ||
          notes.marks.some((mark) => seenBy.get(feed.id)?.has(mark)) ||
          (feed.kind === 'topic' && isOnTopic(story, feed))
      )
      .map(({ kind, id, label }) => ({ kind, id, label }));
    if (tags.length === 0) return story;
    if (JSON.stringify(tags) !== JSON.stringify(notes.tagged.tags))
      notes.tagged = { ...story, tags };
    return notes.tagged;
  }

  return {
    tag,
    stories: built.filter(({ feedId }) => seenBy.has(feedId)).map((story) => tag(asStory(story))),
  };
}

/** The whole timeline, newest first. Where both tell of one article, the server's story stands. */
export function mergePersonalStories(
  published: readonly Story[],
  personal: PersonalStories
): TaggedStory[] {
  const covered = new Set(published.flatMap((story) => story.sources.map(({ url }) => url)));
  const own = personal.stories.filter(
    (story) => !story.sources.some(({ url }) => covered.has(url))
  );
  return [...published.map(personal.tag), ...own].sort(
    (a, b) => Date.parse(b.publishedAt) - Date.parse(a.publishedAt)
  );
}
