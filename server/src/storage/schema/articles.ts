import { getTableColumns, sql } from 'drizzle-orm';
import { bigint, boolean, index, integer, pgTable, text } from 'drizzle-orm/pg-core';

import { instant, tsvector } from '../columns.ts';
import { PERIOD_WORD } from '../searchPeriod.ts';

export type ArticleKind = 'news' | 'opinion' | 'review' | 'advertising' | 'live' | 'feature';

/** New articles of the kind that can be a source, and any edit to one that was. */
export const UNCLUSTERED = sql`grouped_revision < revision and (kind = 'news' or grouped_revision > 0)`;

export const articles = pgTable(
  'articles',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    url: text().notNull().unique(),
    publisher: text().notNull(),
    publisherCountry: text().notNull(),
    reach: text().$type<'global' | 'national' | 'local'>().notNull(),
    section: text(),
    city: text(),
    region: text(),
    /** Only `news` can be a source. */
    kind: text().$type<ArticleKind>().notNull(),
    title: text().notNull(),
    text: text().notNull(),
    byline: text(),
    /** Fixed when the article is first seen, and never later than that. */
    publishedAt: instant().notNull(),
    /** False when the feed's date was missing, unreadable or in the future. */
    hasTrustedDate: boolean().notNull(),
    firstSeenAt: instant().notNull(),
    /** Rises when the publisher edits the title or text, or the reach or kind changes. */
    revision: integer().notNull().default(1),
    /** The revision that clustering last read. */
    groupedRevision: integer().notNull().default(0),
    search: tsvector().generatedAlwaysAs(
      sql`setweight(to_tsvector('news_english', title), 'A') || setweight(to_tsvector('news_english', left(text, 600)), 'B') || ${PERIOD_WORD}`
    ),
  },
  (table) => [
    index().on(table.publishedAt),
    index().using('hash', table.title),
    index('articles_unclustered_index').on(table.publishedAt).where(UNCLUSTERED),
    index()
      .on(table.city, table.publishedAt)
      .where(sql`city is not null`),
    index()
      .using('gin', table.search)
      // Every search reads through the pending list, so it is kept short (in kB).
      .with({ gin_pending_list_limit: 256 })
      .where(sql`kind = 'news'`),
  ]
);

const { search, ...columns } = getTableColumns(articles);
export const ARTICLE_COLUMNS = columns;

export type Article = Omit<typeof articles.$inferSelect, 'search'>;
