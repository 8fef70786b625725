import { subtle, type webcrypto } from 'node:crypto';
import { jwtVerify, SignJWT } from 'jose';
import type { Config } from '../config';
import type { BaseServices } from './base-services';
import { keyedHash } from './secrets';

const AUDIENCE = 'grief-support-companion';
const LIFETIME_SECONDS = 15 * 60;

const keys = new WeakMap<Config, Promise<webcrypto.CryptoKey>>();

function signingKey(config: Config): Promise<webcrypto.CryptoKey> {
  const key =
    keys.get(config) ??
    subtle.importKey(
      'raw',
      Buffer.from(keyedHash(config, 'access-token', '')),
      { name: 'HMAC', hash: 'SHA-256' },
      false,
      ['sign', 'verify'],
    );
  keys.set(config, key);
  return key;
}

/** The token names a sign-in and nothing else: roles and premium are read afresh on every request. */
export async function signAccessToken({ config, clock }: BaseServices, signInId: string): Promise<string> {
  return new SignJWT()
    .setProtectedHeader({ alg: 'HS256' })
    .setIssuer(config.PUBLIC_URL)
    .setAudience(AUDIENCE)
    .setSubject(signInId)
    .setExpirationTime(Math.floor(clock.now().getTime() / 1000) + LIFETIME_SECONDS)
    .sign(await signingKey(config));
}

/** The sign-in that a token names, if the token is ours and in date. */
export async function readAccessToken(
  { config, clock }: BaseServices,
  token: string,
): Promise<string | undefined> {
  const expected = {
    algorithms: ['HS256'],
    issuer: config.PUBLIC_URL,
    audience: AUDIENCE,
    currentDate: clock.now(),
  };
  return jwtVerify(token, await signingKey(config), expected).then(
    ({ payload }) => payload.sub,
    () => undefined,
  );
}
