// Finds truncation and corruption in imported files.

const ZERO_BLOCK = Buffer.alloc(64);
// DOS programs end a file with Ctrl-Z.
const ROW_TERMINATORS = ['\n', '\r', '\x1A'];

/** Reads to the end, so that a damaged file throws before an import uses any of it. */
export async function drainIterable(iterable: AsyncIterable<unknown>): Promise<void> {
  const iterator = iterable[Symbol.asyncIterator]();
  while (!(await iterator.next()).done);
}

/** An interrupted download or a failing disk leaves blocks of zeros, which no text holds. */
export function hasZeroBlock(bytes: Buffer): boolean {
  return bytes.includes(ZERO_BLOCK);
}

export interface TruncationDetector {
  /** Call it for each row below the header. */
  addRow(cells: string[], columnCount: number): void;
  /** `lastText` is the end of the file. */
  isLastRowTruncated(lastText: string): boolean;
}

/** CSV has no end mark. A last row is truncated if it lacks its line break, and it alone lacks cells. */
export function createTruncationDetector(): TruncationDetector {
  let completeRowCount = 0;
  let shortRowCount = 0;
  let isLastRowShort = false;
  return {
    addRow(cells, columnCount) {
      const isEmptyLine = cells.length === 1 && !cells[0]?.trim();
      isLastRowShort = !isEmptyLine && cells.length < columnCount;
      if (isLastRowShort) shortRowCount += 1;
      else if (!isEmptyLine) completeRowCount += 1;
    },
    isLastRowTruncated: lastText =>
      isLastRowShort &&
      shortRowCount === 1 &&
      completeRowCount > 0 &&
      !ROW_TERMINATORS.includes(lastText.slice(-1)),
  };
}
