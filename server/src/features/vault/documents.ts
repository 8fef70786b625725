import { BOX_OVERHEAD, MAX_DOCUMENT_BYTES, MAX_DOCUMENTS } from '@grief/shared/vault/limits';
import { ORPCError } from '@orpc/server';
import { sql } from 'kysely';
import { announce } from '../../core/events';
import { ownFile } from '../../core/files';
import { signedIn, type UserContext } from '../../core/procedures';
import type { Db } from '../../db/connect';
import { requireCurrent, requireHolder, writeOwnVault } from './holders';
import { readableDocuments } from './readable';

export function noSuchDocument(): Error {
  return new ORPCError('NOT_FOUND', { message: 'This document is no longer available.' });
}

async function isOwn(db: Db, ownerId: string, id: string): Promise<boolean> {
  const row = await db
    .selectFrom('vaultDocuments')
    .select('id')
    .where((row) => row.and({ id, ownerId }))
    .executeTakeFirst();
  return row !== undefined;
}

/** Changes one of the user's documents, and tells the spaces that it is shared with. */
function changeOwn(context: UserContext, id: string, change: (trx: Db) => Promise<unknown>): Promise<void> {
  return writeOwnVault(context, async (trx) => {
    if (!(await isOwn(trx, context.user.id, id))) throw noSuchDocument();
    const shares = await trx
      .selectFrom('vaultShares')
      .select('spaceId')
      .where('documentId', '=', id)
      .execute();
    for (const { spaceId } of shares) await announce(trx, spaceId, 'vault');
    await change(trx);
  });
}

async function requireRoom(trx: Db, ownerId: string, fileId: string): Promise<void> {
  const size = (await ownFile(trx, ownerId, fileId, 'vault')).size - BOX_OVERHEAD;
  if (size < 1 || size > MAX_DOCUMENT_BYTES)
    throw new ORPCError('BAD_REQUEST', {
      message: 'The vault takes files of up to 25 MB that are not empty.',
    });
  const { count } = await trx
    .selectFrom('vaultDocuments')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('ownerId', '=', ownerId)
    .executeTakeFirstOrThrow();
  if (count < MAX_DOCUMENTS) return;
  throw new ORPCError('PAYLOAD_TOO_LARGE', {
    message: `The vault holds up to ${MAX_DOCUMENTS.toLocaleString('en')} documents. Please delete some to make room.`,
  });
}

const routes = signedIn.vault.documents;

export const documents = {
  list: routes.list.handler(({ context }) => readableDocuments(context.db, context.user.id)),

  create: routes.create.handler(({ context, input }) =>
    writeOwnVault(context, async (trx) => {
      const ownerId = context.user.id;
      if (await isOwn(trx, ownerId, input.id)) return;
      await requireRoom(trx, ownerId, input.id);
      await requireCurrent(trx, ownerId, input.keyId);
      await trx
        .insertInto('vaultDocuments')
        .values({ ...input, ownerId })
        .execute();
    }),
  ),

  describe: routes.describe.handler(({ context, input: { id, details } }) =>
    changeOwn(context, id, (trx) =>
      trx.updateTable('vaultDocuments').set({ details }).where('id', '=', id).execute(),
    ),
  ),

  remove: routes.remove.handler(({ context, input: { id } }) =>
    changeOwn(context, id, (trx) => trx.deleteFrom('files').where('id', '=', id).execute()),
  ),

  rewrap: routes.rewrap.handler(({ context, input: { holder, keyId, documents: wraps } }) =>
    writeOwnVault(context, async (trx) => {
      await requireHolder(trx, context.user.id, holder);
      await requireCurrent(trx, context.user.id, keyId);
      await sql`
        update vault_documents set key_id = ${keyId}, sealed_key = wrap."sealedKey"
        from json_to_recordset(${JSON.stringify(wraps)}) as wrap (id uuid, "sealedKey" text)
        where vault_documents.id = wrap.id and owner_id = ${context.user.id} and (
          key_id = ${holder.keyId} or exists (
            select from vault_shares join vault_member_keys as member using (space_id)
            where document_id = wrap.id and not lapsed and member.key_id = ${holder.keyId} and granted
          )
        )`.execute(trx);
    }),
  ),
};
