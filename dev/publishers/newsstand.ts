import type { Posting, StandInFeed } from './standInFeed.ts';
import type { Catalog } from '@evenbrief/server/catalog/catalog';

/** What the stand-in publishers have out at the moment. */
export interface Newsstand {
  post(postings: Posting[]): void;
  feed(id: string): StandInFeed | undefined;
  /** A feed's items, newest first. */
  read(feedId: string): Posting[];
  /** The ids of the feeds that have changed since they were last read. */
  unread: ReadonlySet<string>;
  item(link: string): Posting | undefined;
  catalog(origin: string): Catalog;
}

export function feedUrl(origin: string, feedId: string): string {
  return `${origin}/feeds/${feedId}`;
}

export function createNewsstand(feeds: StandInFeed[]): Newsstand {
  const items = new Map<string, Posting>();
  const unread = new Set<string>();
  return {
    unread,
    post(postings) {
      for (const posting of postings) {
        items.set(posting.link, posting);
        unread.add(posting.feedId);
      }
    },
    feed: (id) => feeds.find((feed) => feed.id === id),
    read(feedId) {
      unread.delete(feedId);
      return [...items.values()]
        .filter((item) => item.feedId === feedId)
        .sort((a, b) => b.publishedAt.getTime() - a.publishedAt.getTime());
    },
    item: (link) => items.get(link),
    catalog(origin) {
      const countries = new Map(feeds.map((feed) => [feed.publisher, feed.country]));
      return [...countries].map(([name, country]) => ({
        name,
        country,
        feeds: feeds
          .filter((feed) => feed.publisher === name)
          .map((feed) => ({ url: feedUrl(origin, feed.id), ...feed.coverage })),
      }));
    },
  };
}
