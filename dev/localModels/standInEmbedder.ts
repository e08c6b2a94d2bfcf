import { crc32 } from 'node:zlib';

import { contentTerms } from '@evenbrief/core/editorial/text/terms';

import type { Embedder } from '@evenbrief/server/stories/embedder';

const DIMENSIONS = 384;
/** Short enough that "Chile" meets "Chilean", and "resign" meets "resignation". */
const ROOT_LENGTH = 5;
/**
 * A real model finds two reports of one event far more alike than their shared words do. Giving
 * every pair this much likeness lets the shipped thresholds serve both.
 */
export const P = { base: 0.3 };

function embed(text: string): Float32Array {
  const vector = new Float32Array(DIMENSIONS);
  const counts = new Map<string, number>();
  for (const term of contentTerms(text)) {
    const root = term.slice(0, ROOT_LENGTH);
    counts.set(root, (counts.get(root) ?? 0) + 1);
  }
  for (const [root, count] of counts) {
    const hash = crc32(root);
    const place = 1 + ((hash >>> 1) % (DIMENSIONS - 1));
    vector[place] = (vector[place] ?? 0) + (hash & 1 ? 1 : -1) * Math.sqrt(count);
  }
  const length = Math.hypot(...vector);
  const scaled =
    length > 0 ? vector.map((value) => (value * Math.sqrt(1 - P.base)) / length) : vector;
  scaled[0] = length > 0 ? Math.sqrt(P.base) : 1;
  return scaled;
}

/** Hashes word roots into a vector. It needs no download, and knows no synonyms. */
export const standInEmbedder: Embedder = { embed: (texts) => Promise.resolve(texts.map(embed)) };
