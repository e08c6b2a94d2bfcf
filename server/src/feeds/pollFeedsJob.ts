import { setTimeout as sleep } from 'node:timers/promises';

import { SECOND_MS } from '@evenbrief/core/contract/time';
import { and, gt, inArray, lt, lte, notInArray } from 'drizzle-orm';

import { catalogFeeds } from '../catalog/catalog.ts';
import { feeds } from '../storage/schema/feeds.ts';
import { removeExpiredArticles } from './articles/removeExpiredArticles.ts';
import { feedProblems } from './feedHealth.ts';
import { FEED_LIMITS } from './feedLimits.ts';
import { createTurns } from './fetching/turns.ts';
import { pollFeed } from './pollFeed.ts';
import { CLOCK_SKEW_MS, LONGEST_WAIT_MS } from './schedule.ts';

import type { PublisherFeed } from '../catalog/catalog.ts';
import type { Job } from '../jobs/job.ts';
import type { Context } from '../services.ts';
import type { FeedState } from '../storage/schema/feeds.ts';

const PAUSE_BETWEEN_ROUNDS_MS = SECOND_MS;
const RETRY_LEASE_MS = (FEED_LIMITS.fetchSeconds + 5) * SECOND_MS;

async function findDueFeeds({ db, catalog, now }: Context): Promise<PublisherFeed[]> {
  const fromNow = (ms: number): Date => new Date(now().getTime() + ms);
  const waiting = await db
    .select({ url: feeds.url })
    .from(feeds)
    .where(
      and(
        gt(feeds.nextPollAt, now()),
        // A wait that began in the future, or is longer than any can be, was set by a fast clock.
        lte(feeds.lastTriedAt, fromNow(CLOCK_SKEW_MS)),
        lte(feeds.nextPollAt, fromNow(2 * LONGEST_WAIT_MS))
      )
    );
  const waitingUrls = new Set(waiting.map(({ url }) => url));
  return catalogFeeds(catalog).filter(({ url }) => !waitingUrls.has(url));
}

export async function shareOfFeedsDue(context: Context): Promise<number> {
  const { length } = await findDueFeeds(context);
  return length && length / catalogFeeds(context.catalog).length;
}

async function startRound(
  { db, now }: Context,
  due: PublisherFeed[]
): Promise<Map<string, FeedState>> {
  const urls = due.map(({ url }) => url);
  const states = await db.select().from(feeds).where(inArray(feeds.url, urls));
  // A retry stops being due once it starts, or one hanging feed would keep the server from idling.
  const retried = states.filter(({ failures }) => failures > 0).map(({ id }) => id);
  await db
    .update(feeds)
    .set({ nextPollAt: new Date(now().getTime() + RETRY_LEASE_MS) })
    .where(inArray(feeds.id, retried));
  return new Map(states.map((state) => [state.url, state]));
}

/**
 * With an interval shorter than a round, some feed would always be due and the server never idle.
 * The returned function makes feeds that fell due during the round wait out the pause.
 */
function timeRound({ db, now }: Context): (unfinished: string[]) => Promise<void> {
  const startedAt = now().getTime();
  const stopwatch = performance.now();
  return async (unfinished) => {
    // A clock that was set forward meanwhile must not postpone what it made due.
    const endedAt = Math.min(now().getTime(), startedAt + performance.now() - stopwatch);
    const nextPollAt = new Date(endedAt + PAUSE_BETWEEN_ROUNDS_MS);
    await db
      .update(feeds)
      .set({ nextPollAt })
      .where(and(lt(feeds.nextPollAt, nextPollAt), notInArray(feeds.url, unfinished)));
  };
}

/** Polls whatever is due, and while a slow feed is still answering, whatever else falls due. */
async function run(context: Context): Promise<void> {
  const healthy = createTurns('healthy');
  const failing = createTurns('failing');
  const inFlight = new Map<string, Promise<unknown>>();
  const errors: unknown[] = [];
  const isStopping = (): boolean => errors.length > 0 || context.signal.aborted;

  try {
    do {
      const endRound = timeRound(context);
      const busy = new Set(inFlight.keys());
      const due = (await findDueFeeds(context)).filter(({ url }) => !busy.has(url));
      const states = await startRound(context, due);
      for (const feed of due) {
        const state = states.get(feed.url);
        const poll = (state?.failures ? failing : healthy)
          .take(state?.movedTo ?? feed.url, () => pollFeed(context, feed, state))
          .catch((error: unknown) => errors.push(error))
          .finally(() => inFlight.delete(feed.url));
        inFlight.set(feed.url, poll);
      }
      await healthy.allTaken();
      if (due.length > 0 && !isStopping()) await endRound([...busy, ...inFlight.keys()]);
      const pause = sleep(PAUSE_BETWEEN_ROUNDS_MS, undefined, { ref: false });
      await Promise.race([Promise.all(inFlight.values()), pause]);
    } while (inFlight.size > 0 && !isStopping());
  } finally {
    await Promise.all(inFlight.values());
  }
  if (errors.length > 0) throw errors[0];
}

export const pollFeedsJob: Job = {
  name: 'poll-feeds',
  isDue: async (context) => (await findDueFeeds(context)).length > 0,
  run,
  problems: feedProblems,
  removeExpired: removeExpiredArticles,
};
