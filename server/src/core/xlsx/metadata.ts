import path from 'node:path';
import { drainIterable } from '../fileDamage';
import { WorkbookError, type Archive } from './archive';

// Above Excel's limit for cell formats, which are the most numerous elements that are read here.
const MAX_ELEMENT_COUNT = 200_000;
// The built-in date and time formats of ECMA-376, 18.8.30.
const DATE_FORMAT_ID = /^(1[4-9]|2[0-27-9]|3[0-6]|4[5-7]|5[0-8])$/;

interface XmlElement {
  name: string;
  attributes: Record<string, string | undefined>;
}

export interface WorkbookMetadata {
  sheets: { name: string; partName: string }[];
  sharedStringsPartName: string | undefined;
  /** By a cell's style index. */
  isDateStyle: boolean[];
  /** The time of the date whose serial number is 0. */
  epochMs: number;
}

async function listElements(
  archive: Archive,
  partName: string,
  names: string[],
): Promise<XmlElement[]> {
  const elements: XmlElement[] = [];
  function onOpen(name: string, attributes: XmlElement['attributes']): void {
    if (names.includes(name) && elements.push({ name, attributes }) > MAX_ELEMENT_COUNT)
      throw new WorkbookError(
        'too_large',
        `${partName} has more than ${MAX_ELEMENT_COUNT} elements`,
      );
  }
  await drainIterable(archive.parsePart(partName, { onOpen }));
  return elements;
}

async function listDateStyles(archive: Archive, partName: string): Promise<boolean[]> {
  const names = ['numFmts', 'numFmt', 'cellStyleXfs', 'cellXfs', 'xf', 'dxfs'];
  const formatCodes = new Map<string, string>();
  const isDateStyle: boolean[] = [];
  let sectionName = '';
  for (const { name, attributes } of await listElements(archive, partName, names)) {
    const { numFmtId = '', formatCode = '' } = attributes;
    if (name !== 'numFmt' && name !== 'xf') sectionName = name;
    else if (sectionName === 'numFmts')
      // Literal text, colours and locales hold letters that are not date codes.
      formatCodes.set(
        numFmtId,
        formatCode.slice(0, 255).replace(/"[^"]*"|\[[^\]]*\]|[\\_*]./g, ''),
      );
    else if (sectionName === 'cellXfs') {
      const code = formatCodes.get(numFmtId);
      isDateStyle.push(code === undefined ? DATE_FORMAT_ID.test(numFmtId) : /[dmy]/i.test(code));
    }
  }
  return isDateStyle;
}

export async function readMetadata(archive: Archive): Promise<WorkbookMetadata> {
  const elements = await listElements(archive, 'xl/workbook.xml', ['workbookPr', 'sheet']);
  const relationships = await listElements(archive, 'xl/_rels/workbook.xml.rels', ['Relationship']);
  const parts = new Map(
    relationships.map(({ attributes: { Id, Type = '', Target = '' } }) => [
      Id,
      { type: path.posix.basename(Type), partName: path.posix.resolve('/xl', Target).slice(1) },
    ]),
  );
  const findPartName = (type: string): string | undefined =>
    [...parts.values()].find(part => part.type === type)?.partName;

  const sheets = elements.flatMap(({ name, attributes }) => {
    if (name !== 'sheet') return [];
    const part = parts.get(Object.entries(attributes).find(([key]) => key.endsWith(':id'))?.[1]);
    if (!part) throw new WorkbookError('corrupted', 'a sheet has no relationship');
    return part.type === 'worksheet'
      ? { name: attributes.name ?? '', partName: part.partName }
      : [];
  });
  const stylesPartName = findPartName('styles');
  const is1904 = elements.some(({ attributes }) => /^(1|true)$/.test(attributes.date1904 ?? ''));
  return {
    sheets,
    sharedStringsPartName: findPartName('sharedStrings'),
    isDateStyle: stylesPartName ? await listDateStyles(archive, stylesPartName) : [],
    epochMs: is1904 ? Date.UTC(1904, 0, 1) : Date.UTC(1899, 11, 30),
  };
}
