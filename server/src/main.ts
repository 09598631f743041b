import { setTimeout } from 'node:timers/promises';
import { readConfig } from './core/config';
import { OperatorError } from './core/errors';
import { runCommand } from './core/runCommand';
import { createAdapters } from './createAdapters';
import { startServer } from './startServer';

// Shorter than the 30 s after which supervisors commonly send SIGKILL.
const SHUTDOWN_TIMEOUT_MS = 25_000;

runCommand(async () => {
  const config = readConfig(process.env);
  // The listeners stay, because npm repeats a signal that its process group received.
  const stopSignal = new Promise(resolve => process.on('SIGINT', resolve).on('SIGTERM', resolve));

  async function serveUntilStopped(): Promise<void> {
    const server = await startServer(config, createAdapters(config, process.env));
    await stopSignal;
    await server.stop();
  }

  async function enforceShutdownTimeout(): Promise<never> {
    await stopSignal;
    await setTimeout(SHUTDOWN_TIMEOUT_MS, undefined, { ref: false });
    throw new OperatorError(
      `Shutdown took more than ${SHUTDOWN_TIMEOUT_MS} ms; unfinished jobs will run again`,
    );
  }

  await Promise.all([serveUntilStopped(), enforceShutdownTimeout()]);
});
