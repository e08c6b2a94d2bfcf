import { coveredCountries } from '../catalog/catalog.ts';
import { noteHistory } from '../editing/history.ts';
import { significanceOf } from '../editing/significance.ts';
import { chooseThread, NO_THREAD } from '../editing/threads.ts';
import { saveStory } from '../publishing/saveStory.ts';
import { SetupError } from '../setupError.ts';
import { changeStory, sameText } from './changeStory.ts';

import type { ThreadColumns } from '../editing/threads.ts';
import type { Desk } from '../services.ts';
import type { PinnedLabels, StoryRecord } from '../storage/schema/storyRecords.ts';
import type { Dossier } from '../writing/dossier.ts';

/** What is left out stays as it is. `thread` is a title, and null means none. */
export type NewLabels = Omit<PinnedLabels, keyof ThreadColumns> & { thread?: string | null };

async function threadFor(
  { db }: Desk,
  dossier: Dossier,
  title: string | null
): Promise<ThreadColumns> {
  if (title === null) return NO_THREAD;
  const thread = await chooseThread(db, title, undefined, dossier.reports);
  if (thread.threadId) return thread;
  throw new SetupError(
    `"${title}" names no thread, and cannot start one. A new title is a few plain words about the story's reports.`
  );
}

/** The record's columns with these labels set and pinned. Refuses labels that no reader would get. */
export async function pinLabels(
  desk: Desk,
  dossier: Dossier,
  { thread, ...labels }: NewLabels
): Promise<Partial<StoryRecord>> {
  const { record, reports } = dossier;
  const pinnedLabels: PinnedLabels = {
    ...record.pinnedLabels,
    // These two say together who gets the story, so the editor must not change one of them.
    ...(('scope' in labels || 'country' in labels) && {
      scope: record.scope,
      country: record.country,
    }),
    ...labels,
    ...(thread !== undefined && (await threadFor(desk, dossier, thread))),
  };
  const labelled = { ...record, ...pinnedLabels };
  const covered = coveredCountries(desk.catalog);
  if (labelled.scope === 'national' && !covered.includes(labelled.country ?? '')) {
    throw new SetupError(
      `National news needs a covered country (${covered.join(', ') || 'there is none'}). Give --country, or --scope global.`
    );
  }
  const significance = significanceOf(labelled, reports, desk.catalog);
  return { ...pinnedLabels, pinnedLabels, significance };
}

export function relabelStory(context: Desk, id: string, labels: NewLabels): Promise<void> {
  return changeStory(context, id, async (desk, dossier) => {
    await saveStory(desk, dossier, await pinLabels(desk, dossier, labels), sameText(dossier));
    const told = Object.entries(labels).map(([name, value]) => `${name} ${value ?? 'none'}`);
    await noteHistory(desk, id, `The operator relabelled it: ${told.join(', ')}.`);
  });
}
