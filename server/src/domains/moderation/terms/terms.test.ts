import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { prohibitedTermRoutes } from '@derkenar/contract';
import { createTemporaryDatabase } from '@derkenar/dev-server/postgres/databases';
import { expect, onTestFinished, test } from 'vitest';
import { writeTemporaryFile } from '../../../../testing/books';
import { createTestServer } from '../../../../testing/testServer';

const { listTerms, saveTerm, removeTerm, checkSentence } = prohibitedTermRoutes;
const server = await createTestServer();
const secondServer = await createTestServer({ environment: server.environment });
const moderator = await server.createReader();
await server.runSql(`UPDATE users SET role = 'moderator' WHERE id = $1`, [moderator.id]);

async function getLevel({ context }, text) {
  return (await context.prohibitedTerms.checkText(context.database, text)).level;
}

test('applies an addition and a removal at once, and on another instance without a restart', async () => {
  await moderator.call(saveTerm, { body: { text: ' ZIRTAPOZ ', level: 'refuse' } });
  expect(await getLevel(server, 'z1rtapozlar')).toBe('refuse');
  await moderator.call(removeTerm, { query: { text: 'salak' } });
  expect(await getLevel(server, 'salak')).toBe('allow');

  await expect.poll(() => getLevel(secondServer, 'salak'), { timeout: 15_000 }).toBe('allow');
  expect(await getLevel(secondServer, 'zırtapoz')).toBe('refuse');
  expect(await moderator.getOutcome(removeTerm, { query: { text: 'salak' } })).toMatchObject({
    status: 404,
  });
});

test('exempts only the text of an exception, until it is removed', async () => {
  const body = { text: 'Kaltak Kaşı, kaltak' };
  await moderator.call(saveTerm, { body: { text: 'kaltak kaşı', level: 'allow' } });
  expect(await moderator.call(checkSentence, { body })).toEqual({
    level: 'refuse',
    matches: [{ level: 'refuse', term: 'kaltak', word: 'kaltak', start: 13, end: 19 }],
  });
  await moderator.call(removeTerm, { query: { text: 'kaltak kaşı' } });
  expect((await moderator.call(checkSentence, { body })).matches).toHaveLength(2);
});

test('replaces a starting term, and finds it without diacritics', async () => {
  const term = await moderator.call(saveTerm, { body: { text: 'Hödük', level: 'refuse' } });
  expect((await moderator.call(listTerms, { query: { q: 'HODUK' } })).items).toEqual([term]);
  expect((await moderator.call(listTerms, { query: { q: 'hoduk', level: 'flag' } })).items).toEqual(
    [],
  );
});

test('continues the list at the cursor', async () => {
  const firstPage = await moderator.call(listTerms);
  const secondPage = await moderator.call(listTerms, { query: { cursor: firstPage.nextCursor } });
  expect([...firstPage.items, ...secondPage.items]).toEqual(
    server.context.prohibitedTerms.getTerms().slice(0, 40),
  );
});

test.each(['', 'a', '12', 'a.*b', 'a\u0000b', 'ab'.repeat(31)])(
  'returns 422 for the term %j',
  async text => {
    expect(await moderator.getOutcome(saveTerm, { body: { text, level: 'flag' } })).toMatchObject({
      status: 422,
      fields: { text: expect.any(String) },
    });
  },
);

test('the command prints one level for each line on an empty database', async () => {
  const database = await createTemporaryDatabase('template0');
  onTestFinished(() => database.drop());
  const commandPath = fileURLToPath(
    new URL('../../../commands/checkProhibitedTerms.ts', import.meta.url),
  );
  const filePath = await writeTemporaryFile(
    `sık sık\r\n\nbir\rsalak\n${'şık '.repeat(20_000)}ibne`,
    'lines.txt',
  );
  const { stdout } = await promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', commandPath, filePath],
    {
      env: { ...process.env, DATABASE_URL: database.url },
    },
  );
  expect(stdout).toBe('allow\nallow\nflag\nrefuse\n');
}, 60_000);
