import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { getLocales } from 'expo-localization';
import { z } from 'zod';

import { readSlot, storedNames, writeSlot } from '@/services/storage';
import { usePreferences } from '@/stores/preferences';
import { createSavedStore, resetSavedStores } from '@/stores/savedStore';
import { hideToast, useToast } from '@/stores/toast';

jest.mock('expo-constants', () => ({ expoConfig: { version: '1.0.0' } }));

const slot = (name: string, version = 1) => ({ name, version, schema: () => z.string() });

async function openChoices() {
  const store = createSavedStore({
    name: 'choices',
    version: 1,
    schema: () => z.object({ theme: z.string() }),
    initial: () => ({ theme: 'system' }),
    holdsChoices: true,
  });
  await store.load();
  return store;
}

const setItem = jest.mocked(AsyncStorage.setItem);
const setItemFreely = setItem.getMockImplementation();

function allowKeys(limit: number) {
  setItem.mockImplementation(async (key, value) => {
    if (new Set([...(await AsyncStorage.getAllKeys()), key]).size > limit)
      throw new Error('SQLITE_FULL');
    return setItemFreely(key, value);
  });
}

beforeEach(async () => {
  setItem.mockImplementation(setItemFreely);
  await usePreferences.load();
  await storedNames('');
  await AsyncStorage.clear();
  hideToast();
});

test.each([
  '{"version":1,"val',
  'null',
  '{"version":1,"value":7}',
  '{"version":2,"value":"later"}',
])('%s reads as nothing', async (text) => {
  await AsyncStorage.setItem('evenbrief/note', text);
  expect(await readSlot(slot('note'))).toBeUndefined();
});

test('a value is checked only if another release wrote it, or it has changed since', async () => {
  const schema = jest.fn(() => z.string().toUpperCase());
  const note = { ...slot('note'), schema };
  await writeSlot(note, 'kept');
  expect(await readSlot(note)).toBe('kept');
  expect(schema).not.toHaveBeenCalled();

  const release = jest.replaceProperty(Constants.expoConfig, 'version', '1.1.0');
  expect(await readSlot(note)).toBe('KEPT');
  release.restore();

  const text = await AsyncStorage.getItem('evenbrief/note');
  await AsyncStorage.setItem('evenbrief/note', text.replace('"kept"', '7'));
  expect(await readSlot(note)).toBeUndefined();
});

test('a full store gives up its oldest cached day for a preference', async () => {
  await writeSlot(slot('cache/day/2027-03-10'), 'newer');
  await writeSlot(slot('cache/day/2027-03-09'), 'older');
  allowKeys(2);
  expect(await writeSlot(slot('note'), 'kept')).toBe(true);
  expect(await storedNames('')).toEqual(['cache/day/2027-03-10', 'note']);
});

test('a full store gives up neither a preference nor a newer day for an older one', async () => {
  await writeSlot(slot('note'), 'kept');
  await writeSlot(slot('cache/day/2027-03-10'), 'newer');
  allowKeys(2);
  expect(await writeSlot(slot('cache/day/2027-03-09'), 'older')).toBe(false);
  expect(await storedNames('')).toEqual(['cache/day/2027-03-10', 'note']);
});

test('opening a store writes nothing, unless it was changed while it loaded', async () => {
  const open = (name: string) =>
    createSavedStore({
      ...slot(name),
      schema: () => z.object({ count: z.int() }),
      initial: () => ({ count: 0 }),
    });
  const [untouched, changed] = [open('untouched'), open('changed')];
  changed.setState({ count: 1 });
  await Promise.all([untouched.load(), changed.load()]);
  expect(await storedNames('')).toEqual(['changed']);
});

test('a damaged copy of the preferences is mended from the spare', async () => {
  (await openChoices()).setState({ theme: 'dark' });
  await storedNames('');
  await AsyncStorage.setItem('evenbrief/choices', '\u0000garbage');
  expect((await openChoices()).getState()).toEqual({ theme: 'dark' });
  await storedNames('');
  expect(await AsyncStorage.getItem('evenbrief/choices')).toContain('dark');
});

test('preferences that cannot be read at one launch are still there at the next', async () => {
  (await openChoices()).setState({ theme: 'dark' });
  await jest.mocked(AsyncStorage.getItem).withImplementation(
    () => Promise.reject(new Error('The phone is locked.')),
    async () => {
      const store = await openChoices();
      expect([store.getState(), store.isUnread()]).toEqual([{ theme: 'system' }, true]);
      store.setState({ theme: 'light' });
    }
  );
  expect((await openChoices()).getState()).toEqual({ theme: 'dark' });
});

test('with no room at all, choices hold until the app closes, and the reader is told', async () => {
  allowKeys(0);
  const store = await openChoices();
  store.setState({ theme: 'dark' });
  expect(await storedNames('')).toEqual([]);
  expect(store.getState()).toEqual({ theme: 'dark' });
  expect(useToast.getState().toast?.message).toMatch(/couldn’t be saved/);
});

test('a change made while only the spare copy could be read is kept', async () => {
  (await openChoices()).setState({ theme: 'dark' });
  jest.mocked(AsyncStorage.getItem).mockRejectedValueOnce(new Error('SQLITE_BUSY'));
  (await openChoices()).setState({ theme: 'light' });
  expect((await openChoices()).getState()).toEqual({ theme: 'light' });
});

test('a reset that cannot empty the storage does not pass for done', async () => {
  jest.mocked(AsyncStorage.getAllKeys).mockRejectedValueOnce(new Error('SQLITE_IOERR'));
  await expect(resetSavedStores()).rejects.toThrow(/could not be emptied/);
});

test.each([
  ['gb', 'GB'],
  ['419', 'ZZ'],
  [null, 'ZZ'],
])('the region %s starts a reader in %s', async (regionCode, country) => {
  jest.mocked(getLocales).mockReturnValueOnce([{ regionCode }]);
  await resetSavedStores();
  expect(usePreferences.getState()).toMatchObject({ scope: 'both', country });
});
