import { DAY_MS } from '@evenbrief/core/contract/time';

import { addVectors, directionOf, nearest } from '../models/vectors.ts';

import type { Direction } from '../models/vectors.ts';

const LEAST_LIKENESS = 0.62;
/** Without an end, a running subject would chain a week of events into one cluster. */
export const CLUSTER_SPAN_MS = DAY_MS;

export interface OpenCluster {
  id: number;
  direction: Direction;
  firstAt: number;
  lastAt: number;
}

/** Adds an article to the likest cluster that has time for it, or starts one. Gives that cluster. */
export function placeArticle(
  open: OpenCluster[],
  article: { id: number; at: number; vector: Float32Array }
): OpenCluster {
  const { id, at, vector } = article;
  const direction = directionOf(vector);
  const joined = nearest(open, direction, LEAST_LIKENESS).find(
    ({ item }) => Math.max(item.lastAt, at) - Math.min(item.firstAt, at) <= CLUSTER_SPAN_MS
  )?.item;
  if (!joined) {
    const started = { id, direction, firstAt: at, lastAt: at };
    open.push(started);
    return started;
  }
  joined.direction = directionOf(addVectors(joined.direction.vector, vector));
  joined.firstAt = Math.min(joined.firstAt, at);
  joined.lastAt = Math.max(joined.lastAt, at);
  return joined;
}
