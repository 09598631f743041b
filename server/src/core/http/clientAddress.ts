import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';

/** Returns the client's address for rate limits. An IPv6 subscriber holds a whole /64. */
export function getClientAddress(request: FastifyRequest): string {
  if (!ipaddr.isValid(request.ip)) return 'unknown';
  const address = ipaddr.process(request.ip);
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : address.toString();
}
