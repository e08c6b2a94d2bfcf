import { z } from 'zod';

import { getServices } from '@/services/services';
import { NO_KEY, useIsCheckingKey, useKeyState } from '@/stores/keyState';

import type { ModelClient } from '@evenbrief/core/model/modelClient';

const savedKeySchema = z.object({
  key: z.string(),
  url: z.string(),
  model: z.string(),
  isCustom: z.boolean(),
  /** The reader picked the model, so an app update does not change it. */
  isModelChosen: z.boolean().optional(),
});

/** A key is stored with its address, so neither a setting nor an app update can send it elsewhere. */
export type SavedKey = z.infer<typeof savedKeySchema>;

const ENDING_LENGTH = 4;

let keyWork = new AbortController();
/** Kept because a client learns, at the cost of calls, which dialect its service speaks. */
let client: ModelClient | undefined;
let lastChange: Promise<unknown> = Promise.resolve();

/** Aborts when the key is replaced or removed, which a reset does too. */
export function keySignal(): AbortSignal {
  return keyWork.signal;
}

/** Changes run in order, so that a slow save cannot land after the removal that followed it. */
function changeKey(change: () => Promise<void>): Promise<void> {
  keyWork.abort();
  keyWork = new AbortController();
  client = undefined;
  const changed = lastChange.then(change);
  lastChange = Promise.allSettled([changed]);
  return changed;
}

export function saveKey(saved: SavedKey): Promise<void> {
  return changeKey(() => getServices().secrets.write(JSON.stringify(saved)));
}

/** If the secret store fails, this rejects and the next launch clears it. */
export function removeKey(): Promise<void> {
  const cleared = changeKey(() => getServices().secrets.clear());
  useIsCheckingKey.setState(false);
  useKeyState.setState(NO_KEY);
  return cleared;
}

/** Null if there is no key, or none that can be read. */
export function readKey(): Promise<SavedKey | null> {
  return (
    lastChange
      .then(() => getServices().secrets.read())
      .then((secret) => savedKeySchema.parse(JSON.parse(secret ?? '')))
      // A parser's error quotes its input, so it goes no further.
      .catch(() => null)
  );
}

/** Models retire, so an app update may name a new one at the same address. */
export function modelInUse({ url, model, isCustom, isModelChosen }: Omit<SavedKey, 'key'>): string {
  const standard = getServices().config.keyService;
  return !isCustom && !isModelChosen && url === standard.url ? standard.model : model;
}

/** Enough of a key to tell it from another, and too little to use. */
export const endingOf = (key: string): string =>
  key.slice(-Math.min(ENDING_LENGTH, Math.ceil(key.length / 3)));

export async function readerModel(): Promise<ModelClient | undefined> {
  const signal = keySignal();
  const saved = client ? null : await readKey();
  if (saved && !signal.aborted) {
    const { url, key } = saved;
    client = getServices().createModelClient({ url, key, model: modelInUse(saved) });
  }
  return client;
}

/** The iOS keychain outlives the app, so a key that this install has no record of is deleted. */
export async function clearLeftoverKey(): Promise<void> {
  await useKeyState.load();
  if (useKeyState.isUnread()) return;
  if (useKeyState.getState().status === 'none' && !useIsCheckingKey.getState()) await removeKey();
}
