import type { TFunction } from 'i18next';
import { addDays, isSameDay, isSameYear, MINUTE_MS, type Timestamp } from './dates';

const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;

export interface Formatters {
  /** 2418 → "2.418" */
  formatNumber: (value: number) => string;
  /** 4.26 → "4,3" */
  formatRating: (rating: number) => string;
  /** 0.8 → "%80" */
  formatPercent: (fraction: number) => string;
  /** "şimdi", "12 dk", "1 sa", "Dün", "6 Eki" or "6 Eki 2025" */
  formatRelativeTime: (timestamp: Timestamp, now?: Date) => string;
  /** For a sentence: "az önce", "12 dakika önce", "1 saat önce", "dün" or a date */
  formatTimeAgo: (timestamp: Timestamp, now?: Date) => string;
  /** "2027-10-12" → "12 Ekim 2027", in every time zone */
  formatCalendarDate: (isoDate: string) => string;
  /** "20.00", in the device's time zone */
  formatClockTime: (timestamp: Timestamp) => string;
}

export function getIntlLocale(language: string): string {
  return language === 'en' ? 'en-GB' : 'tr-TR';
}

/** Creates the number and date formatters of `language`; `t` must translate into that language. */
export function createFormatters(language: string, t: TFunction): Formatters {
  const locale = getIntlLocale(language);
  const numberFormat = new Intl.NumberFormat(locale);
  const ratingFormat = new Intl.NumberFormat(locale, { minimumFractionDigits: 1 });
  const percentFormat = new Intl.NumberFormat(locale, { style: 'percent' });
  const dayMonthFormat = new Intl.DateTimeFormat(locale, { day: 'numeric', month: 'short' });
  const shortDateFormat = new Intl.DateTimeFormat(locale, {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
  });
  const calendarDateFormat = new Intl.DateTimeFormat(locale, {
    day: 'numeric',
    month: 'long',
    year: 'numeric',
    timeZone: 'UTC',
  });

  function formatElapsedTime(
    keyPrefix: 'common.time' | 'common.timeAgo',
    timestamp: Timestamp,
    now = new Date(),
  ): string {
    const date = new Date(timestamp);
    const elapsedMs = now.getTime() - date.getTime();
    if (elapsedMs < MINUTE_MS) return t(`${keyPrefix}.now`);
    if (elapsedMs < HOUR_MS) {
      return t(`${keyPrefix}.minutes`, { count: Math.floor(elapsedMs / MINUTE_MS) });
    }
    if (elapsedMs < DAY_MS) {
      return t(`${keyPrefix}.hours`, { count: Math.floor(elapsedMs / HOUR_MS) });
    }
    if (isSameDay(date, addDays(now, -1))) return t(`${keyPrefix}.yesterday`);
    return (isSameYear(date, now) ? dayMonthFormat : shortDateFormat).format(date);
  }

  function formatClockTime(timestamp: Timestamp): string {
    const date = new Date(timestamp);
    return t('common.time.clock', {
      hours: String(date.getHours()).padStart(2, '0'),
      minutes: String(date.getMinutes()).padStart(2, '0'),
    });
  }

  return {
    formatNumber: value => numberFormat.format(value),
    // Round before formatting: Intl implementations differ in how they round a half.
    formatRating: rating => ratingFormat.format(Math.round(rating * 10) / 10),
    formatPercent: fraction => percentFormat.format(fraction),
    formatRelativeTime: (timestamp, now) => formatElapsedTime('common.time', timestamp, now),
    formatTimeAgo: (timestamp, now) => formatElapsedTime('common.timeAgo', timestamp, now),
    formatCalendarDate: isoDate => calendarDateFormat.format(new Date(`${isoDate}T00:00:00Z`)),
    formatClockTime,
  };
}
