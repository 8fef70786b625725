const DAY_MS = 86_400_000;

/** What the calendar and the clock say in a time zone at an instant. */
export function wallClock(at: Date, timeZone: string): { day: string; time: string } {
  const digits = '2-digit';
  const written = new Intl.DateTimeFormat('en-US', {
    timeZone,
    hourCycle: 'h23',
    year: 'numeric',
    month: digits,
    day: digits,
    hour: digits,
    minute: digits,
  }).format(at);
  const [month, day, year, hour, minute] = written.split(/\D+/);
  return { day: `${year}-${month}-${day}`, time: `${hour}:${minute}` };
}

function asIfUtc({ day, time }: { day: string; time: string }): number {
  const [year = 0, month = 1, ...rest] = `${day}-${time}`.split(/[-:]/).map(Number);
  return Date.UTC(year, month - 1, ...rest);
}

/**
 * The instant when a zone's clocks show `time` (HH:mm) on `day`. As in calendar files, a time that comes twice
 * is the first of the two, and one that the clocks skip moves on with them.
 */
export function instantOf(day: string, time: string, timeZone: string): Date {
  const wanted = asIfUtc({ day, time });
  const shownAt = (instant: number): number => asIfUtc(wallClock(new Date(instant), timeZone));
  const withOffsetAt = (instant: number): number => wanted - (shownAt(instant) - instant);
  const before = withOffsetAt(wanted - DAY_MS);
  const after = withOffsetAt(wanted + DAY_MS);
  return new Date(shownAt(before) !== wanted && shownAt(after) === wanted ? after : before);
}

/** "America/New_York" as people say it: "New York". */
export function placeOfZone(timeZone: string): string {
  return timeZone.replace(/.*\//, '').replace(/_/g, ' ');
}
