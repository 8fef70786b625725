import * as z from 'zod';

export const TributeDraft = z.object({});
