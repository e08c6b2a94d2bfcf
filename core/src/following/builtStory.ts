import { remembering } from '../editorial/text/remembering.ts';
import { independentNewsrooms } from '../filtering/newsrooms.ts';
import { readWording } from '../filtering/phrases.ts';
import { namesTopic } from '../filtering/topics.ts';

import type { Evidence, Source, Story } from '../contract/story.ts';
import type { Card } from '../editorial/types.ts';
import type { BuiltStory, Feed, Quotes } from './types.ts';

type StoredCard = Pick<BuiltStory, 'headline' | 'facts' | 'headlineQuotes' | 'factQuotes'>;

export function storeCard(card: Card, sources: Source[]): StoredCard {
  const quotes = (passages: Evidence[]): Quotes =>
    passages.map(({ url, quote, joint }) => {
      const at = sources.findIndex((source) => source.url === url);
      return joint === undefined ? [at, quote] : [at, quote, joint];
    });
  return {
    headline: card.headline,
    facts: card.facts,
    headlineQuotes: quotes(card.headlineEvidence),
    factQuotes: card.evidence.map(quotes),
  };
}

export const newestOf = (sources: Source[]): number =>
  Math.max(...sources.map((source) => Date.parse(source.publishedAt)));

export function publishedAtOf({ publishedAt, sources, builtAt }: BuiltStory): string {
  return publishedAt ?? new Date(Math.min(newestOf(sources), builtAt)).toISOString();
}

export function asStory(built: BuiltStory): Story {
  const { id, headline, facts, category, sources, feedId, kind } = built;
  const passages = (quotes: Quotes): Evidence[] =>
    quotes.flatMap(([at, quote, joint]) =>
      sources[at] ? { url: sources[at].url, quote, ...(joint !== undefined && { joint }) } : []
    );
  const publishedAt = publishedAtOf(built);
  return {
    id,
    headline,
    headlineEvidence: passages(built.headlineQuotes),
    facts,
    evidence: built.factQuotes.map(passages),
    category,
    sources,
    scope: kind,
    country: null,
    cityId: kind === 'local' ? feedId : null,
    topicId: kind === 'topic' ? feedId : null,
    publishedAt,
    updatedAt: built.updatedAt ?? publishedAt,
    developing: false,
    significance: 0,
    independentSources: independentNewsrooms(sources).length,
    thread: null,
    follows: null,
    corrections: built.corrections ?? [],
  };
}

const wordingOf = remembering(2000, (headline) => readWording([headline]));

export const wasWrittenFor = ({ feedId, alsoFor }: BuiltStory, { id }: Feed): boolean =>
  feedId === id || !!alsoFor?.includes(id);

/**
 * A feed has the stories that the model wrote for it. A topic also has those whose headline names
 * it, but not those that mention it further down.
 */
export function belongsTo(story: BuiltStory, feed: Feed): boolean {
  return (
    wasWrittenFor(story, feed) ||
    (feed.kind === 'topic' && namesTopic(wordingOf(story.headline), feed.label))
  );
}
