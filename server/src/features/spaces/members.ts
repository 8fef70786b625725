import { ORPCError } from '@orpc/server';
import { roleIn, writeInSpace } from '../../core/access';
import { endMembership, leaveSpace, setRole } from '../../core/memberships';
import { signedIn, type UserContext } from '../../core/procedures';
import type { Db } from '../../db/connect';

function needsAnOwner(): Error {
  return new ORPCError('CONFLICT', {
    message: 'A space needs an owner. Please hand it over to someone else first, or delete it.',
  });
}

/** Something that the owner does to another member. */
function manage(
  context: UserContext,
  { spaceId, userId }: { spaceId: string; userId: string },
  work: (trx: Db) => Promise<void>,
): Promise<void> {
  return writeInSpace(context, { spaceId, action: 'manageMembers', topic: 'members' }, async (trx) => {
    const role = await roleIn(trx, userId, spaceId);
    if (!role) throw new ORPCError('GONE', { message: 'They are no longer in this space.' });
    if (role === 'owner') throw needsAnOwner();
    await work(trx);
  });
}

export const members = {
  changeRole: signedIn.spaces.changeRole.handler(({ context, input }) =>
    manage(context, input, (trx) => setRole(trx, input.spaceId, input.userId, input.role)),
  ),

  removeMember: signedIn.spaces.removeMember.handler(({ context, input }) =>
    manage(context, input, (trx) => endMembership(trx, input.spaceId, input.userId)),
  ),

  handOver: signedIn.spaces.handOver.handler(({ context, input }) =>
    manage(context, input, async (trx) => {
      await setRole(trx, input.spaceId, context.user.id, 'editor');
      await setRole(trx, input.spaceId, input.userId, 'owner');
    }),
  ),

  leave: signedIn.spaces.leave.handler(({ context, input: { spaceId } }) =>
    writeInSpace(context, { spaceId, action: 'leave', topic: 'members' }, async (trx, role) => {
      if (!(await leaveSpace(trx, spaceId, context.user.id, role))) throw needsAnOwner();
    }),
  ),
};
