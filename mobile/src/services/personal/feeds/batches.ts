import type { Feed } from './feed';
import type { Headline } from '@evenbrief/core/contract/places';

// With the instructions and room for the answer, a call stays under 8,000 tokens, which is the
// tightest limit a minute among free tiers.
const STORIES_PER_CALL = 12;
const CHARACTERS_PER_CALL = 10_000;
/** A feed's share when a call is full, which puts six busy feeds in one. */
const LEAST_STORIES_PER_FEED = 2;
/** The JSON around a report. */
const FRAME_CHARACTERS = 50;

/** A feed's news that has not been drafted yet. */
export interface Backlog {
  feed: Feed;
  /** Best first. */
  unseen: Headline[];
  /** Of every headline that the server listed. */
  marks: string[];
}

export interface Share extends Backlog {
  sent: Headline[];
  maxStories: number;
}

const sizeOf = ({ publisher, title, excerpt }: Headline): number =>
  publisher.length + title.length + excerpt.length + FRAME_CHARACTERS;

function leadingFeeds(queue: Backlog[], stories: number): Backlog[] {
  let wanted = 0;
  return queue.filter(({ unseen }, index) => {
    wanted += Math.min(unseen.length, LEAST_STORIES_PER_FEED);
    return index === 0 || wanted <= stories;
  });
}

/**
 * Fills one call from the front of the queue. Headlines are dealt out in rounds, so every feed
 * gets its best ones in, and a few feeds get many each. `scale` shrinks the call.
 */
export function nextBatch(queue: Backlog[], scale: number): Share[] {
  let stories = Math.ceil(STORIES_PER_CALL * scale);
  let characters = CHARACTERS_PER_CALL * scale;
  const shares = leadingFeeds(queue, stories).map((backlog): Share => ({
    ...backlog,
    sent: [],
    maxStories: 0,
  }));
  const dealt = new Set<string>();

  const rounds = Math.max(...shares.map(({ unseen }) => unseen.length));
  for (let round = 0; round < rounds; round++) {
    for (const share of shares) {
      const headline = share.unseen.find(({ url }) => !dealt.has(url));
      if (!headline || (round > 0 && sizeOf(headline) > characters)) continue;
      dealt.add(headline.url);
      share.sent.push(headline);
      characters -= sizeOf(headline);
      if (stories-- > 0) share.maxStories++;
    }
  }
  return shares;
}
