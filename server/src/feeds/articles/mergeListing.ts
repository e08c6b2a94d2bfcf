import type { Candidate } from './candidates.ts';

type Fields = Candidate['article'];

const REACH_ORDER = ['local', 'national', 'global'];

/** How a feed's item differs from what that same feed listed for the article before. */
export type Novelty = 'unchanged' | 'edited' | 'new-to-feed';

/** What a known article becomes when a feed lists it. Its address and dates never change. */
export function mergeListing(known: Fields, listed: Fields, novelty: Novelty): Partial<Fields> {
  const changes: Partial<Fields> = {};
  if (REACH_ORDER.indexOf(listed.reach) > REACH_ORDER.indexOf(known.reach)) {
    Object.assign(changes, { reach: listed.reach, city: null, region: null });
  }
  // Sister papers share addresses, but one publisher's feed cannot reword another's article.
  if (listed.publisher !== known.publisher) return changes;
  if (listed.section && !known.section) changes.section = listed.section;

  // Two feeds of one paper often summarise an article differently, which is not an edit.
  const takesWording =
    novelty === 'edited' || (novelty === 'new-to-feed' && listed.text.length > known.text.length);
  if (takesWording && (listed.title !== known.title || listed.text !== known.text)) {
    Object.assign(changes, { title: listed.title, text: listed.text, byline: listed.byline });
  }

  // One mark in any feed keeps a piece out for good, except that a live page can become a report.
  if (known.kind === 'news' && listed.kind !== 'news') changes.kind = listed.kind;
  if (known.kind === 'live' && novelty === 'edited') changes.kind = listed.kind;
  return changes;
}
