import { spacedWords } from './phrases.ts';

import type { Story } from '../contract/story.ts';

const FILLER = new Set(['a', 'an', 'and', 'for', 'in', 'of', 'on', 'the', '&', ',', "'", 's']);

/** Two words are one noun when these lists overlap, as for "bus" and "buses". */
const withPlurals = (word: string): string[] => [
  word,
  word.replace(/([^aeiou])y$/, '$1ie').replace(/(ch|sh|..s|x)$/, '$1e') + 's',
];

function topicWords(text: string): string[] {
  const words = spacedWords(text.replaceAll('.', '')).trim().split(' ');
  return words.filter((word) => word !== '' && !FILLER.has(word));
}

/** A story is on a topic when it holds each of the label's words, in any order, plural or not. */
export function matchesTopic(
  story: Pick<Story, 'headline' | 'facts' | 'category'>,
  label: string
): boolean {
  const wanted = topicWords(label);
  const text = [story.category, story.headline, ...story.facts].join(' ');
  const present = new Set(topicWords(text).flatMap(withPlurals));
  return (
    wanted.length > 0 && wanted.every((word) => withPlurals(word).some((form) => present.has(form)))
  );
}
