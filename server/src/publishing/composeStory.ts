import { isDeepStrictEqual } from 'node:util';

import { LIMITS } from '@evenbrief/core/contract/limits';
import { compareFacts } from '@evenbrief/core/editorial/compareFacts';
import { isPlainTitle } from '@evenbrief/core/editorial/wording/wording';

import { CONFIRMING_NEWSROOMS } from '../clusters/dueWork.ts';
import { independentReports } from '../clusters/reprints.ts';
import { significanceOf } from '../editing/significance.ts';
import { storable } from '../storage/storable.ts';
import { cardOf, quotedUrls } from '../writing/dossier.ts';

import type { Catalog } from '../catalog/catalog.ts';
import type { StoryReport } from '../editing/storyReports.ts';
import type { StoryRow } from '../storage/schema/stories.ts';
import type { Dossier } from '../writing/dossier.ts';
import type { Correction, Source } from '@evenbrief/core/contract/story';
import type { Card } from '@evenbrief/core/editorial/types';

/** The lines to publish, and the earlier ones that they correct. */
export interface Revision {
  card: Card;
  replaced: Omit<Correction, 'correctedAt'>[];
  /** The writer's choice, which stands where the editor made none. */
  category?: string;
}

/** The quoted reports, then the latest of each other publisher. */
function sourcesOf(card: Card, { record, reports, story }: Dossier): Source[] {
  const quoted = quotedUrls(card);
  const listed = reports.filter(({ url }) => quoted.has(url));
  const latestByPublisher = new Map(reports.map((report) => [report.publisher, report]));
  for (const { publisher } of listed) latestByPublisher.delete(publisher);
  const room = Math.max(0, LIMITS.sources - listed.length);
  listed.push(...[...latestByPublisher.values()].slice(0, room));

  const sources = listed.map(({ publisher, newsroom, title, url, publishedAt, turn }) => ({
    publisher,
    title,
    url,
    publishedAt: publishedAt.toISOString(),
    ...(newsroom !== publisher && { newsroom }),
    // A title of an earlier turn would be a stale stand-in for the headline.
    ...(turn === record.toldTurn && isPlainTitle(title) && { isPlain: true }),
  }));
  // A report that changed during the work is still listed, until the renewal that is then due.
  const gone = (story?.sources ?? []).filter(
    ({ url }) => quoted.has(url) && !listed.some((report) => report.url === url)
  );
  return [...gone, ...sources];
}

/**
 * When the story's latest confirmed news had its third newsroom. Turns that fewer report, such as a
 * toll that rises with each report, are counted together with those after them.
 */
export function confirmedAt(told: StoryReport[]): Date | null {
  const dated = told.filter(({ hasTrustedDate, consequence }) => hasTrustedDate && consequence > 0);
  const turns = [...Map.groupBy(dated, ({ turn }) => turn)].sort(([a], [b]) => a - b);
  let confirmed = null;
  let counted: StoryReport[] = [];
  for (const [, reports] of turns) {
    counted = [...counted, ...reports].sort((a, b) => +a.publishedAt - +b.publishedAt);
    const third = independentReports(counted)[CONFIRMING_NEWSROOMS - 1];
    if (third) [confirmed, counted] = [third.publishedAt, []];
  }
  return confirmed;
}

function correctionsOf(
  story: StoryRow | undefined,
  { card, replaced }: Revision,
  now: Date
): Correction[] {
  const added = card.facts.filter((fact) => !story?.facts.includes(fact));
  // An edit takes a line away at once, and what stands in its place comes with the next draft.
  const earlier = (story?.corrections ?? []).map((correction) => ({
    ...correction,
    current:
      correction.current ??
      added.find((fact) => compareFacts(correction.previous, fact) !== 'different') ??
      null,
  }));
  return [...earlier, ...replaced.map((line) => ({ correctedAt: now.toISOString(), ...line }))];
}

function latest(...moments: (Date | null | undefined)[]): Date | null {
  const times = moments.flatMap((moment) => moment?.getTime() ?? []);
  return times.length > 0 ? new Date(Math.max(...times)) : null;
}

/** The row that readers get. Its times come from the reports, so that old news is never breaking. */
export function composeStory(
  dossier: Dossier,
  { card, replaced, category }: Revision,
  catalog: Catalog,
  now: Date
): StoryRow {
  const { record, reports, story } = dossier;
  const { id, scope, country, threadId, threadTitle, happenedAt, toldTurn } = record;
  const told = reports.filter(({ turn }) => turn <= toldTurn);

  const isReworded =
    story && !isDeepStrictEqual([story.headline, story.facts], [card.headline, card.facts]);
  // An edit is no new report, and an undated one may be of any age.
  const turnAt = told.findLast(
    ({ turn, hasTrustedDate, searchedRevision, revision }) =>
      turn === toldTurn && hasTrustedDate && (revision === 1 || searchedRevision === 0)
  )?.publishedAt;
  // In a backlog, a story can take a turn before it is first written.
  const developedAt = (isReworded || !story) && toldTurn > 1 ? turnAt : null;

  return {
    id,
    ...storable({
      ...cardOf(card),
      sources: sourcesOf(card, dossier),
      corrections: correctionsOf(story, { card, replaced }, now),
    }),
    category: record.category ?? story?.category ?? category ?? 'society',
    scope,
    country,
    // An alert needs a text that tells the turn which makes the story major.
    significance: significanceOf(record, reports, catalog, told),
    independentSources: independentReports(reports).length,
    threadId,
    threadTitle,
    follows: (threadId && story?.follows) ?? null,
    publishedAt: happenedAt,
    updatedAt: latest(happenedAt, story?.updatedAt, isReworded ? now : developedAt) ?? happenedAt,
    developedAt: latest(story?.developedAt, developedAt),
    newsAt: latest(story?.newsAt, confirmedAt(told)),
    withdrawnAt: record.state === 'published' ? null : (story?.withdrawnAt ?? now),
  };
}
