import type { FileStore } from '@derkenar/app/src/services/platform/fileStore';

const DATABASE_NAME = 'derkenar-files';
const STORE_NAME = 'files';

function openDatabase(): Promise<IDBDatabase> {
  return new Promise((resolve, reject) => {
    const request = indexedDB.open(DATABASE_NAME);
    request.onupgradeneeded = () => request.result.createObjectStore(STORE_NAME);
    request.onsuccess = () => resolve(request.result);
    request.onerror = () =>
      reject(new Error(`Cannot open IndexedDB "${DATABASE_NAME}"`, { cause: request.error }));
  });
}

/** Resolves with the request's result once its transaction has committed. */
async function runRequest<Result>(
  createRequest: (store: IDBObjectStore) => IDBRequest<Result>,
): Promise<Result> {
  const database = await openDatabase();
  return new Promise<Result>((resolve, reject) => {
    const transaction = database.transaction(STORE_NAME, 'readwrite');
    const request = createRequest(transaction.objectStore(STORE_NAME));
    transaction.oncomplete = () => resolve(request.result);
    transaction.onabort = () =>
      reject(new Error(`Transaction on "${STORE_NAME}" aborted`, { cause: transaction.error }));
  }).finally(() => database.close());
}

async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

/** A `FileStore` in IndexedDB. Its files survive a reload, and its URIs are object URLs. */
export function createBrowserFileStore(): FileStore {
  return {
    copyFile: async (sourceUri, path) => {
      // Bytes, since Safari's private windows refuse a Blob.
      const bytes = await (await readBlob(sourceUri)).arrayBuffer();
      await runRequest(store => store.put(bytes, path));
    },
    getFileUri: async path => {
      const bytes: unknown = await runRequest(store => store.get(path));
      return bytes instanceof ArrayBuffer
        ? URL.createObjectURL(new Blob([bytes], { type: 'image/jpeg' }))
        : null;
    },
    listFiles: async directory => {
      const paths = await runRequest(store => store.getAllKeys());
      return paths.map(String).filter(path => path.startsWith(`${directory}/`));
    },
    deleteFile: path => runRequest(store => store.delete(path)),
    getByteCount: async uri => (await readBlob(uri)).size,
    getUploadFile: readBlob,
  };
}
