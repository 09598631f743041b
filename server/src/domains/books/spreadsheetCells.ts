// What the catalogue import and the shelf import both know about spreadsheets.
import { normalizeSearchText, parseIsbn, type BookFields } from '@derkenar/contract';

export const MAX_HEADER_ROW = 100;
const MAX_HEADER_LENGTH = 200;

/** The result of a lookup that found nothing, in English and Turkish Excel. */
export const MISSING_VALUE_ERROR = /^#(N\/A|YOK)$/;
export const FORMULA_ERROR =
  /^#((REF|VALUE|DIV\/0|NUM|NULL|BAŞV|DEĞER|SAYI(\/0)?|BOŞ)!|(NAME|AD)\?)$/;
export const SCIENTIFIC_NOTATION = /^\d([.,]\d+)?e\+?\d+$/i;

/** The headers of a book's fields. They match `toCompactText(cell)`. */
export const BOOK_HEADER_PATTERNS: Record<keyof BookFields, RegExp> = {
  isbn13: /^((isbn|ean)(1[03])?|barkodu?|barcode){1,2}(no|numarasi|number|uid)?$/,
  title:
    /^((kitap|kitabin|eser|eserin|urun|yayin)(adi|ismi|basligi)|kitap|eser|baslik|(book)?title|book(name)?)$/,
  subtitle: /^(altbaslik|altbasligi|subtitle)$/,
  authors: /^(yazar(lar)?i?(adi|adisoyadi|ismi)?|(author|writer)s?(names?)?)\d?$/,
  translators:
    /^((cevirmen|ceviren)(ler)?i?(adi)?|ceviri|cev|mutercim|tercume|translators?(names?)?|translatedby)\d?$/,
  publisher: /^((yayinevi|yayinci|yayimci|yayinlayan)(adi)?|publisher(name)?|publishinghouse)$/,
  year: /^((basim|baski|yayin|yayim|cikis)(yili|tarihi)|yili?|(publication|publish|published|pub|release)(year|date)|year(published|ofpublication)?|(date)?published)$/,
  pageCount: /^(sayfa(sayisi|adedi)?|page(s|count)|(numberof|num|noof)pages)$/,
  blurb:
    /^(arkakapak(yazisi|metni)?|tanitim(yazisi|metni)?|aciklama|ozet|blurb|description|summary|backcover)$/,
};

/** Removes case, diacritics, spaces and punctuation. */
export function toCompactText(text: string): string {
  return normalizeSearchText(text.slice(0, MAX_HEADER_LENGTH)).replaceAll(' ', '');
}

/** Number formats add decimals, separators or an exponent. All 13 digits must still be there. */
export function parseIsbnCell(text: string): string | null {
  return (
    parseIsbn(text) ??
    parseIsbn(text.replace(/^'|[.,]0{1,2}$|[.,](?=\d{3})|(?<=^\d[.,]\d{12})e\+?12$/gi, ''))
  );
}
