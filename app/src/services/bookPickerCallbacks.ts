import type { BookSummary } from '@derkenar/contract';

/** The `onSelect` of each book picker that opened SuggestBook, since route params cannot hold a function. */
export const bookPickerCallbacks = new Map<string, (book: BookSummary) => void>();
