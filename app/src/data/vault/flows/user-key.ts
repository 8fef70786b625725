import type { Holder } from '@grief/shared/contract/vault';
import { newId } from '@grief/shared/ids';
import { fromBase64, newKeyPair, toBase64, type Bytes } from '@grief/shared/vault/crypto';
import { givesKnownAnswers } from '@grief/shared/vault/known-answers';
import { currentKeyOf, type UserKey, type VaultState } from '@grief/shared/vault/stored';
import { proofOf, verifierOf } from '@grief/shared/vault/wraps';
import { PlainError } from '../../api';
import type { VaultClient } from '../client';
import type { HeldKey } from '../keyring';
import { heldCurrentKey } from '../standing';

let tested: Promise<boolean> | undefined;

export async function testCryptography(): Promise<void> {
  if (await (tested ??= givesKnownAnswers().catch(() => false))) return;
  throw new PlainError('This device cannot lock documents safely. Please update it, or use another one.');
}

export async function asHolder({ id, privateKey }: HeldKey): Promise<Holder> {
  return { keyId: id, proof: await proofOf(privateKey) };
}

export function secretOf({ privateKey }: HeldKey): Bytes {
  return fromBase64(privateKey);
}

export async function requireKey({ keyring }: VaultClient, state: VaultState): Promise<HeldKey> {
  const key = heldCurrentKey(state, (await keyring.read()).keys);
  if (!key) throw new PlainError('Your vault is locked on this device. Please unlock it first.');
  return key;
}

/** Keeps a user key that came from a sheet or another device, once it is known to be the right one. */
export async function adoptKey({ keyring }: VaultClient, key: UserKey, secret: Bytes): Promise<void> {
  const held = { id: key.id, publicKey: key.publicKey, privateKey: toBase64(secret) };
  if ((await verifierOf(await proofOf(held.privateKey))) !== key.verifier)
    throw new PlainError("That didn't unlock your vault. Please try another way.");
  await keyring.change(({ keys }) => ({ keys: [held, ...keys.filter(({ id }) => id !== key.id)] }));
}

/** Of two devices that try at once, one wins and the other throws its key away. */
export async function makeKey(
  { api, keyring }: VaultClient,
  replaces: string | null,
  evenIfInUse = false,
): Promise<void> {
  await testCryptography();
  const key = { id: newId(), ...(await newKeyPair()) };
  // Kept before it is sent: if the answer is lost, the server may hold it all the same.
  await keyring.change(({ keys }) => ({ keys: [key, ...keys] }));
  const verifier = await verifierOf(await proofOf(key.privateKey));
  const { id, publicKey } = key;
  const { created } = await api.vault.keys.create({ id, publicKey, verifier, replaces, evenIfInUse });
  if (!created) await keyring.change(({ keys }) => ({ keys: keys.filter((each) => each.id !== id) }));
}

/** The current key. It is made here, without asking, if there is none or nothing opens with the last one. */
export async function ensureKey(client: VaultClient): Promise<HeldKey> {
  const state = await client.api.vault.state();
  const held = heldCurrentKey(state, (await client.keyring.read()).keys);
  if (held) return held;
  await makeKey(client, currentKeyOf(state)?.id ?? null);
  return requireKey(client, await client.api.vault.state());
}

/** `seen` is the state that the user was looking at, so that two presses cannot retire two keys. */
export function startAgain(client: VaultClient, seen: VaultState): Promise<void> {
  return makeKey(client, currentKeyOf(seen)?.id ?? null, true);
}
