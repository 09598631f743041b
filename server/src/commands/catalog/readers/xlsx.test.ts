import { gzipSync } from 'node:zlib';
import { describe, expect, it } from 'vitest';
import { readCatalogFile } from '../../../../testing/catalogFiles';
import { createWorkbook } from '../../../../testing/workbooks';

describe('xlsxReader', () => {
  it('reads text, number and date cells from every sheet that has a header', async () => {
    const workbook = createWorkbook(
      [['Notlar']],
      [
        ['Fiyat listesi'],
        [],
        ['KİTAP ADI', 'Barkod', 'Basım Tarihi'],
        [1984, 9789750719387, new Date('2019-01-01')],
        [],
        ['Veba', '9,78975E+12'],
      ],
      [
        ['Yazar', 'Eser Adı'],
        ['Atay, Oğuz', 'Tutunamayanlar'],
      ],
    );
    expect(await readCatalogFile(workbook, {}, 'books.xlsx')).toMatchObject({
      books: [
        { title: '1984', isbn13: '9789750719387', year: 2019 },
        { title: 'Tutunamayanlar', authors: ['Oğuz Atay'] },
      ],
      rejections: [
        {
          location: 'sheet "Sayfa2", row 6',
          reason: expect.stringContaining('scientific notation'),
        },
      ],
    });
  });

  it('reads a gzipped workbook above 20 MB, and rejects a row above 1 MB', async () => {
    const rows = Array.from({ length: 21 }, (_value, index) => [
      `Cilt ${index}`,
      'Ali Ak',
      String(index).padEnd(index === 3 ? 1_100_000 : 1_000_000, 'a'),
    ]);
    const workbook = gzipSync(createWorkbook([['Kitap', 'Yazar', 'Ek'], ...rows]));
    const { books, rejections } = await readCatalogFile(workbook, {}, 'books.xlsx.gz');
    expect(books).toHaveLength(20);
    expect(rejections).toEqual([
      { location: 'sheet "Sayfa1", row 5', reason: expect.stringContaining('1 MB') },
    ]);
  });

  it('stops at a workbook that is truncated or has no header', async () => {
    const workbook = createWorkbook([['Notlar']]);
    await expect(readCatalogFile(workbook, {}, 'books.xlsx')).rejects.toThrow('no header row');
    await expect(readCatalogFile(workbook.subarray(0, 300), {}, 'books.xlsx')).rejects.toThrow(
      'truncated',
    );
  });
});
