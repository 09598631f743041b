const SPACE = 0x20;
const REMOVED = -1;
// The end of Latin Extended-A, which holds the Turkish letters.
const LATIN_CODE_COUNT = 0x180;
// Keeps the call of `String.fromCharCode` within every engine's limit.
const MAX_ARGUMENT_COUNT = 1000;

function foldText(text: string): string {
  return text
    .replace(/['’‘`´ʼ]/g, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}\p{Cf}]/gu, '')
    .replace(/ı/g, 'i')
    .replace(/[^\p{L}\p{N}]+/gu, ' ');
}

/** By character code, the code that it folds to: `REMOVED` for none, and 0 for several. */
const FOLDED_CODES = Array.from({ length: LATIN_CODE_COUNT }, (_value, code) => {
  const foldedText = foldText(String.fromCharCode(code));
  if (!foldedText) return REMOVED;
  return foldedText.length === 1 ? foldedText.charCodeAt(0) : 0;
});

/** A faster `foldText(text).trim()`. Returns undefined if `FOLDED_CODES` lacks a character. */
function foldLatinText(text: string): string | undefined {
  const codes: number[] = [];
  let previousCode = SPACE;
  for (let index = 0; index < text.length; index += 1) {
    const code = FOLDED_CODES[text.charCodeAt(index)];
    if (!code) return undefined;
    if (code === REMOVED) continue;
    if (code !== SPACE || previousCode !== SPACE) codes.push(code);
    previousCode = code;
  }
  if (previousCode === SPACE) codes.pop();
  return String.fromCharCode(...codes);
}

/**
 * Folds text for search: no case, diacritics or apostrophes, and words separated by one space.
 * `Işık`, `IŞIK` and `isik` all give `isik`.
 */
export function normalizeSearchText(text: string): string {
  const latinText = text.length <= MAX_ARGUMENT_COUNT ? foldLatinText(text) : undefined;
  return latinText ?? foldText(text).trim();
}
