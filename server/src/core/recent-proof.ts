import { ORPCError } from '@orpc/server';
import { describeError } from './logging';
import type { UserContext } from './procedures';

// Anyone can pick up a device that is signed in. What could take the account away asks for more than that.

/** Long enough for a slow reader to fetch a second code. */
const PROOF_MS = 20 * 60_000;

export async function noteProof({ db, signInId, clock }: UserContext): Promise<void> {
  await db.updateTable('signIns').set({ provedAt: clock.now() }).where('id', '=', signInId).execute();
}

export async function hasRecentProof({ db, signInId, clock }: UserContext): Promise<boolean> {
  const proved = await db
    .selectFrom('signIns')
    .select('id')
    .where('id', '=', signInId)
    .where('provedAt', '>', new Date(clock.now().getTime() - PROOF_MS).toISOString())
    .executeTakeFirst();
  return proved !== undefined;
}

export async function requireRecentProof(context: UserContext): Promise<void> {
  if (!(await hasRecentProof(context)))
    throw new ORPCError('PRECONDITION_FAILED', { message: 'Please show us that it is you first.' });
}

/** Tells the address that the account had when the request began. That mailbox may be closed, so this never fails. */
export async function warnUser(
  { user, mailer, log }: UserContext,
  subject: string,
  text: string,
): Promise<void> {
  if (!user.email) return;
  await mailer
    .send({ to: user.email, subject, text })
    .catch((error: unknown) => log.warn(describeError(error), 'a user could not be told of a change'));
}
