import type { CatalogReader } from '../record';
import { mapMarcRecord, type MarcRecord } from './marcRecord';
import {
  getTextContent,
  readRootName,
  readXmlRecords,
  selectChildren,
  type XmlElement,
} from './xml';

function parseRecord(element: XmlElement): MarcRecord {
  return {
    leader: selectChildren(element, 'leader').map(getTextContent).join(''),
    controlFields: new Map(
      selectChildren(element, 'controlfield').map(field => [
        field.attributes.tag ?? '',
        getTextContent(field),
      ]),
    ),
    dataFields: selectChildren(element, 'datafield').map(field => ({
      tag: field.attributes.tag ?? '',
      secondIndicator: field.attributes.ind2 ?? '',
      subfields: selectChildren(field, 'subfield').map(subfield => ({
        code: subfield.attributes.code ?? '',
        value: getTextContent(subfield),
      })),
    })),
  };
}

export const marcXmlReader: CatalogReader = {
  extensions: ['.xml', '.marcxml'],
  matchesContent: async options => ['collection', 'record'].includes(await readRootName(options)),
  source: 'archive',
  readRecords: options =>
    readXmlRecords(options, ['record'], (element, location) =>
      mapMarcRecord(parseRecord(element), location, options),
    ),
};
