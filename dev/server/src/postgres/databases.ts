import { randomBytes } from 'node:crypto';
import { withClient } from '@derkenar/server/core/connection';

function getDatabaseUrl(name: string): string {
  return `postgres:///${name}?host=/var/run/postgresql`;
}

export interface TemporaryDatabase {
  name: string;
  url: string;
  drop(): Promise<void>;
}

/** Creates an empty database with a random name, or a clone of `templateName`. */
export async function createTemporaryDatabase(
  templateName = 'template0',
): Promise<TemporaryDatabase> {
  const name = `derkenar_test_${randomBytes(6).toString('hex')}`;
  const adminUrl = getDatabaseUrl('postgres');
  await withClient(adminUrl, client =>
    client.query(`CREATE DATABASE ${name} TEMPLATE ${templateName} ENCODING 'UTF8'`),
  );
  return {
    name,
    url: getDatabaseUrl(name),
    async drop() {
      await withClient(adminUrl, client => client.query(`DROP DATABASE ${name} WITH (FORCE)`));
    },
  };
}
