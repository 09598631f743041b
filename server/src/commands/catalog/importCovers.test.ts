import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { bookRoutes } from '@derkenar/contract';
import { expect, it } from 'vitest';
import { createBooks, writeTemporaryFile } from '../../../testing/books';
import { createImage } from '../../../testing/photos';
import { createTestServer } from '../../../testing/testServer';
import { importCovers } from './importCovers';

const server = await createTestServer();

it('fills missing covers once, keeps a moderated one, and rejects unusable files', async () => {
  const ids = await createBooks(server, [
    { title: 'Hayvan Çiftliği', isbn13: '9789750719387' },
    { title: 'Veba', isbn13: '9789750748707' },
    { title: 'Nohut Oda', isbn13: '9789750526961' },
  ]);
  await server.runSql(`UPDATE books SET moderated_fields = '{cover}' WHERE id = $1`, [ids[1]]);
  const image = await createImage().jpeg().toBuffer();
  const coverDirectory = path.dirname(await writeTemporaryFile('text', '9789750526961.png'));
  for (const name of [
    '975-07-1938-7.JPG',
    '9789750748707.jpg',
    '9780007232833.jpg',
    'kapak.jpg',
    '.DS_Store',
  ])
    await writeFile(path.join(coverDirectory, name), image);
  const { config, photoStorage } = server.context;
  const options = { databaseUrl: config.databaseUrl, photoStorage, coverDirectory };

  const expectedSummary = { recordCount: 5, insertedCount: 1, unchangedCount: 1, rejectedCount: 3 };
  expect(await importCovers({ ...options, isDryRun: true })).toMatchObject(expectedSummary);
  expect(await importCovers(options)).toMatchObject(expectedSummary);
  expect(await importCovers(options)).toMatchObject({ insertedCount: 0, unchangedCount: 2 });
  const reader = await server.createReader();
  const books = await Promise.all(
    ids.map(id => reader.call(bookRoutes.getBook, { params: { id } })),
  );
  expect(books.map(book => book.coverUrl)).toEqual([
    expect.stringContaining(config.publicUrl),
    null,
    null,
  ]);
});
