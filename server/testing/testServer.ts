import { userRoutes, type ProfileInput } from '@derkenar/contract';
import { createTemporaryDatabase } from '@derkenar/dev-server/postgres/databases';
import { randomBytes, randomInt } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, inject } from 'vitest';
import type { Mail } from '../src/adapters/mailer';
import { buildServer } from '../src/buildServer';
import { readConfig, type Environment } from '../src/core/config';
import type { Adapters } from '../src/core/context';
import { createLogger, type Logger } from '../src/core/logger';
import { createAdapters } from '../src/createAdapters';
import { createSession } from '../src/domains/auth/sessions';
import { createApiClient } from './apiClient';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabaseName: string;
  }
}

interface TestServerOptions {
  /** Pass another server's `environment` for a second instance on its database and photos. */
  environment?: Environment;
  adapters?: Partial<Adapters>;
  logger?: Logger;
}

export type TestServer = Awaited<ReturnType<typeof createTestServer>>;
export type TestReader = Awaited<ReturnType<TestServer['createReader']>>;

/** Builds a server on a database of its own. Call it at a test file's top level. */
export async function createTestServer(options: TestServerOptions = {}) {
  const ownDatabase = options.environment?.DATABASE_URL
    ? undefined
    : await createTemporaryDatabase(inject('templateDatabaseName'));
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'derkenar-media-'));
  const environment: Environment = {
    DATABASE_URL: ownDatabase?.url,
    DATABASE_POOL_SIZE: '4',
    SECRET_KEY: randomBytes(32).toString('hex'),
    SMTP_URL: 'smtp://127.0.0.1',
    MAIL_FROM: 'Derkenar <derkenar@example.com>',
    PUBLIC_URL: 'https://derkenar.example',
    MEDIA_DIRECTORY: mediaDirectory,
    ...options.environment,
  };
  const config = readConfig(environment);
  const sentMails: Mail[] = [];
  const mailer = { sendMail: async (mail: Mail) => void sentMails.push(mail), close() {} };
  const { app, context } = await buildServer(
    config,
    { ...createAdapters(config, environment), mailer, ...options.adapters },
    options.logger ?? createLogger('error'),
  );
  afterAll(async () => {
    await app.close();
    await ownDatabase?.drop();
    await rm(mediaDirectory, { recursive: true });
  });

  async function runSql(text: string, values: unknown[] = []) {
    return (await context.database.query({ text, values })).rows;
  }

  /** Starts a session without a mailed code. A new address gives an account without a profile. */
  async function signIn(email = `${randomBytes(6).toString('hex')}@example.com`) {
    const { token } = await context.database.runTransaction(transaction =>
      createSession(context, transaction, { email, locale: 'tr' }),
    );
    return createApiClient(app, token);
  }

  async function createReader(profile: Partial<ProfileInput> = {}) {
    const client = await signIn();
    const { id, handle, email } = await client.call(userRoutes.saveProfile, {
      body: {
        // Random letters could spell a prohibited term.
        handle: `okur_${randomInt(1e11, 1e12)}`,
        displayName: 'Okur',
        city: 'İstanbul',
        ageBand: 'adult',
        acceptsRules: true,
        ...profile,
      },
    });
    return { ...client, id, handle, email };
  }

  return {
    app,
    context,
    environment,
    sentMails,
    signedOut: createApiClient(app),
    runSql,
    signIn,
    createReader,
  };
}
