import { lockUser, writeInSpace } from '../../core/access';
import { copyPortrait } from '../../core/files';
import { deleteSpace } from '../../core/memberships';
import { signedIn, type UserContext } from '../../core/procedures';
import type { Db } from '../../db/connect';
import { admit } from './admit';
import { usualCurrency } from './currency';
import { readSpace, readSpaces } from './read';

async function setPortrait(
  context: UserContext,
  trx: Db,
  spaceId: string,
  chosenId: string | null,
): Promise<void> {
  const photoId = await copyPortrait(context, trx, { photoId: chosenId, userId: context.user.id, spaceId });
  await trx.updateTable('spaces').set({ photoId }).where('id', '=', spaceId).execute();
}

export const details = {
  list: signedIn.spaces.list.handler(({ context: { db, user } }) => readSpaces(db, user.id)),

  get: signedIn.spaces.get.handler(({ context: { db, user }, input }) =>
    readSpace(db, user.id, input.spaceId),
  ),

  create: signedIn.spaces.create.handler(({ context, input: { photoId, ...fields } }) => {
    const { db, user, clock } = context;
    return db.transaction().execute(async (trx) => {
      await lockUser(trx, user.id);
      const made = await trx
        .insertInto('spaces')
        .values({ ...fields, createdAt: clock.now() })
        .onConflict((conflict) => conflict.doNothing())
        .returning('id')
        .executeTakeFirst();
      if (made) {
        await admit(trx, context, made.id, { role: 'owner', vouchedBy: null });
        await trx
          .insertInto('funeralPlans')
          .values({ spaceId: made.id, timeZone: user.timeZone, currency: usualCurrency(user.region) })
          .execute();
        if (photoId) await setPortrait(context, trx, made.id, photoId);
      }
      return readSpace(trx, user.id, fields.id);
    });
  }),

  update: signedIn.spaces.update.handler(({ context, input: { spaceId, photoId, ...fields } }) =>
    writeInSpace(context, { spaceId, action: 'manageSpace', topic: 'details' }, async (trx) => {
      if (Object.keys(fields).length > 0)
        await trx.updateTable('spaces').set(fields).where('id', '=', spaceId).execute();
      if (photoId !== undefined) await setPortrait(context, trx, spaceId, photoId);
      return readSpace(trx, context.user.id, spaceId);
    }),
  ),

  delete: signedIn.spaces.delete.handler(({ context, input: { spaceId } }) =>
    writeInSpace(context, { spaceId, action: 'manageSpace', topic: 'members' }, (trx) =>
      deleteSpace(trx, spaceId),
    ),
  ),
};
