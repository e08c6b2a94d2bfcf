import { setTimeout as sleep } from 'node:timers/promises';

import { errorSchema } from '@evenbrief/core/contract/fields';
import { articles } from '@evenbrief/server/storage/schema/articles';
import { stories } from '@evenbrief/server/storage/schema/stories';

import { fictionalNews } from '../news/fictionalNews.ts';
import { auditStories } from './audit.ts';
import { createCluster } from './rig/cluster.ts';
import { createRig } from './rig/createRig.ts';
import { createPhone } from './rig/phone.ts';
import { expectAll, expectNone, seconds, tally, waitUntil } from './scenario.ts';

import type { Answer, Phone } from './rig/phone.ts';
import type { Finding, Scenario } from './scenario.ts';

const READERS = 16;
const PAUSE_MS = 50;
const DOWN_FOR_MS = 5000;
const READS = [
  '/stories?country=US',
  '/briefs?country=US',
  '/headlines?q=treaty',
  '/cities?q=leeds',
  '/health',
];
const CLEAR_503 = '503 with a message and Retry-After';

function describe({ status, headers, body }: Answer): string {
  const isClear = errorSchema.safeParse(body).success && headers.has('retry-after');
  return status === 503 && isClear ? CLEAR_503 : String(status);
}

async function keepReading(phone: Phone, signal: AbortSignal): Promise<string[]> {
  const requests = [
    () => phone.register(),
    () => phone.request('/alerts/check', 'POST'),
    ...READS.map((path) => () => phone.request(path)),
  ];
  const outcomes: string[] = [];
  while (!signal.aborted) {
    for (const send of requests) {
      outcomes.push(await send().then(describe, (error: Error) => `no answer (${error.name})`));
      await sleep(PAUSE_MS);
    }
  }
  return outcomes;
}

/** Restarts PostgreSQL, then crashes it, each time under readers and with the worker mid-poll. */
export const databaseRestart: Scenario = async () => {
  const cluster = await createCluster();
  await using rig = await createRig({ database: cluster });
  const [api, worker] = [rig.spawn('api'), rig.spawn('worker')];
  const [apiUrl] = await Promise.all([api.ready(), worker.ready()]);
  const observer = createPhone(apiUrl);
  const { postings } = await fictionalNews(new Date(), 2);
  const half = Math.floor(postings.length / 2);

  using cleanup = new DisposableStack();
  const load = cleanup.adopt(new AbortController(), (controller) => controller.abort());
  const reading = Array.from({ length: READERS }, () =>
    keepReading(createPhone(apiUrl), load.signal)
  );

  const recoveries: Finding[] = [];
  for (const outage of ['restart', 'crash'] as const) {
    await waitUntil('the pipeline is idle', async () => (await observer.health()).idle);
    const before = {
      articles: await rig.db.$count(articles),
      stories: await rig.db.$count(stories),
    };
    rig.publish(outage === 'restart' ? postings.slice(half) : postings.slice(0, half));
    await waitUntil(
      'polling begins',
      async () => (await rig.db.$count(articles)) > before.articles
    );

    await cluster.stop(outage);
    await sleep(DOWN_FOR_MS);
    await cluster.start();

    const apiMs = await waitUntil(
      'the API answers',
      async () => (await observer.request('/stories')).status === 200
    );
    const workerMs = await waitUntil(
      'stories flow',
      async () => (await rig.db.$count(stories)) > before.stories
    );
    recoveries.push(
      { measure: `API back after the ${outage}`, result: seconds(apiMs) },
      { measure: `New stories after the ${outage}`, result: seconds(apiMs + workerMs) }
    );
  }
  load.abort();
  const outcomes = (await Promise.all(reading)).flat();
  await waitUntil('the pipeline is idle', async () => (await observer.health()).idle);

  return [
    { measure: 'Answers', result: tally(outcomes), passed: outcomes.includes(CLEAR_503) },
    expectNone(
      'Answers that were neither a success nor a clear 503',
      outcomes.filter((outcome) => outcome !== CLEAR_503 && !outcome.startsWith('2'))
    ),
    ...recoveries,
    expectAll('Processes that stayed up', [api, worker].filter((each) => each.isAlive()).length, 2),
    ...(await auditStories(rig, postings)),
  ];
};
