import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { listEntryKeys } from '../outbox/entryStorage';
import { OutboxFiles } from '../outbox/outboxFiles';
import type { FileStore } from '../platform/fileStore';

/** Deletes an account's queued writes, drafts and their photos, which a sign-out keeps. */
export async function deleteOutbox(accountId: string, fileStore: FileStore): Promise<void> {
  const keys = await listEntryKeys(AsyncStorage, accountId);
  await Promise.all([
    ...keys.map(key => AsyncStorage.removeItem(key)),
    new OutboxFiles({ accountId, fileStore, createId: randomUUID }).loadFiles(() => false),
  ]);
}
