import { localDay } from '@grief/shared/dates';

const PARTS = { weekday: 'long', day: 'numeric', month: 'long', timeZone: 'UTC' } as const;
// Making a formatter takes far longer than using one, and a list names many days.
const formats: Partial<Record<'thisYear' | 'otherYear', Intl.DateTimeFormat>> = {};

/** "Friday 8 January", with the year unless it is this one. */
export function dayName(day: string): string {
  const format = day.startsWith(localDay().slice(0, 4))
    ? (formats.thisYear ??= new Intl.DateTimeFormat(undefined, PARTS))
    : (formats.otherYear ??= new Intl.DateTimeFormat(undefined, { ...PARTS, year: 'numeric' }));
  return format.format(new Date(day));
}
