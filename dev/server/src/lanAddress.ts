import { networkInterfaces } from 'node:os';
import { parseEnvironment, type Environment } from '@derkenar/server/core/config';
import { OperatorError } from '@derkenar/server/core/errors';
import { z } from 'zod';

// Ethernet and Wi-Fi on macOS and Linux, as opposed to container bridges and VPN tunnels.
const PHYSICAL_INTERFACE_PATTERN = /^(en|eth|wl)/;

const lanSchema = z.object({ LAN_ADDRESS: z.ipv4('must be an IPv4 address').optional() });

/** Returns `LAN_ADDRESS`, or this machine's address in the local network. */
export function findLanAddress(environment: Environment): string {
  const address =
    parseEnvironment(lanSchema, environment).LAN_ADDRESS ??
    Object.entries(networkInterfaces())
      .flatMap(([name, entries = []]) => (PHYSICAL_INTERFACE_PATTERN.test(name) ? entries : []))
      .find(entry => entry.family === 'IPv4' && !entry.address.startsWith('169.254.'))?.address;
  if (address) return address;
  throw new OperatorError(
    "--lan found no local network. Join the phone's network, or set LAN_ADDRESS in .env.",
  );
}
