import type { Holder } from '@grief/shared/contract/vault';
import { isPublicKey } from '@grief/shared/vault/crypto';
import { ORPCError } from '@orpc/server';
import { lockUser } from '../../core/access';
import { announce } from '../../core/events';
import type { UserContext } from '../../core/procedures';
import { holdsKey } from '../../core/vault-trust';
import type { Db } from '../../db/connect';

/** A user's keys and private documents belong to no space, so hints about them name none. */
const NO_SPACE = '00000000-0000-0000-0000-000000000000';

/** The device acted on what was true a moment ago. It reads the state again and has another go. */
export function outOfDate(): Error {
  return new ORPCError('CONFLICT', { message: 'Your vault changed just then. Please try again.' });
}

export function notAHolder(): Error {
  return new ORPCError('FORBIDDEN', { message: 'Please unlock your vault on this device first.' });
}

export function tellDevicesOf(trx: Db, userId: string): Promise<void> {
  return announce(trx, NO_SPACE, 'vault', userId);
}

/** One transaction under the user's lock, so that nothing is stored under a key while it is being retired. */
export function writeOwnVault<T>({ db, user }: UserContext, work: (trx: Db) => Promise<T>): Promise<T> {
  return db.transaction().execute(async (trx) => {
    await lockUser(trx, user.id);
    const result = await work(trx);
    await tellDevicesOf(trx, user.id);
    return result;
  });
}

export async function requireHolder(db: Db, userId: string, holder: Holder): Promise<void> {
  if (!(await holdsKey(db, userId, holder))) throw notAHolder();
}

export async function requireCurrent(db: Db, userId: string, keyId: string): Promise<void> {
  await db
    .selectFrom('vaultKeys')
    .select('id')
    .where((row) => row.and({ id: keyId, userId, retired: false }))
    .executeTakeFirstOrThrow(outOfDate);
}

/** One member's unusable key would stop every relative's device from rotating. */
export async function requireValid(publicKey: string): Promise<void> {
  if (!(await isPublicKey(publicKey)))
    throw new ORPCError('BAD_REQUEST', { message: 'This device could not set up the vault.' });
}
