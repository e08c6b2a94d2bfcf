import { LIMITS } from '@evenbrief/core/contract/limits';
import { DAY_MS } from '@evenbrief/core/contract/time';
import { and, between, eq } from 'drizzle-orm';

import { coveredCountries } from '../catalog/catalog.ts';
import { CONFIRMING_NEWSROOMS } from '../clusters/dueWork.ts';
import { storyRecords } from '../storage/schema/storyRecords.ts';
import { holdsPlace } from './storyStates.ts';

import type { Clocked, Desk } from '../services.ts';
import type { StoryRecord } from '../storage/schema/storyRecords.ts';

export const PLACES_PER_DAY = 30;
/** Once the places are taken, each further story must rank this much higher than the last. */
const RANKS_PER_EXTRA_STORY = 2;
/** However full the day, its leading stories get in. */
const SURE_RANKS = 3;
/** Anything less is trivia, which never fills a quiet day. */
export const LEAST_CONSEQUENCE = 3;
/** An event that so many newsrooms report, and most of those that could, gets in whatever its rank. */
const WIDELY_REPORTED = { newsrooms: 6, coverage: 0.7 };

/** The stories that compete for a day's places: `global`, or the code of a country. */
export type Pool = string;

type Rival = Pick<StoryRecord, 'id' | 'state' | 'significance' | 'newsrooms'>;

/** The 24 hours around a moment, or up to now. */
export function dayAround(moment: Date, now: Date): [from: Date, to: Date] {
  const end = Math.min(now.getTime(), moment.getTime() + DAY_MS / 2);
  return [new Date(end - DAY_MS), new Date(end)];
}

/** A pool's stories and candidates in the day around a moment. */
export function rivalsIn({ db, now }: Clocked, pool: Pool, moment: Date): Promise<Rival[]> {
  const { id, state, significance, newsrooms, scope, country, happenedAt } = storyRecords;
  return db
    .select({ id, state, significance, newsrooms })
    .from(storyRecords)
    .where(
      and(
        between(happenedAt, ...dayAround(moment, now())),
        pool === 'global' ? eq(scope, 'global') : and(eq(scope, 'national'), eq(country, pool))
      )
    );
}

/** Newsrooms share too little news to fill the day, so one newsroom's report may have a place. */
export const isThinDay = (rivals: Rival[]): boolean =>
  rivals.filter(({ newsrooms }) => newsrooms > 1).length < PLACES_PER_DAY / 2;

export function hasRoom(significance: number, rivals: Rival[]): boolean {
  const taken = rivals.filter(({ state }) => holdsPlace(state)).length;
  const rank = rivals.filter(
    (rival) =>
      rival.significance >= significance &&
      (holdsPlace(rival.state) || (rival.state === 'candidate' && rival.newsrooms > 1))
  ).length;
  const extra = Math.max(0, taken - PLACES_PER_DAY);
  return rank < Math.max(SURE_RANKS, PLACES_PER_DAY - RANKS_PER_EXTRA_STORY * extra);
}

/** Why the story stays out, or undefined if it gets in. */
export async function objectionTo(
  context: Desk,
  record: StoryRecord,
  coverage: number
): Promise<string | undefined> {
  const { id, scope, country, consequence, significance, newsrooms } = record;
  const pool = scope === 'global' ? scope : (country ?? '');
  if (scope === 'national' && !coveredCountries(context.catalog).includes(pool)) {
    return 'It is domestic news of a country without national coverage.';
  }
  if (consequence < LEAST_CONSEQUENCE) return 'The editor rates it as trivia.';

  const isSureOfPlace =
    significance >= LIMITS.alertSignificance ||
    (record.isSequel && newsrooms >= CONFIRMING_NEWSROOMS) ||
    (newsrooms >= WIDELY_REPORTED.newsrooms && coverage >= WIDELY_REPORTED.coverage);
  if (isSureOfPlace) return undefined;

  const rivals = await rivalsIn(context, pool, record.happenedAt);
  const others = rivals.filter((rival) => rival.id !== id);
  if (newsrooms === 1 && !isThinDay(others)) return 'No second newsroom reports it.';
  return hasRoom(significance, others) ? undefined : 'Its 24 hours hold enough that matters more.';
}
