import { strToU8, zipSync } from 'fflate';

const RELATIONSHIPS = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const DEFAULT_STYLES = '<cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs>';

type CellValue = string | number | Date;

/** Builds an xlsx file from the inner XML of its parts. Each of `sheets` is a list of row elements. */
export function packWorkbook({
  sheets = [''],
  strings = '',
  styles = DEFAULT_STYLES,
  properties = '',
}) {
  const parts = [
    ['styles', 'styles.xml', `<styleSheet>${styles}</styleSheet>`],
    ['sharedStrings', 'sharedStrings.xml', `<sst>${strings}</sst>`],
    ...sheets.map((rows, index) => [
      'worksheet',
      `worksheets/sheet${index + 1}.xml`,
      `<worksheet><sheetData>${rows}</sheetData></worksheet>`,
    ]),
  ];
  const relationships = parts.map(
    ([type, target], index) =>
      `<Relationship Id="rId${index}" Type="${RELATIONSHIPS}/${type}" Target="${target}"/>`,
  );
  const sheetElements = sheets.map(
    (_rows, index) => `<sheet name="Sayfa${index + 1}" r:id="rId${index + 2}"/>`,
  );
  const files = [
    [
      'workbook.xml',
      `<workbook xmlns:r="${RELATIONSHIPS}">${properties}<sheets>${sheetElements.join('')}</sheets></workbook>`,
    ],
    ['_rels/workbook.xml.rels', `<Relationships>${relationships.join('')}</Relationships>`],
    ...parts.map(part => part.slice(1)),
  ];
  const entries = files.map(([name, xml = '']) => [`xl/${name}`, strToU8(xml)] as const);
  return Buffer.from(zipSync(Object.fromEntries(entries), { level: 1, mtime: '2024-01-01T12:00' }));
}

/** Builds an xlsx file that keeps its text in shared strings, as Excel does. */
export function createWorkbook(...sheetRows: CellValue[][][]) {
  const strings: string[] = [];
  function encodeCell(value: CellValue) {
    if (typeof value === 'string')
      return `<c t="s"><v>${strings.push(`<si><t>${value}</t></si>`) - 1}</v></c>`;
    if (typeof value === 'number') return `<c><v>${value}</v></c>`;
    return `<c s="1"><v>${value.getTime() / 86_400_000 + 25_569}</v></c>`;
  }
  const sheets = sheetRows.map(rows =>
    rows.map(cells => `<row>${cells.map(encodeCell).join('')}</row>`).join(''),
  );
  return packWorkbook({ sheets, strings: strings.join('') });
}
