import { createApi } from './createApi.ts';
import { followCatalog } from './feeds/followCatalog.ts';
import { listen } from './http/listen.ts';
import { createMetricsServer } from './http/metrics.ts';
import { startWorker } from './jobs/worker.ts';
import { PIPELINE } from './pipeline.ts';
import { RETENTION } from './retention.ts';
import { openDatabase } from './storage/database.ts';

import type { Context, Services } from './services.ts';

export interface RunningServer {
  context: Context;
  /** Undefined for a worker. */
  port: number | undefined;
  metricsPort: number | undefined;
  /** Finishes requests in progress, and leaves unfinished jobs due for the next start. */
  stop(): Promise<void>;
}

export async function createServer(services: Services): Promise<RunningServer> {
  const { settings, log } = services;
  // If a later step fails, whatever has started so far is stopped, in reverse order.
  await using started = new AsyncDisposableStack();

  const storage = await openDatabase(settings.DATABASE_URL, log);
  started.defer(storage.close);
  const shutdown = new AbortController();
  const context: Context = { ...services, db: storage.db, signal: shutdown.signal };
  await followCatalog(context);

  let port: number | undefined;
  if (settings.ROLE !== 'worker') {
    const api = await createApi({ ...context, db: storage.requestDb });
    started.defer(() => api.close());
    port = await listen(api, settings.HOST, settings.PORT, 'PORT');
  }

  let metricsPort: number | undefined;
  if (settings.METRICS_PORT !== undefined) {
    const metrics = createMetricsServer();
    started.defer(() => metrics.close());
    metricsPort = await listen(
      metrics,
      settings.METRICS_HOST,
      settings.METRICS_PORT,
      'METRICS_PORT'
    );
  }

  if (settings.ROLE !== 'api') started.defer(await startWorker(context, PIPELINE, RETENTION));
  started.defer(() => shutdown.abort());

  log.info({ role: settings.ROLE, port, metricsPort }, 'started');
  const running = started.move();
  return { context, port, metricsPort, stop: () => running.disposeAsync() };
}
