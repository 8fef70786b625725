import { open } from '../../core/procedures';

export const crisis = {
  referrals: open.crisis.referrals.handler(async ({ context: { db } }) => ({
    years: await db.selectFrom('crisisReferrals').selectAll().orderBy('year', 'desc').execute(),
  })),
};
