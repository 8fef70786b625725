import * as z from 'zod';

export const Checklist = z.object({});
export const ChecklistTick = z.object({});
