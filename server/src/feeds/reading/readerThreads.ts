import { SECOND_MS } from '@evenbrief/core/contract/time';
import pLimit from 'p-limit';
import { Piscina } from 'piscina';

import { FeedError, IS_WEB_PAGE } from '../feedError.ts';
import { FEED_LIMITS, MEGABYTE } from '../feedLimits.ts';

import type { Feed, FeedSource } from './readFeed.ts';

const THREADS = 2;

// Threads start on first use, and idle ones do not keep the process alive.
const pool = new Piscina<FeedSource, Feed>({
  filename: new URL('./readFeed.ts', import.meta.url).href,
  name: 'readFeed',
  minThreads: 0,
  maxThreads: THREADS,
  idleTimeout: 30 * SECOND_MS,
  resourceLimits: {
    maxOldGenerationSizeMb: FEED_LIMITS.readerHeapMegabytes,
    maxYoungGenerationSizeMb: 12,
  },
});
// Documents wait here, not in the pool, so that waiting does not count against their time.
const onAnyThread = pLimit(THREADS);
const onAllButOneThread = pLimit(THREADS - 1);

async function read(source: FeedSource, signal: AbortSignal): Promise<Feed> {
  const deadline = AbortSignal.timeout(FEED_LIMITS.readSeconds * SECOND_MS);
  try {
    return await pool.run(source, { signal: AbortSignal.any([signal, deadline]) });
  } catch (error) {
    signal.throwIfAborted();
    if (deadline.aborted) throw new FeedError(`takes over ${FEED_LIMITS.readSeconds} s to read`);
    // An error loses its class on the way from the thread.
    const { code, message } = error as NodeJS.ErrnoException;
    if (code === 'ERR_WORKER_OUT_OF_MEMORY') throw new FeedError('is too complex to read');
    throw new FeedError(message, { isGone: message === IS_WEB_PAGE });
  }
}

/**
 * `readFeed` with its time and memory capped, off the main thread. Large documents always leave a
 * thread free for ordinary ones.
 */
export function readFeedOnThread(source: FeedSource, signal: AbortSignal): Promise<Feed> {
  const run = (): Promise<Feed> => onAnyThread(read, source, signal);
  return source.bytes.length > MEGABYTE ? onAllButOneThread(run) : run();
}
