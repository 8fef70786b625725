import { usualTitle } from '@grief/shared/contract/spaces';
import type { MemberKey, VaultSpace } from '@grief/shared/vault/stored';
import { sql, type RawBuilder } from 'kysely';
import { noSuchSpace } from '../../core/access';
import { signedIn } from '../../core/procedures';
import type { Db } from '../../db/connect';
import { inUse } from './keys';
import { openRequests } from './requests';

// Each of these is about the row of `spaces` that its query is on, so that one query can read any number of spaces.

const members = sql<MemberKey[]>`array(
  select json_build_object(
    'userId', user_id, 'name', display_name, 'keyId', key_id, 'publicKey', public_key,
    'joinedWith', joined_with, 'trusted', trusted, 'vouchedBy', vouched_by, 'granted', granted
  )
  from vault_member_keys join users on users.id = user_id
  where space_id = spaces.id and not retired order by display_name
)`;

const epochs = sql<VaultSpace['epochs']>`array(
  select json_build_object('epoch', epoch, 'checkValue', check_value, 'previousKey', previous_key, 'closed', closed)
  from vault_epochs where space_id = spaces.id order by epoch desc
)`;

const anyShares = sql<boolean>`exists (select from vault_shares where space_id = spaces.id and not lapsed)`;

function toReclaim(userId: string): RawBuilder<boolean> {
  return sql`exists (
    select from vault_keys
    join vault_documents on key_id = vault_keys.id
    join vault_shares on document_id = vault_documents.id
    where user_id = ${userId} and retired and space_id = spaces.id and not lapsed
  )`;
}

function grantsTo(userId: string): RawBuilder<VaultSpace['grants']> {
  return sql`array(
    select json_build_object('keyId', key_id, 'epoch', epoch, 'sealedKey', sealed_key, 'trusted', trusted)
    from vault_grants join vault_member_keys using (space_id, user_id, key_id)
    where space_id = spaces.id and user_id = ${userId} order by epoch desc, retired
  )`;
}

async function ofSpace<Fact>(db: Db, spaceId: string, fact: RawBuilder<Fact>): Promise<Fact> {
  const row = await db
    .selectFrom('spaces')
    .select(fact.as('fact'))
    .where('id', '=', spaceId)
    .executeTakeFirstOrThrow(noSuchSpace);
  return row.fact as Fact;
}

export function memberKeysOf(db: Db, spaceId: string): Promise<MemberKey[]> {
  return ofSpace(db, spaceId, members);
}

/** Newest first. */
export function epochsOf(db: Db, spaceId: string): Promise<VaultSpace['epochs']> {
  return ofSpace(db, spaceId, epochs);
}

export function hasShares(db: Db, spaceId: string): Promise<boolean> {
  return ofSpace(db, spaceId, anyShares);
}

async function spacesOf(db: Db, userId: string): Promise<VaultSpace[]> {
  const spaces = await db
    .selectFrom('memberships')
    .innerJoin('spaces', 'spaces.id', 'spaceId')
    .select(['id', 'title', 'name', 'role', members.as('members'), epochs.as('epochs')])
    .select([anyShares.as('hasShares'), toReclaim(userId).as('toReclaim'), grantsTo(userId).as('grants')])
    .where('userId', '=', userId)
    .orderBy('joinedAt')
    .execute();
  return spaces.map((space) => ({ ...space, title: space.title || usualTitle(space.name) }));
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
