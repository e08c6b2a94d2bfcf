import { isDeepStrictEqual } from 'node:util';

import { eq, inArray } from 'drizzle-orm';

import { bulkUpsert } from '../../storage/bulkUpsert.ts';
import { developments, events } from '../../storage/schema/events.ts';
import { reportsWithNews } from '../drafting/chooseReports.ts';
import { queued } from '../drafting/queue.ts';
import { loadReports, revisionsOf } from '../eventReports.ts';
import { withEventsLocked } from '../lockEvents.ts';
import { knowledgeOf } from '../novelty.ts';
import { assess, isMajor, isWide } from '../ranking/assess.ts';
import { readPress } from '../ranking/press.ts';
import { independentReports } from '../ranking/reprints.ts';
import { isAdmitted, splitEvent } from './splitEvent.ts';

import type { Context } from '../../services.ts';
import type { Development } from '../../storage/schema/events.ts';
import type { EventReport } from '../eventReports.ts';
import type { Press } from '../ranking/press.ts';
import type { Part } from './splitEvent.ts';

const EVENTS_PER_PASS = 300;
/** A widely reported story waits for this share of its newsrooms to give the same further news. */
const REDRAFT_SHARE = 0.2;

/** An admitted development whose reports have changed, with what must now be done about it. */
function withWorkDue(
  development: Development,
  reports: EventReport[],
  siblings: Development[],
  now: Date
): Development {
  const { status, task, score, failures, assessment } = development;
  const needsCheck = status === 'published' || status === 'lapsed';
  if (task)
    return { ...development, needsCheck, ...(isMajor(score) && failures === 0 && { dueAt: now }) };
  if (!needsCheck) return development;

  const news = reportsWithNews({ development, reports, knowledge: knowledgeOf(siblings) });
  const needed = isWide(assessment) ? Math.max(2, REDRAFT_SHARE * assessment.arrivals.length) : 1;
  return {
    ...development,
    needsCheck,
    ...(independentReports(news).length >= needed && queued(score, now)),
  };
}

/** The development as its reports now make it, or nothing if they have not changed. */
function revise(
  part: Part,
  eventId: number,
  siblings: Development[],
  press: Press,
  now: Date
): Development[] {
  const { id, stored } = part;
  const reports = revisionsOf(part.reports);
  if (isDeepStrictEqual(reports, stored?.reports)) return [];
  const [first] = part.reports;
  if (!first)
    return stored ? [{ ...stored, reports, needsCheck: stored.status === 'published' }] : [];

  const assessment = assess(part.reports, press, part.earlier);
  const { unfit, scope, country, score } = assessment;
  const weighed = {
    reports,
    assessment,
    score,
    pool: unfit ? null : scope === 'global' ? scope : country,
  };
  if (stored && isAdmitted(stored))
    return [withWorkDue({ ...stored, ...weighed }, part.reports, siblings, now)];
  const unwritten = {
    needsCheck: false,
    checked: {},
    drafted: {},
    queuedAt: null,
    dueAt: null,
    failures: 0,
  };
  const status = stored?.status ?? (unfit ? 'passed-over' : 'new');
  return [
    {
      id,
      eventId,
      status,
      task: unfit ? null : 'judge',
      happenedAt: new Date(first.at),
      ...weighed,
      ...unwritten,
    },
  ];
}

/** Brings the developments of some changed events up to date. */
export function reviewEvents(context: Context): Promise<void> {
  return withEventsLocked(context.db, async (db) => {
    const oldest = db
      .select({ id: events.id })
      .from(events)
      .where(eq(events.needsReview, true))
      .orderBy(events.lastAt)
      .limit(EVENTS_PER_PASS);
    const changed = await db
      .update(events)
      .set({ needsReview: false })
      .where(inArray(events.id, oldest))
      .returning({ id: events.id, lastAt: events.lastAt });
    if (changed.length === 0) return;

    const ids = changed.map(({ id }) => id);
    const press = await readPress(
      context,
      db,
      changed.map(({ lastAt }) => lastAt.getTime())
    );
    const reports = await loadReports(db, ids);
    const stored = await db.select().from(developments).where(inArray(developments.eventId, ids));
    const storedByEvent = Map.groupBy(stored, ({ eventId }) => eventId);

    const gone = new Set(stored.map(({ id }) => id));
    const revised = ids.flatMap((eventId) => {
      const siblings = storedByEvent.get(eventId) ?? [];
      return splitEvent(reports.get(eventId) ?? [], siblings).flatMap((part) => {
        gone.delete(part.id);
        return revise(part, eventId, siblings, press, context.now());
      });
    });

    if (gone.size > 0) await db.delete(developments).where(inArray(developments.id, [...gone]));
    await bulkUpsert(db, developments, revised);
  });
}
