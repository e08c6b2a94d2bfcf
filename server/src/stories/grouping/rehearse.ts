import { inArray } from 'drizzle-orm';

import { articles } from '../../storage/schema/articles.ts';
import { readQuietIndex } from './eventStore.ts';

import type { Context } from '../../services.ts';
import type { Cluster } from './cluster.ts';
import type { SecondOpinion } from './secondOpinion.ts';

/**
 * Groups the articles once without saving, and gives a second opinion that has its answers ready.
 * So the model takes its time before the events are locked.
 */
export async function rehearse(
  { db, embedder, compareReports, signal }: Context,
  clusters: Cluster[]
): Promise<SecondOpinion | undefined> {
  const index = compareReports && (await readQuietIndex(db, clusters, embedder));
  if (!index) return undefined;

  const answers = new Map<string, number>();
  const ask: SecondOpinion = async (...ids) => {
    const pair = ids.toSorted().join();
    const known = answers.get(pair);
    if (known !== undefined) return known;

    signal.throwIfAborted();
    const [one, other] = await db
      .select({ title: articles.title, text: articles.text })
      .from(articles)
      .where(inArray(articles.id, ids));
    const odds = one && other ? await compareReports(one, other) : -Infinity;
    answers.set(pair, odds);
    return odds;
  };
  await index.group(clusters, ask);
  return ask;
}
