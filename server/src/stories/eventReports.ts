import { and, eq, inArray } from 'drizzle-orm';

import { ARTICLE_COLUMNS, articles } from '../storage/schema/articles.ts';
import { eventArticles } from '../storage/schema/events.ts';
import { creditNewsrooms } from './ranking/reprints.ts';

import type { Database } from '../storage/database.ts';
import type { Article } from '../storage/schema/articles.ts';
import type { Revisions } from '../storage/schema/events.ts';
import type { Credited } from './ranking/reprints.ts';
import type { Report } from '@evenbrief/core/editorial/types';

/** An article in the form that core's editorial code reads. `at` is its date in milliseconds. */
export type EventReport = Credited<Omit<Article, 'publishedAt'>> & Report & { at: number };

export function toReports(oldestFirst: Article[]): EventReport[] {
  return creditNewsrooms(oldestFirst).map((article) => ({
    ...article,
    publishedAt: article.publishedAt.toISOString(),
    at: article.publishedAt.getTime(),
  }));
}

/** Each event's reports, oldest first. An article that has since proved to be opinion is left out. */
export async function loadReports(
  db: Database,
  eventIds: number[]
): Promise<Map<number, EventReport[]>> {
  const rows = await db
    .select({ ...ARTICLE_COLUMNS, eventId: eventArticles.eventId })
    .from(eventArticles)
    .innerJoin(articles, eq(articles.id, eventArticles.articleId))
    .where(and(inArray(eventArticles.eventId, eventIds), eq(articles.kind, 'news')))
    .orderBy(articles.publishedAt, articles.url);
  const byEvent = Map.groupBy(rows, (row) => row.eventId);
  return new Map(byEvent.entries().map(([eventId, list]) => [eventId, toReports(list)]));
}

export function revisionsOf(reports: EventReport[]): Revisions {
  return Object.fromEntries(reports.map(({ id, revision }) => [id, revision]));
}
