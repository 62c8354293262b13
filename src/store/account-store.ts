import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type Mutate, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Account } from '../types/session';
import { nullStorage } from './null-storage';

/** `setState` returns a promise that settles when the new state is in storage. */
type AccountStore<State> = UseBoundStore<Mutate<StoreApi<State>, [['zustand/persist', State]]>>;

interface AccountStoreOptions<State> {
  name: string;
  /** The format version of the stored state. */
  version: number;
  initialState: State;
}

const storeLoaders: (() => Promise<void>)[] = [];
let loadedAccount: Account | null = null;

export function getAccountStorageKey({ serverUrl, userId }: Account, name: string): string {
  return `account|${serverUrl}|${userId}|${name}`;
}

/** Creates a persisted store that holds the signed-in account's state, and `initialState` while signed out. */
export function createAccountStore<State>({
  name,
  version,
  initialState,
}: AccountStoreOptions<State>): AccountStore<State> {
  const store = create<State>()(
    persist(() => initialState, { name, version, storage: createJSONStorage<State>(() => nullStorage) }),
  );

  async function loadStore() {
    // Detached first, so that the reset does not overwrite the previous account's stored state.
    store.persist.setOptions({ storage: createJSONStorage(() => nullStorage) });
    store.setState(initialState, true);
    if (!loadedAccount) return;
    store.persist.setOptions({
      name: getAccountStorageKey(loadedAccount, name),
      storage: createJSONStorage(() => AsyncStorage),
    });
    await store.persist.rehydrate();
  }

  storeLoaders.push(loadStore);
  // A screen's module, and with it its store, can be evaluated after sign-in.
  void loadStore();
  return store;
}

/** Replaces the state of every account store with that of `account`. The previous account's state stays in storage. */
export async function loadAccountStores(account: Account | null): Promise<void> {
  loadedAccount = account;
  await Promise.all(storeLoaders.map((loadStore) => loadStore()));
}

export async function eraseAccountStorage(account: Account): Promise<void> {
  const keyPrefix = getAccountStorageKey(account, '');
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(keyPrefix)));
}
