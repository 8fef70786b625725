import type { Grants, Holder } from '@grief/shared/contract/vault';
import { awaitingGrant, holdersOfNextEpoch, type MemberKey } from '@grief/shared/vault/stored';
import { ORPCError } from '@orpc/server';
import { requireRole, writeInSpace } from '../../core/access';
import { membershipsOf } from '../../core/memberships';
import { signedIn } from '../../core/procedures';
import type { Db } from '../../db/connect';
import type { Tables } from '../../db/tables';
import { outOfDate, requireHolder } from './holders';
import { queueMail } from './mail';
import { epochsOf, hasShares, memberKeysOf } from './state';

const REMINDERS = { name: 'vault-reminders', tries: 1, minutes: 24 * 60 };

/** Where the key that a device holds stands in a space. */
export async function standingOf(
  trx: Db,
  spaceId: string,
  userId: string,
  holder: Holder,
): Promise<{ retired: boolean; trusted: boolean; granted: boolean }> {
  await requireHolder(trx, userId, holder);
  return trx
    .selectFrom('vaultMemberKeys')
    .select(['retired', 'trusted', 'granted'])
    .where((row) => row.and({ spaceId, keyId: holder.keyId }))
    .executeTakeFirstOrThrow();
}

/** Refuses grants that do not cover exactly these members. */
async function storeGrants(
  trx: Db,
  spaceId: string,
  epoch: number,
  grants: Grants,
  members: MemberKey[],
): Promise<void> {
  const rows = members.flatMap(({ userId, keyId }) => {
    const grant = grants.find((each) => each.keyId === keyId);
    return grant ? { ...grant, spaceId, userId, epoch } : [];
  });
  if (rows.length !== members.length || rows.length !== grants.length) throw outOfDate();
  await trx
    .insertInto('vaultGrants')
    .values(rows)
    .onConflict((conflict) =>
      conflict
        .columns(['keyId', 'spaceId'])
        .doUpdateSet(({ ref }) => ({ epoch, sealedKey: ref('excluded.sealedKey') })),
    )
    .execute();
}

async function storeConfirmation(trx: Db, confirmation: Tables['vaultConfirmations']): Promise<void> {
  await trx
    .insertInto('vaultConfirmations')
    .values(confirmation)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

const routes = signedIn.vault.spaces;

export const startEpoch = routes.startEpoch.handler(({ context, input }) => {
  const { spaceId, holder, epoch, checkValue, previousKey } = input;
  const userId = context.user.id;
  return writeInSpace(
    context,
    { spaceId, action: previousKey ? 'read' : 'shareDocument', topic: 'vault' },
    async (trx) => {
      const { granted, retired } = await standingOf(trx, spaceId, userId, holder);
      const [newest] = await epochsOf(trx, spaceId);
      if (epoch !== (newest?.epoch ?? 0) + 1) throw outOfDate();
      if (previousKey ? !(granted && newest?.closed) : retired) throw outOfDate();

      if (!previousKey && (await hasShares(trx, spaceId))) {
        if (!input.evenIfInUse) throw outOfDate();
        await requireRole(trx, userId, spaceId, 'manageMembers');
        await trx.updateTable('vaultShares').set({ lapsed: true }).where('spaceId', '=', spaceId).execute();
      }
      await trx.insertInto('vaultEpochs').values({ spaceId, epoch, checkValue, previousKey }).execute();
      const holders = holdersOfNextEpoch(await memberKeysOf(trx, spaceId), holder.keyId);
      await storeGrants(trx, spaceId, epoch, input.grants, holders);
      // Someone alone has nobody to confirm their key, and no other key holds the new epoch.
      if ((await membershipsOf(trx, spaceId)).length === 1)
        await storeConfirmation(trx, { spaceId, userId, keyId: holder.keyId, onlyFor: null });
    },
  );
});

export const grant = routes.grant.handler(({ context, input: { spaceId, holder, epoch, grants } }) =>
  writeInSpace(context, { spaceId, action: 'read', topic: 'vault' }, async (trx) => {
    const { granted } = await standingOf(trx, spaceId, context.user.id, holder);
    const [newest] = await epochsOf(trx, spaceId);
    if (!granted || newest?.epoch !== epoch) throw outOfDate();
    await storeGrants(
      trx,
      spaceId,
      epoch,
      grants,
      awaitingGrant(await memberKeysOf(trx, spaceId), holder.keyId),
    );
  }),
);

export const confirmKey = routes.confirmKey.handler(({ context, input: { spaceId, holder, keyId } }) =>
  writeInSpace(context, { spaceId, action: 'read', topic: 'vault' }, async (trx) => {
    const { trusted } = await standingOf(trx, spaceId, context.user.id, holder);
    const { userId } = (await memberKeysOf(trx, spaceId)).find((member) => member.keyId === keyId) ?? {};
    if (!userId) throw outOfDate();
    if (userId === context.user.id && !trusted)
      throw new ORPCError('FORBIDDEN', { message: 'A relative needs to confirm that this is you.' });
    await storeConfirmation(trx, { spaceId, userId, keyId, onlyFor: trusted ? null : holder.keyId });
  }),
);

export const remind = routes.remind.handler(async ({ context: { db, user, limits }, input: { spaceId } }) => {
  await requireRole(db, user.id, spaceId, 'read');
  const members = await memberKeysOf(db, spaceId);
  const own = members.find(({ userId }) => userId === user.id);
  if (!own || own.granted) return;
  await limits.spend(REMINDERS, `${spaceId} ${own.keyId} ${own.trusted}`);
  const kind = own.trusted ? 'grantWanted' : 'confirmationWanted';
  for (const { userId } of members.filter(({ granted }) => granted))
    await queueMail(db, { kind, toId: userId, aboutId: user.id });
});
