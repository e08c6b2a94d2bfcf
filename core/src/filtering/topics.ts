import { remembering } from '../editorial/text/remembering.ts';
import { hasWord, readTypedWords, readWording } from './phrases.ts';

import type { Story } from '../contract/story.ts';
import type { Word, Wording } from './phrases.ts';

const FILLER = new Set(['a', 'an', 'and', 'for', 'in', 'of', 'on', 'the']);

type StoryText = Pick<Story, 'headline' | 'facts' | 'category'>;

/** The words that a text on the topic must have. */
export const topicWords = remembering(1000, (label): Word[] => {
  const words = readTypedWords(label);
  // "A" is a word of its own in "vitamin A".
  return words.filter(
    ({ text, isAbbreviation }, index) =>
      !FILLER.has(text) || (index > 0 && isAbbreviation && text.length === 1)
  );
});

/** Whether a text has each of the label's words, in any order, plural or not. */
export function namesTopic(wording: Wording, label: string): boolean {
  const wanted = topicWords(label);
  return wanted.length > 0 && wanted.every((word) => hasWord(wording, word));
}

const wordings = new WeakMap<StoryText, Wording>();

export function matchesTopic(story: StoryText, label: string): boolean {
  const wording =
    wordings.get(story) ?? readWording([story.category, story.headline, ...story.facts]);
  wordings.set(story, wording);
  return namesTopic(wording, label);
}
