import { oc } from '@orpc/contract';
import { openapi } from '@orpc/openapi';
import * as z from 'zod';

export const account = {
  /** Whom to write to about privacy. */
  operator: oc.meta(openapi({ method: 'GET', path: '/operator' })).output(z.object({ email: z.string() })),
};
