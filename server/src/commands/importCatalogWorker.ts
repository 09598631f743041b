// The entry point of the thread in which `catalog:import` reads its file.
import { parentPort, workerData } from 'node:worker_threads';
import type { FileOptions } from './catalog/fileBatches';
import { sendFileBatches } from './catalog/workerBatches';

if (parentPort) await sendFileBatches(parentPort, JSON.parse(workerData as string) as FileOptions);
