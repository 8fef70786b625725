import * as z from 'zod';

const DAY_MS = 86_400_000;

/** A calendar day, YYYY-MM-DD. It stays a string everywhere, so that no time zone can move it. */
export const Day = z.iso
  .date('Please give a day, a month and a year.')
  .refine((day) => day >= '1800', 'Please give the year in full, such as 1952.');

export const Instant = z.iso.datetime();

export const TimeOfDay = z.iso.time({ precision: -1, error: 'Please give a time, such as 14:30.' });

export const TimeZone = z.string().max(64).refine(isTimeZone, 'That is not a known time zone.');

function isTimeZone(timeZone: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}

/** The day on this device's own calendar. */
export function localDay(at: Date = new Date()): string {
  return new Date(at.getTime() - at.getTimezoneOffset() * 60_000).toISOString().slice(0, 10);
}

export function addDays(day: string, days: number): string {
  return new Date(Date.parse(day) + days * DAY_MS).toISOString().slice(0, 10);
}

/** A day that the month does not have becomes its last. */
export function addMonths(day: string, months: number): string {
  const from = new Date(day);
  const [year, month] = [from.getUTCFullYear(), from.getUTCMonth() + months];
  return new Date(Math.min(Date.UTC(year, month, from.getUTCDate()), Date.UTC(year, month + 1, 0)))
    .toISOString()
    .slice(0, 10);
}

export function daysBetween(from: string, to: string): number {
  return Math.round((Date.parse(to) - Date.parse(from)) / DAY_MS);
}

export function formatDay(
  day: string,
  parts: Intl.DateTimeFormatOptions = { day: 'numeric', month: 'long', year: 'numeric' },
  locale?: string,
): string {
  return new Date(day).toLocaleDateString(locale, { ...parts, timeZone: 'UTC' });
}

/** The day on which an instant fell, by this device's calendar. */
export function formatDayOf(instant: string, parts?: Intl.DateTimeFormatOptions): string {
  return formatDay(localDay(new Date(instant)), parts);
}

/** HH:mm as the user's own clock would show it. */
export function formatTime(time: string): string {
  return new Date(`2000-01-01T${time}Z`).toLocaleTimeString(undefined, {
    hour: 'numeric',
    minute: '2-digit',
    timeZone: 'UTC',
  });
}
