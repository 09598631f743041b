import type { ErrorCode } from '@derkenar/contract';
import type { FastifyRequest } from 'fastify';
import { createFieldError, RequestError } from '../errors';

const MAX_MULTIPART_OVERHEAD_BYTES = 16 * 1024;

/** Streams the request's `file` part, and throws `tooLargeCode` past `maxByteCount`. */
export async function* readUpload(
  request: FastifyRequest,
  maxByteCount: number,
  tooLargeCode: ErrorCode,
): AsyncGenerator<Buffer> {
  if (Number(request.headers['content-length']) > maxByteCount + MAX_MULTIPART_OVERHEAD_BYTES)
    throw new RequestError(tooLargeCode);
  // The parser never settles for a request that closed before it started.
  if (request.raw.destroyed) throw new RequestError('malformed_request');
  try {
    // The parser drains a file that exceeds fileSize. One more byte lets the loop refuse it at once.
    const part = await request.file({
      limits: { fileSize: maxByteCount + 1, files: 1, fields: 8, fieldSize: 1024 },
    });
    if (part?.fieldname !== 'file') throw createFieldError('file', { code: 'required' });
    let byteCount = 0;
    for await (const chunk of part.file as AsyncIterable<Buffer>) {
      byteCount += chunk.length;
      if (byteCount > maxByteCount) throw new RequestError(tooLargeCode);
      yield chunk;
    }
  } catch (cause) {
    throw cause instanceof RequestError ? cause : new RequestError('malformed_request', { cause });
  }
}

/** Discards the rest of the body. Many clients read a refusal only after they have sent all of it. */
export function drainUpload(request: FastifyRequest): void {
  request.raw.unpipe().resume();
}
