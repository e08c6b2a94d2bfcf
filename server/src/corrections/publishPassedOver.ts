import { and, eq, inArray, notExists } from 'drizzle-orm';

import { coveredCountries } from '../catalog/catalog.ts';
import { beginStory } from '../editing/applyDecision.ts';
import { labelsByCoverage } from '../editing/coverageRule.ts';
import { noteHistory } from '../editing/history.ts';
import { stateAfter, wasPublished } from '../editing/storyStates.ts';
import { NO_THREAD } from '../editing/threads.ts';
import { readerAddress } from '../http/links.ts';
import { saveStory } from '../publishing/saveStory.ts';
import { SetupError } from '../setupError.ts';
import { isAnyOf } from '../storage/isAnyOf.ts';
import { withNewsroomLocked } from '../storage/lockNewsroom.ts';
import { ARTICLE_COLUMNS, articles } from '../storage/schema/articles.ts';
import { clusterArticles } from '../storage/schema/clusters.ts';
import { storyArticles } from '../storage/schema/storyRecords.ts';
import { freshDraft, openDossier, wrongState } from './changeStory.ts';
import { pinLabels } from './relabelStory.ts';

import type { Desk } from '../services.ts';
import type { NewLabels } from './relabelStory.ts';

async function findArticle({ db }: Desk, address: string): Promise<number> {
  const [article] = await db
    .select({ id: articles.id, kind: articles.kind, storyId: storyArticles.storyId })
    .from(articles)
    .leftJoin(storyArticles, eq(storyArticles.articleId, articles.id))
    .where(eq(articles.url, readerAddress(address) ?? address));
  if (!article) {
    throw new SetupError(
      `No feed has given us ${address}. Find its address with: stories why <title>`
    );
  }
  if (article.kind !== 'news') {
    throw new SetupError(`${address} cannot be a source: its kind is ${article.kind}.`);
  }
  if (article.storyId) {
    throw new SetupError(`${address} is in story ${article.storyId} already. Use that id.`);
  }
  return article.id;
}

/** Begins a story from these articles and the others of their clusters that have none. */
async function beginFromArticles(desk: Desk, addresses: string[]): Promise<string> {
  const { db } = desk;
  const namedIds = [];
  for (const address of addresses) namedIds.push(await findArticle(desk, address));
  const theirClusters = db
    .select({ id: clusterArticles.clusterId })
    .from(clusterArticles)
    .where(isAnyOf(clusterArticles.articleId, namedIds));
  const fellows = await db
    .select({ id: clusterArticles.articleId })
    .from(clusterArticles)
    .where(inArray(clusterArticles.clusterId, theirClusters));
  const reports = await db
    .select(ARTICLE_COLUMNS)
    .from(articles)
    .where(
      and(
        isAnyOf(articles.id, [...namedIds, ...fellows.map(({ id }) => id)]),
        eq(articles.kind, 'news'),
        notExists(db.select().from(storyArticles).where(eq(storyArticles.articleId, articles.id)))
      )
    )
    .orderBy(articles.publishedAt, articles.url);

  await db
    .update(clusterArticles)
    .set({ verdict: 'story' })
    .where(
      isAnyOf(
        clusterArticles.articleId,
        reports.map(({ id }) => id)
      )
    );
  const labels = labelsByCoverage(reports, coveredCountries(desk.catalog));
  const cited = reports.map((report) => ({ ...report, isAlike: true }));
  return beginStory(desk, { ...labels, ...NO_THREAD }, cited, 'the operator');
}

/**
 * Sends news to the writer, whatever the editor thought and however full its day. `wanted` is one
 * story's id, or articles' addresses. Returns the story's id.
 */
export function publishPassedOver(
  context: Desk,
  wanted: string[],
  labels: NewLabels
): Promise<string> {
  return withNewsroomLocked(context.db, async (db) => {
    const desk = { ...context, db };
    const [first = ''] = wanted;
    const isId = wanted.length === 1 && /^[\w-]+$/.test(first);
    const dossier = await openDossier(desk, isId ? first : await beginFromArticles(desk, wanted));
    const { record } = dossier;
    if (wasPublished(record.state)) throw wrongState(record, 'be published anew');

    await saveStory(desk, dossier, {
      ...(await pinLabels(desk, dossier, labels)),
      ...freshDraft(desk),
      state: stateAfter(record.state, 'admit'),
      // Otherwise the editor would delete it on skipping its reports.
      isUnedited: false,
    });
    await noteHistory(desk, record.id, 'The operator admitted it.');
    return record.id;
  });
}
