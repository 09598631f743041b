import { Directory, File, Paths } from 'expo-file-system';
import type { UploadFile } from '../api/client';

/**
 * Files that outlive the process. A `path` is relative to the document directory, whose absolute
 * location changes with each iOS update: store paths, never URIs.
 */
export interface FileStore {
  /** Copies a local file to `path`, creating its directory. */
  copyFile: (sourceUri: string, path: string) => Promise<void>;
  /** Returns a URI that is valid for this process, or null when `path` does not exist. */
  getFileUri: (path: string) => Promise<string | null>;
  /** Returns the paths of the files in `directory`. */
  listFiles: (directory: string) => Promise<string[]>;
  /** Does nothing when `path` does not exist. */
  deleteFile: (path: string) => Promise<void>;
  getByteCount: (uri: string) => Promise<number>;
  /** Returns the local JPEG file at `uri` in the form that `ApiClient.uploadPhoto` takes. */
  getUploadFile: (uri: string) => Promise<UploadFile>;
}

export function createFileStore(): FileStore {
  return {
    copyFile: async (sourceUri, path) => {
      const destination = new File(Paths.document, path);
      destination.parentDirectory.create({ intermediates: true, idempotent: true });
      await new File(sourceUri).copy(destination);
    },
    getFileUri: async path => {
      const file = new File(Paths.document, path);
      return file.exists ? file.uri : null;
    },
    listFiles: async directory => {
      const handle = new Directory(Paths.document, directory);
      return handle.exists ? handle.list().map(file => `${directory}/${file.name}`) : [];
    },
    deleteFile: async path => {
      const file = new File(Paths.document, path);
      if (file.exists) file.delete();
    },
    getByteCount: async uri => new File(uri).size,
    getUploadFile: async uri => ({ uri, name: 'photo.jpg', type: 'image/jpeg' }),
  };
}
