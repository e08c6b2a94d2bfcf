import { LIMITS } from '@evenbrief/core/contract/limits';
import { HOUR_MS } from '@evenbrief/core/contract/time';

import { revisionsOf } from '../eventReports.ts';
import { confirming } from '../novelty.ts';
import { isWide, significanceOf } from '../ranking/assess.ts';
import { settleCategory } from '../ranking/category.ts';
import { independentReports } from '../ranking/reprints.ts';
import { storable } from '../storable.ts';
import { columnsOf, reportsBehind } from './storyText.ts';

import type { StoryRow } from '../../storage/schema/stories.ts';
import type { EventReport } from '../eventReports.ts';
import type { Change } from './commit.ts';
import type { Dossier } from './dossier.ts';
import type { Merged } from './mergeDraft.ts';

/** In a backlog, a fact first reported this long after its story would have come as an update. */
const LATE_FACT_MS = HOUR_MS;

type Times = Pick<StoryRow, 'publishedAt' | 'updatedAt' | 'developedAt' | 'newsAt'>;

/** Every time comes from the reports, so that old news is never breaking or developing. */
function timesOf({ development, story, reports, others }: Dossier, text: Merged, now: Date): Times {
  function latest(before: Date | null | undefined, times: number[]): Date | null {
    const all = before ? [before.getTime(), ...times] : times;
    return all.length > 0 ? new Date(Math.min(now.getTime(), Math.max(...all))) : null;
  }
  const sources = text.news.map((fact) => reportsBehind(fact, reports));
  const isEdit = ({ id }: EventReport): boolean => id in development.drafted;
  // An edit is no new report, and an undated one may be of any age.
  const reported = sources.flatMap(
    (list) => list.find((report) => report.hasTrustedDate && !isEdit(report))?.at ?? []
  );
  // A turn can be quoted from a rolling article that keeps its early date, while others break it.
  const fresh = story ? reports.filter((report) => report.hasTrustedDate && !isEdit(report)) : [];
  reported.push(
    ...text.news.flatMap((fact) => independentReports(confirming(fact.text, fresh))[1]?.at ?? [])
  );
  const added = sources.map((list) => list.find((report) => !isEdit(report))?.at ?? now.getTime());
  const corrected = text.corrections.map(({ correctedAt }) => Date.parse(correctedAt));

  const publishedAt = development.happenedAt;
  const developsAfter = story || others.length > 0 ? 0 : publishedAt.getTime() + LATE_FACT_MS;
  return {
    publishedAt,
    updatedAt: latest(story?.updatedAt ?? publishedAt, [...added, ...corrected]) ?? publishedAt,
    developedAt: latest(
      story?.developedAt,
      reported.filter((time) => time > developsAfter)
    ),
    newsAt: latest(story?.newsAt, reported),
  };
}

/** A story that got in as national news needs more than one report from abroad to become world news. */
function placeOf({ development, story }: Dossier): Pick<StoryRow, 'scope' | 'country'> {
  const { scope, country, isLargePress, unfit } = development.assessment;
  const isUnearned =
    scope === 'global' &&
    story?.scope === 'national' &&
    isLargePress &&
    !isWide(development.assessment);
  if (story && (isUnearned || unfit)) return { scope: story.scope, country: story.country };
  return { scope: scope === 'global' ? scope : 'national', country };
}

/** Gives a development a story that was held against all its reports. With too few facts it is hidden. */
export function composeStory(
  dossier: Dossier,
  text: Merged,
  category: string,
  now: Date,
  follows?: string
): Change {
  const { development, story, reports, others } = dossier;
  const { arrivals, filed } = development.assessment;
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
    ...placeOf(dossier),
    significance: significanceOf(development.score),
    independentSources: Math.max(arrivals.length, independentReports(listed).length),
    follows: story ? story.follows : (earlier?.story.id ?? follows ?? null),
    withdrawnAt: isRestored ? null : (story?.withdrawnAt ?? (isShown ? null : now)),
  };
  const status = isShown ? 'published' : 'lapsed';
  return {
    dossier,
    story: row,
    columns: { status, needsCheck: false, checked: revisionsOf(reports) },
  };
}
