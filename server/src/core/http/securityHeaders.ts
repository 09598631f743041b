import type { FastifyReply } from 'fastify';
import helmet, { type HelmetOptions } from 'helmet';

/** For every response. The policy lets it load and run nothing, so a page must set its own. */
export const DEFAULT_HEADERS = {
  'cache-control': 'no-store',
  'content-security-policy': "default-src 'none';frame-ancestors 'none'",
  'cross-origin-resource-policy': 'same-origin',
  'referrer-policy': 'no-referrer',
  'strict-transport-security': 'max-age=31536000; includeSubDomains',
  'x-content-type-options': 'nosniff',
};

/** Returns the function that gives a web page its policy and Helmet's other headers for documents. */
export function createPageHeaderSetter(options?: HelmetOptions): (reply: FastifyReply) => void {
  const setHeaders = helmet(options);
  return reply => {
    reply.removeHeader('content-security-policy');
    setHeaders(reply.request.raw, reply.raw, () => undefined);
  };
}
