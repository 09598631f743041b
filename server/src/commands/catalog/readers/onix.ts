// ONIX for Books 2.1 and 3. The numbers of code lists are EDItEUR's.
import { parseIsbn } from '@derkenar/contract';
import { htmlEscape } from 'escape-goat';
import { formatPersonalName } from '../displayForm';
import {
  appendIdentifier,
  quoteValue,
  type CatalogReader,
  type Contributor,
  type RawFields,
  type SourceRecord,
} from '../record';
import { filterByCode, selectElements, selectTexts } from './onixElements';
import { getTextContent, readRootName, readXmlRecords, type XmlElement } from './xml';

// Lists 7 and 150: printed books, e-books (DG in 2.1) and an undefined form.
const BOOK_FORM = /^(B.|E.|DG|00)$/;
const MULTIPLE_ITEM_FORM = /^[SW].$/;
// List 1: a deletion, and test records.
const IGNORED_NOTIFICATION_TYPES = ['05', '88', '89'];
// List 65.
const NOT_SOLD_SEPARATELY = '45';
// List 17.
const ROLES_BY_CODE = new Map<string, Contributor['role']>([
  ['A01', 'author'],
  ['A02', 'author'],
  ['B01', 'editor'],
  ['C01', 'editor'],
  ['B06', 'translator'],
  ['B08', 'translator'],
  ['B10', 'translator'],
]);
// List 23: main content, content, numbered pages, all pages, and the pages of an e-book.
const PAGE_EXTENT_TYPES = ['00', '11', '05', '07', '06', '08', '10'];
// List 24.
const PAGE_EXTENT_UNIT = '03';

function listIsbns(blocks: XmlElement[]): string[] {
  const identifiers = selectElements(blocks, 'ProductIdentifier');
  // List 5: 15 and 02 are ISBNs. 03 is a barcode number, which need not be one.
  const barcodes = [
    ...selectTexts(filterByCode(identifiers, 'ProductIDType', ['03']), 'IDValue'),
    ...selectTexts(blocks, 'EAN13'),
  ];
  return [
    ...selectTexts(filterByCode(identifiers, 'ProductIDType', ['15', '02']), 'IDValue'),
    ...selectTexts(blocks, 'ISBN'),
    ...barcodes.filter(parseIsbn),
  ];
}

function readTitle(blocks: XmlElement[]): Pick<RawFields, 'title' | 'subtitle'> {
  const composites = [...selectElements(blocks, 'TitleDetail'), ...selectElements(blocks, 'Title')];
  // Lists 15 and 149: 01 is the distinctive title, and the level of the product itself.
  const composite = [...filterByCode(composites, 'TitleType', ['01']), ...composites].slice(0, 1);
  const elements = selectElements(composite, 'TitleElement');
  const productElements = filterByCode(elements, 'TitleElementLevel', ['01']);
  for (const element of [...productElements, ...elements, ...composite, ...blocks]) {
    const title =
      selectTexts([element], 'TitleText', 'DistinctiveTitle')[0] ??
      selectTexts([element], 'TitlePrefix', 'TitleWithoutPrefix')
        .join(' ')
        .replace(/^(\p{L}+['’]) /u, '$1');
    if (!title) continue;
    return {
      title: [[title, ...selectTexts(productElements, 'PartNumber')].join(' ')],
      subtitle: selectTexts([element], 'Subtitle'),
    };
  }
  return {};
}

function getSequenceNumber(contributor: XmlElement): number {
  return Number(selectTexts([contributor], 'SequenceNumber')[0]) || Number.MAX_SAFE_INTEGER;
}

function listContributors(blocks: XmlElement[]): Contributor[] {
  return selectElements(blocks, 'Contributor')
    .sort((first, second) => getSequenceNumber(first) - getSequenceNumber(second))
    .flatMap(contributor => {
      const parents = [contributor];
      const [name = ''] = [
        ...selectTexts(parents, 'PersonName', 'CorporateName'),
        selectTexts(parents, 'NamesBeforeKey', 'PrefixToKey', 'KeyNames', 'NamesAfterKey').join(
          ' ',
        ),
        ...selectTexts(parents, 'PersonNameInverted').map(formatPersonalName),
      ].filter(Boolean);
      return selectTexts(parents, 'ContributorRole').map(code => ({
        name,
        role: ROLES_BY_CODE.get(code) ?? 'other',
      }));
    });
}

function serializeXhtml(node: XmlElement | string): string {
  if (typeof node === 'string') return htmlEscape(node);
  if (node.children.length === 0) return node.name === 'br' ? '<br>' : '';
  return `<${node.name}>${node.children.map(serializeXhtml).join('')}</${node.name}>`;
}

function listBlurbs(blocks: XmlElement[]): string[] {
  // Lists 153 and 33: the description, then the cover copy, then the short description.
  const composites = [
    ...filterByCode(selectElements(blocks, 'TextContent'), 'TextType', ['03', '05', '02']),
    ...filterByCode(selectElements(blocks, 'OtherText'), 'TextTypeCode', ['01', '03', '18', '02']),
  ];
  return [
    ...selectElements(blocks, 'MainDescription'),
    ...selectElements(composites, 'Text'),
    ...selectElements(blocks, 'Annotation'),
  ].map(element =>
    element.children.every(child => typeof child === 'string')
      ? getTextContent(element)
      : serializeXhtml({ ...element, name: 'div' }),
  );
}

function findRejectionReason(blocks: XmlElement[]): string | undefined {
  const [notificationType = ''] = selectTexts(blocks, 'NotificationType');
  if (IGNORED_NOTIFICATION_TYPES.includes(notificationType))
    return `NotificationType ${notificationType} marks a deleted or test record`;
  const supplyDetails = selectElements(
    [...blocks, ...selectElements(blocks, 'ProductSupply')],
    'SupplyDetail',
  );
  const isPart = selectTexts(supplyDetails, 'ProductAvailability').includes(NOT_SOLD_SEPARATELY);
  if (isPart && listIsbns(blocks).length === 0)
    return 'not a book: a part of another product, without an ISBN and not sold separately';
  const [form = '00'] = selectTexts(blocks, 'ProductForm');
  const parts = ['ProductPart', 'ContainedItem'].flatMap(name => selectElements(blocks, name));
  const forms = MULTIPLE_ITEM_FORM.test(form) ? selectTexts(parts, 'ProductForm') : [form];
  return forms.some(code => BOOK_FORM.test(code))
    ? undefined
    : `not a book: ProductForm is ${quoteValue(form)}`;
}

function mapProduct(product: XmlElement, position: string): SourceRecord {
  const location = appendIdentifier(position, selectTexts([product], 'RecordReference')[0]);
  // Release 3 groups into blocks the elements that 2.1 has directly in the product.
  const blocks = [
    product,
    ...['DescriptiveDetail', 'CollateralDetail', 'PublishingDetail'].flatMap(name =>
      selectElements([product], name),
    ),
  ];
  const reason = findRejectionReason(blocks);
  if (reason) return { location, reason };

  const publishers = selectElements(blocks, 'Publisher');
  // List 45: 01 is the publisher, as opposed to a co-publisher or sponsor.
  const mainPublishers = filterByCode(publishers, 'PublishingRole', ['01']);
  // List 163: the publication date of the product, or of an e-book's printed counterpart.
  const dates = filterByCode(selectElements(blocks, 'PublishingDate'), 'PublishingDateRole', [
    '01',
    '19',
  ]);
  const extents = filterByCode(selectElements(blocks, 'Extent'), 'ExtentUnit', [PAGE_EXTENT_UNIT]);
  return {
    location,
    fields: {
      isbn13: listIsbns(blocks),
      ...readTitle(blocks),
      contributors: listContributors(blocks),
      publisher: [
        ...selectTexts([...mainPublishers, product, ...publishers], 'PublisherName'),
        ...selectTexts([...selectElements(blocks, 'Imprint'), product], 'ImprintName'),
      ],
      year: [...selectTexts(dates, 'Date'), ...selectTexts(blocks, 'PublicationDate')].map(date =>
        date.replace(/^(\d{4}).*/, '$1'),
      ),
      pageCount: [
        ...selectTexts(blocks, 'NumberOfPages'),
        ...selectTexts(filterByCode(extents, 'ExtentType', PAGE_EXTENT_TYPES), 'ExtentValue'),
      ],
      blurb: listBlurbs(blocks),
    },
  };
}

export const onixReader: CatalogReader = {
  extensions: ['.xml', '.onix', '.onx'],
  matchesContent: async options => /^ONIXMessage$/i.test(await readRootName(options)),
  source: 'import',
  readRecords: options => readXmlRecords(options, ['Product', 'product'], mapProduct),
};
