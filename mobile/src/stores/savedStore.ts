import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { t } from '@/i18n';
import { sessionSignal } from '@/services/session';
import { isDisposable, readSlot, removeAllStored, writeSlot } from '@/services/storage';

import { showToast } from './toast';

import type { Slot } from '@/services/storage';
import type { StoreApi, UseBoundStore } from 'zustand';
import type { PersistStorage } from 'zustand/middleware';

interface SavedStoreOptions<T> extends Slot<T> {
  initial(): NoInfer<T>;
  /** What the reader typed or chose gets a spare copy, and is never written over unread. */
  holdsChoices?: boolean;
  survivesReset?: boolean;
}

type SavedStore<T> = UseBoundStore<StoreApi<T>> & {
  /** Resolves once the saved state has been read. */
  load(): Promise<void>;
  loaded: UseBoundStore<StoreApi<boolean>>;
  /** What is saved could not be read. The state says nothing about it, and does not replace it. */
  isUnread(): boolean;
};

const resets: (() => void)[] = [];
const survivors: string[] = [];

/**
 * A zustand store of plain data that is saved at every change. A new field needs only its place in
 * `schema` and `initial`. Any other change of shape needs a new `version` and a migration.
 */
export function createSavedStore<T extends object>(options: SavedStoreOptions<T>): SavedStore<T> {
  const { name, holdsChoices, survivesReset } = options;
  const copies = [options, ...(holdsChoices ? [{ ...options, name: `spare/${name}` }] : [])];
  const initial = options.initial();
  const loaded = create<boolean>(() => false);
  let isUnread = false;
  let hasChangedWhileLoading = false;

  async function read(): Promise<{ state: T } | null> {
    const session = sessionSignal();
    let mayBeIntact = false;
    for (const copy of copies) {
      const { outcome, value } = await readSlot(copy);
      if (session.aborted && !survivesReset) return null;
      if (value) return { state: value };
      mayBeIntact ||= holdsChoices ? outcome !== 'missing' : outcome === 'refused';
    }
    isUnread = mayBeIntact && !isDisposable(name);
    return null;
  }

  async function save(state: T): Promise<void> {
    // The first copy is the one that the next launch reads.
    const [isSaved] = isUnread ? [] : await Promise.all(copies.map((c) => writeSlot(c, state)));
    if (isSaved || !holdsChoices) return;
    showToast({
      message: t(isUnread ? 'settings.storage.unread' : 'settings.storage.unsaved'),
      tone: 'danger',
    });
  }

  const storage: PersistStorage<T> = {
    getItem: read,
    setItem(_name, { state }) {
      if (loaded.getState()) void save(state);
      else hasChangedWhileLoading = true;
    },
    removeItem: () => undefined,
  };

  /** A field that was changed while the store loaded is newer than the saved one. */
  function merge(saved: unknown, current: T): T {
    if (!saved) return current;
    const changes = Object.entries(current).filter(([key, now]) => now !== initial[key as keyof T]);
    return { ...(saved as T), ...Object.fromEntries(changes) };
  }

  const store: UseBoundStore<StoreApi<T>> & { persist: { rehydrate(): unknown } } = create<T>()(
    persist(() => initial, { name, storage, merge, skipHydration: true })
  );

  async function load(): Promise<void> {
    await store.persist.rehydrate();
    // Writing choices back keeps a new identifier, and mends a damaged copy.
    if (holdsChoices || hasChangedWhileLoading) void save(store.getState());
    loaded.setState(true);
  }

  function reset(): void {
    isUnread = false;
    store.setState(options.initial(), true);
  }

  if (survivesReset) survivors.push(...copies.map((copy) => copy.name));
  else resets.push(reset);

  const loading = load();
  return Object.assign(store, { load: () => loading, loaded, isUnread: () => isUnread });
}

export function useIsLoaded<T>({ loaded: useLoaded }: SavedStore<T>): boolean {
  return useLoaded();
}

/** Empties the phone's storage and puts every store back to its initial state. */
export async function resetSavedStores(): Promise<void> {
  const emptied = removeAllStored({ except: survivors });
  resets.forEach((reset) => reset());
  if (!(await emptied)) throw new Error('The storage could not be emptied.');
}
