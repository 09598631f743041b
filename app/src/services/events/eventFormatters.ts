import type { ClubEvent } from '@derkenar/contract';
import { i18n } from '../../i18n/index';
import { addDays, isSameDay, isSameYear } from '../../utils/dates';
import { createFormatters, getIntlLocale } from '../../utils/formatters';

/** Every function uses the device's time zone, and adds the year unless it is that of `nowMs`. */
export interface EventFormatters {
  /** "EKİ" */
  formatMonth: (instant: string) => string;
  /** "14 Ekim Perşembe" */
  formatDay: (instant: string, nowMs: number) => string;
  /** "Bugün", "Yarın" or "Perşembe", to stand beside the day and month */
  formatWeekday: (instant: string, nowMs: number) => string;
  /** "20.00" */
  formatClockTime: (instant: string) => string;
  /** "20.00–21.30" or "20.00 – 16 Ekim Cumartesi 12.00" */
  formatTimeRange: (event: ClubEvent) => string;
}

// Intl constructors are slow on Hermes, so there is one set for each language.
const formattersByLanguage: Record<string, EventFormatters> = {};

function createEventFormatters(language: string): EventFormatters {
  const t = i18n.getFixedT(language);
  const locale = getIntlLocale(language);
  const { formatClockTime } = createFormatters(language, t);
  const dayOptions = { weekday: 'long', day: 'numeric', month: 'long' } as const;
  const dayFormat = new Intl.DateTimeFormat(locale, dayOptions);
  const dayWithYearFormat = new Intl.DateTimeFormat(locale, { ...dayOptions, year: 'numeric' });
  const weekdayFormat = new Intl.DateTimeFormat(locale, { weekday: 'long' });
  const monthFormat = new Intl.DateTimeFormat(locale, { month: 'short' });

  function formatDay(instant: string, nowMs: number): string {
    return (isSameYear(instant, nowMs) ? dayFormat : dayWithYearFormat).format(new Date(instant));
  }

  function findDayName(instant: string, nowMs: number): string | null {
    if (isSameDay(instant, nowMs)) return t('events.today');
    return isSameDay(instant, addDays(nowMs, 1)) ? t('events.tomorrow') : null;
  }

  return {
    formatDay,
    formatClockTime,
    formatMonth: instant => monthFormat.format(new Date(instant)).toLocaleUpperCase(locale),
    formatWeekday(instant, nowMs) {
      const date = new Date(instant);
      const yearPrefix = isSameYear(instant, nowMs) ? '' : `${date.getFullYear()}, `;
      return findDayName(instant, nowMs) ?? yearPrefix + weekdayFormat.format(date);
    },
    formatTimeRange({ startsAt, endsAt }) {
      const separator = isSameDay(startsAt, endsAt)
        ? '–'
        : ` – ${formatDay(endsAt, Date.parse(startsAt))} `;
      return formatClockTime(startsAt) + separator + formatClockTime(endsAt);
    },
  };
}

export function getEventFormatters(language: string): EventFormatters {
  return (formattersByLanguage[language] ??= createEventFormatters(language));
}
