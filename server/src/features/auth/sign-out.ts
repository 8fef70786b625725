import { open } from '../../core/procedures';
import { hashRefreshToken, presentedRefreshToken, writeRefreshCookie } from '../../core/sign-ins';

export const signOut = open.auth.signOut.handler(async ({ context, input }) => {
  const { db } = context;
  const { familyHash } = hashRefreshToken(context, presentedRefreshToken(context, input.refreshToken));
  const ended = await db
    .deleteFrom('signIns')
    .where('familyHash', '=', familyHash)
    .returning('userId')
    .executeTakeFirst();
  // Someone who leaves without consenting leaves nothing behind, not even their address.
  if (ended)
    await db.deleteFrom('users').where('id', '=', ended.userId).where('consentedAt', 'is', null).execute();
  writeRefreshCookie(context, '');
});
