import { setTimeout as sleep } from 'node:timers/promises';

import { makeBriefsJob } from '@evenbrief/server/briefs/makeBriefsJob';
import { pollFeedsJob } from '@evenbrief/server/feeds/pollFeedsJob';
import { hasWork } from '@evenbrief/server/jobs/job';
import { PIPELINE } from '@evenbrief/server/pipeline';
import { NEWSROOM } from '@evenbrief/server/publishing/newsroom';
import { articles, UNCLUSTERED } from '@evenbrief/server/storage/schema/articles';
import { briefs } from '@evenbrief/server/storage/schema/briefs';
import { clusters } from '@evenbrief/server/storage/schema/clusters';
import { stories } from '@evenbrief/server/storage/schema/stories';
import { isNotNull } from 'drizzle-orm';

import type { Context } from '@evenbrief/server/services';

const CHECK_EVERY_MS = 1000;
const REPEAT_AFTER_MS = 10_000;

interface Progress {
  stage: string;
  detail: string;
}

const counted = (count: number, one: string, many = `${one}s`): string =>
  `${count.toLocaleString('en')} ${count === 1 ? one : many}`;

async function readProgress(context: Context): Promise<Progress | undefined> {
  const { db } = context;
  const read = counted(await db.$count(articles), 'article');
  // Feeds fall due all day, and only the first reading is worth a line.
  if ((await db.$count(stories)) === 0 && (await pollFeedsJob.isDue(context))) {
    return { stage: 'Reading feeds', detail: read };
  }
  const written = counted(await db.$count(stories), 'story', 'stories');
  if (await hasWork(context, NEWSROOM)) {
    const unread = counted(await db.$count(articles, UNCLUSTERED), 'article');
    const unjudged = counted(await db.$count(clusters, isNotNull(clusters.dueAt)), 'cluster');
    const detail = `${written} so far, ${unread} and ${unjudged} to go`;
    return { stage: 'Writing stories', detail };
  }

  const isRecording = await hasWork(context, [makeBriefsJob]);
  const recorded = counted(await db.$count(briefs), 'brief');
  if (isRecording) {
    return { stage: 'Recording briefs', detail: `${written} to read, ${recorded} so far` };
  }
  // Work can reach an earlier step while the later ones are being asked.
  if (await hasWork(context, PIPELINE)) return undefined;
  const problems = await Promise.all(PIPELINE.map((job) => job.problems?.(context) ?? []));
  const delay = problems.flat().find((problem) => problem.delaysStories);
  return delay
    ? { stage: 'Delayed', detail: delay.message }
    : { stage: 'Up to date', detail: `${read}, ${written}, ${recorded}` };
}

/** Prints a line when the pipeline moves to another stage, and now and then during a long one. */
export async function showProgress(context: Context): Promise<void> {
  let shown = { stage: '', detail: '', at: 0 };
  while (!context.signal.aborted) {
    const progress = await readProgress(context).catch(() => ({
      stage: 'Waiting',
      detail: 'the database is not answering',
    }));
    const { stage, detail } = progress ?? shown;
    const isRepeatDue = detail !== shown.detail && Date.now() - shown.at >= REPEAT_AFTER_MS;
    if (!context.signal.aborted && (stage !== shown.stage || isRepeatDue)) {
      console.log(`${stage}: ${detail}`);
      shown = { stage, detail, at: Date.now() };
    }
    await sleep(CHECK_EVERY_MS);
  }
}
