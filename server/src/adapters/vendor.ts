import {
  createRemoteJWKSet,
  customFetch,
  errors,
  jwtVerify,
  type JWTPayload,
  type JWTVerifyOptions,
} from 'jose';
import type { Config } from '../config';

export type Fetch = typeof fetch;

/** The settings, with the named ones known to be set. */
export type ConfigWith<Names extends readonly (keyof Config)[]> = Config & {
  [Name in Names[number]]-?: NonNullable<Config[Name]>;
};

const KEYS_UNAVAILABLE = [errors.JOSEError.code, errors.JWKSTimeout.code, errors.JWKSInvalid.code];

/** Reads tokens signed with the keys that a vendor publishes. Gives null for a false or stale one. */
export function tokenReader(
  send: Fetch,
  keysUrl: string,
  expected: Pick<JWTVerifyOptions, 'issuer' | 'audience'>,
): (token: string) => Promise<JWTPayload | null> {
  const keys = createRemoteJWKSet(new URL(keysUrl), { [customFetch]: send });
  return async (token) => {
    try {
      return (await jwtVerify(token, keys, { ...expected, algorithms: ['RS256'], requiredClaims: ['exp'] }))
        .payload;
    } catch (error) {
      if (error instanceof errors.JOSEError && !KEYS_UNAVAILABLE.includes(error.code)) return null;
      throw error;
    }
  };
}
