import { gzipSync } from 'node:zlib';
import { createTemporaryDatabase } from '@derkenar/dev-server/postgres/databases';
import { afterAll, describe, expect, it } from 'vitest';
import { readCatalogFile } from '../../../../testing/catalogFiles';

const database = await createTemporaryDatabase();
afterAll(() => database.drop());

function createRow(type: string, key: string, document: object) {
  return `/type/${type}\t${key}\t1\t2020-01-01T00:00:00\t${JSON.stringify(document)}`;
}

function readRows(rows: string[], isTurkeyOnly = false) {
  return readCatalogFile(
    gzipSync(rows.join('\n')),
    { databaseUrl: database.url, isTurkeyOnly },
    'ol_dump.txt.gz',
  );
}

const ROWS = [
  createRow('edition', '/books/OL1M', {
    title: 'Hayvan Çiftliği.',
    isbn_10: ['975-07-1938-7'],
    authors: [{ key: '/authors/OL1A' }],
    contributions: ['Üster, Celâl, 1947- tr.', 'Steadman, Ralph, ill.'],
    publishers: ['Can'],
    publish_date: 'March 1, 2019',
    pagination: 'xii, 152 p. ;',
    description: { type: '/type/text', value: 'Bir masal' },
  }),
  createRow('edition', '/books/OL2M', {
    title: 'Animal Farm',
    works: [{ key: '/works/OL1W' }],
    number_of_pages: 'many',
  }),
  createRow('edition', '/books/OL3M', {
    title: 'Veba',
    publish_country: 'tu ',
    authors: [{ key: '/authors/OL9A' }],
    by_statement: 'Albert Camus ; çeviren Oktay Akbal.',
  }),
  createRow('redirect', '/authors/OL9A', { location: '/authors/OL9A' }),
  createRow('redirect', '/authors/OL1A', { location: '/authors/OL2A' }),
  createRow('work', '/works/OL1W', { authors: [{ author: { key: '/authors/OL1A' } }] }),
  createRow('author', '/authors/OL2A', { name: 'Orwell, George\u0000, 1903-1950' }),
];

describe('openLibraryReader', () => {
  it('resolves authors that follow their editions, through works and redirects', async () => {
    expect(await readRows(ROWS)).toMatchObject({
      books: [
        {
          isbn13: '9789750719387',
          title: 'Hayvan Çiftliği',
          authors: ['George Orwell'],
          translators: ['Celâl Üster'],
          publisher: 'Can',
          year: 2019,
          pageCount: 152,
          blurb: 'Bir masal',
        },
        { title: 'Animal Farm', authors: ['George Orwell'], pageCount: null },
        { title: 'Veba', authors: ['Albert Camus'], translators: ['Oktay Akbal'] },
      ],
      rejections: [],
    });
  });

  it('skips other countries with isTurkeyOnly', async () => {
    const { books } = await readRows(ROWS, true);
    expect(books.map(book => book.title)).toEqual(['Hayvan Çiftliği', 'Veba']);
  });

  it('rejects oversized, non-book and malformed rows by line', async () => {
    const { rejections } = await readRows([
      createRow('edition', '/books/OL4M', { title: 'x'.repeat(5_000_000) }),
      createRow('edition', '/books/OL5M', { title: 'Emma', physical_format: 'Audio CD' }),
      '/type/edition\t/books/OL6M',
      createRow('edition', '/books/OL7M', { title: 'Emma' }).slice(0, -3),
    ]);
    expect(rejections).toEqual([
      { location: 'line 1', reason: expect.stringContaining('1 MB') },
      { location: 'line 2 ("/books/OL5M")', reason: expect.stringContaining('not a book') },
      { location: 'line 3', reason: expect.stringContaining('columns') },
      { location: 'line 4 ("/books/OL7M")', reason: expect.stringContaining('truncated') },
    ]);
  });
});
