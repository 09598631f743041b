// Cells refer by index to one table of all the workbook's text. It can exceed the memory, so one
// temporary file holds the strings and another their offsets.
import { readSync } from 'node:fs';
import type { FileHandle } from 'node:fs/promises';
import { openTemporaryFile } from '../temporaryFile';
import { WorkbookError, type Archive } from './archive';
import { createTextCollector } from './cellText';

const OFFSET_BYTES = Float64Array.BYTES_PER_ELEMENT;
const WRITE_BYTES = 256 * 1024;

export interface SharedStrings {
  loadPart(archive: Archive, partName: string): Promise<void>;
  readString(index: number): string;
  close(): Promise<void>;
}

/** Returns the count of the strings. `offsetFile` gets one offset more, which ends the last. */
async function writeStrings(
  archive: Archive,
  partName: string,
  textFile: FileHandle,
  offsetFile: FileHandle,
): Promise<number> {
  const collector = createTextCollector();
  const strings: Buffer[] = [];
  const offsets = [0];
  let stringCount = 0;
  let byteCount = 0;
  let writtenByteCount = 0;
  const parsing = archive.parsePart(partName, {
    ...collector,
    onClose(name) {
      collector.onClose(name);
      if (name !== 'si') return;
      const bytes = Buffer.from(collector.takeText());
      stringCount += 1;
      byteCount += bytes.length;
      strings.push(bytes);
      offsets.push(byteCount);
    },
  });
  for await (const parsedShare of parsing) {
    const pendingByteCount = byteCount - writtenByteCount + offsets.length * OFFSET_BYTES;
    if (pendingByteCount < WRITE_BYTES && parsedShare < 1) continue;
    writtenByteCount = byteCount;
    await textFile.appendFile(Buffer.concat(strings.splice(0)));
    await offsetFile.appendFile(new Uint8Array(Float64Array.from(offsets.splice(0)).buffer));
  }
  return stringCount;
}

export async function openSharedStrings(): Promise<SharedStrings> {
  const textFile = await openTemporaryFile();
  const offsetFile = await openTemporaryFile().catch(async (error: unknown) => {
    await textFile.close();
    throw error;
  });
  const range = new Float64Array(2);
  let stringCount = 0;
  return {
    async loadPart(archive, partName) {
      stringCount = await writeStrings(archive, partName, textFile, offsetFile);
    },
    // The page cache answers these reads. An asynchronous one would take ten times as long.
    readString(index) {
      if (!Number.isInteger(index) || index < 0 || index >= stringCount)
        throw new WorkbookError('corrupted', `a cell refers to string ${index} of ${stringCount}`);
      readSync(offsetFile.fd, range, 0, range.byteLength, index * OFFSET_BYTES);
      const [start = 0, end = 0] = range;
      const bytes = Buffer.allocUnsafe(end - start);
      return bytes.toString('utf8', 0, readSync(textFile.fd, bytes, 0, bytes.length, start));
    },
    async close() {
      await Promise.all([textFile.close(), offsetFile.close()]);
    },
  };
}
