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
  significance: stories.significance,
  publishedAt: stories.publishedAt,
  developedAt: stories.developedAt,
  newsAt: stories.newsAt,
};

export type Heading = Pick<StoryRow, keyof typeof HEADING> & {
  /** The length of its facts. */
  characters: number;
  /** The same for all the stories of one thread. */
  threadKey: string;
};

/** The threads that a brief may tell, the most significant first, each with its newest story first. */
export interface StoryPool {
  /** News since work began on the day before's brief. */
  fresh: Heading[][];
  earlier: Heading[][];
  /** The length of the facts of each thread's newest story. */
  characters: number;
}

/** The most significant threads of a morning, which a brief tells whatever else it leaves out. */
export const TOP_THREADS = 5;

/** The newest story of each of those threads. */
export const topStoryIds = (pool: StoryPool): string[] =>
  pool.fresh.slice(0, TOP_THREADS).flatMap(([newest]) => newest?.id ?? []);

/** The oldest brief's fresh news starts a day before its date, in a zone up to a day from UTC. */
export const oldestNewsDate = (now: Date): string =>
  addDays(oldestKeptDate(now), -EARLIER_DAYS - 2);

/** Every story that some brief could tell, the most significant first. */
export function loadHeadings(db: Database, now: Date): Promise<Heading[]> {
  const since = oldestNewsDate(now);
  return db
    .select({
      ...HEADING,
      characters: sql<number>`length(${stories.facts}::text)`,
      threadKey: sql<string>`coalesce(${stories.threadId}, ${stories.follows}, ${stories.id})`,
    })
    .from(stories)
    .where(and(gte(stories.publishedAt, new Date(since)), isNull(stories.withdrawnAt)))
    .orderBy(
      desc(stories.significance),
      desc(stories.independentSources),
      desc(stories.publishedAt),
      stories.id
    );
}

const latestNews = ({ publishedAt, developedAt, newsAt }: Heading): number =>
  Math.max(publishedAt.getTime(), developedAt?.getTime() ?? 0, newsAt?.getTime() ?? 0);

/** `headings` are those of the slot's edition, the most significant first. */
export function gatherPool(
  headings: Heading[],
  slot: Slot,
  closesAt: Date,
  toldOnOtherDays: Set<string>
): StoryPool {
  const freshFrom = startOf({ ...slot, date: addDays(slot.date, -1) }).getTime();
  const isFresh = (heading: Heading): boolean => latestNews(heading) >= freshFrom;
  const known = headings.filter(
    (heading) =>
      heading.publishedAt.getTime() <= closesAt.getTime() &&
      latestNews(heading) >= freshFrom - EARLIER_DAYS * DAY_MS
  );

  const [fresh, earlier]: [Heading[][], Heading[][]] = [[], []];
  for (const thread of Map.groupBy(known, (heading) => heading.threadKey).values()) {
    thread.sort(
      (a, b) =>
        b.publishedAt.getTime() - a.publishedAt.getTime() ||
        Number(b.follows === a.id) - Number(a.follows === b.id)
    );
    // Whatever came before a story that has been told is no longer the thread's present state.
    const toldAt = thread.findIndex(({ id }) => toldOnOtherDays.has(id));
    const untold = toldAt < 0 ? thread : thread.slice(0, toldAt);
    if (untold.some(isFresh)) fresh.push(untold.filter((each, at) => at === 0 || isFresh(each)));
    else if (untold.length > 0) earlier.push(untold.slice(0, 1));
  }

  const peak = (thread: Heading[]): number => Math.max(...thread.map((each) => each.significance));
  for (const threads of [fresh, earlier]) threads.sort((a, b) => peak(b) - peak(a));
  const characters = [...fresh, ...earlier].reduce(
    (sum, [newest]) => sum + (newest?.characters ?? 0),
    0
  );
  return { fresh, earlier, characters };
}
