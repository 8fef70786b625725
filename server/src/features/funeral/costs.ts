import { ORPCError } from '@orpc/server';
import { signedIn } from '../../core/procedures';
import { editPlan, placeFor } from './lines';

export const costs = {
  createCost: signedIn.funeral.createCost.handler(({ context, input }) =>
    editPlan(context, input, async (trx) => {
      const order = await placeFor(trx, 'funeralCosts', input);
      if (order === undefined) return;
      await trx
        .insertInto('funeralCosts')
        .values({ ...input, order })
        .execute();
    }),
  ),

  updateCost: signedIn.funeral.updateCost.handler(({ context, input }) =>
    editPlan(context, input, (trx) =>
      trx
        .updateTable('funeralCosts')
        .set(input)
        .where('spaceId', '=', input.spaceId)
        .where('id', '=', input.id)
        .returning('id')
        .executeTakeFirstOrThrow(() => new ORPCError('GONE', { message: 'Someone has deleted that cost.' })),
    ),
  ),

  deleteCost: signedIn.funeral.deleteCost.handler(({ context, input }) =>
    editPlan(context, input, (trx) =>
      trx
        .deleteFrom('funeralCosts')
        .where('spaceId', '=', input.spaceId)
        .where('id', '=', input.id)
        .execute(),
    ),
  ),
};
