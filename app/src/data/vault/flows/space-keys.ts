import type { Grants } from '@grief/shared/contract/vault';
import { CannotOpen, newSecretKey, type Bytes } from '@grief/shared/vault/crypto';
import {
  awaitingGrant,
  holdersOfNextEpoch,
  type MemberKey,
  type VaultSpace,
} from '@grief/shared/vault/stored';
import { checkValueOf, wraps } from '@grief/shared/vault/wraps';
import type { VaultClient } from '../client';
import type { HeldKey } from '../keyring';
import { asHolder } from './user-key';

/** By epoch. */
export type SpaceKeys = Map<number, Bytes>;

/** Every key of the space that this device can reach: those that it was granted, and each one's predecessors. */
export async function openSpaceKeys(space: VaultSpace, held: HeldKey[]): Promise<SpaceKeys> {
  const keys: SpaceKeys = new Map();
  let chained: Bytes | undefined;
  for (const { epoch, checkValue, previousKey } of space.epochs) {
    const key = chained ?? (await openGrant(space, epoch, held).catch(() => undefined));
    chained = undefined;
    if (!key || (await checkValueOf(key)) !== checkValue) continue;
    keys.set(epoch, key);
    if (previousKey)
      chained = await wraps
        .spaceKeyBefore(space.id, epoch)
        .open(key, previousKey)
        .catch(() => undefined);
  }
  return keys;
}

async function openGrant(space: VaultSpace, epoch: number, held: HeldKey[]): Promise<Bytes> {
  for (const grant of space.grants) {
    const key = grant.epoch === epoch && held.find(({ id }) => id === grant.keyId);
    if (key) return wraps.spaceKeyForMember(space.id, epoch, key.id).open(key, grant.sealedKey);
  }
  throw new CannotOpen();
}

export async function newestSpaceKey(space: VaultSpace, key: HeldKey): Promise<[epoch: number, key: Bytes]> {
  const [newest] = space.epochs;
  if (!newest) throw new CannotOpen();
  const spaceKey = await openGrant(space, newest.epoch, [key]);
  if ((await checkValueOf(spaceKey)) !== newest.checkValue) throw new CannotOpen();
  return [newest.epoch, spaceKey];
}

function grantsFor(members: MemberKey[], spaceId: string, epoch: number, spaceKey: Bytes): Promise<Grants> {
  return Promise.all(
    members.map(async ({ keyId, publicKey }) => ({
      keyId,
      sealedKey: await wraps.spaceKeyForMember(spaceId, epoch, keyId).close(publicKey, spaceKey),
    })),
  );
}

export async function grantToNewcomers({ api }: VaultClient, space: VaultSpace, key: HeldKey): Promise<void> {
  const [epoch, spaceKey] = await newestSpaceKey(space, key);
  const grants = await grantsFor(awaitingGrant(space.members, key.id), space.id, epoch, spaceKey);
  await api.vault.spaces.grant({ spaceId: space.id, holder: await asHolder(key), epoch, grants });
}

/**
 * - `rotate` makes a key that opens the one before it, so no file is touched.
 * - `begin` starts a chain in a space where nothing is shared.
 * - `abandon` starts a chain whatever is shared, for when nobody can grant the old one.
 */
export async function startEpoch(
  { api }: VaultClient,
  space: VaultSpace,
  key: HeldKey,
  how: 'rotate' | 'begin' | 'abandon',
): Promise<void> {
  const epoch = (space.epochs[0]?.epoch ?? 0) + 1;
  const spaceKey = newSecretKey();
  const [, previous] = how === 'rotate' ? await newestSpaceKey(space, key) : [];
  const holders = holdersOfNextEpoch(space.members, key.id);
  await api.vault.spaces.startEpoch({
    spaceId: space.id,
    holder: await asHolder(key),
    epoch,
    checkValue: await checkValueOf(spaceKey),
    previousKey: previous ? await wraps.spaceKeyBefore(space.id, epoch).close(spaceKey, previous) : null,
    evenIfInUse: how === 'abandon',
    grants: await grantsFor(holders, space.id, epoch, spaceKey),
  });
}
