import { INVITE_DAYS, usualTitle, type InviteStatus } from '@grief/shared/contract/spaces';
import { ORPCError } from '@orpc/server';
import type { Selectable } from 'kysely';
import { lockSpace, lockUser, roleIn } from '../../core/access';
import { signedIn, type UserContext } from '../../core/procedures';
import type { Db } from '../../db/connect';
import type { Tables } from '../../db/tables';
import { admit } from './admit';
import { statusOf } from './invites';
import { readSpace } from './read';

type InviteRow = Selectable<Tables['invites']>;

const GUESSES_PER_ACCOUNT = { name: 'invite-guesses-per-account', tries: 10, minutes: 30 };
const GUESSES_PER_IP = { name: 'invite-guesses-per-ip', tries: 40, minutes: 30 };

const WHY_NOT: Partial<Record<InviteStatus, string>> = {
  used: 'This invitation was already used. Each one lets in one person.',
  revoked: 'This invitation was revoked, so it no longer works.',
  expired: `This invitation has expired. Each one lasts ${INVITE_DAYS} days.`,
};

function spent(status: InviteStatus): Error {
  return new ORPCError('GONE', { message: `${WHY_NOT[status]} Please ask for a new one.` });
}

function unknownCode(): Error {
  return new ORPCError('NOT_FOUND', {
    message: 'We could not find an invitation with that code. Please check it and try again.',
  });
}

function readInvite(db: Db, code: string): Promise<InviteRow> {
  return db.selectFrom('invites').selectAll().where('code', '=', code).executeTakeFirstOrThrow(unknownCode);
}

/** A try is counted first and given back if the code exists, so that guesses made at once cannot outrun the limit. */
async function tryCode({ db, limits, user, request }: UserContext, code: string): Promise<InviteRow> {
  await limits.spend(GUESSES_PER_ACCOUNT, user.id);
  await limits.spend(GUESSES_PER_IP, request.ip);
  const invite = await readInvite(db, code);
  await Promise.all([limits.refund(GUESSES_PER_ACCOUNT, user.id), limits.refund(GUESSES_PER_IP, request.ip)]);
  return invite;
}

export const joining = {
  previewInvite: signedIn.spaces.previewInvite.handler(async ({ context, input }) => {
    const { db, user, clock } = context;
    const { spaceId, role, ...invite } = await tryCode(context, input.code);
    const status = statusOf(invite, clock.now());
    const memberOf = (await roleIn(db, user.id, spaceId)) ? spaceId : null;
    if (status !== 'open' && !memberOf) throw spent(status);

    const { title, name, invitedBy } = await db
      .selectFrom('spaces')
      .leftJoin('users', (join) => join.on('users.id', '=', invite.createdBy))
      .select(['title', 'name', 'displayName as invitedBy'])
      .where('spaces.id', '=', spaceId)
      .executeTakeFirstOrThrow(unknownCode);
    return { title: title || usualTitle(name), name, invitedBy: invitedBy ?? '', role, status, memberOf };
  }),

  join: signedIn.spaces.join.handler(async ({ context, input: { code } }) => {
    const { db, user, clock } = context;
    const { spaceId } = await tryCode(context, code);
    return db.transaction().execute(async (trx) => {
      await lockUser(trx, user.id);
      await lockSpace(trx, spaceId);
      // A member spends no code, which also makes a retry harmless.
      if (await roleIn(trx, user.id, spaceId)) return readSpace(trx, user.id, spaceId);

      const now = clock.now();
      const redeemed = await trx
        .updateTable('invites')
        .set({ status: 'used', usedBy: user.id })
        .where('code', '=', code)
        .where('status', '=', 'open')
        .where('expiresAt', '>', now.toISOString())
        .returning(['role', 'vouchedBy'])
        .executeTakeFirst();
      if (!redeemed) throw spent(statusOf(await readInvite(trx, code), now));
      await admit(trx, context, spaceId, redeemed);
      return readSpace(trx, user.id, spaceId);
    });
  }),
};
