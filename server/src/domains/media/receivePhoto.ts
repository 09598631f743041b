import { randomUUID } from 'node:crypto';
import { open, unlink, writeFile, type FileHandle } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { MAX_PHOTO_BYTES } from '@derkenar/contract';
import type { FastifyRequest } from 'fastify';
import pLimit from 'p-limit';
import { createFieldError, RequestError } from '../../core/errors';
import { encodePhoto, type EncodedPhoto } from './encodePhoto';

const MAX_MULTIPART_OVERHEAD_BYTES = 16 * 1024;
// Half of libuv's thread pool, which file reads and DNS lookups also use.
const ENCODING_CONCURRENCY = 2;
const MAX_QUEUED_PHOTO_COUNT = 100;

const limitEncoding = pLimit(ENCODING_CONCURRENCY);

async function* readFileChunks(request: FastifyRequest): AsyncGenerator<Buffer> {
  if (Number(request.headers['content-length']) > MAX_PHOTO_BYTES + MAX_MULTIPART_OVERHEAD_BYTES)
    throw new RequestError('photo_too_large');
  // The parser never settles for a request that closed before it started.
  if (request.raw.destroyed) throw new RequestError('malformed_request');
  try {
    // The parser drains a file that exceeds fileSize. One more byte lets the loop refuse it at once.
    const part = await request.file({
      limits: { fileSize: MAX_PHOTO_BYTES + 1, files: 1, fields: 8, fieldSize: 1024 },
    });
    if (part?.fieldname !== 'file') throw createFieldError('file', { code: 'required' });
    let byteCount = 0;
    for await (const chunk of part.file as AsyncIterable<Buffer>) {
      byteCount += chunk.length;
      if (byteCount > MAX_PHOTO_BYTES) throw new RequestError('photo_too_large');
      yield chunk;
    }
  } catch (cause) {
    throw cause instanceof RequestError ? cause : new RequestError('malformed_request', { cause });
  }
}

async function encodeFile(file: FileHandle): Promise<EncodedPhoto> {
  const { size } = await file.stat();
  const { buffer } = await file.read(Buffer.alloc(size), 0, size, 0);
  return encodePhoto(buffer);
}

/**
 * Reads and encodes the request's `file` part. Slow and queued uploads wait in temporary files, so
 * only the photos that are being encoded take memory.
 */
export async function receivePhoto(request: FastifyRequest): Promise<EncodedPhoto> {
  const filePath = path.join(tmpdir(), `derkenar-upload-${randomUUID()}`);
  const file = await open(filePath, 'wx+', 0o600);
  try {
    // The system frees an unlinked file when its handle closes, also after a crash.
    await unlink(filePath);
    await writeFile(file, readFileChunks(request));
    if (limitEncoding.pendingCount >= MAX_QUEUED_PHOTO_COUNT)
      throw new RequestError('service_unavailable', { retryAfterSeconds: 10 });
    return await limitEncoding(encodeFile, file);
  } finally {
    await file.close();
  }
}
