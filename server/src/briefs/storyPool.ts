import { addDays, DAY_MS } from '@evenbrief/core/contract/time';
import { and, desc, gte, isNull, sql } from 'drizzle-orm';

import { stories } from '../storage/schema/stories.ts';
import { oldestKeptDate, startOf } from './schedule.ts';

import type { Database } from '../storage/database.ts';
import type { StoryRow } from '../storage/schema/stories.ts';
import type { Slot } from './schedule.ts';

/** On a thin day, a brief reaches this much further back for stories that it never told. */
const EARLIER_DAYS = 3;

const HEADING = {
  id: stories.id,
  scope: stories.scope,
  country: stories.country,
  follows: stories.follows,
  publishedAt: stories.publishedAt,
  newsAt: stories.newsAt,
};

type Heading = Pick<StoryRow, keyof typeof HEADING> & { characters: number };

/** The stories that a brief may tell, as ids, most significant first. */
export interface StoryPool {
  /** News since work began on the day before's brief. */
  fresh: string[];
  earlier: string[];
  /** The length of all their facts. */
  characters: number;
}

/** The oldest brief's fresh news starts a day before its date, in a zone up to a day from UTC. */
export const oldestNewsDate = (now: Date): string =>
  addDays(oldestKeptDate(now), -EARLIER_DAYS - 2);

/** Every story that some brief could tell, the most significant first. */
export function loadHeadings(db: Database, now: Date): Promise<Heading[]> {
  const since = oldestNewsDate(now);
  return db
    .select({ ...HEADING, characters: sql<number>`length(${stories.facts}::text)` })
    .from(stories)
    .where(and(gte(stories.publishedAt, new Date(since)), isNull(stories.withdrawnAt)))
    .orderBy(
      desc(stories.significance),
      desc(stories.independentSources),
      desc(stories.publishedAt),
      stories.id
    );
}

/** Of a story and its follow-up, which may give different figures, only the higher ranked stays. */
function onePerEvent(ranked: Heading[]): Heading[] {
  const seen = new Set<string>();
  return ranked.filter(({ id, follows }) => {
    const isRepeat = seen.has(id) || (follows !== null && seen.has(follows));
    seen.add(id).add(follows ?? id);
    return !isRepeat;
  });
}

export function gatherPool(
  headings: Heading[],
  slot: Slot,
  closesAt: Date,
  toldOnOtherDays: Set<string>
): StoryPool {
  const freshFrom = startOf({ ...slot, date: addDays(slot.date, -1) }).getTime();
  const latestNews = ({ publishedAt, newsAt }: Heading): number =>
    Math.max(publishedAt.getTime(), newsAt?.getTime() ?? 0);

  const untold = headings.filter(
    (heading) =>
      heading.publishedAt.getTime() <= closesAt.getTime() &&
      latestNews(heading) >= freshFrom - EARLIER_DAYS * DAY_MS &&
      !toldOnOtherDays.has(heading.id)
  );
  const followedUp = new Set(
    headings
      .filter((each) => each.follows && each.publishedAt <= closesAt)
      .map((each) => each.follows)
  );
  const fresh = onePerEvent(untold.filter((heading) => latestNews(heading) >= freshFrom));
  const earlier = untold.filter(
    (heading) => latestNews(heading) < freshFrom && !followedUp.has(heading.id)
  );
  return {
    fresh: fresh.map(({ id }) => id),
    earlier: earlier.map(({ id }) => id),
    characters: [...fresh, ...earlier].reduce((sum, heading) => sum + heading.characters, 0),
  };
}
