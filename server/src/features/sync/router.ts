import type { Head } from '@grief/shared/contract/sync';
import { ORPCError } from '@orpc/server';
import { signedIn } from '../../core/procedures';
import type { Db } from '../../db/connect';
import { pull } from './pull';
import { push, type Account } from './push';

/** While one request holds this lock no other can number rows, so a cursor never skips one. */
async function lockHead(trx: Db, userId: string): Promise<Account> {
  const { seq, tag, usedBytes } = await trx
    .insertInto('syncHeads')
    .values({ userId, seq: 0 })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet({ userId }))
    .returning(['seq', 'tag', 'usedBytes'])
    .executeTakeFirstOrThrow();
  return { userId, usedBytes, head: tag === null ? null : { seq, tag } };
}

/** A head that a device has seen and the log has not means that the database was restored from a backup. */
async function isInLog(trx: Db, userId: string, { seq, tag }: Head): Promise<boolean> {
  const entry = await trx
    .selectFrom('syncLog')
    .select('tag')
    .where('userId', '=', userId)
    .where('seq', '=', seq)
    .executeTakeFirst();
  return entry?.tag === tag;
}

export const sync = signedIn.sync.handler(({ context: { db, user, clock }, input }) => {
  const { userId, seen, cursor, mutations } = input;
  if (userId !== user.id)
    throw new ORPCError('FORBIDDEN', { message: 'This writing belongs to another account.' });

  return db.transaction().execute(async (trx) => {
    const account = await lockHead(trx, userId);
    if (seen && seen.tag !== account.head?.tag && !(await isInLog(trx, userId, seen))) return { reset: true };
    const pushed = await push(trx, account, mutations, clock.now());
    return { reset: false, ...pushed, ...(await pull(trx, userId, cursor, pushed.head)) };
  });
});
