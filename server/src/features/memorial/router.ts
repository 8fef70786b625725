import { ORPCError } from '@orpc/server';
import { requireRole, writeInSpace } from '../../core/access';
import { signedIn } from '../../core/procedures';
import { deleteEdition, openMemorial, readDraft, writeEdition } from './editions';
import { readMemorial, readVisitorMemories } from './read';
import { requireSources } from './sources';

const AS_EDITOR = { action: 'editMemorial', topic: 'memorial' } as const;
const AS_OWNER = { action: 'publishMemorial', topic: 'memorial' } as const;

function changedMeanwhile(advice: string): Error {
  return new ORPCError('CONFLICT', { message: `Someone else changed the page just now. ${advice}` });
}

export const memorial = {
  get: signedIn.memorial.get.handler(async ({ context, input: { spaceId } }) => {
    await requireRole(context.db, context.user.id, spaceId, 'read');
    return readMemorial(context, context.db, spaceId);
  }),

  update: signedIn.memorial.update.handler(({ context, input: { spaceId, version, ...changes } }) =>
    writeInSpace(context, { spaceId, ...AS_EDITOR }, async (trx) => {
      if ((await openMemorial(trx, spaceId)).version !== version)
        throw changedMeanwhile('Your words are still here. Please save again.');
      const draft = { ...(await readDraft(trx, spaceId)), ...changes };
      await requireSources(trx, spaceId, draft);
      await writeEdition(trx, { spaceId, edition: 'draft' }, draft);
      await trx
        .updateTable('memorials')
        .set({ version: version + 1, editedBy: context.user.id })
        .where('spaceId', '=', spaceId)
        .execute();
      return readMemorial(context, trx, spaceId);
    }),
  ),

  publish: signedIn.memorial.publish.handler(({ context, input: { spaceId, version } }) =>
    writeInSpace(context, { spaceId, ...AS_OWNER }, async (trx) => {
      const current = await openMemorial(trx, spaceId);
      if (current.suspended) {
        throw new ORPCError('FORBIDDEN', {
          message: `This page was taken down after a report. To ask about it, please email ${context.config.OPERATOR_EMAIL}.`,
        });
      }
      if (current.version !== version) throw changedMeanwhile('Please preview it again before you publish.');
      await writeEdition(trx, { spaceId, edition: 'published' }, await readDraft(trx, spaceId));
      return readMemorial(context, trx, spaceId);
    }),
  ),

  unpublish: signedIn.memorial.unpublish.handler(({ context, input: { spaceId } }) =>
    writeInSpace(context, { spaceId, ...AS_OWNER }, async (trx) => {
      await deleteEdition(trx, { spaceId, edition: 'published' });
      return readMemorial(context, trx, spaceId);
    }),
  ),

  acceptMemories: signedIn.memorial.acceptMemories.handler(
    ({ context, input: { spaceId, acceptsMemories } }) =>
      writeInSpace(context, { spaceId, ...AS_OWNER }, async (trx) => {
        await openMemorial(trx, spaceId);
        await trx.updateTable('memorials').set({ acceptsMemories }).where('spaceId', '=', spaceId).execute();
        return readMemorial(context, trx, spaceId);
      }),
  ),

  visitorMemories: signedIn.memorial.visitorMemories.handler(async ({ context: { db, user }, input }) => {
    await requireRole(db, user.id, input.spaceId, AS_OWNER.action);
    return readVisitorMemories(db, input);
  }),

  approveMemory: signedIn.memorial.approveMemory.handler(({ context, input: { spaceId, id, approved } }) =>
    writeInSpace(context, { spaceId, ...AS_OWNER }, async (trx) => {
      await trx
        .updateTable('visitorMemories')
        .set({ approved })
        .where((row) => row.and({ spaceId, id }))
        .execute();
    }),
  ),

  deleteMemory: signedIn.memorial.deleteMemory.handler(({ context, input: { spaceId, id } }) =>
    writeInSpace(context, { spaceId, ...AS_OWNER }, async (trx) => {
      await trx
        .deleteFrom('visitorMemories')
        .where((row) => row.and({ spaceId, id }))
        .execute();
    }),
  ),
};
