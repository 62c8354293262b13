import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { focusManager, noop, type Query, type QueryClient } from '@tanstack/react-query';
import { persistQueryClientRestore, persistQueryClientSave } from '@tanstack/react-query-persist-client';

import { isInaccessibleError } from '../../api/api-error';
import { PERSISTED } from '../../api/query-keys';
import { getCachedRooms } from '../../api/rooms/room-cache';
import { SYNCED_SEQUENCES_KEY } from '../../api/rooms/synced-sequences';
import { sortRoomsByActivity } from '../../lib/room-activity';
import { getAccountStorageKey } from '../../store/account-store';
import type { Account } from '../../types/session';
import { serializeCache } from './serialize-cache';

/** Increase it when the shape of a persisted query changes; a cache of another version is discarded. */
const FORMAT_VERSION = '1';
const SAVE_DELAY_MS = 2_000;

/** The saved part of one account's query cache. */
interface CacheStorage {
  restoreCache(): Promise<void>;
  /** Saves shortly after each change, and at once on entering the background. Returns the function that stops it. */
  startSaving(): () => void;
  /** Empties the cache in memory and in storage. */
  eraseCache(): void;
}

function shouldDehydrateQuery({ meta, state }: Query): boolean {
  return meta?.isPersisted === true && state.data !== undefined && !isInaccessibleError(state.error);
}

export function createCacheStorage(queryClient: QueryClient, account: Account): CacheStorage {
  const listRoomIds = () => sortRoomsByActivity(getCachedRooms(queryClient)).map((room) => room.id);
  const persister = createAsyncStoragePersister({
    storage: AsyncStorage,
    key: getAccountStorageKey(account, 'queries'),
    serialize: (client) => serializeCache(client, listRoomIds()),
    throttleTime: 0,
  });
  const options = { queryClient, persister, buster: FORMAT_VERSION };
  let saveTimer: ReturnType<typeof setTimeout> | undefined;
  queryClient.setQueryDefaults(SYNCED_SEQUENCES_KEY, { meta: PERSISTED });

  function saveCache() {
    clearTimeout(saveTimer);
    saveTimer = undefined;
    void persistQueryClientSave({ ...options, dehydrateOptions: { shouldDehydrateQuery } });
  }

  return {
    // The persister discards a cache that it cannot read, and the app starts without it.
    restoreCache: () => persistQueryClientRestore({ ...options, maxAge: Infinity }).catch(noop),
    startSaving() {
      // persistQueryClientSubscribe would take its snapshot between a response and the events applied again to it.
      const unsubscribeFromCache = queryClient.getQueryCache().subscribe(({ type, query }) => {
        const isChange = type === 'updated' || type === 'removed';
        if (isChange && query.meta?.isPersisted) saveTimer ??= setTimeout(saveCache, SAVE_DELAY_MS);
      });
      const unsubscribeFromFocus = focusManager.subscribe((isFocused) => !isFocused && saveCache());
      return () => {
        clearTimeout(saveTimer);
        unsubscribeFromCache();
        unsubscribeFromFocus();
      };
    },
    eraseCache() {
      queryClient.clear();
      void persister.removeClient();
    },
  };
}
