import { formatDay } from '@grief/shared/dates';
import { RELATIONSHIPS, type Person } from '@grief/shared/records/person';
import { useMemo } from 'react';
import { useRecords } from './records/hooks';
import type { Saved } from './records/shelf';
import type { InWords } from './unsaved-notice';

/** The people whom the user remembers, in the order that they were added. */
export function usePeople(): Saved<'person'>[] | undefined {
  const people = useRecords('person');
  return useMemo(
    () => people && [...people].sort((a, b) => (a.data.createdAt < b.data.createdAt ? -1 : 1)),
    [people],
  );
}

export function blankPerson(): Person {
  return {
    name: '',
    relationship: null,
    birthDate: null,
    deathDate: null,
    photoId: null,
    createdAt: new Date().toISOString(),
  };
}

/** A heading for someone whose name may not have been given. */
export function nameOf({ name, relationship }: Person): string {
  if (name) return name;
  return relationship && relationship !== 'other' ? RELATIONSHIPS[relationship] : 'Someone I remember';
}

/** The details that a Person and a space both have. */
export function lifeInWords(life: Omit<Person, 'relationship' | 'createdAt'>): InWords {
  return {
    name: ['Their name', life.name],
    photoId: ['Their photo', life.photoId && 'a different one'],
    birthDate: ['The day they were born', life.birthDate && formatDay(life.birthDate)],
    deathDate: ['The day they died', life.deathDate && formatDay(life.deathDate)],
  };
}

export function mostRecentLoss(people: Saved<'person'>[]): Saved<'person'> | undefined {
  return [...people].sort((a, b) => (b.data.deathDate ?? '').localeCompare(a.data.deathDate ?? ''))[0];
}
