import { LIMITS } from '../contract/limits.ts';
import { addsNothing, agreesWith, compareFacts } from '../editorial/compareFacts.ts';
import { headlineFault, isPlainTitle, standsAlone } from '../editorial/wording/wording.ts';
import { independentNewsrooms, newsroomOf } from './newsrooms.ts';

import type { Evidence, Source } from '../contract/story.ts';
import type { Card, Line } from '../editorial/types.ts';

/** As much of a story as a publisher mute reads. */
export type SourcedCard = Card & { sources: Source[]; independentSources: number };

export const namesPublisher = (text: string, publisher: string): boolean =>
  text.includes(publisher.replace(/^The /, ''));

/** A line's passages in groups, each of which supports the whole line and falls as a whole. */
export function supportsOf(evidence: Evidence[]): Evidence[][] {
  const groups = new Map<number | string, Evidence[]>();
  for (const passage of evidence) {
    const key = passage.joint ?? passage.url;
    groups.set(key, [...(groups.get(key) ?? []), passage]);
  }
  return [...groups.values()];
}

/**
 * What takes the place of a muted headline that has no spare. A title that the server did not mark
 * as plain may be stale, so a fact comes before it. Any title is better than a story that vanishes.
 */
function titleOrFact(
  story: SourcedCard,
  sources: Source[],
  facts: Line[],
  spareFacts: Line[]
): Line | undefined {
  const newest = [...sources].sort((a, b) => Date.parse(b.publishedAt) - Date.parse(a.publishedAt));
  const asLine = (source?: Source): Line | undefined =>
    source && { text: source.title, evidence: [{ url: source.url, quote: source.title }] };
  const newestTitle = (fits: (source: Source) => boolean | undefined): Line | undefined =>
    asLine(
      newest.find((source) => fits(source) && agreesWith(source.title, [...facts, ...spareFacts]))
    );
  // Stories that an earlier release saved have no marks.
  const hasMarks = story.sources.some(({ isPlain }) => isPlain);
  return (
    newestTitle(({ isPlain, title }) => (hasMarks ? isPlain : isPlainTitle(title))) ??
    facts.find(({ text }) => standsAlone(text)) ??
    newestTitle(({ title }) => isPlainTitle(title)) ??
    newestTitle(({ title }) => !headlineFault(title)) ??
    asLine(newest[0])
  );
}

/** Adds spare facts until there are enough, first those least like the lines already shown. */
function filledOut(headline: Line, facts: Line[], spareFacts: Line[]): Line[] {
  const shown = [...facts];
  while (shown.length < LIMITS.minFacts) {
    const lines = [headline, ...shown];
    const fresh = spareFacts.filter(
      ({ text }) => agreesWith(text, lines) && !lines.some((line) => addsNothing(text, line.text))
    );
    const isUnlike = ({ text }: Line): boolean =>
      shown.every((fact) => compareFacts(text, fact.text) === 'different');
    const next = fresh.find(isUnlike) ?? fresh[0];
    if (!next) break;
    shown.push(next);
  }
  return shown;
}

/**
 * The story without the muted publishers, their reprints and the lines that rest on them. If its
 * spare facts run out, it may be left with none. Null when no source is left.
 */
export function withoutPublishers<T extends SourcedCard>(
  story: T,
  isMuted: (publisher: string) => boolean
): T | null {
  const sources = story.sources.filter(
    (source) => !isMuted(source.publisher) && !isMuted(newsroomOf(source))
  );
  if (sources.length === story.sources.length) return story;

  const urls = new Set(sources.map((source) => source.url));
  const muted = story.sources.filter((source) => !urls.has(source.url));

  function remaining(text: string, passages: Evidence[] = []): Line[] {
    // "The Post counted 12" is the Post's report, whoever repeats it.
    const citesMuted = muted.some(
      ({ url, publisher }) =>
        passages.some((passage) => passage.url === url) && namesPublisher(text, publisher)
    );
    const evidence = supportsOf(passages)
      .filter((support) => support.every(({ url }) => urls.has(url)))
      .flat();
    return citesMuted || evidence.length === 0 ? [] : [{ text, evidence }];
  }

  const supported = story.facts.flatMap((fact, at) => remaining(fact, story.evidence[at]));
  const { spareLines = [], ...rest } = story;
  const spare = (kind: 'headline' | 'fact'): Line[] =>
    spareLines
      .filter(({ isHeadline }) => kind === (isHeadline ? 'headline' : 'fact'))
      .flatMap(({ text, evidence }) => remaining(text, evidence));
  const spared = spare('fact');
  const headline =
    remaining(story.headline, story.headlineEvidence)[0] ??
    spare('headline')[0] ??
    titleOrFact(story, sources, supported, spared);
  if (!headline) return null;

  const facts = filledOut(
    headline,
    supported.filter(({ text }) => text !== headline.text),
    spared
  );
  // The count may include newsrooms beyond the sources that are listed.
  const lost = independentNewsrooms(story.sources).length - independentNewsrooms(sources).length;
  return {
    ...(rest as T),
    headline: headline.text,
    headlineEvidence: headline.evidence,
    facts: facts.map(({ text }) => text),
    evidence: facts.map(({ evidence }) => evidence),
    sources,
    independentSources: Math.max(1, story.independentSources - lost),
  };
}
