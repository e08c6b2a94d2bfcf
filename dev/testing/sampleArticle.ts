import { HOUR_MS } from '@evenbrief/core/contract/time';

import type { Article } from '@evenbrief/server/storage/schema/articles';

/** Hours after 00:00 UTC on a Wednesday. */
export const atHour = (hours: number): Date => new Date(Date.parse('2027-03-10') + hours * HOUR_MS);

let articlesMade = 0;

/** A news article in a world feed, from a British publisher that has no other. */
export function sampleArticle(
  hours: number,
  title: string,
  text: string,
  fields: Partial<Article> = {}
): Article {
  const id = ++articlesMade;
  return {
    id,
    title,
    text,
    url: `https://publisher.example/news/${id}`,
    publisher: `Publisher ${id.toString(26).replace(/\d/g, (digit) => 'qrstuvwxyz'.charAt(Number(digit)))}`,
    publisherCountry: 'GB',
    reach: 'global',
    section: null,
    city: null,
    region: null,
    byline: null,
    kind: 'news',
    publishedAt: atHour(hours),
    firstSeenAt: atHour(hours),
    hasTrustedDate: true,
    revision: 1,
    groupedRevision: 0,
    ...fields,
  };
}
