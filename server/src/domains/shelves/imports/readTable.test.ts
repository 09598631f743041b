import { expect, it } from 'vitest';
import { createDamagedCopies } from '../../../../testing/damagedFiles';
import { createWorkbook, packWorkbook } from '../../../../testing/workbooks';
import { ShelfFileError } from './fileError';
import { parseRow } from './parseRows';
import { readTable } from './readTable';

const FILES = {
  'a Goodreads export': `Book Id,Title,Author,ISBN,Exclusive Shelf,My Review,Owned Copies
1,Hayvan Çiftliği,George Orwell,"=""9750719387""",read,"Kısa, öz",0
2,Çalıkuşu,Reşat Nuri Güntekin,"=""""",to-read,,0
3,İçimizdeki Şeytan,Sabahattin Ali,"=""""",read,"Ağır, güzel",0
`,
  'a StoryGraph export': `Title,Authors,ISBN/UID,Read Status,Star Rating,Owned?\r
Hayvan Çiftliği,George Orwell,9789750719387,read,3.75,No\r
Çalıkuşu,"Ali Ak, Can Er",,to-read,,No\r
İçimizdeki Şeytan,Sabahattin Ali,,read,4.5,No`,
  'a plain CSV file': `Kitap Adı;Yazar;Puan;Sıra
Hayvan Çiftliği;George Orwell;4,5;1
Çalıkuşu;Reşat Nuri Güntekin;3,5;2
İçimizdeki Şeytan;Sabahattin Ali;5;3
`,
  'a workbook': createWorkbook([
    ['Kitap Adı', 'Yazar'],
    ['Hayvan Çiftliği', 'George Orwell'],
    ['Çalıkuşu', 'Reşat Nuri Güntekin'],
  ]),
};

it.each(Object.entries(FILES))(
  'names the damage of %s, or loses nothing',
  async (_name, source) => {
    const file = Buffer.from(source);
    const isCsv = typeof source === 'string';
    const { rows } = await readTable(file, 'utf-8');
    // Only a complete row shows how many cells the rows have, and only a signature shows a workbook.
    const minOffset = isCsv ? file.indexOf('Çalıkuşu') : 4;
    for (const { content, description, isTruncated } of createDamagedCopies(file, minOffset)) {
      const result = await readTable(content, 'utf-8').catch(error => error);
      if (result instanceof ShelfFileError) {
        const expectedCode = isTruncated ? /truncated|malformed/ : /truncated|corrupted|encoding/;
        expect(result.code, description).toMatch(expectedCode);
      } else {
        // A CSV file that ends with a complete row is valid.
        const rowCount =
          isCsv && isTruncated ? String(content).trim().split('\n').length - 1 : rows.length;
        expect(result.rows, description).toEqual(rows.slice(0, rowCount));
      }
    }
  },
);

it('accepts short rows in a file that has several, or that ends with a line break', async () => {
  for (const rows of ['Biz,Zamyatin\nVeba,Camus', 'Biz,Zamyatin,4\nVeba,Camus\n']) {
    const table = await readTable(Buffer.from(`Kitap,Yazar,Puan\n${rows}`), 'utf-8');
    expect(table.rows).toHaveLength(2);
  }
});

it('knows the catalogue’s headers, except a year that could be the year of reading', async () => {
  const file = Buffer.from(
    'Eser Başlığı,Yazar İsmi,Mütercim,Barkod No,Yıl\nBiz,Zamyatin,Ali Ak,1,2024',
  );
  expect((await readTable(file, 'utf-8')).rows[0]?.cells).toEqual({
    title: 'Biz',
    authors: 'Zamyatin',
    translators: 'Ali Ak',
    isbn13: '1',
    ambiguousYear: '2024',
  });
});

it.each([
  ['cells', '<row><c r="XFD1"><v>1</v></c></row>'],
  ['text', '<row><c t="s"><v>0</v></c></row>'],
])('refuses a small workbook that expands to an excess of %s', async (_name, row) => {
  const strings = `<si><t>${'a'.repeat(200_000)}</t></si>`;
  await expect(
    readTable(packWorkbook({ sheets: [row.repeat(200)], strings }), 'utf-8'),
  ).rejects.toThrow('shelf_file_workbook_too_large');
});

it('reads only the first sheet that has a header', async () => {
  const header = ['Kitap', 'Yazar'];
  const workbook = createWorkbook(
    [['Notlar']],
    [header, [], ['Biz', 'Zamyatin']],
    [header, ['Veba', 'Camus']],
  );
  expect((await readTable(workbook, 'utf-8')).rows).toEqual([
    { rowNumber: 3, cells: { title: 'Biz', authors: 'Zamyatin' } },
  ]);
});

it('reads an export that a spreadsheet gave exponents, a formula error and a total', async () => {
  const lines = [
    'Title,Authors,ISBN/UID,Read Status',
    'Hayvan Çiftliği,#N/A,9.789750719387E+12,read',
    'Total,,9.78975E+12,read',
    'Total,,,',
  ];
  const { format, rows } = await readTable(Buffer.from(lines.join('\n')), 'utf-8');
  expect(rows.map(row => parseRow(row, format, () => null))).toMatchObject([
    { book: { isbn13: '9789750719387', authors: [] }, remarks: [] },
    { book: { title: 'Total', isbn13: null }, remarks: ['invalid_isbn'] },
  ]);
});
