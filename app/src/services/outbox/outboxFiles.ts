import type { UploadFile } from '../api/client';
import type { FileStore } from '../platform/fileStore';
import { OutboxError } from './errors';

interface PhotoFields {
  width: number;
  height: number;
  altText: string;
}

/** The copies of one account's queued photos, or with another `rootDirectory` its drafts' photos. */
export class OutboxFiles {
  private readonly urisByPath = new Map<string, string>();
  private readonly directory: string;

  constructor(
    private readonly options: { accountId: string; fileStore: FileStore; createId: () => string },
    rootDirectory = 'outbox',
  ) {
    this.directory = `${rootDirectory}/${options.accountId}`;
  }

  /** Resolves the URI of each file in use, and deletes those that a killed process left behind. */
  async loadFiles(isInUse: (path: string) => boolean): Promise<void> {
    const paths = await this.options.fileStore.listFiles(this.directory);
    await Promise.all(paths.filter(isInUse).map(path => this.resolveUri(path)));
    await this.deleteFiles(paths.filter(path => !isInUse(path)));
  }

  /** Returns the path of a durable copy of `uri`. The URI of a queued file is not copied again. */
  async importFile(uri: string): Promise<string> {
    const queuedFile = [...this.urisByPath].find(([, queuedUri]) => queuedUri === uri);
    if (queuedFile) return queuedFile[0];
    const path = `${this.directory}/${this.options.createId()}.jpg`;
    try {
      await this.options.fileStore.copyFile(uri, path);
      await this.resolveUri(path);
    } catch (error) {
      await this.deleteFiles([path]);
      throw new OutboxError('storage_failed', `Cannot copy a photo to ${path}`, error);
    }
    return path;
  }

  getUri(path: string): string | undefined {
    return this.urisByPath.get(path);
  }

  /** Replaces each photo's `path` with its URI, and omits a photo whose file is gone. */
  resolvePhotos(photos: (PhotoFields & { path: string })[]): (PhotoFields & { uri: string })[] {
    return photos.flatMap(({ path, width, height, altText }) => {
      const uri = this.getUri(path);
      return uri ? [{ uri, width, height, altText }] : [];
    });
  }

  /** Returns null when the file at `path` no longer exists. */
  async getUploadFile(path: string): Promise<UploadFile | null> {
    const uri = this.getUri(path) ?? (await this.resolveUri(path));
    return uri ? this.options.fileStore.getUploadFile(uri) : null;
  }

  /** Never rejects: `loadFiles` deletes what remains at the next start. */
  async deleteFiles(paths: string[]): Promise<void> {
    paths.forEach(path => this.urisByPath.delete(path));
    await Promise.allSettled(paths.map(path => this.options.fileStore.deleteFile(path)));
  }

  private async resolveUri(path: string): Promise<string | null> {
    const uri = await this.options.fileStore.getFileUri(path);
    if (uri) this.urisByPath.set(path, uri);
    return uri;
  }
}
