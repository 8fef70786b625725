import { ORPCError } from '@orpc/server';
import { describeError } from '../../core/logging';
import { signedIn, signedOut } from '../../core/procedures';
import { toProfile } from '../../core/profiles';
import { spendCode } from './email-codes';

const UNIQUE_VIOLATION = '23505';

export const changeEmail = signedIn.auth.changeEmail.handler(async ({ context, input }) => {
  const { db, user, clock, mailer, config, log } = context;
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

  if (user.email && user.email !== email) {
    const text = `Your Grief Support Companion account now signs in with another email address.\n\nIf you did not change it, please write to ${config.OPERATOR_EMAIL}.`;
    // The old mailbox may be closed, which is a common reason for the change.
    await mailer
      .send({ to: user.email, subject: 'Your email address was changed', text })
      .catch((error: unknown) => log.warn(describeError(error), 'an old address could not be told'));
  }
  return toProfile(changed, clock.now());
});
