import { buildMeetingPage } from '@derkenar/meeting/buildPage';
import { readConfig, type Environment } from '@derkenar/server/core/config';
import { createAdapters } from '@derkenar/server/createAdapters';
import { startServer, type RunningServer } from '@derkenar/server/startServer';
import { createLocalEnvironment } from './environment';
import { startSmtpServer, type ReceivedMail } from './mail/startSmtpServer';
import { startOpenIdProvider } from './openIdProvider/startOpenIdProvider';

interface BackendOptions {
  databaseUrl: string;
  /** The address on which the API and the OpenID provider listen. */
  host: string;
  /** 0 selects a free port. */
  ports: { api: number; smtp: number; openId: number };
  publicUrl: string;
  corsOrigins: string[];
  /** The app's addresses to which social sign-in may return. */
  redirectUris: string[];
  /** The server's other settings. */
  environment: Environment;
}

export interface Backend extends RunningServer {
  mails: ReceivedMail[];
  /** The variables with which another instance shares this one's services. */
  environment: Environment;
}

/** Starts the real server with a local SMTP server and a local OpenID provider. */
export async function startBackend(options: BackendOptions): Promise<Backend> {
  const { host, ports, publicUrl } = options;
  await buildMeetingPage();
  const smtpServer = await startSmtpServer(ports.smtp);
  const openIdProvider = await startOpenIdProvider({
    host,
    publicHost: new URL(publicUrl).hostname,
    port: ports.openId,
  });
  const environment = {
    ...options.environment,
    ...createLocalEnvironment(options.databaseUrl),
    ...openIdProvider.environment,
    HOST: host,
    PORT: String(ports.api),
    MEETING_BIND_ADDRESS: host,
    SMTP_URL: smtpServer.url,
    CORS_ORIGINS: options.corsOrigins.join(),
    OIDC_REDIRECT_URIS: options.redirectUris.join(),
    LOG_LEVEL: options.environment.LOG_LEVEL || 'warn',
  };
  // PUBLIC_URL refuses plain HTTP outside loopback, which a phone on the local network needs.
  const config = { ...readConfig(environment), publicUrl };
  const server = await startServer(config, createAdapters(config, environment));
  return {
    ...server,
    mails: smtpServer.mails,
    environment,
    async stop() {
      await server.stop();
      await Promise.all([openIdProvider.stop(), smtpServer.stop()]);
    },
  };
}
