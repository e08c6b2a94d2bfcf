import type { Headline, Place } from '../contract/places.ts';
import type { Correction, Story } from '../contract/story.ts';

export type FeedKind = 'local' | 'topic';

/** A followed city or topic. */
export interface Feed {
  id: string;
  kind: FeedKind;
  label: string;
  city?: Place;
}

/** Each quote with its source's position, which takes far less room than its address. */
export type Quotes = [source: number, quote: string, joint?: number][];

/** A story that the phone wrote, in the form in which it is stored. */
export interface BuiltStory extends Pick<
  Story,
  'id' | 'headline' | 'facts' | 'category' | 'sources'
> {
  headlineQuotes: Quotes;
  factQuotes: Quotes[];
  /** The feed that it was written for. */
  feedId: string;
  kind: FeedKind;
  builtAt: number;
  /** Other feeds for which the model wrote of the same event. */
  alsoFor?: string[];
  /** The server's story of the same event, which is shown in its place while it is on the phone. */
  twinId?: string;
  /** Set when sources are added, so that the story stays under its first day. */
  publishedAt?: string;
  updatedAt?: string;
  corrections?: Correction[];
}

/** A feed's headlines that the model has not dealt with yet, best first. */
export interface Backlog {
  feed: Feed;
  /** How the model is told of the feed, such as "Paris, Texas, United States". */
  subject: string;
  waiting: Headline[];
}

/** The stories that the reader has. */
export interface Shelf {
  published: Story[];
  /** Latest first. */
  built: BuiltStory[];
}
