import { ORPCError } from '@orpc/server';
import { signedIn } from '../../core/procedures';
import type { Db } from '../../db/connect';
import { acknowledge, logAnswer } from './log';
import { pull } from './pull';
import { push, type Account } from './push';

/** While one request holds this lock no other can number rows, so a cursor never skips one. */
function lockHead(trx: Db, userId: string): Promise<Account> {
  return trx
    .insertInto('syncHeads')
    .values({ userId, seq: 0 })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet({ userId }))
    .returningAll()
    .executeTakeFirstOrThrow();
}

export const sync = signedIn.sync.handler(({ context: { db, user, clock }, input }) => {
  const { userId, seen, cursor } = input;
  if (userId !== user.id)
    throw new ORPCError('FORBIDDEN', { message: 'This writing belongs to another account.' });

  return db.transaction().execute(async (trx) => {
    const account = await lockHead(trx, userId);
    const justWritten = seen ? await acknowledge(trx, userId, seen) : [];
    if (!justWritten) return { reset: true };
    const { results, seq } = await push(trx, account, { ...input, justWritten }, clock.now());
    const head = await logAnswer(trx, userId, seen, seq);
    return { reset: false, results, head, ...(await pull(trx, userId, cursor, head)) };
  });
});
