import { listen } from '@evenbrief/server/http/listen';
import { exitWithError } from '@evenbrief/server/setupError';
import { Option, program } from 'commander';

import { readDevSettings } from '../server/devSettings.ts';
import { findAppPort, runUntilInterrupted } from '../server/expo.ts';
import { startStandIns } from '../server/standIns.ts';
import { createFixedApi, SCENARIOS } from './createFixedApi.ts';

import type { Scenario } from './createFixedApi.ts';

async function main(): Promise<void> {
  const { app, scenario } = program
    .name('npm run dev:fixed-api --')
    .option('--app', 'also serve the app')
    .addOption(
      new Option('--scenario <name>', 'how to answer').choices(SCENARIOS).default('normal')
    )
    .parse()
    .opts<{ app?: true; scenario: Scenario }>();
  const { server: settings, standInPort } = readDevSettings(process.env);
  const appPort = app && (await findAppPort());

  const api = await createFixedApi(new Date(), scenario);
  const apiUrl = `http://127.0.0.1:${await listen(api, settings.HOST, settings.PORT, 'PORT')}`;
  const standIns = await startStandIns({ host: settings.HOST, port: standInPort });

  console.log(`The fixed API is at ${apiUrl}. Ctrl-C stops it.`);
  console.log(`To change its answers: curl -X PUT ${apiUrl}/scenario/<${SCENARIOS.join('|')}>`);
  if (appPort) console.log(`The app is at http://localhost:${appPort}`);
  const stop = (): Promise<unknown> => Promise.all([api.close(), standIns.stop()]);
  runUntilInterrupted({ apiUrl, modelUrl: standIns.modelUrl, stop }, appPort);
}

await main().catch(exitWithError);
