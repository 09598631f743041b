import { z } from 'zod';
import { createSerialQueue } from '../../utils/serialQueue';
import { queuedPhotosSchema } from '../outbox/operations/queuedPhotos';
import type { OutboxOptions } from '../outbox/outbox';
import { OutboxFiles } from '../outbox/outboxFiles';
import { readRows, writeRow } from '../outbox/rowStorage';
import { Subscribable } from '../subscribable';
import { draftFieldsSchema, type PostDraft } from './postDraft';

export const DRAFT_ROOT_DIRECTORY = 'drafts';

const rowSchema = z.object({
  version: z.literal(1),
  id: z.string(),
  updatedAt: z.string(),
  fields: draftFieldsSchema,
  photos: z.array(queuedPhotosSchema.element.omit({ mediaId: true })),
});
type DraftRow = z.infer<typeof rowSchema>;

export interface SavedDraft {
  id: string;
  updatedAt: string;
  draft: PostDraft;
}

/** One account's unsent Composer drafts: one storage row each, and a durable copy of each photo. */
export class DraftStore extends Subscribable {
  private readonly files: OutboxFiles;
  private readonly keyPrefix: string;
  private readonly pathsBySourceUri = new Map<string, string>();
  private readonly queuedWrites = new Map<
    string,
    { draft: PostDraft | null; promise: Promise<void> }
  >();
  private readonly enqueueWrite = createSerialQueue();
  private rows: DraftRow[] = [];
  private drafts: readonly SavedDraft[] = [];

  constructor(private readonly options: OutboxOptions) {
    super();
    this.files = new OutboxFiles(options, DRAFT_ROOT_DIRECTORY);
    this.keyPrefix = `post-draft:${options.accountId}:`;
  }

  /** Returns the drafts, latest changed first. The array is replaced on each change. */
  readonly getDrafts = (): readonly SavedDraft[] => this.drafts;

  /** Must settle before any write. A row that cannot be read stays in storage, with every photo. */
  async loadDrafts(): Promise<void> {
    const { rows, hasUnreadableRows } = await readRows(
      this.options.storage,
      this.keyPrefix,
      value => rowSchema.parse(value),
    );
    this.rows = rows;
    await this.files
      .loadFiles(path => hasUnreadableRows || this.isPathInUse(path))
      .finally(() => this.publishDrafts());
  }

  /** Stores `draft`, or deletes it when null. Calls that wait for an earlier write are coalesced. */
  writeDraft(id: string, draft: PostDraft | null): Promise<void> {
    const promise =
      this.queuedWrites.get(id)?.promise ??
      this.enqueueWrite(() => {
        const latestDraft = this.queuedWrites.get(id)?.draft ?? null;
        this.queuedWrites.delete(id);
        return this.replaceRow(id, latestDraft);
      });
    this.queuedWrites.set(id, { draft, promise });
    return promise;
  }

  private async replaceRow(id: string, draft: PostDraft | null): Promise<void> {
    const oldRow = this.rows.find(row => row.id === id);
    if (!oldRow && !draft) return;
    const newRow = draft && (await this.createRow(id, draft));
    await writeRow(this.options.storage, this.keyPrefix + id, newRow);
    this.rows = [...this.rows.filter(row => row !== oldRow), ...(newRow ? [newRow] : [])];
    this.publishDrafts();
    const oldPaths = oldRow?.photos.map(photo => photo.path) ?? [];
    await this.files.deleteFiles(oldPaths.filter(path => !this.isPathInUse(path)));
  }

  private async createRow(id: string, { photos, ...fields }: PostDraft): Promise<DraftRow> {
    const storedPhotos = await Promise.all(
      photos.map(async ({ uri, ...photo }) => ({ ...photo, path: await this.importPhoto(uri) })),
    );
    return { version: 1, id, updatedAt: new Date().toISOString(), fields, photos: storedPhotos };
  }

  /** The Composer passes the picker's `uri` with every keystroke, and it is copied once. */
  private async importPhoto(uri: string): Promise<string> {
    const knownPath = this.pathsBySourceUri.get(uri);
    if (knownPath && this.files.getUri(knownPath)) return knownPath;
    const path = await this.files.importFile(uri);
    this.pathsBySourceUri.set(uri, path);
    return path;
  }

  private isPathInUse(path: string): boolean {
    return this.rows.some(row => row.photos.some(photo => photo.path === path));
  }

  private publishDrafts(): void {
    this.drafts = this.rows
      .map(({ id, updatedAt, fields, photos }) => ({
        id,
        updatedAt,
        draft: { ...fields, photos: this.files.resolvePhotos(photos) },
      }))
      .sort((left, right) => Date.parse(right.updatedAt) - Date.parse(left.updatedAt));
    this.notifyListeners();
  }
}
