import { gzipSync } from 'node:zlib';
import { describe, expect, it } from 'vitest';
import { encodeMarcRecord, readCatalogFile } from '../../../../testing/catalogFiles';

const FIELDS = [
  '001tr42',
  '020  $a9780007232833 (takım)',
  '020  $a975-07-1938-7 (karton) :$c20 TL',
  '1001 $aOrwell, George,$d1903-1950.',
  '24510$aHayvan çiftliği :$bbir peri masalı /$cGeorge Orwell ; İngilizceden çev. Celâl Üster ; resimleyen Ralph Steadman.',
  '264 1$aİstanbul :$bCan Yayınları,$c[2019]',
  '300  $axii, 152 s., [8] y. levha ;$c20 cm.',
  '7001 $aSteadman, Ralph.',
];
const EXPECTED_BOOK = {
  isbn13: '9789750719387',
  title: 'Hayvan çiftliği',
  subtitle: 'bir peri masalı',
  authors: ['George Orwell'],
  translators: ['Celâl Üster'],
  publisher: 'Can Yayınları',
  year: 2019,
  pageCount: 152,
  blurb: null,
};

function readRecords(records: Buffer[], options = {}) {
  return readCatalogFile(Buffer.concat(records), options, 'books.mrc');
}

describe('MARC readers', () => {
  it('read the same book from gzipped binary MARC and from MARCXML with a prefix', async () => {
    const dataFields = FIELDS.slice(1).map(field => {
      const subfields = field
        .slice(5)
        .replace(/\$(.)([^$]*)/g, '<m:subfield code="$1">$2</m:subfield>');
      return `<m:datafield ind2="${field[4]}" tag="${field.slice(0, 3)}">${subfields}</m:datafield>`;
    });
    const xml = `<m:record xmlns:m="http://www.loc.gov/MARC21/slim"><m:leader>00000nam a22</m:leader>${dataFields.join('')}</m:record>`;
    const expectedResult = { books: [EXPECTED_BOOK], rejections: [] };
    expect(await readCatalogFile(xml, {}, 'books.xml')).toEqual(expectedResult);
    expect(await readCatalogFile(gzipSync(encodeMarcRecord(FIELDS)), {}, 'books.mrc.gz')).toEqual(
      expectedResult,
    );
  });

  it('take roles from relators, and omit unusable values', async () => {
    const { books } = await readRecords([
      encodeMarcRecord([
        '020  $a1234567890',
        '24500$aDenemeler.$n2. cilt.',
        '260  $a[S.l. :$bs.n.],$c1325 [1909]',
        '300  $a2 c.',
        '7001 $aEyüboğlu, Sabahattin,$4trl',
        '7001 $aKadir, A.,$eçeviren.',
        '7001 $aAk, Ali,$eeditör.',
        '7001 $aEr, Can,$eauthor of introduction.',
      ]),
    ]);
    expect(books).toMatchObject([
      {
        isbn13: null,
        title: 'Denemeler - 2. cilt',
        authors: ['Ali Ak'],
        translators: ['Sabahattin Eyüboğlu', 'A. Kadir'],
        publisher: null,
        year: 1909,
        pageCount: null,
      },
    ]);
  });

  it('convert MARC-8, and reject by identifier a record in another encoding', async () => {
    const { books, rejections } = await readRecords([
      encodeMarcRecord(['24510$a\xF0Cal\xB8ku\xF0su \xE7I\xE6gne &#x20000;'], 'am  ', 'latin1'),
      encodeMarcRecord(['001cp1254', '24510$aK\xFDr'], 'am  ', 'latin1'),
      encodeMarcRecord(['001utf8', '24510$aSuç'], 'am  '),
      encodeMarcRecord(['001latin1', '24510$aSuç'], 'am a', 'latin1'),
    ]);
    expect(books).toMatchObject([{ title: 'Çalıkuşu İğne 𠀀' }]);
    expect(rejections).toEqual(
      ['record 2 ("cp1254")', 'record 3 ("utf8")', 'record 4 ("latin1")'].map(location => ({
        location,
        reason: expect.stringContaining('--encoding'),
      })),
    );
  });

  it('let encoding override the leader', async () => {
    const records = [encodeMarcRecord(['24510$aK\xFDr'], 'am  ', 'latin1')];
    expect((await readRecords(records, { encoding: 'windows-1254' })).books).toMatchObject([
      { title: 'Kır' },
    ]);
    await expect(readRecords(records, { encoding: 'utf-8' })).rejects.toThrow('--encoding');
  });

  it('reject a serial, a recording and a damaged record, and continue', async () => {
    const { books, rejections } = await readRecords([
      encodeMarcRecord(FIELDS, 'as a'),
      encodeMarcRecord(FIELDS, 'jm a'),
      encodeMarcRecord(FIELDS).subarray(40),
      encodeMarcRecord(FIELDS),
    ]);
    expect(books).toEqual([EXPECTED_BOOK]);
    expect(rejections.map(({ reason }) => /not a book|directory/.exec(reason)?.[0])).toEqual([
      'not a book',
      'not a book',
      'directory',
    ]);
  });

  it('skip other countries with isTurkeyOnly', async () => {
    const records = [encodeMarcRecord(['24510$aEmma', '260  $aLondon']), encodeMarcRecord(FIELDS)];
    expect(await readRecords(records, { isTurkeyOnly: true })).toEqual({
      books: [EXPECTED_BOOK],
      rejections: [],
    });
  });

  it('stop at a truncated file', async () => {
    const record = encodeMarcRecord(FIELDS);
    await expect(readRecords([record, record.subarray(0, 90)])).rejects.toThrow(
      /truncated.*record 2/,
    );
    await expect(
      readCatalogFile(gzipSync(record).subarray(0, 90), {}, 'books.mrc.gz'),
    ).rejects.toThrow('gzip file is truncated');
  });
});
