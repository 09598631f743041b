import { randomUUID } from 'node:crypto';
import type { ServerContext } from '../../core/context';

/** Logs an error unless the store can write, read and delete. The server runs without photos too. */
export async function checkPhotoStorage({ photoStorage, logger }: ServerContext): Promise<void> {
  const key = `checks/${randomUUID()}`;
  try {
    await photoStorage.writeFile(key, Buffer.from(key));
    await photoStorage.readFile(key).finally(() => photoStorage.deleteFile(key));
  } catch (error) {
    logger.error({ err: error }, 'photo storage check failed; check S3_* or MEDIA_DIRECTORY');
  }
}
