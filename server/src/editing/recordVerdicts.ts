import { and, eq, isNull, not, sql } from 'drizzle-orm';

import { retryTime } from '../clusters/dueWork.ts';
import { loadMembers } from '../clusters/members.ts';
import { likeness } from '../models/vectors.ts';
import { isAnyOf } from '../storage/isAnyOf.ts';
import { withNewsroomLocked } from '../storage/lockNewsroom.ts';
import { clusterArticles, clusters } from '../storage/schema/clusters.ts';
import { applyDecision } from './applyDecision.ts';
import { dropUneditedStories } from './uneditedStories.ts';

import type { Member } from '../clusters/members.ts';
import type { Clocked, Context } from '../services.ts';
import type { Database } from '../storage/database.ts';
import type { ClusterRow } from '../storage/schema/clusters.ts';
import type { AgendaEntry, Item } from './agenda.ts';
import type { Decision } from './answer.ts';
import type { CitedReport } from './applyDecision.ts';
import type { KnownStory } from './knownStories.ts';

/** Two reports of one event are seldom less alike than this, and unrelated ones seldom more. */
const PLAUSIBLE_LIKENESS = 0.4;

/** Marks the reports that resemble the event, so that unrelated ones cannot make up three newsrooms. */
function withLikeness(
  decision: Decision<Member>,
  entries: AgendaEntry[],
  known: KnownStory[]
): Decision<CitedReport> {
  const directionOf = ({ clusterId }: Member) =>
    entries.find(({ cluster }) => cluster.id === clusterId)?.direction;
  const [largest] = [...Map.groupBy(decision.items, directionOf)].sort(
    ([, a], [, b]) => b.length - a.length
  );
  const event =
    decision.kind === 'same'
      ? known.find(({ id }) => id === decision.storyId)?.direction
      : largest?.[0];
  const items = decision.items.map((member) => {
    const direction = directionOf(member);
    const isAlike = !!event && !!direction && likeness(event, direction) >= PLAUSIBLE_LIKENESS;
    return { ...member, isAlike };
  });
  return { ...decision, items };
}

async function closeEntry(
  { db, now }: Clocked,
  { cluster, items, members, shownAloneFor }: AgendaEntry,
  decided: Set<number>,
  countsAsFailure: boolean
): Promise<void> {
  const hasFailed = !items.some(([{ id }]) => decided.has(id));
  const failures = hasFailed ? cluster.failures + Number(countsAsFailure) : 0;
  const unseen = await db.$count(
    clusterArticles,
    and(
      eq(clusterArticles.clusterId, cluster.id),
      isNull(clusterArticles.verdict),
      sql`(select kind from articles where id = article_id) = 'news'`
    )
  );
  const sawEverything = items.flat().length === members.length;
  await db
    .update(clusters)
    .set({
      dueAt: unseen === 0 ? null : hasFailed ? retryTime(failures, now()) : clusters.dueAt,
      failures,
      triedAt: now(),
      ...(!hasFailed && { shownAloneFor }),
      ...(!hasFailed && sawEverything && { newsroomsWhenSkipped: cluster.newsrooms }),
    })
    .where(eq(clusters.id, cluster.id));
}

/**
 * Carries out the editor's decisions in one transaction. Whatever it left undecided stays due.
 * `countsAsFailure` is false while every call is failing, which is no cluster's own fault.
 */
export function recordVerdicts(
  context: Context,
  entries: AgendaEntry[],
  known: KnownStory[],
  decisions: Decision<Item>[],
  countsAsFailure: boolean
): Promise<void> {
  return withNewsroomLocked(context.db, async (db) => {
    const desk = { ...context, db };
    const clusterIds = entries.map(({ cluster }) => cluster.id);
    const current = [...(await loadMembers(db, clusterIds)).values()].flat();
    // During the call an article may have been edited, or judged by a worker that took over.
    const isUnchanged = ({ id, revision, verdict }: Member): boolean =>
      current.some((now) => now.id === id && now.revision === revision && now.verdict === verdict);

    // The best news gets the first claim on the day's places.
    const ranked = decisions.toSorted(
      (a, b) =>
        ('labels' in b ? b.labels.consequence : 0) - ('labels' in a ? a.labels.consequence : 0)
    );
    const decided = new Set(decisions.flatMap(({ items }) => items.flat().map(({ id }) => id)));
    for (const decision of ranked) {
      const items = decision.items.flat().filter(isUnchanged);
      if (items.length === 0) continue;
      await applyDecision(desk, withLikeness({ ...decision, items }, entries, known));
      const { kind } = decision;
      const ids = items.map(({ id }) => id);
      await db
        .update(clusterArticles)
        .set({ verdict: kind === 'skip' || kind === 'wait' ? kind : 'story' })
        .where(isAnyOf(clusterArticles.articleId, ids));
    }
    await dropUneditedStories(desk, [...decided]);
    for (const entry of entries) await closeEntry(desk, entry, decided, countsAsFailure);
  });
}

/** Takes clusters out of the queue, unless they have grown since they were read. */
export async function setAside(db: Database, read: ClusterRow[]): Promise<void> {
  if (read.length === 0) return;
  const ids = read.map(({ id }) => id);
  const lastPass = Math.max(...read.map(({ pass }) => pass));
  await withNewsroomLocked(db, (transaction) =>
    transaction
      .update(clusters)
      .set({ dueAt: null })
      .where(and(isAnyOf(clusters.id, ids), not(sql`${clusters.pass} > ${lastPass}`)))
  );
}
