import { describe, expect, it } from 'vitest';
import { packWorkbook } from '../../../testing/workbooks';
import { readWorkbookRows } from './readWorkbookRows';

async function readRows(workbook: Buffer, options = {}) {
  const rows = [];
  for await (const { rowNumber, cells } of readWorkbookRows(workbook, options))
    rows.push([rowNumber, cells]);
  return rows;
}

describe('readWorkbookRows', () => {
  const strings =
    '<si/><si><r><t>Işık </t></r><r><t>&amp;_x000D__x005F_x0041_</t></r><rPh><t>a</t></rPh></si>';
  const styles = `<numFmts><numFmt numFmtId="164" formatCode="dd\\.mm\\.yyyy"/>
    <numFmt numFmtId="165" formatCode="[Red]0 &quot;sayfa&quot;"/></numFmts>
    <cellStyleXfs><xf numFmtId="14"/></cellStyleXfs>
    <cellXfs><xf numFmtId="0"/><xf numFmtId="164"/><xf numFmtId="165"/></cellXfs>`;

  it.each([
    ['<c t="s"><v>1</v></c>', 'Işık &\r_x0041_'],
    ['<c t="s"><v>0</v></c>', ''],
    ['<x:c t="inlineStr"><x:is><x:t>007</x:t></x:is></x:c>', '007'],
    ['<c t="str"><f>A1&amp;B1</f><v>Biz</v></c>', 'Biz'],
    ['<c><v>9.789750719387E+12</v></c>', '9789750719387'],
    ['<c t="b"><v>0</v></c>', 'false'],
    ['<c s="1"><v>45360.75</v></c>', '2024-03-09'],
    ['<c t="d"><v>2024-03-09T18:00:00</v></c>', '2024-03-09'],
    ['<c s="2"><v>152</v></c>', '152'],
  ])('reads %s as %j', async (cell, expectedText) => {
    const workbook = packWorkbook({ sheets: [`<row>${cell}</row>`], strings, styles });
    expect(await readRows(workbook)).toEqual([[1, [expectedText]]]);
  });

  it('follows references and the 1904 date system, and omits empty rows', async () => {
    const rows = `<row r="2"><c r="XFD2" s="1"/></row>
      <row r="7"><c r="A7" t="e"><v>#REF!</v></c><c r="C7" s="1"><v>1</v></c><c><v>5</v></c></row>`;
    const workbook = packWorkbook({ sheets: [rows], properties: '<workbookPr date1904="1"/>' });
    expect(await readRows(workbook)).toEqual([[7, ['#REF!', '', '1904-01-02', '5']]]);
  });

  it('keeps characters that span two chunks', async () => {
    const text = 'ğ😀a'.repeat(20_000);
    const workbook = packWorkbook({
      sheets: ['<row><c t="s"><v>1</v></c><c t="s"><v>0</v></c></row>'],
      strings: `<si><t>${text}</t></si><si><t>son</t></si>`,
    });
    expect(await readRows(workbook)).toEqual([[1, ['son', text]]]);
  });

  it.each([
    ['string 9 of 0', '<row><c t="s"><v>9</v></c></row>'],
    ['row 9999999', '<row r="9999999"/>'],
    ['column 18278', '<row><c r="ZZZ1"/></row>'],
    ['levels of elements', '<a>'.repeat(200)],
    ['a node exceeds', ' '.repeat(5_000_000)],
  ])('throws "%s"', async (message, rows) => {
    await expect(readRows(packWorkbook({ sheets: [rows] }))).rejects.toThrow(message);
  });

  it('verifies checksums and maxUnpackedBytes', async () => {
    const workbook = packWorkbook({});
    await expect(readRows(workbook, { maxUnpackedBytes: 100 })).rejects.toMatchObject({
      fault: 'too_large',
    });
    workbook.writeUInt32LE(1, workbook.lastIndexOf('PK\x01\x02') + 16);
    await expect(readRows(workbook)).rejects.toThrow('wrong checksum');
  });
});
