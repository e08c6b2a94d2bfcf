import { hash } from 'node:crypto';

import { wordRoots } from './wordRoots.ts';

import type { Embedder } from '@evenbrief/server/models/embedder';

/** As many as a SHA-384 hash has bits. */
const DIMENSIONS = 384;
/** A real model finds two reports of one event more alike than their shared words alone make them. */
const COMMON_LIKENESS = 0.22;

/** The unit vector that is the sum of one random direction for each word. */
function sumOf(words: Iterable<string>): Float32Array {
  const sum = new Float32Array(DIMENSIONS);
  for (const word of words) {
    const bits = hash('sha384', word, 'buffer');
    for (let place = 0; place < DIMENSIONS; place++) {
      sum[place] = (sum[place] ?? 0) + (((bits[place >> 3] ?? 0) >> (place & 7)) & 1 ? 1 : -1);
    }
  }
  const length = Math.hypot(...sum) || 1;
  return sum.map((value) => value / length);
}

const COMMON = sumOf(['']);

function embed(text: string): Float32Array {
  const roots = wordRoots(text);
  const vector = sumOf(roots.size > 0 ? roots : [text]).map(
    (value, place) =>
      value * Math.sqrt(1 - COMMON_LIKENESS) + (COMMON[place] ?? 0) * Math.sqrt(COMMON_LIKENESS)
  );
  const length = Math.hypot(...vector);
  return vector.map((value) => value / length);
}

/** Measures shared words, and knows no synonyms. */
export const standInEmbedder: Embedder = {
  name: 'stand-in',
  embed: (texts) => Promise.resolve(texts.map(embed)),
};
