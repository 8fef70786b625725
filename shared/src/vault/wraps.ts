import {
  box,
  CannotOpen,
  digest,
  fromBase64,
  seal,
  toBase64,
  toJsonBytes,
  unbox,
  unseal,
  type Bytes,
  type Context,
  type KeyPair,
} from './crypto';
import { Details } from './details';

// Everything that the vault locks, and the context that binds each to its place. This is the stored format.

interface Wrap<Lock, Key, Stored = string> {
  close(lock: Lock, data: Bytes): Promise<Stored>;
  open(key: Key, stored: Stored): Promise<Bytes>;
}

function boxed(...context: Context): Wrap<Bytes, Bytes> {
  return {
    close: async (key, data) => toBase64(await box(key, data, context)),
    open: (key, stored) => unbox(key, fromBase64(stored), context),
  };
}

function sealed(...context: Context): Wrap<string, KeyPair> {
  return {
    close: (publicKey, data) => seal(publicKey, data, context),
    open: (pair, stored) => unseal(pair, stored, context),
  };
}

export const wraps = {
  contents: (documentId: string): Wrap<Bytes, Bytes, Bytes> => ({
    close: (key, data) => box(key, data, ['contents', documentId]),
    open: (key, stored) => unbox(key, stored, ['contents', documentId]),
  }),
  /** Never leaves the device on which it was typed. */
  unsavedDetails: (documentId: string) => boxed('unsaved details', documentId),
  fileKeyForOwner: (documentId: string, keyId: string) => sealed('file key for owner', documentId, keyId),
  fileKeyForSpace: (documentId: string, spaceId: string, epoch: number) =>
    boxed('file key for space', documentId, spaceId, epoch),
  spaceKeyForMember: (spaceId: string, epoch: number, keyId: string) =>
    sealed('space key for member', spaceId, epoch, keyId),
  spaceKeyBefore: (spaceId: string, epoch: number) => boxed('space key before', spaceId, epoch),
  userKeyForSheet: (keyId: string) => boxed('user key for sheet', keyId),
  userKeyForContact: (keyId: string, contactKeyId: string) =>
    sealed('user key for contact', keyId, contactKeyId),
  userKeyForDevice: (keyId: string, requestId: string) => sealed('user key for device', keyId, requestId),
};

export function closeDetails(documentId: string, fileKey: Bytes, details: Details): Promise<string> {
  return boxed('details', documentId).close(fileKey, toJsonBytes(details));
}

export async function openDetails(documentId: string, fileKey: Bytes, stored: string): Promise<Details> {
  const opened = await boxed('details', documentId).open(fileKey, stored);
  try {
    return Details.parse(JSON.parse(new TextDecoder().decode(opened)));
  } catch (cause) {
    // A relative's device wrote this, and the server could not check it.
    throw new CannotOpen(undefined, { cause });
  }
}

/** Lets a device tell that the space key it was granted is the one that the others hold. */
export async function checkValueOf(spaceKey: Bytes): Promise<string> {
  return toBase64(await digest(['space key check', toBase64(spaceKey)]));
}

/** Shows the server that a device holds a user key, and tells it nothing about that key. */
export async function proofOf(privateKey: string): Promise<string> {
  return toBase64(await digest(['user key proof', privateKey]));
}

/** What the server keeps of a proof. */
export async function verifierOf(proof: string): Promise<string> {
  return toBase64(await digest(['user key verifier', proof]));
}

/** Eight digits that two people can compare over the telephone. */
export async function fingerprintOf(publicKey: string): Promise<string> {
  const hash = new DataView((await digest(['fingerprint', publicKey])).buffer);
  return [0, 4].map((offset) => String(hash.getUint32(offset) % 10_000).padStart(4, '0')).join(' ');
}
