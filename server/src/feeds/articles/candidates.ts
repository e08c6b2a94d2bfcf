import { hash } from 'node:crypto';

import { MINUTE_MS } from '@evenbrief/core/contract/time';

import { pageIdentity } from '../../http/links.ts';
import { sectionOf } from '../../stories/ranking/category.ts';
import { articleKind, isAllCommentary } from './kind.ts';

import type { PublisherFeed } from '../../catalog/catalog.ts';
import type { Article } from '../../storage/schema/articles.ts';
import type { Listing } from '../../storage/schema/feeds.ts';
import type { FeedItem } from '../reading/readFeed.ts';

const CLOCK_SKEW_MS = 5 * MINUTE_MS;
/** A shorter guid is a counter, which another feed of the publisher may use for something else. */
const UNIQUE_GUID_LENGTH = 12;

/** The article that an item would make, and the keys by which it may turn out to be known. */
export interface Candidate {
  keys: Pick<Listing, 'pageKey' | 'guidKey' | 'wordingKey'>;
  article: Omit<Article, 'id' | 'revision' | 'groupedRevision'>;
}

const digest = (...parts: string[]): string =>
  hash('sha256', JSON.stringify(parts), 'base64url').slice(0, 22);

/** One candidate for each page that the feed lists. */
export function toCandidates(feed: PublisherFeed, items: FeedItem[], now: Date): Candidate[] {
  const usable = items.flatMap(({ url, title, ...item }) =>
    url && title ? { ...item, url, title } : []
  );
  const origin = { ...feed, commentary: feed.commentary ?? isAllCommentary(usable, feed) };
  const byPage = new Map<string, Candidate>();
  for (const item of usable) {
    const { url, title, text, guid, publishedAt } = item;
    const pageKey = digest(pageIdentity(url));
    if (byPage.has(pageKey)) continue;

    const isLocal = feed.reach === 'local';
    byPage.set(pageKey, {
      keys: {
        pageKey,
        guidKey: guid && digest(guid.length < UNIQUE_GUID_LENGTH ? feed.url : feed.publisher, guid),
        // A bare title, such as "Flood warning issued", can head a different report each time.
        wordingKey: digest(feed.publisher, title, text || pageKey),
      },
      article: {
        url,
        title,
        text,
        byline: item.byline,
        kind: articleKind(item, origin),
        publisher: feed.publisher,
        publisherCountry: feed.country,
        reach: feed.reach,
        section: sectionOf(feed.section, item.categories),
        city: (isLocal && feed.city) || null,
        region: (isLocal && feed.region) || null,
        publishedAt: publishedAt && publishedAt < now ? publishedAt : now,
        hasTrustedDate: !!publishedAt && publishedAt.getTime() <= now.getTime() + CLOCK_SKEW_MS,
        firstSeenAt: now,
      },
    });
  }
  const candidates = [...byPage.values()];
  // A guid that several pages share identifies none of them.
  for (const sharers of Map.groupBy(candidates, ({ keys }) => keys.guidKey).values()) {
    if (sharers.length > 1) for (const { keys } of sharers) keys.guidKey = null;
  }
  return candidates;
}
