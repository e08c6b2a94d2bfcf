import { hash } from 'node:crypto';

import { HOUR_MS } from '@evenbrief/core/contract/time';
import { and, eq, sql } from 'drizzle-orm';

import { CONFIRMING_NEWSROOMS } from '../clusters/dueWork.ts';
import { independentReports } from '../clusters/reprints.ts';
import { isAnyOf } from '../storage/isAnyOf.ts';
import { stories } from '../storage/schema/stories.ts';
import { storyArticles, storyRecords } from '../storage/schema/storyRecords.ts';
import { survivorId } from '../storage/survivorId.ts';
import { noteHistory } from './history.ts';
import { reconsider } from './reconsider.ts';
import { LEAST_MAJOR_CONSEQUENCE } from './significance.ts';
import { loadReports } from './storyReports.ts';
import { wasPublished } from './storyStates.ts';
import { chooseThread, joinThread, NO_THREAD, threadNamed } from './threads.ts';

import type { Member } from '../clusters/members.ts';
import type { Desk } from '../services.ts';
import type { Article } from '../storage/schema/articles.ts';
import type { StoryRecord } from '../storage/schema/storyRecords.ts';
import type { Decision, Labels } from './answer.ts';
import type { StoryReport } from './storyReports.ts';
import type { ThreadColumns } from './threads.ts';

/** A turn that comes later than this is the next story of the thread. */
const UPDATE_WINDOW_MS = 12 * HOUR_MS;

/** `isAlike`: the embedder agrees that it could be about this event, so it can help confirm it. */
export type CitedReport = Member & { isAlike: boolean };

type Cited = (Article & Pick<CitedReport, 'isAlike'>)[];
type Beginning = Labels &
  ThreadColumns &
  Partial<Pick<StoryRecord, 'isSequel' | 'isUnedited' | 'barredLines'>>;

const timesOf = (cited: Cited): number[] => cited.map(({ publishedAt }) => publishedAt.getTime());

/** The operator may have merged the story while the editor was reading. */
async function findRecord({ db }: Desk, id = ''): Promise<StoryRecord | undefined> {
  const [record] = await db
    .select()
    .from(storyRecords)
    .where(eq(storyRecords.id, survivorId(id)));
  return record;
}

async function changeRecord(
  { db }: Desk,
  record: StoryRecord,
  changes: Partial<StoryRecord>
): Promise<StoryRecord> {
  const columns = { ...changes, ...record.pinnedLabels };
  await db.update(storyRecords).set(columns).where(eq(storyRecords.id, record.id));
  return { ...record, ...columns };
}

/** `turn` is given if the reports tell the record's latest turn first, with the editor's rating of it. */
export async function addReports(
  desk: Desk,
  record: StoryRecord,
  cited: Cited,
  turn?: Pick<Labels, 'consequence'>
): Promise<void> {
  const isTurn = turn !== undefined;
  const consequence = Math.min(record.consequence, (turn ?? record).consequence);
  await desk.db
    .insert(storyArticles)
    .values(
      cited.map(({ id, isAlike }) => ({
        storyId: record.id,
        articleId: id,
        turn: record.turn,
        consequence: isAlike ? consequence : 0,
      }))
    )
    // A report is cited again if an edit put a turn into it, or if no editor had read it before.
    .onConflictDoUpdate({
      target: [storyArticles.storyId, storyArticles.articleId],
      set: { turn: record.turn, consequence: sql`excluded.consequence` },
      setWhere: isTurn
        ? undefined
        : and(eq(storyArticles.consequence, 0), eq(storyArticles.turn, record.turn)),
    });
  await reconsider(desk, record, { isTurn, firstAt: new Date(Math.min(...timesOf(cited))) });
}

export async function beginStory(
  desk: Desk,
  beginning: Beginning,
  cited: Cited,
  finder = 'the editor'
): Promise<string> {
  // The same reports always give the same id, so a decision that is applied twice adds nothing.
  const versions = cited.map(({ url, revision }) => `${url} ${revision}`).sort();
  const id = hash('sha256', versions.join('\n'), 'base64url').replace(/[-_]/g, '').slice(0, 16);
  const happenedAt = new Date(Math.min(...timesOf(cited)));
  const [record] = await desk.db
    .insert(storyRecords)
    .values({ id, state: 'candidate', happenedAt, ...beginning })
    .onConflictDoNothing()
    .returning();
  if (!record) return id;
  await noteHistory(desk, id, `Found by ${finder}: ${record.event}`);
  await addReports(desk, record, cited, record);
  return id;
}

/** The story that coverage alone made of these reports while the model could not edit. */
async function uneditedStoryOf({ db }: Desk, cited: Cited): Promise<StoryRecord | undefined> {
  const articleIds = cited.map(({ id }) => id);
  const [found] = await db
    .select({ record: storyRecords })
    .from(storyRecords)
    .innerJoin(storyArticles, eq(storyArticles.storyId, storyRecords.id))
    .where(and(eq(storyRecords.isUnedited, true), isAnyOf(storyArticles.articleId, articleIds)))
    .limit(1);
  return found?.record;
}

async function applyNew(desk: Desk, beginning: Beginning, cited: Cited): Promise<void> {
  const unedited = await uneditedStoryOf(desk, cited);
  if (!unedited) return void (await beginStory(desk, beginning, cited));
  const barredLines = [...unedited.barredLines, ...(beginning.barredLines ?? [])];
  const columns = { ...beginning, barredLines, isUnedited: false, embedder: null };
  return addReports(desk, await changeRecord(desk, unedited, columns), cited, beginning);
}

/** A thread for a story and its sequel, when the editor named none. */
async function threadAfter({ db }: Desk, { id }: StoryRecord): Promise<ThreadColumns> {
  const [story] = await db
    .select({ headline: stories.headline })
    .from(stories)
    .where(and(eq(stories.id, id), sql`${stories.withdrawnAt} is null`));
  return story ? threadNamed(story.headline) : NO_THREAD;
}

/**
 * A lesser turn leaves a story's rating as it was. But an unconfirmed major claim gives way when as
 * many newsrooms report the turn, or their reports of a denial would confirm the claim.
 */
function consequenceAfter(
  { consequence }: StoryRecord,
  reports: StoryReport[],
  turn: Labels,
  cited: Cited
): number {
  const claimed = independentReports(reports.filter((each) => each.consequence >= consequence));
  const givesWay =
    consequence >= LEAST_MAJOR_CONSEQUENCE &&
    claimed.length < CONFIRMING_NEWSROOMS &&
    claimed.length <= new Set(cited.map(({ publisher }) => publisher)).size;
  return givesWay ? turn.consequence : Math.max(consequence, turn.consequence);
}

async function applyUpdate(
  desk: Desk,
  record: StoryRecord,
  labels: Labels,
  named: ThreadColumns,
  cited: Cited
): Promise<void> {
  const newestAt = Math.max(...timesOf(cited));
  const isInWindow = Math.abs(newestAt - record.happenedAt.getTime()) <= UPDATE_WINDOW_MS;
  const reports = await loadReports(desk.db, record.id);
  const isEdit = cited.every(
    ({ id, revision }) => revision > 1 && reports.some((report) => report.id === id)
  );

  if (wasPublished(record.state) && !isInWindow && !isEdit) {
    const thread = named.threadId ? named : await threadAfter(desk, record);
    await joinThread(desk.db, record.id, thread);
    return applyNew(
      desk,
      { ...labels, ...thread, isSequel: true, barredLines: record.barredLines },
      cited
    );
  }

  // A backlog is read backwards, and an earlier state must not replace a later one.
  const presentFrom = reports.find(({ turn }) => turn === record.turn)?.publishedAt.getTime() ?? 0;
  if (newestAt < presentFrom && !isEdit) return addReports(desk, record, cited);

  const updated = await changeRecord(desk, record, {
    event: labels.event,
    consequence: consequenceAfter(record, reports, labels, cited),
    // Readers' mutes and scope must not lose a story that they have been shown.
    ...(wasPublished(record.state) ? {} : { category: labels.category, country: labels.country }),
    scope: wasPublished(record.state) && record.scope === 'global' ? 'global' : labels.scope,
    ...(record.threadId ? {} : named),
    turn: record.turn + 1,
    embedder: null,
  });
  await noteHistory(desk, record.id, `A turn: ${labels.event}`);
  return addReports(desk, updated, cited, labels);
}

/** Carries out a decision that concerns a story. Call it with the newsroom locked. */
export async function applyDecision(desk: Desk, decision: Decision<CitedReport>): Promise<void> {
  if (!('storyId' in decision)) return;
  const cited = decision.items;
  const record = await findRecord(desk, decision.storyId);
  if (decision.kind === 'same') return record && addReports(desk, record, cited);

  const thread = await chooseThread(desk.db, decision.thread, record, cited);
  if (decision.kind === 'update' && record) {
    return applyUpdate(desk, record, decision.labels, thread, cited);
  }
  if (record) await joinThread(desk.db, record.id, thread);
  return applyNew(desk, { ...decision.labels, ...thread }, cited);
}
