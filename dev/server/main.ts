import { exitWithError, SetupError } from '@evenbrief/server/setupError';
import { program } from 'commander';

import { TEST_KEYS } from '../modelService/testKeys.ts';
import { dropDatabase } from './databases.ts';
import { readDevSettings } from './devSettings.ts';
import { findAppPort, runUntilInterrupted } from './expo.ts';
import { findFreePort } from './ports.ts';
import { showProgress } from './progress.ts';
import { startDevServer } from './startDevServer.ts';

import type { DevSettings } from './devSettings.ts';
import type { DevServer } from './startDevServer.ts';

function printWelcome({ news, server }: DevSettings, dev: DevServer, appPort?: number): void {
  const lines = {
    App: appPort && `http://localhost:${appPort} (for a phone, see docs/phone-app.md)`,
    API: dev.server.port && `${dev.apiUrl}/health`,
    News: 'path' in news ? news.path : 'Fiction. "npm run dev:break" breaks a major story.',
    Model: server.MODEL_URL ? 'The service at MODEL_URL' : `A stand-in at ${dev.modelUrl}`,
    'Test keys': `${TEST_KEYS.valid}, ${TEST_KEYS.unauthorized}, ${TEST_KEYS.minuteQuota} and more at ${dev.publishers.url}/keys`,
  };
  console.log('\nEvenbrief is running. Ctrl-C stops it.\n');
  for (const [label, text] of Object.entries(lines)) {
    if (text) console.log(`  ${label.padEnd(11)}${text}`);
  }
  console.log();
}

async function main(): Promise<void> {
  const { app, fresh } = program
    .name('npm run dev --')
    .option('--app', 'also serve the app')
    .option('--fresh', 'start from an empty development database')
    .parse()
    .opts<{ app?: true; fresh?: true }>();
  const settings = readDevSettings(process.env);
  const { DATABASE_URL, HOST, PORT, ROLE } = settings.server;
  if (fresh && !settings.ownsDatabase) {
    throw new SetupError(
      '--fresh never empties a database that DATABASE_URL names. Unset it first.'
    );
  }
  if (app && ROLE === 'worker') {
    throw new SetupError('The app needs the API. Unset ROLE, or use "npm run dev:server".');
  }
  // Before anything touches a database that another run may be using.
  if (ROLE !== 'worker') await findFreePort(HOST, PORT, 'PORT');
  const appPort = app && (await findAppPort());
  if (fresh) await dropDatabase(DATABASE_URL);

  const dev = await startDevServer({ env: process.env });
  printWelcome(settings, dev, appPort);
  runUntilInterrupted(dev, appPort);
  await showProgress(dev.server.context);
}

await main().catch(exitWithError);
