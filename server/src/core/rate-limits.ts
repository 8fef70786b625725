import { ORPCError } from '@orpc/server';
import type { Pool } from 'pg';
import { RateLimiterPostgres } from 'rate-limiter-flexible';
import type { Config } from '../config';
import { keyedHash } from './secrets';

export interface Limit {
  name: string;
  tries: number;
  minutes: number;
}

export interface RateLimits {
  /** Counts one try by `who`, across all server processes, and refuses it if it is one too many. */
  spend(limit: Limit, who: string): Promise<void>;
  /** Gives a try back, for limits that count only failures. */
  refund(limit: Limit, who: string): Promise<void>;
}

export function createRateLimits(pool: Pool, config: Config): RateLimits {
  const counters = new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    points: 1,
    duration: 1,
  });
  return {
    async spend({ name, tries, minutes }, who) {
      // Hashed, so that the table holds no email or network address.
      const count = await counters.penalty(keyedHash(config, name, who), 1, { customDuration: minutes * 60 });
      if (count.consumedPoints <= tries) return;
      const wait = Math.max(2, Math.ceil(count.msBeforeNext / 60_000));
      throw new ORPCError('TOO_MANY_REQUESTS', {
        message: `That was a lot of tries. Please wait ${wait} minutes, then try again.`,
      });
    },
    async refund({ name }, who) {
      await counters.reward(keyedHash(config, name, who));
    },
  };
}
