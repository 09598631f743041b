import { MAX_PAGE_COUNT } from '@derkenar/contract';

export const PROGRESS_UNITS = ['page', 'percent'] as const;
export type ProgressUnit = (typeof PROGRESS_UNITS)[number];

type ParsedProgress =
  | { page: number; error?: undefined }
  | { page?: undefined; error: 'invalidPage' | 'invalidPercent' | 'pastEnd' };

/** Returns NaN unless `text` is a whole number in decimal digits. */
export function parseWholeNumber(text: string): number {
  return /^\d+$/.test(text.trim()) ? Number(text) : NaN;
}

/** Returns the fraction read in whole percents. Only the last page gives 1. */
export function getFractionRead(page: number, pageCount: number): number {
  return page >= pageCount ? 1 : Math.min(99, Math.round((page * 100) / pageCount)) / 100;
}

/** Converts typed progress to a page. A percentage needs `pageCount`. */
export function parseProgress(
  text: string,
  unit: ProgressUnit,
  pageCount: number | null,
): ParsedProgress {
  const value = parseWholeNumber(text);
  if (unit === 'percent' && pageCount) {
    if (value === 100) return { page: pageCount };
    return value < 100
      ? { page: Math.min(pageCount - 1, Math.round((value * pageCount) / 100)) }
      : { error: 'invalidPercent' };
  }
  if (pageCount && value > pageCount) return { error: 'pastEnd' };
  return value <= MAX_PAGE_COUNT ? { page: value } : { error: 'invalidPage' };
}

export function formatProgress(page: number, unit: ProgressUnit, pageCount: number | null): string {
  if (page === 0) return '';
  return String(
    unit === 'percent' && pageCount ? Math.round(getFractionRead(page, pageCount) * 100) : page,
  );
}
