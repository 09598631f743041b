import { bookRoutes } from '@derkenar/contract';
import { createTestServer } from '@derkenar/server/testing/testServer';
import { expect, test } from 'vitest';
import { readSampleClubs, readSampleIsbns, readSampleReaders } from './sampleData';
import { seedDatabase } from './seedDatabase';

const server = await createTestServer();
const usedServer = await createTestServer();
const { databaseUrl } = server.context.config;

test('a seed that fails leaves no reader', async () => {
  await server.runSql('ALTER TABLE comments ADD CONSTRAINT injected_failure CHECK (false)');
  await expect(seedDatabase(databaseUrl)).rejects.toThrow('injected_failure');
  await server.runSql('ALTER TABLE comments DROP CONSTRAINT injected_failure');
  expect(await server.runSql('SELECT FROM accounts')).toEqual([]);
});

test('does not seed a database that has a book of its own', async () => {
  const replaceIsbn = 'UPDATE books SET isbn13 = $2 WHERE isbn13 = $1';
  await server.runSql(replaceIsbn, ['9789750719387', '9780804429573']);
  expect(await seedDatabase(databaseUrl)).toBe(false);
  await server.runSql(replaceIsbn, ['9780804429573', '9789750719387']);
});

test('completes the seed after a failure, once for concurrent calls', async () => {
  const results = await Promise.all([seedDatabase(databaseUrl), seedDatabase(databaseUrl)]);
  expect(results.sort()).toEqual([false, true]);
  expect(await server.runSql('SELECT FROM books')).toHaveLength(readSampleIsbns().length);
  expect(await server.runSql('SELECT FROM posts')).toHaveLength(
    [...readSampleReaders(), ...readSampleClubs().clubs].flatMap(owner => owner.posts).length,
  );
  expect(await server.runSql('SELECT FROM sessions')).toEqual([]);
});

test.each([
  ['posts', 'published_at'],
  ['comments', 'created_at'],
  ['messages', 'sent_at'],
  ['notifications', 'created_at'],
])('backdates %s in the order of their ids', async (table, column) => {
  const rows = await server.runSql(`SELECT ${column} FROM ${table} ORDER BY id`);
  const instants = rows.map(row => row[column]);
  expect(instants).toEqual(instants.toSorted());
  expect(Date.parse(instants[0])).toBeLessThan(Date.now() - 24 * 60 * 60 * 1000);
});

test('leaves one live online event after each call', async () => {
  const isLive = `mode = 'online' AND NOT is_cancelled AND now() BETWEEN starts_at AND ends_at`;
  expect(await server.runSql(`SELECT FROM events WHERE ${isLive}`)).toHaveLength(1);
  await server.runSql(`UPDATE events SET is_cancelled = true WHERE ${isLive}`);
  await seedDatabase(databaseUrl);
  await seedDatabase(databaseUrl);
  expect(await server.runSql(`SELECT FROM events WHERE ${isLive}`)).toHaveLength(1);
});

test('holds the edition of the ISBN search check', async () => {
  const reader = await server.createReader();
  const { items } = await reader.call(bookRoutes.searchBooks, { query: { q: '9789750719387' } });
  expect(items).toMatchObject([
    {
      title: 'Hayvan Çiftliği',
      authors: ['George Orwell'],
      translators: ['Celal Üster'],
      publisher: 'Can Yayınları',
      year: 2019,
      pageCount: 152,
      blurb: expect.any(String),
    },
  ]);
});

test('does not seed a database that has an account', async () => {
  await usedServer.signIn();
  expect(await seedDatabase(usedServer.context.config.databaseUrl)).toBe(false);
  expect(await usedServer.runSql('SELECT FROM books')).toEqual([]);
});
