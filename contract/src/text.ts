import { countGraphemes } from 'unicode-segmenter/grapheme';
import { MAX_BYTES_PER_CHARACTER, TEXT_LIMITS, type TextKind } from './limits';

// Control characters other than tab and line feed, and lone surrogates.
const UNSTORABLE_CHARACTER = /[^\P{Cc}\t\n]|\p{Cs}/u;
// Anything but white space, format characters, combining marks and the blank Hangul and Braille fillers.
const VISIBLE_CHARACTER = /[^\s\p{Cf}\p{M}\u115F\u1160\u2800\u3164\uFFA0]/u;

/** Returns the stored form of user text: NFC, LF line endings, trimmed. */
export function normalizeText(text: string): string {
  return text.normalize('NFC').replace(/\r\n?/g, '\n').trim();
}

/** Replaces each run of white space with one space, and drops text-direction controls. */
export function toSingleLine(text: string): string {
  return text.replace(/[\u202A-\u202E\u2066-\u2069]/g, '').replace(/\s+/g, ' ');
}

/** Counts the grapheme clusters of the stored form. Every character limit uses this count. */
export function countCharacters(text: string): number {
  return countGraphemes(normalizeText(text));
}

/** Lower-cases A to Z only, so the result never depends on a locale. */
export function toAsciiLowerCase(text: string): string {
  return text.replace(/[A-Z]+/g, letters => letters.toLowerCase());
}

function countUtf8Bytes(text: string): number {
  let byteCount = 0;
  for (let index = 0; index < text.length; index += 1) {
    const codeUnit = text.charCodeAt(index);
    const isSurrogate = codeUnit >= 0xd800 && codeUnit <= 0xdfff;
    byteCount += codeUnit < 0x80 ? 1 : codeUnit < 0x800 || isSurrogate ? 2 : 3;
  }
  return byteCount;
}

/** Returns the first rule that `normalizedText` breaks as text of `kind`, or null. */
export function findTextViolation(
  normalizedText: string,
  kind: TextKind,
  isRequired: boolean,
): 'required' | 'too_long' | 'invalid_characters' | null {
  const maxLength = TEXT_LIMITS[kind];
  if (
    normalizedText.length > maxLength &&
    (countUtf8Bytes(normalizedText) > maxLength * MAX_BYTES_PER_CHARACTER ||
      countGraphemes(normalizedText) > maxLength)
  ) {
    return 'too_long';
  }
  if (UNSTORABLE_CHARACTER.test(normalizedText)) return 'invalid_characters';
  if (isRequired && !VISIBLE_CHARACTER.test(normalizedText)) return 'required';
  return null;
}
