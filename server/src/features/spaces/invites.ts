import { randomInt } from 'node:crypto';
import { INVITE_DAYS, type Invite, type InviteStatus } from '@grief/shared/contract/spaces';
import type { Holder } from '@grief/shared/contract/vault';
import { ORPCError } from '@orpc/server';
import { requireRole, writeInSpace } from '../../core/access';
import { signedIn } from '../../core/procedures';
import type { Services } from '../../core/services';
import { holdsKey, isTrustedIn } from '../../core/vault-trust';
import type { Db } from '../../db/connect';

const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const MAX_OPEN = 100;
/** Spent ones are kept, so that their codes can say why they no longer work. */
const MAX_KEPT = 300;

export function statusOf(
  { status, expiresAt }: Pick<Invite, 'status' | 'expiresAt'>,
  now: Date,
): InviteStatus {
  return status === 'open' && new Date(expiresAt) <= now ? 'expired' : status;
}

function linkTo(appUrl: string, code: string): string {
  return `${appUrl}/join/${code}`;
}

/** Newest first. */
async function readInvites({ clock, appUrl }: Services, db: Db, spaceId: string): Promise<Invite[]> {
  const rows = await db
    .selectFrom('invites')
    .leftJoin('users', 'users.id', 'usedBy')
    .select(['invites.id', 'code', 'role', 'forName', 'status', 'expiresAt', 'displayName as usedByName'])
    .where('spaceId', '=', spaceId)
    .orderBy('expiresAt', 'desc')
    .execute();
  return rows.map((row) => ({ ...row, link: linkTo(appUrl, row.code), status: statusOf(row, clock.now()) }));
}

async function makeRoom(trx: Db, spaceId: string, existing: Invite[]): Promise<void> {
  if (existing.filter(({ status }) => status === 'open').length >= MAX_OPEN) {
    throw new ORPCError('CONFLICT', {
      message: `There are ${MAX_OPEN} invitations waiting already. Please revoke one first.`,
    });
  }
  const oldestSpent = existing.findLast(({ status }) => status !== 'open');
  if (existing.length >= MAX_KEPT && oldestSpent)
    await trx.deleteFrom('invites').where('spaceId', '=', spaceId).where('id', '=', oldestSpent.id).execute();
}

/** A device with no vault key can invite too, so a wrong one counts as none. */
async function keyShown(db: Db, userId: string, holder: Holder | undefined): Promise<string | null> {
  return holder && (await holdsKey(db, userId, holder)) ? holder.keyId : null;
}

/**
 * Whoever reads a code can use it, and may have had nothing more than the owner's mailbox. So unless their key is
 * trusted, no other key vouches for the open invitations from now on. Call it after the read, to cover all of it.
 */
async function noteCodesSeen(db: Db, spaceId: string, keyId: string | null): Promise<void> {
  if (await isTrustedIn(db, spaceId, keyId)) return;
  await db
    .updateTable('invites')
    .set({ vouchedBy: null })
    .where((row) => row.and({ spaceId, status: 'open' }))
    .where('vouchedBy', 'is distinct from', keyId)
    .execute();
}

export const invites = {
  listInvites: signedIn.spaces.listInvites.handler(async ({ context, input: { spaceId, holder } }) => {
    const { db, user } = context;
    await requireRole(db, user.id, spaceId, 'manageMembers');
    const all = await readInvites(context, db, spaceId);
    await noteCodesSeen(db, spaceId, await keyShown(db, user.id, holder));
    return all;
  }),

  createInvite: signedIn.spaces.createInvite.handler(({ context, input: { holder, ...input } }) =>
    writeInSpace(
      context,
      { spaceId: input.spaceId, action: 'manageMembers', topic: 'invites' },
      async (trx) => {
        const now = context.clock.now();
        const existing = await readInvites(context, trx, input.spaceId);
        const repeated = existing.find(({ id }) => id === input.id);
        const vouchedBy = await keyShown(trx, context.user.id, holder);
        if (repeated) {
          await noteCodesSeen(trx, input.spaceId, vouchedBy);
          return repeated;
        }

        await makeRoom(trx, input.spaceId, existing);
        const made = await trx
          .insertInto('invites')
          .values({
            ...input,
            code: Array.from({ length: 8 }, () => ALPHABET[randomInt(ALPHABET.length)]).join(''),
            expiresAt: new Date(now.getTime() + INVITE_DAYS * 86_400_000),
            createdBy: context.user.id,
            vouchedBy,
          })
          .returningAll()
          .executeTakeFirstOrThrow();
        return { ...made, link: linkTo(context.appUrl, made.code), usedByName: null };
      },
    ),
  ),

  revokeInvite: signedIn.spaces.revokeInvite.handler(({ context, input: { spaceId, id } }) =>
    writeInSpace(context, { spaceId, action: 'manageMembers', topic: 'invites' }, async (trx) => {
      const invite = (await readInvites(context, trx, spaceId)).find((each) => each.id === id);
      if (invite?.status === 'used') {
        throw new ORPCError('CONFLICT', {
          message: 'That invitation was already used. You can remove the person from the members instead.',
        });
      }
      await trx
        .updateTable('invites')
        .set({ status: 'revoked' })
        .where('spaceId', '=', spaceId)
        .where('id', '=', id)
        .execute();
    }),
  ),
};
