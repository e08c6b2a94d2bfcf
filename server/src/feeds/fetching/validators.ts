import type { FeedVersion } from '../../storage/schema/feeds.ts';
import type { Headers } from 'undici';

/** Some servers answer "not modified" whatever has changed, so every so often the feed is asked for whole. */
const POLLS_PER_WHOLE_REQUEST = 12;

export function conditionalHeaders(known: FeedVersion): Record<string, string> {
  const { etag, lastModified, notModifiedCount = 0, hasStuckValidator } = known;
  if (hasStuckValidator || notModifiedCount >= POLLS_PER_WHOLE_REQUEST - 1) return {};
  return {
    ...(etag && { 'If-None-Match': etag }),
    ...(lastModified && { 'If-Modified-Since': lastModified }),
  };
}

export function afterNotModified(known: FeedVersion): FeedVersion {
  return { ...known, notModifiedCount: (known.notModifiedCount ?? 0) + 1 };
}

/** A feed whose body has changed under the same validator is asked for whole until that stops. */
export function afterDownload(known: FeedVersion, headers: Headers, digest: string): FeedVersion {
  const etag = headers.get('etag') ?? undefined;
  const lastModified = headers.get('last-modified') ?? undefined;
  const isSameValidator =
    (!!etag && etag === known.etag) || (!!lastModified && lastModified === known.lastModified);
  // A conditional request that was answered with the new body shows a server that can be believed.
  const wasWhole = Object.keys(conditionalHeaders(known)).length === 0;
  const hasStuckValidator =
    digest === known.digest ? known.hasStuckValidator : wasWhole && isSameValidator;
  return { etag, lastModified, digest, hasStuckValidator };
}
