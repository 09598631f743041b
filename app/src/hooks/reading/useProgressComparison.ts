import { useTranslation } from 'react-i18next';
import type { ShelfTarget } from '../shelves/useShelfEditor';
import { useFormatters } from '../ui/useFormatters';

interface ProgressValue {
  fraction: number;
  text: string;
  /** `text` without abbreviations, for a screen reader. */
  spokenText: string;
}

export interface ProgressRow extends ProgressValue {
  name: 'group' | 'own';
}

/** The group's average and the reader's own progress, both in pages of the reader's edition. */
export function useProgressComparison(
  { book: { pageCount }, entry }: ShelfTarget,
  groupFraction: number | null,
): ProgressRow[] {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();

  function createValue(fraction: number, text: string, spokenText = text): ProgressValue {
    return { fraction, text, spokenText };
  }

  function createPageValue(fraction: number, page: number): ProgressValue {
    return createValue(fraction, t('reading.page', { page }), t('reading.spokenPage', { page }));
  }

  const ownPage = entry?.currentPage ?? 0;
  const ownValue =
    entry?.shelf === 'read'
      ? createValue(1, t('common.done'))
      : createPageValue(pageCount ? ownPage / pageCount : 0, ownPage);
  const ownRow: ProgressRow = { name: 'own', ...ownValue };
  if (groupFraction === null) return [ownRow];
  const groupValue = pageCount
    ? createPageValue(groupFraction, Math.round(groupFraction * pageCount))
    : createValue(groupFraction, formatPercent(groupFraction));
  return [{ name: 'group', ...groupValue }, ownRow];
}
