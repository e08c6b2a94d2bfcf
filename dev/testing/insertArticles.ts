import { randomUUID } from 'node:crypto';

import { articles } from '@evenbrief/server/storage/schema/articles';

import type { Database } from '@evenbrief/server/storage/database';

export type ArticleFields = Partial<typeof articles.$inferInsert> & { title: string };

/** Stores articles without polling a feed, dated now unless they say otherwise. Returns their ids. */
export async function insertArticles(db: Database, list: ArticleFields[]): Promise<number[]> {
  const rows = list.map((fields): typeof articles.$inferInsert => ({
    url: `https://publisher.example/${randomUUID()}`,
    publisher: 'Meridian Wire',
    publisherCountry: 'US',
    reach: fields.city ? 'local' : 'national',
    kind: 'news',
    text: '',
    publishedAt: new Date(),
    firstSeenAt: new Date(),
    hasTrustedDate: true,
    ...fields,
  }));
  const stored = await db.insert(articles).values(rows).returning({ id: articles.id });
  return stored.map(({ id }) => id);
}
