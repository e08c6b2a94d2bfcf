import { foldedWords } from '@evenbrief/core/filtering/phrases';
import { or } from 'drizzle-orm';

import { pageIdentity } from '../../http/links.ts';
import { isAnyOf } from '../../storage/isAnyOf.ts';
import { ARTICLE_COLUMNS, articles } from '../../storage/schema/articles.ts';
import { listings } from '../../storage/schema/feeds.ts';
import { allKeys } from './candidates.ts';

import type { Database } from '../../storage/database.ts';
import type { Article } from '../../storage/schema/articles.ts';
import type { Listing } from '../../storage/schema/feeds.ts';
import type { Candidate } from './candidates.ts';
import type { SQL } from 'drizzle-orm';

const LEAST_SHARED_WORDS = 0.3;

export interface Match {
  /** Undefined when the article is past retention. */
  article: Article | undefined;
  /** The earlier listings that show it to be the same. */
  listings: Listing[];
}

function sharesWords(a: Candidate['article'], b: Candidate['article']): boolean {
  const words = ({ title, text }: Candidate['article']): Set<string> =>
    new Set(foldedWords(`${title} ${text.slice(0, 400)}`).filter(({ length }) => length > 3));
  const [first, second] = [words(a), words(b)];
  return first.intersection(second).size >= LEAST_SHARED_WORDS * Math.min(first.size, second.size);
}

/** Loads all that is known about these candidates, and returns a function that looks one up. */
export async function loadKnownArticles(
  db: Database,
  candidates: Candidate[]
): Promise<(candidate: Candidate) => Match | undefined> {
  const hasKey = (name: keyof Candidate['keys']): SQL =>
    isAnyOf(
      listings[name],
      candidates.flatMap(allKeys).map((keys) => keys[name])
    );
  const listed = await db
    .select()
    .from(listings)
    .where(or(hasKey('pageKey'), hasKey('guidKey'), hasKey('wordingKey')));
  const ids = listed.map(({ articleId }) => articleId);
  const urls = candidates.map(({ article }) => article.url);
  const stored = await db
    .select(ARTICLE_COLUMNS)
    .from(articles)
    .where(or(isAnyOf(articles.id, ids), isAnyOf(articles.url, urls)));

  const byId = new Map<number | null, Article>(stored.map((article) => [article.id, article]));
  const byUrl = new Map(stored.map((article) => [article.url, article]));
  const byPage = Map.groupBy(listed, ({ pageKey }) => pageKey);
  const byGuid = Map.groupBy(listed, ({ guidKey }) => guidKey);
  const byWording = Map.groupBy(listed, ({ wordingKey }) => wordingKey);
  byGuid.delete(null);

  return (candidate) => {
    const { article } = candidate;
    // Feeds hand old guids to new articles, so under another address the words must agree too.
    const isSamePiece = ({ articleId }: Listing): boolean => {
      const earlier = byId.get(articleId);
      if (!earlier || earlier.url === article.url) return true;
      return (
        pageIdentity(earlier.url) === pageIdentity(article.url) || sharesWords(earlier, article)
      );
    };
    const found = allKeys(candidate).flatMap((keys) => [
      ...(byPage.get(keys.pageKey) ?? []).filter(isSamePiece),
      ...(byWording.get(keys.wordingKey) ?? []),
      ...(byGuid.get(keys.guidKey) ?? []).filter(isSamePiece),
    ]);
    const match =
      byUrl.get(article.url) ?? found.map(({ articleId }) => byId.get(articleId)).find(Boolean);
    return match || found.length > 0 ? { article: match, listings: found } : undefined;
  };
}
