import { addMonths } from './dates';
import type { HardDate } from './records/hard-date';
import type { Person } from './records/person';

export interface Occasion {
  /** The same from year to year. For a date that the user added, its record's id. */
  key: string;
  title: string;
  /** When it next falls. Null for a single day that has gone by. */
  day: string | null;
}

/** In a year with no 29 February, it falls on the 28th. */
function nextYearly(date: string, from: string, leastYears: number): string {
  const years = Math.max(leastYears, parseInt(from) - parseInt(date));
  const day = addMonths(date, 12 * years);
  return day >= from ? day : addMonths(date, 12 * (years + 1));
}

function occasionsOf(id: string, { name, birthDate, deathDate }: Person, today: string): Occasion[] {
  const whose = name ? `${name}'s` : 'their';
  // A baby who died on or before the day of their birth has the one day.
  const dates = [
    { key: `${id}/birthday`, title: name ? `${whose} birthday` : 'Their birthday', date: birthDate },
    {
      key: `${id}/anniversary`,
      title: `The anniversary of ${whose} death`,
      date: birthDate && deathDate && deathDate <= birthDate ? null : deathDate,
    },
  ];
  return dates.flatMap(({ date, ...occasion }) =>
    date ? { ...occasion, day: nextYearly(date, today, 1) } : [],
  );
}

/** Every hard date, soonest first. */
export function listOccasions(
  people: { id: string; data: Person }[],
  added: { id: string; data: HardDate }[],
  today: string,
): Occasion[] {
  return [
    ...people.flatMap(({ id, data }) => occasionsOf(id, data, today)),
    ...added.map(({ id, data: { label, date, yearly } }) => ({
      key: id,
      title: label,
      day: yearly ? nextYearly(date, today, 0) : date >= today ? date : null,
    })),
  ].sort((a, b) => (a.day ?? 'never').localeCompare(b.day ?? 'never'));
}
