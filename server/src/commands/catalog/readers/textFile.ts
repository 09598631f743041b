import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { pipeline } from 'node:stream';
import { TextDecoder } from 'node:util';
import { createGunzip } from 'node:zlib';
import { OperatorError } from '../../../core/errors';
import { drainIterable, hasZeroBlock } from '../../../core/fileDamage';
import type { ReaderOptions } from '../record';

export function createReadError(
  error: unknown,
  filePath: string,
  encoding?: string,
): OperatorError {
  if (error instanceof OperatorError) return error;
  const { code = '', message } = error as NodeJS.ErrnoException;
  const messagesByCode: Record<string, string> = {
    ERR_ENCODING_NOT_SUPPORTED: `--encoding must name an encoding such as utf-8, windows-1254 or utf-16le, received "${encoding}"`,
    ERR_ENCODING_INVALID_ENCODED_DATA: `${filePath} holds bytes that are invalid in ${encoding}. Name its encoding, such as --encoding windows-1254 (Turkish Excel) or --encoding utf-16le. If the encoding is right, the file is corrupted`,
    Z_BUF_ERROR: `Cannot read ${filePath}: ${message}; the gzip file is truncated`,
    Z_DATA_ERROR: `Cannot read ${filePath}: ${message}; the gzip file is corrupted, or is not gzip`,
  };
  return new OperatorError(messagesByCode[code] ?? `Cannot read ${filePath}: ${message}`, {
    cause: error,
  });
}

export function isGzipPath(filePath: string): boolean {
  return /\.gz$/i.test(filePath);
}

/** Streams a file, decompressed if its name ends with `.gz`. */
export async function* readBytes({ filePath, onProgress }: ReaderOptions): AsyncGenerator<Buffer> {
  try {
    const { size } = await stat(filePath);
    const file = createReadStream(filePath);
    // An error of either stream reaches the loop below.
    const bytes = isGzipPath(filePath) ? pipeline(file, createGunzip(), () => undefined) : file;
    for await (const chunk of bytes as AsyncIterable<Buffer>) {
      yield chunk;
      onProgress?.(file.bytesRead, size);
    }
  } catch (error) {
    throw createReadError(error, filePath);
  }
}

/** Corrupted gzip data decompresses to wrong text before its checksum fails, which is the real cause. */
export async function throwRootCause(filePath: string, error: unknown): Promise<never> {
  if (error instanceof OperatorError && isGzipPath(filePath))
    await drainIterable(readBytes({ filePath }));
  throw error;
}

/** Returns the first chunk of `readBytes`. */
export async function readFirstBytes(filePath: string): Promise<Buffer> {
  for await (const chunk of readBytes({ filePath })) return chunk;
  return Buffer.alloc(0);
}

/** Like `readBytes`, for a format that holds only text. */
export async function* readTextBytes(options: ReaderOptions): AsyncGenerator<Buffer> {
  for await (const chunk of readBytes(options)) {
    if (hasZeroBlock(chunk)) {
      throw new OperatorError(
        `${options.filePath} is corrupted or is not a text file: it holds a block of zero bytes`,
      );
    }
    yield chunk;
  }
}

function assertCompleteCharacter(decoder: TextDecoder, filePath: string): void {
  try {
    decoder.decode();
  } catch (cause) {
    throw new OperatorError(
      `${filePath} ends inside a ${decoder.encoding} character: it is truncated, or needs another --encoding`,
      { cause },
    );
  }
}

/** Streams a file, gzipped or not, as text with LF line endings. */
export async function* readText(options: ReaderOptions): AsyncGenerator<string> {
  const { filePath, encoding = 'utf-8' } = options;
  try {
    const decoder = new TextDecoder(encoding, { fatal: true });
    let isAfterCarriageReturn = false;
    for await (const chunk of readTextBytes(options)) {
      const text = decoder.decode(chunk, { stream: true });
      yield text
        .slice(isAfterCarriageReturn && text.startsWith('\n') ? 1 : 0)
        .replace(/\r\n?/g, '\n');
      isAfterCarriageReturn = text.endsWith('\r');
    }
    assertCompleteCharacter(decoder, filePath);
  } catch (error) {
    throw createReadError(error, filePath, encoding);
  }
}

/** Like `readText`, from the line numbered `firstLine`. */
export async function* readTextFromLine(
  options: ReaderOptions,
  firstLine: number,
): AsyncGenerator<string> {
  let line = 1;
  for await (const text of readText(options)) {
    let start = 0;
    while (line < firstLine && (start = text.indexOf('\n', start) + 1) > 0) line += 1;
    if (line === firstLine) yield text.slice(start);
  }
}
