import type { Db } from '../db/connect';

interface OwnMemories {
  memories: { id: string; about: string; text: string; photoId: string | null; createdAt: string }[];
  /** Every photo that they uploaded. Each stays theirs to fetch, at `/api/photos/ID/full`. */
  photoIds: string[];
}

/** What a user has added to Memory Boards, oldest first, in spaces that they have since left too. */
export async function ownMemories(db: Db, userId: string): Promise<OwnMemories> {
  const memories = await db
    .selectFrom('memories')
    .innerJoin('spaces', 'spaces.id', 'memories.spaceId')
    .select(['memories.id', 'spaces.name as about', 'text', 'memories.photoId', 'memories.createdAt'])
    .where('authorId', '=', userId)
    .orderBy('position')
    .execute();
  const photos = await db
    .selectFrom('files')
    .select('id')
    .where('uploadedBy', '=', userId)
    .where('purpose', '!=', 'vault')
    .orderBy('createdAt')
    .execute();
  return { memories, photoIds: photos.map(({ id }) => id) };
}
