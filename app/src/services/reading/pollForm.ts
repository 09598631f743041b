import { pollInputSchema, type BookSummary } from '@derkenar/contract';
import { z } from 'zod';

export const POLL_KINDS = ['books', 'dates', 'texts'] as const;
export type PollKind = (typeof POLL_KINDS)[number];

export interface PollFormValues {
  kind: PollKind;
  question: string;
  /** The options of the other kinds are kept, but not sent. */
  options: { books: BookSummary[]; dates: string[]; texts: string[] };
  closesAt: string | null;
  channelId: string | null;
}

/** Applies the contract's rules to the form's values, without blank or repeated options. */
export const pollFormSchema = z.transform(
  ({ kind, options, ...values }: PollFormValues, context) => {
    const { data, error } = pollInputSchema.safeParse({
      ...values,
      options: {
        books: options.books.map(book => ({ bookId: book.id })),
        dates: [...new Set(options.dates)].sort().map(startsAt => ({ startsAt })),
        texts: [...new Set(options.texts.map(text => text.trim()))]
          .filter(Boolean)
          .map(text => ({ text })),
      }[kind],
    });
    for (const issue of error?.issues ?? []) {
      context.issues.push({ ...issue, path: issue.path.slice(0, 1), input: undefined });
    }
    return data ?? z.NEVER;
  },
);
