import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createThrowawayDatabase } from '@evenbrief/dev/server/databases';
import { startDevServer } from '@evenbrief/dev/server/startDevServer';
import { insertStory } from '@evenbrief/dev/testing/insertStory';
import { sampleStory } from '@evenbrief/dev/testing/sampleStory';
import { catalogEntries } from '@evenbrief/server/storage/schema/publishers';

import type { Story } from '@evenbrief/core/contract/story';
import type { Database } from '@evenbrief/server/storage/database';
import type { BrowserContext } from '@playwright/test';

export type BackendOptions = Partial<Parameters<typeof startDevServer>[0]>;

export type Backend = Awaited<ReturnType<typeof startDevServer>> & {
  db: Database;
  /** Publishes a sample story without the pipeline, dated now unless it says otherwise. */
  publish(fields?: Parameters<typeof sampleStory>[0]): Promise<Story>;
};

/** The real server with its stand-ins, on free loopback ports and a throwaway database. */
export async function startBackend({ env, ...services }: BackendOptions): Promise<Backend> {
  await using started = new AsyncDisposableStack();
  const database = await createThrowawayDatabase();
  started.defer(database.drop);
  const mediaDir = await mkdtemp(join(tmpdir(), 'evenbrief-media-'));
  started.defer(() => rm(mediaDir, { recursive: true, force: true }));

  const devServer = await startDevServer({
    ...services,
    env: {
      DATABASE_URL: database.url,
      MEDIA_DIR: mediaDir,
      HOST: '127.0.0.1',
      PORT: '0',
      LOG_LEVEL: 'error',
      RATE_LIMIT_PER_MINUTE: '100000',
      ...env,
    },
  });
  started.defer(devServer.stop);
  // The server reads its list of places at the first search, which on a busy machine can time out.
  await fetch(`${devServer.apiUrl}/cities?q=a`);

  const { db } = devServer.server.context;
  // An API without a worker stands in for a healthy server, so no feed may count as overdue.
  if (env?.ROLE === 'api') await db.delete(catalogEntries);
  const running = started.move();
  return {
    ...devServer,
    db,
    async publish(fields) {
      const story = sampleStory({ publishedAt: new Date().toISOString(), ...fields });
      await insertStory(db, story);
      return story;
    },
    stop: () => running.disposeAsync(),
  };
}

export async function pointAppAt(backend: Backend, context: BrowserContext): Promise<void> {
  const ports = { api: new URL(backend.apiUrl).port, standIn: new URL(backend.modelUrl).port };
  await context.addInitScript(`globalThis.evenbriefPorts = ${JSON.stringify(ports)}`);
}
