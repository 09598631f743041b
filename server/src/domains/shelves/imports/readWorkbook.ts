import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import { promisify } from 'node:util';
import { MAX_SHELF_FILE_BYTES } from '@derkenar/contract';
import { ShelfFileError } from './fileError';

const MAX_UNPACKED_BYTES = 4 * MAX_SHELF_FILE_BYTES;
const MAX_HEAP_MEGABYTES = 256;
const TIMEOUT_MS = 30_000;

// unzipSync cuts each entry at its declared size, so the library reads a workbook of bounded size.
const CONVERSION_SCRIPT = `
  const [{ unzipSync, zipSync }, { readSheet }] = process.argv.slice(1).map(path => require(path));
  let byteCount = 0;
  function filter({ name, size, originalSize }) {
    if (!/[.](xml|rels)$/.test(name)) return false;
    byteCount += Math.max(size, originalSize);
    return byteCount <= ${MAX_UNPACKED_BYTES} || process.exit(1);
  }
  require('node:stream/consumers').buffer(process.stdin)
    .then(file => readSheet(Buffer.from(zipSync(unzipSync(file, { filter }), { level: 0 }))))
    .then(rows => process.stdout.write(JSON.stringify(rows)));`;

export function isWorkbook(file: Buffer): boolean {
  return file.toString('hex', 0, 4) === '504b0304';
}

/** Reads an xlsx file's first sheet in a child process, since a small file can describe a huge sheet. */
export async function readWorkbook(file: Buffer): Promise<string[][]> {
  const libraryPaths = ['fflate', 'read-excel-file/node'].map(name =>
    createRequire(import.meta.url).resolve(name),
  );
  const conversion = promisify(execFile)(
    process.execPath,
    [`--max-old-space-size=${MAX_HEAP_MEGABYTES}`, '--eval', CONVERSION_SCRIPT, ...libraryPaths],
    { timeout: TIMEOUT_MS, killSignal: 'SIGKILL', maxBuffer: 2 * MAX_SHELF_FILE_BYTES, env: {} },
  );
  // A child that exits early rejects `conversion`.
  conversion.child.stdin?.on('error', () => undefined).end(file);
  const { stdout } = await conversion.catch(() => {
    throw new ShelfFileError('shelf_file_malformed');
  });
  return (JSON.parse(stdout) as (string | number | boolean | null)[][]).map(cells =>
    cells.map(cell => String(cell ?? '')),
  );
}
