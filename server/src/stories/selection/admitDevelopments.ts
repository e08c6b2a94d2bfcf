import { LIMITS } from '@evenbrief/core/contract/limits';
import { DAY_MS } from '@evenbrief/core/contract/time';
import { and, between, count, desc, eq, gt, inArray, ne, or, sql } from 'drizzle-orm';

import { bulkInsert } from '../../storage/bulkInsert.ts';
import { bulkUpsert } from '../../storage/bulkUpsert.ts';
import { developments, events, storyDecisions } from '../../storage/schema/events.ts';
import { queued } from '../drafting/queue.ts';
import { withEventsLocked } from '../lockEvents.ts';
import { significanceOf } from '../ranking/assess.ts';
import { judge } from './judge.ts';
import { isAdmitted } from './splitEvent.ts';

import type { Context } from '../../services.ts';
import type { Database } from '../../storage/database.ts';
import type { Development } from '../../storage/schema/events.ts';
import type { Contender, Verdict } from './judge.ts';
import type { SQL } from 'drizzle-orm';

const CANDIDATES_PER_PASS = 2000;

type Pools = Map<string | null, (Contender & { id: string })[]>;

/** The hours of their pools in which these candidates can have rivals. */
function surroundingsOf(candidates: Development[]): SQL | undefined {
  const byPoolAndDay = Map.groupBy(
    candidates,
    ({ pool, happenedAt }) => `${pool} ${Math.floor(happenedAt.getTime() / DAY_MS)}`
  );
  const spans = byPoolAndDay.values().map((group) => {
    const times = group.map(({ happenedAt }) => happenedAt.getTime());
    return and(
      eq(developments.pool, group[0]?.pool ?? ''),
      between(
        developments.happenedAt,
        new Date(Math.min(...times) - DAY_MS),
        new Date(Math.max(...times) + DAY_MS / 2)
      )
    );
  });
  return or(...spans);
}

async function loadPools(db: Database, candidates: Development[]): Promise<Pools> {
  const { id, pool, happenedAt, score, status } = developments;
  const at = sql<number>`round(date_part('epoch', ${happenedAt}) * 1000)`;
  const newsrooms = sql<number>`jsonb_array_length(${developments.assessment} -> 'arrivals')`;
  const rows = await db
    .select({ id, pool, at, score, status, newsrooms })
    .from(developments)
    .where(and(surroundingsOf(candidates), ne(status, 'refused')))
    .orderBy(desc(score), id);
  const contenders = rows.map((row) => ({ ...row, isAdmitted: isAdmitted(row) }));
  return Map.groupBy(contenders, (contender) => contender.pool);
}

/** The date of the report that got it in or, in a backlog, of the one that would have. */
function admissionTime(
  { status, assessment: { arrivals } }: Development,
  verdict: Verdict
): number {
  return Math.max(...(status === 'new' ? arrivals.slice(0, verdict.newsroomsNeeded) : arrivals));
}

async function admit(
  db: Database,
  winners: { candidate: Development; verdict: Verdict }[],
  now: Date
): Promise<void> {
  if (winners.length === 0) return;
  const rows = winners.map(({ candidate, verdict }): Development => ({
    ...candidate,
    ...queued(candidate.score, now),
    status: 'admitted',
    happenedAt: new Date(Math.min(now.getTime(), admissionTime(candidate, verdict))),
  }));
  const decisions = winners.map(({ candidate: { id, score, pool }, verdict }) => ({
    storyId: id,
    decidedAt: now,
    outcome: `Admitted with significance ${significanceOf(score)}, behind ${verdict.ahead} others in 24 hours of ${pool} news.`,
  }));
  await bulkUpsert(db, developments, rows);
  await db.execute(bulkInsert(storyDecisions, decisions));

  // A story's twelve hours now have their place, which can take in reports of its event's other parts.
  const divided = db
    .select({ id: developments.eventId })
    .from(developments)
    .where(
      inArray(
        developments.eventId,
        rows.map(({ eventId }) => eventId)
      )
    )
    .groupBy(developments.eventId)
    .having(gt(count(), 1));
  await db.update(events).set({ needsReview: true }).where(inArray(events.id, divided));
}

/** Admits or passes over some waiting developments, oldest first, as if they had come one by one. */
export function admitDevelopments(context: Context): Promise<void> {
  return withEventsLocked(context.db, async (db) => {
    const now = context.now();
    const candidates = await db
      .select()
      .from(developments)
      .where(eq(developments.task, 'judge'))
      .orderBy(developments.happenedAt, desc(developments.score), developments.id)
      .limit(CANDIDATES_PER_PASS);
    if (candidates.length === 0) return;

    const pools = await loadPools(db, candidates);
    const contenders = new Map([...pools.values()].flat().map((each) => [each.id, each]));
    const dividedAnew = new Set<number>();
    const winners = [];
    const passedOver = [];
    for (const candidate of candidates) {
      if (dividedAnew.has(candidate.eventId)) continue;
      const at = candidate.happenedAt.getTime();
      const contender = contenders.get(candidate.id) ?? {
        at,
        score: candidate.score,
        newsrooms: candidate.assessment.arrivals.length,
        isAdmitted: false,
      };
      const verdict = judge(
        contender,
        pools.get(candidate.pool) ?? [],
        now.getTime(),
        candidate.assessment.isSlight
      );
      if (verdict.isAdmitted && at > now.getTime() - LIMITS.serverDays * DAY_MS) {
        contender.isAdmitted = true;
        dividedAnew.add(candidate.eventId);
        winners.push({ candidate, verdict });
      } else passedOver.push(candidate.id);
    }
    await admit(db, winners, now);
    if (passedOver.length === 0) return;
    await db
      .update(developments)
      .set({ status: 'passed-over', task: null })
      .where(inArray(developments.id, passedOver));
  });
}
