import { onlineManager } from '@tanstack/react-query';

import { queryClient } from '@/services/queryClient';
import { provideServices } from '@/services/services';
import { restartSession } from '@/services/session';
import { usePreferences } from '@/stores/preferences';
import { resetSavedStores } from '@/stores/savedStore';
import { hideToast } from '@/stores/toast';

import { testServer } from './testServer';

import type { Services } from '@/services/services';

function createTestServices(): Services {
  let secret: string | null = null;
  return {
    config: {
      apiUrl: 'https://api.example',
      keyService: {
        name: 'Example AI',
        keyPage: 'https://model.example/keys',
        url: 'https://model.example/v1',
        model: 'example-model',
      },
    },
    secrets: {
      read: async () => secret,
      write: async (value) => void (secret = value),
      clear: async () => void (secret = null),
    },
    createModelClient: () => ({ complete: () => Promise.reject(new Error('No model was given.')) }),
    alerts: {
      register: jest.fn(async () => 'token'),
      isAllowed: jest.fn(async () => false),
      onReceive: jest.fn(() => jest.fn()),
      setEnabled: jest.fn(async () => undefined),
    },
    audioFiles: {
      list: jest.fn(async () => []),
      locate: jest.fn(async () => null),
      download: jest.fn(async () => undefined),
      remove: jest.fn(async () => undefined),
    },
    system: {
      openPage: jest.fn(async () => undefined),
      openSettings: jest.fn(async () => undefined),
      openMail: jest.fn(async () => undefined),
      setColorScheme: jest.fn(),
      shareText: jest.fn(async () => undefined),
    },
  };
}

/** Puts the app in the state of a fresh install, online, with a server that has no news. */
export async function freshInstall(overrides: Partial<Services> = {}): Promise<Services> {
  const services = { ...createTestServices(), ...overrides };
  provideServices(services);
  testServer.reset();
  onlineManager.setOnline(true);
  hideToast();
  await usePreferences.load();
  await resetSavedStores();
  return services;
}

afterEach(() => {
  restartSession();
  queryClient.clear();
});
