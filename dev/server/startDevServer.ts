import { loadCatalog } from '@evenbrief/server/catalog/catalog';
import { createServer } from '@evenbrief/server/createServer';
import { createLog } from '@evenbrief/server/log';
import { createDraftingModel } from '@evenbrief/server/models/draftingModel';
import { createLocalModels } from '@evenbrief/server/models/localModels';
import { createModelProcesses } from '@evenbrief/server/models/modelProcesses';
import { openDatabase } from '@evenbrief/server/storage/database';

import { standInEmbedder } from '../localModels/standInEmbedder.ts';
import { standInMeaning } from '../localModels/standInMeaning.ts';
import { createStandInVoice } from '../localModels/standInVoice.ts';
import { STAND_IN_MODEL_NAME } from '../modelService/testKeys.ts';
import { fictionalNews } from '../news/fictionalNews.ts';
import { archivedNews, readArchive } from '../publishers/archive.ts';
import { createDatabaseIfMissing } from './databases.ts';
import { readDevSettings } from './devSettings.ts';
import { breakStory, promptPolls, waitForStories } from './newsDesk.ts';
import { resumeNews } from './resumeNews.ts';
import { startStandIns } from './standIns.ts';

import type { ModelService } from '../modelService/modelService.ts';
import type { News } from '../publishers/standInFeed.ts';
import type { DevSettings, Environment } from './devSettings.ts';
import type { StandIns } from './standIns.ts';
import type { RunningServer } from '@evenbrief/server/createServer';
import type { Services } from '@evenbrief/server/services';

export interface DevServer {
  apiUrl: string;
  /** The stand-in model's address, whether or not the server drafts with it. */
  modelUrl: string;
  server: RunningServer;
  modelService: ModelService;
  publishers: { url: string; breakStory(): Promise<{ title: string }> };
  /** Resolves when all that the publishers have put out so far has become stories. */
  storiesReady(): Promise<void>;
  stop(): Promise<void>;
}

interface DevServerOptions extends Partial<Omit<Services, 'settings'>> {
  env: Environment;
  /** How many days of the fictional news to serve besides the latest stories. Fewer is quicker. */
  days?: number;
}

const NO_NEWS: News = { feeds: [], postings: [], updates: [] };

async function loadNews(source: DevSettings['news'], now: Date, days?: number): Promise<News> {
  if (source.from === 'archive') return archivedNews(await readArchive(source.path), now);
  return fictionalNews(now, days);
}

/** Runs before the server starts, so that its first poll finds the feeds as they should be. */
async function stockFeeds(services: Services, standIns: StandIns, news: News): Promise<void> {
  if (news.postings.length === 0) return;
  standIns.newsstand.post(news.postings);
  const storage = await openDatabase(services.settings.DATABASE_URL, services.log);
  const here = { origin: standIns.url, now: services.now() };
  const isResumed = await resumeNews(storage.db, news, here).finally(storage.close);
  // Serving a corrected article's first wording again would read as another correction.
  if (isResumed) standIns.newsstand.post(news.updates);
}

/** The real server and pipeline, with a stand-in for whatever `env` and the options leave open. */
export async function startDevServer(options: DevServerOptions): Promise<DevServer> {
  const { env, days, now = () => new Date(), ...overrides } = options;
  const { server: given, news: source, standInPort, localModels } = readDevSettings(env);
  const catalog =
    overrides.catalog ?? (source.from === 'catalog' ? await loadCatalog(source.path) : undefined);
  const news = catalog ? NO_NEWS : await loadNews(source, now(), days);
  await createDatabaseIfMissing(given.DATABASE_URL);

  await using started = new AsyncDisposableStack();
  const running = Promise.withResolvers<RunningServer>();
  const breakNext = async (): Promise<{ title: string }> =>
    breakStory((await running.promise).context, standIns);
  const standIns = await startStandIns({
    host: given.HOST,
    port: standInPort,
    feeds: news.feeds,
    addRoutes: (app) => app.post('/break', breakNext),
  });
  started.defer(standIns.stop);
  const processes = createModelProcesses(given.MODELS_DIR);
  started.defer(processes.close);

  const settings = {
    ...given,
    MODEL_URL: given.MODEL_URL ?? standIns.modelUrl,
    MODEL_NAME: given.MODEL_NAME ?? STAND_IN_MODEL_NAME,
  };
  const services: Services = {
    settings,
    catalog: catalog ?? standIns.newsstand.catalog(standIns.url),
    model: createDraftingModel(settings),
    ...(localModels
      ? createLocalModels(processes)
      : {
          embedder: standInEmbedder,
          meaning: standInMeaning,
          voice: createStandInVoice(processes),
        }),
    log: createLog(settings.LOG_LEVEL),
    now,
    ...overrides,
  };
  await stockFeeds(services, standIns, news);
  const server = await createServer(services);
  started.defer(server.stop);
  running.resolve(server);

  const { context } = server;
  started.use(promptPolls(context, standIns));
  async function publishUpdates(): Promise<void> {
    if (settings.ROLE === 'api' || news.updates.length === 0) return;
    await waitForStories(context, standIns);
    standIns.newsstand.post(news.updates);
  }
  const updated = publishUpdates().catch((err: unknown) => {
    if (!context.signal.aborted) context.log.error({ err }, 'cannot publish the fictional updates');
  });

  const resources = started.move();
  return {
    apiUrl: `http://127.0.0.1:${server.port}`,
    modelUrl: standIns.modelUrl,
    server,
    modelService: standIns.modelService,
    publishers: { url: standIns.url, breakStory: breakNext },
    storiesReady: () => updated.then(() => waitForStories(context, standIns)),
    stop: () => resources.disposeAsync(),
  };
}
