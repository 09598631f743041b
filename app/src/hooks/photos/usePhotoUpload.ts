import type { Photo } from '@derkenar/contract';
import { useState } from 'react';
import { usePlatform } from '../../context/PlatformContext';
import type { ApiClient } from '../../services/api/client';
import type { LocalPhoto } from '../../services/photos/preparePhoto';

interface PhotoUpload {
  uploadPhoto: (photo: LocalPhoto) => Promise<Photo>;
  /** The fraction sent during an upload, and otherwise null. */
  progress: number | null;
}

/** Uploads a photo at once, such as an avatar. A post's photos go through the outbox instead. */
export function usePhotoUpload(apiClient: ApiClient): PhotoUpload {
  const { fileStore } = usePlatform();
  const [progress, setProgress] = useState<number | null>(null);

  async function uploadPhoto({ uri }: LocalPhoto): Promise<Photo> {
    const file = await fileStore.getUploadFile(uri);
    setProgress(0);
    return apiClient
      .uploadPhoto(file, { onProgress: setProgress })
      .finally(() => setProgress(null));
  }

  return { uploadPhoto, progress };
}
