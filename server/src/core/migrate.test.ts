import { postRoutes } from '@derkenar/contract';
import { cp, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { createTestServer } from '../../testing/testServer';
import { withClient } from './connection';
import { createLogger } from './logger';
import { migrateDatabase, MIGRATION_DIRECTORY } from './migrate';

const server = await createTestServer();
const { databaseUrl } = server.context.config;

test('a blocked migration lets requests pass, logs its retry, and runs after the lock ends', async () => {
  const reader = await server.createReader();
  const directory = await mkdtemp(path.join(tmpdir(), 'derkenar-migrations-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  await cp(MIGRATION_DIRECTORY, directory, { recursive: true });
  await writeFile(path.join(directory, '9999_next.sql'), 'ALTER TABLE users ADD motto text');
  let log = '';
  const logger = createLogger('info', { write: line => void (log += line) });

  const migrations = await withClient(databaseUrl, async backupClient => {
    await backupClient.query('BEGIN; LOCK users IN ACCESS SHARE MODE');
    const results = [1, 2].map(() => migrateDatabase(databaseUrl, logger, directory));
    await expect.poll(() => log, { timeout: 20_000 }).toMatch(/9999_next.*migration blocked/);
    expect(await reader.getOutcome(postRoutes.getFeed)).toEqual({ status: 200 });
    return results;
  });
  await Promise.all(migrations);
  expect(log).toContain('waiting for the migrations of another process');
  expect(await server.runSql('SELECT motto FROM users')).toContainEqual({ motto: null });
});

test('an older release names the migration that it lacks', async () => {
  await server.runSql(`INSERT INTO kysely_migration VALUES ('0000_newer', '2000-01-01T00:00:00Z')`);
  await expect(migrateDatabase(databaseUrl)).rejects.toMatchObject({
    name: 'OperatorError',
    message: expect.stringContaining('migration 0000_newer, which this release lacks'),
  });
});
