import { hash } from 'node:crypto';

import { MINUTE_MS, SECOND_MS } from '@evenbrief/core/contract/time';

import { FeedError } from '../feedError.ts';
import { FEED_LIMITS } from '../feedLimits.ts';
import { readFeedOnThread } from '../reading/readerThreads.ts';
import { holdBytes } from './heldBytes.ts';
import { requestFeed } from './requestFeed.ts';
import { afterDownload, afterNotModified } from './validators.ts';

import type { FeedVersion } from '../../storage/schema/feeds.ts';
import type { Feed } from '../reading/readFeed.ts';
import type { FetchSettings } from './requestFeed.ts';
import type { Headers } from 'undici';

export interface FetchedFeed {
  /** Undefined when it is still the known version. */
  feed: Feed | undefined;
  version: FeedVersion;
  permanentUrl: string;
  /** How long the publisher says that this version stays fresh, or 0. */
  freshForMs: number;
}

interface FetchOptions {
  known?: FeedVersion;
  signal?: AbortSignal;
  seconds?: number;
}

function cacheLifetimeMs(headers: Headers): number {
  const maxAge = /(?:^|[\s,])max-age=(\d+)/i.exec(headers.get('cache-control') ?? '')?.[1];
  if (maxAge) return Number(maxAge) * SECOND_MS;
  return Date.parse(headers.get('expires') ?? '') - Date.parse(headers.get('date') ?? '') || 0;
}

function explain(error: Error & { code?: string }): FeedError {
  if (error instanceof FeedError) return error;
  if (error.cause instanceof Error) return explain(error.cause);
  const isGone = error.code === 'ENOTFOUND' || error.code === 'ECONNREFUSED';
  return new FeedError(`cannot be fetched (${error.message || error.code})`, { isGone });
}

/** Downloads and reads a feed within `FEED_LIMITS`. Rejects with a `FeedError`. */
export async function fetchFeed(
  address: string,
  settings: FetchSettings,
  { known = {}, signal, seconds = FEED_LIMITS.fetchSeconds }: FetchOptions = {}
): Promise<FetchedFeed> {
  using held = holdBytes();
  const stop = AbortSignal.any(signal ? [signal, held.signal] : [held.signal]);
  const deadline = AbortSignal.timeout(seconds * SECOND_MS);
  const fail = (error: Error): never => {
    throw deadline.aborted ? new FeedError(`timed out after ${seconds} s`) : explain(error);
  };

  const { response, permanentUrl } = await requestFeed(
    address,
    settings,
    known,
    AbortSignal.any([stop, deadline])
  ).catch(fail);
  const { headers, status, url } = response;
  let version = afterNotModified(known);
  let feed: Feed | undefined;

  if (status !== 304) {
    const bytes = await held.collect(response.body ?? []).catch(fail);
    const digest = hash('sha256', bytes, 'base64url');
    const charset = /charset=["']?([\w-]+)/i.exec(headers.get('content-type') ?? '')?.[1];
    if (digest !== known.digest) feed = await readFeedOnThread({ bytes, charset, url }, stop);
    version = { ...afterDownload(known, headers, digest), ttlMinutes: (feed ?? known).ttlMinutes };
  }
  const freshForMs = Math.max(0, cacheLifetimeMs(headers), (version.ttlMinutes ?? 0) * MINUTE_MS);
  return { feed, version, permanentUrl, freshForMs };
}
