import type { Letter } from '@grief/shared/records/writing';
import { nameOf } from '../../data/people';
import type { Saved } from '../../data/records/shelf';

/** "To Tom" or "To my baby". A letter whose Person has been removed is addressed to nobody. */
export function addressOf({ personId }: Letter, people: Saved<'person'>[] | undefined): string | undefined {
  const person = people?.find(({ id }) => id === personId)?.data;
  if (!person) return undefined;
  return `To ${person.name || nameOf(person).replace(/^./, (first) => first.toLowerCase())}`;
}
