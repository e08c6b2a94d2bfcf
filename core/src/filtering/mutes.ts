import { foldText, spacedWords } from './phrases.ts';
import { withoutPublishers } from './withoutPublishers.ts';

import type { MuteRule } from '../contract/profile.ts';
import type { Story } from '../contract/story.ts';

export interface MuteFilter {
  mutesCategory(category: string): boolean;
  mutesPublisher(publisher: string): boolean;
  mutesText(text: string): boolean;
  /** The same story if no mute touches it, a copy without the muted sources, or null if hidden. */
  apply<T extends Story>(story: T): T | null;
}

interface Wording {
  spaced: string;
  words: string[];
}

function readWording(texts: string[]): Wording {
  const spaced = texts.map(spacedWords).join('\n');
  return { spaced, words: [...new Set(spaced.split(' '))] };
}

// The server tests one story against thousands of readers' keywords.
const wordings = new WeakMap<Story, Wording>();

function storyWording(story: Story): Wording {
  const wording = wordings.get(story) ?? readWording([story.headline, ...story.facts]);
  wordings.set(story, wording);
  return wording;
}

export function createMuteFilter(mutes: readonly MuteRule[]): MuteFilter {
  const valuesOf = (kind: MuteRule['kind']): string[] =>
    mutes.filter((mute) => mute.kind === kind).map((mute) => mute.value);
  const categories = new Set(valuesOf('category').map(foldText));
  const publishers = new Set(valuesOf('publisher').map(foldText));
  const keywordsByFirstWord = new Map<string, string[]>();
  for (const keyword of valuesOf('keyword').map(spacedWords)) {
    const firstWord = keyword.slice(1, keyword.indexOf(' ', 1));
    keywordsByFirstWord.set(firstWord, [...(keywordsByFirstWord.get(firstWord) ?? []), keyword]);
  }

  const mutesCategory = (name: string): boolean =>
    categories.size > 0 && categories.has(foldText(name));
  const mutesPublisher = (name: string): boolean =>
    publishers.size > 0 && publishers.has(foldText(name));
  // Looking up a keyword's first word is far quicker than searching the text for it.
  const hasKeyword = ({ spaced, words }: Wording): boolean =>
    words.some((word) =>
      keywordsByFirstWord.get(word)?.some((keyword) => spaced.includes(keyword))
    );

  return {
    mutesCategory,
    mutesPublisher,
    mutesText: (text) => keywordsByFirstWord.size > 0 && hasKeyword(readWording([text])),
    apply(story) {
      if (mutesCategory(story.category)) return null;
      if (keywordsByFirstWord.size > 0 && hasKeyword(storyWording(story))) return null;
      return withoutPublishers(story, mutesPublisher);
    },
  };
}

export function applyMutes<T extends Story>(stories: readonly T[], filter: MuteFilter): T[] {
  return stories.flatMap((story) => filter.apply(story) ?? []);
}
