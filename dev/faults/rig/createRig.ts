import { mkdtempDisposable, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createLog } from '@evenbrief/server/log';
import { openDatabase } from '@evenbrief/server/storage/database';

import { FICTIONAL_FEEDS } from '../../news/feeds.ts';
import { createThrowawayDatabase } from '../../server/databases.ts';
import { breakStory, promptPolls } from '../../server/newsDesk.ts';
import { startStandIns } from '../../server/standIns.ts';
import { spawnServer } from './serverProcess.ts';

import type { Posting } from '../../publishers/standInFeed.ts';
import type { ThrowawayDatabase } from '../../server/databases.ts';
import type { Environment } from '../../server/devSettings.ts';
import type { ServerProcess } from './serverProcess.ts';
import type { Catalog } from '@evenbrief/server/catalog/catalog';
import type { Settings } from '@evenbrief/server/settings';
import type { Database } from '@evenbrief/server/storage/database';

/** A throwaway deployment. Its stand-ins run in this process, and so survive every kill. */
export interface Rig extends AsyncDisposable {
  db: Database;
  databaseUrl: string;
  mediaDir: string;
  spawn(role: Settings['ROLE'], env?: Environment): ServerProcess;
  publish(postings: Posting[]): void;
  breakStory(): Promise<unknown>;
}

interface RigOptions {
  database?: ThrowawayDatabase;
  /** Listed ahead of the fictional publishers. */
  publishers?: Catalog;
}

export async function createRig(options: RigOptions = {}): Promise<Rig> {
  await using building = new AsyncDisposableStack();
  const database = options.database ?? (await createThrowawayDatabase());
  building.defer(database.drop);
  const log = createLog('error');
  const { db, close } = await openDatabase(database.url, log);
  building.defer(close);
  const standIns = await startStandIns({ feeds: FICTIONAL_FEEDS });
  building.defer(standIns.stop);

  const folder = building.use(await mkdtempDisposable(join(tmpdir(), 'evenbrief-faults-')));
  const settings = {
    DATABASE_URL: database.url,
    MEDIA_DIR: join(folder.path, 'media'),
    CATALOG_FILE: join(folder.path, 'catalog.json'),
    MODEL_URL: standIns.modelUrl,
    HOST: '127.0.0.1',
    PORT: '0',
    LOG_LEVEL: 'debug',
    RATE_LIMIT_PER_MINUTE: '1000000',
  };
  const catalog = [...(options.publishers ?? []), ...standIns.newsstand.catalog(standIns.url)];
  await writeFile(settings.CATALOG_FILE, JSON.stringify(catalog));

  const desk = { db, log, now: () => new Date() };
  building.use(promptPolls(desk, standIns));
  const parts = building.move();
  return {
    db,
    databaseUrl: database.url,
    mediaDir: settings.MEDIA_DIR,
    spawn: (role, env) =>
      parts.adopt(spawnServer({ ...settings, ROLE: role, ...env }), async (server) => {
        await server.kill();
      }),
    publish: standIns.newsstand.post,
    breakStory: () => breakStory(desk, standIns),
    [Symbol.asyncDispose]: () => parts.disposeAsync(),
  };
}
