import { DAY_MS } from '@evenbrief/core/contract/time';
import { coverage, readSentence } from '@evenbrief/core/editorial/text/terms';
import { and, between, desc, eq, isNull, or, sql } from 'drizzle-orm';

import { stories } from '../../storage/schema/stories.ts';
import { weighTerms } from '../grouping/cluster.ts';
import { termLikeness } from '../grouping/likeness.ts';
import { takesTurn } from '../novelty.ts';
import { isMajor } from '../ranking/assess.ts';
import { shareOf } from '../ranking/shareOf.ts';

import type { Database } from '../../storage/database.ts';
import type { StoryRow } from '../../storage/schema/stories.ts';
import type { EventReport } from '../eventReports.ts';
import type { Dossier } from './dossier.ts';
import type { Sentence } from '@evenbrief/core/editorial/text/terms';

const SAME_TITLE_SHARE = 0.5;
const STORIES_COMPARED = 5;
/** Up to so many newsrooms, titles this like a bigger story's are more of that story. */
const SHADOW = { newsrooms: 6, likeness: 0.47 };
/** Once a country has so many world stories, another needs so many newsrooms. */
const CROWDED = { stories: 3, newsrooms: 3 };

function retells(titles: Sentence[], earlier: Pick<StoryRow, 'headline' | 'sources'>[]): boolean {
  const told = earlier
    .flatMap(({ headline, sources }) => [headline, ...sources.map(({ title }) => title)])
    .map(readSentence);
  const isOld = (title: Sentence): boolean =>
    !takesTurn(title, told) &&
    told.some(({ terms }) => coverage(title.terms, terms) > SAME_TITLE_SHARE);
  return shareOf(titles, isOld) >= 0.5;
}

function pooledTerms(titles: string[]): Map<string, number> {
  const pooled = new Map<string, number>();
  for (const [term, weight] of titles.flatMap((title) => [...weighTerms({ title, text: '' })])) {
    pooled.set(term, (pooled.get(term) ?? 0) + weight);
  }
  return pooled;
}

function shadows(titles: Sentence[], { sources }: Pick<StoryRow, 'sources'>): boolean {
  const theirs = sources.map(({ title }) => title);
  if (
    termLikeness(pooledTerms(titles.map(({ text }) => text)), pooledTerms(theirs)) < SHADOW.likeness
  )
    return false;
  const told = theirs.map(readSentence);
  return shareOf(titles, (title) => takesTurn(title, told)) <= 0.5;
}

/**
 * A large press repeats a story for days, with some fresh detail under the old news, and surrounds
 * a big one with side pieces. Gives the reason if a development's first story would be one of those.
 */
export async function whyNotToDraft(
  db: Database,
  { development, story, others }: Dossier,
  reports: EventReport[]
): Promise<string | undefined> {
  const { isLargePress, arrivals, scope, country } = development.assessment;
  if (story) return undefined;
  if (reports.length === 0) return 'the reports hold nothing new.';
  if (!isLargePress || isMajor(development.score)) return undefined;
  const titles = reports.map(({ title }) => readSentence(title));
  if (
    retells(
      titles,
      others.map((other) => other.story)
    )
  )
    return 'later reports retold it.';
  if (scope !== 'global' && arrivals.length === 1) return undefined;

  const at = development.happenedAt.getTime();
  const nearby = await db
    .select({
      id: stories.id,
      headline: stories.headline,
      sources: stories.sources,
      newsrooms: stories.independentSources,
      crowd: sql`count(*) filter (where scope = 'global' and country = ${country}) over ()`.mapWith(
        Number
      ),
    })
    .from(stories)
    .where(
      and(
        between(stories.publishedAt, new Date(at - DAY_MS), new Date(at + DAY_MS / 2)),
        country
          ? or(eq(stories.country, country), isNull(stories.country))
          : eq(stories.scope, 'global')
      )
    )
    .orderBy(desc(sql`similarity(headline, ${titles[0]?.text})`))
    .limit(STORIES_COMPARED);

  // A small story must not stand in for a much bigger one.
  const twin = nearby.find(
    (other) =>
      (2 * other.newsrooms >= arrivals.length && retells(titles, [other])) ||
      (arrivals.length <= Math.min(SHADOW.newsrooms, other.newsrooms) && shadows(titles, other))
  );
  if (twin) return `it retells story ${twin.id}.`;
  const isSidePiece =
    scope === 'global' &&
    arrivals.length < CROWDED.newsrooms &&
    (nearby[0]?.crowd ?? 0) >= CROWDED.stories;
  return isSidePiece
    ? 'few newsrooms report it, and its country already has several world stories.'
    : undefined;
}
