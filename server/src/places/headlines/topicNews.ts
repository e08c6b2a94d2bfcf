import { hasPhrase, readTypedWords, readWording } from '@evenbrief/core/filtering/phrases';
import { namesTopic, topicWords } from '@evenbrief/core/filtering/topics';

import { MAX_HEADLINES } from './chooseHeadlines.ts';
import { MAX_MATCHES, newsWithAbbreviation, newsWithWords } from './recentNews.ts';

import type { Context } from '../../services.ts';
import type { Candidate } from './recentNews.ts';
import type { Word, Wording } from '@evenbrief/core/filtering/phrases';

/** An article is most likely about what its title names, and least about scattered words. */
const RELEVANCE = { inTitle: 1, asPhrase: 0.3, scattered: 0.1 };
/** Reading texts is the costly part, so it stops when there are this many to choose from. */
const ENOUGH = 40;

/** What a word's singular and plural both start with, if that is enough to narrow a search. */
function sharedStart({ text, singular }: Word): string[] {
  const start = singular.replace(/(y|fe?|man|um|us|is|on|[ei]x)$/, '');
  return /^[a-z]{5,}$/.test(start) && text.startsWith(start) ? [start] : [];
}

/**
 * Reads only the words that could be one of `phrase`. A word's singular and plural start with the
 * same letter, so a text is cut at every run of plain words that start with another.
 */
function readerFor(phrase: Word[]): (lines: string[]) => Wording {
  const initials = phrase.map(({ text }) => text[0]).join('');
  const otherWords = new RegExp(`(?<!\\S)(?:(?![${initials}])[a-z]+(?: |$))+`, 'i');
  return (lines) => readWording(lines.flatMap((line) => line.split(otherWords)));
}

/** The articles that have the topic's own words. The index also finds "House" for "housing". */
function onTopic(found: Candidate[], topic: string): Candidate[] {
  const phrase = readTypedWords(topic);
  const read = readerFor(phrase);
  const kept = found
    .filter(({ title }) => namesTopic(read([title]), topic))
    .map((article) => ({ ...article, relevance: RELEVANCE.inTitle }));
  const others = found
    .filter(({ id }) => !kept.some((article) => article.id === id))
    .sort((a, b) => b.publishedAt.getTime() - a.publishedAt.getTime());
  for (const article of others) {
    if (kept.length >= ENOUGH) break;
    const wording = read([article.title, article.text]);
    if (!namesTopic(wording, topic)) continue;
    const relevance = hasPhrase(wording, phrase) ? RELEVANCE.asPhrase : RELEVANCE.scattered;
    kept.push({ ...article, relevance });
  }
  return kept;
}

export async function topicNews(context: Context, topic: string): Promise<Candidate[]> {
  const words = topicWords(topic);
  const found = await newsWithWords(context, topic);
  const abbreviation = words.find(({ isAbbreviation }) => isAbbreviation);
  if (found.length === 0 && abbreviation) {
    const capitals = abbreviation.text.toUpperCase();
    return onTopic(await newsWithAbbreviation(context, topic, capitals), topic);
  }

  const kept = onTopic(found, topic);
  const starts = words.flatMap(sharedStart);
  // The slower search is needed only when other words of the same stem have filled the list.
  const wasCrowdedOut =
    found.length === MAX_MATCHES && kept.length < MAX_HEADLINES && starts.length > 0;
  return wasCrowdedOut ? onTopic(await newsWithWords(context, topic, starts), topic) : kept;
}
