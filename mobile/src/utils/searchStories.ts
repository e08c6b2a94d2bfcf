import { formsOf, hasWord, readTypedWords, readWording } from '@evenbrief/core/filtering/phrases';

import type { TaggedStory } from '@/services/personal/mergeStories';
import type { Word, Wording } from '@evenbrief/core/filtering/phrases';

const wordings = new WeakMap<TaggedStory, Wording>();

function wordingOf(story: TaggedStory): Wording {
  const wording =
    wordings.get(story) ??
    readWording([
      story.headline,
      ...story.facts,
      story.category,
      story.thread?.title ?? '',
      ...(story.tags ?? []).map((tag) => tag.label),
      ...story.sources.map((source) => source.publisher),
    ]);
  wordings.set(story, wording);
  return wording;
}

/** "flood" begins "flooding", but "18" is not part of "180", nor "US" of "used". */
function beginsLongerWord({ places }: Wording, typed: Word, query: string): boolean {
  // A lone "in" is read as an abbreviation, but may be the start of "India".
  const isComplete = /^\d/.test(typed.text) || (typed.isAbbreviation && query !== typed.text);
  if (isComplete) return false;
  const beginnings = formsOf(typed);
  return [...places.keys()].some((word) =>
    beginnings.some((start) => word.length > start.length && word.startsWith(start))
  );
}

/**
 * The stories that hold every typed word, and after them those where some only begin a word. Each
 * group keeps the order that it came in.
 */
export function searchStories(stories: TaggedStory[], query: string): TaggedStory[] {
  const typed = readTypedWords(query);
  if (typed.length === 0) return [];
  const whole: TaggedStory[] = [];
  const partial: TaggedStory[] = [];
  for (const story of stories) {
    const wording = wordingOf(story);
    const missing = typed.filter((word) => !hasWord(wording, word));
    if (missing.length === 0) whole.push(story);
    else if (missing.every((word) => beginsLongerWord(wording, word, query))) partial.push(story);
  }
  return [...whole, ...partial];
}
