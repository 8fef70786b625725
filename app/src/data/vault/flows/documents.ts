import type { Bytes } from '@grief/shared/vault/crypto';
import { Details } from '@grief/shared/vault/details';
import { typeOf } from '@grief/shared/vault/file-check';
import type { StoredDocument, VaultState } from '@grief/shared/vault/stored';
import { closeDetails, openDetails, wraps } from '@grief/shared/vault/wraps';
import { checked, PlainError } from '../../api';
import type { VaultClient } from '../client';
import type { HeldKey } from '../keyring';
import { openSpaceKeys, type SpaceKeys } from './space-keys';

/** A document whose key and details have been opened. It is only ever held in memory. */
export interface VaultDocument extends StoredDocument, Details {
  fileKey: Bytes;
}

export interface Shelf {
  documents: VaultDocument[];
  /** This device has no key that leads to these. */
  locked: StoredDocument[];
  /** These have the right key, and have been changed since they were stored. */
  damaged: StoredDocument[];
}

async function openFileKey(
  { id, own, shares }: StoredDocument,
  held: HeldKey[],
  spaceKeys: Map<string, SpaceKeys>,
): Promise<Bytes | undefined> {
  const key = held.find((each) => each.id === own?.keyId);
  if (own && key) return wraps.fileKeyForOwner(id, key.id).open(key, own.sealedKey);
  for (const { spaceId, epoch, boxedKey } of shares) {
    const spaceKey = spaceKeys.get(spaceId)?.get(epoch);
    if (spaceKey) return wraps.fileKeyForSpace(id, spaceId, epoch).open(spaceKey, boxedKey);
  }
}

/** Needs no network. What `known` holds from an earlier list is opened again only if it has changed. */
export async function openShelf(
  state: VaultState,
  stored: StoredDocument[],
  keys: HeldKey[],
  known: VaultDocument[] = [],
): Promise<Shelf> {
  const earlier = new Map(known.map((document) => [document.id, document]));
  const spaceKeys = new Map<string, SpaceKeys>();
  for (const space of state.spaces) spaceKeys.set(space.id, await openSpaceKeys(space, keys));

  async function open(document: StoredDocument): Promise<VaultDocument | 'locked'> {
    const before = earlier.get(document.id);
    if (before?.details === document.details) return { ...before, ...document };
    const fileKey = before?.fileKey ?? (await openFileKey(document, keys, spaceKeys));
    if (!fileKey) return 'locked';
    return { ...document, ...(await openDetails(document.id, fileKey, document.details)), fileKey };
  }
  const results = await Promise.all(stored.map((document) => open(document).catch(() => 'damaged' as const)));
  return {
    documents: results.filter((result) => typeof result === 'object'),
    locked: stored.filter((_, index) => results[index] === 'locked'),
    damaged: stored.filter((_, index) => results[index] === 'damaged'),
  };
}

export async function fetchShelf(client: VaultClient): Promise<Shelf> {
  // In this order, so that no share names an epoch newer than the state.
  const stored = await client.api.vault.documents.list();
  return openShelf(await client.api.vault.state(), stored, (await client.keyring.read()).keys);
}

export async function download(client: VaultClient, { id, fileKey, type }: VaultDocument): Promise<Bytes> {
  const response = await client.fetch(`/api/vault/documents/${id}/contents`);
  if (response.status === 404) throw new PlainError('This document is no longer available.');
  if (!response.ok) throw new Error(`The server answered ${response.status}`);
  const boxed = new Uint8Array(await response.arrayBuffer());
  const bytes = await wraps
    .contents(id)
    .open(fileKey, boxed)
    .catch(() => undefined);
  // The type is checked again because a relative's device made the first check.
  if (bytes && typeOf(bytes) === type) return bytes;
  throw new PlainError('Cannot open this document, because it is damaged. It will need to be added again.');
}

export async function describe(
  { api }: VaultClient,
  document: VaultDocument,
  changes: Partial<Details>,
): Promise<void> {
  const { id, fileKey } = document;
  const details = await closeDetails(id, fileKey, checked(Details, { ...document, ...changes }));
  await api.vault.documents.describe({ id, details });
}
