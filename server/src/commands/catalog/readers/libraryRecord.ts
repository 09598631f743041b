// Rules shared by MARC and Open Library. These records transcribe what a book prints, so an unusable
// ISBN, date or extent is omitted and does not reject the book.
import { MAX_PAGE_COUNT, normalizeSearchText, parseIsbn } from '@derkenar/contract';
import { stripLibraryPunctuation } from '../displayForm';
import { isValidYear } from '../parseFields';

const TURKISH_ISBN_GROUP = /^978(975|605|625|9944)/;
const TURKISH_PLACE = /\b(istanbul|ankara|izmir|turkey|turkiye)\b/;
const MARC_COUNTRY_CODE_OF_TURKEY = 'tu';
const UNKNOWN_PUBLISHER = /^(s n|y y|yayl y|publisher not identified|yayinevi yok|unknown)$/;
const PAGE_UNIT = /(?<=[\d\s\]])(?:pp?|pages?|s|sayfa)(?!\p{L})/iu;

/** Returns the valid ISBNs in values such as "975-07-1938-7 (ciltli) :". */
export function listValidIsbns(texts: string[]): string[] {
  return texts
    .flatMap(text => text.match(/(?:97[89][ -]?)?(?:\d[ -]?){9}[\dX](?!\d)/gi) ?? [])
    .flatMap(text => parseIsbn(text) ?? []);
}

/** A year in brackets comes first: in "1325 [1909]" it converts the book's own calendar. */
export function listYears(texts: string[]): string[] {
  return texts
    .flatMap(text => [
      ...(text.match(/(?<=\[(?:i\.e\. ?)?)\d{4}(?!\d)/g) ?? []),
      ...(text.match(/(?<!\d)\d{4}(?!\d)/g) ?? []),
    ])
    .filter(year => isValidYear(Number(year)));
}

/** Reads an extent such as "xii, 351, [1] p., 8 p. of plates" as its longest numbered sequence. */
export function listPageCounts(extents: string[]): string[] {
  return extents.flatMap(extent => {
    const sequences = extent.slice(0, Math.max(0, extent.search(PAGE_UNIT))).match(/\d+/g) ?? [];
    const pageCount = sequences.reduce((maximum, text) => Math.max(maximum, Number(text)), 0);
    return pageCount > 0 && pageCount <= MAX_PAGE_COUNT ? String(pageCount) : [];
  });
}

export function listPublishers(texts: string[]): string[] {
  return texts
    .filter(text => !UNKNOWN_PUBLISHER.test(normalizeSearchText(text)))
    .map(stripLibraryPunctuation);
}

export function isPublishedInTurkey(publication: {
  isbns: string[];
  countryCode: string | undefined;
  places: string[];
}): boolean {
  return (
    publication.countryCode?.trim() === MARC_COUNTRY_CODE_OF_TURKEY ||
    publication.isbns.some(isbn => TURKISH_ISBN_GROUP.test(isbn)) ||
    publication.places.some(place => TURKISH_PLACE.test(normalizeSearchText(place)))
  );
}
