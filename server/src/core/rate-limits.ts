import { isIPv6 } from 'node:net';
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

/** One connection is given a whole IPv6 /64, and may use any address in it. An IPv4 one can come as ::ffff:1.2.3.4. */
function countedAs(who: string): string {
  if (!isIPv6(who) || who.includes('.')) return who;
  const [head = [], tail = []] = who.split('::').map((groups) => groups.split(':').filter(Boolean));
  const groups = [...head, ...Array<string>(8 - head.length - tail.length).fill('0'), ...tail];
  return groups
    .slice(0, 4)
    .map((group) => parseInt(group, 16))
    .join();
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
  // Hashed, so that the table holds no email or network address.
  const keyOf = (name: string, who: string): string => keyedHash(config, name, countedAs(who));
  return {
    async spend({ name, tries, minutes }, who) {
      const count = await counters.penalty(keyOf(name, who), 1, { customDuration: minutes * 60 });
      if (count.consumedPoints <= tries) return;
      const wait = Math.max(2, Math.ceil(count.msBeforeNext / 60_000));
      throw new ORPCError('TOO_MANY_REQUESTS', {
        message: `That was a lot of tries. Please wait ${wait} minutes, then try again.`,
      });
    },
    async refund({ name }, who) {
      await counters.reward(keyOf(name, who));
    },
  };
}
