import { ORPCError } from '@orpc/server';
import { open, signedOut, type RequestContext } from '../../core/procedures';
import { keyedHash } from '../../core/secrets';
import {
  erasureHash,
  handOverTokens,
  hashRefreshToken,
  presentedRefreshToken,
  SIGN_IN_SECONDS,
} from '../../core/sign-ins';

/** A device erases its copy on this word, so a missing user is not enough: that could be a wrong or restored database. */
async function whyEnded(context: RequestContext, userId: string, familyHash: string): Promise<Error> {
  const erased = await context.db
    .selectFrom('erasedSignIns')
    .select('hash')
    .where('hash', '=', erasureHash(context, userId, familyHash))
    .executeTakeFirst();
  if (!erased) return signedOut();
  return new ORPCError('UNAUTHORIZED', {
    message: 'This account has been deleted.',
    data: { accountDeleted: true },
  });
}

/**
 * A token always has the same successor, so asking twice is harmless: a lost answer, or two tabs at once.
 * Once that successor has been used the token is stale, and whoever shows it holds a copy: the sign-in ends.
 */
export const refresh = open.auth.refresh.handler(async ({ context, input }) => {
  const { db, config, clock } = context;
  const token = presentedRefreshToken(context, input.refreshToken);
  const successor = `${token.split('.')[0]}.${keyedHash(config, 'refresh-successor', token)}`;
  const { familyHash, tokenHash } = hashRefreshToken(context, token);
  const successorHash = hashRefreshToken(context, successor).tokenHash;

  const signIn = await db
    .updateTable('signIns')
    .set({ tokenHash: successorHash, refreshedAt: clock.now() })
    .where('familyHash', '=', familyHash)
    .where('tokenHash', 'in', [tokenHash, successorHash])
    .where('refreshedAt', '>', new Date(clock.now().getTime() - SIGN_IN_SECONDS * 1000).toISOString())
    .returning(['id', 'userId'])
    .executeTakeFirst();
  if (!signIn) {
    await db.deleteFrom('signIns').where('familyHash', '=', familyHash).execute();
    throw input.userId ? await whyEnded(context, input.userId, familyHash) : signedOut();
  }
  const user = await db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', signIn.userId)
    .executeTakeFirstOrThrow(signedOut);
  return handOverTokens(context, user, signIn.id, successor);
});
