import { REWRAP_BATCH } from '@grief/shared/contract/vault';
import { isSharedWith } from '@grief/shared/vault/stored';
import { wraps } from '@grief/shared/vault/wraps';
import type { VaultClient } from '../client';
import type { HeldKey } from '../keyring';
import { fetchShelf, type VaultDocument } from './documents';
import { asHolder, ensureKey } from './user-key';

// After starting again, the user's documents are still sealed to a retired key. These move them to the new one.

async function rewrap(
  { api }: VaultClient,
  all: VaultDocument[],
  openedBy: HeldKey,
  current: HeldKey,
): Promise<void> {
  const holder = await asHolder(openedBy);
  for (let start = 0; start < all.length; start += REWRAP_BATCH) {
    const documents = await Promise.all(
      all.slice(start, start + REWRAP_BATCH).map(async ({ id, fileKey }) => ({
        id,
        sealedKey: await wraps.fileKeyForOwner(id, current.id).close(current.publicKey, fileKey),
      })),
    );
    await api.vault.documents.rewrap({ holder, keyId: current.id, documents });
  }
}

/** For when a retired key has turned up. */
export async function bringBack(client: VaultClient): Promise<void> {
  const current = await ensureKey(client);
  const { documents } = await fetchShelf(client);
  for (const old of (await client.keyring.read()).keys.filter(({ id }) => id !== current.id)) {
    const sealedToIt = documents.filter(({ own }) => own?.keyId === old.id);
    await rewrap(client, sealedToIt, old, current);
  }
}

/** For those that came back through a space's key. Otherwise unsharing one, or leaving, would lose it again. */
export async function reclaimShares(client: VaultClient, spaceId: string, current: HeldKey): Promise<void> {
  const { documents } = await fetchShelf(client);
  const returned = documents.filter(
    (each) => each.own && each.own.keyId !== current.id && isSharedWith(each, spaceId),
  );
  await rewrap(client, returned, current, current);
}
