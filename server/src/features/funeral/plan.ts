import { ORPCError } from '@orpc/server';
import { noSuchSpace, requireRole } from '../../core/access';
import { announce } from '../../core/events';
import { signedIn } from '../../core/procedures';
import { editPlan } from './lines';

export const plan = {
  get: signedIn.funeral.get.handler(async ({ context: { db, user }, input: { spaceId } }) => {
    await requireRole(db, user.id, spaceId, 'read');
    const [plan, tasks, costs] = await Promise.all([
      db
        .selectFrom('funeralPlans')
        .selectAll()
        .where('spaceId', '=', spaceId)
        .executeTakeFirstOrThrow(noSuchSpace),
      db.selectFrom('funeralTasks').selectAll().where('spaceId', '=', spaceId).orderBy('order').execute(),
      db.selectFrom('funeralCosts').selectAll().where('spaceId', '=', spaceId).orderBy('order').execute(),
    ]);
    return { plan, tasks, costs };
  }),

  updatePlan: signedIn.funeral.updatePlan.handler(({ context, input }) =>
    editPlan(context, input, async (trx) => {
      await trx.updateTable('funeralPlans').set(input).where('spaceId', '=', input.spaceId).execute();
      // The memorial says whether its service still agrees with the plan's.
      await announce(trx, input.spaceId, 'memorial');
    }),
  ),

  saveNotes: signedIn.funeral.saveNotes.handler(({ context, input }) =>
    editPlan(context, input, async (trx) => {
      const saved = await trx
        .selectFrom('funeralPlans')
        .select(['notes', 'notesVersion'])
        .where('spaceId', '=', input.spaceId)
        .executeTakeFirstOrThrow();
      if (saved.notes === input.notes) return;
      if (saved.notesVersion !== input.notesVersion) {
        throw new ORPCError('CONFLICT', {
          message: 'Someone else saved the notes first. Your words are still here.',
        });
      }
      await trx
        .updateTable('funeralPlans')
        .set({ notes: input.notes, notesVersion: saved.notesVersion + 1 })
        .where('spaceId', '=', input.spaceId)
        .execute();
    }),
  ),
};
