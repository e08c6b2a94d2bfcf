import { CATEGORIES } from '../contract/categories.ts';
import { termOf } from './text/vocabulary.ts';
import { wordGroups } from './text/wordList.ts';

import type { Category } from '../contract/categories.ts';

const OTHER_NAMES = wordGroups(`
  politics political government election diplomacy policy parliament,
  conflict war military defence terrorism,
  crime criminal court justice law legal police,
  disaster accident weather emergency earthquake flood fire,
  business economy economics finance financial market money trade industry,
  technology tech ai computing internet cybersecurity,
  science space research archaeology,
  health medicine medical healthcare,
  environment environmental climate nature wildlife energy,
  society education religion transport community housing immigration,
  sports football soccer cricket rugby tennis golf basketball baseball hockey athletics motorsport
    olympics boxing nfl nba,
  entertainment culture arts music film television tv books gaming theatre,
  celebrity royal royalty showbiz gossip,
  opinion comment commentary editorial`);
const NAME_BY_TERM = new Map([...OTHER_NAMES].map(([word, name]) => [termOf(word), name]));

/** Reads "Sport", "World politics" or "TECH" as one of our categories. */
export function normaliseCategory(text: string): Category | null {
  const words = text.toLowerCase().match(/\p{L}+/gu) ?? [];
  const name = words.map((word) => NAME_BY_TERM.get(termOf(word))).find(Boolean);
  return CATEGORIES.find((category) => category === name) ?? null;
}
