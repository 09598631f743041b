/** The time zone of due dates, of the current year and of times in mail. */
export const TURKEY_TIME_ZONE = 'Europe/Istanbul';
