import { setTimeout as sleep } from 'node:timers/promises';

import { MINUTE_MS } from '@evenbrief/core/contract/time';
import { reviewReportsJob } from '@evenbrief/server/corrections/reviewReportsJob';
import { PIPELINE } from '@evenbrief/server/pipeline';
import { alerts } from '@evenbrief/server/storage/schema/alerts';
import { clusters } from '@evenbrief/server/storage/schema/clusters';
import { and, eq, isNotNull } from 'drizzle-orm';
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';

import { breakingStories, fictionalNews } from '../news/fictionalNews.ts';
import { auditBriefs, auditStories } from './audit.ts';
import { createRig } from './rig/createRig.ts';
import { createPhone } from './rig/phone.ts';
import { expectAll, seconds, tally, waitUntil } from './scenario.ts';

import type { Rig } from './rig/createRig.ts';
import type { ServerProcess } from './rig/serverProcess.ts';
import type { Scenario } from './scenario.ts';

/** No reader reports a mistake here, so that job never runs. */
const BUSY_JOBS = PIPELINE.filter((job) => job !== reviewReportsJob);
const KILLS = 20;
const READERS = 5;
/** Longer than a dead worker keeps its turn at a job. */
const AIM_FOR_MS = 25_000;
const LONGEST_DELAY_MS = 120;

/** Days are replayed in minutes, so clusters are spared their wait for the editor's next round. */
async function hurryEditor({ db }: Rig): Promise<void> {
  await db
    .update(clusters)
    .set({ dueAt: new Date() })
    .where(and(isNotNull(clusters.dueAt), eq(clusters.failures, 0)));
}

/** Kills whichever worker next runs `job`, `delayMs` into it. Returns what it was then running. */
async function killDuring(
  workers: Set<ServerProcess>,
  job: string,
  delayMs: number
): Promise<string[]> {
  const giveUpAt = Date.now() + AIM_FOR_MS;
  let [victim] = workers;
  await waitUntil(`${job} runs`, () => {
    victim = workers.values().find((worker) => worker.jobsRunning.has(job)) ?? victim;
    return victim?.jobsRunning.has(job) || Date.now() > giveUpAt;
  });
  await sleep(delayMs);
  if (!victim?.isAlive()) throw new Error(`A worker died by itself:\n${victim?.log.join('\n')}`);
  await victim.kill();
  workers.delete(victim);
  return [...victim.jobsRunning];
}

/** Replays ten days in twenty instalments, and kills one of two workers during each. */
export const killedWorkers: Scenario = async ({ seed }) => {
  await using rig = await createRig();
  const random = mersenne(seed);
  const { postings, updates } = await fictionalNews(new Date());
  const [major = []] = await breakingStories(new Date());
  const replay = postings.toSorted((a, b) => a.publishedAt.getTime() - b.publishedAt.getTime());
  const instalments = Map.groupBy(replay, (_, index) =>
    Math.floor((index * KILLS) / replay.length)
  );
  instalments.get(KILLS / 2)?.push(...major);

  const workers = new Set([rig.spawn('worker'), rig.spawn('worker')]);
  const apiUrl = await rig.spawn('api').ready();
  const observer = createPhone(apiUrl);
  const readers = Array.from({ length: READERS }, () => createPhone(apiUrl));
  await Promise.all(readers.map((reader) => reader.register()));
  const alertsShown = new Set<string>();
  async function checkAlerts(): Promise<void> {
    const answers = await Promise.all(readers.map((reader) => reader.checkAlert()));
    for (const alert of answers) if (alert) alertsShown.add(alert.id);
  }

  const interrupted: string[][] = [];
  for (const instalment of instalments.values()) {
    await Promise.all(workers.values().map((worker) => worker.ready()));
    await hurryEditor(rig);
    rig.publish(instalment);
    const job = BUSY_JOBS[uniformInt(random, 0, BUSY_JOBS.length - 1)]?.name ?? '';
    interrupted.push(await killDuring(workers, job, uniformInt(random, 0, LONGEST_DELAY_MS)));
    workers.add(rig.spawn('worker'));
    await checkAlerts();
  }

  rig.publish(updates);
  const isIdle = (): Promise<boolean> =>
    hurryEditor(rig).then(async () => (await observer.health()).idle);
  const settlingMs = await waitUntil('the pipeline is idle', isIdle, 5 * MINUTE_MS);
  await checkAlerts();

  const midJob = interrupted.filter((jobs) => jobs.length > 0).length;
  return [
    expectAll('Workers killed', interrupted.length, KILLS),
    { measure: 'Kills that cut a job short', result: midJob, passed: midJob >= KILLS / 2 },
    { measure: 'Jobs cut short', result: tally(interrupted.flat()) },
    { measure: 'Idle after the last kill', result: seconds(settlingMs) },
    ...(await auditStories(rig, [...postings, ...updates, ...major])),
    ...(await auditBriefs(rig, observer, apiUrl)),
    expectAll('Alerts recorded, one for each reader', await rig.db.$count(alerts), READERS),
    expectAll('Alerts shown, one for each reader', alertsShown.size, READERS),
  ];
};
