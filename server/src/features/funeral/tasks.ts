import { ORPCError } from '@orpc/server';
import { roleIn } from '../../core/access';
import { signedIn } from '../../core/procedures';
import type { Db } from '../../db/connect';
import { editPlan, placeFor } from './lines';

function deleted(): Error {
  return new ORPCError('GONE', { message: 'Someone has deleted that task.' });
}

async function checkAssignee(trx: Db, task: { spaceId: string; assigneeId?: string | null }): Promise<void> {
  if (!task.assigneeId || (await roleIn(trx, task.assigneeId, task.spaceId))) return;
  throw new ORPCError('CONFLICT', {
    message: 'That person is not in this space now. Please choose someone else.',
  });
}

export const tasks = {
  createTask: signedIn.funeral.createTask.handler(({ context, input }) =>
    editPlan(context, input, async (trx) => {
      const order = await placeFor(trx, 'funeralTasks', input);
      if (order === undefined) return;
      await checkAssignee(trx, input);
      await trx
        .insertInto('funeralTasks')
        .values({ ...input, order })
        .execute();
    }),
  ),

  updateTask: signedIn.funeral.updateTask.handler(({ context, input }) =>
    editPlan(context, input, async (trx) => {
      await checkAssignee(trx, input);
      await trx
        .updateTable('funeralTasks')
        .set(input)
        .where('spaceId', '=', input.spaceId)
        .where('id', '=', input.id)
        .returning('id')
        .executeTakeFirstOrThrow(deleted);
    }),
  ),

  moveTask: signedIn.funeral.moveTask.handler(({ context, input }) =>
    editPlan(context, input, async (trx) => {
      const pair = [input.id, input.beforeId];
      const [earlier, later] = await trx
        .selectFrom('funeralTasks')
        .select('order')
        .where('spaceId', '=', input.spaceId)
        .where('id', 'in', pair)
        .orderBy('order')
        .execute();
      if (!earlier || !later) throw deleted();
      await trx
        .updateTable('funeralTasks')
        .set((row) => ({
          order: row.case().when('id', '=', input.id).then(earlier.order).else(later.order).end(),
        }))
        .where('spaceId', '=', input.spaceId)
        .where('id', 'in', pair)
        .execute();
    }),
  ),

  deleteTask: signedIn.funeral.deleteTask.handler(({ context, input }) =>
    editPlan(context, input, (trx) =>
      trx
        .deleteFrom('funeralTasks')
        .where('spaceId', '=', input.spaceId)
        .where('id', '=', input.id)
        .execute(),
    ),
  ),
};
