import { crc32 } from 'node:zlib';

import type { Embedder } from '@evenbrief/server/stories/embedder';

const DIMENSIONS = 384;
/** Five letters, so that "Chile" meets "Chilean". Shorter words are mostly "the" and "with". */
const WORD_ROOT = /(?<!\p{L})\p{L}{5}/gu;
/**
 * A real model finds two reports of one event far more alike than their shared words do. Giving
 * every pair this much likeness lets the shipped thresholds serve both.
 */
const COMMON_LIKENESS = 0.75;

function embed(text: string): Float32Array {
  const counts = new Map<number, number>();
  for (const root of new Set(text.toLowerCase().match(WORD_ROOT) ?? [text])) {
    const hash = crc32(root);
    const place = 1 + ((hash >>> 1) % (DIMENSIONS - 1));
    counts.set(place, (counts.get(place) ?? 0) + (hash & 1 ? 1 : -1));
  }
  const scale = Math.sqrt(1 - COMMON_LIKENESS) / (Math.hypot(...counts.values()) || 1);
  const vector = new Float32Array(DIMENSIONS);
  vector[0] = Math.sqrt(COMMON_LIKENESS);
  for (const [place, count] of counts) vector[place] = count * scale;
  return vector;
}

/** Hashes word roots into a vector. It needs no download and knows no synonyms, so it counts for less. */
export const standInEmbedder: Embedder = {
  weight: 0.5,
  embed: (texts) => Promise.resolve(texts.map(embed)),
};
