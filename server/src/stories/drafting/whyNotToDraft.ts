import { DAY_MS } from '@evenbrief/core/contract/time';
import { splitSentences } from '@evenbrief/core/editorial/text/sentences';
import { coverage, readSentence } from '@evenbrief/core/editorial/text/terms';
import { and, between, desc, eq, inArray, isNull, or, sql } from 'drizzle-orm';

import { articles } from '../../storage/schema/articles.ts';
import { developments, eventArticles } from '../../storage/schema/events.ts';
import { stories } from '../../storage/schema/stories.ts';
import { termLikeness } from '../grouping/likeness.ts';
import { termsOf } from '../mainThread.ts';
import { takesTurn } from '../novelty.ts';
import { isMajor } from '../ranking/assess.ts';
import { shareOf } from '../ranking/shareOf.ts';

import type { Database } from '../../storage/database.ts';
import type { StoryRow } from '../../storage/schema/stories.ts';
import type { EventReport } from '../eventReports.ts';
import type { Wording } from '../mainThread.ts';
import type { Dossier } from './dossier.ts';
import type { Sentence } from '@evenbrief/core/editorial/text/terms';

const SAME_TITLE_SHARE = 0.5;
const STORIES_COMPARED = 8;
/** Up to so many newsrooms, reports this like a bigger story's are more of that story. */
const SHADOW = { newsrooms: 6, titles: 0.47, texts: 0.5 };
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

function pooledTerms(reports: Wording[]): Map<string, number> {
  const pooled = new Map<string, number>();
  for (const [term, weight] of reports.flatMap((report) => [...termsOf(report)])) {
    pooled.set(term, (pooled.get(term) ?? 0) + weight);
  }
  return pooled;
}

const titlesOf = (reports: Wording[]): Wording[] =>
  reports.map(({ title }) => ({ title, text: '' }));

function shadows(ours: Wording[], theirs: Wording[]): boolean {
  const isAlike =
    termLikeness(pooledTerms(titlesOf(ours)), pooledTerms(titlesOf(theirs))) >= SHADOW.titles ||
    termLikeness(pooledTerms(ours), pooledTerms(theirs)) >= SHADOW.texts;
  if (!isAlike) return false;
  // A later title often lifts its figure or turn from the first reports' opening lines.
  const told = theirs
    .flatMap(({ title, text }) => [title, ...splitSentences(text).slice(0, 1)])
    .map(readSentence);
  return shareOf(ours, ({ title }) => takesTurn(readSentence(title), told)) <= 0.5;
}

/** The articles behind each story, by its id. */
async function loadSources(
  db: Database,
  told: Pick<StoryRow, 'id' | 'sources'>[]
): Promise<Map<string, Wording[]>> {
  if (told.length === 0) return new Map();
  const rows = await db
    .select({ id: developments.id, title: articles.title, text: articles.text })
    .from(developments)
    .innerJoin(eventArticles, eq(eventArticles.eventId, developments.eventId))
    .innerJoin(articles, eq(articles.id, eventArticles.articleId))
    .where(
      or(
        ...told.map(({ id, sources }) =>
          and(
            eq(developments.id, id),
            inArray(
              articles.url,
              sources.map(({ url }) => url)
            )
          )
        )
      )
    );
  return Map.groupBy(rows, ({ id }) => id);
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
        // Two stories of one event abroad can be filed under two of its countries.
        or(
          country ? eq(stories.country, country) : undefined,
          scope === 'global' ? eq(stories.scope, 'global') : isNull(stories.country)
        )
      )
    )
    .orderBy(desc(sql`similarity(headline, ${titles[0]?.text})`))
    .limit(STORIES_COMPARED);

  const bigger = await loadSources(
    db,
    nearby.filter(({ newsrooms }) => arrivals.length <= Math.min(SHADOW.newsrooms, newsrooms))
  );
  // A small story must not stand in for a much bigger one.
  const twin = nearby.find(
    (other) =>
      (2 * other.newsrooms >= arrivals.length && retells(titles, [other])) ||
      shadows(reports, bigger.get(other.id) ?? [])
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
