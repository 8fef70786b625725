import { randomUUID } from 'node:crypto';
import { DAILY_MESSAGES } from '@grief/shared/contract/chat';
import type { Profile } from '@grief/shared/contract/profile';
import type { Db } from '../../db/connect';

const HOUR_MS = 3_600_000;
const QUARTER_HOUR_MS = HOUR_MS / 4;

/** One try's hold on one of the day's messages. */
export interface Charge {
  userId: string;
  id: string;
  attempt: string;
}

export function dailyLimit({ premium }: Profile): number {
  return DAILY_MESSAGES[premium ? 'premium' : 'free'];
}

/** Found by stepping, because some zones' clocks jump over midnight. Every zone's falls on a quarter hour. */
function midnightAfter(instant: number, timeZone: string): Date {
  const { format } = new Intl.DateTimeFormat('en', { timeZone });
  const day = format(instant);
  let at = instant - (instant % QUARTER_HOUR_MS);
  while (format(at) === day) at += QUARTER_HOUR_MS;
  return new Date(at);
}

/** Locks the user's count, and starts a new day if the last one is over. */
async function openDay(trx: Db, user: Profile, now: Date): Promise<void> {
  const { dayEndsAt } = await trx
    .insertInto('aiUsage')
    .values({ userId: user.id, used: 0, dayEndsAt: new Date(0) })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet({ userId: user.id }))
    .returning('dayEndsAt')
    .executeTakeFirstOrThrow();
  if (new Date(dayEndsAt) > now) return;
  // A day's end is fixed when it begins, and no day is short, so moving between zones buys nothing.
  const earliest = Math.max(now.getTime(), Date.parse(dayEndsAt) + 23 * HOUR_MS - 1);
  await trx
    .updateTable('aiUsage')
    .set({ used: 0, dayEndsAt: midnightAfter(earliest, user.timeZone) })
    .where('userId', '=', user.id)
    .execute();
}

/** Counts one message, unless `id` is counted already. Gives nothing when `limit` is reached. */
export async function reserve(
  trx: Db,
  user: Profile,
  { id, limit, now }: { id: string; limit: number | null; now: Date },
): Promise<Charge | undefined> {
  const charge = { userId: user.id, id, attempt: randomUUID() };
  await openDay(trx, user, now);
  const takenOver = await trx
    .updateTable('aiCharges')
    .set({ attempt: charge.attempt, beganAt: now })
    .where((row) => row.and({ userId: user.id, id }))
    .returning('id')
    .executeTakeFirst();
  if (takenOver) return charge;

  const day = await trx
    .updateTable('aiUsage')
    .set((row) => ({ used: row('used', '+', 1) }))
    .where('userId', '=', user.id)
    .$if(limit !== null, (update) => update.where('used', '<', limit))
    .returning('dayEndsAt')
    .executeTakeFirst();
  if (!day) return undefined;
  await trx
    .insertInto('aiCharges')
    .values({ ...charge, ...day, beganAt: now })
    .execute();
  return charge;
}

async function release(db: Db, charge: Charge): Promise<{ dayEndsAt: string } | undefined> {
  return db
    .deleteFrom('aiCharges')
    .where((row) => row.and(charge))
    .returning('dayEndsAt')
    .executeTakeFirst();
}

/** Makes a charge final. False if a later try has taken it over. */
export async function settle(db: Db, charge: Charge): Promise<boolean> {
  return Boolean(await release(db, charge));
}

export async function refund(db: Db, charge: Charge): Promise<void> {
  await db.transaction().execute(async (trx) => {
    // Locks are taken in the same order as in `reserve`.
    await trx.selectFrom('aiUsage').select('used').where('userId', '=', charge.userId).forUpdate().execute();
    const day = await release(trx, charge);
    if (!day) return;
    await trx
      .updateTable('aiUsage')
      .set((row) => ({ used: row('used', '-', 1) }))
      .where((row) => row.and({ userId: charge.userId, ...day }))
      .execute();
  });
}

/** Refunds the calls whose process died, and which were never sent again. */
export async function refundOrphans(db: Db, now: Date): Promise<void> {
  const orphans = await db
    .selectFrom('aiCharges')
    .select(['userId', 'id', 'attempt'])
    .where('beganAt', '<', new Date(now.getTime() - HOUR_MS).toISOString())
    .execute();
  for (const charge of orphans) await refund(db, charge);
}

export async function usedToday(db: Db, userId: string, now: Date): Promise<number> {
  const day = await db
    .selectFrom('aiUsage')
    .select('used')
    .where('userId', '=', userId)
    .where('dayEndsAt', '>', now.toISOString())
    .executeTakeFirst();
  return day?.used ?? 0;
}
