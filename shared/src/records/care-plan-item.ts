import * as z from 'zod';

export const CarePlanItem = z.object({});
