import { crc32 } from 'node:zlib';

import { termOf } from '@evenbrief/core/editorial/text/vocabulary';
import { isSubject } from '@evenbrief/server/stories/grouping/cluster';

import type { Embedder } from '@evenbrief/server/models/embedder';

const DIMENSIONS = 384;
/** Five letters, so that "Chile" meets "Chilean". Shorter words are mostly "the" and "with". */
const ROOT_LENGTH = 5;
/**
 * A real model finds two reports of one event far more alike than their shared words do. Giving
 * every pair this much likeness lets the shipped thresholds serve both.
 */
const COMMON_LIKENESS = 0.47;
/** Also the weight of a name, which grouping counts by itself. */
const STOCK_WORD_WEIGHT = 0.7;

function featuresOf(text: string): Map<string, number> {
  const features = new Map<string, number>();
  for (const word of new Set(text.toLowerCase().match(/\p{L}+/gu))) {
    const term = termOf(word);
    const isTelling = isSubject(term) && text.includes(word);
    if (word.length >= ROOT_LENGTH)
      features.set(word.slice(0, ROOT_LENGTH), isTelling ? 1 : STOCK_WORD_WEIGHT);
  }
  return features.size > 0 ? features : features.set(text, 1);
}

function embed(text: string): Float32Array {
  const counts = new Map<number, number>();
  for (const [feature, weight] of featuresOf(text)) {
    const hash = crc32(feature);
    const place = 1 + ((hash >>> 1) % (DIMENSIONS - 1));
    counts.set(place, (counts.get(place) ?? 0) + (hash & 1 ? weight : -weight));
  }
  const scale = Math.sqrt(1 - COMMON_LIKENESS) / (Math.hypot(...counts.values()) || 1);
  const vector = new Float32Array(DIMENSIONS);
  vector[0] = Math.sqrt(COMMON_LIKENESS);
  for (const [place, count] of counts) vector[place] = count * scale;
  return vector;
}

/** Hashes word roots into a vector. It knows no synonyms, so it counts for less. */
export const standInEmbedder: Embedder = {
  name: 'stand-in-word-roots',
  weight: 0.7,
  embed: (texts) => Promise.resolve(texts.map(embed)),
};
