import { jwtVerify, SignJWT } from 'jose';
import { toProfile } from '../../core/profiles';
import { keyedHash } from '../../core/secrets';
import type { Services } from '../../core/services';

const DAY_SECONDS = 24 * 60 * 60;

function keyOf({ config }: Services): Uint8Array {
  return Buffer.from(keyedHash(config, 'audio-pass', ''));
}

/**
 * A media element cannot send a bearer header, so a premium track's address carries a pass, good for that
 * track alone. It lasts to the end of tomorrow, which keeps the address the same all day for the cache.
 */
export function issuePass(services: Services, userId: string, trackId: string): Promise<string> {
  const today = Math.floor(services.clock.now().getTime() / 1000 / DAY_SECONDS);
  return new SignJWT()
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(userId)
    .setAudience(trackId)
    .setExpirationTime((today + 2) * DAY_SECONDS)
    .sign(keyOf(services));
}

/** Premium is read afresh, so a refund or a lapse ends a pass at once. */
export async function admits(services: Services, pass: string, trackId: string): Promise<boolean> {
  const now = services.clock.now();
  const expected = { algorithms: ['HS256'], audience: trackId, currentDate: now };
  const userId = await jwtVerify(pass, keyOf(services), expected).then(
    ({ payload }) => payload.sub,
    () => undefined,
  );
  if (!userId) return false;
  const user = await services.db.selectFrom('users').selectAll().where('id', '=', userId).executeTakeFirst();
  return user !== undefined && toProfile(user, now).premium;
}
