import { appendFileSync, closeSync, mkdtempSync, openSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { OperatorError } from '../../core/errors';
import type { Rejection } from './record';

const MAX_PRINTED_REJECTION_COUNT = 20;

interface RejectionReport {
  addRejection(rejection: Rejection): void;
  /** Prints the file's path if anything was rejected. */
  close(): void;
}

function createReportFile(filePath: string): { filePath: string; descriptor: number } {
  try {
    // A mistyped --report must not overwrite a catalogue file.
    return { filePath, descriptor: openSync(filePath, 'wx') };
  } catch (cause) {
    throw new OperatorError(`--report must name a new file: ${(cause as Error).message}`, {
      cause,
    });
  }
}

/** Writes a line for each rejection to `filePath` or a temporary file, and prints the first ones. */
export function openRejectionReport(filePath?: string): RejectionReport {
  let file = filePath ? createReportFile(filePath) : undefined;
  let rejectionCount = 0;
  return {
    addRejection({ location, reason }) {
      file ??= createReportFile(
        path.join(mkdtempSync(path.join(tmpdir(), 'derkenar-import-')), 'rejected.txt'),
      );
      appendFileSync(file.descriptor, `${location}: ${reason}\n`);
      rejectionCount += 1;
      if (rejectionCount > MAX_PRINTED_REJECTION_COUNT) return;
      const clearLine = process.stderr.isTTY ? '\r\x1B[K' : '';
      console.error(`${clearLine}Rejected ${location}: ${reason}`);
    },
    close() {
      if (!file) return;
      closeSync(file.descriptor);
      if (rejectionCount > 0) console.error(`Every rejection is listed in ${file.filePath}`);
    },
  };
}
