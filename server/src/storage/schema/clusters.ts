import { sql } from 'drizzle-orm';
import { bigint, index, integer, pgTable, text } from 'drizzle-orm/pg-core';

import { instant, vector } from '../columns.ts';
import { articles } from './articles.ts';

/** Articles that are surely about one event. The editor joins what clustering leaves apart. */
export const clusters = pgTable(
  'clusters',
  {
    /** The id of the article that began it. */
    id: bigint({ mode: 'number' }).primaryKey(),
    /** Vectors of different embedders cannot be compared. */
    embedder: text().notNull(),
    /** The sum of its articles' vectors. */
    vector: vector().notNull(),
    firstAt: instant().notNull(),
    lastAt: instant().notNull(),
    /** The pass that last added to it, by which a worker tells whether its copy is current. */
    pass: bigint({ mode: 'number' }).notNull(),
    newsrooms: integer().notNull().default(1),
    /** When the editor is to see its new articles. Null while it has nothing to show. */
    dueAt: instant(),
    triedAt: instant(),
    /** Calls in a row that gave no decision on it while the model was otherwise working. */
    failures: integer().notNull().default(0),
    /** How many newsrooms it had when the editor last read its skipped articles. */
    newsroomsWhenSkipped: integer().notNull().default(0),
    /** The pool whose thin day had the editor read it with one newsroom only. */
    shownAloneFor: text(),
  },
  (table) => [
    index().on(table.lastAt),
    index().on(table.pass),
    index('clusters_due_index')
      .on(table.lastAt)
      .where(sql`due_at is not null`),
  ]
);

export type Verdict = 'skip' | 'wait' | 'story';

export const clusterArticles = pgTable(
  'cluster_articles',
  {
    articleId: bigint({ mode: 'number' })
      .primaryKey()
      .references(() => articles.id, { onDelete: 'cascade' }),
    clusterId: bigint({ mode: 'number' })
      .notNull()
      .references(() => clusters.id, { onDelete: 'cascade' }),
    /** Null until the editor has judged the article, and again once a story's source is edited. */
    verdict: text().$type<Verdict>(),
  },
  (table) => [
    index().on(table.clusterId),
    index('cluster_articles_waiting_index')
      .on(table.clusterId)
      .where(sql`verdict = 'wait'`),
  ]
);

export type ClusterRow = typeof clusters.$inferSelect;
