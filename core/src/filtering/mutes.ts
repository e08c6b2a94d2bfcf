import { LIMITS } from '../contract/limits.ts';
import { splitKeywords } from './keywords.ts';
import { foldText, formsOf, hasPhrase, readTypedWords, readWording } from './phrases.ts';
import { withoutPublishers } from './withoutPublishers.ts';

import type { MuteRule } from '../contract/profile.ts';
import type { Story } from '../contract/story.ts';
import type { Word, Wording } from './phrases.ts';

export interface MuteFilter {
  mutesCategory(category: string): boolean;
  mutesPublisher(publisher: string): boolean;
  mutesText(text: string): boolean;
  /** The same story if no mute touches it, a copy without the muted sources, or null if hidden. */
  apply<T extends Story>(story: T): T | null;
}

/** Bounds the work for a profile whose every mute is a list. */
const KEYWORDS_READ = 5 * LIMITS.mutes;

// The server tests one story against thousands of readers' keywords.
const wordings = new WeakMap<Story, Wording>();

function storyWording(story: Story): Wording {
  const wording = wordings.get(story) ?? readWording([story.headline, ...story.facts]);
  wordings.set(story, wording);
  return wording;
}

/** Looking up a keyword's first word is far quicker than searching each text for each keyword. */
function indexKeywords(values: string[]): Map<string, Word[][]> {
  const byFirstWord = new Map<string, Word[][]>();
  // The first release saved a typed list as one mute.
  const keywords = [...new Set(values.flatMap(splitKeywords))].slice(0, KEYWORDS_READ);
  for (const phrase of keywords.map(readTypedWords)) {
    for (const form of phrase.slice(0, 1).flatMap(formsOf)) {
      if (!byFirstWord.get(form)?.push(phrase)) byFirstWord.set(form, [phrase]);
    }
  }
  return byFirstWord;
}

export function createMuteFilter(mutes: readonly MuteRule[]): MuteFilter {
  const valuesOf = (kind: MuteRule['kind']): string[] =>
    mutes.filter((mute) => mute.kind === kind).map((mute) => mute.value);
  const categories = new Set(valuesOf('category').map(foldText));
  const publishers = new Set(valuesOf('publisher').map(foldText));
  const keywordsByFirstWord = indexKeywords(valuesOf('keyword'));

  const mutesCategory = (name: string): boolean =>
    categories.size > 0 && categories.has(foldText(name));
  const mutesPublisher = (name: string): boolean =>
    publishers.size > 0 && publishers.has(foldText(name));
  function hasKeyword(wording: Wording): boolean {
    for (const form of wording.places.keys()) {
      if (keywordsByFirstWord.get(form)?.some((phrase) => hasPhrase(wording, phrase))) return true;
    }
    return false;
  }
  const mutesWording = (story: Story): boolean =>
    keywordsByFirstWord.size > 0 && hasKeyword(storyWording(story));

  return {
    mutesCategory,
    mutesPublisher,
    mutesText: (text) => keywordsByFirstWord.size > 0 && hasKeyword(readWording([text])),
    apply(story) {
      if (mutesCategory(story.category)) return null;
      if (mutesWording(story)) return null;
      const shown = withoutPublishers(story, mutesPublisher);
      // A title or a spare fact that takes a muted line's place brings words of its own.
      return shown && shown !== story && mutesWording(shown) ? null : shown;
    },
  };
}

export function applyMutes<T extends Story>(stories: readonly T[], filter: MuteFilter): T[] {
  return stories.flatMap((story) => filter.apply(story) ?? []);
}
