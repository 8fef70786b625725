import type { StoreName } from '@grief/shared/contract/premium';
import { Id } from '@grief/shared/text';
import { sql } from 'kysely';
import { queueJob } from '../../core/jobs';
import type { Services } from '../../core/services';
import type { Db } from '../../db/connect';

export interface PurchaseKey {
  store: StoreName;
  id: string;
}

export const CHECK_PURCHASE = 'check-purchase';
export const ACKNOWLEDGE_PURCHASE = 'acknowledge-purchase';

/** Those of the users who still exist, locked so that their purchases are added up by one writer at a time. */
async function lockUsers(trx: Db, ids: (string | undefined)[]): Promise<string[]> {
  const users = await trx
    .selectFrom('users')
    .select('id')
    .where('id', '=', sql<string>`any(${ids.filter(Boolean)})`)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  return users.map(({ id }) => id);
}

async function derivePremium(trx: Db, userIds: string[]): Promise<void> {
  await trx
    .updateTable('users')
    .set({ premiumUntil: sql`(select max(until) from purchases where user_id = users.id)` })
    .where('id', 'in', userIds)
    .execute();
}

/**
 * Asks the store about a subscription, and makes premium agree. Receipts and notifications only ever lead here,
 * so their order and their repeats do not matter. Gives the account that it belongs to: the one that it was
 * bought for, or else the first to claim it.
 */
export async function checkPurchase(
  { db, stores, clock }: Services,
  { store, id }: PurchaseKey,
  claimantId?: string,
): Promise<string | undefined> {
  const verifier = stores[store];
  if (!verifier) return undefined;
  const checkedAt = clock.now().toISOString();
  const subscription = await verifier.lookUp(id);
  const { until = null, renews = false, replaces, accountId, acknowledge } = subscription ?? {};

  return db.transaction().execute(async (trx) => {
    await sql`select pg_advisory_xact_lock(hashtext(${`purchase:${id}`}))`.execute(trx);
    const known = await trx
      .selectFrom('purchases')
      .select(['id', 'userId'])
      .where('store', '=', store)
      .where('id', 'in', [id, replaces ?? id])
      .execute();
    const holderOf = (wanted: unknown): string | undefined => known.find((row) => row.id === wanted)?.userId;
    if (!subscription && !holderOf(id)) return undefined;

    const candidates = [Id.safeParse(accountId).data, holderOf(id), holderOf(replaces), claimantId];
    const userIds = await lockUsers(trx, candidates);
    const userId = candidates.find((candidate) => candidate && userIds.includes(candidate));
    if (!userId) return undefined;

    const state = { userId, until, renews, checkedAt };
    await trx
      .insertInto('purchases')
      .values({ store, id, ...state })
      .onConflict((conflict) =>
        conflict
          .columns(['store', 'id'])
          .doUpdateSet(state)
          // A slow answer to an earlier question must not undo a later one.
          .where('purchases.checkedAt', '<=', checkedAt)
          .where('purchases.replaced', '=', false),
      )
      .execute();
    if (replaces) {
      const retired = { until: null, renews: false, replaced: true };
      await trx
        .insertInto('purchases')
        .values({ store, id: replaces, ...state, ...retired })
        .onConflict((conflict) => conflict.columns(['store', 'id']).doUpdateSet(retired))
        .execute();
    }
    await derivePremium(trx, userIds);
    if (acknowledge) await queueJob(trx, ACKNOWLEDGE_PURCHASE, { store, id });
    return userId;
  });
}
