import { and, desc, eq, inArray, or, sql } from 'drizzle-orm';

import { readerAddress } from '../http/links.ts';
import { articles } from '../storage/schema/articles.ts';
import { developments, eventArticles, storyDecisions } from '../storage/schema/events.ts';
import { stories } from '../storage/schema/stories.ts';
import { loadDossiers } from './drafting/dossier.ts';
import { significanceOf } from './ranking/assess.ts';

import type { Database } from '../storage/database.ts';
import type { Development } from '../storage/schema/events.ts';
import type { Dossier } from './drafting/dossier.ts';
import type { Column, SQL } from 'drizzle-orm';

const MAX_MATCHES = 10;

const STATUSES: Record<Development['status'], string> = {
  new: 'Not yet judged.',
  'passed-over': 'Passed over. Its 24 hours hold enough news that scores higher.',
  admitted: 'Admitted, and waiting to be drafted.',
  refused: 'Refused. Another report has it reconsidered.',
  published: 'Published.',
  lapsed: 'Hidden, because edits to its sources left it too few facts.',
  withdrawn: 'Withdrawn.',
};

async function describe(db: Database, { development, story, reports }: Dossier): Promise<string> {
  const { id, status, score, assessment } = development;
  const decisions = await db
    .select()
    .from(storyDecisions)
    .where(eq(storyDecisions.storyId, id))
    .orderBy(storyDecisions.id);
  const points = Object.entries(assessment.points).map(([name, value]) => `${name} ${value}`);
  return (
    [
      `${id}  ${story?.headline ?? reports[0]?.title ?? ''}`,
      status === 'passed-over' && assessment.unfit
        ? `Passed over. ${assessment.unfit}`
        : STATUSES[status],
      `Scope: ${assessment.scope} ${assessment.country ?? ''}`.trim(),
      `Independent newsrooms: ${assessment.arrivals.length}`,
      `Significance: ${significanceOf(score)} (${points.join(', ')})`,
      ...decisions.flatMap(({ decidedAt, outcome, refusals }) => [
        `${decidedAt.toISOString()}  ${outcome}`,
        ...refusals.map(({ text, reason }) => `    "${text}": ${reason}`),
      ]),
      'Reports:',
      ...reports.map(
        ({ publisher, newsroom, title, url }) =>
          `    ${publisher}${newsroom === publisher ? '' : ` (from ${newsroom})`}: ${title} ${url}`
      ),
    ]
      // A model's words must not reach a terminal as commands.
      .map((line) => line.replace(/\p{Cc}/gu, ' '))
      .join('\n  ')
  );
}

/** Says what became of the news that matches a story id, an article's address or part of a title. */
export async function explainStories(db: Database, query: string): Promise<string[]> {
  const holdsQuery = (column: Column): SQL => sql`strpos(lower(${column}), lower(${query})) > 0`;
  const matched = await db
    .select({ title: articles.title, url: articles.url, kind: articles.kind, id: developments.id })
    .from(articles)
    .leftJoin(eventArticles, eq(eventArticles.articleId, articles.id))
    .leftJoin(
      developments,
      and(
        eq(developments.eventId, eventArticles.eventId),
        sql`${developments.reports} ? ${articles.id}::text`
      )
    )
    .where(or(eq(articles.url, readerAddress(query) ?? query), holdsQuery(articles.title)))
    .orderBy(desc(articles.publishedAt))
    .limit(MAX_MATCHES);
  const headlined = db.select({ id: stories.id }).from(stories).where(holdsQuery(stories.headline));
  const found = await db
    .select()
    .from(developments)
    .where(
      or(
        inArray(developments.id, [query, ...matched.flatMap(({ id }) => id ?? [])]),
        inArray(developments.id, headlined)
      )
    )
    .orderBy(desc(developments.happenedAt))
    .limit(MAX_MATCHES);

  const unplaced = matched
    .filter(({ id }) => !id)
    .map(
      ({ title, url, kind }) =>
        `${title} ${url}\n  ${kind === 'news' ? 'Not yet grouped.' : `Not a source: its kind is ${kind}.`}`
    );
  const dossiers = await loadDossiers(db, found);
  return [...(await Promise.all(dossiers.map((dossier) => describe(db, dossier)))), ...unplaced];
}
