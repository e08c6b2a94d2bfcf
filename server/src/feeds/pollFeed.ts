import { tidyText } from '@evenbrief/core/contract/fields';
import { SECOND_MS } from '@evenbrief/core/contract/time';
import { eq } from 'drizzle-orm';
import pLimit from 'p-limit';
import { Counter } from 'prom-client';

import { isDatabaseUnavailable } from '../storage/database.ts';
import { feeds } from '../storage/schema/feeds.ts';
import { storeItems } from './articles/storeItems.ts';
import { FeedError } from './feedError.ts';
import { summariseProblems } from './feedHealth.ts';
import { fetchFeed } from './fetching/fetchFeed.ts';
import { waitAfterFailure, waitAfterSuccess } from './schedule.ts';

import type { Context } from '../services.ts';
import type { Database } from '../storage/database.ts';
import type { FeedState } from '../storage/schema/feeds.ts';
import type { PublisherFeed } from './catalog.ts';
import type { FetchedFeed } from './fetching/fetchFeed.ts';

/** After this many failures a redirect is forgotten, in case it was the publisher's mistake. */
const FAILURES_AT_NEW_ADDRESS = 3;

const polls = new Counter({
  name: 'evenbrief_feed_polls_total',
  help: 'Feed polls, by outcome',
  labelNames: ['outcome'],
});
const articlesStored = new Counter({
  name: 'evenbrief_articles_total',
  help: 'New articles stored',
});

/** Writes queue on a database lock anyway. Queueing here leaves the connections to the API. */
const oneAtATime = pLimit(1);

type StateChanges = Partial<Omit<FeedState, 'id'>> & Pick<FeedState, 'lastTriedAt' | 'nextPollAt'>;

async function saveState(db: Database, url: string, changes: StateChanges): Promise<FeedState> {
  // An upsert alone would use up an id at every poll.
  const [updated] = await db.update(feeds).set(changes).where(eq(feeds.url, url)).returning();
  if (updated) return updated;
  await db
    .insert(feeds)
    .values({ url, ...changes })
    .onConflictDoNothing();
  return saveState(db, url, changes);
}

/** The feed's version is saved with its articles, or a crash between the two would lose them. */
async function recordSuccess(
  context: Context,
  feed: PublisherFeed,
  { feed: content, version, permanentUrl, freshForMs }: FetchedFeed
): Promise<void> {
  const now = context.now();
  await context.db.transaction(async (transaction) => {
    const state = await saveState(transaction, feed.url, {
      lastTriedAt: now,
      nextPollAt: now,
      lastSuccessAt: now,
      failures: 0,
      lastError: null,
      movedTo: permanentUrl === feed.url ? null : permanentUrl,
      version,
      itemProblems: content && summariseProblems(content.problems),
    });
    let { newestItemAt } = state;
    let lastNewItemAt = state.lastNewItemAt ?? now;
    if (content) {
      const stored = await storeItems(transaction, { ...feed, id: state.id }, content.items, now);
      articlesStored.inc(stored.articlesAdded);
      for (const date of stored.newItemDates) {
        lastNewItemAt = now;
        if (!newestItemAt || date > newestItemAt) newestItemAt = date;
      }
    }
    const wait = waitAfterSuccess(
      context.settings.FEED_POLL_SECONDS * SECOND_MS,
      now.getTime() - lastNewItemAt.getTime(),
      freshForMs
    );
    await transaction
      .update(feeds)
      .set({ lastNewItemAt, newestItemAt, nextPollAt: new Date(now.getTime() + wait) })
      .where(eq(feeds.id, state.id));
  });
}

function backOff(context: Context, failures: number, error?: FeedError): StateChanges {
  const now = context.now();
  const wait = waitAfterFailure(context.settings.FEED_POLL_SECONDS * SECOND_MS, failures, error);
  return { lastTriedAt: now, nextPollAt: new Date(now.getTime() + wait) };
}

/** Rejects only when the database is away. Anything else is this feed's own failure. */
export async function pollFeed(
  context: Context,
  feed: PublisherFeed,
  state: FeedState | undefined
): Promise<void> {
  const { db, log, settings, signal } = context;
  const failures = (state?.failures ?? 0) + 1;
  try {
    signal.throwIfAborted();
    const address = state?.movedTo ?? feed.url;
    const fetched = await fetchFeed(address, settings, { known: state?.version, signal });
    await oneAtATime(() => {
      signal.throwIfAborted();
      return recordSuccess(context, feed, fetched);
    });
    polls.inc({ outcome: fetched.feed ? 'read' : 'unchanged' });

    const problems = fetched.feed && summariseProblems(fetched.feed.problems);
    if (problems && !state?.itemProblems)
      log.warn({ feed: feed.url, problems }, 'a feed has broken items');
    if (state?.failures) log.info({ feed: feed.url }, 'a feed recovered');
  } catch (err) {
    if (signal.aborted) return;
    if (!(err instanceof FeedError)) {
      if (isDatabaseUnavailable(err)) throw err;
      log.error({ err, feed: feed.url }, 'cannot store a feed');
    }
    const error = err instanceof FeedError ? err : new FeedError('could not be stored');
    await saveState(db, feed.url, {
      ...backOff(context, failures, error),
      failures,
      lastError: tidyText(error.message),
      ...(failures >= FAILURES_AT_NEW_ADDRESS && { movedTo: null }),
    });
    polls.inc({ outcome: 'failed' });
    log.warn({ feed: feed.url, reason: error.message, failures }, 'a feed failed');
  }
}
