import { SECOND_MS } from '@evenbrief/core/contract/time';
import { checkKey } from '@evenbrief/core/model/checkKey';
import { ModelError } from '@evenbrief/core/model/modelClient';

import { getServices } from '@/services/services';
import { useIsCheckingKey, useKeyState } from '@/stores/keyState';

import { countCall, validVerdict, verdictOn } from './allowance';
import { endingOf, keySignal, modelInUse, readKey, saveKey } from './savedKey';

import type { Verdict } from './allowance';
import type { SavedKey } from './savedKey';
import type { KeyState } from '@/stores/keyState';
import type { ModelClient } from '@evenbrief/core/model/modelClient';

const CHECK_TIMEOUT_MS = 15 * SECOND_MS;

/** A check that left the saved key and its status as they were. */
export interface FailedCheck {
  /** `undecided`: the service gave no verdict. `not-taken`: it gave a bad one on another key. */
  outcome: 'undecided' | 'not-taken';
  error: ModelError;
  /** Of the key that was checked. */
  ending: string;
  isSavedKey: boolean;
}

type Validation = { outcome: KeyState['status'] | 'cancelled' | 'not-saved' } | FailedCheck;

/** An empty `key` means the saved one, which is used only for the address it was saved with. */
function keyFor({ key, url }: SavedKey, saved: SavedKey | null): string | undefined {
  return key || (saved?.url === url ? saved.key : undefined);
}

function clientFor({ url, model }: SavedKey, key: string | undefined): ModelClient {
  return getServices().createModelClient({ key, url, model }, { timeoutMs: CHECK_TIMEOUT_MS });
}

/** The models that the form's service offers. Rejects with a `ModelError`. */
export async function listModels(values: SavedKey, signal: AbortSignal): Promise<string[]> {
  return (await clientFor(values, keyFor(values, await readKey())).listModels?.(signal)) ?? [];
}

async function failureOf(client: ModelClient, signal: AbortSignal): Promise<ModelError | null> {
  try {
    countCall();
    await checkKey(client, signal);
    return null;
  } catch (error) {
    if (error instanceof ModelError) return error;
    throw error;
  }
}

/** Many services show a key only once, so one that may still be of use gives way only to a good one. */
function mayReplace(saved: SavedKey | null, tried: SavedKey, verdict: Verdict): boolean {
  if (!saved || verdict.status === 'valid') return true;
  const { status, obstacle } = useKeyState.getState();
  const isSame =
    saved.key === tried.key && saved.url === tried.url && modelInUse(saved) === tried.model;
  return isSame || status === 'none' || (status === 'invalid' && !obstacle);
}

/**
 * Makes one small call and saves the key with the service's verdict, unless that would lose a
 * better key. The outcome is `none` when there is no key to check for this address.
 */
export async function validateKey(values: SavedKey): Promise<Validation> {
  if (useIsCheckingKey.getState()) return { outcome: 'cancelled' };
  let signal = keySignal();
  useIsCheckingKey.setState(true);
  try {
    const saved = await readKey();
    const key = keyFor(values, saved);
    if (!key) return { outcome: 'none' };

    const error = await failureOf(clientFor(values, key), signal);
    if (signal.aborted) return { outcome: 'cancelled' };
    const verdict = error ? verdictOn(error) : validVerdict();
    if (error && !(verdict && mayReplace(saved, { ...values, key }, verdict))) {
      const outcome = verdict ? 'not-taken' : 'undecided';
      return { outcome, error, ending: endingOf(key), isSavedKey: key === saved?.key };
    }

    const { url, model, isCustom } = values;
    const isModelChosen = model !== getServices().config.keyService.model;
    const service = { url, model, isCustom, isModelChosen };
    const saving = Promise.allSettled([saveKey({ ...service, key })]);
    signal = keySignal();
    const [{ status }] = await saving;
    if (signal.aborted) return { outcome: 'cancelled' };
    if (status === 'rejected') return { outcome: 'not-saved' };

    useKeyState.setState(({ needsSpacing, recentCalls }) => ({
      ...verdict,
      service,
      needsSpacing: needsSpacing && key === saved?.key,
      recentCalls: key === saved?.key ? recentCalls : recentCalls.slice(-1),
    }));
    return { outcome: useKeyState.getState().status };
  } finally {
    if (!signal.aborted) useIsCheckingKey.setState(false);
  }
}
