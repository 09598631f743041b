import { gzipSync } from 'node:zlib';
import { describe, expect, it } from 'vitest';
import { readCatalogFile } from '../../../../testing/catalogFiles';

const PLAIN_FILE =
  'isbn13,title,authors,year,page_count\n9789750719387,Hayvan Çiftliği,George Orwell,2019,1152\n';
const EXPECTED_RESULT = {
  books: [
    {
      isbn13: '9789750719387',
      title: 'Hayvan Çiftliği',
      authors: ['George Orwell'],
      year: 2019,
      pageCount: 1152,
    },
  ],
  rejections: [],
};

describe('csvReader', () => {
  it.each(
    Object.entries({
      'semicolons, a BOM and CRLF': `\uFEFF${PLAIN_FILE.replaceAll(',', ';').replaceAll('\n', '\r\n')}`,
      'tabs and CR': PLAIN_FILE.replaceAll(',', '\t').replaceAll('\n', '\r'),
      'title rows and empty rows': `sep=,\nKitap Listesi,,\n\n${PLAIN_FILE.replace('\n', '\n,,,,\n\n')}`,
      'an exponent that keeps every digit': PLAIN_FILE.replace(
        '9789750719387',
        '9.789750719387E+12',
      ),
      'decomposed letters': PLAIN_FILE.normalize('NFD'),
      'Turkish headers':
        'SAYFA SAYISI;Kitap Adı:;Fiyat;Yazar(lar);Basım Yılı;Barkod\n1.152; Hayvan  Çiftliği ;9,5;Orwell, George, 1903-1950;15.03.2019;975-07-1938-7',
      'English headers':
        'Book Name,Author,Publication Date,Pages,ISBN-10,ISBN-13\nHayvan Çiftliği,George Orwell,2019-03-15,1152.0,="",="9789750719387"',
    }),
  )('reads %s', async (_name, content) => {
    expect(await readCatalogFile(content)).toMatchObject(EXPECTED_RESULT);
  });

  it('reads gzip, a named encoding and mapped columns', async () => {
    const windowsBytes = Buffer.from(PLAIN_FILE.replace('ğ', '\xF0'), 'latin1');
    expect(await readCatalogFile(gzipSync(PLAIN_FILE), {}, 'books.csv.gz')).toMatchObject(
      EXPECTED_RESULT,
    );
    expect(await readCatalogFile(windowsBytes, { encoding: 'windows-1254' })).toMatchObject(
      EXPECTED_RESULT,
    );
    expect(
      await readCatalogFile(PLAIN_FILE.replace('title', 'Stok Adı'), {
        columns: { 'stok adi': 'title' },
      }),
    ).toMatchObject(EXPECTED_RESULT);
  });

  it('rejects each invalid row with its line number, and reads the rows after it', async () => {
    const lines = [
      'ISBN;Title;Year;Pages;Blurb',
      ';First;;;"Two\r\nlines"',
      '9,78975E+12;A',
      '9789750719388;B',
      '9789750719387;',
      ';C;43539',
      ';D;;12,5',
      ';E;;;;extra',
      `;F;;;"${'ç'.repeat(600_000)}\r\nend"`,
      ';"Unclosed;;;',
      ';Second;;;"Quoted"',
      ';"Unclosed at the end;;;',
      ';"Third" title',
    ];
    const { books, rejections } = await readCatalogFile(lines.join('\r\n'));
    expect(books).toMatchObject([
      { title: 'First', blurb: 'Two\nlines' },
      { title: 'Second' },
      { title: '"Third" title' },
    ]);
    expect(rejections.map(({ location, reason }) => `${location} ${reason}`)).toEqual(
      [
        /^line 4 .*scientific notation/,
        /^line 5 .*check digit/,
        /^line 6 title is empty/,
        /^line 7 year/,
        /^line 8 page count/,
        /^line 9 row has 6 cells/,
        /^line 10 .*1 MB/,
        /^line 12 .*unclosed quote/,
        /^line 14 .*unclosed quote/,
      ].map(pattern => expect.stringMatching(pattern)),
    );
  });

  it.each([
    ['Ali Ak; Can Er', ['Ali Ak', 'Can Er']],
    ['Ali Ak, Can Er', ['Ali Ak', 'Can Er']],
    ['Le Guin, Ursula K.', ['Ursula K. Le Guin']],
    ['Louis V. Gerstner, Jr.', ['Louis V. Gerstner, Jr.']],
    ['-', []],
  ])('reads the authors %s', async (cell, authors) => {
    expect((await readCatalogFile(`title,authors\nA,"${cell}"`)).books).toMatchObject([
      { authors },
    ]);
  });

  it.each([
    ['', 'is empty'],
    ['name,price\nA,1', '--column'],
  ])('stops at %j with "%s"', async (content, message) => {
    await expect(readCatalogFile(content)).rejects.toThrow(message);
  });

  it('reads a failed lookup as empty, and rejects other formula errors', async () => {
    expect(await readCatalogFile('Kitap;Yazar\nBiz;#YOK\nVeba;#BAŞV!')).toMatchObject({
      books: [{ title: 'Biz', authors: [] }],
      rejections: [{ location: 'line 3', reason: 'authors holds the formula error #BAŞV!' }],
    });
  });
});
