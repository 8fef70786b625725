import { ORPCError } from '@orpc/server';
import { signedIn, signedOut } from '../../core/procedures';
import { toProfile } from '../../core/profiles';
import { noteProof, requireRecentProof, warnUser } from '../../core/recent-proof';
import { sendCode, spendCode } from './email-codes';

const UNIQUE_VIOLATION = '23505';

export const prove = signedIn.auth.prove.handler(async ({ context, input }) => {
  if ((await spendCode(context, input)) !== context.user.email)
    throw new ORPCError('BAD_REQUEST', { message: 'That code was sent to another address.' });
  await noteProof(context);
});

export const startEmailChange = signedIn.auth.startEmailChange.handler(async ({ context, input }) => {
  await requireRecentProof(context);
  return sendCode(context, input.email);
});

export const changeEmail = signedIn.auth.changeEmail.handler(async ({ context, input }) => {
  const { db, user, clock, config } = context;
  await requireRecentProof(context);
  const email = await spendCode(context, input);
  // Someone who signed in with that address and went no further has stored nothing.
  await db.deleteFrom('users').where('email', '=', email).where('consentedAt', 'is', null).execute();
  const changed = await db
    .updateTable('users')
    .set({ email })
    .where('id', '=', user.id)
    .returningAll()
    .executeTakeFirstOrThrow(signedOut)
    .catch((error: { code?: string }) => {
      if (error.code !== UNIQUE_VIOLATION) throw error;
      throw new ORPCError('CONFLICT', { message: 'That address already has an account of its own.' });
    });

  if (user.email !== email) {
    const text = `Your Grief Support Companion account now signs in with another email address.\n\nIf you did not change it, please write to ${config.OPERATOR_EMAIL}.`;
    await warnUser(context, 'Your email address was changed', text);
  }
  return toProfile(changed, clock.now());
});
