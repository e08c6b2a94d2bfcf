import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createLog } from '@evenbrief/server/log';
import { readSettings } from '@evenbrief/server/settings';
import { openDatabase } from '@evenbrief/server/storage/database';

import { standInEmbedder } from '../localModels/standInEmbedder.ts';
import { standInMeaning } from '../localModels/standInMeaning.ts';
import { createThrowawayDatabase } from '../server/databases.ts';

import type { ThrowawayDatabase } from '../server/databases.ts';
import type { Context, Services } from '@evenbrief/server/services';

export interface TestContext extends Context {
  /** Stops the clock at this moment. Until then it shows the real time. */
  setTime(moment: Date | string | number): void;
  close(): Promise<void>;
}

type TestOptions = Partial<Omit<Services, 'settings' | 'now'>> & {
  env?: Record<string, string>;
  /** One that already holds something. It is migrated, and dropped at the end. */
  database?: ThrowawayDatabase;
};

const notGiven = (name: string) => (): Promise<never> =>
  Promise.reject(new Error(`This test was given no ${name}.`));

/** A server context on a throwaway database and media folder. No job runs by itself. */
export async function createTestContext({
  env,
  database: given,
  ...services
}: TestOptions = {}): Promise<TestContext> {
  const database = given ?? (await createThrowawayDatabase());
  const mediaDir = await mkdtemp(join(tmpdir(), 'evenbrief-media-'));
  const log = services.log ?? createLog('error');
  const storage = await openDatabase(database.url, log);
  const shutdown = new AbortController();
  let time: Date | undefined;

  return {
    settings: readSettings({
      DATABASE_URL: database.url,
      MEDIA_DIR: mediaDir,
      HOST: '127.0.0.1',
      PORT: '0',
      ...env,
    }),
    catalog: [],
    model: { complete: notGiven('model') },
    voice: { name: 'none', speak: notGiven('voice') },
    embedder: standInEmbedder,
    meaning: standInMeaning,
    ...services,
    log,
    db: storage.db,
    signal: shutdown.signal,
    now: () => time ?? new Date(),
    setTime(moment) {
      time = new Date(moment);
    },
    async close() {
      shutdown.abort();
      await storage.close();
      await database.drop();
      await rm(mediaDir, { recursive: true, force: true });
    },
  };
}
