import * as SecureStore from 'expo-secure-store';
import type { SecureStorage } from './types';

export function createSecureStorage(): SecureStorage {
  // Readable by a background task while the phone is locked, and never restored to another device.
  const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
  return {
    getItem: key => SecureStore.getItemAsync(key, options),
    setItem: (key, value) => SecureStore.setItemAsync(key, value, options),
  };
}
