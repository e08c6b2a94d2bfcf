import { isDeepStrictEqual } from 'node:util';

import { DAY_MS } from '@evenbrief/core/contract/time';
import { and, between, countDistinct, eq, inArray, ne } from 'drizzle-orm';

import { coveredCountries } from '../../feeds/catalog.ts';
import { excluded } from '../../storage/excluded.ts';
import { articles } from '../../storage/schema/articles.ts';
import { developments, events } from '../../storage/schema/events.ts';
import { reportsWithNews } from '../drafting/chooseReports.ts';
import { queued } from '../drafting/queue.ts';
import { loadReports, revisionsOf } from '../eventReports.ts';
import { withEventsLocked } from '../lockEvents.ts';
import { knowledgeOf } from '../novelty.ts';
import { assess } from '../ranking/assess.ts';
import { independentReports } from '../ranking/reprints.ts';
import { isAdmitted, splitEvent } from './splitEvent.ts';

import type { Context } from '../../services.ts';
import type { Development } from '../../storage/schema/events.ts';
import type { EventReport } from '../eventReports.ts';
import type { Press } from '../ranking/scope.ts';
import type { Part } from './splitEvent.ts';

const EVENTS_PER_PASS = 300;
/** A widely reported story waits for this share of its newsrooms to give the same further news. */
const REDRAFT_SHARE = 0.2;

/** Counts who really published, so that dead feeds in the catalogue make no event look small. */
async function readPress({ db, catalog }: Context, times: number[]): Promise<Press> {
  const [active] = await db
    .select({
      publishers: countDistinct(articles.publisher),
      countries: countDistinct(articles.publisherCountry),
    })
    .from(articles)
    .where(
      and(
        between(
          articles.publishedAt,
          new Date(Math.min(...times) - DAY_MS),
          new Date(Math.max(...times) + DAY_MS)
        ),
        ne(articles.reach, 'local')
      )
    );
  return { publishers: 0, countries: 0, ...active, covered: coveredCountries(catalog) };
}

function needsRedraft(
  development: Development,
  reports: EventReport[],
  siblings: Development[]
): boolean {
  const { isWide, arrivals } = development.assessment;
  const news = reportsWithNews({ development, reports, knowledge: knowledgeOf(siblings) });
  return (
    independentReports(news).length >= (isWide ? Math.max(2, REDRAFT_SHARE * arrivals.length) : 1)
  );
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

  const assessment = assess(part.reports, press, part.isFollowUp);
  const { unfit, scope, country, score } = assessment;
  const weighed = {
    reports,
    assessment,
    score,
    pool: unfit ? null : scope === 'global' ? scope : country,
  };
  if (stored && isAdmitted(stored)) {
    const hasStory = stored.status === 'published' || stored.status === 'lapsed';
    const redraft =
      hasStory && !stored.task && needsRedraft({ ...stored, ...weighed }, part.reports, siblings);
    return [{ ...stored, ...weighed, needsCheck: hasStory, ...(redraft && queued(score, now)) }];
  }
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
      { ...context, db },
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
    if (revised.length > 0) {
      const set = excluded(
        'task',
        'needsCheck',
        'happenedAt',
        'pool',
        'score',
        'assessment',
        'reports',
        'queuedAt',
        'dueAt'
      );
      await db
        .insert(developments)
        .values(revised)
        .onConflictDoUpdate({ target: developments.id, set });
    }
  });
}
