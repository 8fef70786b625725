import type { SignedIn } from '@grief/shared/contract/auth';
import { ORPCError } from '@orpc/server';
import { getCookie, setCookie } from '@orpc/server/helpers';
import type { Db } from '../db/connect';
import { signAccessToken } from './access-tokens';
import type { RequestContext } from './procedures';
import { toProfile, type UserRow } from './profiles';
import { keyedHash, randomToken } from './secrets';

const COOKIE = 'refresh';
/** A device that stays away for this long signs in again. */
export const SIGN_IN_SECONDS = 180 * 86_400;

/** Only browsers send an Origin. One from another site may neither set nor spend the cookie. */
export function refuseOtherSites({ request, appUrl, config }: RequestContext): void {
  if ([undefined, appUrl, config.PUBLIC_URL].includes(request.headers.origin)) return;
  throw new ORPCError('FORBIDDEN', { message: `Please open the app at ${appUrl}.` });
}

function isBrowser(context: RequestContext): boolean {
  refuseOtherSites(context);
  return context.request.headers.origin !== undefined;
}

/** Sets the refresh cookie, or clears it with an empty token. */
export function writeRefreshCookie({ reply, config }: RequestContext, token: string): void {
  const headers = new Headers();
  setCookie(headers, COOKIE, token, {
    path: '/api/auth',
    httpOnly: true,
    sameSite: 'strict',
    secure: config.PUBLIC_URL.startsWith('https:'),
    maxAge: token ? SIGN_IN_SECONDS : 0,
  });
  reply.header('set-cookie', headers.getSetCookie());
}

export function presentedRefreshToken(context: RequestContext, fromBody: string | undefined): string {
  if (!isBrowser(context)) return fromBody ?? '';
  return getCookie(new Headers({ cookie: context.request.headers.cookie ?? '' }), COOKIE) ?? '';
}

/** A refresh token is FAMILY.SECRET: the first part lasts as long as the sign-in, and the second rotates. */
export function hashRefreshToken(
  { config }: RequestContext,
  token: string,
): { familyHash: string; tokenHash: string } {
  return {
    familyHash: keyedHash(config, 'refresh-family', token.split('.')[0] ?? ''),
    tokenHash: keyedHash(config, 'refresh-token', token),
  };
}

/** All that stays of a deleted account's sign-in. With the user in it, one account's token cannot erase another's copy. */
export function erasureHash({ config }: RequestContext, userId: string, familyHash: string): string {
  return keyedHash(config, 'erased-sign-in', `${userId}:${familyHash}`);
}

export async function handOverTokens(
  context: RequestContext,
  user: UserRow,
  signInId: string,
  refreshToken: string,
): Promise<SignedIn> {
  const answer = {
    accessToken: await signAccessToken(context, signInId),
    profile: toProfile(user, context.clock.now()),
  };
  if (!isBrowser(context)) return { ...answer, refreshToken };
  writeRefreshCookie(context, refreshToken);
  return answer;
}

/** The account of a proven email address, made if there is none. Without an address it is always a new one. */
export function userWithEmail(db: Db, email: string | null, now: Date): Promise<UserRow> {
  return db
    .insertInto('users')
    .values({ email, createdAt: now })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Signs in a user who has proved who they are. `provedAt` makes that count as recent proof too. */
export async function beginSignIn(
  context: RequestContext,
  user: UserRow,
  provedAt: Date | null = null,
): Promise<SignedIn> {
  const token = `${randomToken()}.${randomToken()}`;
  const now = context.clock.now();
  const userAgent = context.request.headers['user-agent']?.slice(0, 300) ?? '';
  const { id } = await context.db
    .insertInto('signIns')
    .values({
      userId: user.id,
      ...hashRefreshToken(context, token),
      userAgent,
      createdAt: now,
      refreshedAt: now,
      provedAt,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  return handOverTokens(context, user, id, token);
}
