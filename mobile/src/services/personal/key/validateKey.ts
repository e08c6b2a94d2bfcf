import { SECOND_MS } from '@evenbrief/core/contract/time';
import { checkKey } from '@evenbrief/core/model/checkKey';
import { ModelError } from '@evenbrief/core/model/modelClient';

import { getServices } from '@/services/services';
import { useIsCheckingKey, useKeyState } from '@/stores/keyState';

import { countCall, verdictOn } from './allowance';
import { keySignal, readKey, saveKey } from './savedKey';

import type { SavedKey } from './savedKey';
import type { KeyState } from '@/stores/keyState';

const CHECK_TIMEOUT_MS = 15 * SECOND_MS;

type Validation =
  | { outcome: KeyState['status'] | 'cancelled' | 'not-saved' }
  /** The service gave no verdict, so the status is as it was. */
  | { outcome: 'undecided'; error: ModelError };

async function askService(
  { key, url, model }: SavedKey,
  signal: AbortSignal
): Promise<Partial<KeyState> | ModelError> {
  try {
    countCall();
    await checkKey(
      getServices().createModelClient({ key, url, model }, { timeoutMs: CHECK_TIMEOUT_MS }),
      signal
    );
    return { status: 'valid', reason: '', checkedAt: new Date().toISOString() };
  } catch (error) {
    if (!(error instanceof ModelError)) throw error;
    return verdictOn(error) ?? error;
  }
}

/**
 * Makes one small call and, if the service gives a verdict, saves the key with it. An empty `key`
 * means the saved one, which is used only for the address that it was saved with: for any other
 * the outcome is `none`.
 */
export async function validateKey({ key: typedKey, ...service }: SavedKey): Promise<Validation> {
  if (useIsCheckingKey.getState()) return { outcome: 'cancelled' };
  let signal = keySignal();
  useIsCheckingKey.setState(true);
  try {
    const saved = await readKey();
    const key = typedKey || (saved?.url === service.url && saved.key);
    if (!key) return { outcome: 'none' };

    const verdict = await askService({ ...service, key }, signal);
    if (signal.aborted) return { outcome: 'cancelled' };
    if (verdict instanceof ModelError) return { outcome: 'undecided', error: verdict };

    const saving = Promise.allSettled([saveKey({ ...service, key })]);
    signal = keySignal();
    const [{ status }] = await saving;
    if (signal.aborted) return { outcome: 'cancelled' };
    if (status === 'rejected') return { outcome: 'not-saved' };

    useKeyState.setState(({ needsSpacing }) => ({
      ...verdict,
      service,
      needsSpacing: needsSpacing && key === saved?.key,
    }));
    return { outcome: useKeyState.getState().status };
  } finally {
    if (!signal.aborted) useIsCheckingKey.setState(false);
  }
}
