import { writeFile, type FileHandle } from 'node:fs/promises';
import { MAX_PHOTO_BYTES } from '@derkenar/contract';
import type { FastifyRequest } from 'fastify';
import pLimit from 'p-limit';
import { RequestError } from '../../core/errors';
import { readUpload } from '../../core/http/upload';
import { openTemporaryFile } from '../../core/temporaryFile';
import { encodePhoto, type EncodedPhoto } from './encodePhoto';

// Half of libuv's thread pool, which file reads and DNS lookups also use.
const ENCODING_CONCURRENCY = 2;
const MAX_QUEUED_PHOTO_COUNT = 100;

const limitEncoding = pLimit(ENCODING_CONCURRENCY);
// A single upload uses all of these threads, and concurrent uploads share them.
const limitThreads = pLimit(ENCODING_CONCURRENCY);

async function encodeFile(file: FileHandle): Promise<EncodedPhoto> {
  const { size } = await file.stat();
  const { buffer } = await file.read(Buffer.alloc(size), 0, size, 0);
  return encodePhoto(buffer, limitThreads);
}

/**
 * Reads and encodes the request's `file` part. Slow and queued uploads wait in temporary files, so
 * only the photos that are being encoded take memory.
 */
export async function receivePhoto(request: FastifyRequest): Promise<EncodedPhoto> {
  const file = await openTemporaryFile();
  try {
    await writeFile(file, readUpload(request, MAX_PHOTO_BYTES, 'photo_too_large'));
    if (limitEncoding.pendingCount >= MAX_QUEUED_PHOTO_COUNT)
      throw new RequestError('service_unavailable', { retryAfterSeconds: 10 });
    return await limitEncoding(encodeFile, file);
  } finally {
    await file.close();
  }
}
