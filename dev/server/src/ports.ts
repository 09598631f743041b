import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { parseEnvironment, type Environment } from '@derkenar/server/core/config';
import { OperatorError } from '@derkenar/server/core/errors';
import { z } from 'zod';

function createPortSchema(defaultPort: number): z.ZodDefault<z.ZodCoercedNumber> {
  return z.coerce
    .number('must be an integer from 1 to 65535')
    .int()
    .min(1)
    .max(65535)
    .default(defaultPort);
}

// The default 0 selects a free port.
const portsSchema = z.object({
  PORT: createPortSchema(3000),
  APP_PORT: createPortSchema(8081),
  DEV_TOOLS_PORT: createPortSchema(8025),
  DEV_SMTP_PORT: createPortSchema(0),
  DEV_OPENID_PORT: createPortSchema(0),
});

/** Listens on `port` and releases it. Returns the bound port, a free one where `port` is 0. */
export async function probePort(host: string, port: number): Promise<number> {
  const server = createServer(socket => socket.destroy()).listen(port, host);
  await once(server, 'listening');
  const boundPort = (server.address() as AddressInfo).port;
  await once(server.close(), 'close');
  return boundPort;
}

/** Reads the port variables, and throws the fix for the first port that cannot be used. */
export async function readAvailablePorts(
  host: string,
  environment: Environment,
): Promise<z.infer<typeof portsSchema>> {
  const ports = parseEnvironment(portsSchema, environment);
  const variablesByPort = new Map<number, string>();
  for (const [variable, port] of Object.entries(ports)) {
    if (port === 0) continue;
    const fault = variablesByPort.has(port)
      ? `is also the value of ${variablesByPort.get(port)}`
      : await probePort(host, port).then(
          () => null,
          ({ code }: NodeJS.ErrnoException) =>
            code === 'EADDRINUSE'
              ? `is in use; "lsof -i :${port}" names the process`
              : `cannot be opened (${code})`,
        );
    if (fault) {
      throw new OperatorError(
        `Port ${port} (${variable}) ${fault}.\nTo use a free one: ${variable}=${await probePort(host, 0)} npm run dev`,
      );
    }
    variablesByPort.set(port, variable);
  }
  return ports;
}
