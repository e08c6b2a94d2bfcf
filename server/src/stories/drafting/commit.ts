import { isDeepStrictEqual } from 'node:util';

import { SECOND_MS } from '@evenbrief/core/contract/time';
import { eq, inArray } from 'drizzle-orm';
import { Histogram } from 'prom-client';

import { bulkUpsert } from '../../storage/bulkUpsert.ts';
import { developments } from '../../storage/schema/events.ts';
import { stories } from '../../storage/schema/stories.ts';
import { recordDecisions } from '../decisions.ts';
import { withEventsLocked } from '../lockEvents.ts';
import { isMajor } from '../ranking/assess.ts';
import { reconsiderRunnersUp } from '../selection/runnersUp.ts';
import { adoptReports } from './adoptReports.ts';

import type { Context } from '../../services.ts';
import type { Database } from '../../storage/database.ts';
import type { Development } from '../../storage/schema/events.ts';
import type { StoryRow } from '../../storage/schema/stories.ts';
import type { Decision } from '../decisions.ts';
import type { Dossier } from './dossier.ts';

const waitSeconds = new Histogram({
  name: 'evenbrief_story_wait_seconds',
  help: 'From the admission of an event to the publication of its story',
  labelNames: ['major'],
  buckets: [10, 120, 900, 3600],
});

/** The result of slow work on a dossier, ready to be committed. */
export interface Change {
  dossier: Dossier;
  columns: Partial<Development>;
  story?: StoryRow;
  decision?: Decision;
  /** The development that takes the dossier's place, and to which the columns and the decision go. */
  foldedInto?: string;
  /** The story of another event that takes the dossier's reports and the decision. */
  adoptedBy?: string;
}

async function write(db: Database, changes: Change[], now: Date): Promise<void> {
  // Any write to a story empties the API's caches.
  const rewritten = changes.flatMap(({ story, dossier }) =>
    story && !isDeepStrictEqual(story, dossier.story) ? story : []
  );
  await bulkUpsert(db, stories, rewritten);

  const revised: Development[] = [];
  const vacated: Development[] = [];
  const decisions = [];
  for (const { dossier, columns, decision, foldedInto, adoptedBy } of changes) {
    const { development } = dossier;
    const heir = foldedInto ?? adoptedBy;
    if (adoptedBy) await adoptReports(db, development, adoptedBy);
    else if (foldedInto) {
      await db.delete(developments).where(eq(developments.id, development.id));
      await db.update(developments).set(columns).where(eq(developments.id, foldedInto));
    } else revised.push({ ...development, ...columns });
    if (heir || columns.status === 'refused') vacated.push(development);
    if (decision) decisions.push({ ...decision, storyId: heir ?? development.id });
  }
  await bulkUpsert(db, developments, revised);
  await recordDecisions(db, decisions, now);
  await reconsiderRunnersUp(db, vacated);
}

function observeWait({ queuedAt, score }: Development, now: Date): void {
  const waitedMs = now.getTime() - (queuedAt ?? now).getTime();
  waitSeconds.observe({ major: String(isMajor(score)) }, waitedMs / SECOND_MS);
}

/**
 * Writes each change, unless its development changed meanwhile: it was withdrawn, its event merged,
 * or another worker got there first. Whatever is then still due is done again.
 */
export async function commit(context: Context, ...changes: Change[]): Promise<void> {
  if (changes.length === 0) return;
  await withEventsLocked(context.db, async (db) => {
    const now = context.now();
    const ids = changes.map(({ dossier }) => dossier.development.id);
    const current = await db.select().from(developments).where(inArray(developments.id, ids));
    const standing = changes.filter(({ dossier: { development } }) =>
      isDeepStrictEqual(
        current.find(({ id }) => id === development.id),
        development
      )
    );
    await write(db, standing, now);
    for (const { dossier, story } of standing) {
      if (story && !dossier.story) observeWait(dossier.development, now);
    }
  });
}
