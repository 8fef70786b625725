import { randomInt, randomUUID } from 'node:crypto';
import { CODE_MINUTES } from '@grief/shared/contract/auth';
import { ORPCError } from '@orpc/server';
import type { BaseServices } from '../../core/base-services';
import { describeError } from '../../core/logging';
import { open, type RequestContext } from '../../core/procedures';
import { keyedHash } from '../../core/secrets';
import { beginSignIn, refuseOtherSites, userWithEmail } from '../../core/sign-ins';
import type { Mail } from '../../ports';

const TRIES_PER_CODE = 5;
const CODES_PER_ADDRESS = { name: 'codes-per-address', tries: 8, minutes: 60 };
const CODES_PER_IP = { name: 'codes-per-ip', tries: 60, minutes: 60 };

function codeMail(to: string, code: string): Mail {
  const text = [
    `Your code for Grief Support Companion is ${code}`,
    `It works once, for ${CODE_MINUTES} minutes. If you did not ask for it, you can ignore this email.`,
  ].join('\n\n');
  return { to, subject: 'Your sign-in code', text };
}

function spent(): Error {
  return new ORPCError('GONE', { message: 'That code no longer works. Please ask for a new one.' });
}

/** Never looks the address up, so the answer cannot tell who has an account. */
export async function sendCode(context: RequestContext, email: string): Promise<{ challengeId: string }> {
  const { db, limits, config, clock, mailer, log } = context;
  refuseOtherSites(context);
  await limits.spend(CODES_PER_IP, context.request.ip);
  await limits.spend(CODES_PER_ADDRESS, email);

  const id = randomUUID();
  const code = String(randomInt(100_000_000)).padStart(8, '0');
  const expiresAt = new Date(clock.now().getTime() + CODE_MINUTES * 60_000);
  await db
    .insertInto('emailChallenges')
    .values({ id, email, codeHash: keyedHash(config, id, code), expiresAt })
    .execute();
  await mailer.send(codeMail(email, code)).catch(async (error: unknown) => {
    log.error(describeError(error), 'a sign-in code could not be sent');
    await limits.refund(CODES_PER_ADDRESS, email);
    throw new ORPCError('SERVICE_UNAVAILABLE', {
      message: 'We could not send the email. Please check the address and try again.',
    });
  });
  return { challengeId: id };
}

export const startEmail = open.auth.startEmail.handler(({ context, input }) =>
  sendCode(context, input.email),
);

/** Gives the address that a right code proves. */
export async function spendCode(
  { db, config, clock }: BaseServices,
  { challengeId, code }: { challengeId: string; code: string },
): Promise<string> {
  // One statement, outside any transaction: racing guesses each use up a try, and a wrong one stays counted.
  const { codeHash } = await db
    .updateTable('emailChallenges')
    .set((row) => ({ tries: row('tries', '+', 1) }))
    .where('id', '=', challengeId)
    .where('tries', '<', TRIES_PER_CODE)
    .where('expiresAt', '>', clock.now().toISOString())
    .returning('codeHash')
    .executeTakeFirstOrThrow(spent);
  if (codeHash !== keyedHash(config, challengeId, code)) {
    throw new ORPCError('BAD_REQUEST', {
      message: 'That is not the code we sent. Please check the newest email.',
    });
  }
  const { email } = await db
    .deleteFrom('emailChallenges')
    .where('id', '=', challengeId)
    .returning('email')
    .executeTakeFirstOrThrow(spent);
  return email;
}

export const verifyEmail = open.auth.verifyEmail.handler(async ({ context, input }) => {
  refuseOtherSites(context);
  const email = await spendCode(context, input);
  const now = context.clock.now();
  return beginSignIn(context, await userWithEmail(context.db, email, now), now);
});
