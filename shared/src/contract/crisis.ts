import { oc } from '@orpc/contract';
import { openapi } from '@orpc/openapi';
import * as z from 'zod';

export const crisis = {
  /** How many times the server has referred someone to a helpline, by calendar year (UTC), newest first. */
  referrals: oc
    .meta(openapi({ method: 'GET', path: '/crisis/referrals' }))
    .output(z.object({ years: z.array(z.object({ year: z.int(), count: z.int() })) })),
};
