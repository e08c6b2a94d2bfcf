import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import { installApp, KEY, SERVICE } from '@/__tests__/personal/newsroom';
import { resetPersonal, startPersonalFeeds } from '@/services/personal';
import { readKey } from '@/services/personal/key/savedKey';
import { validateKey } from '@/services/personal/key/validateKey';
import { provideServices } from '@/services/services';
import { resetSavedStores } from '@/stores/savedStore';

import { secretStore } from '../secretStore';

const mockKeychain = new Map<string, { value: string; options: unknown }>();

// Only the native side is replaced, so the library's own checks of names and values run.
jest.mock('expo-secure-store/build/ExpoSecureStore', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getValueWithKeyAsync: async (name: string) => mockKeychain.get(name)?.value ?? null,
  setValueWithKeyAsync: async (value: string, name: string, options: unknown) =>
    mockKeychain.set(name, { value, options }),
  deleteValueWithKeyAsync: async (name: string) => mockKeychain.delete(name),
}));

async function launch() {
  startPersonalFeeds()();
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(async () => {
  provideServices({ ...(await installApp()), secrets: secretStore });
  await validateKey({ ...SERVICE, key: KEY });
});

test('the key is kept in the keychain, on this device only, and nowhere else', async () => {
  await launch();
  expect(await readKey()).toEqual({ ...SERVICE, key: KEY, isModelChosen: false });
  expect([...mockKeychain.values()]).toMatchObject([
    { options: { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY } },
  ]);
  const ordinary = JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  expect(ordinary).toContain('valid');
  expect(ordinary).not.toContain(KEY);
});

test('a first launch clears the key that an earlier install left', async () => {
  await resetSavedStores();
  expect(mockKeychain.size).toBe(1);
  await launch();
  expect(mockKeychain.size).toBe(0);
});

test('a reset deletes the key', async () => {
  await resetPersonal();
  expect(mockKeychain.size).toBe(0);
});
