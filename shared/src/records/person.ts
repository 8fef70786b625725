import * as z from 'zod';
import { Day, daysBetween, Instant, localDay } from '../dates';
import { Id, line } from '../text';

/** Who the person was to the user. */
export const RELATIONSHIPS = {
  partner: 'My partner or spouse',
  parent: 'My parent',
  child: 'My child',
  baby: 'My baby',
  sibling: 'My brother or sister',
  grandparent: 'My grandparent',
  friend: 'My friend',
  other: 'Someone else',
} as const;
export type Relationship = keyof typeof RELATIONSHIPS;

/** The name may be empty, and a stillborn baby's death may fall on or before the day of birth. */
export const Person = z.object({
  name: line(120),
  relationship: z.enum(Object.keys(RELATIONSHIPS) as Relationship[]).nullable(),
  birthDate: Day.nullable(),
  deathDate: Day.nullable(),
  photoId: Id.nullable(),
  createdAt: Instant,
});
export type Person = z.infer<typeof Person>;

const PREGNANCY_DAYS = 300;
const PastDay = Day.refine((day) => day <= localDay(), 'That day has not come yet. Please check the date.');

/** Also catches slips of the finger. Only forms use it, because a device's today may not be the server's. */
export const PersonForm = Person.extend({
  birthDate: PastDay.nullable(),
  deathDate: PastDay.nullable(),
}).refine(
  ({ birthDate, deathDate }) =>
    !birthDate || !deathDate || daysBetween(deathDate, birthDate) <= PREGNANCY_DAYS,
  { path: ['deathDate'], error: 'This is long before the day they were born. Please check both dates.' },
);
