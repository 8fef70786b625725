import { signedIn } from '../../core/procedures';
import { add, startAdding } from './add';
import { prove, signIn, startSignIn } from './sign-in';

export const passkeys = {
  startSignIn,
  signIn,
  prove,
  startAdding,
  add,

  list: signedIn.passkeys.list.handler(({ context: { db, user } }) =>
    db
      .selectFrom('passkeys')
      .select(['id', 'name', 'createdAt', 'usedAt'])
      .where('userId', '=', user.id)
      .orderBy('createdAt')
      .execute(),
  ),

  remove: signedIn.passkeys.remove.handler(async ({ context: { db, user }, input }) => {
    await db.deleteFrom('passkeys').where('id', '=', input.id).where('userId', '=', user.id).execute();
  }),
};
