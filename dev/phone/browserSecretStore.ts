import { createStore, del, get, set } from 'idb-keyval';

import type { SecretStore } from '@/services/secretStore';

const ENTRY = 'ai-key';

const keychain = createStore('evenbrief-stand-in-keychain', 'secrets');

/**
 * A browser has no keychain. Like one, this database is apart from the app's ordinary storage and
 * outlives it. Unlike one, it is not encrypted.
 */
export const browserSecretStore: SecretStore = {
  read: async () => (await get<string>(ENTRY, keychain)) ?? null,
  write: (secret) => set(ENTRY, secret, keychain),
  clear: () => del(ENTRY, keychain),
};
