import type { Tables } from '../db/tables';
import type { RequestContext } from './procedures';
import { randomToken } from './secrets';

type Purpose = Tables['challenges']['purpose'];

export const CHALLENGE_MS = 10 * 60_000;
const CHALLENGES_PER_IP = { name: 'challenges-per-ip', tries: 120, minutes: 60 };

/** A random value for a passkey or for Apple to sign, so that what they sign cannot be used again. */
export async function issueChallenge(
  { db, clock, limits, request }: RequestContext,
  purpose: Purpose,
  userId: string | null = null,
): Promise<string> {
  await limits.spend(CHALLENGES_PER_IP, request.ip);
  const value = randomToken();
  const expiresAt = new Date(clock.now().getTime() + CHALLENGE_MS);
  await db.insertInto('challenges').values({ value, purpose, userId, expiresAt }).execute();
  return value;
}

/** True for one caller only, however many race. */
export async function spendChallenge(
  { db, clock }: RequestContext,
  value: string,
  purpose: Purpose,
  userId: string | null = null,
): Promise<boolean> {
  const { numDeletedRows } = await db
    .deleteFrom('challenges')
    .where('value', '=', value)
    .where('purpose', '=', purpose)
    .where('userId', 'is not distinct from', userId)
    .where('expiresAt', '>', clock.now().toISOString())
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}
