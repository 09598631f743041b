import { MAX_PAGE_COUNT, type BookSummary } from '@derkenar/contract';
import { i18n } from '../../i18n';

/** Returns the error message for a `page` past the end of `book`. */
export function validatePage(
  page: number | null | undefined,
  book: BookSummary | null,
): string | undefined {
  const lastPage = book?.pageCount ?? MAX_PAGE_COUNT;
  return page && page > lastPage ? i18n.t('quotation.pageOutOfRange', { lastPage }) : undefined;
}
