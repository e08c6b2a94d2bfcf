import { rm } from 'node:fs/promises';

import { and, eq, inArray, isNull } from 'drizzle-orm';

import { briefOrders, briefs } from '../storage/schema/briefs.ts';
import { stories } from '../storage/schema/stories.ts';
import { storyFromRow } from '../storage/storyRows.ts';
import { assembleBrief, spareHeadlinesIn } from './assembleBrief.ts';
import { audioPath, writeMedia } from './audio/mediaFolder.ts';
import { createStudio } from './audio/studio.ts';
import { inSlot, STORY_LABELS, STORY_VERSION } from './briefRows.ts';
import { needsRepair } from './owedBriefs.ts';
import { recordRunningOrder, SHORTEST_SEC, shortlistOf } from './runningOrder.ts';
import { scriptEditsFor } from './scriptEdits.ts';
import { topStoryIds } from './storyPool.ts';

import type { Context } from '../services.ts';
import type { BriefRow } from '../storage/schema/briefs.ts';
import type { OwedBrief } from './owedBriefs.ts';
import type { Heading } from './storyPool.ts';
import type { Chapter } from '@evenbrief/core/contract/brief';
import type { Story } from '@evenbrief/core/contract/story';

const takenFromStory = (
  { headline, headlinePublishers, lines }: Chapter,
  story?: Story
): string[] => [
  ...new Set([
    headline,
    ...(story ? spareHeadlinesIn(lines, story) : []),
    ...lines.flatMap((line) => (line.kind === 'fact' ? line.text : [])),
    ...headlinePublishers,
    ...lines.flatMap((line) => line.publishers),
  ]),
];

/** Records the brief and stores its audio. Null when no story is left to tell. */
async function recordBrief(context: Context, owed: OwedBrief): Promise<BriefRow | null> {
  const { slot, pool, current, closesAt } = owed;
  const madeAt = context.now();
  const ids = [...pool.fresh, ...pool.earlier].flat().map(({ id }) => id);
  const rows = await context.db
    .select({ row: stories, version: STORY_VERSION, labels: STORY_LABELS })
    .from(stories)
    .where(and(inArray(stories.id, ids), isNull(stories.withdrawnAt)));
  if (rows.length === 0) return null;

  const byId = new Map(rows.map(({ row }) => [row.id, storyFromRow(row, madeAt)]));
  const storiesOf = (thread: Heading[]): Story[] => thread.flatMap(({ id }) => byId.get(id) ?? []);
  const candidates = {
    fresh: pool.fresh.map(storiesOf),
    earlier: pool.earlier.map(storiesOf),
    kept: new Set(current && needsRepair(current) ? current.storyIds : []),
  };
  const edits = await scriptEditsFor(context, owed, shortlistOf(slot, candidates));
  const recordings = await recordRunningOrder(createStudio(context), slot, candidates, edits);

  const { audio, ...brief } = assembleBrief(slot, recordings);
  if (audio.length > 0) await writeMedia(context, audioPath(context, brief.id), audio);
  const told = rows.filter(({ row }) => brief.storyIds.includes(row.id));
  return {
    ...brief,
    edition: slot.edition,
    storyVersions: told.map(({ version }) => version),
    storyLabels: told.map(({ labels }) => labels),
    reliesOn: brief.chapters.map((chapter) => takenFromStory(chapter, byId.get(chapter.storyId))),
    topStoryIds: topStoryIds(pool),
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

  context.signal.throwIfAborted();
  await context.db.transaction(async (tx) => {
    await tx.delete(briefOrders).where(inSlot(briefOrders, slot));
    if (brief) {
      const target = [briefs.edition, briefs.date];
      await tx.insert(briefs).values(brief).onConflictDoUpdate({ target, set: brief });
    } else {
      await tx.delete(briefs).where(inSlot(briefs, slot));
    }
  });
  if (current && (await context.db.$count(briefs, eq(briefs.id, current.id))) === 0) {
    await rm(audioPath(context, current.id), { force: true });
  }

  const durationSec = brief?.durationSec ?? 0;
  if (durationSec >= SHORTEST_SEC) context.log.info({ ...slot, durationSec }, 'published a brief');
  else context.log.warn({ ...slot, durationSec }, 'the news ran out before a brief was full');
}
