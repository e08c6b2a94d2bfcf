import { DAY_MS } from '@evenbrief/core/contract/time';

import { isMajor } from '../ranking/assess.ts';

const STORIES_PER_DAY = 30;
/** Where half a day's places go to events with so many newsrooms, a lone item would be filler. */
const WELL_COVERED_NEWSROOMS = 3;
/** A slight item is mostly a town's news or a feature, so it only fills a day up to this length. */
const SHORTEST_DAY = 15;

/** Places beyond a full day for what many newsrooms report, however light its subject. */
const MOST_COVERED_PLACES = 6;

/** A development, as far as it matters to the others of its pool. */
export interface Contender {
  at: number;
  score: number;
  newsrooms: number;
  isAdmitted: boolean;
}

export interface Verdict {
  isAdmitted: boolean;
  /** How many others of its 24 hours rank above it, up to a day's worth. */
  ahead: number;
  /** How many newsrooms the last development that fits into those hours has. */
  newsroomsNeeded: number;
}

/**
 * Ranks a candidate within 24 hours of its pool, which must be sorted by falling score. The hours
 * are the last 24 for fresh news, and those around it for a backlog.
 */
export function judge(
  candidate: Contender,
  pool: Contender[],
  now: number,
  isSlight = false
): Verdict {
  const end = Math.min(now, candidate.at + DAY_MS / 2);
  const isRival = (other: Contender): boolean =>
    other !== candidate && other.at > end - DAY_MS && other.at <= end;

  const best = pool.values().filter(isRival).take(STORIES_PER_DAY).toArray();
  const ahead = best.filter(
    ({ score, isAdmitted }) => score > candidate.score || (score === candidate.score && isAdmitted)
  ).length;
  // Weak stories that got in before better ones came cannot be taken back, so a full day asks more.
  const excess = (): number =>
    Math.max(
      0,
      pool.filter((other) => other.isAdmitted && isRival(other)).length - STORIES_PER_DAY
    );
  const isFiller = isSlight
    ? best.filter(({ newsrooms, isAdmitted }) => newsrooms > 1 || isAdmitted).length >= SHORTEST_DAY
    : candidate.newsrooms === 1 &&
      (best[STORIES_PER_DAY / 2 - 1]?.newsrooms ?? 0) >= WELL_COVERED_NEWSROOMS;
  const isMostCovered =
    candidate.newsrooms > WELL_COVERED_NEWSROOMS &&
    best.filter(({ newsrooms }) => newsrooms > candidate.newsrooms).length < STORIES_PER_DAY / 2;
  return {
    isAdmitted:
      isMajor(candidate.score) ||
      (isMostCovered && excess() < MOST_COVERED_PLACES) ||
      (!isFiller && ahead < STORIES_PER_DAY && ahead + 2 * excess() < STORIES_PER_DAY),
    ahead,
    newsroomsNeeded: best[STORIES_PER_DAY - 1]?.newsrooms ?? 1,
  };
}
