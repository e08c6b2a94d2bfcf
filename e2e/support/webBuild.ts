import { execFile } from 'node:child_process';
import { resolve } from 'node:path';
import { promisify } from 'node:util';

import staticFiles from '@fastify/static';
import fastify from 'fastify';

const ROOT = resolve(import.meta.dirname, '../..');

export const WEB_BUILD_DIR = resolve(ROOT, process.env.WEB_BUILD_DIR || '.build/web');

/** Makes a production browser build of an Expo project, unless SKIP_WEB_BUILD is set. */
export async function buildWebApp(project = 'dev', folder = WEB_BUILD_DIR): Promise<void> {
  if (process.env.SKIP_WEB_BUILD) return;
  await promisify(execFile)(
    'npx',
    ['expo', 'export', '--platform', 'web', '--output-dir', folder],
    {
      cwd: resolve(ROOT, project),
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    }
  );
}

export interface WebApp {
  url: string;
  stop(): Promise<void>;
}

export async function serveWebApp(folder = WEB_BUILD_DIR): Promise<WebApp> {
  const host = fastify({ forceCloseConnections: true });
  await host.register(staticFiles, { root: folder });
  host.setNotFoundHandler((_request, reply) => reply.sendFile('index.html'));
  return { url: await host.listen({ host: '127.0.0.1', port: 0 }), stop: () => host.close() };
}
