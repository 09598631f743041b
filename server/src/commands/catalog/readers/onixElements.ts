// Selects ONIX elements by their reference names, whichever kind of tags a file uses.
import { getTextContent, selectChildren, type XmlElement } from './xml';

// The short tag of a composite, which is absent here, is its reference name in lower case.
const SHORT_TAGS: Record<string, string> = {
  RecordReference: 'a001',
  NotificationType: 'a002',
  PublicationDate: 'b003',
  ISBN: 'b004',
  EAN13: 'b005',
  ProductForm: 'b012',
  DistinctiveTitle: 'b028',
  Subtitle: 'b029',
  TitlePrefix: 'b030',
  TitleWithoutPrefix: 'b031',
  SequenceNumber: 'b034',
  ContributorRole: 'b035',
  PersonName: 'b036',
  PersonNameInverted: 'b037',
  NamesBeforeKey: 'b039',
  KeyNames: 'b040',
  NamesAfterKey: 'b041',
  CorporateName: 'b047',
  NumberOfPages: 'b061',
  ImprintName: 'b079',
  PublisherName: 'b081',
  TitleType: 'b202',
  TitleText: 'b203',
  ExtentType: 'b218',
  ExtentValue: 'b219',
  ExtentUnit: 'b220',
  ProductIDType: 'b221',
  IDValue: 'b244',
  PrefixToKey: 'b247',
  PublishingRole: 'b291',
  Date: 'b306',
  Annotation: 'd100',
  MainDescription: 'd101',
  TextTypeCode: 'd102',
  Text: 'd104',
  ProductAvailability: 'j396',
  TitleElementLevel: 'x409',
  PartNumber: 'x410',
  TextType: 'x426',
  PublishingDateRole: 'x448',
};

export function selectElements(parents: XmlElement[], name: string): XmlElement[] {
  const shortTag = SHORT_TAGS[name] ?? name.toLowerCase();
  return parents.flatMap(parent => selectChildren(parent, name, shortTag));
}

/** Returns the non-empty texts of the children of `parents`, in the order of `names`. */
export function selectTexts(parents: XmlElement[], ...names: string[]): string[] {
  return names
    .flatMap(name => selectElements(parents, name))
    .map(element => getTextContent(element).trim())
    .filter(Boolean);
}

/** Returns the `composites` whose child `codeName` holds one of `codes`, in the order of `codes`. */
export function filterByCode(
  composites: XmlElement[],
  codeName: string,
  codes: string[],
): XmlElement[] {
  return codes.flatMap(code =>
    composites.filter(composite => selectTexts([composite], codeName).includes(code)),
  );
}
