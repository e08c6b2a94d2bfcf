import { hasPhrase, readTypedWords, readWording } from '@evenbrief/core/filtering/phrases';
import { namesTopic, topicWords } from '@evenbrief/core/filtering/topics';

import { newsWithAbbreviation, newsWithWords } from './recentNews.ts';

import type { Context } from '../../services.ts';
import type { Candidate } from './recentNews.ts';
import type { Word } from '@evenbrief/core/filtering/phrases';

/** An article is most likely about what its title names, and least about scattered words. */
const RELEVANCE = { inTitle: 1, asPhrase: 0.3, scattered: 0.1 };

/** What a word's singular and plural both start with, if that is enough to narrow a search. */
function sharedStart({ text, singular }: Word): string[] {
  const start = singular.replace(/(y|fe?|man|um|us|is|on|[ei]x)$/, '');
  return /^[a-z]{5,}$/.test(start) && text.startsWith(start) ? [start] : [];
}

/** News that has the topic's own words. The index also finds "House" for "housing". */
export async function topicNews(context: Context, topic: string): Promise<Candidate[]> {
  const words = topicWords(topic);
  const [abbreviation] = words.filter(({ isAbbreviation }) => isAbbreviation);
  let found = await newsWithWords(context, topic, words.flatMap(sharedStart));
  if (found.length === 0 && abbreviation) {
    found = await newsWithAbbreviation(context, topic, abbreviation.text.toUpperCase());
  }

  const phrase = readTypedWords(topic);
  return found.flatMap((article) => {
    if (namesTopic(readWording([article.title]), topic))
      return { ...article, relevance: RELEVANCE.inTitle };
    const wording = readWording([article.title, article.text]);
    if (!namesTopic(wording, topic)) return [];
    const relevance = hasPhrase(wording, phrase) ? RELEVANCE.asPhrase : RELEVANCE.scattered;
    return { ...article, relevance };
  });
}
