import { contentTerms, countShared } from '../editorial/text/terms.ts';
import { isTeaser } from '../editorial/wording/teasers.ts';
import { readsAsOpinion } from '../editorial/wording/wording.ts';

import type { Headline } from '../contract/places.ts';
import type { Assignment } from '../editorial/types.ts';
import type { Backlog } from './types.ts';

// With the instructions and room for the answer, a call stays under 8,000 tokens, which is the
// tightest limit a minute among free tiers.
const STORIES_PER_CALL = 12;
const CHARACTERS_PER_CALL = 10_000;
/** A feed's share when a call is full, which puts six busy feeds in one. */
const LEAST_STORIES_PER_FEED = 2;
/** The JSON around a report or a recent story. */
const FRAME_CHARACTERS = 70;
/** A recent story is shown to the model beside a headline with which it shares this many words. */
const RELATED_TERMS = 3;
const RELATED_PER_HEADLINE = 2;

export type Recent = NonNullable<Assignment['recent']>[number];

/** A feed's part of one call. */
export interface Share {
  backlog: Backlog;
  sent: Headline[];
  /** The feed's stories that one of the headlines may be about. */
  recent: Recent[];
  maxStories: number;
}

/** A call has room for a few headlines, and teasers and comment seldom survive the checks. */
export function plainFirst(headlines: Headline[]): Headline[] {
  const doubtful = headlines.filter(({ title }) => isTeaser(title) || readsAsOpinion(title));
  return [...headlines.filter((headline) => !doubtful.includes(headline)), ...doubtful];
}

const sizeOf = (...texts: string[]): number => texts.join('').length + FRAME_CHARACTERS;

/** Makes the search for the few of a feed's stories that share most words with a headline. */
function relatedAmong(stories: Recent[], subject: string): (headline: Headline) => Recent[] {
  // Every story of a feed names its subject, so that says nothing about the event.
  const common = new Set(contentTerms(subject));
  const termsOf = (...lines: string[]): Set<string> =>
    new Set(lines.flatMap(contentTerms).filter((term) => !common.has(term)));
  const known = stories.map((story) => ({ story, terms: termsOf(story.headline, ...story.facts) }));

  return ({ title, excerpt }) => {
    const own = termsOf(title, excerpt);
    return known
      .map(({ story, terms }) => ({ story, shared: countShared(own, terms) }))
      .filter(({ shared }) => shared >= RELATED_TERMS)
      .sort((a, b) => b.shared - a.shared)
      .slice(0, RELATED_PER_HEADLINE)
      .map(({ story }) => story);
  };
}

function leadingFeeds(queue: Backlog[], stories: number): Backlog[] {
  let wanted = 0;
  return queue.filter(({ waiting }, index) => {
    wanted += Math.min(waiting.length, LEAST_STORIES_PER_FEED);
    return index === 0 || wanted <= stories;
  });
}

/**
 * Fills one call from the front of the queue. Headlines are dealt out in rounds, so every feed
 * gets its best ones in, and a few feeds get many each. `scale` shrinks the call.
 */
export function nextBatch(
  queue: Backlog[],
  storiesOf: (backlog: Backlog) => Recent[],
  scale: number
): Share[] {
  let stories = Math.ceil(STORIES_PER_CALL * scale);
  let characters = CHARACTERS_PER_CALL * scale;
  const dealt = new Set<string>();
  const hands = leadingFeeds(queue, stories).map((backlog) => ({
    share: { backlog, sent: [], recent: [], maxStories: 0 } as Share,
    relatedTo: relatedAmong(storiesOf(backlog), backlog.subject),
  }));

  const fairSize = characters / hands.length;

  /** False when the feed has no further headline that fits. */
  function deal({ share, relatedTo }: (typeof hands)[number]): boolean {
    const { waiting } = share.backlog;
    // A feed with nothing but another's headline sends it too, and so needs no call of its own.
    const headline =
      waiting.find(({ url }) => !dealt.has(url)) ?? (share.sent.length === 0 && waiting[0]);
    if (!headline) return false;

    let size = sizeOf(headline.publisher, headline.title, headline.excerpt);
    const related = relatedTo(headline).filter((story, rank) => {
      const added = sizeOf(story.headline, ...story.facts);
      if (share.recent.includes(story) || (rank > 0 && size + added > fairSize)) return false;
      size += added;
      return true;
    });
    if (size > characters && dealt.size > 0) return false;
    dealt.add(headline.url);
    share.sent.push(headline);
    share.recent.push(...related);
    characters -= size;
    if (stories-- > 0) share.maxStories++;
    return true;
  }

  for (let open = hands; open.length > 0;) open = open.filter(deal);
  return hands.map(({ share }) => share).filter(({ sent }) => sent.length > 0);
}

/** Two calls that hold the batch's headlines between them. */
export function halve(batch: Share[]): Share[][] {
  const all = batch.flatMap(({ sent }) => sent);
  const middle = Math.ceil(all.length / 2);
  return [all.slice(0, middle), all.slice(middle)].map((half) =>
    batch.flatMap((share) => {
      const sent = share.sent.filter((headline) => half.includes(headline));
      const maxStories = Math.min(share.maxStories, sent.length);
      return sent.length > 0 ? { ...share, sent, maxStories } : [];
    })
  );
}
