import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { z } from 'zod';

import { storedNames, writeSlot } from '@/services/storage';
import { usePreferences } from '@/stores/preferences';
import { createSavedStore, resetSavedStores } from '@/stores/savedStore';
import { hideToast, useToast } from '@/stores/toast';

const slot = (name: string, version = 1) => ({ name, version, schema: () => z.string() });

async function openChoices(changes = {}) {
  const store = createSavedStore({
    name: 'choices',
    version: 1,
    schema: () => z.object({ theme: z.string() }),
    initial: () => ({ theme: 'system' }),
    holdsChoices: true,
    ...changes,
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

const COPIES = ['evenbrief/choices', 'evenbrief/spare/choices'];
const savedCopies = async () => {
  await storedNames('');
  return (await AsyncStorage.multiGet(COPIES)).map(([, text]) => text);
};

test.each([
  '{"version":1,"val',
  'null',
  '{"version":1,"value":7}',
  '{"version":1,"value":{"theme":7}}',
  '{"version":0,"value":{"theme":"dark"}}',
  '{"version":2,"value":{"theme":"dark"}}',
])('choices saved as %s are never written over, and the reader is told', async (text) => {
  await AsyncStorage.multiSet(COPIES.map((key) => [key, text]));
  const store = await openChoices();
  expect(useToast.getState().toast?.message).toMatch(/couldn’t be read/);
  store.setState({ theme: 'light' });
  expect(await savedCopies()).toEqual([text, text]);
});

test('a reset starts again from choices that could not be read', async () => {
  await AsyncStorage.setItem('evenbrief/lost', 'garbage');
  const store = await openChoices({ name: 'lost' });
  await resetSavedStores();
  store.setState({ theme: 'light' });
  expect((await openChoices({ name: 'lost' })).getState()).toEqual({ theme: 'light' });
});

test('a field that a later release adds starts from its initial value', async () => {
  (await openChoices()).setState({ theme: 'dark' });
  const store = await openChoices({
    schema: () => z.object({ theme: z.string(), isCompact: z.boolean() }),
    initial: () => ({ theme: 'system', isCompact: true }),
  });
  expect(store.getState()).toEqual({ theme: 'dark', isCompact: true });
});

describe('migrations', () => {
  const third = {
    version: 3,
    schema: () => z.object({ looks: z.array(z.string()) }),
    initial: () => ({ looks: [] }),
    migrations: { 2: ({ theme }) => ({ look: theme }), 3: ({ look }) => ({ looks: [look] }) },
  };
  beforeEach(async () => void (await openChoices()).setState({ theme: 'dark' }));

  test('run in order, and only once', async () => {
    expect((await openChoices(third)).getState()).toEqual({ looks: ['dark'] });
    expect((await openChoices({ ...third, migrations: {} })).getState()).toEqual({
      looks: ['dark'],
    });
  });

  test('leave the saved choices alone when one of them fails', async () => {
    const before = await savedCopies();
    const broken = { ...third.migrations, 3: ({ absent }) => absent.field };
    (await openChoices({ ...third, migrations: broken })).setState({ looks: ['light'] });
    expect(await savedCopies()).toEqual(before);
  });
});

test('a damaged value that holds no choices is started afresh', async () => {
  await AsyncStorage.setItem('evenbrief/choices', 'garbage');
  (await openChoices({ holdsChoices: false })).setState({ theme: 'dark' });
  expect((await openChoices({ holdsChoices: false })).getState()).toEqual({ theme: 'dark' });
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
