import { rm } from 'node:fs/promises';

import { and, getTableColumns, inArray, isNull } from 'drizzle-orm';

import { briefOrders, briefs } from '../storage/schema/briefs.ts';
import { stories } from '../storage/schema/stories.ts';
import { assembleBrief } from './assembleBrief.ts';
import { audioPath, writeMedia } from './audio/mediaFolder.ts';
import { createStudio } from './audio/studio.ts';
import { inSlot, STORY_VERSION } from './briefRows.ts';
import { needsRepair } from './owedBriefs.ts';
import { recordRunningOrder, SHORTEST_SEC } from './runningOrder.ts';

import type { Context } from '../services.ts';
import type { BriefRow } from '../storage/schema/briefs.ts';
import type { OwedBrief } from './owedBriefs.ts';

/** Records the brief and stores its audio. Null when no story is left to tell. */
async function recordBrief(context: Context, owed: OwedBrief): Promise<BriefRow | null> {
  const { slot, pool, current, closesAt } = owed;
  const madeAt = context.now();
  const rows = await context.db
    .select({ ...getTableColumns(stories), version: STORY_VERSION })
    .from(stories)
    .where(and(inArray(stories.id, [...pool.fresh, ...pool.earlier]), isNull(stories.withdrawnAt)));
  if (rows.length === 0) return null;

  // In a repair the other stories keep their places, so little has to be voiced again.
  const kept = new Set(current && needsRepair(current) ? current.storyIds : []);
  const storiesOf = (ids: string[]): typeof rows =>
    ids
      .toSorted((a, b) => Number(kept.has(b)) - Number(kept.has(a)))
      .flatMap((id) => rows.find((row) => row.id === id) ?? []);

  const items = await recordRunningOrder(createStudio(context), slot, {
    fresh: storiesOf(pool.fresh),
    earlier: storiesOf(pool.earlier),
  });
  if (items.length === 0) throw new Error('None of the stories could be voiced.');

  const { audio, ...brief } = assembleBrief(slot, items);
  await writeMedia(context, audioPath(context, brief.id), audio);
  return {
    ...brief,
    storyVersions: storiesOf(brief.storyIds).map((story) => story.version),
    spokenFacts: brief.chapters.map(({ lines }) =>
      lines.flatMap((line) => (line.kind === 'fact' ? line.text : []))
    ),
    poolCharacters: pool.characters,
    poolFreshStories: pool.fresh.length,
    closesAt,
    madeAt,
  };
}

/** The audio is whole before a row names it, so a crash leaves at worst a file to sweep away. */
export async function makeBrief(context: Context, owed: OwedBrief): Promise<void> {
  const { slot, current } = owed;
  const brief = await recordBrief(context, owed);

  await context.db.transaction(async (tx) => {
    await tx.delete(briefOrders).where(inSlot(briefOrders, slot));
    if (brief) {
      const target = [briefs.country, briefs.date];
      await tx.insert(briefs).values(brief).onConflictDoUpdate({ target, set: brief });
    } else {
      await tx.delete(briefs).where(inSlot(briefs, slot));
    }
  });
  if (current && current.id !== brief?.id)
    await rm(audioPath(context, current.id), { force: true });

  const durationSec = brief?.durationSec ?? 0;
  if (durationSec >= SHORTEST_SEC) context.log.info({ ...slot, durationSec }, 'published a brief');
  else context.log.warn({ ...slot, durationSec }, 'the news ran out before a brief was full');
}
