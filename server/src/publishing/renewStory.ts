import { LIMITS } from '@evenbrief/core/contract/limits';
import { renewEvidence } from '@evenbrief/core/editorial/renewEvidence';

import { noteHistory } from '../editing/history.ts';
import { stateAfter } from '../editing/storyStates.ts';
import { canCheckMeaning } from '../models/meaningProbe.ts';
import { cardOf, loadDossier, toReport } from '../writing/dossier.ts';
import { commitIfUnchanged, markSearched, saveStory } from './saveStory.ts';

import type { Context } from '../services.ts';
import type { StoryRecord } from '../storage/schema/storyRecords.ts';
import type { MeaningCheck } from '@evenbrief/core/editorial/types';

const SUPPORTS_NOTHING: MeaningCheck = { supports: async (pairs) => pairs.map(() => false) };

/**
 * Brings a published story in line with its reports and labels, with no call to the drafting model.
 * A new report becomes a source, and a line that an edit left unsupported goes, as a correction.
 */
export async function renewStory(context: Context, read: StoryRecord): Promise<void> {
  const dossier = await loadDossier(context.db, read);
  const published = dossier.story && cardOf(dossier.story);
  if (!published) return saveStory(context, dossier, { renewedChanges: read.changes });

  const reports = dossier.reports.map((report) =>
    toReport(report, report.searchedRevision < report.revision)
  );
  const renewed = await renewEvidence(published, reports, context.meaning).catch(async () =>
    // If the check works otherwise, these texts break it, and they must not hold up the others.
    (await canCheckMeaning(context)) ? renewEvidence(published, reports, SUPPORTS_NOTHING) : null
  );
  if (!renewed) return;

  const { card, dropped } = renewed;
  await commitIfUnchanged(context, dossier, async (desk, current) => {
    const { record } = current;
    const stands = card !== null && card.facts.length >= LIMITS.minFacts;
    // Publishers reword titles all day, so a headline that gave way to a title is no correction.
    const lost = dropped.filter((line) => !card || line !== published.headline);
    const columns = {
      renewedChanges: read.changes,
      state: stands ? record.state : stateAfter(record.state, 'lapse'),
      dueAt: record.dueAt ?? (lost.length > 0 || !stands ? desk.now() : null),
    };
    await saveStory(desk, current, columns, {
      card: card ?? { ...published, facts: [], evidence: [], spareLines: [] },
      replaced: lost.map((previous) => ({ previous, current: null })),
    });
    await markSearched(desk.db, dossier);
    const refusals = lost.map((text) => ({ text, reason: 'No source supports it any more.' }));
    if (lost.length > 0) await noteHistory(desk, record.id, 'Corrected.', refusals);
  });
}
