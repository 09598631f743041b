import { assertIsolatedNetwork } from '@derkenar/dev-server/mediaServers/isolatedNetwork';

const PORTS_PER_WORKER = 200;
// Below the ephemeral range, so no outgoing connection takes the port of a stopped instance.
let nextPort = 10_000 + Number(process.env.TEST_WORKER_INDEX ?? 0) * PORTS_PER_WORKER;

/** Returns a port that nothing in this network namespace uses. */
export function allocatePort() {
  assertIsolatedNetwork();
  return nextPort++;
}
