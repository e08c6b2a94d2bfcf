import type { Source } from '../contract/story.ts';

/** Who did the reporting. Reprints of one report count once. */
export function independentNewsrooms(sources: Pick<Source, 'publisher' | 'newsroom'>[]): string[] {
  return [...new Set(sources.map((source) => source.newsroom ?? source.publisher))];
}
