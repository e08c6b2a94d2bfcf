import { MINUTE_MS } from '@evenbrief/core/contract/time';

import { startPersonalFeeds } from '@/services/personal';
import { keyFormSchema } from '@/services/personal/key/keyForm';
import { clearLeftoverKey, removeKey } from '@/services/personal/key/savedKey';
import { validateKey } from '@/services/personal/key/validateKey';
import { useIsCheckingKey, useKeyState } from '@/stores/keyState';

import {
  faithfulAnswer,
  followCity,
  installApp,
  installWithKey,
  KEY,
  model,
  refresh,
  SERVICE,
} from './newsroom';

const OTHER = { url: 'https://other.example/v1', model: 'large', isCustom: true };

describe('the form', () => {
  const schema = keyFormSchema({
    ...SERVICE,
    name: 'Example AI',
    keyPage: 'https://model.example',
  });

  test.each([
    `  ${KEY}\n`,
    `"${KEY}"`,
    `Bearer ${KEY}`,
    `\u200b${KEY}\u00a0`,
    'reader-secret -4471',
  ])('reads %j as the key', (key) => {
    expect(schema.parse({ isCustom: false, url: '', model: '', key })).toEqual({
      ...SERVICE,
      key: KEY,
    });
  });

  test('tidies another service’s address', () => {
    const url = ' HTTPS://Other.example/v1/chat/completions/ ';
    expect(schema.parse({ ...OTHER, url, key: KEY }).url).toBe(OTHER.url);
  });

  test.each([
    'http://other.example/v1',
    'other.example',
    'https://model.example@other.example',
    'https://other.example/v1?key=1',
    '',
  ])('refuses the address %j', (url) => {
    expect(schema.safeParse({ ...OTHER, url, key: KEY }).error?.issues[0]?.message).toMatch(
      /https:/
    );
  });
});

test('the saved key is checked again at its own address, and never sent to another', async () => {
  await installWithKey();
  expect(await validateKey({ ...OTHER, key: '' })).toEqual({ outcome: 'none' });
  expect(await validateKey({ ...SERVICE, key: '' })).toEqual({ outcome: 'valid' });
  expect(model.calls.map(({ connection }) => connection)).toEqual([
    { url: SERVICE.url, model: SERVICE.model, key: KEY },
  ]);
});

test.each([
  ['cannot move the key', { url: OTHER.url, model: 'newer' }, SERVICE.model],
  ['can name a newer model at the same address', { model: 'newer' }, 'newer'],
])('an app update %s', async (_, update, expectedModel) => {
  const { config } = await installWithKey();
  Object.assign(config.keyService, update);
  followCity('Leeds');
  await refresh();
  expect(model.calls[0]?.connection).toEqual({ url: SERVICE.url, model: expectedModel, key: KEY });
});

test('a check that times out leaves the saved key and its status alone', async () => {
  const { secrets } = await installWithKey();
  model.failWith('timeout', 'No answer');
  expect(await validateKey({ ...OTHER, key: 'another' })).toMatchObject({ outcome: 'undecided' });
  expect(useKeyState.getState()).toMatchObject({ status: 'valid', service: SERVICE });
  expect(await secrets.read()).toContain(KEY);
});

test.each([
  ['invalid-key', undefined],
  ['quota', undefined],
  ['quota', 'no-credit'],
] as const)('a working key is kept when another fails with %s (%s)', async (kind, obstacle) => {
  const { secrets } = await installWithKey();
  model.failWith(kind, 'No', undefined, { obstacle });
  expect(await validateKey({ ...SERVICE, key: 'mistyped-key-9x2f' })).toMatchObject({
    outcome: 'not-taken',
    ending: '9x2f',
    isSavedKey: false,
  });
  expect(useKeyState.getState().status).toBe('valid');
  expect(await secrets.read()).toContain(KEY);
});

test('a key that is only waiting for its quota, or for the reader to come home, is kept too', async () => {
  for (const [kind, obstacle] of [['quota'], ['invalid-key', 'region']] as const) {
    const { secrets } = await installWithKey();
    model.failWith(kind, 'No', undefined, { obstacle });
    await validateKey({ ...SERVICE, key: '' });
    model.failWith('invalid-key', 'Unknown key');
    await validateKey({ ...SERVICE, key: 'mistyped' });
    expect(await secrets.read()).toContain(KEY);
  }
});

test('a key over its quota becomes valid only when a later call succeeds', async () => {
  await installApp();
  model.failWith('quota', 'Slow down', MINUTE_MS);
  await validateKey({ ...SERVICE, key: KEY });
  const close = startPersonalFeeds();
  await jest.advanceTimersByTimeAsync(1.5 * MINUTE_MS);
  expect([useKeyState.getState().status, model.calls.length]).toEqual(['quota', 2]);

  model.failWith('unavailable', 'Down');
  await jest.advanceTimersByTimeAsync(10 * MINUTE_MS);
  expect([useKeyState.getState().status, model.calls.length]).toEqual(['quota', 3]);

  model.answer = faithfulAnswer;
  await refresh('opening');
  close();
  expect([useKeyState.getState().status, model.calls.length]).toEqual(['valid', 4]);
});

test('an app update does not change a model that the reader chose', async () => {
  const { config } = await installWithKey();
  await validateKey({ ...SERVICE, key: '', model: 'chosen' });
  config.keyService.model = 'newer';
  followCity('Leeds');
  await refresh();
  expect(model.calls.at(-1)?.connection.model).toBe('chosen');
});

test('a check that ends after a removal or reset saves nothing', async () => {
  const { secrets } = await installApp();
  const release = model.hold();
  const validation = validateKey({ ...SERVICE, key: KEY });
  await jest.advanceTimersByTimeAsync(0);
  expect(useIsCheckingKey.getState()).toBe(true);
  await removeKey();
  release();
  expect(await validation).toEqual({ outcome: 'cancelled' });
  expect([
    await secrets.read(),
    useKeyState.getState().status,
    useIsCheckingKey.getState(),
  ]).toEqual([null, 'none', false]);
});

test('a key that cannot be stored is not called valid', async () => {
  const { secrets } = await installApp();
  secrets.write = () => Promise.reject(new Error('Keystore failed'));
  expect(await validateKey({ ...SERVICE, key: KEY })).toEqual({ outcome: 'not-saved' });
  expect([useKeyState.getState().status, useIsCheckingKey.getState()]).toEqual(['none', false]);
});

test('a phone restored from a backup, which has no key, asks for it again', async () => {
  const { secrets } = await installWithKey();
  await secrets.clear();
  await clearLeftoverKey();
  followCity('Leeds');
  await refresh();
  expect(useKeyState.getState()).toMatchObject({
    status: 'invalid',
    reason: expect.stringMatching(/secure storage/),
  });
});

test('a key is not taken for a leftover when its record merely could not be read', async () => {
  const { secrets } = await installApp();
  await secrets.write(KEY);
  jest.spyOn(useKeyState, 'isUnread').mockReturnValueOnce(true);
  await clearLeftoverKey();
  expect(await secrets.read()).toBe(KEY);
  await clearLeftoverKey();
  expect(await secrets.read()).toBeNull();
});
