import { and, eq } from 'drizzle-orm';

import { isAnyOf } from '../storage/isAnyOf.ts';
import { ARTICLE_COLUMNS, articles } from '../storage/schema/articles.ts';
import { clusterArticles } from '../storage/schema/clusters.ts';
import { creditNewsrooms } from './reprints.ts';

import type { Database } from '../storage/database.ts';
import type { Article } from '../storage/schema/articles.ts';
import type { Verdict } from '../storage/schema/clusters.ts';
import type { Credited } from './reprints.ts';

export type Member = Credited<Article> & { clusterId: number; verdict: Verdict | null };

/** The articles of each cluster that can be sources, oldest first. */
export async function loadMembers(db: Database, ids: number[]): Promise<Map<number, Member[]>> {
  const { clusterId, verdict } = clusterArticles;
  const rows = await db
    .select({ ...ARTICLE_COLUMNS, clusterId, verdict })
    .from(clusterArticles)
    .innerJoin(articles, eq(articles.id, clusterArticles.articleId))
    .where(and(isAnyOf(clusterId, ids), eq(articles.kind, 'news')))
    .orderBy(articles.publishedAt, articles.url);
  return new Map(
    Map.groupBy(rows, (row) => row.clusterId)
      .entries()
      .map(([id, members]) => [id, creditNewsrooms(members)])
  );
}

/** The editor has not seen it, or is waiting for another newsroom to confirm it. */
export const isUndecided = ({ verdict }: Member): boolean => verdict === null || verdict === 'wait';
