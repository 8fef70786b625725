import type { Holder } from '@grief/shared/contract/vault';
import type { KeyRequest } from '@grief/shared/vault/stored';
import { ORPCError } from '@orpc/server';
import { signedIn, type UserContext } from '../../core/procedures';
import type { Db } from '../../db/connect';
import {
  notAHolder,
  requireCurrent,
  requireHolder,
  requireValid,
  tellDevicesOf,
  writeOwnVault,
} from './holders';
import { queueMail } from './mail';

/** Long enough for a relative who is asleep or at work. */
const LIFETIME_MS = 24 * 3_600_000;
const NEW_REQUESTS = { name: 'vault-requests', tries: 10, minutes: 60 };

interface OpenRequest extends KeyRequest {
  publicKey: string;
  /** These three are null unless the contact has been asked. */
  contactId: string | null;
  contactKeyId: string | null;
  contactCopy: string | null;
}

/** The user's own, and those that ask them as a recovery contact. */
export function openRequests(db: Db, { user, clock }: UserContext): Promise<OpenRequest[]> {
  return db
    .selectFrom('vaultRequests as request')
    .innerJoin('vaultKeys as wanted', 'wanted.id', 'request.keyId')
    .innerJoin('users', 'users.id', 'wanted.userId')
    .leftJoin('vaultContacts as copy', (join) =>
      join.onRef('copy.keyId', '=', 'wanted.id').on('toContact', '=', true),
    )
    .leftJoin('vaultKeys as contact', 'contact.id', 'copy.contactKeyId')
    .select(['request.id', 'request.keyId', 'request.publicKey', 'toContact', 'answer'])
    .select(['wanted.userId', 'displayName as name'])
    .select(['contact.userId as contactId', 'contactKeyId', 'copy.sealedKey as contactCopy'])
    .where('expiresAt', '>', clock.now().toISOString())
    .where((row) => row('wanted.userId', '=', user.id).or('contact.userId', '=', user.id))
    .orderBy('expiresAt', 'desc')
    .execute();
}

async function findRequest(db: Db, context: UserContext, id: string): Promise<OpenRequest | undefined> {
  return (await openRequests(db, context)).find((request) => request.id === id);
}

async function answerable(context: UserContext, id: string, holder: Holder): Promise<OpenRequest> {
  const request = await findRequest(context.db, context, id);
  if (!request || request.answer)
    throw new ORPCError('NOT_FOUND', { message: 'That device is no longer waiting.' });
  await requireHolder(context.db, context.user.id, holder);
  if (![request.keyId, request.contactKeyId].includes(holder.keyId)) throw notAHolder();
  return request;
}

async function tellBoth(db: Db, { userId, contactId }: OpenRequest): Promise<void> {
  await tellDevicesOf(db, userId);
  if (contactId) await tellDevicesOf(db, contactId);
}

const routes = signedIn.vault.requests;

export const requests = {
  create: routes.create.handler(async ({ context, input }) => {
    const { user, clock, limits } = context;
    await limits.spend(NEW_REQUESTS, user.id);
    await requireValid(input.publicKey);
    await writeOwnVault(context, async (trx) => {
      await requireCurrent(trx, user.id, input.keyId);
      const added = await trx
        .insertInto('vaultRequests')
        .values({ ...input, expiresAt: new Date(clock.now().getTime() + LIFETIME_MS) })
        .onConflict((conflict) => conflict.doNothing())
        .returning('id')
        .executeTakeFirst();
      const contactId = added && (await findRequest(trx, context, added.id))?.contactId;
      if (!contactId) return;
      await queueMail(trx, { kind: 'contactAsked', toId: user.id, aboutId: contactId });
      await queueMail(trx, { kind: 'helpWanted', toId: contactId, aboutId: user.id });
      await tellDevicesOf(trx, contactId);
    });
  }),

  read: routes.read.handler(async ({ context, input: { id, holder } }) => {
    const { keyId, publicKey, contactCopy } = await answerable(context, id, holder);
    return { keyId, publicKey, contactCopy: holder.keyId === keyId ? null : contactCopy };
  }),

  answer: routes.answer.handler(async ({ context, input: { id, holder, sealedKey } }) => {
    const request = await answerable(context, id, holder);
    await context.db.updateTable('vaultRequests').set({ answer: sealedKey }).where('id', '=', id).execute();
    await tellBoth(context.db, request);
  }),

  close: routes.close.handler(async ({ context, input: { id } }) => {
    const request = await findRequest(context.db, context, id);
    if (!request) return;
    await context.db.deleteFrom('vaultRequests').where('id', '=', id).execute();
    await tellBoth(context.db, request);
  }),
};
