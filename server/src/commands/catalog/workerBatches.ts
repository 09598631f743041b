// Parsing and validation take as much CPU time as the rest of an import, so a worker thread does them.
import { on } from 'node:events';
import { Worker, type MessagePort } from 'node:worker_threads';
import { OperatorError } from '../../core/errors';
import type { KeyedRecord } from './batches';
import { readFileBatches, type FileOptions } from './fileBatches';
import type { Rejection } from './record';

// Absorbs a garbage collection pause of either thread.
const QUEUED_BATCH_COUNT = 3;

type WorkerMessage =
  // JSON.parse is faster than the structured clone of many small objects.
  | { type: 'batch'; json: string }
  | { type: 'rejection'; rejection: Rejection }
  | { type: 'progress'; counts: [completedCount: number, totalCount: number] }
  | { type: 'failure'; message: string }
  | { type: 'end' };

/** The worker's side: sends one batch for each message from `port`. */
export async function sendFileBatches(port: MessagePort, options: FileOptions): Promise<void> {
  const sendMessage = (message: WorkerMessage): void => port.postMessage(message);
  const requests = on(port, 'message');
  const batches = readFileBatches(
    { ...options, onProgress: (...counts) => sendMessage({ type: 'progress', counts }) },
    rejection => sendMessage({ type: 'rejection', rejection }),
  );
  try {
    for await (const batch of batches) {
      const json = JSON.stringify(batch);
      await requests.next();
      sendMessage({ type: 'batch', json });
    }
    sendMessage({ type: 'end' });
  } catch (error) {
    // An error loses its class between threads.
    if (!(error instanceof OperatorError)) throw error;
    sendMessage({ type: 'failure', message: error.message });
  }
}

/** Like `readFileBatches`, in a thread whose module `workerUrl` calls `sendFileBatches`. */
export async function* readBatchesInWorker(
  workerUrl: URL,
  options: FileOptions,
  onRejection: (rejection: Rejection) => void,
): AsyncGenerator<KeyedRecord[]> {
  // JSON omits the callbacks, which cannot be cloned.
  const workerData = JSON.stringify(options);
  const worker = new Worker(workerUrl, { workerData });
  try {
    for (let count = 0; count < QUEUED_BATCH_COUNT; count += 1) worker.postMessage(null);
    for await (const [message] of on(worker, 'message') as AsyncIterable<[WorkerMessage]>) {
      if (message.type === 'end') return;
      if (message.type === 'failure') throw new OperatorError(message.message);
      if (message.type === 'rejection') onRejection(message.rejection);
      if (message.type === 'progress') options.onProgress?.(...message.counts);
      if (message.type === 'batch') {
        worker.postMessage(null);
        yield JSON.parse(message.json) as KeyedRecord[];
      }
    }
  } finally {
    await worker.terminate();
  }
}
