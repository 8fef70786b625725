import { StoreName } from '@grief/shared/contract/premium';
import type { FastifyInstance } from 'fastify';
import { queueJob } from '../../core/jobs';
import type { Services } from '../../core/services';
import { ACKNOWLEDGE_PURCHASE, CHECK_PURCHASE, checkPurchase, type PurchaseKey } from './entitlements';

const HOUR_MS = 3_600_000;

/** Notifications can go missing, so a live subscription is checked daily, and hourly around its renewal. */
async function checkDuePurchases({ db, clock }: Services): Promise<void> {
  const inHours = (hours: number): string => new Date(clock.now().getTime() + hours * HOUR_MS).toISOString();
  const due = await db
    .selectFrom('purchases')
    .select(['store', 'id'])
    .where((is) => is('until', 'is not', null).or('renews', '=', true))
    .where((is) => is('until', '<', inHours(1)).or('checkedAt', '<', inHours(-24)))
    .execute();
  for (const key of due) await queueJob(db, CHECK_PURCHASE, key);
}

export function premiumPlugin(http: FastifyInstance, services: Services): void {
  const { jobs, stores, db } = services;
  jobs.handle(CHECK_PURCHASE, (key: PurchaseKey) => checkPurchase(services, key));
  // Google refunds a purchase that nobody has acknowledged within three days.
  jobs.handle(ACKNOWLEDGE_PURCHASE, async ({ store, id }: PurchaseKey) =>
    (await stores[store]?.lookUp(id))?.acknowledge?.(),
  );
  jobs.hourly('check-due-purchases', () => checkDuePurchases(services));

  for (const store of StoreName.options) {
    http.post(`/api/premium/notifications/${store}`, async ({ body, headers }, reply) => {
      const notification = await stores[store]?.readNotification(body, headers.authorization);
      if (notification?.id) await queueJob(db, CHECK_PURCHASE, { store, id: notification.id });
      return reply.code(notification ? 200 : 401).send();
    });
  }
}
