import { hash } from 'node:crypto';
import { resolve } from 'node:path';

import { readSettings } from '@evenbrief/server/settings';
import { SetupError } from '@evenbrief/server/setupError';

import { databaseUrl } from './databases.ts';

import type { Settings } from '@evenbrief/server/settings';

export type Environment = Record<string, string | undefined>;

export interface DevSettings {
  server: Settings;
  standInPort: number;
  localModels: boolean;
  news: { from: 'fiction' } | { from: 'archive' | 'catalog'; path: string };
  /** False when DATABASE_URL was given. */
  ownsDatabase: boolean;
}

const LOOPBACK_HOSTS = ['127.0.0.1', 'localhost', '::1'];
const STAND_IN_PORT_OFFSET = 100;
const HIGHEST_PORT = 65_535;

const digest = (text: string): string => hash('sha256', text).slice(0, 8);

export function readPort(env: Environment, name: string, fallback: number): number {
  const value = env[name]?.trim();
  if (!value) return fallback;
  if (/^\d+$/.test(value) && Number(value) <= HIGHEST_PORT) return Number(value);
  throw new SetupError(`${name} must be a whole number from 0 to ${HIGHEST_PORT}`);
}

function readNews(env: Environment): DevSettings['news'] {
  const [catalog, archive] = [env.CATALOG_FILE?.trim(), env.NEWS_ARCHIVE?.trim()];
  if (catalog && archive) {
    throw new SetupError('CATALOG_FILE and NEWS_ARCHIVE both choose the news. Unset one of them.');
  }
  if (catalog) return { from: 'catalog', path: resolve(catalog) };
  return archive ? { from: 'archive', path: resolve(archive) } : { from: 'fiction' };
}

function readLocalModels(env: Environment): boolean {
  const value = env.LOCAL_MODELS?.trim().toLowerCase() || '0';
  if (/^(0|1|false|true)$/.test(value)) return value === '1' || value === 'true';
  throw new SetupError('LOCAL_MODELS must be 1 or 0');
}

/** The server's settings with development's defaults, and the settings that only it has. */
export function readDevSettings(env: Environment): DevSettings {
  const news = readNews(env);
  const givenDatabase = env.DATABASE_URL?.trim();
  // Each source of news has a database of its own, and each database a media folder.
  const database =
    givenDatabase ||
    databaseUrl(`evenbrief_dev${'path' in news ? `_${news.from}_${digest(news.path)}` : ''}`);
  const server = readSettings({
    ...env,
    DATABASE_URL: database,
    MEDIA_DIR:
      env.MEDIA_DIR?.trim() || resolve(import.meta.dirname, '../../data/dev', digest(database)),
    LOG_LEVEL: env.LOG_LEVEL?.trim() || 'warn',
    FEED_PRIVATE_HOSTS: [env.FEED_PRIVATE_HOSTS, ...LOOPBACK_HOSTS].join(),
    no_proxy: undefined,
    NO_PROXY: [env.no_proxy, env.NO_PROXY, ...LOOPBACK_HOSTS].join(),
  });
  const besideApi = server.PORT + STAND_IN_PORT_OFFSET;
  const defaultPort = server.PORT === 0 || besideApi > HIGHEST_PORT ? 0 : besideApi;
  return {
    server,
    standInPort: readPort(env, 'STANDIN_PORT', defaultPort),
    localModels: readLocalModels(env),
    news,
    ownsDatabase: !givenDatabase,
  };
}
