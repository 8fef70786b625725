import * as z from 'zod';
import { Day } from '../dates';
import { line } from '../text';

/** A date that the user added. Birthdays and anniversaries come from their People. */
export const HardDate = z.object({
  label: line(80, 'Please give the day a name.'),
  date: Day,
  yearly: z.boolean(),
});
export type HardDate = z.infer<typeof HardDate>;

/** One to a user. Without it, no hard date is ever mentioned unasked. */
export const HardDateChoices = z.object({
  on: z.boolean(),
  /** The keys of dates that the user would rather not hear about. */
  leftOut: z.array(line(80)).max(500),
});
export type HardDateChoices = z.infer<typeof HardDateChoices>;
