import type { Voice } from './briefs/voice.ts';
import type { Catalog } from './feeds/catalog.ts';
import type { ReportComparer } from './meaning/reportComparer.ts';
import type { Settings } from './settings.ts';
import type { Database } from './storage/database.ts';
import type { Embedder } from './stories/embedder.ts';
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
  /** Runs on the same model as `meaning`. Without it, grouping has no second opinion. */
  compareReports?: ReportComparer;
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
