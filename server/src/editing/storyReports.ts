import { and, eq } from 'drizzle-orm';

import { creditNewsrooms } from '../clusters/reprints.ts';
import { ARTICLE_COLUMNS, articles } from '../storage/schema/articles.ts';
import { storyArticles } from '../storage/schema/storyRecords.ts';

import type { Credited } from '../clusters/reprints.ts';
import type { Database } from '../storage/database.ts';
import type { Article } from '../storage/schema/articles.ts';

export type StoryReport = Credited<Article> &
  Pick<typeof storyArticles.$inferSelect, 'turn' | 'consequence' | 'searchedRevision'>;

/** A story's articles that can be sources, oldest first. */
export async function loadReports(db: Database, storyId: string): Promise<StoryReport[]> {
  const { turn, consequence, searchedRevision } = storyArticles;
  const rows = await db
    .select({ ...ARTICLE_COLUMNS, turn, consequence, searchedRevision })
    .from(storyArticles)
    .innerJoin(articles, eq(articles.id, storyArticles.articleId))
    .where(and(eq(storyArticles.storyId, storyId), eq(articles.kind, 'news')))
    .orderBy(articles.publishedAt, articles.url);
  return creditNewsrooms(rows);
}
