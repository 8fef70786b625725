import { usualTitle } from '@grief/shared/contract/spaces';
import type { MemberKey, VaultSpace } from '@grief/shared/vault/stored';
import { signedIn } from '../../core/procedures';
import type { Db } from '../../db/connect';
import { inUse } from './keys';
import { openRequests } from './requests';

export function memberKeysOf(db: Db, spaceId: string): Promise<MemberKey[]> {
  return db
    .selectFrom('vaultMemberKeys')
    .innerJoin('users', 'users.id', 'userId')
    .select(['userId', 'displayName as name', 'keyId', 'publicKey', 'trusted', 'granted'])
    .where((row) => row.and({ spaceId, retired: false }))
    .orderBy('displayName')
    .execute();
}

/** Newest first. */
export function epochsOf(db: Db, spaceId: string): Promise<VaultSpace['epochs']> {
  return db
    .selectFrom('vaultEpochs')
    .select(['epoch', 'checkValue', 'previousKey', 'closed'])
    .where('spaceId', '=', spaceId)
    .orderBy('epoch', 'desc')
    .execute();
}

export async function hasShares(db: Db, spaceId: string): Promise<boolean> {
  const share = await db
    .selectFrom('vaultShares')
    .select('documentId')
    .where((row) => row.and({ spaceId, lapsed: false }))
    .limit(1)
    .executeTakeFirst();
  return share !== undefined;
}

async function toReclaim(db: Db, spaceId: string, userId: string): Promise<boolean> {
  const share = await db
    .selectFrom('vaultKeys')
    .innerJoin('vaultDocuments', 'keyId', 'vaultKeys.id')
    .innerJoin('vaultShares', 'documentId', 'vaultDocuments.id')
    .select('documentId')
    .where((row) => row.and({ userId, retired: true, spaceId, lapsed: false }))
    .limit(1)
    .executeTakeFirst();
  return share !== undefined;
}

function grantsOf(db: Db, spaceId: string, userId: string): Promise<VaultSpace['grants']> {
  return db
    .selectFrom('vaultGrants as given')
    .innerJoin('vaultMemberKeys as member', (join) =>
      join.onRef('member.keyId', '=', 'given.keyId').onRef('member.spaceId', '=', 'given.spaceId'),
    )
    .select(['given.keyId', 'epoch', 'sealedKey', 'trusted'])
    .where('given.spaceId', '=', spaceId)
    .where('given.userId', '=', userId)
    .orderBy('epoch', 'desc')
    .orderBy('retired')
    .execute();
}

async function spacesOf(db: Db, userId: string): Promise<VaultSpace[]> {
  const joined = await db
    .selectFrom('memberships')
    .innerJoin('spaces', 'spaces.id', 'spaceId')
    .select(['id', 'title', 'name', 'role'])
    .where('userId', '=', userId)
    .orderBy('joinedAt')
    .execute();
  const spaces: VaultSpace[] = [];
  for (const space of joined) {
    spaces.push({
      ...space,
      title: space.title || usualTitle(space.name),
      hasShares: await hasShares(db, space.id),
      toReclaim: await toReclaim(db, space.id, userId),
      epochs: await epochsOf(db, space.id),
      grants: await grantsOf(db, space.id, userId),
      members: await memberKeysOf(db, space.id),
    });
  }
  return spaces;
}

/** Read as one snapshot: a device that saw half of a rotation would think that it had lost its grant. */
export const state = signedIn.vault.state.handler(({ context }) =>
  context.db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (trx) => {
      const keys = await trx
        .selectFrom('vaultKeys')
        .selectAll()
        .select(inUse)
        .where('userId', '=', context.user.id)
        .orderBy('createdAt', 'desc')
        .execute();
      const current = keys.find(({ retired }) => !retired);
      const contact =
        current &&
        (await trx
          .selectFrom('vaultContacts')
          .innerJoin('vaultKeys', 'vaultKeys.id', 'contactKeyId')
          .innerJoin('users', 'users.id', 'userId')
          .select(['userId', 'displayName as name'])
          .where('keyId', '=', current.id)
          .executeTakeFirst());
      return {
        keys,
        contact: contact ?? null,
        contactLost: Boolean(current?.namedContact) && !contact,
        requests: await openRequests(trx, context),
        spaces: await spacesOf(trx, context.user.id),
      };
    }),
);
