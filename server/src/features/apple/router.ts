import type { AppleProof } from '@grief/shared/contract/apple';
import { ORPCError } from '@orpc/server';
import { issueChallenge, spendChallenge } from '../../core/challenges';
import { open, signedIn, type RequestContext } from '../../core/procedures';
import type { UserRow } from '../../core/profiles';
import { noteProof, requireRecentProof } from '../../core/recent-proof';
import { beginSignIn, userWithEmail } from '../../core/sign-ins';
import type { Db } from '../../db/connect';
import type { AppleIdentity, AppleUser } from '../../ports/accounts';

function refused(): Error {
  return new ORPCError('BAD_REQUEST', {
    message: 'Apple could not confirm that it is you. Please try again.',
  });
}

function appleOf({ appleIdentity }: RequestContext): AppleIdentity {
  if (appleIdentity) return appleIdentity;
  throw new ORPCError('NOT_FOUND', { message: 'Signing in with Apple is not available. Please use a code.' });
}

async function readProof(context: RequestContext, { identityToken }: AppleProof): Promise<AppleUser> {
  const appleUser = await appleOf(context).verify(identityToken);
  if (!appleUser) throw refused();
  return appleUser;
}

/** Uses the proof up, and gives Apple's refresh token for it. */
async function spendProof(
  context: RequestContext,
  proof: AppleProof,
  { nonce, subject }: AppleUser,
): Promise<string> {
  if (!(await spendChallenge(context, nonce, 'apple'))) throw refused();
  const redeemed = await appleOf(context).redeem(proof.authorizationCode);
  if (redeemed?.subject !== subject) throw refused();
  return redeemed.refreshToken;
}

/** Apple's subject decides, since the address may change or be left out after the first time. */
async function accountOf(db: Db, { subject, email }: AppleUser): Promise<UserRow | undefined> {
  const users = db.selectFrom('users').selectAll('users');
  const linked = await users
    .innerJoin('appleIdentities', 'appleIdentities.userId', 'users.id')
    .where('subject', '=', subject)
    .executeTakeFirst();
  return linked ?? users.where('email', '=', email).executeTakeFirst();
}

async function link(db: Db, userId: string, subject: string, refreshToken: string): Promise<void> {
  await db
    .insertInto('appleIdentities')
    .values({ subject, userId, refreshToken })
    .onConflict((conflict) =>
      conflict.column('subject').doUpdateSet({ refreshToken }).where('appleIdentities.userId', '=', userId),
    )
    .returning('subject')
    .executeTakeFirstOrThrow(
      () =>
        new ORPCError('CONFLICT', {
          message: 'That Apple Account already signs in to another account here.',
        }),
    );
}

export const apple = {
  nonce: open.apple.nonce.handler(async ({ context }) => {
    appleOf(context);
    return { nonce: await issueChallenge(context, 'apple') };
  }),

  exchange: open.apple.exchange.handler(async ({ context, input }) => {
    const { db, clock } = context;
    const appleUser = await readProof(context, input);
    const known = await accountOf(db, appleUser);
    if (!known && appleUser.hidden && !input.isNew) {
      throw new ORPCError('CONFLICT', { message: 'Please tell us whether you already have an account.' });
    }
    const refreshToken = await spendProof(context, input, appleUser);
    const user = known ?? (await userWithEmail(db, appleUser.email, clock.now()));
    await link(db, user.id, appleUser.subject, refreshToken);
    return beginSignIn(context, user);
  }),

  prove: signedIn.apple.prove.handler(async ({ context, input }) => {
    const { db, user } = context;
    const appleUser = await readProof(context, input);
    if ((await accountOf(db, appleUser))?.id !== user.id)
      throw new ORPCError('BAD_REQUEST', { message: 'That Apple Account is not connected to this account.' });
    await link(db, user.id, appleUser.subject, await spendProof(context, input, appleUser));
    await noteProof(context);
  }),

  link: signedIn.apple.link.handler(async ({ context, input }) => {
    await requireRecentProof(context);
    const appleUser = await readProof(context, input);
    await link(context.db, context.user.id, appleUser.subject, await spendProof(context, input, appleUser));
  }),

  status: signedIn.apple.status.handler(async ({ context: { db, user } }) => {
    const found = await db
      .selectFrom('appleIdentities')
      .select('subject')
      .where('userId', '=', user.id)
      .execute();
    return { linked: found.length > 0 };
  }),
};
