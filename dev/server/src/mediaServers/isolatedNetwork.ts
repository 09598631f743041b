import { execFileSync } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { OperatorError } from '@derkenar/server/core/errors';

/** The interface and the address that isolateNetwork.sh creates. */
export const MEDIA_INTERFACE = 'media0';
export const MEDIA_ADDRESS = '192.0.2.1';

export function assertIsolatedNetwork(): void {
  const names = Object.keys(networkInterfaces()).sort().join();
  if (names !== `lo,${MEDIA_INTERFACE}`)
    throw new OperatorError(
      `Run this through dev/server/isolateNetwork.sh, found interfaces ${names}`,
    );
}

/** Runs `ip` or `nft`, and refuses to do so outside the namespace. */
export function configureNetwork(program: 'ip' | 'nft', command: string): void {
  assertIsolatedNetwork();
  execFileSync(program, command.split(' '));
}

/** Drops this share of UDP packets at random, on the way to the engine and again from it. */
export function setPacketLoss(percent: number): void {
  configureNetwork('nft', 'add table inet loss; flush table inet loss');
  if (percent === 0) return;
  configureNetwork('nft', 'add chain inet loss input { type filter hook input priority 0; }');
  configureNetwork(
    'nft',
    `add rule inet loss input meta l4proto udp numgen random mod 100 < ${percent} drop`,
  );
}
