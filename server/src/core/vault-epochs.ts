import type { Db } from '../db/connect';

/**
 * Someone who holds the space's key has gone, so nothing more may be shared under it. Their grants and shares
 * go with their membership. Hold the space's lock, or a share under the old key could commit after this.
 */
export async function closeEpoch(trx: Db, spaceId: string): Promise<void> {
  await trx
    .updateTable('vaultEpochs')
    .set({ closed: true })
    .where('spaceId', '=', spaceId)
    .where('closed', '=', false)
    .execute();
}
