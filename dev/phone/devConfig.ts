// Gives a phone a `location` too: that of the machine that served the bundle.
import '@expo/metro-runtime';

import { STAND_IN_MODEL_NAME } from '../modelService/testKeys';

import type { AppConfig } from '@/config/appConfig';

declare global {
  /** Set by the browser tests, which point one build at many servers. */
  var evenbriefPorts: { api: string; standIn: string } | undefined;
}

const ports = globalThis.evenbriefPorts ?? {
  api: process.env.EXPO_PUBLIC_API_PORT ?? '3000',
  standIn: process.env.EXPO_PUBLIC_STANDIN_PORT ?? '3100',
};

// The server and its stand-ins run on the machine that served the app.
const host = location.hostname;

/** To a phone, the stand-in publishers' loopback links would mean the phone itself. */
export function onDevMachine(url: string): string {
  return url.replace('//127.0.0.1:', `//${host}:`);
}

export const devConfig: AppConfig = {
  apiUrl: `http://${host}:${ports.api}`,
  keyService: {
    name: 'Stand-in AI',
    keyPage: `http://${host}:${ports.standIn}/keys`,
    url: `http://${host}:${ports.standIn}/v1`,
    model: STAND_IN_MODEL_NAME,
  },
  contact: 'desk@news.example',
  privacyPage: 'https://news.example/privacy',
};
