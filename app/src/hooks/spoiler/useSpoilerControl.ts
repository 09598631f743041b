import type { BookSummary } from '@derkenar/contract';
import type { SpoilerMark } from '../../services/spoilerMark';
import { validatePage } from '../../services/validation/validatePage';
import { useWorkProgress } from '../reading/useWorkProgress';

export interface SpoilerControl {
  mark: SpoilerMark | null;
  /** The edition that `mark.page` refers to: the writer's own, or else the item's. */
  edition: BookSummary | null;
  errorMessage: string | undefined;
  /** Turns the mark off, or on at the writer's progress. */
  toggleMark: () => void;
  setPage: (page: number | null) => void;
}

/** Binds the controls of `mark`, for an item about `book`. */
export function useSpoilerControl(
  book: BookSummary | null | undefined,
  mark: SpoilerMark | null,
  onChange: (mark: SpoilerMark | null) => void,
): SpoilerControl {
  const progress = useWorkProgress(book?.workId);
  const edition = progress?.book ?? book ?? null;
  const currentPage = progress?.currentPage ?? 0;
  const initialPage =
    currentPage > 0 && currentPage < (edition?.pageCount ?? Infinity) ? currentPage : null;
  return {
    mark,
    edition,
    errorMessage: validatePage(mark?.page, edition),
    toggleMark: () => onChange(mark ? null : { page: initialPage }),
    setPage: page => onChange({ page }),
  };
}
