import * as z from 'zod';
import { Day } from '../dates';
import { Id, line } from '../text';

/** Places with their own law on deaths. A device's region cannot tell the United Kingdom's three apart. */
const Jurisdiction = z.enum([
  'england-wales',
  'scotland',
  'northern-ireland',
  'ireland',
  'united-states',
  'canada',
  'australia',
  'new-zealand',
  'elsewhere',
]);
export type Jurisdiction = z.infer<typeof Jurisdiction>;

export const Circumstance = z.enum([
  'quickBurial',
  'investigation',
  'stillbirth',
  'child',
  'partner',
  'pensionAge',
]);
export type Circumstance = z.infer<typeof Circumstance>;

/** The events from which deadlines are counted. */
export const StartingEvent = z.enum(['death', 'birth', 'goAhead', 'reference', 'funeral']);
export type StartingEvent = z.infer<typeof StartingEvent>;

/** What the user has told the checklist about one death. */
export const Checklist = z.object({
  diedIn: Jurisdiction,
  livedIn: Jurisdiction,
  circumstances: z.array(Circumstance).max(6),
  days: z.partialRecord(StartingEvent, Day.nullable()),
  hiddenFromHome: z.boolean(),
});
export type Checklist = z.infer<typeof Checklist>;

/** A record to each step, so that ticks made on two devices both stand. */
export const ChecklistTick = z.object({ checklistId: Id, stepId: line(80), done: z.boolean() });
