import { spacedWords } from '@evenbrief/core/filtering/phrases';
import { matchesTopic } from '@evenbrief/core/filtering/topics';

import { newsWithWords } from './recentNews.ts';

import type { Context } from '../../services.ts';
import type { Candidate } from './recentNews.ts';

/** Stemming also finds "university" for "universe", so such matches come last. */
const STEM_ONLY_WEIGHT = 0.1;

export async function topicNews(context: Context, topic: string): Promise<Candidate[]> {
  // The index drops symbols, and would answer "C++" with "vitamin C".
  const symbolWords = (topic.match(/\p{L}+[+#]+/gu) ?? []).map(spacedWords);
  return (await newsWithWords(context, topic))
    .filter(({ title, text }) =>
      symbolWords.every((word) => spacedWords(`${title} ${text}`).includes(word))
    )
    .map((article) =>
      matchesTopic({ headline: article.title, facts: [article.text], category: '' }, topic)
        ? article
        : { ...article, relevance: article.relevance * STEM_ONLY_WEIGHT }
    );
}
