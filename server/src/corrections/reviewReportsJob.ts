import { LIMITS } from '@evenbrief/core/contract/limits';
import { HOUR_MS } from '@evenbrief/core/contract/time';
import { everyLineOf, linesOf, toCard } from '@evenbrief/core/editorial/cards';
import { closestFirst } from '@evenbrief/core/editorial/passages';
import { CHANCE_TERMS, proofreadCards } from '@evenbrief/core/editorial/proofread';
import { readReport } from '@evenbrief/core/editorial/readReport';
import { shorten } from '@evenbrief/core/editorial/text/shorten';
import { contentTerms, countShared } from '@evenbrief/core/editorial/text/terms';
import { ModelError } from '@evenbrief/core/model/modelClient';
import { and, eq, gte, isNotNull, sql } from 'drizzle-orm';

import { retryTime, STUCK_FAILURES } from '../clusters/dueWork.ts';
import { noteHistory } from '../editing/history.ts';
import { isServiceFailure, meteredModel } from '../models/meteredModel.ts';
import { commitIfUnchanged, saveStory, withReportsOf } from '../publishing/saveStory.ts';
import { storyReviews } from '../storage/schema/mistakes.ts';
import { storyRecords } from '../storage/schema/storyRecords.ts';
import { storable } from '../storage/storable.ts';
import { loadDossier, toReport } from '../writing/dossier.ts';
import { listUnmended } from './listings.ts';
import { mendStory, toRefusal } from './mendStory.ts';
import { nextReviews } from './reviewQueue.ts';

import type { Job, Problem } from '../jobs/job.ts';
import type { Context } from '../services.ts';
import type { Database } from '../storage/database.ts';
import type { StoryReview } from '../storage/schema/mistakes.ts';
import type { PublishedDossier } from './mendStory.ts';
import type { QueuedReview } from './reviewQueue.ts';
import type { Objection, ProofCard } from '@evenbrief/core/editorial/proofread';
import type { Line } from '@evenbrief/core/editorial/types';

const NEWEST_REPORTS = 5;

/** The card, with what the newest reports say nearest to each line beside its own passages. */
function withNewestPassages({ story, reports }: PublishedDossier): ProofCard {
  const sources = reports.map((report) => toReport(report, false));
  const newest = sources
    .slice(-NEWEST_REPORTS)
    .toReversed()
    .flatMap((source) => readReport(source).sentences);
  function withNewest(line: Line): Line {
    const { text, evidence } = line;
    const wanted = contentTerms(text);
    const further = closestFirst(
      newest.filter(({ report }) => !evidence.some(({ url }) => url === report.url)),
      ({ terms }) => countShared(wanted, terms) - CHANCE_TERMS
    )
      .slice(0, 1)
      .map((each) => ({ url: each.report.url, quote: shorten(each.text, LIMITS.quoteMaxLength) }));
    return { ...line, evidence: [...evidence, ...further] };
  }
  const headline = withNewest({ text: story.headline, evidence: story.headlineEvidence });
  const facts = linesOf(story).slice(1).map(withNewest);
  return { ...toCard(headline, facts, story.spareLines.map(withNewest)), sources };
}

async function changeReview(
  db: Database,
  id: string,
  columns: Partial<StoryReview>
): Promise<void> {
  await db.update(storyReviews).set(columns).where(eq(storyReviews.storyId, id));
}

async function actOnVerdict(
  context: Context,
  dossier: PublishedDossier,
  objections: Objection[]
): Promise<void> {
  const { id } = dossier.record;
  const readAt = context.now();
  const inAnHour = new Date(readAt.getTime() + HOUR_MS);
  // If nothing is committed below, because the story changed or the worker died, it is read again.
  await changeReview(context.db, id, { readAt, dueAt: inAnHour, failures: 0 });
  const mending = objections.length > 0 ? await mendStory(context, dossier, objections) : undefined;

  context.signal.throwIfAborted();
  await commitIfUnchanged(context, dossier, async (desk, current) => {
    const kept = everyLineOf(mending?.card ?? dossier.story).map(({ text }) => text);
    const unmended = storable(objections.filter(({ text }) => kept.includes(text)).map(toRefusal));
    const dueAt = mending?.isUnanswered && unmended.length > 0 ? inAnHour : null;
    await changeReview(desk.db, id, { dueAt, unmended });
    if (!mending) return noteHistory(desk, id, 'Proofread again after a report. No fault found.');

    await saveStory(
      desk,
      withReportsOf(dossier, current),
      { changes: current.record.changes + 1 },
      mending
    );
    const outcome = unmended.length > 0 ? 'A faulty line still stands.' : 'Corrected.';
    await noteHistory(
      desk,
      id,
      `Proofread again after a report. ${outcome}`,
      objections.map(toRefusal)
    );
  });
}

async function reviewBatch(context: Context, batch: QueuedReview[]): Promise<void> {
  const { db, signal } = context;
  const loaded = await Promise.all(batch.map(({ record }) => loadDossier(db, record)));
  const dossiers = loaded.flatMap(({ story, ...rest }) => (story ? { story, ...rest } : []));
  let verdicts: (Objection[] | null)[] = [];
  try {
    const options = { model: meteredModel(context), signal };
    verdicts = await proofreadCards(dossiers.map(withNewestPassages), options);
  } catch (error) {
    if (!(error instanceof ModelError)) throw error;
    if (isServiceFailure(error)) return;
  }

  for (const { review } of batch) {
    const index = dossiers.findIndex(({ record }) => record.id === review.storyId);
    const [dossier, objections] = [dossiers[index], verdicts[index]];
    if (dossier && objections) {
      await actOnVerdict(context, dossier, objections);
      continue;
    }
    const failures = review.failures + 1;
    const readAt = context.now();
    await changeReview(db, review.storyId, {
      failures,
      readAt,
      dueAt: retryTime(failures, readAt),
    });
  }
}

async function problems({ db }: Context): Promise<Problem[]> {
  const found: Problem[] = [];
  const unmended = (await listUnmended(db)).length;
  if (unmended > 0) {
    const message = `Reported lines that the proofreader faults and only the operator can remove: ${unmended}.`;
    found.push({ code: 'mistakes_unmended', message, delaysStories: false });
  }
  const isPublished = sql`exists (select from ${storyRecords} where id = story_id and state = 'published')`;
  const stuck = await db.$count(
    storyReviews,
    and(isNotNull(storyReviews.dueAt), gte(storyReviews.failures, STUCK_FAILURES), isPublished)
  );
  if (stuck > 0) {
    const message = `Reported stories that get no verdict: ${stuck}. They are tried again every hour.`;
    found.push({ code: 'reviews_failing', message, delaysStories: false });
  }
  return found;
}

/** Has each story that readers report proofread again, and mends what the proofreader objects to. */
export const reviewReportsJob: Job = {
  name: 'review-reports',
  problems,
  isDue: async (context) => (await nextReviews(context)).length > 0,

  async run(context) {
    for (let batch; !context.signal.aborted && (batch = await nextReviews(context)).length > 0;) {
      await reviewBatch(context, batch);
    }
  },
};
