import { pollFeedsJob } from '@evenbrief/server/feeds/pollFeedsJob';
import { createLog } from '@evenbrief/server/log';
import { articles } from '@evenbrief/server/storage/schema/articles';
import { feeds } from '@evenbrief/server/storage/schema/feeds';

import { startFeedServer } from './feedServer.ts';
import { createTestContext } from './testContext.ts';

import type { FeedServer } from './feedServer.ts';
import type { TestContext } from './testContext.ts';
import type { CatalogFeed } from '@evenbrief/server/catalog/catalog';
import type { Article } from '@evenbrief/server/storage/schema/articles';

const START = '2025-03-04T12:00:00Z';

export const FERRY_ITEM = {
  title: 'Ferry fares rise',
  link: 'https://harbour.example/news/ferry',
  guid: 'urn:harbour-post:4711',
  description: 'Island ferry fares rise by 10% from April, the operator said.',
  pubDate: 'Tue, 04 Mar 2025 09:30:00 GMT',
};

interface PollingRig {
  context: TestContext;
  server: FeedServer;
  /** Serves a feed and puts it in the catalogue. Returns its address. */
  addFeed(...feed: [...Parameters<FeedServer['serve']>, entry?: Partial<CatalogFeed>]): string;
  /** Moves the clock on, and polls whatever is then due. */
  pollAfter(ms: number): Promise<void>;
  storedArticles(): Promise<Article[]>;
  reset(): Promise<void>;
  stop(): Promise<void>;
}

/** The real poller between a loopback publisher and a throwaway database, on a stopped clock. */
export async function startPollingRig(): Promise<PollingRig> {
  const context = await createTestContext({
    env: { FEED_PRIVATE_HOSTS: '127.0.0.1' },
    log: createLog('silent'),
  });
  context.setTime(START);
  const server = await startFeedServer();

  return {
    context,
    server,
    addFeed(path, answer, entry) {
      const feed: CatalogFeed = { url: server.serve(path, answer), reach: 'national', ...entry };
      context.catalog.push({ name: 'Harbour Post', country: 'GB', feeds: [feed] });
      return feed.url;
    },
    async pollAfter(ms) {
      context.setTime(context.now().getTime() + ms);
      while (await pollFeedsJob.isDue(context)) await pollFeedsJob.run(context);
    },
    storedArticles: () => context.db.select().from(articles).orderBy(articles.id),
    async reset() {
      context.setTime(START);
      context.catalog.length = server.requests.length = 0;
      await context.db.delete(feeds);
      await context.db.delete(articles);
    },
    async stop() {
      await server.stop();
      await context.close();
    },
  };
}
