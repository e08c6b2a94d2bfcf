import { independentNewsrooms } from './newsrooms.ts';

import type { Evidence, Story } from '../contract/story.ts';

export const namesPublisher = (text: string, publisher: string): boolean =>
  text.includes(publisher.replace(/^The /, ''));

export function withoutPublishers<T extends Story>(
  story: T,
  isMuted: (publisher: string) => boolean
): T | null {
  const sources = story.sources.filter((source) => !isMuted(source.publisher));
  if (sources.length === story.sources.length) return story;

  const urls = new Set(sources.map((source) => source.url));
  const muted = story.sources.filter((source) => !urls.has(source.url));

  function remaining(claim: string, passages: Evidence[] = []): Evidence[] {
    // "The Post counted 12 and the Herald 14" cannot stand on either publisher's passage alone.
    const citesMuted = muted.some(
      ({ url, publisher }) =>
        passages.some((passage) => passage.url === url) && namesPublisher(claim, publisher)
    );
    return citesMuted ? [] : passages.filter((passage) => urls.has(passage.url));
  }

  const supported = story.facts
    .map((fact, index) => ({ fact, passages: remaining(fact, story.evidence[index]) }))
    .filter(({ passages }) => passages.length > 0);
  if (!supported[0]) return null;

  const headlineEvidence = remaining(story.headline, story.headlineEvidence);
  const headlineStands = headlineEvidence.length > 0;
  return {
    ...story,
    headline: headlineStands ? story.headline : supported[0].fact,
    headlineEvidence: headlineStands ? headlineEvidence : supported[0].passages,
    facts: supported.map(({ fact }) => fact),
    evidence: supported.map(({ passages }) => passages),
    sources,
    independentSources: Math.min(story.independentSources, independentNewsrooms(sources).length),
  };
}
