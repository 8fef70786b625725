import * as z from 'zod';
import { Instant } from '../dates';

export const BreathingSession = z.object({
  pattern: z.enum(['box', '478', 'paced']),
  /** The length that was chosen, however soon it was stopped. */
  minutes: z.literal([1, 3, 5]),
  completed: z.boolean(),
  at: Instant,
});
export type BreathingSession = z.infer<typeof BreathingSession>;
