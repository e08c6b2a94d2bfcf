import { STATUS_CODES } from 'node:http';

import { retryAfterMs } from '@evenbrief/core/model/retryAfter';
import { CookieJar } from 'tough-cookie';
import { fetch } from 'undici';

import manifest from '../../../package.json' with { type: 'json' };
import { webAddress } from '../../http/links.ts';
import { FeedError } from '../feedError.ts';
import { FEED_LIMITS } from '../feedLimits.ts';
import { dispatcherFor } from './dispatchers.ts';
import { conditionalHeaders } from './validators.ts';

import type { Settings } from '../../settings.ts';
import type { FeedVersion } from '../../storage/schema/feeds.ts';
import type { RouteSettings } from './dispatchers.ts';
import type { Response } from 'undici';

const PERMANENT_REDIRECTS = [301, 308];
const REDIRECTS = [...PERMANENT_REDIRECTS, 302, 303, 307];

export type FetchSettings = RouteSettings & Pick<Settings, 'FEED_CONTACT_URL'>;

function requestHeaders(settings: FetchSettings, known: FeedVersion): Record<string, string> {
  const contact = settings.FEED_CONTACT_URL ? `; +${new URL(settings.FEED_CONTACT_URL)}` : '';
  return {
    'User-Agent': `Evenbrief/${manifest.version} (feed reader${contact})`,
    Accept:
      'application/rss+xml, application/atom+xml, application/feed+json, application/xml;q=0.9, */*;q=0.5',
    ...conditionalHeaders(known),
  };
}

function refusalBy({ status, headers }: Response): FeedError {
  // A date in Retry-After is by the publisher's clock.
  const theirNow = Date.parse(headers.get('date') ?? '') || Date.now();
  return new FeedError(`answered ${status} ${STATUS_CODES[status] ?? ''}`.trim(), {
    status,
    isGone: status === 404 || status === 410,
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
  // Some sites redirect through a page that sets a cookie. It lasts for this one fetch.
  const jar = new CookieJar();

  for (let hop = 0; hop <= FEED_LIMITS.redirects; hop++) {
    if (!url) throw new FeedError('does not lead to an http(s) address');
    const cookie = await jar.getCookieString(url);
    // The next fetch starts with no cookie, so it has to take the same way again.
    if (cookie) [permanentUrl, allPermanent] = [address, false];
    const response = await fetch(url, {
      dispatcher: await dispatcherFor(url, settings),
      headers: { ...requestHeaders(settings, known), ...(cookie && { Cookie: cookie }) },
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
    for (const line of headers.getSetCookie())
      await jar.setCookie(line, url, { ignoreError: true });
    url = webAddress(location, url);
    allPermanent &&= PERMANENT_REDIRECTS.includes(status);
    if (url && allPermanent) permanentUrl = url.href;
  }
  throw new FeedError(`redirects more than ${FEED_LIMITS.redirects} times`);
}
