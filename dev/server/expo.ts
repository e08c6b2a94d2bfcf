import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { resolve } from 'node:path';

import { stopOnSignal } from '@evenbrief/server/stopOnSignal';

import { readPort } from './devSettings.ts';
import { findFreePort } from './ports.ts';

import type { ChildProcess } from 'node:child_process';

const DEFAULT_APP_PORT = 8081;

/** What the app talks to. */
interface Backend {
  apiUrl: string;
  modelUrl: string;
  stop(): Promise<unknown>;
}

/** Expo would ask about a busy port, and give up where there is no terminal to ask in. */
export function findAppPort(): Promise<number> {
  return findFreePort('0.0.0.0', readPort(process.env, 'APP_PORT', DEFAULT_APP_PORT), 'APP_PORT');
}

function startExpo(backend: Backend, port: number): ChildProcess {
  const cli = createRequire(import.meta.url).resolve('expo/bin/cli');
  const expo = spawn(process.execPath, [cli, 'start', '--port', String(port)], {
    cwd: resolve(import.meta.dirname, '..'),
    stdio: 'inherit',
    env: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      // Or Expo downloads a desktop shell for its debugger.
      EXPO_UNSTABLE_HEADLESS: '1',
      ...process.env,
      EXPO_PUBLIC_API_PORT: new URL(backend.apiUrl).port,
      EXPO_PUBLIC_STANDIN_PORT: new URL(backend.modelUrl).port,
    },
  });
  // Also when the server ends by crashing.
  process.once('exit', () => expo.kill());
  return expo;
}

/** Serves the app to browsers and phones if given a port, and stops everything on Ctrl-C. */
export function runUntilInterrupted(backend: Backend, appPort: number | undefined): void {
  const expo = appPort === undefined ? undefined : startExpo(backend, appPort);
  const expoEnded = expo && once(expo, 'exit');
  let stopping: Promise<unknown> | undefined;
  async function stop(): Promise<void> {
    expo?.kill();
    await (stopping ??= Promise.all([expoEnded, backend.stop()]));
  }
  stopOnSignal(stop);
  // When Expo is reading the keyboard, Ctrl-C reaches it alone.
  void expoEnded?.then(stop).then(() => process.exit(expo?.exitCode));
}
