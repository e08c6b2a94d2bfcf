import type { Source } from '../contract/story.ts';

type Credit = Pick<Source, 'publisher' | 'newsroom'>;

/** Who did the reporting: the publisher, unless it reprinted somebody else's. */
export const newsroomOf = ({ publisher, newsroom }: Credit): string => newsroom ?? publisher;

/** Reprints of one report count once. */
export function independentNewsrooms(sources: Credit[]): string[] {
  return [...new Set(sources.map(newsroomOf))];
}
