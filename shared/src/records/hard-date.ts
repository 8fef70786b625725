import * as z from 'zod';

export const HardDate = z.object({});
