import { gzipSync } from 'node:zlib';
import { createTemporaryDatabase } from '@derkenar/dev-server/postgres/databases';
import { afterAll, expect, it } from 'vitest';
import { encodeMarcRecord, readCatalogFile } from '../../../../testing/catalogFiles';
import { createDamagedCopies } from '../../../../testing/damagedFiles';
import { createWorkbook } from '../../../../testing/workbooks';
import { OperatorError } from '../../../core/errors';

const database = await createTemporaryDatabase();
afterAll(() => database.drop());

const BOOKS = [
  ['Hayvan Çiftliği', 'George Orwell'],
  ['Çalıkuşu', 'Reşat Nuri Güntekin'],
  ['İçimizdeki Şeytan', 'Sabahattin Ali'],
  ['Saatleri Ayarlama Enstitüsü', 'Ahmet Hamdi Tanpınar'],
];

function joinRecords(encodeBook) {
  return BOOKS.map(([title, author], index) => encodeBook(title, author, index)).join('');
}

const CSV = `Kitap Adı,Yazar,Stok\n${joinRecords((title, author) => `${title},"${author}",1\n`)}`;
const ONIX = `<ONIXMessage>${joinRecords(
  (title, author) => `<Product><ProductForm>BC</ProductForm>
    <Title><TitleType>01</TitleType><TitleText>${title}</TitleText></Title>
    <Contributor><ContributorRole>A01</ContributorRole><PersonName>${author}</PersonName></Contributor></Product>`,
)}</ONIXMessage>`;
const MARC = joinRecords((title, author) =>
  encodeMarcRecord([`1000 $a${author}`, `24510$a${title}`]),
);
const FILES = {
  'books.csv': CSV,
  'books.tsv': CSV.replaceAll(',', '\t').replaceAll('"', ''),
  'books.xlsx': createWorkbook([['Kitap Adı', 'Yazar'], ...BOOKS]),
  'books.mrc': MARC,
  'books.marcxml': `<collection>${joinRecords(
    (title, author) => `<record><leader>00000nam a22</leader>
      <datafield tag="100"><subfield code="a">${author}</subfield></datafield>
      <datafield tag="245"><subfield code="a">${title}</subfield></datafield></record>`,
  )}</collection>`,
  'books.onix': ONIX,
  'ol_dump.txt': joinRecords(
    (title, name, index) =>
      `/type/author\t/authors/OL${index}A\t1\t2020\t${JSON.stringify({ name })}\n` +
      `/type/edition\t/books/OL${index}M\t1\t2020\t${JSON.stringify({ title, authors: [`/authors/OL${index}A`] })}\n`,
  ),
  'books.csv.gz': gzipSync(CSV),
  'books.mrc.gz': gzipSync(MARC),
  'books.onix.gz': gzipSync(ONIX),
};

/** Returns the books, and the messages that the operator sees. Any other error fails the test. */
async function readFile(content: string | Buffer, fileName: string) {
  try {
    const { books, rejections } = await readCatalogFile(
      content,
      { databaseUrl: database.url },
      fileName,
    );
    return {
      books: books.map(({ title, authors }) => [title, ...authors]),
      messages: rejections.map(({ reason }) => reason),
    };
  } catch (error) {
    if (!(error instanceof OperatorError)) throw error;
    return { books: [], messages: [error.message] };
  }
}

it.each(Object.entries(FILES))(
  'names the damage of %s, or loses nothing',
  async (fileName, source) => {
    const file = Buffer.from(source);
    expect(await readFile(file, fileName)).toEqual({ books: BOOKS, messages: [] });
    // Only a complete row shows how many cells the rows of a CSV file have.
    const minOffset = /sv$/.test(fileName) ? file.indexOf(BOOKS[1][0]) : 0;
    for (const { content, description, isTruncated } of createDamagedCopies(file, minOffset)) {
      const { books, messages } = await readFile(content, fileName);
      expect(BOOKS, description).toEqual(expect.arrayContaining(books));
      for (const message of messages) {
        expect(message, description).toMatch(
          isTruncated ? /truncated|txt is empty/ : /corrupted|truncated/,
        );
        if (fileName.endsWith('.gz')) expect(message, description).toContain('gzip');
      }
      // A file that ends with a complete record is valid in these formats.
      const isValid =
        isTruncated &&
        /(sv|mrc|txt)$/.test(fileName) &&
        /(\n|\}|[,\t]1?|\p{Cc}{2})$/u.test(String(content));
      if (messages.length === 0 && !isValid) expect(books, description).toEqual(BOOKS);
    }
  },
);

it('rejects a MARC record that hides the next one behind a lost terminator', async () => {
  expect(await readFile(MARC.replace('\x1D', ' '), 'books.mrc')).toEqual({
    books: BOOKS.slice(2),
    messages: [expect.stringContaining('corrupted')],
  });
});

it('names gzip, not the encoding, when corrupted data decompresses to invalid text', async () => {
  const file = gzipSync(CSV.repeat(2000), { level: 0 }).fill(0xff, 100, 101);
  expect((await readFile(file, 'books.csv.gz')).messages).toEqual([
    expect.stringContaining('the gzip file is corrupted'),
  ]);
});
