import { DAY_MS } from '@evenbrief/core/contract/time';
import { splitSentences } from '@evenbrief/core/editorial/text/sentences';

import { traceCopies } from '../../clusters/reprints.ts';

import type { Candidate } from './recentNews.ts';
import type { Headlines } from '@evenbrief/core/contract/places';
import type { MuteFilter } from '@evenbrief/core/filtering/mutes';

export const MAX_HEADLINES = 20;
const EXCERPT_LENGTH = 600;
const HALF_LIFE_MS = 2 * DAY_MS;
const FIRST_COMPARED = 24;
/** Enough to fill the list when half are reprints. */
const MAX_COMPARED = 2 * MAX_HEADLINES;

/** Whole sentences where possible, since half of one can say the opposite. */
function excerptOf(text: string): string {
  if (text.length <= EXCERPT_LENGTH) return text;
  let end = 0;
  for (const sentence of splitSentences(text)) {
    const next = text.indexOf(sentence, end) + sentence.length;
    if (next > EXCERPT_LENGTH) break;
    end = next;
  }
  return text.slice(0, end || Math.max(0, text.lastIndexOf(' ', EXCERPT_LENGTH))).trimEnd();
}

function withoutReprints(candidates: Candidate[]): Candidate[] {
  const traced = traceCopies(
    candidates.map((candidate) => {
      const title = candidate.title.replace(candidate.publisher, '');
      return { ...candidate, title, candidate };
    })
  );
  return traced
    .filter(({ article, origin }) => {
      const first = traced.find((other) => other.origin === origin)?.article;
      // One publisher may put the same blurb under every title.
      const isOtherReport = first?.publisher === article.publisher && first.title !== article.title;
      return first === article || isOtherReport;
    })
    .map(({ article }) => article.candidate);
}

/** The best few by relevance and age, each report once, without what the reader has muted. */
export function chooseHeadlines(candidates: Candidate[], mutes: MuteFilter, now: Date): Headlines {
  const score = ({ relevance, publishedAt }: Candidate): number =>
    relevance * 0.5 ** ((now.getTime() - publishedAt.getTime()) / HALF_LIFE_MS);
  const wanted: Candidate[] = [];
  let mutedCount = 0;
  for (const candidate of candidates.toSorted((a, b) => score(b) - score(a))) {
    if (wanted.some(({ id }) => id === candidate.id)) continue;
    if (mutes.mutesPublisher(candidate.publisher) || mutes.mutesText(candidate.title)) mutedCount++;
    else if (wanted.push(candidate) === MAX_COMPARED) break;
  }
  // Comparing texts is slow, so the reserves are read only if reprints leave the list short.
  const leading = withoutReprints(wanted.slice(0, FIRST_COMPARED));
  const isShort = leading.length < MAX_HEADLINES && wanted.length > FIRST_COMPARED;
  const headlines = (isShort ? withoutReprints(wanted) : leading)
    .slice(0, MAX_HEADLINES)
    .map(({ publisher, title, text, url, publishedAt }) => ({
      publisher,
      title,
      excerpt: excerptOf(text),
      url,
      publishedAt: publishedAt.toISOString(),
    }));
  return { headlines, mutedCount };
}
