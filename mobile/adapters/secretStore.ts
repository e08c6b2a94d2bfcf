import * as SecureStore from 'expo-secure-store';

import type { SecretStore } from '../src/services/secretStore';

const ENTRY = 'evenbrief.ai-key';
// Keeps the key out of backups, and so off other devices.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** The iOS keychain, or storage encrypted by the Android keystore. */
export const secretStore: SecretStore = {
  read: () => SecureStore.getItemAsync(ENTRY, OPTIONS),
  write: (secret) => SecureStore.setItemAsync(ENTRY, secret, OPTIONS),
  clear: () => SecureStore.deleteItemAsync(ENTRY, OPTIONS),
};
