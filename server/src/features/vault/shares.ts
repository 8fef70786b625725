import { accepts } from '@grief/shared/vault/stored';
import { ORPCError } from '@orpc/server';
import { writeInSpace } from '../../core/access';
import { signedIn } from '../../core/procedures';
import { noSuchDocument } from './documents';
import { standingOf } from './epochs';
import { outOfDate } from './holders';
import { epochsOf, memberKeysOf } from './state';

export const share = signedIn.vault.spaces.share.handler(({ context, input }) => {
  const { spaceId, id, holder, epoch, boxedKey } = input;
  const ownerId = context.user.id;
  return writeInSpace(context, { spaceId, action: 'shareDocument', topic: 'vault' }, async (trx) => {
    await trx
      .selectFrom('vaultDocuments')
      .select('id')
      .where((row) => row.and({ id, ownerId }))
      .forKeyShare()
      .executeTakeFirstOrThrow(noSuchDocument);
    const { granted } = await standingOf(trx, spaceId, ownerId, holder);
    const [newest] = await epochsOf(trx, spaceId);
    if (!granted || newest?.epoch !== epoch || newest.closed) throw outOfDate();

    // Whoever starts a chain knows its key. They may have had nothing more than a relative's mailbox.
    const stranger = (await memberKeysOf(trx, spaceId)).find(
      (member) => member.granted && !accepts(holder.keyId, member) && member.userId !== ownerId,
    );
    if (stranger) {
      const doubt = stranger.joinedWith
        ? `your family invited ${stranger.name}`
        : `${stranger.name}'s new phone or computer is really theirs`;
      throw new ORPCError('PRECONDITION_FAILED', {
        message: `Before you share, please confirm that ${doubt}.`,
      });
    }

    const wrap = { epoch, boxedKey, lapsed: false };
    await trx
      .insertInto('vaultShares')
      .values({ documentId: id, spaceId, ownerId, ...wrap })
      .onConflict((conflict) => conflict.columns(['documentId', 'spaceId']).doUpdateSet(wrap))
      .execute();
  });
});

/** Someone who has since been made a viewer can still take their own document back. */
export const unshare = signedIn.vault.spaces.unshare.handler(({ context, input: { spaceId, id } }) =>
  writeInSpace(context, { spaceId, action: 'read', topic: 'vault' }, async (trx) => {
    await trx
      .deleteFrom('vaultShares')
      .where((row) => row.and({ documentId: id, spaceId, ownerId: context.user.id }))
      .execute();
  }),
);
