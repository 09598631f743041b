import { LOOPBACK_ADDRESS } from '@derkenar/dev-server/environment';
import type { BrowserContext } from '@playwright/test';

/** Appends each uncaught error in `context`, and each request to another host, to `faults`. */
export function recordPageFaults(context: BrowserContext, faults: string[]) {
  function checkHost(url: string) {
    // data: and blob: URLs have no host.
    const { hostname } = new URL(url);
    if (hostname && hostname !== LOOPBACK_ADDRESS) faults.push(`Request to another host: ${url}`);
  }
  context.on('weberror', webError => {
    const { stack, message } = webError.error();
    faults.push(`Page error: ${stack || message}`);
  });
  context.on('request', request => checkHost(request.url()));
  context.on('page', page => page.on('websocket', socket => checkHost(socket.url())));
}
