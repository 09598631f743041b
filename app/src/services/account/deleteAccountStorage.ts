import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { DRAFT_ROOT_DIRECTORY } from '../drafts/draftStore';
import { OutboxFiles } from '../outbox/outboxFiles';
import type { FileStore } from '../platform/fileStore';

/** Deletes what a sign-out keeps: unsent photos, and every key of the form `<kind>:<accountId>:…`. */
export async function deleteAccountStorage(accountId: string, fileStore: FileStore): Promise<void> {
  const keys = (await AsyncStorage.getAllKeys()).filter(key => key.split(':')[1] === accountId);
  const fileOptions = { accountId, fileStore, createId: randomUUID };
  await Promise.all([
    ...keys.map(key => AsyncStorage.removeItem(key)),
    new OutboxFiles(fileOptions).loadFiles(() => false),
    new OutboxFiles(fileOptions, DRAFT_ROOT_DIRECTORY).loadFiles(() => false),
  ]);
}
