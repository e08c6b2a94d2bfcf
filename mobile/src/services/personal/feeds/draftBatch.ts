import { writeStories } from '@evenbrief/core/editorial/writeStories';
import { randomUUID } from 'expo-crypto';

import { cachedStories } from '@/services/timeline';
import { useBuiltStories } from '@/stores/feeds';

import { articleMark, whereIs } from './feed';
import { isFollowed, keepStories, recordRefresh } from './ledger';
import { isSameEvent } from './sameEvent';

import type { Share } from './batches';
import type { Feed } from './feed';
import type { BuiltStory, Quotes } from '@/stores/feeds';
import type { Evidence } from '@evenbrief/core/contract/story';
import type { Assignment, CheckedStory } from '@evenbrief/core/editorial/types';
import type { ModelClient } from '@evenbrief/core/model/modelClient';

function assignmentFor({ feed: { city, label }, sent, maxStories }: Share): Assignment {
  return {
    subject: city ? `${city.name}, ${whereIs(city)}` : label,
    maxStories,
    reports: sent.map(({ excerpt, ...source }) => ({ ...source, text: excerpt })),
  };
}

function forStorage(
  { headlineEvidence, evidence, ...story }: CheckedStory,
  feed: Feed
): BuiltStory {
  const quotes = (passages: Evidence[]): Quotes =>
    passages.map(({ url, quote }) => [
      story.sources.findIndex((source) => source.url === url),
      quote,
    ]);
  return {
    ...story,
    id: randomUUID(),
    headlineQuotes: quotes(headlineEvidence),
    factQuotes: evidence.map(quotes),
    feedId: feed.id,
    kind: feed.kind,
    builtAt: Date.now(),
  };
}

/** Spends one call on a batch, and keeps the stories that pass the checks and are new. */
export async function draftBatch(
  batch: Share[],
  model: ModelClient,
  signal: AbortSignal
): Promise<void> {
  // A repair would cost a second call.
  const results = await writeStories(batch.map(assignmentFor), { model, repair: false, signal });
  if (signal.aborted) return;

  const published = cachedStories();
  const built = [...useBuiltStories.getState().stories];
  const refreshed = batch.map(({ feed, marks }, index) => {
    const retold: string[] = [];
    for (const story of isFollowed(feed) ? (results[index]?.stories ?? []) : []) {
      const earlier = [...published, ...built].find((other) => isSameEvent(story, other));
      // Marking the earlier story's sources as this feed's gives that story the tag.
      if (earlier) retold.push(...earlier.sources.map(articleMark));
      else built.unshift(forStorage(story, feed));
    }
    return { feed, marks: [...new Set([...marks, ...retold])] };
  });

  // Stories first: if the app is closed between the two, their sources still count as covered.
  keepStories(built);
  recordRefresh(refreshed);
}
