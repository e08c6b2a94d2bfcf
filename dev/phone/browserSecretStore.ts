import type { SecretStore } from '@evenbrief/mobile/src/services/secretStore';

const ENTRY = 'evenbrief-stand-in-keychain';

/**
 * A browser has no keychain. Session storage keeps the key apart from the app's ordinary storage,
 * and forgets it when the tab closes.
 */
export const browserSecretStore: SecretStore = {
  read: async () => sessionStorage.getItem(ENTRY),
  write: async (secret) => sessionStorage.setItem(ENTRY, secret),
  clear: async () => sessionStorage.removeItem(ENTRY),
};
