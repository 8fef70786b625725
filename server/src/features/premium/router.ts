import { StoreName, type PremiumStatus } from '@grief/shared/contract/premium';
import { ORPCError } from '@orpc/server';
import { describeError } from '../../core/logging';
import { signedIn, signedOut, type UserContext } from '../../core/procedures';
import { toProfile } from '../../core/profiles';
import { checkPurchase, type PurchaseKey } from './entitlements';

const STORE_CHECKS = { name: 'store-checks', tries: 60, minutes: 60 };

async function statusOf({ db, user, clock, stores, config }: UserContext): Promise<PremiumStatus> {
  const now = clock.now();
  const row = await db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', user.id)
    .executeTakeFirstOrThrow(signedOut);
  const subscription = await db
    .selectFrom('purchases')
    .select(['store', 'until', 'renews'])
    .where('userId', '=', user.id)
    .where((is) => is('until', '>', now.toISOString()).or('renews', '=', true))
    .orderBy('renews', 'desc')
    .orderBy('until', (order) => order.desc().nullsLast())
    .executeTakeFirst();
  return {
    premium: toProfile(row, now).premium,
    subscription: subscription ?? null,
    stores: StoreName.options.filter((name) => stores[name]),
    productIds: config.PREMIUM_PRODUCTS,
  };
}

function checkNow(context: UserContext, key: PurchaseKey): Promise<string | undefined> {
  return checkPurchase(context, key, context.user.id).catch((error: unknown) => {
    context.log.error({ store: key.store, ...describeError(error) }, 'a purchase could not be checked');
    throw new ORPCError('SERVICE_UNAVAILABLE', {
      message:
        'We could not reach the store just now. Anything you paid for is safe. Please try again shortly.',
    });
  });
}

export const premium = {
  status: signedIn.premium.status.handler(({ context }) => statusOf(context)),

  claim: signedIn.premium.claim.handler(async ({ context, input: { store, token } }) => {
    const verifier = context.stores[store];
    if (!verifier)
      throw new ORPCError('NOT_FOUND', { message: 'Premium is not on sale through this store.' });
    await context.limits.spend(STORE_CHECKS, context.user.id);

    const id = await verifier.readReceipt(token);
    const ownerId = id && (await checkNow(context, { store, id }));
    if (!ownerId)
      throw new ORPCError('BAD_REQUEST', { message: 'The store does not recognise that purchase.' });
    if (ownerId !== context.user.id) {
      throw new ORPCError('CONFLICT', {
        message: 'That purchase belongs to another account. Please sign in with the email you used then.',
      });
    }
    return statusOf(context);
  }),

  refresh: signedIn.premium.refresh.handler(async ({ context }) => {
    await context.limits.spend(STORE_CHECKS, context.user.id);
    const purchases = await context.db
      .selectFrom('purchases')
      .select(['store', 'id'])
      .where('userId', '=', context.user.id)
      .where('replaced', '=', false)
      .execute();
    await Promise.all(purchases.map((key) => checkNow(context, key)));
    return statusOf(context);
  }),
};
