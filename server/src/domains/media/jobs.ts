import type { Job } from '../../core/jobs';
import { deletePhotoFiles } from './files';
import { deleteMedia, discardExpiredUploads, findMedia, selectDiscardedMedia } from './queries';

// One undeletable file does not stop a purge. An unreachable store does.
const MAX_PURGE_FAILURE_COUNT = 10;

export const purgePhotosJob: Job = {
  name: 'purge_photos',
  schedule: '41 * * * *',
  async run({ database, photoStorage }) {
    await discardExpiredUploads(database);
    const errors: unknown[] = [];
    for (const { id } of await selectDiscardedMedia(database)) {
      try {
        // The row goes last, so that an interrupted purge finds the files again.
        await deletePhotoFiles(photoStorage, id);
        await deleteMedia(database, { id });
      } catch (error) {
        errors.push(error);
        if (errors.length === MAX_PURGE_FAILURE_COUNT) break;
      }
    }
    if (errors.length > 0)
      throw new Error(`Failed to purge ${errors.length} photos`, { cause: errors[0] });
  },
};

/** Removes the files of an upload that failed or crashed before its row was inserted. */
export const deleteOrphanedFilesJob: Job<{ id: string }> = {
  name: 'delete_orphaned_photo_files',
  async run({ database, photoStorage }, { id }) {
    if (!(await findMedia(database, { id }))) await deletePhotoFiles(photoStorage, id);
  },
};

export const mediaJobs: Job<never>[] = [purgePhotosJob, deleteOrphanedFilesJob];
