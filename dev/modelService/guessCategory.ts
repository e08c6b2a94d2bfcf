import { labelsOf } from '../news/labels.ts';

import type { Category } from '@evenbrief/core/contract/categories';

const CLUES: [Category, RegExp][] = [
  ['conflict', /\b(?:wars?\b|troops|drone|missile|ceasefire|army|rebel|airstrike)/i],
  ['disaster', /\b(?:earthquake|flood|storm|wildfire|crash|collapse|crush|sinks|evacuat)/i],
  ['crime', /\b(?:police|court|arrest|murder|jail|charged|fraud|trial)/i],
  ['sports', /\b(?:cup|league|football|cricket|tennis|rugby|champion|marathon)/i],
  ['health', /\b(?:hospital|vaccine|disease|patient|virus|doctor)/i],
  ['politics', /\b(?:president|minister|parliament|election|senate|governor|government)/i],
  ['business', /\b(?:bank|shares|market|profit|inflation|takeover|tariff)/i],
  ['technology', /\b(?:software|internet|chip|cyber|robot)/i],
  ['science', /\b(?:scientist|space|lunar|telescope|fossil)/i],
  ['environment', /\b(?:climate|emission|wildlife|pollution)/i],
  ['entertainment', /\b(?:film|album|festival|singer|actor)/i],
];

/** The label of a fictional report, and for other news the first category that a word points to. */
export function guessCategory(title: string, ...texts: string[]): Category {
  const guesses = [title, ...texts].map((text) => CLUES.find(([, clue]) => clue.test(text))?.[0]);
  return labelsOf(title)?.category ?? guesses.find(Boolean) ?? 'society';
}
