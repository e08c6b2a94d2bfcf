import { plainLetters } from './mentions.ts';
import { newsWithWords } from './recentNews.ts';

import type { Context } from '../../services.ts';
import type { Candidate } from './recentNews.ts';

/** Stemming also finds "university" for "universe", so such matches come last. */
const STEM_ONLY_WEIGHT = 0.1;

const folded = (text: string): string => plainLetters(text).toLowerCase();

export async function topicNews(context: Context, topic: string): Promise<Candidate[]> {
  const words = (folded(topic).match(/\p{L}+[+#]*/gu) ?? []).map((word) =>
    word.replace(/(i?es|s|y)$/, '')
  );
  // The index drops symbols, and would answer "C++" with "vitamin C".
  const required = words.filter((word) => /[+#]/.test(word));

  return (await newsWithWords(context, topic)).flatMap((article) => {
    const text = folded(`${article.title} ${article.text}`);
    const isThere = (word: string): boolean => text.includes(word);
    if (!required.every(isThere)) return [];
    const isAsTyped = words.every((word) => word.length <= 3 || isThere(word));
    return isAsTyped ? article : { ...article, relevance: article.relevance * STEM_ONLY_WEIGHT };
  });
}
