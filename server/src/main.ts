import { once } from 'node:events';
import { readConfig } from './core/config';
import { runCommand } from './core/runCommand';
import { createAdapters } from './createAdapters';
import { startServer } from './startServer';

runCommand(async () => {
  const config = readConfig(process.env);
  const server = await startServer(config, createAdapters(config, process.env));
  await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  await server.stop();
});
