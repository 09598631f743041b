import { expect, test } from 'vitest';
import { getDatabaseLocation, getDevelopmentDatabaseUrl, replaceDatabaseName } from './location';

test('uses PGHOST and PGPORT, and never PGDATABASE, for the default database', () => {
  const url = getDevelopmentDatabaseUrl({ PGHOST: '/my sockets', PGPORT: '6543', PGDATABASE: 'x' });
  expect(getDatabaseLocation(url, {})).toMatchObject({
    host: '/my sockets',
    port: 6543,
    databaseName: 'derkenar_dev',
  });
});

test('falls back to localhost when no socket exists for the port', () => {
  expect(getDevelopmentDatabaseUrl({ PGPORT: '1' })).toBe(
    'postgres:///derkenar_dev?host=localhost&port=1',
  );
});

test('keeps a DATABASE_URL that names its host', () => {
  const DATABASE_URL = 'postgres://ali:secret@db.example/books';
  expect(getDevelopmentDatabaseUrl({ DATABASE_URL, PGHOST: '/tmp' })).toBe(DATABASE_URL);
});

test.each([
  [
    'postgres://ali:a%2Fb@db.example:6543/books?sslmode=verify-full',
    'postgres://ali:a%2Fb@db.example:6543/copy?sslmode=verify-full',
  ],
  ['postgres://ali@/books?host=/tmp', 'postgres://ali@/copy?host=/tmp'],
  ['postgresql://db.example', 'postgresql://db.example/copy'],
])('replaces only the database name of %s', (url, expectedUrl) => {
  expect(replaceDatabaseName(url, 'copy')).toBe(expectedUrl);
});
