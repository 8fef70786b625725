import { ORPCError } from '@orpc/server';
import { sql } from 'kysely';
import { announce } from '../../core/events';
import { signedIn } from '../../core/procedures';
import type { Db } from '../../db/connect';
import { requireCurrent, requireHolder, requireValid, tellDevicesOf, writeOwnVault } from './holders';

const NEW_KEYS = { name: 'vault-keys', tries: 20, minutes: 60 };

/** Whether anything opens with a row of `vault_keys`. */
export const inUse = sql<boolean>`(
  exists (select from vault_documents where key_id = vault_keys.id)
  or exists (select from vault_contacts where contact_key_id = vault_keys.id)
  or exists (
    select from vault_grants join vault_shares using (space_id) where key_id = vault_keys.id and not lapsed
  )
)`.as('inUse');

/** What is wrapped to the key stays, in case it turns up. Only a relative's spare key goes. */
async function retire(trx: Db, keyId: string): Promise<void> {
  await trx.updateTable('vaultKeys').set({ retired: true }).where('id', '=', keyId).execute();
  await trx.deleteFrom('vaultRequests').where('keyId', '=', keyId).execute();
  const relatives = await trx
    .deleteFrom('vaultContacts')
    .using('vaultKeys')
    .whereRef('vaultKeys.id', '=', 'keyId')
    .where('contactKeyId', '=', keyId)
    .returning('userId')
    .execute();
  for (const { userId } of relatives) await tellDevicesOf(trx, userId);
}

const create = signedIn.vault.keys.create.handler(async ({ context, input }) => {
  const { replaces, evenIfInUse, ...key } = input;
  const userId = context.user.id;
  await context.limits.spend(NEW_KEYS, userId);
  await requireValid(key.publicKey);
  return writeOwnVault(context, async (trx) => {
    const known = await trx
      .selectFrom('vaultKeys')
      .select('userId')
      .where('id', '=', key.id)
      .executeTakeFirst();
    if (known) return { created: known.userId === userId };
    const current = await trx
      .selectFrom('vaultKeys')
      .select(['id', inUse])
      .where((row) => row.and({ userId, retired: false }))
      .executeTakeFirst();
    if ((current?.id ?? null) !== replaces || (current?.inUse && !evenIfInUse)) return { created: false };

    if (current) await retire(trx, current.id);
    await trx
      .insertInto('vaultKeys')
      .values({ ...key, userId, isFirst: !current, createdAt: context.clock.now() })
      .execute();
    const joined = await trx
      .selectFrom('memberships')
      .select('spaceId')
      .where('userId', '=', userId)
      .execute();
    for (const { spaceId } of joined) await announce(trx, spaceId, 'vault');
    return { created: true };
  });
});

const setSheet = signedIn.vault.keys.setSheet.handler(({ context, input: { holder, boxedKey } }) =>
  writeOwnVault(context, async (trx) => {
    await requireHolder(trx, context.user.id, holder);
    await requireCurrent(trx, context.user.id, holder.keyId);
    await trx.updateTable('vaultKeys').set({ sheet: boxedKey }).where('id', '=', holder.keyId).execute();
  }),
);

/** The locks keep the relative from leaving or changing key before the copy is stored, and so escaping its deletion. */
async function requireRelative(trx: Db, userId: string, theirKeyId: string): Promise<void> {
  const relative = await trx
    .selectFrom('vaultKeys')
    .innerJoin('memberships as theirs', 'theirs.userId', 'vaultKeys.userId')
    .innerJoin('memberships as own', 'own.spaceId', 'theirs.spaceId')
    .select('vaultKeys.id')
    .where((row) => row.and({ id: theirKeyId, retired: false, 'own.userId': userId }))
    .where('theirs.userId', '!=', userId)
    .forShare()
    .executeTakeFirst();
  if (!relative)
    throw new ORPCError('CONFLICT', {
      message: 'They cannot be your recovery contact just now. Please choose again.',
    });
}

const setContact = signedIn.vault.keys.setContact.handler(({ context, input: { holder, contact } }) =>
  writeOwnVault(context, async (trx) => {
    const { keyId } = holder;
    await requireHolder(trx, context.user.id, holder);
    await requireCurrent(trx, context.user.id, keyId);
    if (contact) await requireRelative(trx, context.user.id, contact.keyId);
    await trx
      .updateTable('vaultKeys')
      .set({ namedContact: contact !== null })
      .where('id', '=', keyId)
      .execute();
    await trx.deleteFrom('vaultContacts').where('keyId', '=', keyId).execute();
    if (!contact) return;
    await trx
      .insertInto('vaultContacts')
      .values({ keyId, contactKeyId: contact.keyId, sealedKey: contact.sealedKey })
      .execute();
  }),
);

export const keys = { create, setSheet, setContact };
