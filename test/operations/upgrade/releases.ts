import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';

const RELEASE_DIRECTORY = path.join(import.meta.dirname, 'releases');
const EXTENSION = '.json.gz';

/** What one release stored on the server and on a reader's phone. */
interface StoredRelease {
  databaseDump: string;
  /** Base64 content by storage key. */
  photoFiles: Record<string, string>;
  reader: { id: string; email: string };
  ids: Record<'photoId' | 'postId' | 'bookId' | 'channelId', string>;
  /** The reader's JSON responses by URL. */
  responses: Record<string, object>;
  outboxRows: [string, string][];
  outboxFilePaths: string[];
}

export function listReleaseNames() {
  return readdirSync(RELEASE_DIRECTORY)
    .filter(fileName => fileName.endsWith(EXTENSION))
    .map(fileName => path.basename(fileName, EXTENSION));
}

export function readRelease(name: string): StoredRelease {
  return JSON.parse(
    gunzipSync(readFileSync(path.join(RELEASE_DIRECTORY, name + EXTENSION))).toString(),
  );
}

export function writeRelease(name: string, release: StoredRelease) {
  writeFileSync(path.join(RELEASE_DIRECTORY, name + EXTENSION), gzipSync(JSON.stringify(release)));
}
