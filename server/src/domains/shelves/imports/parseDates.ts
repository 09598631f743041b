import { normalizeSearchText, pastDateSchema } from '@derkenar/contract';

const NUMERIC_DATE = /^(\d{1,4})([./-])(\d\d?)\2(\d{1,4})(?:[T ]\d\d?:.*)?$/;
const MONTH_NAMES = ['tr', 'en'].map(locale =>
  Array.from({ length: 12 }, (_value, month) =>
    normalizeSearchText(new Date(2000, month, 15).toLocaleString(locale, { month: 'long' })),
  ),
);

/** Gives `YYYY-MM-DD`, or null for a date that is incomplete, ambiguous, impossible or in the future. */
export type DateParser = (text: string | undefined) => string | null;

function formatDate(year = '', month = '', day = ''): string | null {
  const fullYear = year.length === 2 ? `20${year}` : year;
  return (
    pastDateSchema.safeParse(`${fullYear}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`)
      .data ?? null
  );
}

/** Reads "9 Mart 2024" and "Mar 9, 2024". */
function parseWrittenDate(text: string): string | null {
  const words = normalizeSearchText(text.slice(0, 40)).split(' ');
  const [day, year] = words.filter(word => /^\d+$/.test(word));
  const monthWord = words.find(word => /^[a-z]{3,}$/.test(word));
  if (words.length !== 3 || !monthWord) return null;
  const monthIndex = Math.max(
    ...MONTH_NAMES.map(names => names.findIndex(name => name.startsWith(monthWord))),
  );
  return formatDate(year, String(monthIndex + 1), day);
}

/** `texts` are all of a file's dates. Those with a number above 12 tell whether 3/9/2024 is in March. */
export function createDateParser(texts: (string | undefined)[]): DateParser {
  const yearLastDates = texts
    .map(text => NUMERIC_DATE.exec(text ?? '') ?? [])
    .filter(([, first = '']) => first.length <= 2);
  const hasDayFirst = yearLastDates.some(([, first]) => Number(first) > 12);
  const hasMonthFirst = yearLastDates.some(([, , , second]) => Number(second) > 12);
  return text => {
    if (!text) return null;
    // A spreadsheet cell without a date format holds the days since 30 December 1899.
    if (/^[3-6]\d{4}$/.test(text))
      return formatDate(
        ...new Date(Date.UTC(1899, 11, 30 + Number(text))).toISOString().split(/\D/, 3),
      );
    const [, first, separator, second, third] = NUMERIC_DATE.exec(text) ?? [];
    if (!first) return parseWrittenDate(text);
    if (first.length === 4) return formatDate(first, second, third);
    const dayFirstDate = formatDate(third, second, first);
    const monthFirstDate = formatDate(third, first, second);
    if (Number(second) > 12 || (hasMonthFirst && !hasDayFirst)) return monthFirstDate;
    const isDayFirst = Number(first) > 12 || (!hasMonthFirst && (hasDayFirst || separator === '.'));
    return isDayFirst || dayFirstDate === monthFirstDate ? dayFirstDate : null;
  };
}
