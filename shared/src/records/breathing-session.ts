import * as z from 'zod';

export const BreathingSession = z.object({});
