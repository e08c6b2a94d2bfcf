import { desc, eq } from 'drizzle-orm';

import { developments } from '../../storage/schema/events.ts';
import { revisionsOf } from '../eventReports.ts';
import { commit, loadDossiers, recordDecision, updateDevelopment } from './dossier.ts';
import { canCheckMeaning } from './meaningProbe.ts';
import { recheckText } from './recheckText.ts';
import { saveStory } from './saveStory.ts';

import type { Context } from '../../services.ts';
import type { Dossier } from './dossier.ts';

const STORIES_PER_PASS = 20;

const redraftAt = (now: Date) => ({ task: 'draft', queuedAt: now, dueAt: now }) as const;

async function checkStory(context: Context, dossier: Dossier): Promise<void> {
  const { story, development, reports } = dossier;
  if (!story)
    return commit(context, {
      dossier,
      write: (db) => updateDevelopment(db, development.id, { needsCheck: false, task: null }),
    });

  const text = await recheckText(context, dossier, story);
  const now = context.now();
  const lost = text.corrections.slice(story.corrections.length);
  await commit(context, {
    dossier,
    write: async (db) => {
      const isShown = await saveStory(db, dossier, { ...text, news: [] }, story.category, now);
      await updateDevelopment(db, story.id, {
        status: isShown ? 'published' : 'lapsed',
        needsCheck: false,
        checked: revisionsOf(reports),
        ...(lost.length > 0 && redraftAt(now)),
      });
      if (lost.length === 0) return;
      await recordDecision(db, story.id, now, {
        outcome: 'Corrected',
        detail: isShown
          ? 'a source was edited.'
          : 'a source was edited, and the story is hidden until it has enough facts.',
        refusals: lost.map(({ previous }) => ({
          text: previous,
          reason: 'No source says this any more.',
        })),
      });
    },
  });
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
      await checkStory(context, dossier);
    } catch (err) {
      if (!(await canCheckMeaning(context))) return;
      // The fault lies with this story. A redraft checks it too, and backs off if it fails.
      const { id, task } = dossier.development;
      log.warn({ err, story: id }, 'cannot check a story against its sources');
      await commit(context, {
        dossier,
        write: (transaction) =>
          updateDevelopment(transaction, id, {
            needsCheck: false,
            ...(!task && redraftAt(context.now())),
          }),
      });
    }
  }
}
