import { newId } from '@grief/shared/ids';
import { newKeyPair } from '@grief/shared/vault/crypto';
import type { VaultState } from '@grief/shared/vault/stored';
import { fingerprintOf, wraps } from '@grief/shared/vault/wraps';
import type { VaultClient } from '../client';
import { adoptKey, asHolder, requireKey, secretOf } from './user-key';

export async function withdrawRequest({ api, keyring }: VaultClient): Promise<void> {
  const { request } = await keyring.read();
  if (!request) return;
  await keyring.change(() => ({ request: undefined }));
  await api.vault.requests.close({ id: request.id });
}

/** Asks the user's other devices, and their recovery contact too if `toContact`, for a user key. */
export async function requestKey(client: VaultClient, keyId: string, toContact: boolean): Promise<void> {
  await withdrawRequest(client);
  const request = { id: newId(), ...(await newKeyPair()) };
  await client.keyring.change(() => ({ request }));
  await client.api.vault.requests.create({ id: request.id, publicKey: request.publicKey, keyId, toContact });
}

export async function collectAnswer(client: VaultClient, state: VaultState): Promise<void> {
  const { request } = await client.keyring.read();
  const { answer, keyId } = state.requests.find(({ id }) => id === request?.id) ?? {};
  const key = state.keys.find(({ id }) => id === keyId);
  if (!request || !answer || !key) return;
  await adoptKey(client, key, await wraps.userKeyForDevice(key.id, request.id).open(request, answer));
  await withdrawRequest(client);
}

interface Review {
  fingerprint: string;
  /** Seals to the very key whose fingerprint was shown, whatever the server has said since. */
  approve(): Promise<void>;
}

export async function reviewRequest(client: VaultClient, id: string): Promise<Review> {
  const { requests, state } = client.api.vault;
  const own = await requireKey(client, await state());
  const holder = await asHolder(own);
  const { keyId, publicKey, contactCopy } = await requests.read({ id, holder });
  return {
    fingerprint: await fingerprintOf(publicKey),
    async approve() {
      const secret = contactCopy
        ? await wraps.userKeyForContact(keyId, own.id).open(own, contactCopy)
        : secretOf(own);
      const sealedKey = await wraps.userKeyForDevice(keyId, id).close(publicKey, secret);
      await requests.answer({ id, holder, sealedKey });
    },
  };
}
