import type { Assertion } from '@grief/shared/contract/passkeys';
import { ORPCError } from '@orpc/server';
import { verifyAuthenticationResponse } from '@simplewebauthn/server';
import { CHALLENGE_MS, issueChallenge, spendChallenge } from '../../core/challenges';
import { open, signedIn, type RequestContext } from '../../core/procedures';
import { noteProof } from '../../core/recent-proof';
import { beginSignIn } from '../../core/sign-ins';
import { relyingParty, USUAL_FIELDS } from './relying-party';

function refused(): Error {
  return new ORPCError('BAD_REQUEST', {
    message: 'That passkey did not work. It may have been removed. You can use an emailed code instead.',
  });
}

export const startSignIn = open.passkeys.startSignIn.handler(async ({ context }) => ({
  challenge: await issueChallenge(context, 'use-passkey'),
  rpId: relyingParty(context).expectedRPID,
  userVerification: 'required',
  timeout: CHALLENGE_MS,
}));

/** Uses an answer up, and gives the passkey that made it. */
async function spendAssertion(
  context: RequestContext,
  input: Assertion,
): Promise<{ userId: string; provesFrom: string }> {
  const { db, clock } = context;
  const { id, userId, publicKey, counter, provesFrom } = await db
    .selectFrom('passkeys')
    .selectAll()
    .where('credentialId', '=', input.id)
    .executeTakeFirstOrThrow(refused);
  const verdict = await verifyAuthenticationResponse({
    ...relyingParty(context),
    response: { ...USUAL_FIELDS, ...input, rawId: input.id },
    credential: { id: input.id, publicKey, counter },
    // Synced passkeys always count 0, so the challenge is all that stops a replay.
    expectedChallenge: (challenge) => spendChallenge(context, challenge, 'use-passkey'),
  }).catch(() => undefined);
  if (!verdict?.verified) throw refused();

  await db
    .updateTable('passkeys')
    .set({ counter: verdict.authenticationInfo.newCounter, usedAt: clock.now() })
    .where('id', '=', id)
    .execute();
  return { userId, provesFrom };
}

export const signIn = open.passkeys.signIn.handler(async ({ context, input }) => {
  const { userId } = await spendAssertion(context, input);
  const user = await context.db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .executeTakeFirstOrThrow(refused);
  return beginSignIn(context, user);
});

export const prove = signedIn.passkeys.prove.handler(async ({ context, input }) => {
  const { userId, provesFrom } = await spendAssertion(context, input);
  if (userId !== context.user.id)
    throw new ORPCError('BAD_REQUEST', { message: 'That passkey belongs to another account.' });
  if (new Date(provesFrom) > context.clock.now()) {
    throw new ORPCError('BAD_REQUEST', {
      message: 'That passkey is too new for this. It will work a week after you added it.',
    });
  }
  await noteProof(context);
});
