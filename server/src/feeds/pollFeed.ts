import { tidyText } from '@evenbrief/core/contract/fields';
import { SECOND_MS } from '@evenbrief/core/contract/time';
import { eq } from 'drizzle-orm';
import pLimit from 'p-limit';
import pg from 'pg';
import { Counter } from 'prom-client';

import { isDatabaseUnavailable } from '../storage/database.ts';
import { loadPublisherNames } from '../storage/publisherNames.ts';
import { feeds } from '../storage/schema/feeds.ts';
import { storeItems } from './articles/storeItems.ts';
import { FeedError } from './feedError.ts';
import { summariseProblems } from './feedHealth.ts';
import { fetchFeed } from './fetching/fetchFeed.ts';
import { isInFuture, waitAfterFailure, waitAfterSuccess } from './schedule.ts';

import type { PublisherFeed } from '../catalog/catalog.ts';
import type { Context } from '../services.ts';
import type { Database } from '../storage/database.ts';
import type { FeedState } from '../storage/schema/feeds.ts';
import type { FetchedFeed } from './fetching/fetchFeed.ts';
import type { Feed } from './reading/readFeed.ts';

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

/** One feed is prepared while another holds the database lock. More would only take the API's connections. */
const twoAtATime = pLimit(2);

const isDeadlock = (error: unknown): boolean =>
  error instanceof Error && error.cause instanceof pg.DatabaseError && error.cause.code === '40P01';

/** A licensed feed's address often holds its access token. */
const logName = ({ url }: PublisherFeed): string => url.replace(/\?.*/, '?…');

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

function afterSuccess(
  { now, settings }: Context,
  url: string,
  { version, permanentUrl, freshForMs }: FetchedFeed,
  lastNewItemAt: Date | null | undefined
): StateChanges {
  const at = now();
  const quietForMs = at.getTime() - (lastNewItemAt ?? at).getTime();
  const wait = waitAfterSuccess(settings.FEED_POLL_SECONDS * SECOND_MS, quietForMs, freshForMs);
  return {
    lastTriedAt: at,
    lastSuccessAt: at,
    nextPollAt: new Date(at.getTime() + wait),
    failures: 0,
    lastError: null,
    movedTo: permanentUrl === url ? null : permanentUrl,
    version,
  };
}

/** The feed's version is saved with its articles, or a crash between the two would lose them. */
async function saveNewVersion(
  context: Context,
  feed: PublisherFeed,
  fetched: FetchedFeed,
  { items, problems }: Feed
): Promise<void> {
  context.signal.throwIfAborted();
  const now = context.now();
  const itemProblems = summariseProblems(problems);
  const added = await context.db.transaction(async (transaction) => {
    const state = await saveState(transaction, feed.url, { lastTriedAt: now, nextPollAt: now });
    const formerNames = (await loadPublisherNames(transaction)).former(feed.publisher);
    const stored = await storeItems(
      transaction,
      { ...feed, id: state.id, formerNames },
      items,
      now
    );
    const notAfterNow = (moment: Date): Date => (moment < now ? moment : now);
    let newestItemAt = state.newestItemAt && notAfterNow(state.newestItemAt);
    let lastNewItemAt = notAfterNow(state.lastNewItemAt ?? now);
    for (const date of stored.newItemDates) {
      lastNewItemAt = now;
      if (!newestItemAt || date > newestItemAt) newestItemAt = date;
    }
    await saveState(transaction, feed.url, {
      ...afterSuccess(context, feed.url, fetched, lastNewItemAt),
      lastNewItemAt,
      newestItemAt,
      itemProblems,
    });
    if (itemProblems && !state.itemProblems) {
      context.log.warn({ feed: logName(feed), itemProblems }, 'a feed has broken items');
    }
    return stored.articlesAdded;
  });
  articlesStored.inc(added);
}

function afterFailure(
  { now, settings }: Context,
  failures: number,
  error: FeedError
): StateChanges {
  const at = now();
  const wait = waitAfterFailure(settings.FEED_POLL_SECONDS * SECOND_MS, failures, error);
  return {
    lastTriedAt: at,
    nextPollAt: new Date(at.getTime() + wait),
    failures,
    lastError: tidyText(error.message),
    ...(failures >= FAILURES_AT_NEW_ADDRESS && { movedTo: null }),
  };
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
    // What was read on a fast clock may have been passed over as too old, so it is read again.
    const known = isInFuture(state?.lastSuccessAt, context.now()) ? undefined : state?.version;
    const fetched = await fetchFeed(address, settings, { known, signal });
    const content = fetched.feed;
    if (content) await twoAtATime(() => saveNewVersion(context, feed, fetched, content));
    else
      await saveState(db, feed.url, afterSuccess(context, feed.url, fetched, state?.lastNewItemAt));
    polls.inc({ outcome: content ? 'read' : 'unchanged' });
    if (state?.failures) log.info({ feed: logName(feed) }, 'a feed recovered');
  } catch (err) {
    // Neither is the feed's fault, so it stays due.
    if (signal.aborted || isDeadlock(err)) return;
    if (!(err instanceof FeedError)) {
      if (isDatabaseUnavailable(err)) throw err;
      log.error({ err, feed: logName(feed) }, 'cannot store a feed');
    }
    const error = err instanceof FeedError ? err : new FeedError('could not be stored');
    await saveState(db, feed.url, afterFailure(context, failures, error));
    polls.inc({ outcome: 'failed' });
    log.warn({ feed: logName(feed), reason: error.message, failures }, 'a feed failed');
  }
}
