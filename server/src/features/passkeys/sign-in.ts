import { ORPCError } from '@orpc/server';
import { verifyAuthenticationResponse } from '@simplewebauthn/server';
import { CHALLENGE_MS, issueChallenge, spendChallenge } from '../../core/challenges';
import { open } from '../../core/procedures';
import { beginSignIn } from '../../core/sign-ins';
import { relyingParty, USUAL_FIELDS } from './relying-party';

function refused(): Error {
  return new ORPCError('BAD_REQUEST', {
    message: 'That passkey did not work. It may have been removed. You can sign in with a code instead.',
  });
}

export const startSignIn = open.passkeys.startSignIn.handler(async ({ context }) => ({
  challenge: await issueChallenge(context, 'use-passkey'),
  rpId: relyingParty(context).expectedRPID,
  userVerification: 'required',
  timeout: CHALLENGE_MS,
}));

export const signIn = open.passkeys.signIn.handler(async ({ context, input }) => {
  const { db, clock } = context;
  const { id, userId, publicKey, counter } = await db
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
  const user = await db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .executeTakeFirstOrThrow(refused);
  return beginSignIn(context, user);
});
