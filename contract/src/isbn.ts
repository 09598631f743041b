const ISBN_10 = /^\d{9}[\dX]$/;
const EAN_13 = /^\d{13}$/;
// 979-0 is the prefix of printed music (ISMN), not of books.
const BOOK_PREFIX = /^(978|979[1-9])/;

function stripIsbnFormatting(input: string): string {
  if (EAN_13.test(input)) return input;
  return input
    .replace(/^\s*[iİı]sbn(-1[03](?=[\s:]))?\s*:?/i, '')
    .replace(/[\s\p{Pd}\p{Cf}]/gu, '')
    .replace(/x$/, 'X');
}

function computeEanCheckDigit(digits: string): number {
  let sum = 0;
  for (let index = 0; index < 12; index += 1) {
    sum += Number(digits[index]) * (index % 2 === 0 ? 1 : 3);
  }
  return (10 - (sum % 10)) % 10;
}

function hasValidIsbn10Checksum(digits: string): boolean {
  let sum = 0;
  for (let index = 0; index < 10; index += 1) {
    sum += (digits[index] === 'X' ? 10 : Number(digits[index])) * (10 - index);
  }
  return sum % 11 === 0;
}

/** Returns the ISBN-13 for an ISBN-10 or ISBN-13 in any usual spelling, or null if invalid. */
export function parseIsbn(input: string): string | null {
  const digits = stripIsbnFormatting(input);
  if (ISBN_10.test(digits) && hasValidIsbn10Checksum(digits)) {
    const prefixedDigits = `978${digits.slice(0, 9)}`;
    return `${prefixedDigits}${computeEanCheckDigit(prefixedDigits)}`;
  }
  const isIsbn13 =
    EAN_13.test(digits) &&
    BOOK_PREFIX.test(digits) &&
    computeEanCheckDigit(digits) === Number(digits[12]);
  return isIsbn13 ? digits : null;
}

/** True for input with the length and characters of an ISBN but a wrong prefix or checksum. */
export function isMalformedIsbn(input: string): boolean {
  const digits = stripIsbnFormatting(input);
  return (ISBN_10.test(digits) || EAN_13.test(digits)) && parseIsbn(digits) === null;
}
