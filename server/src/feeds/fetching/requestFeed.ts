import { STATUS_CODES } from 'node:http';

import { retryAfterMs } from '@evenbrief/core/model/retryAfter';
import { fetch } from 'undici';

import manifest from '../../../package.json' with { type: 'json' };
import { webAddress } from '../../http/links.ts';
import { FeedError } from '../feedError.ts';
import { FEED_LIMITS } from '../feedLimits.ts';
import { dispatcherFor } from './privateAddresses.ts';

import type { Settings } from '../../settings.ts';
import type { FeedVersion } from '../../storage/schema/feeds.ts';
import type { Response } from 'undici';

const PERMANENT_REDIRECTS = [301, 308];
const REDIRECTS = [...PERMANENT_REDIRECTS, 302, 303, 307];

export type FetchSettings = Pick<Settings, 'FEED_PRIVATE_HOSTS' | 'FEED_CONTACT_URL'>;

function requestHeaders(settings: FetchSettings, known: FeedVersion): Record<string, string> {
  const contact = settings.FEED_CONTACT_URL ? `; +${new URL(settings.FEED_CONTACT_URL)}` : '';
  return {
    'User-Agent': `Evenbrief/${manifest.version} (feed reader${contact})`,
    Accept:
      'application/rss+xml, application/atom+xml, application/feed+json, application/xml;q=0.9, */*;q=0.5',
    ...(known.etag && { 'If-None-Match': known.etag }),
    ...(known.lastModified && { 'If-Modified-Since': known.lastModified }),
  };
}

function refusalBy({ status, headers }: Response): FeedError {
  // A date in Retry-After is by the publisher's clock.
  const theirNow = Date.parse(headers.get('date') ?? '') || Date.now();
  return new FeedError(`answered ${status} ${STATUS_CODES[status] ?? ''}`.trim(), {
    status,
    retryAfterMs: retryAfterMs(headers.get('retry-after'), theirNow),
  });
}

/** Follows redirects to a 2xx or a 304. `permanentUrl` is the address to ask next time. */
export async function requestFeed(
  address: string,
  settings: FetchSettings,
  known: FeedVersion,
  signal: AbortSignal
): Promise<{ response: Response; permanentUrl: string }> {
  let url = webAddress(address);
  let permanentUrl = address;
  let allPermanent = true;

  for (let hop = 0; hop <= FEED_LIMITS.redirects; hop++) {
    if (!url) throw new FeedError('does not lead to an http(s) address');
    const response = await fetch(url, {
      dispatcher: dispatcherFor(url, settings.FEED_PRIVATE_HOSTS),
      headers: requestHeaders(settings, known),
      // This mode sends "max-age=0". The default sends "no-cache", and many servers then skip the 304.
      cache: 'no-cache',
      redirect: 'manual',
      signal,
    });
    const { status, headers } = response;
    if (response.ok || (status === 304 && known.digest)) return { response, permanentUrl };

    await response.body?.cancel();
    const location = headers.get('location');
    if (!location || !REDIRECTS.includes(status)) throw refusalBy(response);
    url = webAddress(location, url);
    allPermanent &&= PERMANENT_REDIRECTS.includes(status);
    if (url && allPermanent) permanentUrl = url.href;
  }
  throw new FeedError(`redirects more than ${FEED_LIMITS.redirects} times`);
}
