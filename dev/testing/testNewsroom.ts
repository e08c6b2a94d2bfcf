import { after, beforeEach } from 'node:test';

import { PLAIN_BRIEFING } from '@evenbrief/server/editing/editorProbe';
import { createLog } from '@evenbrief/server/log';
import { NEWSROOM } from '@evenbrief/server/publishing/newsroom';
import { articles } from '@evenbrief/server/storage/schema/articles';
import { stories } from '@evenbrief/server/storage/schema/stories';
import { eq, sql } from 'drizzle-orm';

import { standInEmbedder } from '../localModels/standInEmbedder.ts';
import { standInMeaning } from '../localModels/standInMeaning.ts';
import { standInModel } from '../modelService/standInModel.ts';
import { atHour } from './sampleArticle.ts';
import { createTestContext } from './testContext.ts';
import { catalogCovering } from './testDevice.ts';

import type { TestContext } from './testContext.ts';
import type { EditorData } from '@evenbrief/server/editing/prompt';
import type { Context } from '@evenbrief/server/services';
import type { Article } from '@evenbrief/server/storage/schema/articles';
import type { StoryRow } from '@evenbrief/server/storage/schema/stories';

export interface TestNewsroom {
  context: TestContext;
  /** The user message of each call that reached the stand-in model. */
  prompts: string[];
  /** What the editor was sent in each call. */
  briefings: EditorData[];
  /** Has this answer as editor, until the next test. The stand-in still writes. */
  editWith(editor: (data: EditorData) => unknown): void;
  /** The codes of the problems that make `/health` say `delayed`. */
  delays(): Promise<string[]>;
  /** Moves the clock on to the newest of these, stores them and runs the jobs. */
  receive(...received: Article[]): Promise<StoryRow[]>;
  edit(article: Article, changes: Partial<Article>): Promise<StoryRow[]>;
  /** Moves the clock on and runs the jobs. Like the others, gives all stories, oldest first. */
  wait(ms?: number): Promise<StoryRow[]>;
}

/** Runs the newsroom's jobs until none is due. */
export async function runNewsroom(context: Context): Promise<void> {
  for (let hasRun = true; hasRun;) {
    hasRun = false;
    for (const job of NEWSROOM) {
      if (!(await job.isDue(context))) continue;
      await job.run(context);
      hasRun = true;
    }
  }
}

/** The newsroom's jobs on one throwaway database, which is emptied before each test of the file. */
export async function useTestNewsroom(): Promise<TestNewsroom> {
  const context = await createTestContext({
    catalog: catalogCovering('US', 'GB'),
    log: createLog('silent'),
  });
  const { db, settings } = context;
  const prompts: string[] = [];
  const briefings: EditorData[] = [];
  let editor: ((data: EditorData) => unknown) | undefined;
  after(context.close);
  beforeEach(async () => {
    await db.execute(`delete from stories; delete from story_records; delete from clusters;
      delete from articles; delete from model_usage; delete from model_outages`);
    prompts.length = 0;
    briefings.length = 0;
    editor = undefined;
    context.setTime(atHour(0));
    context.settings = settings;
    context.embedder = standInEmbedder;
    context.meaning = standInMeaning;
    context.model = {
      async complete(request) {
        const answer = await standInModel.complete(request);
        // A scripted editor stands for one that has passed its trial.
        if (request.user === JSON.stringify(PLAIN_BRIEFING)) return answer;
        prompts.push(request.user);
        if (request.jsonSchema?.name !== 'decisions') return answer;
        const data = JSON.parse(request.user) as EditorData;
        briefings.push(data);
        return editor ? { ...answer, text: JSON.stringify(editor(data)) } : answer;
      },
    };
  });

  async function wait(ms = 0): Promise<StoryRow[]> {
    context.setTime(context.now().getTime() + ms);
    await runNewsroom(context);
    return db.select().from(stories).orderBy(stories.publishedAt);
  }

  return {
    context,
    prompts,
    briefings,
    wait,
    editWith: (given) => void (editor = given),
    async delays() {
      const problems = await Promise.all(NEWSROOM.map((job) => job.problems?.(context) ?? []));
      return problems.flat().flatMap(({ code, delaysStories }) => (delaysStories ? code : []));
    },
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
