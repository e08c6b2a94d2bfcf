import type { Catalog } from './catalog/catalog.ts';
import type { Embedder } from './models/embedder.ts';
import type { Voice } from './models/voice/voice.ts';
import type { Settings } from './settings.ts';
import type { Database } from './storage/database.ts';
import type { MeaningCheck } from '@evenbrief/core/editorial/types';
import type { ModelClient } from '@evenbrief/core/model/modelClient';
import type { Logger } from 'pino';

/** What an entry point chooses and hands to `createServer`. */
export interface Services {
  settings: Settings;
  catalog: Catalog;
  model: ModelClient;
  embedder: Embedder;
  meaning: MeaningCheck;
  voice: Voice;
  log: Logger;
  now(): Date;
}

/** What routes and jobs work with. */
export interface Context extends Services {
  db: Database;
  /** Aborted at shutdown. */
  signal: AbortSignal;
}

/** The database, which may be a transaction, and the clock. */
export type Clocked = Pick<Context, 'db' | 'now'>;

/** What changing a story takes. It has no model, so it is safe to use with the newsroom locked. */
export type Desk = Pick<Context, 'db' | 'now' | 'catalog'>;
