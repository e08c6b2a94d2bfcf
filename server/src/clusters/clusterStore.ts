import { and, between, eq, max, sql } from 'drizzle-orm';

import { directionOf } from '../models/vectors.ts';
import { clusterArticles, clusters } from '../storage/schema/clusters.ts';
import { CLUSTER_SPAN_MS, placeArticle } from './openClusters.ts';

import type { Context } from '../services.ts';
import type { Database } from '../storage/database.ts';
import type { OpenCluster } from './openClusters.ts';

export interface EmbeddedArticle {
  id: number;
  at: number;
  vector: Float32Array;
  /** A story has it already, so the editor need not see it. */
  isInStory: boolean;
}

/** A worker's copy of the clusters that articles dated `from` to `to` could join. */
export interface LoadedClusters {
  open: OpenCluster[];
  embedder: string;
  pass: number;
  from: number;
  to: number;
}

async function loadClusters(
  db: Database,
  embedder: string,
  times: number[],
  kept: LoadedClusters | undefined
): Promise<LoadedClusters> {
  const [newest] = await db.select({ pass: max(clusters.pass) }).from(clusters);
  const pass = newest?.pass ?? 0;
  const [first, last] = [Math.min(...times), Math.max(...times)];
  if (kept?.pass === pass && kept.embedder === embedder && kept.from <= first && last <= kept.to) {
    return kept;
  }

  // A margin on each side serves the next passes too.
  const [from, to] = [first - CLUSTER_SPAN_MS / 4, last + CLUSTER_SPAN_MS / 4];
  const reachable = [new Date(from - CLUSTER_SPAN_MS), new Date(to + CLUSTER_SPAN_MS)] as const;
  const { id, vector, firstAt, lastAt } = clusters;
  const rows = await db
    .select({ id, vector, firstAt, lastAt })
    .from(clusters)
    .where(and(eq(clusters.embedder, embedder), between(lastAt, ...reachable)))
    .orderBy(id);
  const open = rows.map((row) => ({
    id: row.id,
    direction: directionOf(row.vector),
    firstAt: row.firstAt.getTime(),
    lastAt: row.lastAt.getTime(),
  }));
  return { open, embedder, pass, from, to };
}

/** Puts each article in a cluster. Call it with the newsroom locked. `kept` is changed, and is void if this fails. */
export async function saveInClusters(
  { db, embedder }: Pick<Context, 'db' | 'embedder'>,
  embedded: EmbeddedArticle[],
  kept: LoadedClusters | undefined
): Promise<{ loaded: LoadedClusters; changedIds: number[] }> {
  const times = embedded.map(({ at }) => at);
  const loaded = await loadClusters(db, embedder.name, times, kept);
  const placed = embedded.map((article) => ({
    article,
    cluster: placeArticle(loaded.open, article),
  }));
  const changed = [...new Set(placed.map(({ cluster }) => cluster))];
  loaded.pass++;

  await db
    .insert(clusters)
    .values(
      changed.map(({ id, direction, firstAt, lastAt }) => ({
        id,
        embedder: embedder.name,
        vector: direction.vector,
        firstAt: new Date(firstAt),
        lastAt: new Date(lastAt),
        pass: loaded.pass,
      }))
    )
    .onConflictDoUpdate({
      target: clusters.id,
      set: {
        vector: sql`excluded.vector`,
        firstAt: sql`excluded.first_at`,
        lastAt: sql`excluded.last_at`,
        pass: loaded.pass,
      },
    });
  await db.insert(clusterArticles).values(
    placed.map(({ article, cluster }) => ({
      articleId: article.id,
      clusterId: cluster.id,
      verdict: article.isInStory ? ('story' as const) : null,
    }))
  );
  return { loaded, changedIds: changed.map(({ id }) => id) };
}
