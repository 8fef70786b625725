import * as z from 'zod';
import { line } from '../text';

export const CarePlanItem = z.object({
  /** Counted from the day that the account was made, starting at 1. */
  week: z.int(),
  order: z.int(),
  text: line(200, 'Please write what you would like to add.'),
  source: z.enum(['generated', 'manual']),
  /** The suggestion that it came from, which knows the tool to open. */
  suggestionId: line(80).nullable(),
  done: z.boolean(),
});
export type CarePlanItem = z.infer<typeof CarePlanItem>;
