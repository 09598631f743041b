// Streams the XML parts of a workbook's ZIP archive. saxes reads no DTD and opens no file or URL.
import { setImmediate } from 'node:timers/promises';
import { crc32 } from 'node:zlib';
import { SaxesParser } from 'saxes';
import yauzl from 'yauzl';

// These bound the memory of the entry list and the parser. No spreadsheet program comes near them.
const MAX_PART_COUNT = 10_000;
const MAX_ELEMENT_DEPTH = 100;
const MAX_NODE_LENGTH = 4 * 1024 * 1024;
const MAX_DEFLATE_RATIO = 1032;

export class WorkbookError extends Error {
  override readonly name = 'WorkbookError';

  constructor(
    readonly fault: 'truncated' | 'corrupted' | 'too_large',
    message: string,
  ) {
    super(message);
  }
}

/** Names have no namespace prefix. */
export interface XmlHandler {
  onOpen(name: string, attributes: Record<string, string | undefined>): void;
  onText?(text: string): void;
  onClose?(name: string): void;
}

export interface Archive {
  /** Yields the parsed share of the part after each chunk. The checksum is verified after the last. */
  parsePart(partName: string, handler: XmlHandler): AsyncGenerator<number>;
  close(): void;
}

function toWorkbookError(error: unknown): unknown {
  if (!(error instanceof Error) || error instanceof WorkbookError || 'syscall' in error)
    return error;
  const isTruncated = /end of central directory record signature|comment length/i.test(
    error.message,
  );
  return new WorkbookError(isTruncated ? 'truncated' : 'corrupted', error.message);
}

/** Returns a function that parses the next text of a part, or ends it with null. */
function createXmlWriter(partName: string, handler: XmlHandler): (text: string | null) => void {
  const parser = new SaxesParser({ fileName: partName, xmlns: false });
  const getLocalName = (name: string): string => name.slice(name.indexOf(':') + 1);
  let depth = 0;
  let nodeLength = 0;
  parser.on('opentag', ({ name, attributes }) => {
    nodeLength = 0;
    depth += 1;
    if (depth > MAX_ELEMENT_DEPTH) parser.fail(`more than ${MAX_ELEMENT_DEPTH} levels of elements`);
    handler.onOpen(getLocalName(name), attributes);
  });
  parser.on('closetag', ({ name }) => {
    depth -= 1;
    handler.onClose?.(getLocalName(name));
  });
  parser.on('text', text => handler.onText?.(text));
  parser.on('cdata', text => handler.onText?.(text));
  return text => {
    nodeLength += text?.length ?? 0;
    parser.write(text);
    if (nodeLength > MAX_NODE_LENGTH) parser.fail(`a node exceeds ${MAX_NODE_LENGTH} characters`);
  };
}

async function* parseEntry(
  zipFile: yauzl.ZipFile,
  entry: yauzl.Entry,
  handler: XmlHandler,
): AsyncGenerator<number> {
  const writeXml = createXmlWriter(entry.fileName, handler);
  const decoder = new TextDecoder('utf-8', { fatal: true });
  let checksum = 0;
  let byteCount = 0;
  try {
    for await (const chunk of (await zipFile.openReadStreamPromise(
      entry,
    )) as AsyncIterable<Buffer>) {
      checksum = crc32(chunk, checksum);
      byteCount += chunk.length;
      writeXml(decoder.decode(chunk, { stream: true }));
      // A server's requests run between chunks.
      yield await setImmediate(byteCount / entry.uncompressedSize);
    }
    if (checksum !== entry.crc32) throw new Error(`${entry.fileName} has a wrong checksum`);
    writeXml(null);
  } catch (error) {
    throw toWorkbookError(error);
  }
}

/** `source` is a file's path or content. The parsed parts may hold `maxUnpackedBytes` in total. */
export async function openArchive(
  source: string | Buffer,
  maxUnpackedBytes = Infinity,
): Promise<Archive> {
  const zipFile = await (
    typeof source === 'string'
      ? yauzl.openPromise(source, { autoClose: false })
      : yauzl.fromBufferPromise(source)
  ).catch((error: unknown) => {
    throw toWorkbookError(error);
  });
  const entries = new Map<string, yauzl.Entry>();
  try {
    for await (const entry of zipFile.eachEntry()) {
      if (/\.(xml|rels)$/i.test(entry.fileName)) entries.set(entry.fileName.toLowerCase(), entry);
      if (entries.size > MAX_PART_COUNT)
        throw new WorkbookError('too_large', `more than ${MAX_PART_COUNT} XML parts`);
    }
  } catch (error) {
    zipFile.close();
    throw toWorkbookError(error);
  }
  let unpackedByteCount = 0;
  return {
    parsePart(partName, handler) {
      const entry = entries.get(partName.toLowerCase());
      if (!entry) throw new WorkbookError('corrupted', `${partName} is missing`);
      if (entry.uncompressedSize > entry.compressedSize * MAX_DEFLATE_RATIO)
        throw new WorkbookError('corrupted', `${partName} declares an impossible size`);
      // yauzl fails an entry that exceeds its declared size.
      unpackedByteCount += entry.uncompressedSize;
      if (unpackedByteCount > maxUnpackedBytes)
        throw new WorkbookError('too_large', `more than ${maxUnpackedBytes} uncompressed bytes`);
      return parseEntry(zipFile, entry, handler);
    },
    close: () => zipFile.close(),
  };
}
