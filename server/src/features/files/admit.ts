import { ALLOWANCE_GIB, type FileOffer } from '@grief/shared/contract/files';
import { ORPCError } from '@orpc/server';
import { requireRole } from '../../core/access';
import type { Db } from '../../db/connect';

/** Refuses a file that this user may not store. Says whether they have stored it already. */
export async function admit(db: Db, userId: string, offer: FileOffer): Promise<'new' | 'stored'> {
  if (offer.spaceId) await requireRole(db, userId, offer.spaceId, 'addMemory');

  const stored = await db.selectFrom('files').selectAll().where('id', '=', offer.id).executeTakeFirst();
  if (stored) {
    const same =
      stored.uploadedBy === userId && stored.purpose === offer.purpose && stored.spaceId === offer.spaceId;
    if (same) return 'stored';
    throw new ORPCError('CONFLICT', { message: 'That file could not be stored. Please choose it again.' });
  }

  const { used } = await db
    .selectFrom('files')
    .select(({ fn }) => fn.sum<number | null>('size').as('used'))
    .where('uploadedBy', '=', userId)
    .executeTakeFirstOrThrow();
  if ((used ?? 0) + offer.size <= ALLOWANCE_GIB * 1024 ** 3) return 'new';
  throw new ORPCError('PAYLOAD_TOO_LARGE', {
    message: `You've used your ${ALLOWANCE_GIB} GB for photos and documents. Please delete some to make room.`,
  });
}
