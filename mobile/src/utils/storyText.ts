import { LIMITS } from '@evenbrief/core/contract/limits';
import { foldText } from '@evenbrief/core/filtering/phrases';

import type { Story } from '@evenbrief/core/contract/story';

const WORD = /[\p{L}\p{M}\p{N}]+/gu;
/** A run of shared words counts only if it holds a figure or more than "of the". */
const TELLING = /\p{N}|\p{L}{5}|\S+\s+\S+\s+\S/u;

const wordsOf = (text: string): string[] => foldText(text).match(WORD) ?? [];

/** The facts, without one that stands in as the headline. */
export function factsBesideHeadline({ headline, facts }: Story): string[] {
  const bare = (text: string): string => text.toLowerCase().replace(/[.\s]+$/, '');
  return facts.filter((fact) => bare(fact) !== bare(headline));
}

/** A card has two bullets or more, so a story of two facts repeats its headline, after the other. */
export function cardBullets(story: Story): string[] {
  const others = factsBesideHeadline(story);
  return story.facts.length === LIMITS.minFacts
    ? [...new Set([...others, ...story.facts])]
    : others;
}

/** No story is published with fewer facts, so a publisher mute has taken the rest. */
export const isCutByMute = ({ facts }: Story): boolean => facts.length < LIMITS.minFacts;

interface QuotePart {
  text: string;
  isShared: boolean;
}

/** Cuts a passage into parts, marking the runs of words that the fact uses too. */
export function markSharedWords(quote: string, fact: string): QuotePart[] {
  const factWords = new Set(wordsOf(fact));
  const runs: { start: number; end: number }[] = [];
  let run: (typeof runs)[number] | undefined;
  for (const { 0: word, index } of quote.matchAll(WORD)) {
    if (!factWords.has(foldText(word))) run = undefined;
    else if (run) run.end = index + word.length;
    else runs.push((run = { start: index, end: index + word.length }));
  }

  const cuts = runs
    .filter(({ start, end }) => TELLING.test(quote.slice(start, end)))
    .flatMap(({ start, end }) => [start, end]);
  return [0, ...cuts]
    .map((start, part) => ({ text: quote.slice(start, cuts[part]), isShared: part % 2 === 1 }))
    .filter(({ text }) => text !== '');
}
