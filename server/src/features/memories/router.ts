import { EMPTY_MEMORY, mayChange, MOST_MEMORIES } from '@grief/shared/contract/memories';
import { ORPCError } from '@orpc/server';
import { requireRole, writeInSpace } from '../../core/access';
import { announce } from '../../core/events';
import { signedIn } from '../../core/procedures';
import type { Db } from '../../db/connect';
import { findMemory, readMemories, readMemory } from './read';

const ON_BOARD = { action: 'addMemory', topic: 'memories' } as const;

/** A photo is deleted with its memory, so nobody may attach one that is someone else's or already in use. */
async function requireNewPhoto(trx: Db, uploadedBy: string, spaceId: string, id: string): Promise<void> {
  await trx
    .selectFrom('files')
    .leftJoin('memories', 'memories.photoId', 'files.id')
    .select('files.id')
    .where((row) => row.and({ 'files.id': id, 'files.spaceId': spaceId, uploadedBy }))
    .where('memories.id', 'is', null)
    .executeTakeFirstOrThrow(
      () => new ORPCError('BAD_REQUEST', { message: 'That photo did not arrive. Please choose it again.' }),
    );
}

async function requireRoom(trx: Db, spaceId: string): Promise<void> {
  const { count } = await trx
    .selectFrom('memories')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('spaceId', '=', spaceId)
    .executeTakeFirstOrThrow();
  if (count < MOST_MEMORIES) return;
  throw new ORPCError('CONFLICT', {
    message: `A board holds up to ${MOST_MEMORIES.toLocaleString('en')} memories. Deleting one will make room.`,
  });
}

export const memories = {
  list: signedIn.memories.list.handler(async ({ context: { db, user }, input }) => {
    await requireRole(db, user.id, input.spaceId, 'read');
    const found = await readMemories(db, { ...input, limit: input.limit + 1 });
    return { memories: found.slice(0, input.limit), more: found.length > input.limit };
  }),

  get: signedIn.memories.get.handler(async ({ context: { db, user }, input: { spaceId, id } }) => {
    await requireRole(db, user.id, spaceId, 'read');
    return readMemory(db, spaceId, id);
  }),

  add: signedIn.memories.add.handler(({ context, input }) => {
    const { spaceId, id, photoId } = input;
    return writeInSpace(context, { spaceId, ...ON_BOARD }, async (trx) => {
      const already = await findMemory(trx, spaceId, id);
      if (already) return already;
      await requireRoom(trx, spaceId);
      if (photoId) await requireNewPhoto(trx, context.user.id, spaceId, photoId);
      await trx
        .insertInto('memories')
        .values({ ...input, authorId: context.user.id, createdAt: context.clock.now() })
        .execute();
      return readMemory(trx, spaceId, id);
    });
  }),

  update: signedIn.memories.update.handler(({ context, input: { spaceId, id, version, ...changes } }) =>
    writeInSpace(context, { spaceId, ...ON_BOARD }, async (trx, role) => {
      const memory = await readMemory(trx, spaceId, id);
      if (!mayChange(memory, { id: context.user.id, role }, 'editAnyMemory'))
        throw new ORPCError('FORBIDDEN', { message: 'You can change only the memories that you added.' });

      const oldPhotoId = memory.photo?.id ?? null;
      const { text = memory.text, photoId = oldPhotoId } = changes;
      const reworded = text !== memory.text;
      if (reworded && version !== memory.version) {
        throw new ORPCError('CONFLICT', {
          message: 'Someone else changed this memory while you were writing. Your words are still here.',
        });
      }
      if (!text && !photoId) throw new ORPCError('BAD_REQUEST', { message: EMPTY_MEMORY });
      if (photoId && photoId !== oldPhotoId) await requireNewPhoto(trx, context.user.id, spaceId, photoId);

      await trx
        .updateTable('memories')
        .set({ text, photoId, version: memory.version + Number(reworded) })
        .where((row) => row.and({ spaceId, id }))
        .execute();
      if (memory.onMemorial) await announce(trx, spaceId, 'memorial');
      return readMemory(trx, spaceId, id);
    }),
  ),

  delete: signedIn.memories.delete.handler(({ context, input: { spaceId, id } }) =>
    writeInSpace(context, { spaceId, ...ON_BOARD }, async (trx, role) => {
      const memory = await findMemory(trx, spaceId, id);
      if (!memory) return;
      if (!mayChange(memory, { id: context.user.id, role }, 'deleteAnyMemory')) {
        throw new ORPCError('FORBIDDEN', {
          message: 'Only the person who added a memory, or the owner of this space, can delete it.',
        });
      }
      await trx
        .deleteFrom('memories')
        .where((row) => row.and({ spaceId, id }))
        .execute();
      if (memory.onMemorial) await announce(trx, spaceId, 'memorial');
    }),
  ),
};
