import type { IncomingMessage, Server } from 'node:http';
import type { Duplex } from 'node:stream';

const NOT_FOUND_RESPONSE =
  'HTTP/1.1 404 Not Found\r\nConnection: close\r\nContent-Length: 0\r\n\r\n';

type UpgradeHandler = (request: IncomingMessage, connection: Duplex, head: Buffer) => void;

export interface UpgradeRouter {
  /** Passes the connection of each upgrade request for `path` to `handler`. */
  handleUpgrade(this: void, path: string, handler: UpgradeHandler): void;
}

// After `upgrade`, Node applies no timeout and no error listener to the connection.
function refuseUpgrade(_request: IncomingMessage, connection: Duplex): void {
  connection.on('error', () => undefined).end(NOT_FOUND_RESPONSE, () => connection.destroy());
}

/** Answers 404 to an upgrade that has no handler. Engine.IO answers those under `enginePath`. */
export function createUpgradeRouter(httpServer: Server, enginePath: string): UpgradeRouter {
  const handlers = new Map<string | undefined, UpgradeHandler>();
  httpServer.on('upgrade', (request, connection, head) => {
    if (request.url?.startsWith(`${enginePath}/`)) return;
    (handlers.get(request.url) ?? refuseUpgrade)(request, connection, head);
  });
  return { handleUpgrade: (path, handler) => void handlers.set(path, handler) };
}
