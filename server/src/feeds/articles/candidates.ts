import { hash } from 'node:crypto';

import { pageIdentity } from '../../http/links.ts';
import { isInFuture } from '../schedule.ts';
import { itemDate } from './itemDate.ts';
import { articleKind, isAllCommentary } from './kind.ts';

import type { PublisherFeed } from '../../catalog/catalog.ts';
import type { Article } from '../../storage/schema/articles.ts';
import type { Listing } from '../../storage/schema/feeds.ts';
import type { FeedItem } from '../reading/readFeed.ts';

/** A shorter guid is a counter, which another feed of the publisher may use for something else. */
const UNIQUE_GUID_LENGTH = 12;

/** The article that an item would make, and the keys by which it may turn out to be known. */
export interface Candidate {
  keys: Pick<Listing, 'pageKey' | 'guidKey' | 'wordingKey'>;
  /** The keys that it had under its publisher's former names. */
  formerKeys: Candidate['keys'][];
  article: Omit<Article, 'id' | 'revision' | 'groupedRevision'>;
}

export type NamedFeed = PublisherFeed & { formerNames?: string[] };

const digest = (...parts: string[]): string =>
  hash('sha256', JSON.stringify(parts), 'base64url').slice(0, 22);

export const allKeys = ({ keys, formerKeys }: Candidate): Candidate['keys'][] => [
  keys,
  ...formerKeys,
];

/** One candidate for each page that the feed lists. */
export function toCandidates(feed: NamedFeed, items: FeedItem[], now: Date): Candidate[] {
  const usable = items.flatMap(({ url, title, ...item }) =>
    url && title ? { ...item, url, title } : []
  );
  const origin = { ...feed, commentary: feed.commentary ?? isAllCommentary(usable, feed) };
  const byPage = new Map<string, Candidate>();
  for (const item of usable) {
    const { url, title, text, guid } = item;
    const pageKey = digest(pageIdentity(url));
    if (byPage.has(pageKey)) continue;

    const keysUnder = (publisher: string): Candidate['keys'] => ({
      pageKey,
      guidKey: guid && digest(guid.length < UNIQUE_GUID_LENGTH ? feed.url : publisher, guid),
      // A bare title, such as "Flood warning issued", can head a different report each time.
      wordingKey: digest(publisher, title, text || pageKey),
    });
    const publishedAt = itemDate(item, now);
    const isLocal = feed.reach === 'local';
    byPage.set(pageKey, {
      keys: keysUnder(feed.publisher),
      formerKeys: feed.formerNames?.map(keysUnder) ?? [],
      article: {
        url,
        title,
        text,
        byline: item.byline,
        kind: articleKind(item, origin),
        publisher: feed.publisher,
        publisherCountry: feed.country,
        reach: feed.reach,
        section: feed.section ?? null,
        city: (isLocal && feed.city) || null,
        region: (isLocal && feed.region) || null,
        publishedAt: publishedAt && publishedAt < now ? publishedAt : now,
        hasTrustedDate: !!publishedAt && !isInFuture(publishedAt, now),
        firstSeenAt: now,
      },
    });
  }
  const candidates = [...byPage.values()];
  // A guid that several pages share identifies none of them.
  for (const sharers of Map.groupBy(candidates, ({ keys }) => keys.guidKey).values()) {
    if (sharers.length > 1) for (const keys of sharers.flatMap(allKeys)) keys.guidKey = null;
  }
  return candidates;
}
