import { independentNewsrooms } from './newsrooms.ts';
import { foldText, spacedWords } from './phrases.ts';

import type { MuteRule } from '../contract/profile.ts';
import type { Evidence, Story } from '../contract/story.ts';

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

export const namesPublisher = (text: string, publisher: string): boolean =>
  text.includes(publisher.replace(/^The /, ''));

function withoutPublishers<T extends Story>(
  story: T,
  isMuted: (publisher: string) => boolean
): T | null {
  const sources = story.sources.filter((source) => !isMuted(source.publisher));
  if (sources.length === story.sources.length) return story;

  const urls = new Set(sources.map((source) => source.url));
  const muted = story.sources.filter((source) => !urls.has(source.url));

  function remaining(claim: string, passages: Evidence[] = []): Evidence[] {
    // "The Post counted 12 and the Herald 14" cannot stand on either publisher's passage alone.
    const citesMuted = muted.some(
      ({ url, publisher }) =>
        passages.some((passage) => passage.url === url) && namesPublisher(claim, publisher)
    );
    return citesMuted ? [] : passages.filter((passage) => urls.has(passage.url));
  }

  const supported = story.facts
    .map((fact, index) => ({ fact, passages: remaining(fact, story.evidence[index]) }))
    .filter(({ passages }) => passages.length > 0);
  if (!supported[0]) return null;

  const headlineEvidence = remaining(story.headline, story.headlineEvidence);
  const headlineStands = headlineEvidence.length > 0;
  return {
    ...story,
    headline: headlineStands ? story.headline : supported[0].fact,
    headlineEvidence: headlineStands ? headlineEvidence : supported[0].passages,
    facts: supported.map(({ fact }) => fact),
    evidence: supported.map(({ passages }) => passages),
    sources,
    independentSources: Math.min(story.independentSources, independentNewsrooms(sources).length),
  };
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
