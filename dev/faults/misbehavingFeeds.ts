import { LIMITS } from '@evenbrief/core/contract/limits';
import { SECOND_MS } from '@evenbrief/core/contract/time';
import { FEED_LIMITS } from '@evenbrief/server/feeds/feedLimits';
import { articles } from '@evenbrief/server/storage/schema/articles';
import { feeds } from '@evenbrief/server/storage/schema/feeds';
import { stories } from '@evenbrief/server/storage/schema/stories';
import { eq, gte, ne } from 'drizzle-orm';

import { fictionalNews } from '../news/fictionalNews.ts';
import { startBadFeeds } from '../testing/badFeeds.ts';
import { createRig } from './rig/createRig.ts';
import { expectAll, expectNone, seconds, waitUntil } from './scenario.ts';

import type { Rig } from './rig/createRig.ts';
import type { ServerProcess } from './rig/serverProcess.ts';
import type { Finding, Scenario } from './scenario.ts';

const HEAP_MEGABYTES = 192;
const RESIDENT_MEGABYTES = 600;
/** A hanging feed that held others up would cost them its whole time limit. */
const TOLERATED_DELAY_MS = (FEED_LIMITS.fetchSeconds * SECOND_MS) / 2;

interface Timings {
  worker: ServerProcess;
  articlesMs: number;
  storiesMs: number;
  breakingMs: number;
}

async function timeHealthyNews(rig: Rig, badPublisher: string): Promise<Timings> {
  const { db } = rig;
  const { postings } = await fictionalNews(new Date(), 1);
  rig.publish(postings);
  const worker = rig.spawn('worker', { NODE_OPTIONS: `--max-old-space-size=${HEAP_MEGABYTES}` });
  await worker.ready();

  const articlesMs = await waitUntil(
    'the healthy feeds are read',
    async () =>
      (await db.$count(articles, ne(articles.publisher, badPublisher))) === postings.length
  );
  const draftingMs = await waitUntil('a story is out', async () => (await db.$count(stories)) > 0);
  await rig.breakStory();
  const breakingMs = await waitUntil(
    'the major story is out',
    async () => (await db.$count(stories, gte(stories.significance, LIMITS.alertSignificance))) > 0
  );
  return { worker, articlesMs, storiesMs: articlesMs + draftingMs, breakingMs };
}

function compare(measure: string, ms: number, aloneMs: number): Finding {
  return {
    measure,
    result: `${seconds(ms)} (${seconds(aloneMs)} with no bad feeds)`,
    passed: ms - aloneMs < TOLERATED_DELAY_MS,
  };
}

/** Times the same healthy news alone, and then listed behind one feed of every bad kind. */
export const misbehavingFeeds: Scenario = async () => {
  await using parts = new AsyncDisposableStack();
  const bad = parts.adopt(await startBadFeeds(), (server) => server.stop());
  const { name } = bad.publisher;

  const control = parts.use(await createRig());
  const alone = await timeHealthyNews(control, name);
  const aloneMegabytes = await alone.worker.peakMegabytes();
  await alone.worker.kill();

  const rig = parts.use(await createRig({ publishers: [bad.publisher] }));
  const beside = await timeHealthyNews(rig, name);
  const urls = Object.values(bad.urls);
  const triedBadFeeds = async (): Promise<(typeof feeds.$inferSelect)[]> =>
    (await rig.db.select().from(feeds)).filter(({ url }) => urls.includes(url));
  await waitUntil(
    'each bad feed is tried',
    async () => (await triedBadFeeds()).length === urls.length
  );
  const reported = (await triedBadFeeds()).filter((feed) => feed.lastError ?? feed.itemProblems);
  const junk = await rig.db.select().from(articles).where(eq(articles.publisher, name));
  const megabytes = await beside.worker.peakMegabytes();

  return [
    { measure: 'Bad feeds', result: Object.keys(bad.urls).join(', ') },
    compare('Healthy articles stored in', beside.articlesMs, alone.articlesMs),
    compare('First stories out in', beside.storiesMs, alone.storiesMs),
    compare('A story broken meanwhile out in', beside.breakingMs, alone.breakingMs),
    expectAll('Bad feeds reported with a reason', reported.length, urls.length),
    expectNone(
      'Articles taken from bad feeds',
      junk.map(({ title }) => title)
    ),
    {
      measure: `Peak memory, with the heap capped at ${HEAP_MEGABYTES} MB`,
      result: `${megabytes} MB (${aloneMegabytes} MB with no bad feeds)`,
      passed: megabytes <= RESIDENT_MEGABYTES,
    },
  ];
};
