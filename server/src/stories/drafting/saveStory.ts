import { isDeepStrictEqual } from 'node:util';

import { LIMITS } from '@evenbrief/core/contract/limits';
import { HOUR_MS } from '@evenbrief/core/contract/time';

import { stories } from '../../storage/schema/stories.ts';
import { significanceOf } from '../ranking/assess.ts';
import { settleCategory } from '../ranking/category.ts';
import { independentReports } from '../ranking/reprints.ts';
import { storable } from '../storable.ts';
import { columnsOf, reportsBehind } from './storyText.ts';

import type { Database } from '../../storage/database.ts';
import type { StoryRow } from '../../storage/schema/stories.ts';
import type { EventReport } from '../eventReports.ts';
import type { Dossier } from './dossier.ts';
import type { Merged } from './mergeDraft.ts';

/** In a backlog, a fact first reported this long after its story would have come as an update. */
const LATE_FACT_MS = HOUR_MS;

type Times = Pick<StoryRow, 'publishedAt' | 'updatedAt' | 'developedAt' | 'newsAt'>;

/** Every time comes from the reports, so that old news is never breaking or developing. */
function timesOf({ development, story, reports, others }: Dossier, text: Merged, now: Date): Times {
  const latest = (...times: (number | Date | null | undefined)[]): Date | null => {
    const known = times
      .filter((time) => time !== null)
      .map(Number)
      .filter(Number.isFinite);
    return known.length > 0 ? new Date(Math.min(now.getTime(), Math.max(...known))) : null;
  };
  const firstReported = (counts: (report: EventReport) => boolean): number[] =>
    text.news.map((fact) =>
      Math.min(
        ...reportsBehind(fact, reports)
          .filter(counts)
          .map(({ at }) => at)
      )
    );

  const publishedAt = development.happenedAt;
  // An edit is no new report, and an undated one may be of any age.
  const dated = firstReported(
    ({ id, hasTrustedDate }) => hasTrustedDate && !(id in development.drafted)
  );
  const isFirst = !story && others.length === 0;
  const developedAt = latest(
    story?.developedAt,
    ...dated.filter((time) => !isFirst || time > publishedAt.getTime() + LATE_FACT_MS)
  );
  const corrected = text.corrections.map(({ correctedAt }) => Date.parse(correctedAt));
  return {
    publishedAt,
    developedAt,
    newsAt: latest(story?.newsAt, ...dated),
    updatedAt:
      latest(publishedAt, story?.updatedAt, ...firstReported(() => true), ...corrected) ??
      publishedAt,
  };
}

/** Writes a development's story. One with too few facts is hidden. Returns whether it is shown. */
export async function saveStory(
  db: Database,
  dossier: Dossier,
  text: Merged,
  category: string,
  now: Date
): Promise<boolean> {
  const { development, story, reports, others } = dossier;
  const { scope, country, arrivals, filed } = development.assessment;
  const isShown = text.facts.length >= LIMITS.minFacts;
  const earlier = others.findLast(
    (other) => other.story.publishedAt < development.happenedAt && !other.story.withdrawnAt
  );
  const isRestored = isShown && development.status === 'lapsed';
  const columns = storable(columnsOf(text, reports));
  const listed = reports.filter(({ url }) => columns.sources.some((source) => source.url === url));
  const row: StoryRow = {
    id: development.id,
    ...columns,
    ...timesOf(dossier, text, now),
    category: settleCategory(category, filed),
    ...(story && scope === 'local'
      ? { scope: story.scope, country: story.country }
      : { scope: scope === 'global' ? scope : 'national', country }),
    significance: significanceOf(development.score),
    independentSources: Math.max(arrivals.length, independentReports(listed).length),
    follows: story ? story.follows : (earlier?.story.id ?? null),
    withdrawnAt: isRestored ? null : (story?.withdrawnAt ?? (isShown ? null : now)),
  };
  // Any write to a story empties the API's caches.
  if (!isDeepStrictEqual(row, story))
    await db.insert(stories).values(row).onConflictDoUpdate({ target: stories.id, set: row });
  return isShown;
}
