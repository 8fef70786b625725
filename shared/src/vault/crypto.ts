import { AEAD_AES_256_GCM, CipherSuite, KDF_HKDF_SHA256, KEM_DHKEM_P256_HKDF_SHA256 } from 'hpke';

export type Bytes = Uint8Array<ArrayBuffer>;

/** A purpose and the ids that it concerns. What was locked in one context opens in no other. */
export type Context = readonly (string | number)[];

/** In base64: an uncompressed P-256 point, and PKCS #8. */
export interface KeyPair {
  publicKey: string;
  privateKey: string;
}

/** The key is the wrong one, or the bytes or their context have been changed. */
export class CannotOpen extends Error {}

const VERSION = 1;
const NONCE_BYTES = 12;
const CURVE = { name: 'ECDH', namedCurve: 'P-256' };
const hpke = new CipherSuite(KEM_DHKEM_P256_HKDF_SHA256, KDF_HKDF_SHA256, AEAD_AES_256_GCM);

/** For keys and names. Files stay bytes. */
export function toBase64(bytes: Uint8Array): string {
  return btoa(String.fromCharCode(...bytes));
}

export function fromBase64(text: string): Bytes {
  return Uint8Array.from(atob(text), (character) => character.charCodeAt(0));
}

export function toJsonBytes(value: unknown): Bytes {
  return new Uint8Array(new TextEncoder().encode(JSON.stringify(value)));
}

export function randomBytes(length: number): Bytes {
  return crypto.getRandomValues(new Uint8Array(length));
}

export function newSecretKey(): Bytes {
  return randomBytes(32);
}

export async function newKeyPair(): Promise<KeyPair> {
  const { publicKey, privateKey } = await crypto.subtle.generateKey(CURVE, true, ['deriveBits']);
  return {
    publicKey: toBase64(new Uint8Array(await crypto.subtle.exportKey('raw', publicKey))),
    privateKey: toBase64(new Uint8Array(await crypto.subtle.exportKey('pkcs8', privateKey))),
  };
}

export function isPublicKey(publicKey: string): Promise<boolean> {
  return hpke.DeserializePublicKey(fromBase64(publicKey)).then(
    () => true,
    () => false,
  );
}

/** SHA-256. Every secret that is hashed here is random and long, so none needs stretching. */
export async function digest(context: Context): Promise<Bytes> {
  return new Uint8Array(await crypto.subtle.digest('SHA-256', toJsonBytes(context)));
}

function pack(header: Uint8Array, body: Uint8Array): Bytes {
  const packed = new Uint8Array(1 + header.length + body.length);
  packed.set([VERSION]);
  packed.set(header, 1);
  packed.set(body, 1 + header.length);
  return packed;
}

function unpack(packed: Bytes, headerBytes: number): [header: Bytes, body: Bytes] {
  if (packed[0] !== VERSION) throw new CannotOpen();
  return [packed.subarray(1, 1 + headerBytes), packed.subarray(1 + headerBytes)];
}

function cannotOpen(cause: unknown): never {
  throw new CannotOpen(undefined, { cause });
}

async function aes(
  way: 'encrypt' | 'decrypt',
  key: Bytes,
  iv: Bytes,
  data: Bytes,
  context: Context,
): Promise<Bytes> {
  const imported = await crypto.subtle.importKey('raw', key, 'AES-GCM', false, [way]);
  const algorithm = { name: 'AES-GCM', iv, additionalData: toJsonBytes(context) };
  return new Uint8Array(await crypto.subtle[way](algorithm, imported, data));
}

/** AES-256-GCM, laid out as version, nonce, ciphertext and tag. */
export async function box(key: Bytes, data: Bytes, context: Context): Promise<Bytes> {
  const nonce = randomBytes(NONCE_BYTES);
  return pack(nonce, await aes('encrypt', key, nonce, data, context));
}

export async function unbox(key: Bytes, boxed: Bytes, context: Context): Promise<Bytes> {
  return aes('decrypt', key, ...unpack(boxed, NONCE_BYTES), context).catch(cannotOpen);
}

/** Single-shot HPKE (RFC 9180), laid out as version, encapsulated key, ciphertext and tag. */
export async function seal(publicKey: string, data: Bytes, context: Context): Promise<string> {
  const recipient = await hpke.DeserializePublicKey(fromBase64(publicKey));
  const sealed = await hpke.Seal(recipient, data, { info: toJsonBytes(context) });
  return toBase64(pack(sealed.encapsulatedSecret, sealed.ciphertext));
}

export async function unseal(pair: KeyPair, sealed: string, context: Context): Promise<Bytes> {
  const [publicKey, privateKey] = await Promise.all([
    hpke.DeserializePublicKey(fromBase64(pair.publicKey)),
    crypto.subtle.importKey('pkcs8', fromBase64(pair.privateKey), CURVE, false, ['deriveBits']),
  ]);
  const opened = await hpke
    .Open({ publicKey, privateKey }, ...unpack(fromBase64(sealed), hpke.KEM.Nenc), {
      info: toJsonBytes(context),
    })
    .catch(cannotOpen);
  return new Uint8Array(opened);
}
