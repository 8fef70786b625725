import type { Role } from '@grief/shared/roles';
import { ORPCError } from '@orpc/server';
import { announce } from '../../core/events';
import { membershipsOf } from '../../core/memberships';
import type { UserContext } from '../../core/procedures';
import { trustsNewcomer } from '../../core/vault-trust';
import type { Db } from '../../db/connect';

const MAX_SPACES = 30;
const MAX_MEMBERS = 100;

/** Makes the caller a member. Needs the user's lock and the space's. */
export async function admit(
  trx: Db,
  { user, clock }: UserContext,
  spaceId: string,
  { role, vouchedBy }: { role: Role; vouchedBy: string | null },
): Promise<void> {
  const joined = await trx
    .selectFrom('memberships')
    .select('spaceId')
    .where('userId', '=', user.id)
    .execute();
  if (joined.length >= MAX_SPACES) {
    throw new ORPCError('CONFLICT', {
      message: `You can be in up to ${MAX_SPACES} family spaces. Please leave one first.`,
    });
  }
  if ((await membershipsOf(trx, spaceId)).length >= MAX_MEMBERS) {
    throw new ORPCError('CONFLICT', {
      message: `This space is full: it has ${MAX_MEMBERS} members. Please tell the person who invited you.`,
    });
  }
  const trusted = await trustsNewcomer(trx, spaceId, vouchedBy);
  await trx
    .insertInto('memberships')
    .values({ spaceId, userId: user.id, role, trusted, vouchedBy, joinedAt: clock.now() })
    .execute();
  await announce(trx, spaceId, 'members');
}
