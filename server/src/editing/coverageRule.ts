import { and, desc, eq, gt, gte, isNotNull } from 'drizzle-orm';

import { coveredCountries } from '../catalog/catalog.ts';
import { CONFIRMING_NEWSROOMS } from '../clusters/dueWork.ts';
import { loadMembers } from '../clusters/members.ts';
import { directionOf, nearest } from '../models/vectors.ts';
import { isAnyOf } from '../storage/isAnyOf.ts';
import { withNewsroomLocked } from '../storage/lockNewsroom.ts';
import { clusters } from '../storage/schema/clusters.ts';
import { storyArticles, storyRecords } from '../storage/schema/storyRecords.ts';
import { CLOSE } from './agenda.ts';
import { addReports, beginStory } from './applyDecision.ts';
import { NO_THREAD } from './threads.ts';

import type { NewsDay } from '../clusters/dueWork.ts';
import type { Context } from '../services.ts';
import type { Article } from '../storage/schema/articles.ts';
import type { Labels } from './answer.ts';
import type { KnownStory } from './knownStories.ts';

/** Solid news. With full coverage that stays well below an alert. */
const ASSUMED_CONSEQUENCE = 4;
const HOME_SHARE = 0.75;

export function labelsByCoverage(members: Article[], covered: string[]): Labels {
  const home = covered.find(
    (code) =>
      members.filter(
        ({ publisherCountry, reach }) => publisherCountry === code && reach !== 'global'
      ).length >=
      HOME_SHARE * members.length
  );
  return {
    event: members.at(-1)?.title ?? '',
    category: null,
    scope: home ? 'national' : 'global',
    country: home ?? null,
    consequence: ASSUMED_CONSEQUENCE,
  };
}

/**
 * For a model that cannot edit: a cluster of three newsrooms is a story, ranked by coverage alone.
 * Its articles stay unjudged, so the editor puts the labels right if it recovers.
 */
export async function applyCoverageRule(
  context: Context,
  day: NewsDay,
  known: KnownStory[]
): Promise<void> {
  const covered = coveredCountries(context.catalog);
  const stories = [...known];
  await withNewsroomLocked(context.db, async (db) => {
    const desk = { ...context, db };
    const waiting = await db
      .select()
      .from(clusters)
      .where(
        and(
          isNotNull(clusters.dueAt),
          gte(clusters.newsrooms, CONFIRMING_NEWSROOMS),
          gt(clusters.lastAt, day.from)
        )
      )
      .orderBy(desc(clusters.newsrooms), clusters.id);
    const membersById = await loadMembers(
      db,
      waiting.map(({ id }) => id)
    );

    for (const { id, vector } of waiting) {
      const members = membersById.get(id) ?? [];
      const memberIds = members.map((member) => member.id);
      const links = await db
        .select()
        .from(storyArticles)
        .where(isAnyOf(storyArticles.articleId, memberIds));
      const unlinked = members
        .filter((member) => member.verdict !== 'skip')
        .filter((member) => !links.some(({ articleId }) => articleId === member.id))
        // No editor has said what they report, so they confirm nothing.
        .map((member) => ({ ...member, isAlike: false }));
      if (unlinked.length === 0) continue;

      // With no editor to tell a turn from a retelling, a close cluster is taken for the same event.
      const direction = directionOf(vector);
      const storyId = links[0]?.storyId ?? nearest(stories, direction, CLOSE)[0]?.item.id;
      const [record] = await db
        .select()
        .from(storyRecords)
        .where(eq(storyRecords.id, storyId ?? ''));
      // Whether they belong in a story that the editor made is for the editor to say.
      if (record?.isUnedited) await addReports(desk, record, unlinked);
      if (!record && unlinked.length >= CONFIRMING_NEWSROOMS) {
        const labels = labelsByCoverage(unlinked, covered);
        const begun = await beginStory(
          desk,
          { ...labels, ...NO_THREAD, isUnedited: true },
          unlinked,
          'coverage alone'
        );
        stories.push({ id: begun, threadTitle: null, direction });
      }
    }
  });
}
