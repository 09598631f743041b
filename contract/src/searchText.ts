/**
 * Folds text for search: no case, diacritics or apostrophes, and words separated by one space.
 * `Işık`, `IŞIK` and `isik` all give `isik`.
 */
export function normalizeSearchText(text: string): string {
  return text
    .replace(/['’‘`´ʼ]/g, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}\p{Cf}]/gu, '')
    .replace(/ı/g, 'i')
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}
