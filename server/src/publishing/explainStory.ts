import { desc, eq, inArray, or, sql } from 'drizzle-orm';

import { STORY_STATES } from '../editing/storyStates.ts';
import { readerAddress } from '../http/links.ts';
import { articles } from '../storage/schema/articles.ts';
import { clusterArticles, clusters } from '../storage/schema/clusters.ts';
import { stories } from '../storage/schema/stories.ts';
import { storyArticles, storyHistory, storyRecords } from '../storage/schema/storyRecords.ts';
import { terminalBlock } from '../terminalText.ts';
import { loadDossier } from '../writing/dossier.ts';

import type { Database } from '../storage/database.ts';
import type { ArticleKind } from '../storage/schema/articles.ts';
import type { Verdict } from '../storage/schema/clusters.ts';
import type { StoryRecord } from '../storage/schema/storyRecords.ts';
import type { Column, SQL } from 'drizzle-orm';

const MAX_MATCHES = 10;

interface Unplaced {
  kind: ArticleKind;
  verdict: Verdict | null;
  clusterId: number | null;
  dueAt: Date | null;
}

async function describe(db: Database, record: StoryRecord): Promise<string> {
  const { story, reports } = await loadDossier(db, record);
  const history = await db
    .select()
    .from(storyHistory)
    .where(eq(storyHistory.storyId, record.id))
    .orderBy(storyHistory.id);
  const pinned = Object.keys(record.pinnedLabels).filter((name) => name !== 'threadId');
  const facts = story
    ? [...story.facts, ...story.spareLines.map(({ text }) => `(Only under a mute) ${text}`)]
    : [];
  return terminalBlock([
    `${record.id}  ${story?.headline ?? record.event}`,
    ...facts.map((fact, index) => `${index + 1}. ${fact}`),
    STORY_STATES[record.state].meaning,
    `Category: ${story?.category ?? record.category ?? 'none yet'}`,
    `Scope: ${record.scope} ${record.country ?? ''}`.trim(),
    `Thread: ${record.threadTitle ?? 'none'}`,
    `Significance: ${story?.significance ?? record.significance} (consequence ${record.consequence}, independent newsrooms ${record.newsrooms})`,
    ...(pinned.length > 0 ? [`Set by the operator: ${pinned.join(', ')}`] : []),
    ...history.flatMap(({ decidedAt, outcome, refusals }) => [
      `${decidedAt.toISOString()}  ${outcome}`,
      ...refusals.map(({ text, reason }) => `    "${text}": ${reason}`),
    ]),
    'Reports:',
    ...reports.map(
      ({ publisher, newsroom, title, url }) =>
        `    ${publisher}${newsroom === publisher ? '' : ` (from ${newsroom})`}: ${title} ${url}`
    ),
  ]);
}

function whyUnplaced({ kind, verdict, clusterId, dueAt }: Unplaced): string {
  if (kind !== 'news') return `Not a source: its kind is ${kind}.`;
  if (verdict === 'skip') return 'The editor skipped it as no news for our readers.';
  if (verdict === 'wait') return 'The editor is waiting for another newsroom to confirm it.';
  if (clusterId === null) return 'Not in a cluster yet.';
  return dueAt
    ? 'Waiting for the editor.'
    : 'Too few newsrooms report it for the editor to see it.';
}

/** Says what became of the news that matches a story id, an article's address or part of a title. */
export async function explainStories(db: Database, query: string): Promise<string[]> {
  // Searching titles reads every article of the month.
  const [named] = await db.select().from(storyRecords).where(eq(storyRecords.id, query));
  if (named) return [await describe(db, named)];

  const holdsQuery = (column: Column): SQL => sql`strpos(lower(${column}), lower(${query})) > 0`;
  const address = readerAddress(query);
  const { title, url, kind } = articles;
  const { verdict, clusterId } = clusterArticles;
  const matched = await db
    .select({
      title,
      url,
      kind,
      verdict,
      clusterId,
      dueAt: clusters.dueAt,
      id: storyArticles.storyId,
    })
    .from(articles)
    .leftJoin(clusterArticles, eq(clusterArticles.articleId, articles.id))
    .leftJoin(clusters, eq(clusters.id, clusterId))
    .leftJoin(storyArticles, eq(storyArticles.articleId, articles.id))
    .where(address ? eq(url, address) : holdsQuery(title))
    .orderBy(desc(articles.publishedAt))
    .limit(MAX_MATCHES);
  const headlined = db.select({ id: stories.id }).from(stories).where(holdsQuery(stories.headline));
  const records = await db
    .select()
    .from(storyRecords)
    .where(
      or(
        inArray(
          storyRecords.id,
          matched.flatMap(({ id }) => id ?? [])
        ),
        inArray(storyRecords.id, headlined)
      )
    )
    .orderBy(desc(storyRecords.happenedAt))
    .limit(MAX_MATCHES);

  const unplaced = matched
    .filter(({ id }) => !id)
    .map((article) => terminalBlock([`${article.title} ${article.url}`, whyUnplaced(article)]));
  return [...(await Promise.all(records.map((record) => describe(db, record)))), ...unplaced];
}
