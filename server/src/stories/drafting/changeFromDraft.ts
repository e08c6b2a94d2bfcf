import { LIMITS } from '@evenbrief/core/contract/limits';
import { readReport } from '@evenbrief/core/editorial/readReport';

import { revisionsOf } from '../eventReports.ts';
import { settledTerms } from '../novelty.ts';
import { chooseCategory } from '../ranking/chooseCategory.ts';
import { composeStory } from './composeStory.ts';
import { keepRemainders } from './keepRemainders.ts';
import { firstText, mergeDraft } from './mergeDraft.ts';
import { NOTHING_NEW } from './planDrafts.ts';
import { recheckText } from './recheckText.ts';
import { textOf } from './storyText.ts';

import type { Context } from '../../services.ts';
import type { Development, Drafted } from '../../storage/schema/events.ts';
import type { StoryRow } from '../../storage/schema/stories.ts';
import type { EventReport } from '../eventReports.ts';
import type { Change } from './commit.ts';
import type { Dossier } from './dossier.ts';
import type { Kinship } from './retellings.ts';
import type { CheckedStory, Refusal } from '@evenbrief/core/editorial/types';

/** The model reads so many of the reports that it is given. */
const REPORTS_READ = 6;
const DONE = { task: null, dueAt: null, failures: 0 } as const;

interface Draft extends Kinship {
  /** The reports that the model was given, best first. */
  given: EventReport[];
  checked: CheckedStory | undefined;
  refusals: Refusal[];
}

function markDrafted({ development, reports }: Dossier, { given, checked }: Draft): Drafted {
  const read = new Set(
    [...given.slice(0, REPORTS_READ), ...(checked?.sources ?? [])].map(({ url }) => url)
  );
  const marks = reports.map((report) => {
    const before = development.drafted[report.id]?.terms ?? [];
    const terms = [
      ...new Set([
        ...before,
        ...(checked && read.has(report.url) ? settledTerms(readReport(report).sentences) : []),
      ]),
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
  const change = composeStory(dossier, text, story.category, now);
  return {
    ...change,
    columns: { ...change.columns, ...DONE, drafted: markDrafted(dossier, draft) },
    decision: {
      outcome: corrected.length > 0 ? 'Corrected' : text.news.length > 0 ? 'Updated' : 'Unchanged',
      detail: `redrafted. New facts: ${text.news.length}. Corrections: ${corrected.length}.`,
      refusals: draft.refusals,
    },
  };
}

/** A development that proves to hold no new fact gives its reports to the story before it. */
function foldInto(development: Development, dossier: Dossier, draft: Draft): Change {
  return {
    dossier,
    foldedInto: development.id,
    columns: {
      needsCheck: development.status === 'published',
      reports: { ...development.reports, ...dossier.development.reports },
      drafted: { ...development.drafted, ...markDrafted(dossier, draft) },
    },
    decision: {
      outcome: 'Unchanged',
      detail: draft.declined ?? 'later reports held too little that is new for another story.',
      refusals: draft.refusals,
    },
  };
}

async function publishFirst(context: Context, dossier: Dossier, draft: Draft): Promise<Change> {
  const { development, others } = dossier;
  const { checked, given, refusals, declined, adoptedBy, follows } = draft;
  if (adoptedBy)
    return {
      dossier,
      adoptedBy,
      columns: {},
      decision: { outcome: 'Unchanged', detail: declined ?? '' },
    };
  const text = checked && firstText(textOf(checked), dossier);

  if (text && text.news.length > 0 && text.facts.length >= LIMITS.minFacts) {
    const category = await chooseCategory(checked, given, context.embedder);
    const change = composeStory(dossier, text, category, context.now(), follows);
    const detail = `${text.facts.length} facts passed the checks.`;
    return {
      ...change,
      columns: {
        ...change.columns,
        ...DONE,
        // After a failure the model gets fewer reports, and the rest may yet become sources.
        ...(development.failures > 0 && { needsCheck: true, checked: revisionsOf(given) }),
        drafted: markDrafted(dossier, draft),
      },
      decision: { outcome: 'Published', detail, refusals },
    };
  }

  const nearest =
    others.findLast(({ story }) => story.publishedAt < development.happenedAt) ?? others[0];
  // One that merely has too few newsrooms for its news keeps its reports, and may yet get more.
  if (nearest && (text || declined === NOTHING_NEW))
    return foldInto(nearest.development, dossier, draft);
  const detail =
    declined ??
    (refusals.length > 0 ? 'too few facts passed the checks.' : 'the model wrote no story.');
  return {
    dossier,
    columns: { ...DONE, status: 'refused' },
    decision: { outcome: 'Refused', detail, refusals },
  };
}

/** What publishes, updates or refuses a story, given what the model and the checks made of it. */
export async function changeFromDraft(
  context: Context,
  dossier: Dossier,
  draft: Draft
): Promise<Change> {
  return dossier.story
    ? update(context, dossier, dossier.story, draft)
    : publishFirst(context, dossier, draft);
}
