import { z } from 'zod';
import { isLoopbackHost, parseEnvironment, type Config, type Environment } from '../../core/config';
import { createChildProcessEngine } from './childProcessEngine';
import { createJanusEngine } from './janus/janusEngine';
import type { MediaEngine } from './mediaEngine';

const LOOPBACK_ADDRESS = '127.0.0.1';

const settingsSchema = z.object({
  JANUS_URL: z.url({ protocol: /^wss?$/, error: 'must be a ws: or wss: URL' }).optional(),
  JANUS_API_SECRET: z.string().optional(),
  MEETING_PUBLIC_HOST: z
    .union([z.ipv6(), z.hostname()], 'must be a host name or an IP address')
    .optional(),
  MEETING_BIND_ADDRESS: z.union([z.ipv4(), z.ipv6()], 'must be an IP address').optional(),
  MEETING_UDP_PORT: z.coerce
    .number('must be an integer from 1 to 65535')
    .int()
    .min(1)
    .max(65535)
    .optional(),
});

/** Selects Janus when `JANUS_URL` is set, and otherwise the child process at `mediaProcessUrl`. */
export function createMediaEngine(
  config: Config,
  environment: Environment,
  mediaProcessUrl: URL,
): MediaEngine {
  const settings = parseEnvironment(settingsSchema, environment);
  if (settings.JANUS_URL) return createJanusEngine(settings.JANUS_URL, settings.JANUS_API_SECRET);

  const publicHost = settings.MEETING_PUBLIC_HOST ?? new URL(config.publicUrl).hostname;
  const isLoopback = isLoopbackHost(publicHost);
  return createChildProcessEngine(mediaProcessUrl, {
    publicHost: isLoopback ? LOOPBACK_ADDRESS : publicHost.replace(/^\[|\]$/g, ''),
    bindAddress: settings.MEETING_BIND_ADDRESS ?? (isLoopback ? LOOPBACK_ADDRESS : undefined),
    port: settings.MEETING_UDP_PORT ?? config.port,
  });
}
