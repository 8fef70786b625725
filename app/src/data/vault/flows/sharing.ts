import type { Holder } from '@grief/shared/contract/vault';
import type { VaultSpace, VaultState } from '@grief/shared/vault/stored';
import { wraps } from '@grief/shared/vault/wraps';
import { PlainError } from '../../api';
import type { VaultClient } from '../client';
import { grantedKey, sharingKey, waitingFor } from '../standing';
import type { VaultDocument } from './documents';
import { newestSpaceKey, startEpoch } from './space-keys';
import { ignoreConflict, MAX_ROUNDS } from './tend';
import { asHolder, ensureKey, requireKey } from './user-key';

function spaceIn(state: VaultState, spaceId: string): VaultSpace {
  const space = state.spaces.find(({ id }) => id === spaceId);
  if (!space) throw new PlainError('You are no longer in that family space.');
  return space;
}

/** Shares, and gives true, or else takes the step that must come first. */
async function tryToShare(
  client: VaultClient,
  { id, fileKey }: VaultDocument,
  spaceId: string,
): Promise<boolean> {
  const state = await client.api.vault.state();
  const space = spaceIn(state, spaceId);
  const key = grantedKey(space, (await client.keyring.read()).keys);
  if (key && !space.epochs[0]?.closed) {
    const [epoch, spaceKey] = await newestSpaceKey(space, key);
    const boxedKey = await wraps.fileKeyForSpace(id, spaceId, epoch).close(spaceKey, fileKey);
    await client.api.vault.spaces.share({ spaceId, id, epoch, boxedKey, holder: await asHolder(key) });
    return true;
  }
  if (key) await startEpoch(client, space, key, 'rotate');
  else if (!space.hasShares) await startEpoch(client, space, await requireKey(client, state), 'begin');
  else {
    const who = waitingFor(space, client.userId) || "the space's owner";
    throw new PlainError(`You can share with this family once ${who} has let you in to its documents.`);
  }
  return false;
}

export async function share(client: VaultClient, document: VaultDocument, spaceId: string): Promise<void> {
  for (let round = 0; round < MAX_ROUNDS; round++) {
    if (await tryToShare(client, document, spaceId).catch(ignoreConflict)) return;
  }
  throw new PlainError("That wasn't shared, because the family was changing just then. Please try again.");
}

export async function restartSharing(client: VaultClient, spaceId: string): Promise<void> {
  const key = await ensureKey(client);
  await startEpoch(client, spaceIn(await client.api.vault.state(), spaceId), key, 'abandon');
}

/** The user has checked that a changed key, or a newcomer's, is really a relative's. It is then granted unasked. */
export async function confirmMember(client: VaultClient, spaceId: string, keyId: string): Promise<void> {
  const [state, { keys }] = await Promise.all([client.api.vault.state(), client.keyring.read()]);
  const key = sharingKey(spaceIn(state, spaceId), keys) ?? (await requireKey(client, state));
  await client.api.vault.spaces.confirmKey({ spaceId, keyId, holder: await asHolder(key) });
}

/** Goes with making or reading invitations. They work without it, but each newcomer then needs confirming. */
export async function asInviter({ keyring }: VaultClient): Promise<{ holder?: Holder }> {
  const key = (await keyring.read().catch(() => undefined))?.keys[0];
  return key ? { holder: await asHolder(key) } : {};
}
