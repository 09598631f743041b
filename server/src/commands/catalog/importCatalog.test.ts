import { execFile } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { setTimeout } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { bookRoutes, shelfRoutes } from '@derkenar/contract';
import { createTemporaryDatabase } from '@derkenar/dev-server/postgres/databases';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createBooks, writeTemporaryFile } from '../../../testing/books';
import { createTestServer } from '../../../testing/testServer';
import { dropForeignKeys, withBulkClient } from '../../domains/books/catalogSession';
import { refreshBookPopularity } from '../../domains/books/popularity';
import { indexQueuedWorks, REBUILD_LOCK_KEY } from '../../domains/books/search/indexing';
import { importCatalog } from './importCatalog';
import type { PipelineOptions } from './importRecords';

const HEADER = 'title,authors,isbn13,publisher,year,translators,blurb';
const server = await createTestServer();
const reader = await server.createReader();
const { databaseUrl } = server.context.config;

async function importRows(rows: string[], options: Partial<PipelineOptions> = {}) {
  const filePath = await writeTemporaryFile([HEADER, ...rows].join('\n'));
  return importCatalog({ databaseUrl, filePath, ...options });
}

async function searchBooks(q: string) {
  return (await reader.call(bookRoutes.searchBooks, { query: { q } })).items;
}

function createRows(title: string, rowCount: number) {
  return Array.from({ length: rowCount }, (_value, index) => `${title} ${index},Ali Ak`);
}

function selectSchemaDefinitions() {
  return server.runSql(`
    SELECT indexdef FROM pg_indexes
    UNION ALL SELECT conname || pg_get_constraintdef(oid) FROM pg_constraint
    UNION ALL SELECT nspname FROM pg_namespace WHERE nspname NOT LIKE 'pg%'
    ORDER BY 1`);
}

const migratedDefinitions = await selectSchemaDefinitions();

describe('importCatalog', () => {
  it('stores each book once, with or without an ISBN, when two imports run at once', async () => {
    const rows = [
      'Biz,Yevgeny Zamyatin,9789750719387,Can,2019',
      'Biz,Yevgeny Zamyatin,975-07-1938-7,Can,2019',
      'BİZ,Yevgeny Zamyatin,,Can,2019',
      'Biz,Yevgeni Zamyatin,,Ayrıntı,1988',
      'Biz,Yevgeni Zamyatin,,Ayrıntı,1996',
    ];
    const summaries = await Promise.all([importRows(rows), importRows(rows)]);
    expect(
      summaries.map(summary => [summary.insertedCount, summary.unchangedCount]).sort(),
    ).toEqual([
      [0, 5],
      [3, 2],
    ]);
    await importRows(['Biz (Ciltli),Y. Zamyatin,,İthaki,2020']);
    expect(await searchBooks('biz')).toMatchObject([{ title: 'Biz', editionCount: 4 }]);
  });

  it('fills gaps, and keeps values, moderated fields and ratings', async () => {
    const firstRow = 'Veba,Albert Camus,,Varlık,1955';
    await importRows([firstRow]);
    const params = { id: (await searchBooks('veba'))[0]?.id ?? '' };
    await reader.call(shelfRoutes.rateBook, { params, body: { rating: 4 } });
    await server.runSql(
      `UPDATE books SET year = 1956, moderated_fields = '{year,blurb}' WHERE id = $1`,
      [params.id],
    );
    const laterRows = [
      'Veba,Albert Camus,9789750748707,Varlık,1955',
      'VEBA.,,9789750748707,,2024,Oktay Akbal,Reklam',
    ];
    for (const row of laterRows) expect(await importRows([row])).toMatchObject({ updatedCount: 1 });

    expect(await importRows([firstRow, ...laterRows])).toMatchObject({ unchangedCount: 3 });
    expect(await searchBooks('oktay akbal')).toMatchObject([
      {
        ...params,
        isbn13: '9789750748707',
        title: 'Veba',
        authors: ['Albert Camus'],
        publisher: 'Varlık',
        year: 1956,
        blurb: null,
        ratingSum: 4,
        ratingCount: 1,
      },
    ]);
    expect(
      await server.runSql(
        'SELECT role, name FROM book_contributors JOIN contributors ON id = contributor_id WHERE book_id = $1 ORDER BY role',
        [params.id],
      ),
    ).toEqual([
      { role: 'author', name: 'Albert Camus' },
      { role: 'translator', name: 'Oktay Akbal' },
    ]);
  });

  it('does not link two authors’ works through an initial', async () => {
    await importRows(['Anılar,A. Kaya']);
    await importRows(['Anılar,Ali Kaya']);
    await importRows(['Anılar,Ayşe Kaya']);
    expect(await searchBooks('anilar')).toMatchObject([{ editionCount: 2 }, { editionCount: 1 }]);
  });

  it('stores characters that COPY, arrays and JSON treat specially', async () => {
    const book = {
      title: '=\\N "1" {a} 😀',
      authors: ['O\'Neil "\\" {x}', '?!'],
      publisher: '__proto__',
      blurb: 'a\tb\n\\.\nc',
    };
    const [id] = await createBooks(server, [book, { title: '…' }]);
    expect(await reader.call(bookRoutes.getBook, { params: { id } })).toMatchObject(book);
  });

  it('gives a dry run the counts of a real import, and saves nothing', async () => {
    await importRows(['Eski,Can Er', 'Sevgili,,9789755103969']);
    const rows = [
      'Taslak,Can Er',
      'Taslak,Can Er',
      ',Can Er',
      'Eski,Can Er',
      'Sevgili,Marguerite Duras,9789755103969',
    ];
    const expectedSummary = {
      recordCount: 5,
      insertedCount: 1,
      updatedCount: 1,
      unchangedCount: 2,
      rejectedCount: 1,
    };
    expect(await importRows(rows, { isDryRun: true })).toEqual(expectedSummary);
    expect(await importRows(rows)).toEqual(expectedSummary);
  });

  it('changes nothing when the last byte is invalid', async () => {
    const text = [HEADER, ...createRows('Bozuk', 10_000), '\xFD'].join('\n');
    const filePath = await writeTemporaryFile(Buffer.from(text, 'latin1'));
    await expect(importCatalog({ databaseUrl, filePath })).rejects.toThrow('--encoding');
    expect(await server.runSql(`SELECT FROM books WHERE title LIKE 'Bozuk%'`)).toEqual([]);
  });

  it('matches records with the books and works of batches that are not yet saved', async () => {
    const rows = createRows('Ardışık', 6001);
    rows[0] = 'Seri,Ali Ak,9781602581869,Can,2001';
    rows[2000] = 'Seri,Ali Ak,,Can,2002';
    rows[4000] = 'Seri,Ali Ak,,Can,2001';
    rows[4001] = 'Seri,Ali Ak,,Can,2003';
    rows[6000] = 'Seri,Ali Ak,9780007232833,Can,2003';
    expect(await importRows(rows)).toMatchObject({ updatedCount: 1, unchangedCount: 1 });
    expect(await searchBooks('seri ali ak')).toMatchObject([{ title: 'Seri', editionCount: 3 }]);
  });

  it('follows a merged work, contributor and publisher', async () => {
    const [sourceId, targetId] = await createBooks(server, [
      { title: 'Değişim', authors: ['F. Kafka'], publisher: 'Cem' },
      { title: 'Dönüşüm', authors: ['Franz Kafka'], publisher: 'Cem Yayınevi' },
    ]);
    async function selectReferences(bookId: string) {
      const [row] = await server.runSql(
        `SELECT work_id AS works, publisher_id AS publishers, contributor_id AS contributors
        FROM books JOIN book_contributors ON book_id = id WHERE id = $1`,
        [bookId],
      );
      return row as Record<string, string>;
    }
    const targets = await selectReferences(targetId);
    for (const [table, id] of Object.entries(await selectReferences(sourceId)))
      await server.runSql(`UPDATE ${table} SET merged_into_id = $1 WHERE id = $2`, [
        targets[table],
        id,
      ]);
    const [id] = await createBooks(server, [
      { title: 'Değişim', authors: ['F. Kafka'], publisher: 'Cem', year: 2001 },
    ]);
    expect(await selectReferences(id)).toEqual(targets);
  });

  it('completes an interrupted import, its search index included', async () => {
    const rows = createRows('Kesinti', 4010);
    let savedCount = 0;
    function onBookSaved() {
      savedCount += 1;
      if (savedCount === rows.length) throw new Error('Interrupted');
    }
    await expect(importRows(rows, { onBookSaved })).rejects.toThrow('Interrupted');
    expect(await selectSchemaDefinitions()).toEqual(migratedDefinitions);
    expect(await importRows(rows)).toMatchObject({ insertedCount: 10, unchangedCount: 4000 });
    for (const title of ['Kesinti 1234', 'Kesinti 4009'])
      expect(await searchBooks(title)).toMatchObject([{ title }]);
  });

  it('answers searches during a bulk import, and keeps the schema and activity scores', async () => {
    const [id] = await createBooks(server, [{ title: 'Aylak Adam', authors: ['Yusuf Atılgan'] }]);
    const [previousRow] = await server.runSql(
      'UPDATE work_search SET activity_score = 9 WHERE default_book_id = $1 RETURNING tableoid',
      [id],
    );
    let isImporting = true;
    const importing = importRows(createRows('Toplu', 10_010)).finally(() => (isImporting = false));
    while (isImporting) {
      expect(await searchBooks('aylak adam')).toMatchObject([{ id }]);
      await setTimeout(50);
    }
    expect(await importing).toMatchObject({ insertedCount: 10_010 });
    expect(await searchBooks('Toplu 10009')).toMatchObject([{ title: 'Toplu 10009' }]);
    expect(await selectSchemaDefinitions()).toEqual(migratedDefinitions);
    expect(
      await server.runSql(
        'SELECT activity_score, tier, tableoid <> $2 AS is_rebuilt FROM work_search WHERE default_book_id = $1',
        [id, previousRow?.tableoid],
      ),
    ).toEqual([{ activity_score: 9, tier: 0, is_rebuilt: true }]);
  });

  it('keeps works queued while the search table is rebuilt', async () => {
    await server.runSql(`INSERT INTO work_search_queue (work_ids) VALUES ('{1}')`);
    await withBulkClient(databaseUrl, async client => {
      await client.query(`SELECT pg_advisory_lock(${REBUILD_LOCK_KEY})`);
      await withBulkClient(databaseUrl, indexQueuedWorks);
    });
    expect(await server.runSql('SELECT FROM work_search_queue')).toHaveLength(1);
  });

  it('restores the schema that a killed import left, as does the nightly job', async () => {
    await withBulkClient(databaseUrl, dropForeignKeys);
    await server.runSql('CREATE SCHEMA search_staging');
    await importRows([]);
    expect(await selectSchemaDefinitions()).toEqual(migratedDefinitions);

    await withBulkClient(databaseUrl, dropForeignKeys);
    expect(await selectSchemaDefinitions()).toHaveLength(migratedDefinitions.length - 4);
    await refreshBookPopularity(databaseUrl);
    expect(await selectSchemaDefinitions()).toEqual(migratedDefinitions);
  });
});

describe('catalog:import', () => {
  function runImport(url: string, ...commandArguments: string[]) {
    const scriptPath = fileURLToPath(new URL('../importCatalog.ts', import.meta.url));
    const loaderUrl = new URL('../../../testing/registerTsx.js', import.meta.url);
    return promisify(execFile)(
      process.execPath,
      ['--import', loaderUrl.href, scriptPath, ...commandArguments],
      { env: { ...process.env, DATABASE_URL: url } },
    );
  }

  it('migrates an empty database, and prints the summary and the rejections', async () => {
    const database = await createTemporaryDatabase();
    onTestFinished(() => database.drop());
    const filePath = await writeTemporaryFile(`${HEADER}\nHuzur,Tanpınar\n,Tanpınar`);
    const reportPath = `${filePath}.rejected`;
    const { stdout, stderr } = await runImport(
      database.url,
      filePath,
      '--json',
      '--report',
      reportPath,
    );
    expect(stdout).toBe(
      '{"recordCount":2,"insertedCount":1,"updatedCount":0,"unchangedCount":0,"rejectedCount":1}\n',
    );
    expect(stderr).toContain('Rejected line 3: title is empty');
    expect(await readFile(reportPath, 'utf8')).toBe('line 3: title is empty\n');
  });

  it('refuses a --report file that exists', async () => {
    const filePath = await writeTemporaryFile(HEADER);
    await expect(runImport(databaseUrl, filePath, '--report', filePath)).rejects.toThrow(
      '--report must name a new file',
    );
    expect(await readFile(filePath, 'utf8')).toBe(HEADER);
  });

  it('exits with 1 and the cause when the file is missing', async () => {
    await expect(runImport(databaseUrl, 'missing.csv')).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringMatching(/^Cannot read missing.csv.*\n$/),
    });
  });
});
