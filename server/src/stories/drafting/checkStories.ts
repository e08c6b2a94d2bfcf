import { desc, eq } from 'drizzle-orm';

import { developments } from '../../storage/schema/events.ts';
import { canCheckMeaning } from '../meaningProbe.ts';
import { canBeFilledOut } from './chooseReports.ts';
import { commit } from './commit.ts';
import { composeStory } from './composeStory.ts';
import { loadDossiers } from './dossier.ts';
import { queued } from './queue.ts';
import { recheckText } from './recheckText.ts';

import type { Context } from '../../services.ts';
import type { Change } from './commit.ts';
import type { Dossier } from './dossier.ts';

const STORIES_PER_PASS = 20;

const redraftAt = (now: Date) => ({ task: 'draft', queuedAt: now, dueAt: now }) as const;

async function checkStory(context: Context, dossier: Dossier): Promise<Change> {
  const { story } = dossier;
  if (!story) return { dossier, columns: { needsCheck: false, task: null } };

  const text = await recheckText(context, dossier, story);
  const now = context.now();
  const change = composeStory(dossier, { ...text, news: [] }, story.category, now);
  const lost = text.corrections.slice(story.corrections.length);
  if (lost.length === 0) {
    const redraft = canBeFilledOut(dossier) && queued(dossier.development.score, now);
    return { ...change, columns: { ...change.columns, ...redraft } };
  }
  return {
    ...change,
    columns: { ...change.columns, ...redraftAt(now) },
    decision: {
      outcome: 'Corrected',
      detail:
        change.columns.status === 'published'
          ? 'a source was edited.'
          : 'a source was edited, and the story is hidden until it has enough facts.',
      refusals: lost.map(({ previous }) => ({
        text: previous,
        reason: 'No source says this any more.',
      })),
    },
  };
}

/** Holds some stories against their new and edited reports. It goes on while drafting cannot. */
export async function checkStories(context: Context): Promise<void> {
  const { db, log, signal } = context;
  const due = await db
    .select()
    .from(developments)
    .where(eq(developments.needsCheck, true))
    .orderBy(desc(developments.score))
    .limit(STORIES_PER_PASS);
  for (const dossier of due.length > 0 ? await loadDossiers(db, due) : []) {
    if (signal.aborted) return;
    try {
      await commit(context, await checkStory(context, dossier));
    } catch (err) {
      if (!(await canCheckMeaning(context))) return;
      // The fault lies with this story. A redraft checks it too, and backs off if it fails.
      const { id, task } = dossier.development;
      log.warn({ err, story: id }, 'cannot check a story against its sources');
      await commit(context, {
        dossier,
        columns: { needsCheck: false, ...(!task && redraftAt(context.now())) },
      });
    }
  }
}
