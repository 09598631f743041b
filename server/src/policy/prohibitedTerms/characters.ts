export interface Character {
  /** `digit` and `symbol` can stand for a letter, or separate words. */
  kind: 'letter' | 'digit' | 'symbol' | 'space' | 'punctuation' | 'invisible';
  /** The lower-case form. Turkish letters stay distinct, and `I` stays `I`: it is `ı` or `i`. */
  value: string;
  /** The code point of `value`, which compares faster. */
  valueCode: number;
  /** The code points of the letters that this character can stand for in a term. */
  readings: number[];
  /** The mask of `readings`. A symbol has every bit, since a walk can also skip it. */
  readingMask: number;
  /** A number that a letter shares with all of its readings. It is 0 for other kinds. */
  letterClass: number;
  /** The likeliest reading without diacritics, for the suffix grammar. */
  baseLetter: string;
}

// A plain letter can stand for a Turkish one, never the reverse.
const READINGS: Record<string, string> = {
  c: 'cç',
  g: 'gğ',
  i: 'iı',
  I: 'iıl',
  l: 'li',
  o: 'oö',
  q: 'kqg',
  s: 'sş',
  u: 'uü',
  v: 'vu',
  0: 'oö0',
  1: 'iıl1',
  3: 'e3',
  4: 'a4',
  5: 'sş5',
  6: 'gğb6',
  7: 't7',
  8: 'b8',
  9: 'gğ9',
  '@': 'a',
  $: 'sş',
  '€': 'e',
  '!': 'iı',
  '|': 'iıl',
  '*': 'aeıioöuü',
};

// Cyrillic, Greek, Armenian, phonetic and stroked letters, which NFKD does not map to Latin ones.
const HOMOGLYPHS_BY_LETTER = {
  a: 'аАαΑɑᴀ',
  b: 'вВЬьβΒʙƅß',
  c: 'сСᴄς¢',
  ç: 'ҫҪ',
  d: 'ԁᴅđĐ',
  e: 'еЕεΕєЄᴇɛ',
  f: 'ꜰƒ',
  g: 'ɡɢց',
  h: 'һнНΗʜհħ',
  i: 'іιɩɪɨ¡',
  I: 'ІΙӀ',
  j: 'јЈᴊ',
  k: 'кКκΚᴋĸ',
  l: 'ӏʟłŁ',
  m: 'мМΜᴍ',
  n: 'пηΝɴո',
  o: 'оОοΟσօᴏøØ',
  ö: 'ӧӦ',
  p: 'рРρΡᴘ',
  q: 'ԛ',
  r: 'гʀ',
  s: 'ѕЅꜱ',
  ş: 'șȘ',
  t: 'тТτΤᴛ',
  u: 'υμսᴜ',
  v: 'νѵᴠ',
  w: 'ԝωᴡ',
  x: 'хХχΧ',
  y: 'уУγΥүҮʏ',
  z: 'Ζᴢ',
};
const LETTERS_BY_HOMOGLYPH = new Map(
  Object.entries(HOMOGLYPHS_BY_LETTER).flatMap(([letter, homoglyphs]) =>
    Array.from(homoglyphs, homoglyph => [homoglyph, letter] as const),
  ),
);

// The code points of A in negative circled letters and negative squared letters.
const ENCLOSED_ALPHABET_STARTS = [0x1f150, 0x1f170];

export const LETTER_CLASS_COUNT = 32;
// Base letters that READINGS links to another one.
const CLASS_LETTERS: Record<string, string> = { l: 'i', q: 'k', g: 'k', v: 'u' };

const CACHED_CODE_POINT_COUNT = 0x20000;
const characterCache = new Array<Character | undefined>(CACHED_CODE_POINT_COUNT);

function removeDiacritics(text: string): string {
  return text.normalize('NFKD').replace(/\p{M}/gu, '');
}

function foldCharacter(codePoint: number): string {
  const alphabetStart = ENCLOSED_ALPHABET_STARTS.find(
    start => codePoint >= start && codePoint < start + 26,
  );
  if (alphabetStart) return String.fromCharCode(0x61 + codePoint - alphabetStart);
  const source = String.fromCodePoint(codePoint);
  if ('çğıöşüÇĞİÖŞÜ'.includes(source)) return source.toLocaleLowerCase('tr');
  const decomposed = removeDiacritics(source);
  const base = decomposed.length === 1 ? decomposed : source;
  return (
    LETTERS_BY_HOMOGLYPH.get(source) ??
    LETTERS_BY_HOMOGLYPH.get(base) ??
    (base === 'I' ? base : base.toLowerCase())
  );
}

function getKind(value: string): Character['kind'] {
  if (/[\p{M}\p{Cf}\p{Default_Ignorable_Code_Point}]/u.test(value)) return 'invisible';
  // An apostrophe ends a word as a space does: "who're", "İbn'e".
  if (/[\s'’ʼ]/.test(value)) return 'space';
  if (/\p{L}/u.test(value)) return 'letter';
  if (/\d/.test(value)) return 'digit';
  return value in READINGS ? 'symbol' : 'punctuation';
}

/** Returns the bit of `letter` in a mask. Different letters can share a bit. */
export function getLetterBit(letter: number): number {
  return 1 << (letter & 31);
}

export function getCodePoints(text: string): number[] {
  return [...text].map(letter => letter.codePointAt(0) as number);
}

function createCharacter(codePoint: number): Character {
  const value = foldCharacter(codePoint);
  const letters = READINGS[value] ?? value;
  const readings = getCodePoints(letters);
  const baseLetter = removeDiacritics(letters.charAt(0)).replace('ı', 'i');
  const kind = getKind(value);
  const classCode = (CLASS_LETTERS[baseLetter] ?? baseLetter).codePointAt(0) ?? 0;
  const letterClass = kind === 'letter' ? 1 + (classCode % (LETTER_CLASS_COUNT - 1)) : 0;
  const readingMask =
    kind === 'symbol' ? -1 : readings.reduce((mask, letter) => mask | getLetterBit(letter), 0);
  return {
    kind,
    value,
    valueCode: value.codePointAt(0) as number,
    readings,
    readingMask,
    letterClass,
    baseLetter,
  };
}

export function getCharacter(codePoint: number): Character {
  if (codePoint < CACHED_CODE_POINT_COUNT)
    return (characterCache[codePoint] ??= createCharacter(codePoint));
  // Plane 14 holds invisible tags and selectors. The other high planes count as punctuation.
  return getCharacter(codePoint >> 16 === 14 ? 0x200b : 0xfffd);
}
