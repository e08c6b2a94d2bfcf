import type { AlertChannel } from './alertChannel';
import type { AudioFiles } from './audioFiles';
import type { SecretStore } from './secretStore';
import type { AppConfig } from '@/config/appConfig';
import type { Profile } from '@evenbrief/core/contract/profile';
import type { ModelClient, ModelConnection } from '@evenbrief/core/model/modelClient';

export interface System {
  /** Opens a web page in the in-app browser. */
  openPage(url: string): Promise<void>;
  /** Starts an email in the reader's mail app. Rejects if they have none. */
  openMail(address: string): Promise<void>;
  /** Opens this app's page in the system's settings. */
  openSettings(): Promise<void>;
  /** Hands the chosen theme to keyboards, switches and other native controls. */
  setColorScheme(theme: Profile['theme']): void;
  shareText(text: string): Promise<void>;
}

/** Everything that an entry point chooses. */
export interface Services {
  config: AppConfig;
  secrets: SecretStore;
  createModelClient(connection: ModelConnection, options?: { timeoutMs?: number }): ModelClient;
  alerts: AlertChannel;
  audioFiles: AudioFiles;
  system: System;
}

// Not a React context, because a background task runs with no screen.
let provided: Services | undefined;

export function provideServices(services: Services): void {
  provided = services;
}

export function getServices(): Services {
  if (!provided) throw new Error('The entry point has not called start(services).');
  return provided;
}
