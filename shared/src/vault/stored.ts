import * as z from 'zod';
import { Instant } from '../dates';
import { ROLES } from '../roles';
import { Id } from '../text';

// All that the server knows of a user's vault. Nothing here opens without a key from a device.

const UserKey = z.object({
  id: Id,
  publicKey: z.string(),
  verifier: z.string(),
  retired: z.boolean(),
  /** The private key, boxed under the recovery code. */
  sheet: z.string().nullable(),
  /** Something opens with it: a document, a family's documents or a relative's spare key. */
  inUse: z.boolean(),
  createdAt: Instant,
});
export type UserKey = z.infer<typeof UserKey>;

const MemberKey = z.object({
  userId: Id,
  name: z.string(),
  keyId: Id,
  publicKey: z.string(),
  /** They had this key when they joined, or it is their first. */
  joinedWith: z.boolean(),
  /** The whole family accepts it: they joined with it as a trusted member, or a trusted key has confirmed it. */
  trusted: z.boolean(),
  /** Keys that accept it whether or not it is trusted, because they invited or confirmed it. */
  vouchedBy: z.array(Id),
  /** It has been granted the space's newest key. */
  granted: z.boolean(),
});
export type MemberKey = z.infer<typeof MemberKey>;

const VaultSpace = z.object({
  id: Id,
  title: z.string(),
  role: z.enum(ROLES),
  hasShares: z.boolean(),
  /** Some of what the user shared here is sealed to a key that they have since retired. */
  toReclaim: z.boolean(),
  /** Newest first. */
  epochs: z.array(
    z.object({
      epoch: z.int(),
      checkValue: z.string(),
      previousKey: z.string().nullable(),
      closed: z.boolean(),
    }),
  ),
  /** The user's own, newest first. */
  grants: z.array(z.object({ keyId: Id, epoch: z.int(), sealedKey: z.string(), trusted: z.boolean() })),
  /** The members who have a key, the user among them. */
  members: z.array(MemberKey),
});
export type VaultSpace = z.infer<typeof VaultSpace>;

/** A new device asking for a user key: the user's own, or that of someone whose recovery contact they are. */
const KeyRequest = z.object({
  id: Id,
  userId: Id,
  name: z.string(),
  keyId: Id,
  toContact: z.boolean(),
  answer: z.string().nullable(),
});
export type KeyRequest = z.infer<typeof KeyRequest>;

export const VaultState = z.object({
  keys: z.array(UserKey),
  contact: z.object({ userId: Id, name: z.string() }).nullable(),
  /** The contact who was named can no longer help. */
  contactLost: z.boolean(),
  requests: z.array(KeyRequest),
  spaces: z.array(VaultSpace),
});
export type VaultState = z.infer<typeof VaultState>;

export const StoredDocument = z.object({
  id: Id,
  ownerId: Id,
  ownerName: z.string(),
  /** Before encryption. */
  sizeBytes: z.int(),
  uploadedAt: Instant,
  details: z.string(),
  /** Only the owner gets this. */
  own: z.object({ keyId: Id, sealedKey: z.string() }).nullable(),
  /** Only those into the user's own spaces. A lapsed one was left behind by a new chain. */
  shares: z.array(z.object({ spaceId: Id, epoch: z.int(), boxedKey: z.string(), lapsed: z.boolean() })),
});
export type StoredDocument = z.infer<typeof StoredDocument>;

export function currentKeyOf({ keys }: VaultState): UserKey | undefined {
  return keys.find(({ retired }) => !retired);
}

export function isPrivate({ shares }: StoredDocument): boolean {
  return shares.every(({ lapsed }) => lapsed);
}

export function isSharedWith({ shares }: StoredDocument, spaceId: string): boolean {
  return shares.some((share) => share.spaceId === spaceId && !share.lapsed);
}

/** A key that is not trusted speaks only for itself, so two such keys cannot make each other trusted. */
export function accepts(ownKeyId: string, { keyId, trusted, vouchedBy }: MemberKey): boolean {
  return trusted || keyId === ownKeyId || vouchedBy.includes(ownKeyId);
}

export function awaitingGrant(members: MemberKey[], ownKeyId: string): MemberKey[] {
  return members.filter((member) => !member.granted && accepts(ownKeyId, member));
}

/** Who a new epoch is granted to. The device seals to exactly these, and the server accepts no other set. */
export function holdersOfNextEpoch(members: MemberKey[], starterKeyId: string): MemberKey[] {
  return members.filter((member) => member.granted || accepts(starterKeyId, member));
}
