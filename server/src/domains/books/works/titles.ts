import { normalizeSearchText } from '@derkenar/contract';

// The patterns below apply to normalized text, unless they hold punctuation.
const LAST_SEGMENT = /^(.*\S)(?:\s*[([]([^()[\]]+)[)\]]|(\s\/|\s[-–—]|:)\s([^()[\]]+))$/;
const EDITION_PHRASES = [
  '(bez |deri )?cilt(li|siz)',
  'somizli|kutulu|iplik dikisli|kisa klasik|hardcover|paperback',
  '(cep|midi|mini|orta|buyuk|kucuk|canta|kitap|roman) boyu?|cep kitabi',
  '(karton|sert|ince|beyaz|yeni|eski|modern|nostaljik|film|ozel) kapa(k|kli|gi)',
  '(\\d+ yil |film )?(ozel|yeni|\\d+) (baski|baskisi|basim)',
  '(tam|orijinal|orjinal) (metin|ceviri)|gunumuz turkcesi(yle)?',
  '\\d+ punto( serisi)?|tek (cilt|kitap)|\\d+ cilt takim',
];
const EDITION_NOTE = new RegExp(`^((${EDITION_PHRASES.join('|')})( |$))+$`);
// "2 Cilt" is a set of two volumes; "2. Cilt" is the second volume.
const VOLUME_COUNT = /^[2-9] c[iİ]lt$/i;
const SERIES_STATEMENT = /^(\D{4,}) 0*(\d{1,3})( kitap)?$/;
const PART_OR_ADAPTATION =
  /\b(cilt|cildi|kisim|bolum|perde|sayi|sinif|seviye|volume|vol|part|cizgi|grafik|manga|kisaltilmis|ozet)\b|^(kitap|book)\b|^(butun|toplu|secme) (?!eserleri|yapitlari)/;
const NUMBER =
  /\d|\b([ivx]+|birinci|ikinci|ucuncu|dorduncu|besinci|altinci|yedinci|sekizinci|dokuzuncu|onuncu)\b/;

interface ParsedTitle {
  /** The normalized title without notes on the edition. It keeps a volume's number. */
  mainTitle: string;
  /** A subtitle or series statement. An edition may omit it, but different ones mean different texts. */
  qualifier: string;
}

/** True for "Bütün Eserleri 1" or "Wool Serisi 3. Kitap" after a title that names a single text. */
function isSeriesStatement(segment: string, title: string): boolean {
  const [, seriesName, number] = SERIES_STATEMENT.exec(segment) ?? [];
  if (!seriesName || PART_OR_ADAPTATION.test(segment)) return false;
  return number === '1' || !seriesName.includes(normalizeSearchText(title));
}

function isDescription(segment: string): boolean {
  return !NUMBER.test(segment) && !PART_OR_ADAPTATION.test(segment);
}

/** Separates what names a text from what describes its edition. An unknown suffix names the text. */
export function parseTitle(title: string, subtitle: string | null = null): ParsedTitle {
  const qualifiers: string[] = [];
  let remainder = title;
  while (/[/:)\]–—-]/.test(remainder)) {
    const [, head, bracketed, separator, suffix] = LAST_SEGMENT.exec(remainder) ?? [];
    if (!head) break;
    const segment = normalizeSearchText(bracketed ?? suffix ?? '');
    if (!EDITION_NOTE.test(segment) && !VOLUME_COUNT.test(bracketed ?? '')) {
      const isSeries = (!separator || separator === ' /') && isSeriesStatement(segment, head);
      if (!isSeries && !(segment.startsWith('bir ') && isDescription(segment))) break;
      qualifiers.unshift(segment);
    }
    remainder = head;
  }
  let mainTitle = normalizeSearchText(remainder);
  const subtitleText = subtitle ? normalizeSearchText(subtitle) : '';
  if (subtitleText && !EDITION_NOTE.test(subtitleText)) {
    if (isDescription(subtitleText) || isSeriesStatement(subtitleText, remainder))
      qualifiers.push(subtitleText);
    else mainTitle += ` ${subtitleText}`;
  }
  return { mainTitle, qualifier: qualifiers.join(' ') };
}
