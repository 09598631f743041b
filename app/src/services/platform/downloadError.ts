export class DownloadError extends Error {
  override readonly name = 'DownloadError';

  /** `status` is null when the download failed without an HTTP error. */
  constructor(readonly status: number | null) {
    super(`Download failed with status ${status}`);
  }
}
