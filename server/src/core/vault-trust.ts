import type { Holder } from '@grief/shared/contract/vault';
import { verifierOf } from '@grief/shared/vault/wraps';
import type { Db } from '../db/connect';

/** Whether a device holds this key of the user's, current or retired. */
export async function holdsKey(db: Db, userId: string, { keyId, proof }: Holder): Promise<boolean> {
  const verifier = await verifierOf(proof);
  const key = await db
    .selectFrom('vaultKeys')
    .select('id')
    .where((row) => row.and({ id: keyId, userId, verifier }))
    .executeTakeFirst();
  return key !== undefined;
}

export async function isTrustedIn(db: Db, spaceId: string, keyId: string | null): Promise<boolean> {
  if (!keyId) return false;
  const key = await db
    .selectFrom('vaultMemberKeys')
    .select('trusted')
    .where((row) => row.and({ spaceId, keyId }))
    .executeTakeFirst();
  return key?.trusted ?? false;
}

/**
 * Whether the family's devices may grant a newcomer the space's key unasked. Until it has one there is nothing to
 * give away, and whoever shares first is shown who has joined. Hold the space's lock.
 */
export async function trustsNewcomer(trx: Db, spaceId: string, vouchedBy: string | null): Promise<boolean> {
  const epoch = await trx
    .selectFrom('vaultEpochs')
    .select('epoch')
    .where('spaceId', '=', spaceId)
    .executeTakeFirst();
  return !epoch || isTrustedIn(trx, spaceId, vouchedBy);
}
