import { randomUUID } from 'node:crypto';
import type { Head } from '@grief/shared/contract/sync';
import { sql } from 'kysely';
import type { Db } from '../../db/connect';

/** In each of the log and the receipts, for one account. */
export const MOST_REMEMBERED = 10_000;

/** A tag is given to one device only, so its coming back says exactly which answer that device has stored. */
export async function logAnswer(
  trx: Db,
  userId: string,
  seen: Head | null,
  seq: number,
): Promise<Head | null> {
  if (seq === (seen?.seq ?? 0)) return seen;
  const head = { seq, tag: randomUUID() };
  await trx
    .insertInto('syncLog')
    .values({ userId, ...head, seen: seen?.tag })
    .execute();
  return head;
}

/**
 * A device has stored this answer, so it will never ask again what it asked before: those receipts and tags go.
 * Gives the mutations that they were for, or undefined if the answer is not in the log. Then either the database was
 * restored from a backup, or this is a late copy of a request whose receipts have gone, and it must not be applied.
 */
export async function acknowledge(
  trx: Db,
  userId: string,
  { seq, tag }: Head,
): Promise<string[] | undefined> {
  const { rows } = await sql<{ mids: string[] }>`
    with answer as (
      select seen from sync_log where (user_id, tag, seq) = (${userId}, ${tag}, ${seq})
    ), receipts as (
      delete from sync_receipts where user_id = ${userId} and seen = (table answer) returning mid
    ), tags as (
      delete from sync_log
      where user_id = ${userId} and tag <> ${tag} and (tag = (table answer) or seen = (table answer))
    )
    select array(table receipts) as mids from answer`.execute(trx);
  return rows[0]?.mids;
}

/** Bounds what is never acknowledged, as when a device is thrown away. Age alone removes nothing. */
export async function trimLog(db: Db): Promise<void> {
  for (const table of ['sync_log', 'sync_receipts'].map(sql.table)) {
    await sql`
      delete from ${table} as remembered using (
        select user_id, (array_agg(seq order by seq desc))[${MOST_REMEMBERED + 1}] as seq
        from ${table} group by user_id having count(*) > ${MOST_REMEMBERED}
      ) as excess
      where remembered.user_id = excess.user_id and remembered.seq <= excess.seq`.execute(db);
  }
}
