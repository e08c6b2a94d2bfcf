import { newestOf, publishedAtOf, storeCard, wasWrittenFor } from './builtStory.ts';
import { isSameEvent } from './sameEvent.ts';

import type { CheckedStory } from '../editorial/types.ts';
import type { BuiltStory, Feed, Shelf } from './types.ts';

function join(earlier: BuiltStory, story: CheckedStory, feed: Feed, now: number): BuiltStory {
  const added = story.sources.filter(({ url }) => !earlier.sources.some((old) => old.url === url));
  const sources = [...earlier.sources, ...added];
  const joined: BuiltStory = {
    ...earlier,
    sources,
    publishedAt: publishedAtOf(earlier),
    ...(!wasWrittenFor(earlier, feed) && { alsoFor: [...(earlier.alsoFor ?? []), feed.id] }),
  };
  // A report can reach the model after a later one has, and must not bring an old figure back.
  if (!story.updates || newestOf(story.sources) < newestOf(earlier.sources)) return joined;

  const updatedAt = new Date(now).toISOString();
  const corrections = story.replaced.map((line) => ({ ...line, correctedAt: updatedAt }));
  return {
    ...joined,
    ...storeCard(story, sources),
    updatedAt,
    corrections: [...(earlier.corrections ?? []), ...corrections],
  };
}

/** The phone's stories with a new one among them. One event keeps one story, under its first id. */
export function fileStory(
  story: CheckedStory,
  feed: Feed,
  { built, published }: Shelf,
  fresh: { id: string; now: number }
): BuiltStory[] {
  const sameEventIn = <T extends Shelf[keyof Shelf][number]>(stories: T[]): T | undefined =>
    stories.find(({ id }) => id === story.updates) ??
    stories.find((other) => isSameEvent(story, other));

  const earlier = sameEventIn(built);
  if (earlier) {
    return built.map((each) => (each === earlier ? join(earlier, story, feed, fresh.now) : each));
  }
  const twinId = sameEventIn(published)?.id;
  return [
    {
      ...storeCard(story, story.sources),
      id: fresh.id,
      category: story.category,
      sources: story.sources,
      feedId: feed.id,
      kind: feed.kind,
      builtAt: fresh.now,
      ...(twinId && { twinId }),
    },
    ...built,
  ];
}
