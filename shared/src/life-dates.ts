import { formatDay } from './dates';
import type { Person } from './records/person';

/** Their dates in words. A baby who died at or before birth has the one date. */
export function datesOf(
  { birthDate, deathDate }: Pick<Person, 'birthDate' | 'deathDate'>,
  locale?: string,
): string | undefined {
  const inWords = (day: string): string => formatDay(day, undefined, locale);
  if (birthDate && deathDate)
    return deathDate <= birthDate ? inWords(birthDate) : `${inWords(birthDate)} to ${inWords(deathDate)}`;
  if (deathDate) return `Died ${inWords(deathDate)}`;
  return birthDate ? `Born ${inWords(birthDate)}` : undefined;
}
