import { downloadZip } from 'client-zip';
import { zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import { readCatalogFile } from '../../../../testing/catalogFiles';

const RELATIONSHIPS = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

function encodeCell(value: string | number | Date, reference: string) {
  if (typeof value === 'string')
    return `<c r="${reference}" t="inlineStr"><is><t>${value}</t></is></c>`;
  if (typeof value === 'number') return `<c r="${reference}"><v>${value}</v></c>`;
  return `<c r="${reference}" s="1"><v>${value.getTime() / 86_400_000 + 25_569}</v></c>`;
}

async function createWorkbook(...sheets: (string | number | Date)[][][]) {
  const files: Record<string, string> = {
    'xl/styles.xml':
      '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>',
  };
  let sheetElements = '';
  let relationships = `<Relationship Id="styles" Type="${RELATIONSHIPS}/styles" Target="styles.xml"/>`;
  for (const [index, rows] of sheets.entries()) {
    const id = index + 1;
    const rowElements = rows.map(
      (cells, row) =>
        `<row r="${row + 1}">${cells.map((value, column) => encodeCell(value, `${'ABCD'[column]}${row + 1}`)).join('')}</row>`,
    );
    files[`xl/worksheets/sheet${id}.xml`] =
      `<worksheet><sheetData>${rowElements.join('')}</sheetData></worksheet>`;
    sheetElements += `<sheet name="Sayfa${id}" sheetId="${id}" r:id="rId${id}"/>`;
    relationships += `<Relationship Id="rId${id}" Type="${RELATIONSHIPS}/worksheet" Target="worksheets/sheet${id}.xml"/>`;
  }
  files['xl/workbook.xml'] =
    `<workbook xmlns:r="${RELATIONSHIPS}"><sheets>${sheetElements}</sheets></workbook>`;
  files['xl/_rels/workbook.xml.rels'] = `<Relationships>${relationships}</Relationships>`;
  const archive = downloadZip(Object.entries(files).map(([name, input]) => ({ name, input })));
  return Buffer.from(await archive.arrayBuffer());
}

describe('xlsxReader', () => {
  it('reads text, number and date cells from every sheet that has a header', async () => {
    const workbook = await createWorkbook(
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

  it('refuses a workbook above 20 MB, before or after decompression', async () => {
    const content = new Uint8Array(20_000_001);
    for (const level of [0, 1] as const) {
      const workbook = Buffer.from(zipSync({ 'xl/worksheets/sheet1.xml': content }, { level }));
      await expect(readCatalogFile(workbook, {}, 'books.xlsx')).rejects.toThrow('Save it as CSV');
    }
  });

  it('refuses a small workbook whose used range is too large', async () => {
    const sheet = Buffer.from(
      '<c r="XFD1"><v>1</v></c><c r="A500"><v>1</v></c><c r="A900" s="1"/>',
    );
    const workbook = Buffer.from(zipSync({ 'xl/worksheets/sheet1.xml': sheet }));
    await expect(readCatalogFile(workbook, {}, 'books.xlsx')).rejects.toThrow('span 8192000 cells');
  });

  it('stops at a workbook that is truncated or has no header', async () => {
    const workbook = await createWorkbook([['Notlar']]);
    await expect(readCatalogFile(workbook, {}, 'books.xlsx')).rejects.toThrow('no header row');
    await expect(readCatalogFile(workbook.subarray(0, 300), {}, 'books.xlsx')).rejects.toThrow(
      'truncated',
    );
  });
});
