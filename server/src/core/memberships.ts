import { heirOf, type Role } from '@grief/shared/roles';
import type { Selectable } from 'kysely';
import type { Db } from '../db/connect';
import type { Tables } from '../db/tables';
import { lockSpace, roleIn } from './access';
import { announce } from './events';
import { closeEpoch } from './vault-epochs';

// Apart from `leaveAllSpaces`, which takes it, these all need the space's lock to be held.

export function membershipsOf(trx: Db, spaceId: string): Promise<Selectable<Tables['memberships']>[]> {
  return trx
    .selectFrom('memberships')
    .selectAll()
    .where('spaceId', '=', spaceId)
    .orderBy('joinedAt')
    .orderBy('userId')
    .execute();
}

export async function setRole(trx: Db, spaceId: string, userId: string, role: Role): Promise<void> {
  await trx
    .updateTable('memberships')
    .set({ role })
    .where('spaceId', '=', spaceId)
    .where('userId', '=', userId)
    .execute();
}

/** What removal, leaving and deleting an account have in common. */
export async function endMembership(trx: Db, spaceId: string, userId: string): Promise<void> {
  await trx.deleteFrom('memberships').where('spaceId', '=', spaceId).where('userId', '=', userId).execute();
  await trx
    .updateTable('funeralTasks')
    .set({ assigneeId: null })
    .where('spaceId', '=', spaceId)
    .where('assigneeId', '=', userId)
    .execute();
  // A former owner could otherwise come back with a code that they kept.
  await trx
    .updateTable('invites')
    .set({ status: 'revoked' })
    .where('spaceId', '=', spaceId)
    .where('createdBy', '=', userId)
    .where('status', '=', 'open')
    .execute();
  await closeEpoch(trx, spaceId);
  await announce(trx, spaceId, 'members', userId);
}

/** Takes a member out, and passes an owner's space on. Does nothing, and gives false, if it has no heir. */
export async function leaveSpace(trx: Db, spaceId: string, userId: string, role: Role): Promise<boolean> {
  const heir = role === 'owner' ? heirOf(await membershipsOf(trx, spaceId)) : null;
  if (heir === undefined) return false;
  await endMembership(trx, spaceId, userId);
  if (heir) await setRole(trx, spaceId, heir.userId, 'owner');
  return true;
}

export async function deleteSpace(trx: Db, spaceId: string): Promise<void> {
  for (const { userId } of await membershipsOf(trx, spaceId)) await announce(trx, spaceId, 'members', userId);
  await trx.deleteFrom('spaces').where('id', '=', spaceId).execute();
}

/**
 * For deleting an account: each space that the user owns passes to its heir, or is deleted if it has none.
 * Lock the user first. Spaces are locked in id order, so that relatives who go together cannot deadlock.
 */
export async function leaveAllSpaces(trx: Db, userId: string): Promise<void> {
  const joined = await trx
    .selectFrom('memberships')
    .select('spaceId')
    .where('userId', '=', userId)
    .orderBy('spaceId')
    .execute();
  for (const { spaceId } of joined) await lockSpace(trx, spaceId);
  for (const { spaceId } of joined) {
    // They may have been removed, or have inherited the space, while waiting for its lock.
    const role = await roleIn(trx, userId, spaceId);
    if (role && !(await leaveSpace(trx, spaceId, userId, role))) await deleteSpace(trx, spaceId);
  }
}
