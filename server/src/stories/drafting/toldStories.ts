import { DAY_MS } from '@evenbrief/core/contract/time';
import { readSentence } from '@evenbrief/core/editorial/text/terms';
import { and, between, eq, inArray, isNull, or } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';

import { stories } from '../../storage/schema/stories.ts';
import { termsOf } from '../mainThread.ts';
import { settledTerms } from '../novelty.ts';
import { isProspect } from '../prospects.ts';
import { shareOf } from '../ranking/shareOf.ts';

import type { Database } from '../../storage/database.ts';
import type { Development } from '../../storage/schema/events.ts';
import type { Wording } from '../grouping/cluster.ts';

/** A backlog is drafted in order of significance, so later stories count as told too. */
const REMEMBERED_MS = 2 * DAY_MS;

/** What a story says, in the form in which others are compared with it. */
export interface Gist {
  /** Term weights of unit length. */
  weights: ReadonlyMap<string, number>;
  said: ReadonlySet<string>;
  /** Most of it looks ahead to something. */
  isPreview: boolean;
}

export interface Told extends Gist {
  id: string;
  scope: string;
  country: string | null;
  at: Date;
  newsrooms: number;
  /** Not so if it was withdrawn, or is only about to be drafted. */
  isShown: boolean;
  significance: number;
}

const gists = new LRUCache<string, Gist>({ max: 3000 });

export function gistOf(texts: Wording[]): Gist {
  const weights = new Map<string, number>();
  for (const text of texts)
    termsOf(text).forEach((weight, term) => weights.set(term, (weights.get(term) ?? 0) + weight));
  const length = Math.hypot(...weights.values());
  weights.forEach((weight, term) => weights.set(term, weight / length));
  return {
    weights,
    said: new Set(settledTerms(texts.map(({ title }) => readSentence(title)))),
    isPreview: shareOf(texts, ({ title }) => isProspect(title)) >= 0.5,
  };
}

/** Whether one reader could meet both in the same few days. */
export function isNear(
  { assessment, happenedAt }: Development,
  told: Omit<Told, keyof Gist>
): boolean {
  return (
    Math.abs(told.at.getTime() - happenedAt.getTime()) <= REMEMBERED_MS &&
    (told.scope === 'global' || told.country === assessment.country)
  );
}

/** The stories that are near any of these developments. */
export async function loadTold(db: Database, wanted: Development[]): Promise<Told[]> {
  if (wanted.length === 0) return [];
  const { id, scope, country, publishedAt, updatedAt, headline, facts, sources } = stories;
  const surroundings = wanted.map(({ happenedAt, assessment }) =>
    and(
      between(
        publishedAt,
        new Date(happenedAt.getTime() - REMEMBERED_MS),
        new Date(happenedAt.getTime() + REMEMBERED_MS)
      ),
      or(eq(scope, 'global'), eq(country, assessment.country ?? ''))
    )
  );
  const near = await db
    .select({
      id,
      scope,
      country,
      updatedAt,
      significance: stories.significance,
      isShown: isNull(stories.withdrawnAt).mapWith(Boolean),
      at: publishedAt,
      newsrooms: stories.independentSources,
    })
    .from(stories)
    .where(or(...surroundings));

  const keys = new Map(
    near.map((row) => [row.id, `${row.id} ${row.updatedAt.getTime()} ${row.newsrooms}`])
  );
  const unread = [...keys].flatMap(([storyId, key]) => (gists.get(key) ? [] : storyId));
  const rows =
    unread.length > 0
      ? await db.select({ id, headline, facts, sources }).from(stories).where(inArray(id, unread))
      : [];
  for (const row of rows) {
    const lines = [row.headline, ...row.facts, ...row.sources.map(({ title }) => title)];
    gists.set(keys.get(row.id) ?? '', gistOf(lines.map((title) => ({ title, text: '' }))));
  }
  return near.flatMap((row) => {
    const gist = gists.get(keys.get(row.id) ?? '');
    return gist ? { ...row, ...gist } : [];
  });
}
