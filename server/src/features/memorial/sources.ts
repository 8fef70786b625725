import type { MemorialContent } from '@grief/shared/contract/memorial';
import { ORPCError } from '@orpc/server';
import { sql } from 'kysely';
import type { Db } from '../../db/connect';

/** The place, counting from 1, of the first id that the space has no such row for. Otherwise 0. */
async function firstMissing(
  trx: Db,
  table: 'files' | 'memories',
  spaceId: string,
  ids: (string | null)[],
): Promise<number> {
  const found = await trx
    .selectFrom(table)
    .select('id')
    .where('spaceId', '=', spaceId)
    .where('id', '=', sql<string>`any(${ids})`)
    .execute();
  return ids.findIndex((id) => id && !found.some((row) => row.id === id)) + 1;
}

function refuse(message: string): never {
  throw new ORPCError('BAD_REQUEST', { message: `${message} Please remove it, then save again.` });
}

/** A page may show only its own space's photos and memories. */
export async function requireSources(
  trx: Db,
  spaceId: string,
  { portraitId, photos, stories }: MemorialContent,
): Promise<void> {
  if (await firstMissing(trx, 'files', spaceId, [portraitId])) refuse('Their photo is no longer here.');
  const photo = await firstMissing(
    trx,
    'files',
    spaceId,
    photos.map(({ id }) => id),
  );
  if (photo) refuse(`Photo ${photo} is no longer here.`);
  const story = await firstMissing(
    trx,
    'memories',
    spaceId,
    stories.map(({ memoryId }) => memoryId),
  );
  if (story) refuse(`Story ${story} has been deleted from the memory board.`);
}
