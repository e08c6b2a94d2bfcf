import { everyLineOf } from '@evenbrief/core/editorial/cards';
import { and, desc, eq, isNull, lt } from 'drizzle-orm';

import { countryZone } from '../catalog/countryZone.ts';
import { loadReports } from '../editing/storyReports.ts';
import { stories } from '../storage/schema/stories.ts';

import type { StoryReport } from '../editing/storyReports.ts';
import type { Database } from '../storage/database.ts';
import type { StoryRow } from '../storage/schema/stories.ts';
import type { StoryRecord } from '../storage/schema/storyRecords.ts';
import type { Commission } from '@evenbrief/core/editorial/prompt';
import type { Card, CheckedStory, Refusal, Report } from '@evenbrief/core/editorial/types';

const REPORTS_PER_ASSIGNMENT = 30;

/** A story as it stood when slow work on it began. */
export interface Dossier {
  record: StoryRecord;
  reports: StoryReport[];
  story: StoryRow | undefined;
}

/** What the writer made of a story. `checked` is undefined if the checks refused its draft. */
export interface Draft {
  dossier: Dossier;
  checked: CheckedStory | undefined;
  refusals: Refusal[];
}

export async function loadDossier(db: Database, record: StoryRecord): Promise<Dossier> {
  const [story] = await db.select().from(stories).where(eq(stories.id, record.id));
  return { record, story, reports: await loadReports(db, record.id) };
}

export function cardOf(card: Card): Required<Card> {
  const { headline, headlineEvidence, facts, evidence, spareLines = [] } = card;
  return { headline, headlineEvidence, facts, evidence, spareLines };
}

/** The published card that the next draft builds on. Undefined if the story is written afresh. */
export function cardSoFar({ record, story }: Dossier): Card | undefined {
  return story && record.state === 'published' && !record.isOrdered ? cardOf(story) : undefined;
}

export const quotedUrls = (card: Card): Set<string> =>
  new Set(everyLineOf(card).flatMap(({ evidence }) => evidence.map(({ url }) => url)));

export function toReport(report: StoryReport, isNew: boolean): Report {
  const { publisher, newsroom, title, text, url } = report;
  return {
    publisher,
    ...(newsroom !== publisher && { newsroom }),
    title,
    text,
    url,
    publishedAt: report.publishedAt.toISOString(),
    timeZone: countryZone(report.publisherCountry),
    isNew,
  };
}

/** What is quoted already, then the newest report of each publisher, the latest turn first. */
function chooseReports({ reports, story }: Dossier): StoryReport[] {
  const quoted = story ? quotedUrls(story) : new Set<string>();
  const newestFirst = reports.toReversed().sort((a, b) => b.turn - a.turn);
  const chosen = new Set([
    ...newestFirst.filter(({ url }) => quoted.has(url)),
    ...newestFirst.filter(
      (report) => newestFirst.find(({ publisher }) => publisher === report.publisher) === report
    ),
    ...newestFirst,
  ]);
  const kept = new Set([...chosen].slice(0, REPORTS_PER_ASSIGNMENT));
  return reports.filter((report) => kept.has(report));
}

export async function assignmentFor(db: Database, dossier: Dossier): Promise<Commission> {
  const { record, story } = dossier;
  const [background] = await db
    .select({ headline: stories.headline, facts: stories.facts })
    .from(stories)
    .where(
      and(
        eq(stories.threadId, record.threadId ?? ''),
        lt(stories.publishedAt, record.happenedAt),
        isNull(stories.withdrawnAt)
      )
    )
    .orderBy(desc(stories.publishedAt), stories.id)
    .limit(1);
  const soFar = cardSoFar(dossier);
  // Starting afresh, the writer would spend its few facts on those that cannot be published.
  const barred = story && !soFar ? record.barredLines : [];
  const isNew = ({ turn, revision, url }: StoryReport): boolean => {
    if (!soFar) return turn === record.turn;
    if (record.toldTurn < record.turn) return turn > record.toldTurn;
    // The card is being filled out, or mended after an edit.
    return revision > 1 || !quotedUrls(soFar).has(url);
  };
  return {
    maxStories: 1,
    event: record.event,
    reports: chooseReports(dossier).map((report) => toReport(report, isNew(report))),
    soFar,
    background: soFar ? undefined : background,
    ...(barred.length > 0 && {
      refused: barred.map((text) => ({ text, reason: 'Leave this out, in any wording.' })),
    }),
  };
}
