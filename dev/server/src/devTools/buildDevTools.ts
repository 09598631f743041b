import type { ServerContext } from '@derkenar/server/core/context';
import { sendHtmlPage } from '@derkenar/server/core/http/htmlPage';
import cors from '@fastify/cors';
import Fastify, { type FastifyInstance } from 'fastify';
import { z } from 'zod';
import type { ReceivedMail } from '../mail/startSmtpServer';
import { renderInbox } from './inboxPage';
import { listTestLogins, signInWithoutCode } from './testLogins';

const signInBodySchema = z.object({ email: z.string() });

interface DevToolsOptions {
  context: ServerContext;
  mails: ReceivedMail[];
  /** The origins of the app. Their hosts are also the only ones that this server answers to. */
  appOrigins: string[];
}

/** Builds the server of the inbox page and the test logins. It does not listen. */
export async function buildDevTools({
  context,
  mails,
  appOrigins,
}: DevToolsOptions): Promise<FastifyInstance> {
  const app = Fastify({ forceCloseConnections: true });
  const hostnames = appOrigins.map(origin => new URL(origin).hostname);
  // A web page whose own name resolves to this machine would not be subject to CORS.
  app.addHook('onRequest', (request, reply, done) => {
    if (hostnames.includes(request.hostname)) done();
    else reply.code(403).send({ message: `Host must be one of ${hostnames.join(', ')}` });
  });
  await app.register(cors, { origin: appOrigins });

  app.get('/', (_request, reply) =>
    sendHtmlPage(reply.header('cache-control', 'no-store'), {
      locale: 'en',
      title: 'Inbox',
      body: renderInbox(mails),
    }),
  );
  app.get('/test-logins', () => listTestLogins(context.database));
  app.post('/test-logins/sign-in', async (request, reply) => {
    const email = signInBodySchema.safeParse(request.body).data?.email;
    const login = (await listTestLogins(context.database)).find(
      candidate => candidate.email === email,
    );
    if (!login) return reply.code(422).send({ message: 'email must be one of GET /test-logins' });
    return signInWithoutCode(context, login.email);
  });
  return app;
}
