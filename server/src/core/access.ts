import type { Topic } from '@grief/shared/contract/spaces';
import { can, whyNotAllowed, type Role, type SpaceAction } from '@grief/shared/roles';
import { ORPCError } from '@orpc/server';
import type { Db } from '../db/connect';
import { announce } from './events';
import { signedOut } from './procedures';

/** A stranger and a missing space get this same answer, so that nobody can tell which spaces exist. */
export function noSuchSpace(): Error {
  return new ORPCError('NOT_FOUND', {
    message: 'This family space is not available. It may have been deleted, or you may no longer be in it.',
  });
}

export async function roleIn(db: Db, userId: string, spaceId: string): Promise<Role | undefined> {
  const membership = await db
    .selectFrom('memberships')
    .select('role')
    .where('spaceId', '=', spaceId)
    .where('userId', '=', userId)
    .executeTakeFirst();
  return membership?.role;
}

/** The check that guards every read and write of a space. Gives the user's role, or refuses. */
export async function requireRole(
  db: Db,
  userId: string,
  spaceId: string,
  action: SpaceAction,
): Promise<Role> {
  const role = await roleIn(db, userId, spaceId);
  if (!role) throw noSuchSpace();
  if (can(role, action)) return role;
  throw new ORPCError('FORBIDDEN', { message: whyNotAllowed(action) });
}

/**
 * Always taken before any space's lock. It refuses an account that has been deleted meanwhile.
 * A stronger lock could deadlock with a relative's write that holds a space and refers to this user.
 */
export async function lockUser(trx: Db, userId: string): Promise<void> {
  await trx
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(signedOut);
}

/** Until the transaction ends, nobody else writes in the space, joins it or leaves it. */
export async function lockSpace(trx: Db, spaceId: string): Promise<void> {
  await trx.selectFrom('spaces').select('id').where('id', '=', spaceId).forNoKeyUpdate().execute();
}

interface Write {
  spaceId: string;
  action: SpaceAction;
  /** What the members' devices should fetch again. */
  topic: Topic;
}

/** One transaction. The role is read after the lock is taken, so a write cannot land after its author's removal. */
export function writeInSpace<T>(
  { db, user }: { db: Db; user: { id: string } },
  { spaceId, action, topic }: Write,
  work: (trx: Db, role: Role) => Promise<T>,
): Promise<T> {
  return db.transaction().execute(async (trx) => {
    await lockSpace(trx, spaceId);
    const result = await work(trx, await requireRole(trx, user.id, spaceId, action));
    await announce(trx, spaceId, topic);
    return result;
  });
}
