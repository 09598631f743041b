import { normalizeSearchText, type ShelfImportPreview } from '@derkenar/contract';

const MAX_HEADER_LENGTH = 60;

// Matched against a header without case, diacritics, spaces and punctuation.
const HEADER_PATTERNS = {
  title: /^((book)?title|book(name)?|baslik|(kitap|kitabin|eser|eserin)(adi|ismi)?)$/,
  authors: /^(authors?(name)?|writer|yazar(lar)?i?(adi(soyadi)?)?)$/,
  additionalAuthors: /^additionalauthors$/,
  subtitle: /^(subtitle|altbaslik)$/,
  translators: /^(translators?|cevirmen(ler)?|ceviren)$/,
  isbn13: /^(isbn13|ean|barkod|barcode)$/,
  isbn: /^isbn(10|no)?$/,
  isbnOrUid: /^isbnuid$/,
  publisher: /^(publisher|yayinevi|yayinci)$/,
  year: /^(yearpublished|publicationyear|(basim|baski|yayin|yayim)yili)$/,
  pageCount: /^((numberof)?pages|pagecount|sayfa(sayisi)?)$/,
  shelf: /^((exclusive)?shelf|(read|reading)?status|raf|durum|okumadurumu)$/,
  rating: /^((my|star)?rating|stars|puan(im|i)?|yildiz)$/,
  dateRead:
    /^((last)?dateread|readdate|datefinished|(okuma|okunma|okudugum|bitis|bitirme)tarihi?)$/,
  datesRead: /^datesread$/,
  dateAdded: /^(dateadded|eklen?metarihi)$/,
  review: /^((my)?review|yorum(um)?|inceleme(m)?)$/,
  reviewDate: /^reviewdate$/,
  note: /^((private)?notes?|not(um|lar|larim)?)$/,
  currentPage: /^(currentpage|kaldigimsayfa)$/,
  bookId: /^bookid$/,
  isPrivate: /^derkenarprivate$/,
};
export type ColumnName = keyof typeof HEADER_PATTERNS;

const COLUMN_NAMES = Object.keys(HEADER_PATTERNS) as ColumnName[];

export type FileFormat = ShelfImportPreview['format'];

const FORMAT_HEADERS: [FileFormat, string][] = [
  ['derkenar', 'derkenarprivate'],
  ['goodreads', 'exclusiveshelf'],
  ['storygraph', 'isbnuid'],
];

export interface Header {
  format: FileFormat;
  /** By column index. */
  names: (ColumnName | undefined)[];
}

export function toCompactText(text: string): string {
  return normalizeSearchText(text.slice(0, MAX_HEADER_LENGTH)).replaceAll(' ', '');
}

/** Returns the header that `cells` form if they name a title and an author column. */
export function parseHeader(cells: string[]): Header | undefined {
  const texts = cells.map(toCompactText);
  const names = texts.map(text => COLUMN_NAMES.find(name => HEADER_PATTERNS[name].test(text)));
  const [format = 'spreadsheet'] = FORMAT_HEADERS.find(([, text]) => texts.includes(text)) ?? [];
  return names.includes('title') && names.includes('authors') ? { format, names } : undefined;
}
