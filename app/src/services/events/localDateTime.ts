// Pickers show local time. These conversions use local fields, so no offset applies.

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
