import { create } from 'zustand';

import { t } from '@/i18n';
import { sessionSignal } from '@/services/session';
import { readSlot, removeAllStored, writeSlot } from '@/services/storage';

import { showToast } from './toast';

import type { Slot } from '@/services/storage';
import type { StoreApi, UseBoundStore } from 'zustand';

interface SavedStoreOptions<T> extends Slot<T> {
  initial(): NoInfer<T>;
  /** What the reader typed or chose gets a spare copy, and they are told if it cannot be kept. */
  holdsChoices?: boolean;
  survivesReset?: boolean;
}

type SavedStore<T> = UseBoundStore<StoreApi<T>> & {
  /** Resolves once the saved state has been read. */
  load(): Promise<void>;
  loaded: UseBoundStore<StoreApi<boolean>>;
  /** Storage refused to be read, so the state says nothing about what is saved, and is not saved. */
  isUnread(): boolean;
};

const resets: (() => void)[] = [];
const survivors: string[] = [];

/** A zustand store of plain data that is saved at every change. */
export function createSavedStore<T extends object>(options: SavedStoreOptions<T>): SavedStore<T> {
  const slots = [
    options,
    ...(options.holdsChoices ? [{ ...options, name: `spare/${options.name}` }] : []),
  ];
  const store = create<T>(options.initial);
  const loaded = create<boolean>(() => false);
  let isUnread = false;

  async function save(): Promise<void> {
    const writes = isUnread ? [] : slots.map((slot) => writeSlot(slot, store.getState()));
    // The first copy is the one that the next launch reads.
    const [isSaved] = await Promise.all(writes);
    if (isSaved || !options.holdsChoices) return;
    showToast({
      message: t(isUnread ? 'settings.storage.unread' : 'settings.storage.unsaved'),
      tone: 'danger',
    });
  }

  async function load(): Promise<void> {
    const session = sessionSignal();
    let saved: T | undefined;
    let wasRefused = false;
    for (const slot of slots) saved ??= await readSlot(slot, () => (wasRefused = true));
    isUnread = wasRefused && !saved && !session.aborted;

    const initial = store.getInitialState();
    const changedMeanwhile = Object.entries(store.getState()).filter(
      ([field, value]) => value !== initial[field as keyof T]
    );
    if (saved && (options.survivesReset || !session.aborted)) {
      store.setState({ ...saved, ...Object.fromEntries(changedMeanwhile) });
    }
    store.subscribe(save);
    // Writing choices back keeps a new identifier, and mends a damaged copy.
    if (options.holdsChoices || changedMeanwhile.length > 0) void save();
    loaded.setState(true);
  }

  function reset(): void {
    isUnread = false;
    store.setState(options.initial(), true);
  }

  if (options.survivesReset) survivors.push(...slots.map((slot) => slot.name));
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
