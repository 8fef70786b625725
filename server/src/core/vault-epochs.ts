import type { Db } from '../db/connect';

export const closeEpoch: (
  trx: Db,
  spaceId: string,
  departingUserId: string,
) => Promise<void> = async () => {};
