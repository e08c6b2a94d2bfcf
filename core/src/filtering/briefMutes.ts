import { namesPublisher } from './withoutPublishers.ts';

import type { Brief, Chapter, ChapterLine, Span } from '../contract/brief.ts';
import type { MuteFilter } from './mutes.ts';

export interface FilteredBrief {
  /** The chapters that the reader may hear, each with only the lines that they may hear. */
  chapters: Chapter[];
  /** What the player must jump over, in order. No two spans touch. */
  skipped: Span[];
}

type Claim = Pick<ChapterLine, 'text' | 'publishers' | 'support'>;

function isSupported({ text, publishers, support }: Claim, filter: MuteFilter): boolean {
  const groups = support ?? publishers.map((publisher) => [publisher]);
  const citesMuted = publishers.some(
    (publisher) => filter.mutesPublisher(publisher) && namesPublisher(text, publisher)
  );
  return !citesMuted && groups.some((names) => !names.some(filter.mutesPublisher));
}

function filterChapter(chapter: Chapter, filter: MuteFilter): Chapter[] {
  const facts = chapter.lines.filter((line) => line.kind === 'fact');
  const texts = [chapter.headline, ...facts.map((fact) => fact.text), ...chapter.unspokenFacts];
  if (filter.mutesCategory(chapter.category) || texts.some(filter.mutesText)) return [];

  const supported = chapter.lines.filter((line) => isSupported(line, filter));
  // Whatever comes before the first line that names its subject would make no sense.
  const lead = supported.findIndex((line) => !line.role && !line.needsLead);
  const lines = supported.filter((line, at) => line.role || (lead >= 0 && at >= lead));
  const firstFact = lines.find((line) => line.kind === 'fact');
  if (!firstFact) return [];

  const own = {
    text: chapter.headline,
    publishers: chapter.headlinePublishers,
    support: chapter.headlineSupport,
  };
  return [{ ...chapter, headline: (isSupported(own, filter) ? own : firstFact).text, lines }];
}

/** Does to a brief what `MuteFilter.apply` does to a story. */
export function filterBrief(brief: Pick<Brief, 'chapters'>, filter: MuteFilter): FilteredBrief {
  const chapters = brief.chapters.flatMap((chapter) => filterChapter(chapter, filter));
  const heard = new Set(chapters.flatMap((chapter) => chapter.lines));
  const inOrder = brief.chapters
    .flatMap((chapter) => chapter.lines)
    .sort((a, b) => a.startSec - b.startSec);

  // A signpost is heard if, and only if, something that it introduces is.
  let signpost: ChapterLine | undefined;
  for (const line of inOrder) {
    if (line.role === 'signpost') heard.delete((signpost = line));
    else if (signpost && heard.has(line)) heard.add(signpost);
  }

  const skipped: Span[] = [];
  for (const line of inOrder.filter((each) => !heard.has(each))) {
    const previous = skipped.at(-1);
    if (previous?.endSec === line.startSec) previous.endSec = line.endSec;
    else skipped.push({ startSec: line.startSec, endSec: line.endSec });
  }
  return { chapters, skipped };
}

/** The publishers behind a filtered chapter's lines, without those that the reader has muted. */
export function chapterSources(chapter: Chapter, filter: MuteFilter): string[] {
  const names = chapter.lines
    .filter((line) => !line.role && line.kind !== 'credit')
    .flatMap(({ publishers, support }) => {
      const standing = support?.filter((group) => !group.some(filter.mutesPublisher)).flat();
      return publishers.filter((name) => standing?.includes(name) ?? !filter.mutesPublisher(name));
    });
  return [...new Set(names)];
}
