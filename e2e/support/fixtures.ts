import { extname, join } from 'node:path';

import { toneVoice } from '@evenbrief/dev/testing/toneVoice';
import { expect, test as base } from '@playwright/test';

import { pointAppAt, startBackend } from './backend.ts';
import { serveWebApp, WEB_BUILD_DIR } from './webBuild.ts';

import type { Backend, BackendOptions } from './backend.ts';
import type { WebApp } from './webBuild.ts';

/** The API alone. Each test starts with no news, and publishes its own. */
const EMPTY_API: BackendOptions = { env: { ROLE: 'api' }, days: 0 };

/** The whole server, once it has turned the stand-in publishers' feeds into stories. */
export const FULL_PIPELINE: BackendOptions = { days: 2, voice: toneVoice };

/** What Chromium logs by itself for a request that fails. */
export const FAILED_REQUEST = /Failed to load resource/;

interface TestFixtures {
  /** Tests that name the same object share one server. */
  backendOptions: BackendOptions;
  /** Any other console error or warning fails the test. */
  expectedConsole: RegExp | undefined;
  backend: Backend;
  /** Airplane mode. The app's own files still load, as they would on a phone. */
  setOffline(isOffline: boolean): Promise<void>;
}

interface WorkerFixtures {
  webApp: WebApp;
  backends: Map<BackendOptions, Backend>;
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  backendOptions: [EMPTY_API, { option: true }],
  expectedConsole: [undefined, { option: true }],

  webApp: [
    async ({}, use) => {
      const webApp = await serveWebApp();
      await use(webApp);
      await webApp.stop();
    },
    { scope: 'worker' },
  ],
  backends: [
    async ({}, use) => {
      const backends = new Map<BackendOptions, Backend>();
      await use(backends);
      await Promise.all([...backends.values()].map((backend) => backend.stop()));
    },
    { scope: 'worker' },
  ],

  baseURL: ({ webApp }, use) => use(webApp.url),

  backend: [
    async ({ backends, backendOptions }, use) => {
      const backend = backends.get(backendOptions) ?? (await startBackend(backendOptions));
      backends.set(backendOptions, backend);
      if (backendOptions.env?.ROLE === 'api') {
        await backend.db.execute('delete from briefs; delete from stories; delete from profiles');
      } else {
        await backend.storiesReady();
      }
      await use(backend);
    },
    { timeout: 180_000 },
  ],

  context: async ({ context, backend, expectedConsole }, use) => {
    const complaints: string[] = [];
    context.on('weberror', (thrown) => complaints.push(String(thrown.error().stack)));
    context.on('console', (message) => {
      const isComplaint = ['error', 'warning'].includes(message.type());
      if (isComplaint && !expectedConsole?.test(message.text())) {
        complaints.push(`${message.text()} (${message.location().url})`);
      }
    });
    await pointAppAt(backend, context);
    await use(context);
    expect(complaints, 'the console is clean').toEqual([]);
  },

  setOffline: ({ context, webApp }, use) =>
    use(async (isOffline) => {
      await context.route(`${webApp.url}/**`, (route) => {
        const file = decodeURIComponent(new URL(route.request().url()).pathname);
        return route.fulfill({ path: join(WEB_BUILD_DIR, extname(file) ? file : 'index.html') });
      });
      await context.setOffline(isOffline);
    }),
});

export { expect };
