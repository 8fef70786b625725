import { oc } from '@orpc/contract';
import { openapi } from '@orpc/openapi';
import * as z from 'zod';
import { Id } from '../text';
import { StoredDocument, VaultState } from '../vault/stored';

const PublicKey = z.base64().length(88);
const Hash = z.base64().length(44);
const WrappedKey = z.base64().min(1).max(400);
const BoxedDetails = z.base64().min(1).max(2000);

/** A sign-in alone changes no keys: the device must also show that it holds one of the user's. */
export const Holder = z.object({ keyId: Id, proof: Hash });
export type Holder = z.infer<typeof Holder>;

const Grants = z
  .array(z.object({ keyId: Id, sealedKey: WrappedKey }))
  .min(1)
  .max(500);
export type Grants = z.infer<typeof Grants>;

const Epoch = z.int32().min(1);
export const REWRAP_BATCH = 200;

const keys = {
  /** Adds nothing unless `replaces` names the current key, or is null and there is none. */
  create: oc
    .meta(openapi({ method: 'POST', path: '/vault/keys' }))
    .input(
      z.object({
        id: Id,
        publicKey: PublicKey,
        verifier: Hash,
        replaces: Id.nullable(),
        /** The user has agreed to go without what the old key opens. */
        evenIfInUse: z.boolean(),
      }),
    )
    .output(z.object({ created: z.boolean() })),
  setSheet: oc
    .meta(openapi({ method: 'PUT', path: '/vault/sheet' }))
    .input(z.object({ holder: Holder, boxedKey: WrappedKey })),
  setContact: oc
    .meta(openapi({ method: 'PUT', path: '/vault/contact' }))
    .input(z.object({ holder: Holder, contact: z.object({ keyId: Id, sealedKey: WrappedKey }).nullable() })),
};

const requests = {
  create: oc
    .meta(openapi({ method: 'POST', path: '/vault/requests' }))
    .input(z.object({ id: Id, keyId: Id, publicKey: PublicKey, toContact: z.boolean() })),
  /** Only a key holder learns the public key, so nobody else can search for one with the same fingerprint. */
  read: oc
    .meta(openapi({ method: 'POST', path: '/vault/requests/{id}/read' }))
    .input(z.object({ id: Id, holder: Holder }))
    .output(z.object({ keyId: Id, publicKey: PublicKey, contactCopy: WrappedKey.nullable() })),
  answer: oc
    .meta(openapi({ method: 'POST', path: '/vault/requests/{id}/answer' }))
    .input(z.object({ id: Id, holder: Holder, sealedKey: WrappedKey })),
  close: oc.meta(openapi({ method: 'DELETE', path: '/vault/requests/{id}' })).input(z.object({ id: Id })),
};

const spaces = {
  /** Without `previousKey`, it starts a new chain. */
  startEpoch: oc.meta(openapi({ method: 'POST', path: '/spaces/{spaceId}/vault/epochs' })).input(
    z.object({
      spaceId: Id,
      holder: Holder,
      epoch: Epoch,
      checkValue: Hash,
      previousKey: WrappedKey.nullable(),
      /** The owner has agreed that what was shared on the old chain must be shared again. */
      evenIfInUse: z.boolean(),
      grants: Grants,
    }),
  ),
  grant: oc
    .meta(openapi({ method: 'POST', path: '/spaces/{spaceId}/vault/grants' }))
    .input(z.object({ spaceId: Id, holder: Holder, epoch: Epoch, grants: Grants })),
  confirmKey: oc
    .meta(openapi({ method: 'POST', path: '/spaces/{spaceId}/vault/confirmations' }))
    .input(z.object({ spaceId: Id, holder: Holder, keyId: Id })),
  /** Emails the relatives whose devices could grant the user the space's key. */
  remind: oc
    .meta(openapi({ method: 'POST', path: '/spaces/{spaceId}/vault/reminders' }))
    .input(z.object({ spaceId: Id })),
  share: oc
    .meta(openapi({ method: 'PUT', path: '/spaces/{spaceId}/vault/shares/{id}' }))
    .input(z.object({ spaceId: Id, id: Id, holder: Holder, epoch: Epoch, boxedKey: WrappedKey })),
  unshare: oc
    .meta(openapi({ method: 'DELETE', path: '/spaces/{spaceId}/vault/shares/{id}' }))
    .input(z.object({ spaceId: Id, id: Id })),
};

const documents = {
  list: oc.meta(openapi({ method: 'GET', path: '/vault/documents' })).output(z.array(StoredDocument)),
  /** Makes a private document of the uploaded file with this id. */
  create: oc
    .meta(openapi({ method: 'POST', path: '/vault/documents' }))
    .input(z.object({ id: Id, keyId: Id, sealedKey: WrappedKey, details: BoxedDetails })),
  describe: oc
    .meta(openapi({ method: 'PATCH', path: '/vault/documents/{id}' }))
    .input(z.object({ id: Id, details: BoxedDetails })),
  remove: oc.meta(openapi({ method: 'DELETE', path: '/vault/documents/{id}' })).input(z.object({ id: Id })),
  /** Moves documents that the holder's key can open, itself or through a space, to the current key. */
  rewrap: oc.meta(openapi({ method: 'POST', path: '/vault/rewrap' })).input(
    z.object({
      holder: Holder,
      keyId: Id,
      documents: z.array(z.object({ id: Id, sealedKey: WrappedKey })).max(REWRAP_BATCH),
    }),
  ),
};

export const vault = {
  state: oc.meta(openapi({ method: 'GET', path: '/vault' })).output(VaultState),
  keys,
  requests,
  spaces,
  documents,
};
