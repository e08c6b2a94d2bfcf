import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { resolve } from 'node:path';

import { listen } from '@evenbrief/server/listen';
import fastify from 'fastify';

export interface Expo {
  /** Resolves to the exit code when Expo ends, for whatever reason. */
  ended: Promise<number | null>;
  stop(): Promise<unknown>;
}

/** Expo would ask about a busy port, and give up where there is no terminal to ask in. */
export async function claimAppPort(port: number): Promise<number> {
  await using probe = fastify();
  return await listen(probe, '0.0.0.0', port, 'APP_PORT');
}

/** Serves the development entry of the app, to browsers and phones alike. */
export function startExpo(ports: { app: number; api: string; standIn: string }): Expo {
  const cli = createRequire(import.meta.url).resolve('expo/bin/cli');
  const expo = spawn(process.execPath, [cli, 'start', '--port', String(ports.app)], {
    cwd: resolve(import.meta.dirname, '..'),
    stdio: 'inherit',
    env: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      ...process.env,
      EXPO_PUBLIC_API_PORT: ports.api,
      EXPO_PUBLIC_STANDIN_PORT: ports.standIn,
    },
  });
  // Also when the server ends by crashing.
  process.once('exit', () => expo.kill());
  const ended = once(expo, 'exit').then(() => expo.exitCode);
  return {
    ended,
    stop() {
      expo.kill();
      return ended;
    },
  };
}
