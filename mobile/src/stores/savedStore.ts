import { create } from 'zustand';

import { sessionSignal } from '@/services/session';
import { readStored, removeAllStored, writeStored } from '@/services/storage';

import type { Slot } from '@/services/storage';
import type { StoreApi, UseBoundStore } from 'zustand';

interface SavedStoreOptions<T> extends Slot<T> {
  initial(): NoInfer<T>;
  /** For what the reader typed or chose: a second copy stands in if the first is damaged. */
  spareCopy?: boolean;
  survivesReset?: boolean;
}

type SavedStore<T> = UseBoundStore<StoreApi<T>> & {
  /** Resolves once the saved state has been read. */
  load(): Promise<void>;
  loaded: UseBoundStore<StoreApi<boolean>>;
};

const resets: (() => void)[] = [];
const survivors: string[] = [];

/** A zustand store of plain data that is saved at every change. */
export function createSavedStore<T extends object>(options: SavedStoreOptions<T>): SavedStore<T> {
  const slots = [
    options,
    ...(options.spareCopy ? [{ ...options, name: `spare/${options.name}` }] : []),
  ];
  const store = create<T>(options.initial);
  const loaded = create<boolean>(() => false);
  const save = (): void => slots.forEach((slot) => void writeStored(slot, store.getState()));

  async function load(): Promise<void> {
    const session = sessionSignal();
    let saved: T | undefined;
    for (const slot of slots) saved ??= await readStored(slot);

    if (saved && (options.survivesReset || !session.aborted)) {
      const initial = store.getInitialState();
      const changedMeanwhile = Object.entries(store.getState()).filter(
        ([field, value]) => value !== initial[field as keyof T]
      );
      store.setState({ ...saved, ...Object.fromEntries(changedMeanwhile) });
    }
    store.subscribe(save);
    save();
    loaded.setState(true);
  }

  if (options.survivesReset) survivors.push(...slots.map((slot) => slot.name));
  else resets.push(() => store.setState(options.initial(), true));

  const loading = load();
  return Object.assign(store, { load: () => loading, loaded });
}

export function useIsLoaded<T>({ loaded: useLoaded }: SavedStore<T>): boolean {
  return useLoaded();
}

/** Empties the phone's storage and puts every store back to its initial state. */
export function resetSavedStores(): Promise<void> {
  const emptied = removeAllStored({ except: survivors });
  resets.forEach((reset) => reset());
  return emptied;
}
