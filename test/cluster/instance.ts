import { LOOPBACK_ADDRESS } from '@derkenar/dev-server/environment';
import type { Environment } from '@derkenar/server/core/config';
import { startProcess } from '../support/npmScript';
import { allocatePort } from './ports';

export type Instance = Awaited<ReturnType<typeof startInstance>>;

/** Runs an entry point of the production build in one process, so that SIGKILL reaches it. */
export function startEntryPoint(
  name: string,
  environment: Environment,
  cliArguments: string[] = [],
) {
  return startProcess(
    process.execPath,
    ['--enable-source-maps', `server/dist/${name}.js`, ...cliArguments],
    environment,
  );
}

/** Starts an API instance on loopback, and resolves once it listens. */
export async function startInstance(environment: Environment, port = allocatePort()) {
  const child = startEntryPoint('main', {
    ...environment,
    HOST: LOOPBACK_ADDRESS,
    PORT: String(port),
    LOG_LEVEL: 'info',
  });
  await child.waitForOutput('Server listening');
  return { ...child, port, url: `http://${LOOPBACK_ADDRESS}:${port}` };
}
