import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, type QueryClient } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { restoreCache, serializeCache } from './serializeCache';

const KEY_PREFIX = 'query-cache:';
const SAVE_DELAY_MS = 500;

const stopFunctionsByKey = new Map<string, () => void>();

/** Only one account's cache is kept, which bounds the total size. */
async function removeOtherCaches(ownKey: string): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  const otherKeys = keys.filter(key => key.startsWith(KEY_PREFIX) && key !== ownKey);
  await Promise.all(otherKeys.map(key => AsyncStorage.removeItem(key)));
}

/** Restores the account's stored cache into `queryClient`, then stores each change until `stop`. */
export function startCachePersistence(
  queryClient: QueryClient,
  accountId: string,
): { restored: Promise<unknown>; stop: () => void } {
  const key = KEY_PREFIX + accountId;
  let saveTimer: ReturnType<typeof setTimeout> | undefined;

  function saveChanges(): void {
    if (saveTimer === undefined) return;
    clearTimeout(saveTimer);
    saveTimer = undefined;
    // The server holds all of this data, so on a full disk its space goes to the outbox.
    AsyncStorage.setItem(key, serializeCache(queryClient)).catch(() =>
      AsyncStorage.removeItem(key),
    );
  }

  const unsubscribeFunctions = [
    queryClient.getQueryCache().subscribe(event => {
      const isDataChange =
        event.type === 'updated' && ['success', 'setState'].includes(event.action.type);
      if (isDataChange && event.query.meta?.persistence !== 'none') {
        saveTimer ??= setTimeout(saveChanges, SAVE_DELAY_MS);
      }
    }),
    // A backgrounded app can be killed before the timer fires.
    focusManager.subscribe(saveChanges),
  ];

  function stop(): void {
    clearTimeout(saveTimer);
    unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
  }

  stopFunctionsByKey.set(key, stop);
  // An unreadable cache is ignored, and the next save replaces it.
  const restored = Promise.allSettled([
    AsyncStorage.getItem(key).then(json => json && restoreCache(queryClient, json)),
    removeOtherCaches(key),
  ]);
  return { restored, stop };
}

/** Removes the account's cached server data and photos at sign-out. Its outbox stays. */
export async function removeAccountCache(accountId: string): Promise<void> {
  const key = KEY_PREFIX + accountId;
  stopFunctionsByKey.get(key)?.();
  stopFunctionsByKey.delete(key);
  await AsyncStorage.removeItem(key);
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}
