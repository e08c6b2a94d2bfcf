import { namesPublisher } from './withoutPublishers.ts';

import type { Brief, Chapter, ChapterLine, Span } from '../contract/brief.ts';
import type { MuteFilter } from './mutes.ts';

export interface FilteredBrief {
  /** The chapters that the reader may hear, each with only the lines that they may hear. */
  chapters: Chapter[];
  /** What the player must jump over, in order. No two spans touch. */
  skipped: Span[];
}

function filterChapter(chapter: Chapter, filter: MuteFilter): Chapter[] {
  const facts = chapter.lines.filter((line) => line.kind === 'fact');
  const texts = [chapter.headline, ...facts.map((fact) => fact.text), ...chapter.unspokenFacts];
  if (filter.mutesCategory(chapter.category) || texts.some(filter.mutesText)) return [];

  function isHeard({ text, publishers }: Pick<ChapterLine, 'text' | 'publishers'>): boolean {
    const muted = publishers.filter(filter.mutesPublisher);
    return muted.length < publishers.length && !muted.some((name) => namesPublisher(text, name));
  }

  const firstFact = facts.find(isHeard);
  if (!firstFact) return [];
  const own = { text: chapter.headline, publishers: chapter.headlinePublishers };
  const headline = (isHeard(own) ? own : firstFact).text;
  return [{ ...chapter, headline, lines: chapter.lines.filter(isHeard) }];
}

/** Does to a brief what `MuteFilter.apply` does to a story. */
export function filterBrief(brief: Pick<Brief, 'chapters'>, filter: MuteFilter): FilteredBrief {
  const chapters = brief.chapters.flatMap((chapter) => filterChapter(chapter, filter));
  const heard = new Set(chapters.flatMap((chapter) => chapter.lines));

  const skipped: Span[] = [];
  for (const line of brief.chapters.flatMap((chapter) => chapter.lines)) {
    if (heard.has(line)) continue;
    const previous = skipped.at(-1);
    if (previous?.endSec === line.startSec) previous.endSec = line.endSec;
    else skipped.push({ startSec: line.startSec, endSec: line.endSec });
  }
  return { chapters, skipped };
}
