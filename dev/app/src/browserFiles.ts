import { DownloadError } from '@derkenar/app/src/services/platform/downloadError';
import type { Files } from '@derkenar/app/src/services/platform/types';

export function saveFile(href: string, fileName: string): void {
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
}

export const browserFiles: Files = {
  async shareDownload({ url, headers, fileName }) {
    const response = await fetch(url, { headers });
    if (!response.ok) throw new DownloadError(response.status);
    const href = URL.createObjectURL(await response.blob());
    saveFile(href, fileName);
    URL.revokeObjectURL(href);
  },
  shareImage: async ({ uri, fileName }) => saveFile(uri, fileName),
  // A browser holds picked photos in memory only.
  deleteTemporaryFiles: async () => undefined,
};
