import { ORPCError } from '@orpc/server';
import { verifyRegistrationResponse } from '@simplewebauthn/server';
import { CHALLENGE_MS, issueChallenge, spendChallenge } from '../../core/challenges';
import { deviceName } from '../../core/device-names';
import { signedIn } from '../../core/procedures';
import { hasRecentProof, warnUser } from '../../core/recent-proof';
import { relyingParty, USUAL_FIELDS } from './relying-party';

const MOST_PASSKEYS = 20;
/** COSE's numbers for ES256 and RS256, which between them cover every authenticator. */
const ALGORITHMS = [-7, -257];
const { type } = USUAL_FIELDS;

/** Whoever picks up a signed-in device can add a passkey of their own. This gives the user time to remove it. */
const PROBATION_MS = 7 * 86_400_000;
const WARNING = [
  'A passkey was added to your Grief Support Companion account. It signs in with a face, a fingerprint or a screen lock.',
  'If that was you, there is nothing to do. If it was not, please open Settings, then Signing in. Remove the passkey, and sign out any device that is not yours.',
].join('\n\n');

export const startAdding = signedIn.passkeys.startAdding.handler(async ({ context }) => {
  const { db, user } = context;
  const held = await db.selectFrom('passkeys').select('credentialId').where('userId', '=', user.id).execute();
  if (held.length >= MOST_PASSKEYS) {
    throw new ORPCError('CONFLICT', {
      message: `You have ${MOST_PASSKEYS} passkeys. Please remove one first.`,
    });
  }
  return {
    challenge: await issueChallenge(context, 'add-passkey', user.id),
    rp: { id: relyingParty(context).expectedRPID, name: 'Grief Support Companion' },
    user: {
      id: Buffer.from(user.id).toString('base64url'),
      name: user.email ?? user.displayName,
      displayName: user.displayName,
    },
    pubKeyCredParams: ALGORITHMS.map((alg) => ({ type, alg })),
    excludeCredentials: held.map(({ credentialId }) => ({ type, id: credentialId })),
    authenticatorSelection: {
      residentKey: 'required',
      requireResidentKey: true,
      userVerification: 'required',
    },
    timeout: CHALLENGE_MS,
  };
});

export const add = signedIn.passkeys.add.handler(async ({ context, input }) => {
  const { db, user, clock, request } = context;
  const verdict = await verifyRegistrationResponse({
    ...relyingParty(context),
    response: { ...USUAL_FIELDS, ...input, rawId: input.id },
    expectedChallenge: (challenge) => spendChallenge(context, challenge, 'add-passkey', user.id),
    supportedAlgorithmIDs: ALGORITHMS,
  }).catch(() => undefined);

  const refused = (): Error =>
    new ORPCError('BAD_REQUEST', { message: 'That passkey could not be added. Please try again.' });
  const credential = verdict?.registrationInfo?.credential;
  if (credential?.id !== input.id) throw refused();
  const [now, proved] = [clock.now(), await hasRecentProof(context)];
  await db
    .insertInto('passkeys')
    .values({
      userId: user.id,
      credentialId: credential.id,
      publicKey: Buffer.from(credential.publicKey),
      counter: credential.counter,
      name: deviceName(request.headers['user-agent']),
      createdAt: now,
      provesFrom: proved ? now : new Date(now.getTime() + PROBATION_MS),
    })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(refused);
  if (!proved) await warnUser(context, 'A passkey was added to your account', WARNING);
});
