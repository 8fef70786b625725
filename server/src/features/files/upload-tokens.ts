import { FileOffer } from '@grief/shared/contract/files';
import { ORPCError } from '@orpc/server';
import { jwtVerify, SignJWT } from 'jose';
import type { Config } from '../../config';
import { keyedHash } from '../../core/secrets';
import type { Services } from '../../core/services';

/** The time within which an upload must begin. It may take as long as it needs. */
const LIFETIME_SECONDS = 10 * 60;

function signingKey(config: Config): Uint8Array {
  return Buffer.from(keyedHash(config, 'upload-token', ''));
}

export function signUploadToken(
  { config, clock }: Services,
  userId: string,
  offer: FileOffer,
): Promise<string> {
  return new SignJWT(offer)
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(userId)
    .setExpirationTime(Math.floor(clock.now().getTime() / 1000) + LIFETIME_SECONDS)
    .sign(signingKey(config));
}

/** The file that a token lets this user send. */
export async function readUploadToken(
  { config, clock }: Services,
  userId: string,
  token: string,
): Promise<FileOffer> {
  const expected = { algorithms: ['HS256'], subject: userId, currentDate: clock.now() };
  const { payload } = await jwtVerify(token, signingKey(config), expected).catch(() => {
    throw new ORPCError('FORBIDDEN', { message: 'That upload could not begin. Please try again.' });
  });
  return FileOffer.parse(payload);
}
