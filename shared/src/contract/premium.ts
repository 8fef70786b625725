import { oc } from '@orpc/contract';
import { openapi } from '@orpc/openapi';
import * as z from 'zod';
import { Instant } from '../dates';

export const StoreName = z.enum(['apple', 'google']);
export type StoreName = z.infer<typeof StoreName>;

const PremiumStatus = z.object({
  premium: z.boolean(),
  /** One that the store will charge for again, or else the one that runs longest. */
  subscription: z.object({ store: StoreName, until: Instant.nullable(), renews: z.boolean() }).nullable(),
  /** The stores whose purchases this server can verify. The app sells through no other. */
  stores: z.array(StoreName),
  productIds: z.array(z.string()),
});
export type PremiumStatus = z.infer<typeof PremiumStatus>;

export const premium = {
  status: oc.meta(openapi({ method: 'GET', path: '/premium' })).output(PremiumStatus),
  claim: oc
    .meta(openapi({ method: 'POST', path: '/premium/purchases' }))
    .input(
      z.object({
        store: StoreName,
        token: z.string().regex(/^\w[\w.-]{0,19999}$/, 'That is not a receipt from the store.'),
      }),
    )
    .output(PremiumStatus),
  /** Asks the stores again about the user's purchases. */
  refresh: oc.meta(openapi({ method: 'POST', path: '/premium/refresh' })).output(PremiumStatus),
};
