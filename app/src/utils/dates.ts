// Calendar arithmetic and conversions in the device's time zone.

export const MINUTE_MS = 60_000;

/** An ISO 8601 string, milliseconds since the epoch, or a Date. */
export type Timestamp = string | number | Date;

/** Keeps the clock time across a change to or from summer time. */
export function addDays(timestamp: Timestamp, dayCount: number): Date {
  const date = new Date(timestamp);
  date.setDate(date.getDate() + dayCount);
  return date;
}

export function isSameYear(left: Timestamp, right: Timestamp): boolean {
  return new Date(left).getFullYear() === new Date(right).getFullYear();
}

export function isSameDay(left: Timestamp, right: Timestamp): boolean {
  const leftDate = new Date(left);
  const rightDate = new Date(right);
  return (
    leftDate.getDate() === rightDate.getDate() &&
    leftDate.getMonth() === rightDate.getMonth() &&
    leftDate.getFullYear() === rightDate.getFullYear()
  );
}

function joinPadded(parts: number[], separator: string): string {
  return parts.map(part => String(part).padStart(2, '0')).join(separator);
}

/** Returns `YYYY-MM-DD`. */
export function toCalendarDate(date: Date): string {
  return joinPadded([date.getFullYear(), date.getMonth() + 1, date.getDate()], '-');
}

/** Returns `HH:mm`. */
export function toTimeOfDay(date: Date): string {
  return joinPadded([date.getHours(), date.getMinutes()], ':');
}

export function isTimeOfDay(value: string): boolean {
  return value.includes(':');
}

export function toLocalDate(calendarDate: string, time: string): Date {
  return new Date(`${calendarDate}T${time}`);
}
