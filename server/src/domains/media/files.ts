import { hash } from 'node:crypto';
import type { PhotoStorage } from '../../adapters/photoStorage';

export const PHOTO_FORMATS = { full: 'jpeg', thumbnail: 'webp' } as const;
export type PhotoSize = keyof typeof PHOTO_FORMATS;
export type PhotoFiles = Record<PhotoSize, Buffer>;

/** An upper bound on the time between the creation of a photo's id and the insert of its row. */
export const MAX_UPLOAD_SECONDS = 60 * 60;

const PHOTO_SIZES = Object.keys(PHOTO_FORMATS) as PhotoSize[];

/** The hash prefix spreads the files evenly over 256 directories. */
export function getFileKey(mediaId: string, size: PhotoSize): string {
  return `${hash('sha256', mediaId).slice(0, 2)}/${mediaId}-${size}.${PHOTO_FORMATS[size]}`;
}

export function listFileKeys(mediaId: string): string[] {
  return PHOTO_SIZES.map(size => getFileKey(mediaId, size));
}

export async function writePhotoFiles(
  storage: PhotoStorage,
  mediaId: string,
  files: PhotoFiles,
): Promise<void> {
  await Promise.all(
    PHOTO_SIZES.map(size => storage.writeFile(getFileKey(mediaId, size), files[size])),
  );
}

export async function deletePhotoFiles(storage: PhotoStorage, mediaId: string): Promise<void> {
  await Promise.all(listFileKeys(mediaId).map(key => storage.deleteFile(key)));
}
