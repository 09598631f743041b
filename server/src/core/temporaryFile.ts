import { randomUUID } from 'node:crypto';
import { open, unlink, type FileHandle } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** The file has no name, so the system frees it when its handle closes, also after a crash. */
export async function openTemporaryFile(): Promise<FileHandle> {
  const filePath = path.join(tmpdir(), `derkenar-${randomUUID()}`);
  const file = await open(filePath, 'wx+', 0o600);
  try {
    await unlink(filePath);
  } catch (error) {
    await file.close();
    throw error;
  }
  return file;
}
