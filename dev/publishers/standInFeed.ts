import type { CatalogFeed } from '@evenbrief/server/catalog/catalog';

export const FEED_FORMATS = ['rss', 'atom', 'rdf', 'json'] as const;

export type FeedFormat = (typeof FEED_FORMATS)[number];
export type Coverage = Pick<CatalogFeed, 'reach' | 'section' | 'city' | 'region'>;

export interface StandInItem {
  /** A path is a page of the stand-in publisher's own. */
  link: string;
  title: string;
  html: string;
  byline?: string;
  publishedAt: Date;
}

export interface StandInFeed {
  /** The last part of the feed's address. */
  id: string;
  publisher: string;
  country: string;
  format: FeedFormat;
  coverage: Coverage;
}

/** An item and where it appears. It takes the place of an earlier item with the same link. */
export interface Posting extends StandInItem {
  feedId: string;
  /** The same for all reports of one fictional event. No feed shows it. */
  event?: string;
}

export interface News {
  feeds: StandInFeed[];
  postings: Posting[];
  /** Developments and corrections, which count as such only if their stories came out first. */
  updates: Posting[];
}

export function slugOf(text: string): string {
  return (text.toLowerCase().match(/[a-z\d]+/g) ?? []).join('-');
}
