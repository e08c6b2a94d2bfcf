import { isAnyOf } from '../storage/isAnyOf.ts';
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
  // Joined, or filtered by kind, these read every article while a backlog has no statistics.
  const members = await db
    .select()
    .from(eventArticles)
    .where(isAnyOf(eventArticles.eventId, eventIds));
  const eventOf = new Map(members.map(({ articleId, eventId }) => [articleId, eventId]));
  const rows = await db
    .select(ARTICLE_COLUMNS)
    .from(articles)
    .where(isAnyOf(articles.id, [...eventOf.keys()]))
    .orderBy(articles.publishedAt, articles.url);
  const byEvent = Map.groupBy(
    rows.filter(({ kind }) => kind === 'news'),
    ({ id }) => eventOf.get(id)
  );
  return new Map(eventIds.map((eventId) => [eventId, toReports(byEvent.get(eventId) ?? [])]));
}

export function revisionsOf(reports: EventReport[]): Revisions {
  return Object.fromEntries(reports.map(({ id, revision }) => [id, revision]));
}
