import { useMemo } from 'react';
import { usePreferences } from '../../context/PreferencesContext';
import { getIntlLocale } from '../../utils/formatters';

interface CalendarFormatters {
  /** "2027-10-07" → "7 Eki" */
  formatDayMonth: (calendarDate: string) => string;
  /** 0 → "Ocak" */
  formatMonthName: (monthIndex: number) => string;
}

export function useCalendarFormatters(): CalendarFormatters {
  const { locale } = usePreferences();
  return useMemo(() => {
    const createFormat = (options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat =>
      new Intl.DateTimeFormat(getIntlLocale(locale), { ...options, timeZone: 'UTC' });
    const dayMonthFormat = createFormat({ day: 'numeric', month: 'short' });
    const monthFormat = createFormat({ month: 'long' });
    return {
      formatDayMonth: calendarDate => dayMonthFormat.format(Date.parse(calendarDate)),
      formatMonthName: monthIndex => monthFormat.format(Date.UTC(2000, monthIndex)),
    };
  }, [locale]);
}
