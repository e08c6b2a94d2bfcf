import { listen } from '@evenbrief/server/http/listen';
import cors from '@fastify/cors';
import fastify from 'fastify';

import { createModelService } from '../modelService/modelService.ts';
import { createNewsstand } from '../publishers/newsstand.ts';
import { publisherRoutes } from '../publishers/publisherRoutes.ts';

import type { ModelService } from '../modelService/modelService.ts';
import type { Newsstand } from '../publishers/newsstand.ts';
import type { StandInFeed } from '../publishers/standInFeed.ts';
import type { FastifyInstance } from 'fastify';

export interface StandIns {
  url: string;
  modelUrl: string;
  modelService: ModelService;
  /** Its feeds are empty until something is posted. */
  newsstand: Newsstand;
  stop(): Promise<void>;
}

interface StandInOptions {
  host?: string;
  port?: number;
  feeds?: StandInFeed[];
  addRoutes?(app: FastifyInstance): void;
}

/** Serves the stand-in model and publishers on one port. */
export async function startStandIns({
  host = '127.0.0.1',
  port = 0,
  feeds = [],
  addRoutes,
}: StandInOptions = {}): Promise<StandIns> {
  const modelService = createModelService();
  const newsstand = createNewsstand(feeds);

  // The timeout key leaves requests unanswered, which would hold up a polite close.
  const app = fastify({ forceCloseConnections: true });
  await app.register(cors, { exposedHeaders: 'retry-after' });
  await app.register(modelService.routes);
  await app.register(publisherRoutes, { newsstand });
  addRoutes?.(app);

  const url = `http://127.0.0.1:${await listen(app, host, port, 'STANDIN_PORT')}`;
  return { url, modelUrl: `${url}/v1`, modelService, newsstand, stop: () => app.close() };
}
