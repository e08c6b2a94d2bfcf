import { LIMITS } from '@evenbrief/core/contract/limits';
import { SECOND_MS } from '@evenbrief/core/contract/time';
import { readReport } from '@evenbrief/core/editorial/readReport';
import { eq } from 'drizzle-orm';
import { Histogram } from 'prom-client';

import { developments } from '../../storage/schema/events.ts';
import { revisionsOf } from '../eventReports.ts';
import { isMajor } from '../ranking/assess.ts';
import { reconsiderRunnerUp } from '../selection/admitDevelopments.ts';
import { recordDecision, updateDevelopment } from './dossier.ts';
import { keepRemainders } from './keepRemainders.ts';
import { firstText, mergeDraft } from './mergeDraft.ts';
import { recheckText } from './recheckText.ts';
import { saveStory } from './saveStory.ts';
import { textOf } from './storyText.ts';

import type { Context } from '../../services.ts';
import type { Database } from '../../storage/database.ts';
import type { Drafted } from '../../storage/schema/events.ts';
import type { StoryRow } from '../../storage/schema/stories.ts';
import type { EventReport } from '../eventReports.ts';
import type { Change, Decision, Dossier } from './dossier.ts';
import type { CheckedStory, Refusal } from '@evenbrief/core/editorial/types';

/** The model reads so many of the reports that it is given. */
const REPORTS_READ = 6;
const DONE = { task: null, dueAt: null, failures: 0 } as const;

const waitSeconds = new Histogram({
  name: 'evenbrief_story_wait_seconds',
  help: 'From the admission of an event to the publication of its story',
  labelNames: ['major'],
  buckets: [10, 120, 900, 3600],
});

interface Draft {
  /** The reports that the model was given, best first. */
  given: EventReport[];
  checked: CheckedStory | undefined;
  refusals: Refusal[];
  /** Why the model was not asked at all. */
  declined: string | undefined;
}

function markDrafted({ development, reports }: Dossier, { given, checked }: Draft): Drafted {
  const read = new Set(
    [...given.slice(0, REPORTS_READ), ...(checked?.sources ?? [])].map(({ url }) => url)
  );
  const marks = reports.map((report) => {
    const before = development.drafted[report.id]?.terms ?? [];
    const terms = [
      ...new Set([...before, ...(checked && read.has(report.url) ? readReport(report).terms : [])]),
    ];
    return [report.id, { revision: report.revision, terms }];
  });
  return Object.fromEntries(marks) as Drafted;
}

async function update(
  context: Context,
  dossier: Dossier,
  story: StoryRow,
  draft: Draft
): Promise<Change> {
  const current = await recheckText(context, dossier, story);
  const now = context.now();
  const merged = draft.checked
    ? mergeDraft(current, textOf(draft.checked), dossier, now)
    : { ...current, news: [] };
  const corrected = merged.corrections.slice(story.corrections.length);
  const text = await keepRemainders(merged, corrected, dossier.reports, context.meaning);
  return {
    dossier,
    write: async (db) => {
      const isShown = await saveStory(db, dossier, text, story.category, now);
      await updateDevelopment(db, story.id, {
        ...DONE,
        status: isShown ? 'published' : 'lapsed',
        needsCheck: false,
        checked: revisionsOf(dossier.reports),
        drafted: markDrafted(dossier, draft),
      });
      await recordDecision(db, story.id, now, {
        outcome:
          corrected.length > 0 ? 'Corrected' : text.news.length > 0 ? 'Updated' : 'Unchanged',
        detail: `redrafted. New facts: ${text.news.length}. Corrections: ${corrected.length}.`,
        refusals: draft.refusals,
      });
    },
  };
}

/** A development that proves to hold no new fact gives its reports to the story before it. */
async function foldInto(
  db: Database,
  { development }: Dossier['others'][number],
  dossier: Dossier,
  draft: Draft
): Promise<void> {
  await db.delete(developments).where(eq(developments.id, dossier.development.id));
  await updateDevelopment(db, development.id, {
    needsCheck: development.status === 'published',
    reports: { ...development.reports, ...dossier.development.reports },
    drafted: { ...development.drafted, ...markDrafted(dossier, draft) },
  });
}

async function publishFirst(
  db: Database,
  dossier: Dossier,
  draft: Draft,
  now: Date
): Promise<void> {
  const { development, others, reports } = dossier;
  const { checked, given, refusals, declined } = draft;
  const record = (id: string, outcome: Decision['outcome'], detail: string): Promise<void> =>
    recordDecision(db, id, now, { outcome, detail, refusals });
  // After a failure the model gets fewer reports, and the rest may yet become sources.
  const wasCutDown = development.failures > 0;
  const text = checked && firstText(textOf(checked), dossier);
  const nearest =
    others.findLast(({ story }) => story.publishedAt < development.happenedAt) ?? others[0];

  if (text && text.news.length > 0 && text.facts.length >= LIMITS.minFacts) {
    await saveStory(db, dossier, text, checked.category, now);
    await updateDevelopment(db, development.id, {
      ...DONE,
      status: 'published',
      needsCheck: wasCutDown,
      checked: revisionsOf(wasCutDown ? given : reports),
      drafted: markDrafted(dossier, draft),
    });
    await record(development.id, 'Published', `${text.facts.length} facts passed the checks.`);
    const waited = (now.getTime() - (development.queuedAt ?? now).getTime()) / SECOND_MS;
    waitSeconds.observe({ major: String(isMajor(development.score)) }, waited);
    return;
  }
  if (nearest && (text || declined)) {
    await foldInto(db, nearest, dossier, draft);
    await record(
      nearest.story.id,
      'Unchanged',
      declined ?? 'later reports held too little that is new for another story.'
    );
  } else {
    await updateDevelopment(db, development.id, { ...DONE, status: 'refused' });
    await record(
      development.id,
      'Refused',
      declined ??
        (refusals.length > 0 ? 'too few facts passed the checks.' : 'the model wrote no story.')
    );
  }
  await reconsiderRunnerUp(db, development);
}

/** What publishes, updates or refuses a story, given what the model and the checks made of it. */
export async function changeFromDraft(
  context: Context,
  dossier: Dossier,
  draft: Draft
): Promise<Change> {
  return dossier.story
    ? update(context, dossier, dossier.story, draft)
    : { dossier, write: (db) => publishFirst(db, dossier, draft, context.now()) };
}
