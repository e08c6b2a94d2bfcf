import AsyncStorage from '@react-native-async-storage/async-storage';

import type { z } from 'zod';

const PREFIX = 'evenbrief/';
const DISPOSABLE = 'cache/';

/** A place in the phone's storage. One named `cache/…` is given up when the store is full. */
export interface Slot<T> {
  name: string;
  /** Raise it, and add a migration, when a saved field changes its name, shape or meaning. */
  version: number;
  /** `migrations[n]` turns what version `n - 1` saved into version `n`. */
  migrations?: Record<number, (saved: never) => unknown>;
  schema(): z.ZodType<T>;
  /** Supplies the fields that were added after a value was saved. */
  initial?(): NoInfer<T>;
}

type Reading<T> =
  | { outcome: 'read'; value: T }
  /** `refused`: the store gave no answer. `unreadable`: damaged, or saved by a later release. */
  | { outcome: 'missing' | 'refused' | 'unreadable'; value?: undefined };

export const isDisposable = (name: string): boolean => name.startsWith(DISPOSABLE);

let lastOperation: Promise<unknown> = Promise.resolve();

/** One operation at a time, so that a write can never land after a wipe that followed it. */
function inTurn<T>(operation: () => Promise<T>, ifItFails: T): Promise<T> {
  const result = lastOperation.then(operation).catch(() => ifItFails);
  lastOperation = result;
  return result;
}

async function namesUnder(prefix: string): Promise<string[]> {
  const keys = await AsyncStorage.getAllKeys();
  return keys
    .filter((key) => key.startsWith(PREFIX + prefix))
    .map((key) => key.slice(PREFIX.length))
    .sort();
}

async function remove(names: string[]): Promise<void> {
  if (names.length > 0) await AsyncStorage.multiRemove(names.map((name) => PREFIX + name));
}

export function storedNames(prefix: string): Promise<string[]> {
  return inTurn(() => namesUnder(prefix), []);
}

/** Throws unless the text can be brought up to the slot's version and then fits its schema. */
function upgrade<T>(text: string, slot: Slot<T>): T {
  let { version, value } = JSON.parse(text);
  while (version !== slot.version) {
    const migrate = slot.migrations?.[++version];
    if (!migrate || version > slot.version) throw new Error(`No migration to version ${version}.`);
    value = migrate(value as never);
  }
  const isRecord = typeof value === 'object' && value !== null && !Array.isArray(value);
  return slot.schema().parse(isRecord ? { ...slot.initial?.(), ...value } : value);
}

export async function readSlot<T>(slot: Slot<T>): Promise<Reading<T>> {
  const text = await inTurn<string | null | undefined>(
    () => AsyncStorage.getItem(PREFIX + slot.name),
    undefined
  );
  if (text === undefined) return { outcome: 'refused' };
  if (text === null) return { outcome: 'missing' };
  try {
    return { outcome: 'read', value: upgrade(text, slot) };
  } catch {
    return { outcome: 'unreadable' };
  }
}

/**
 * Says whether the value was saved. A full store gives up cached values in name order, which puts
 * the oldest day first, and a cached value never displaces one that sorts after it.
 */
export function writeSlot<T>({ name, version }: Slot<T>, value: T): Promise<boolean> {
  return inTurn(async () => {
    const text = JSON.stringify({ version, value });
    const write = (): Promise<boolean> =>
      AsyncStorage.setItem(PREFIX + name, text).then(
        () => true,
        () => false
      );
    if (await write()) return true;

    for (const cached of await namesUnder(DISPOSABLE)) {
      if (isDisposable(name) && cached > name) break;
      await remove([cached]);
      if (await write()) return true;
    }
    return false;
  }, false);
}

export function removeStored(names: string[]): Promise<void> {
  return inTurn(() => remove(names), undefined);
}

/** Says whether that worked. */
export function removeAllStored({ except }: { except: string[] }): Promise<boolean> {
  return inTurn(async () => {
    await remove((await namesUnder('')).filter((name) => !except.includes(name)));
    return true;
  }, false);
}
