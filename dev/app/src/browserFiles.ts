import { DownloadError } from '@derkenar/app/src/services/platform/downloadError';
import type { Files } from '@derkenar/app/src/services/platform/types';

export const browserFiles: Files = {
  async shareDownload({ url, headers, fileName }) {
    const response = await fetch(url, { headers });
    if (!response.ok) throw new DownloadError(response.status);
    const href = URL.createObjectURL(await response.blob());
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
    URL.revokeObjectURL(href);
  },
  // A browser holds picked photos in memory only.
  deleteTemporaryFiles: async () => undefined,
};
