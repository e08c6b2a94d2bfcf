import { spacedWords } from './phrases.ts';

import type { Story } from '../contract/story.ts';

const FILLER = new Set(['a', 'an', 'and', 'for', 'in', 'of', 'on', 'the', '&', ',', "'", 's']);

const singular = (word: string): string =>
  word.replace(/(..)ies$/, '$1y').replace(/(ch|sh|ss|x)es$|(.[^s])s$/, '$1$2');

function topicWords(text: string): string[] {
  const words = spacedWords(text.replaceAll('.', '')).trim().split(' ');
  return words.filter((word) => !FILLER.has(word)).map(singular);
}

/** A story is on a topic when it holds each of the label's words, in any order, plural or not. */
export function matchesTopic(
  story: Pick<Story, 'headline' | 'facts' | 'category'>,
  label: string
): boolean {
  const wanted = topicWords(label);
  const present = new Set(topicWords([story.category, story.headline, ...story.facts].join(' ')));
  return wanted.length > 0 && wanted.every((word) => present.has(word));
}
