import { Email } from '@grief/shared/text';
import { SignJWT } from 'jose';
import * as z from 'zod';
import type { AppleIdentity } from '../ports/accounts';
import { tokenReader, type ConfigWith, type Fetch } from './vendor';

const APPLE = 'https://appleid.apple.com';

export const APPLE_IDENTITY_SETTINGS = [
  'PHONE_APP_ID',
  'APPLE_TEAM_ID',
  'APPLE_SIGN_IN_KEY_ID',
  'APPLE_SIGN_IN_KEY',
] as const;

/** Apple sends its flags as booleans or as strings. */
const isSet = (flag: unknown): boolean => String(flag) === 'true';

const Redeemed = z.union([
  z.object({ id_token: z.string(), refresh_token: z.string() }),
  // Any other error is in our own settings, and is thrown.
  z.object({ error: z.literal('invalid_grant') }),
]);

export function appleIdentity(
  config: ConfigWith<typeof APPLE_IDENTITY_SETTINGS>,
  send: Fetch,
): AppleIdentity {
  const readToken = tokenReader(send, `${APPLE}/auth/keys`, { issuer: APPLE, audience: config.PHONE_APP_ID });

  async function post(path: string, fields: Record<string, string>): Promise<Response> {
    const secret = await new SignJWT()
      .setProtectedHeader({ alg: 'ES256', kid: config.APPLE_SIGN_IN_KEY_ID })
      .setIssuer(config.APPLE_TEAM_ID)
      .setSubject(config.PHONE_APP_ID)
      .setAudience(APPLE)
      .setIssuedAt()
      .setExpirationTime('5 minutes')
      .sign(config.APPLE_SIGN_IN_KEY);
    const body = new URLSearchParams({ client_id: config.PHONE_APP_ID, client_secret: secret, ...fields });
    return send(APPLE + path, { method: 'POST', body });
  }

  return {
    async verify(identityToken) {
      const claims = await readToken(identityToken);
      if (!claims?.sub || typeof claims.nonce !== 'string') return null;
      const email = (isSet(claims.email_verified) && Email.safeParse(claims.email).data) || null;
      return {
        subject: claims.sub,
        nonce: claims.nonce,
        email,
        hidden: !email || isSet(claims.is_private_email),
      };
    },
    async redeem(code) {
      const response = await post('/auth/token', { grant_type: 'authorization_code', code });
      const answer = Redeemed.parse(await response.json());
      if ('error' in answer) return null;
      const subject = (await readToken(answer.id_token))?.sub;
      return subject ? { subject, refreshToken: answer.refresh_token } : null;
    },
    async revoke(token) {
      const { ok, status } = await post('/auth/revoke', { token, token_type_hint: 'refresh_token' });
      if (!ok) throw Object.assign(new Error('Apple did not revoke the token'), { code: status });
    },
  };
}
