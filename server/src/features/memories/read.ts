import type { Memory } from '@grief/shared/contract/memories';
import { ORPCError } from '@orpc/server';
import { sql } from 'kysely';
import type { Db } from '../../db/connect';

const photo = sql<Memory['photo']>`(
  select json_build_object('id', id, 'width', width, 'height', height) from files where id = memories.photo_id
)`;

// Counted, because with `exists` the planner may read every space's rows to answer for one page.
const onMemorial = sql<boolean>`(
  (select count(*) from memorial_stories where space_id = memories.space_id and memory_id = memories.id)
  + (select count(*) from memorial_photos where id = memories.photo_id)
  + (select count(*) from memorial_editions where portrait_id = memories.photo_id) > 0
)`;

/** Newest first. */
export function readMemories(
  db: Db,
  { spaceId, id, before, limit }: { spaceId: string; id?: string; before?: number; limit: number },
): Promise<Memory[]> {
  return db
    .selectFrom('memories')
    .innerJoin('users', 'users.id', 'memories.authorId')
    .select(['memories.id', 'position', 'authorId', 'displayName as authorName', 'text', 'version'])
    .select(['memories.createdAt', photo.as('photo'), onMemorial.as('onMemorial')])
    .where((row) => row.and({ spaceId, 'memories.id': id }))
    .where('position', '<', before ?? Number.MAX_SAFE_INTEGER)
    .orderBy('position', 'desc')
    .limit(limit)
    .execute();
}

export async function findMemory(db: Db, spaceId: string, id: string): Promise<Memory | undefined> {
  return (await readMemories(db, { spaceId, id, limit: 1 }))[0];
}

export async function readMemory(db: Db, spaceId: string, id: string): Promise<Memory> {
  const memory = await findMemory(db, spaceId, id);
  if (!memory) throw new ORPCError('NOT_FOUND', { message: 'This memory is no longer on the board.' });
  return memory;
}
