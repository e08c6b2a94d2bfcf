import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';

import type { z } from 'zod';

const PREFIX = 'evenbrief/';
const DISPOSABLE = 'cache/';

/** A place in the phone's storage. One named `cache/…` is given up when the store is full. */
export interface Slot<T> {
  name: string;
  /** A value saved under another version is ignored. */
  version: number;
  /** Checks a value that has no seal of this release. */
  schema(): z.ZodType<T>;
}

/** What this release wrote needs no second check, which would be a tenth of a relaunch. */
const sealOf = (value: unknown): string =>
  `${Constants.expoConfig?.version}/${JSON.stringify(value).length}`;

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

/**
 * Undefined if the value is missing, damaged or of another version. The same goes for one that the
 * store refuses to read, but that one may well be intact, so `onRefusal` hears of it.
 */
export function readSlot<T>(
  { name, version, schema }: Slot<T>,
  onRefusal?: () => void
): Promise<T | undefined> {
  return inTurn(async () => {
    const text = await AsyncStorage.getItem(PREFIX + name).catch(() => {
      if (!name.startsWith(DISPOSABLE)) onRefusal?.();
      return null;
    });
    const saved = JSON.parse(text ?? '{}');
    if (saved.version !== version) return undefined;
    return saved.seal === sealOf(saved.value) ? (saved.value as T) : schema().parse(saved.value);
  }, undefined);
}

/**
 * Says whether the value was saved. A full store gives up cached values in name order, which puts
 * the oldest day first, and a cached value never displaces one that sorts after it.
 */
export function writeSlot<T>({ name, version }: Slot<T>, value: T): Promise<boolean> {
  return inTurn(async () => {
    const text = JSON.stringify({ version, seal: sealOf(value), value });
    const write = (): Promise<boolean> =>
      AsyncStorage.setItem(PREFIX + name, text).then(
        () => true,
        () => false
      );
    if (await write()) return true;

    for (const cached of await namesUnder(DISPOSABLE)) {
      if (name.startsWith(DISPOSABLE) && cached > name) break;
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
