import { sql } from 'kysely';
import { lockUser } from '../../core/access';
import { leaveAllSpaces } from '../../core/memberships';
import { beforeConsent, signedIn } from '../../core/procedures';
import { requireRecentProof } from '../../core/recent-proof';
import { erasureHash } from '../../core/sign-ins';

export const contributions = signedIn.account.contributions.handler(({ context: { db, user } }) =>
  db
    .selectFrom('memberships as m')
    .select([
      'spaceId',
      sql<number>`(select count(*) from memories where space_id = m.space_id and author_id = m.user_id)`.as(
        'memories',
      ),
      sql<number>`(select count(*) from vault_shares where space_id = m.space_id and owner_id = m.user_id)`.as(
        'documents',
      ),
    ])
    .where('userId', '=', user.id)
    .execute(),
);

/** The rest goes by cascade. Triggers queue the removal of files and Apple's revocation in this transaction. */
export const deleteAccount = beforeConsent.account.delete.handler(async ({ context }) => {
  const { user } = context;
  // Without consent the account holds nothing, and leaving must be as easy as saying no.
  if (user.consented) await requireRecentProof(context);
  await context.db.transaction().execute(async (trx) => {
    await lockUser(trx, user.id);
    await leaveAllSpaces(trx, user.id);
    await trx.deleteFrom('emailChallenges').where('email', '=', user.email).execute();
    // So that each device can be told to erase its copy.
    const signIns = await trx
      .selectFrom('signIns')
      .select('familyHash')
      .where('userId', '=', user.id)
      .execute();
    for (const { familyHash } of signIns)
      await trx
        .insertInto('erasedSignIns')
        .values({ hash: erasureHash(context, user.id, familyHash) })
        .execute();
    await trx.deleteFrom('users').where('id', '=', user.id).execute();
  });
});
