import { after, beforeEach } from 'node:test';

import { createLog } from '@evenbrief/server/log';
import { articles } from '@evenbrief/server/storage/schema/articles';
import { stories } from '@evenbrief/server/storage/schema/stories';
import { draftStoriesJob } from '@evenbrief/server/stories/draftStoriesJob';
import { groupArticlesJob } from '@evenbrief/server/stories/groupArticlesJob';
import { eq, sql } from 'drizzle-orm';

import { standInEmbedder } from '../localModels/standInEmbedder.ts';
import { standInMeaning } from '../localModels/standInMeaning.ts';
import { standInModel } from '../modelService/standInModel.ts';
import { atHour } from './sampleArticle.ts';
import { createTestContext } from './testContext.ts';
import { catalogCovering } from './testDevice.ts';

import type { TestContext } from './testContext.ts';
import type { Article } from '@evenbrief/server/storage/schema/articles';
import type { StoryRow } from '@evenbrief/server/storage/schema/stories';

export interface TestNewsroom {
  context: TestContext;
  /** The user message of each call that reached the stand-in model. */
  prompts: string[];
  /** Moves the clock on to the newest of these, stores them and runs the jobs. */
  receive(...received: Article[]): Promise<StoryRow[]>;
  edit(article: Article, changes: Partial<Article>): Promise<StoryRow[]>;
  /** Moves the clock on and runs the jobs. Like the others, gives all stories, oldest first. */
  wait(ms?: number): Promise<StoryRow[]>;
}

/** Grouping and drafting on one throwaway database, which is emptied before each test of the file. */
export async function useTestNewsroom(): Promise<TestNewsroom> {
  const context = await createTestContext({
    catalog: catalogCovering('US', 'GB'),
    log: createLog('silent'),
  });
  const { db, settings } = context;
  const prompts: string[] = [];
  after(context.close);
  beforeEach(async () => {
    await db.execute(`delete from stories; delete from events; delete from articles; delete from model_usage;
      delete from model_outages; update event_changes set count = count + 1`);
    prompts.length = 0;
    context.setTime(atHour(0));
    context.settings = settings;
    context.embedder = standInEmbedder;
    context.meaning = standInMeaning;
    context.compareReports = undefined;
    context.model = {
      complete(request) {
        prompts.push(request.user);
        return standInModel.complete(request);
      },
    };
  });

  async function wait(ms = 0): Promise<StoryRow[]> {
    context.setTime(context.now().getTime() + ms);
    for (const job of [groupArticlesJob, draftStoriesJob])
      while (await job.isDue(context)) await job.run(context);
    return db.select().from(stories).orderBy(stories.publishedAt);
  }

  return {
    context,
    prompts,
    wait,
    async receive(...received) {
      await db.insert(articles).values(received.map(({ id, ...fields }) => fields));
      return wait(
        Math.max(
          0,
          ...received.map(({ firstSeenAt }) => firstSeenAt.getTime() - context.now().getTime())
        )
      );
    },
    async edit({ url }, { id, ...changes }) {
      await db
        .update(articles)
        .set({ ...changes, revision: sql`revision + 1` })
        .where(eq(articles.url, url));
      return wait();
    },
  };
}
