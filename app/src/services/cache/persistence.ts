import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { QueryClient } from '@tanstack/react-query';
import { persistQueryClient } from '@tanstack/react-query-persist-client';
import { Image } from 'expo-image';
import { serializeCache } from './serializeCache';

const KEY_PREFIX = 'query-cache:';
/** Increase it when a query key or the shape of a cached response changes. */
const CACHE_VERSION = '1';

// Writes are throttled, so one can come due after sign-out.
const writableKeys = new Set<string>();

async function removeOtherCaches(ownKey: string): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  const otherKeys = keys.filter(key => key.startsWith(KEY_PREFIX) && key !== ownKey);
  await Promise.all(otherKeys.map(key => AsyncStorage.removeItem(key)));
}

/** Restores the account's stored cache into `queryClient`, then stores each change until `stop`. */
export function startCachePersistence(
  queryClient: QueryClient,
  accountId: string,
): { restored: Promise<void>; stop: () => void } {
  const key = KEY_PREFIX + accountId;
  writableKeys.add(key);
  const [stop, restorePromise] = persistQueryClient({
    queryClient,
    buster: CACHE_VERSION,
    maxAge: Infinity,
    dehydrateOptions: {
      shouldDehydrateQuery: query =>
        query.state.data !== undefined && query.meta?.persistence !== 'none',
    },
    persister: createAsyncStoragePersister({
      key,
      serialize: serializeCache,
      storage: {
        getItem: () => AsyncStorage.getItem(key),
        removeItem: () => AsyncStorage.removeItem(key),
        setItem: (_key, value) => writableKeys.has(key) && AsyncStorage.setItem(key, value),
      },
    }),
  });
  // An unreadable cache is discarded. Restored data can lag the last writes, so it starts stale.
  const restored = Promise.allSettled([restorePromise, removeOtherCaches(key)]).then(() =>
    queryClient.invalidateQueries({ refetchType: 'none' }),
  );
  return { restored, stop };
}

/** Removes the account's cached server data and photos at sign-out. Its outbox stays. */
export async function removeAccountCache(accountId: string): Promise<void> {
  const key = KEY_PREFIX + accountId;
  writableKeys.delete(key);
  await AsyncStorage.removeItem(key);
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}
