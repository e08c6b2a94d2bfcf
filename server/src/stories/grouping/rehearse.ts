import { inArray } from 'drizzle-orm';

import { reasonOf } from '../../models/outages.ts';
import { articles } from '../../storage/schema/articles.ts';
import { canCheckMeaning } from '../meaningProbe.ts';
import { readQuietIndex } from './eventStore.ts';

import type { Context } from '../../services.ts';
import type { Cluster } from './cluster.ts';
import type { SecondOpinion } from './secondOpinion.ts';

const pairOf = (ids: number[]): string => ids.toSorted().join();

/**
 * Groups the articles once without saving, so that the model takes its time before the events are
 * locked. Gives its answers, or null if it cannot run and the articles must wait.
 */
export async function rehearse(
  context: Context,
  clusters: Cluster[]
): Promise<{ recall?: SecondOpinion } | null> {
  const { db, embedder, compareReports, signal, log } = context;
  const index = compareReports && (await readQuietIndex(db, clusters, embedder));
  if (!index) return {};

  const answers = new Map<string, number | undefined>();
  let canRun = true;
  await index.group(clusters, async (...ids) => {
    signal.throwIfAborted();
    if (!canRun || answers.has(pairOf(ids))) return answers.get(pairOf(ids));

    const [one, other] = await db
      .select({ title: articles.title, text: articles.text })
      .from(articles)
      .where(inArray(articles.id, ids));
    if (!one || !other) return undefined;
    const odds = await compareReports(one, other).catch(async (error: unknown) => {
      canRun = await canCheckMeaning(context);
      if (canRun) log.warn({ ids, reason: reasonOf(error) }, 'two articles could not be compared');
      return undefined;
    });
    answers.set(pairOf(ids), odds);
    return odds;
  });
  return canRun ? { recall: async (...ids) => answers.get(pairOf(ids)) } : null;
}
