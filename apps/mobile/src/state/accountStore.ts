import { create, type StateCreator } from 'zustand';
import {
  createJSONStorage,
  persist,
  type PersistOptions,
  type StateStorage,
} from 'zustand/middleware';

import { createAccountStorage } from './accountStorage';

interface AccountStoreOptions<State> extends Pick<
  PersistOptions<State, Partial<State>>,
  'name' | 'migrate' | 'partialize'
> {
  /** The format version. When the stored shape changes, increment it and add `migrate`. */
  version: number;
}

const nullStorage: StateStorage = {
  getItem: () => null,
  setItem: () => undefined,
  removeItem: () => undefined,
};

const storeLoaders = new Map<string, (storage: StateStorage) => Promise<void>>();

/**
 * Creates a zustand store that is persisted separately for each account. It holds the signed-in
 * account's state before any screen renders, and its initial state while nobody is signed in.
 * Call it at module level.
 */
export function createAccountStore<State extends object>(
  createState: StateCreator<State, [['zustand/persist', unknown]]>,
  options: AccountStoreOptions<State>,
) {
  const store = create<State>()(
    persist(createState, {
      ...options,
      storage: createJSONStorage<Partial<State>>(() => nullStorage),
    }),
  );

  storeLoaders.set(options.name, async (storage) => {
    store.persist.setOptions({
      storage: createJSONStorage(() => storage),
      // The default merges into the current state, which belongs to the previous account.
      merge: (storedState) => Object.assign({}, store.getInitialState(), storedState),
    });
    await store.persist.rehydrate();
  });

  return store;
}

async function loadStores(storage: StateStorage): Promise<void> {
  await Promise.all([...storeLoaders.values()].map((loadStore) => loadStore(storage)));
}

export function loadAccountStores(userId: string): Promise<void> {
  return loadStores(createAccountStorage(userId));
}

/** Resets every store synchronously and leaves the persisted state as it is. */
export function unloadAccountStores(): void {
  void loadStores(nullStorage);
}
